"""Carries a subscription's monthly usage from one account to the next."""

import hashlib
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from stipple.billing.allowances import count_monthly_usage
from stipple.billing.catalog import Store
from stipple.billing.models import QuotaReservation, RetainedUsage, Subscription
from stipple.billing.periods import compute_allowance_month
from stipple.billing.purchases import VerifiedPurchase
from stipple.billing.tiers import Resource
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory

MONTHLY_RESOURCES = (Resource.PRODUCT_SCAN, Resource.PLAN)


def retain_user_usage(session: Session, user_id: UUID) -> None:
    """Call before the account is deleted."""
    query = select(Subscription).where(Subscription.user_id == user_id)
    for subscription in session.scalars(query).all():
        retain_usage(session, subscription)


def retain_usage(session: Session, subscription: Subscription) -> None:
    """Store what the owner of an active `subscription` has used this month."""
    now = get_current_time()
    if subscription.active_until <= now:
        return
    month = compute_allowance_month(subscription.allowance_anchor, now)
    session.merge(
        RetainedUsage(
            subscription_hash=_hash_id(subscription.store, subscription.store_subscription_id),
            allowance_anchor=subscription.allowance_anchor,
            used_counts={
                resource: count_monthly_usage(session, subscription.user_id, resource, month)
                for resource in MONTHLY_RESOURCES
            },
            expires_at=month.ends_at,
        )
    )


def restore_usage(session: Session, subscription: Subscription, purchase: VerifiedPurchase) -> None:
    """Give the owner of `subscription` the reset day and usage that an earlier owner left.

    The record stays until it expires, because a lapsed `subscription` would not retain it again.
    """
    store_ids = filter(None, (purchase.subscription_id, purchase.replaced_subscription_id))
    hashes = [_hash_id(purchase.store, store_id) for store_id in store_ids]
    query = select(RetainedUsage).where(
        RetainedUsage.subscription_hash.in_(hashes), RetainedUsage.expires_at > get_current_time()
    )
    for usage in session.scalars(query).all():
        _apply_usage(session, subscription, usage)


def _apply_usage(session: Session, subscription: Subscription, usage: RetainedUsage) -> None:
    subscription.allowance_anchor = usage.allowance_anchor
    month = compute_allowance_month(usage.allowance_anchor, get_current_time())
    for resource in MONTHLY_RESOURCES:
        # An account that owned the subscription earlier this month still has its own reservations.
        own_count = count_monthly_usage(session, subscription.user_id, resource, month)
        session.add_all(
            QuotaReservation(
                id=uuid4(),
                user_id=subscription.user_id,
                resource=resource,
                tier=subscription.tier,
                is_committed=True,
            )
            for _ in range(usage.used_counts[resource] - own_count)
        )


def delete_expired_usage(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        session.execute(delete(RetainedUsage).where(RetainedUsage.expires_at <= get_current_time()))


def _hash_id(store: Store, store_subscription_id: str) -> str:
    return hashlib.sha256(f"{store}:{store_subscription_id}".encode()).hexdigest()
