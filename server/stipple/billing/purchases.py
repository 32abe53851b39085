"""What a store has confirmed about a subscription, in the same terms for both stores."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from stipple.billing.catalog import PRODUCT_BY_ID, Product, Store
from stipple.billing.errors import InvalidReceiptError


@dataclass(frozen=True)
class RenewalState:
    will_renew: bool
    product_id: str | None
    grace_expires_at: datetime | None
    verified_at: datetime


@dataclass(frozen=True)
class VerifiedPurchase:
    store: Store
    subscription_id: str
    buyer_id: UUID | None
    """The user id that the app attached to the purchase."""
    product: Product
    purchased_at: datetime
    expires_at: datetime
    verified_at: datetime
    renewal: RenewalState | None
    is_sandbox: bool
    """A test purchase, for which nobody paid."""
    replaced_subscription_id: str | None = None


def get_purchased_product(product_id: str) -> Product:
    if product_id not in PRODUCT_BY_ID:
        raise InvalidReceiptError(f"The receipt names an unknown product_id={product_id}.")
    return PRODUCT_BY_ID[product_id]
