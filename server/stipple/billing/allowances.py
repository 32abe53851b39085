"""Counts a user's reservations against the limits of their tier."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from stipple.billing.entitlements import find_current_subscription, get_granted_tier
from stipple.billing.models import QuotaReservation, Subscription
from stipple.billing.periods import AllowanceMonth, compute_allowance_month, compute_day_end
from stipple.billing.schemas import Allowance
from stipple.billing.tiers import LIMITS, QuotaWindow, Resource, Tier, find_upgrade_tier
from stipple.core.clock import get_current_time

IS_TRIAL = QuotaReservation.tier == Tier.FREE


def count_reservations(
    session: Session, user_id: UUID, resource: Resource, *conditions: ColumnElement[bool]
) -> int:
    return session.execute(
        select(func.count()).where(
            QuotaReservation.user_id == user_id, QuotaReservation.resource == resource, *conditions
        )
    ).scalar_one()


def count_monthly_usage(
    session: Session, user_id: UUID, resource: Resource, month: AllowanceMonth
) -> int:
    is_in_month = QuotaReservation.created_at >= month.starts_at
    return count_reservations(session, user_id, resource, ~IS_TRIAL, is_in_month)


class AllowanceReader:
    def __init__(self, session: Session, user_id: UUID) -> None:
        self._session = session
        self._user_id = user_id
        self.subscription = find_current_subscription(session, user_id)
        self.tier = get_granted_tier(self.subscription)

    def get_scan_allowance(self, scan_day: date, time_zone: str) -> Allowance:
        if LIMITS[self.tier][Resource.SCAN].window is None:
            return self._build_allowance(Resource.SCAN)
        used_count = self._count_reservations(Resource.SCAN, QuotaReservation.scan_day == scan_day)
        resets_at = compute_day_end(scan_day, time_zone)
        return self._build_allowance(Resource.SCAN, used_count, resets_at)

    def count_pending_scans(self, scan_day: date) -> int:
        return self._count_reservations(
            Resource.SCAN, QuotaReservation.scan_day == scan_day, ~QuotaReservation.is_committed
        )

    def get_allowance(self, resource: Resource) -> Allowance:
        """Return the allowance of any resource but scans, which need a local day."""
        window = LIMITS[self.tier][resource].window
        if window is QuotaWindow.LIFETIME:
            return self._build_allowance(resource, self._count_reservations(resource, IS_TRIAL))
        if window is QuotaWindow.MONTH and self.subscription:
            return self._get_monthly_allowance(resource, self.subscription)
        return self._build_allowance(resource)

    def list_used_trials(self) -> list[Resource]:
        return [
            resource
            for resource, limit in LIMITS[Tier.FREE].items()
            if limit.window is QuotaWindow.LIFETIME and self._count_reservations(resource, IS_TRIAL)
        ]

    def _get_monthly_allowance(self, resource: Resource, subscription: Subscription) -> Allowance:
        month = compute_allowance_month(subscription.allowance_anchor, get_current_time())
        used_count = count_monthly_usage(self._session, self._user_id, resource, month)
        will_reset = subscription.will_renew or month.ends_at < subscription.active_until
        return self._build_allowance(resource, used_count, month.ends_at if will_reset else None)

    def _count_reservations(self, resource: Resource, *conditions: ColumnElement[bool]) -> int:
        return count_reservations(self._session, self._user_id, resource, *conditions)

    def _build_allowance(
        self, resource: Resource, used_count: int = 0, resets_at: datetime | None = None
    ) -> Allowance:
        limit = LIMITS[self.tier][resource]
        return Allowance(
            resource=resource,
            limit=limit.count,
            remaining=None if limit.count is None else max(limit.count - used_count, 0),
            window=limit.window,
            resets_at=resets_at,
            upgrade_tier=find_upgrade_tier(self.tier, resource),
        )
