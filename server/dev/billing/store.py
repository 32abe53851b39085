"""A test store that signs subscriptions in the App Store's formats for the real verifier."""

from dataclasses import dataclass, field, replace
from datetime import datetime, timedelta
from typing import Self
from uuid import UUID, uuid4

from appstoreserverlibrary.models.Environment import Environment
from dateutil.relativedelta import relativedelta

from dev.billing.certificates import CertificateChain
from stipple.billing.catalog import BillingPeriod, Product, Store
from stipple.billing.schemas import PurchaseRequest
from stipple.core.clock import get_current_time

BUNDLE_ID = "app.stipple"
ENVIRONMENT = Environment.SANDBOX
GRACE_PERIOD = timedelta(days=16)

CERTIFICATE_CHAIN = CertificateChain()


def compute_period_end(product: Product, starts_at: datetime) -> datetime:
    return starts_at + relativedelta(months=12 if product.period is BillingPeriod.ANNUAL else 1)


@dataclass(frozen=True)
class StoreSubscription:
    """The store's view of a subscription. Each event returns the next state."""

    buyer_id: UUID
    product: Product
    purchased_at: datetime
    expires_at: datetime
    id: str = field(default_factory=lambda: uuid4().hex)
    will_renew: bool = True
    renewal_product: Product | None = None
    grace_expires_at: datetime | None = None
    refunded_at: datetime | None = None

    @classmethod
    def buy_product(cls, buyer_id: UUID, product: Product) -> Self:
        now = get_current_time()
        return cls(buyer_id, product, now, compute_period_end(product, now))

    def change_product(self, product: Product) -> Self:
        """A higher tier applies at once, and any other change at the next renewal."""
        if product.tier.rank > self.product.tier.rank:
            return self.start_period(product, get_current_time())
        return replace(self, renewal_product=product, will_renew=True)

    def start_period(self, product: Product, starts_at: datetime) -> Self:
        expires_at = compute_period_end(product, starts_at)
        return type(self)(self.buyer_id, product, starts_at, expires_at, self.id)

    def renew_period(self) -> Self:
        return self.start_period(self.renewal_product or self.product, self.expires_at)

    def cancel_renewal(self) -> Self:
        return replace(self, will_renew=False)

    def resume_renewal(self) -> Self:
        return replace(self, will_renew=True)

    def fail_payment(self) -> Self:
        expires_at = min(self.expires_at, get_current_time())
        return replace(self, expires_at=expires_at, grace_expires_at=expires_at + GRACE_PERIOD)

    def end_period(self) -> Self:
        return replace(self.cancel_renewal(), expires_at=get_current_time(), grace_expires_at=None)

    def refund_period(self) -> Self:
        return replace(self.cancel_renewal(), refunded_at=get_current_time(), grace_expires_at=None)

    def build_transaction(self) -> dict[str, object]:
        return {
            "transactionId": f"{self.id}-{self.product.id}-{self.purchased_at:%Y%m%d%H%M%S}",
            "originalTransactionId": self.id,
            "bundleId": BUNDLE_ID,
            "environment": ENVIRONMENT.value,
            "productId": self.product.id,
            "appAccountToken": str(self.buyer_id),
            "purchaseDate": self.purchased_at,
            "expiresDate": self.expires_at,
            "revocationDate": self.refunded_at,
            "signedDate": get_current_time(),
        }

    def sign_receipt(self) -> PurchaseRequest:
        renewal_info = {
            "originalTransactionId": self.id,
            "environment": ENVIRONMENT.value,
            "autoRenewStatus": int(self.will_renew),
            "autoRenewProductId": (self.renewal_product or self.product).id,
            "gracePeriodExpiresDate": self.grace_expires_at,
            "signedDate": get_current_time(),
        }
        return PurchaseRequest(
            store=Store.APP_STORE,
            receipt=CERTIFICATE_CHAIN.sign_payload(self.build_transaction()),
            renewal_info=CERTIFICATE_CHAIN.sign_payload(renewal_info),
        )

    def build_notification(self) -> dict[str, object]:
        signed = self.sign_receipt()
        return {
            "notificationUUID": str(uuid4()),
            "signedDate": get_current_time(),
            "data": {
                "bundleId": BUNDLE_ID,
                "environment": ENVIRONMENT.value,
                "signedTransactionInfo": signed.receipt,
                "signedRenewalInfo": signed.renewal_info,
            },
        }

    def sign_notification(self) -> str:
        return CERTIFICATE_CHAIN.sign_payload(self.build_notification())
