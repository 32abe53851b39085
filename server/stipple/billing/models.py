"""Billing tables."""

from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stipple.billing.catalog import BillingPeriod, Store
from stipple.billing.tiers import Resource, Tier
from stipple.core.clock import get_current_time
from stipple.core.database import Base


class Subscription(Base):
    """The latest verified state of one store subscription."""

    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("store", "store_subscription_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"), index=True)
    store: Mapped[Store]
    store_subscription_id: Mapped[str]
    """The App Store's original transaction id, or Google Play's purchase token."""
    tier: Mapped[Tier]
    period: Mapped[BillingPeriod]
    allowance_anchor: Mapped[datetime]
    """Allowances reset every month on this day and time."""
    purchased_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    """The end of the paid period, or the time of a refund."""
    verified_at: Mapped[datetime]
    """When the store issued the fields above. An older state never overwrites them."""
    will_renew: Mapped[bool] = mapped_column(default=True)
    renewal_product_id: Mapped[str | None]
    grace_expires_at: Mapped[datetime | None]
    renewal_verified_at: Mapped[datetime | None]
    """When the store issued the three renewal fields, which the App Store signs separately."""
    next_check_at: Mapped[datetime | None] = mapped_column(index=True)
    """When to query Google Play again. The App Store sends notifications instead."""

    @property
    def active_until(self) -> datetime:
        return max(self.expires_at, self.grace_expires_at or self.expires_at)


class AppStoreNotification(Base):
    """A handled notification. It names no user, so refunds and upgrades outlive the account."""

    __tablename__ = "app_store_notifications"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    transaction_id: Mapped[str] = mapped_column(index=True)
    store_subscription_id: Mapped[str] = mapped_column(index=True)
    tier: Mapped[Tier]
    purchased_at: Mapped[datetime]
    is_refunded: Mapped[bool]
    signed_at: Mapped[datetime] = mapped_column(index=True)


class RetainedUsage(Base):
    """The month's usage of a subscription that left its account. It names no user."""

    __tablename__ = "retained_usage"

    subscription_hash: Mapped[str] = mapped_column(primary_key=True)
    allowance_anchor: Mapped[datetime]
    used_counts: Mapped[dict[str, int]] = mapped_column(JSONB)
    """By `Resource`."""
    expires_at: Mapped[datetime] = mapped_column(index=True)
    """The end of the allowance month."""


class QuotaReservation(Base):
    """One unit of an allowance. It outlives the scan, report or plan that used it."""

    __tablename__ = "quota_reservations"
    __table_args__ = (Index(None, "user_id", "resource", "created_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    resource: Mapped[Resource]
    tier: Mapped[Tier]
    """The user's tier at the time of the reservation."""
    scan_day: Mapped[date | None]
    is_committed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
