"""Billing data for the user's export."""

from datetime import date, datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.catalog import BillingPeriod, Store
from stipple.billing.models import QuotaReservation, Subscription
from stipple.billing.tiers import Resource, Tier
from stipple.core.schemas import ApiModel


class SubscriptionExport(ApiModel):
    store: Store
    tier: Tier
    period: BillingPeriod
    purchased_at: datetime
    active_until: datetime
    will_renew: bool


class UsageExport(ApiModel):
    resource: Resource
    tier: Tier
    scan_day: date | None
    created_at: datetime


class BillingExport(ApiModel):
    subscriptions: list[SubscriptionExport]
    usage: list[UsageExport]


def export_billing(session: Session, profile: Profile) -> BillingExport:
    subscriptions = session.scalars(select(Subscription).where(Subscription.user_id == profile.id))
    reservations = session.scalars(
        select(QuotaReservation)
        .where(QuotaReservation.user_id == profile.id)
        .order_by(QuotaReservation.created_at)
    )
    return BillingExport(
        subscriptions=[SubscriptionExport.model_validate(row) for row in subscriptions],
        usage=[UsageExport.model_validate(row) for row in reservations],
    )
