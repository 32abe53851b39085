"""Records Google Play purchases, and queries them again to learn of renewals and refunds."""

from datetime import datetime, timedelta
from uuid import UUID

import structlog
from sqlalchemy import update
from sqlalchemy.orm import Session

from stipple.billing.catalog import Store
from stipple.billing.errors import InvalidReceiptError
from stipple.billing.models import Subscription
from stipple.billing.play_store.client import PlayStoreClient
from stipple.billing.play_store.purchases import build_purchase
from stipple.billing.purchases import VerifiedPurchase
from stipple.billing.sandbox import SandboxPolicy
from stipple.billing.subscriptions import apply_store_update, claim_purchase
from stipple.core.clock import get_current_time
from stipple.core.errors import DomainError

MIN_CHECK_INTERVAL = timedelta(minutes=1)
MAX_CHECK_INTERVAL = timedelta(hours=12)

logger = structlog.get_logger()


def record_play_store_receipt(
    session: Session,
    client: PlayStoreClient,
    sandbox_policy: SandboxPolicy,
    user_id: UUID,
    purchase_token: str,
) -> Subscription:
    purchase, is_acknowledged = _fetch_purchase(client, purchase_token)
    sandbox_policy.check_purchase(session, purchase, user_id)
    subscription = claim_purchase(session, purchase, user_id)
    subscription.next_check_at = _compute_next_check(subscription)
    session.commit()
    if not is_acknowledged:
        _acknowledge_purchase(client, purchase)
    return subscription


def refresh_subscription(session: Session, client: PlayStoreClient, purchase_token: str) -> None:
    try:
        purchase, is_acknowledged = _fetch_purchase(client, purchase_token)
    except InvalidReceiptError:
        _stop_checks(session, purchase_token)
        return
    if subscription := apply_store_update(session, purchase):
        subscription.next_check_at = _compute_next_check(subscription)
        session.commit()
        if not is_acknowledged:
            _acknowledge_purchase(client, purchase)


def _fetch_purchase(client: PlayStoreClient, purchase_token: str) -> tuple[VerifiedPurchase, bool]:
    """Return the purchase, and whether it is acknowledged."""
    queried_at = get_current_time()
    subscription = client.fetch_subscription(purchase_token)
    is_acknowledged = subscription.acknowledgement_state != "ACKNOWLEDGEMENT_STATE_PENDING"
    return build_purchase(subscription, purchase_token, queried_at), is_acknowledged


def _acknowledge_purchase(client: PlayStoreClient, purchase: VerifiedPurchase) -> None:
    """Google refunds after three days without this call. The next check retries a failure."""
    try:
        client.acknowledge_purchase(purchase.product.id, purchase.subscription_id)
    except DomainError as error:
        logger.warning("play_purchase_not_acknowledged", cause=str(error))


def _compute_next_check(subscription: Subscription) -> datetime | None:
    """Check at expiry, and back off after it for as long as a late payment is possible."""
    now = get_current_time()
    if subscription.active_until > now:
        return min(subscription.active_until, now + MAX_CHECK_INTERVAL)
    if not subscription.will_renew:
        return None
    overdue_duration = now - subscription.active_until
    return now + min(max(overdue_duration, MIN_CHECK_INTERVAL), MAX_CHECK_INTERVAL)


def _stop_checks(session: Session, purchase_token: str) -> None:
    session.execute(
        update(Subscription)
        .filter_by(store=Store.PLAY_STORE, store_subscription_id=purchase_token)
        .values(next_check_at=None)
    )
    session.commit()
