"""Converts Google Play's subscription resource to a verified purchase."""

from datetime import datetime
from operator import itemgetter

from stipple.billing.catalog import Store
from stipple.billing.errors import InvalidReceiptError
from stipple.billing.play_store.client import LineItem, PlaySubscription
from stipple.billing.purchases import RenewalState, VerifiedPurchase, get_purchased_product

PAID_STATES = ("SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_CANCELED")
FINAL_STATES = ("SUBSCRIPTION_STATE_CANCELED", "SUBSCRIPTION_STATE_EXPIRED")
GRACE_STATE = "SUBSCRIPTION_STATE_IN_GRACE_PERIOD"


def build_purchase(
    subscription: PlaySubscription, purchase_token: str, queried_at: datetime
) -> VerifiedPurchase:
    state = subscription.subscription_state
    expiry_time, item = _find_current_item(subscription.line_items, queried_at)
    replacement = item.deferred_item_replacement
    is_renewal_enabled = item.auto_renewing_plan.auto_renew_enabled or replacement is not None
    return VerifiedPurchase(
        store=Store.PLAY_STORE,
        subscription_id=purchase_token,
        buyer_id=subscription.external_account_identifiers.obfuscated_external_account_id,
        product=get_purchased_product(item.product_id),
        purchased_at=subscription.start_time,
        expires_at=expiry_time if state in PAID_STATES else min(expiry_time, queried_at),
        verified_at=queried_at,
        renewal=RenewalState(
            will_renew=is_renewal_enabled and state not in FINAL_STATES,
            product_id=replacement.product_id if replacement else None,
            # Google extends expiryTime to the end of a grace period.
            grace_expires_at=expiry_time if state == GRACE_STATE else None,
            verified_at=queried_at,
        ),
        is_sandbox=subscription.test_purchase is not None,
        replaced_subscription_id=subscription.linked_purchase_token,
    )


def _find_current_item(items: list[LineItem], now: datetime) -> tuple[datetime, LineItem]:
    """A deferred plan change lists both products, and the old one applies until it expires."""
    dated_items = [(item.expiry_time, item) for item in items if item.expiry_time]
    if not dated_items:
        raise InvalidReceiptError("No line item of the purchase has an expiry time.")
    dated_items.sort(key=itemgetter(0))
    unexpired_items = [(expiry, item) for expiry, item in dated_items if expiry > now]
    return unexpired_items[0] if unexpired_items else dated_items[-1]
