"""Records App Store transactions that the app or Apple's servers send."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stipple.billing.app_store.verifier import (
    AppStoreVerifier,
    Notification,
    Transaction,
    build_purchase,
)
from stipple.billing.errors import ExpiredReceiptError
from stipple.billing.models import AppStoreNotification, Subscription
from stipple.billing.purchases import VerifiedPurchase
from stipple.billing.sandbox import SandboxPolicy
from stipple.billing.schemas import PurchaseRequest
from stipple.billing.subscriptions import apply_store_update, claim_purchase
from stipple.core.clock import get_current_time

NOTIFICATION_RETENTION = timedelta(days=400)
"""Longer than an annual period, so a refunded transaction expires before its record does."""


def record_app_store_receipt(
    session: Session,
    verifier: AppStoreVerifier,
    sandbox_policy: SandboxPolicy,
    user_id: UUID,
    request: PurchaseRequest,
) -> Subscription:
    transaction = verifier.verify_transaction(request.receipt)
    purchase = _verify_purchase(verifier, transaction, request.renewal_info)
    sandbox_policy.check_purchase(session, purchase, user_id)
    if _was_refunded(session, transaction):
        raise ExpiredReceiptError("The transaction was refunded.")
    if transaction.is_upgraded or _was_upgraded(session, purchase):
        raise ExpiredReceiptError("The transaction was replaced by an upgrade.")
    subscription = claim_purchase(session, purchase, user_id)
    session.commit()
    return subscription


def handle_notification(
    session: Session, verifier: AppStoreVerifier, sandbox_policy: SandboxPolicy, signed_payload: str
) -> None:
    """Every type of notification carries the subscription's whole state, so all are alike here."""
    notification = verifier.verify_notification(signed_payload)
    if notification.data is None or notification.data.signed_transaction_info is None:
        return
    transaction = verifier.verify_transaction(notification.data.signed_transaction_info)
    purchase = _verify_purchase(verifier, transaction, notification.data.signed_renewal_info)
    if not sandbox_policy.accepts_purchase(session, purchase, purchase.buyer_id):
        return
    is_first_delivery = _save_notification(session, notification, transaction, purchase)
    if is_first_delivery and not transaction.is_upgraded:
        apply_store_update(session, purchase)


def _verify_purchase(
    verifier: AppStoreVerifier, transaction: Transaction, renewal_info: str | None
) -> VerifiedPurchase:
    renewal = verifier.verify_renewal(renewal_info, transaction) if renewal_info else None
    return build_purchase(transaction, renewal)


def _save_notification(
    session: Session,
    notification: Notification,
    transaction: Transaction,
    purchase: VerifiedPurchase,
) -> bool:
    """Return False if `notification` was saved before."""
    retention_start = get_current_time() - NOTIFICATION_RETENTION
    session.execute(
        delete(AppStoreNotification).where(AppStoreNotification.signed_at < retention_start)
    )
    inserted_id = session.scalar(
        insert(AppStoreNotification)
        .values(
            id=notification.id,
            transaction_id=transaction.transaction_id,
            store_subscription_id=purchase.subscription_id,
            tier=purchase.product.tier,
            purchased_at=purchase.purchased_at,
            is_refunded=transaction.revocation_date is not None,
            signed_at=notification.signed_date,
        )
        .on_conflict_do_nothing()
        .returning(AppStoreNotification.id)
    )
    return inserted_id is not None


def _was_refunded(session: Session, transaction: Transaction) -> bool:
    """A copy that was signed before the refund still has a valid signature."""
    is_refunded = session.scalar(
        select(AppStoreNotification.is_refunded)
        .where(AppStoreNotification.transaction_id == transaction.transaction_id)
        .order_by(AppStoreNotification.signed_at.desc())
        .limit(1)
    )
    return bool(is_refunded)


def _was_upgraded(session: Session, purchase: VerifiedPurchase) -> bool:
    """Apple refunds the rest of an upgraded period, but an earlier copy lacks `isUpgraded`."""
    later_tiers = session.scalars(
        select(AppStoreNotification.tier).where(
            AppStoreNotification.store_subscription_id == purchase.subscription_id,
            AppStoreNotification.purchased_at > purchase.purchased_at,
        )
    )
    return any(tier.rank > purchase.product.tier.rank for tier in later_tiers)
