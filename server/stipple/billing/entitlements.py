"""Derives a user's tier from their subscriptions and the clock, so expiry needs no job."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.billing.models import Subscription
from stipple.billing.tiers import Tier
from stipple.core.clock import get_current_time


def get_granted_tier(subscription: Subscription | None) -> Tier:
    if subscription is None or subscription.active_until <= get_current_time():
        return Tier.FREE
    return subscription.tier


def find_current_subscription(session: Session, user_id: UUID) -> Subscription | None:
    """Return the subscription that grants the highest tier, or else the last one to expire."""
    return max(
        session.scalars(select(Subscription).where(Subscription.user_id == user_id)),
        key=lambda subscription: (get_granted_tier(subscription).rank, subscription.active_until),
        default=None,
    )


def get_effective_tier(session: Session, user_id: UUID) -> Tier:
    return get_granted_tier(find_current_subscription(session, user_id))
