"""Gives a test login its tier."""

from dateutil.relativedelta import relativedelta
from sqlalchemy import delete
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.catalog import BillingPeriod, Store
from stipple.billing.entitlements import find_current_subscription, get_granted_tier
from stipple.billing.models import Subscription
from stipple.billing.tiers import Tier
from stipple.core.clock import get_current_time


def seed_entitlement(session: Session, profile: Profile, tier: Tier) -> None:
    """Set the tier of `profile`. A change between paid tiers keeps the month's usage."""
    subscription = find_current_subscription(session, profile.id)
    current_tier = get_granted_tier(subscription)
    if current_tier is tier:
        return
    if subscription and Tier.FREE not in (current_tier, tier):
        subscription.tier = tier
        return
    session.execute(delete(Subscription).where(Subscription.user_id == profile.id))
    if tier is not Tier.FREE:
        # Store timestamps have no microseconds, and the test store signs this row's values.
        now = get_current_time().replace(microsecond=0)
        session.add(
            Subscription(
                user_id=profile.id,
                store=Store.APP_STORE,
                store_subscription_id=str(profile.id),
                tier=tier,
                period=BillingPeriod.MONTHLY,
                allowance_anchor=now,
                purchased_at=now,
                verified_at=now,
                expires_at=now + relativedelta(months=1),
            )
        )
