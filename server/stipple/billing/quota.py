"""Reserves quota before work starts, then commits or releases it.

Every function runs in the caller's transaction, so a reservation is saved with its job or not at
all. A PostgreSQL advisory lock serializes one user's reservations across processes.
"""

from datetime import date, timedelta
from typing import Literal
from uuid import UUID

from sqlalchemy import delete, or_, update
from sqlalchemy.orm import Session

from stipple.billing.allowances import AllowanceReader
from stipple.billing.errors import QuotaExceededError, ScanInProgressError
from stipple.billing.models import QuotaReservation
from stipple.billing.schemas import Allowance
from stipple.billing.tiers import Resource, Tier
from stipple.core.clock import get_current_time
from stipple.core.locks import acquire_lock

SCAN_RETRY_SECONDS = 3
RESERVATION_RETENTION = timedelta(days=35)


def reserve_quota(
    session: Session,
    user_id: UUID,
    resource: Literal[Resource.PRODUCT_SCAN, Resource.PLAN],
    reservation_id: UUID,
) -> None:
    """Reserve one unit of `resource`, or raise `QuotaExceededError`."""
    reader = _lock_allowances(session, user_id)
    _require_remaining(reader.get_allowance(resource))
    _save_reservation(
        session,
        QuotaReservation(id=reservation_id, user_id=user_id, resource=resource, tier=reader.tier),
    )


def reserve_scan_quota(
    session: Session, user_id: UUID, reservation_id: UUID, *, scan_day: date, time_zone: str
) -> None:
    """Reserve one scan on `scan_day`, or raise `QuotaExceededError`.

    Raises `ScanInProgressError` instead while an unfinished scan, which may fail, holds the day.
    """
    reader = _lock_allowances(session, user_id)
    # Read first: a pending scan can be released, without the lock, between the two queries.
    has_pending_scan = reader.count_pending_scans(scan_day) > 0
    allowance = reader.get_scan_allowance(scan_day, time_zone)
    if allowance.remaining == 0 and has_pending_scan:
        raise ScanInProgressError(
            f"An unfinished scan holds the reservation for scan_day={scan_day}.",
            retry_after_seconds=SCAN_RETRY_SECONDS,
        )
    _require_remaining(allowance)
    _save_reservation(
        session,
        QuotaReservation(
            id=reservation_id,
            user_id=user_id,
            resource=Resource.SCAN,
            tier=reader.tier,
            scan_day=scan_day,
        ),
    )


def commit_quota(session: Session, reservation_id: UUID) -> None:
    """Make a reservation permanent. Ignores an unknown `reservation_id`."""
    session.execute(
        update(QuotaReservation)
        .where(QuotaReservation.id == reservation_id)
        .values(is_committed=True)
    )


def release_quota(session: Session, *reservation_ids: UUID) -> None:
    """Return reservations to their allowance. Ignores committed and unknown ones."""
    session.execute(
        delete(QuotaReservation).where(
            QuotaReservation.id.in_(reservation_ids), ~QuotaReservation.is_committed
        )
    )


def refund_quota(session: Session, reservation_id: UUID) -> None:
    """Return a reservation to its allowance, even if it is committed."""
    session.execute(delete(QuotaReservation).where(QuotaReservation.id == reservation_id))


def require_deep_research(session: Session, user_id: UUID) -> None:
    """Raise `QuotaExceededError` unless the user's tier includes deeper research."""
    _require_remaining(AllowanceReader(session, user_id).get_allowance(Resource.DEEP_RESEARCH))


def _lock_allowances(session: Session, user_id: UUID) -> AllowanceReader:
    acquire_lock(session, f"quota:{user_id}")
    return AllowanceReader(session, user_id)


def _require_remaining(allowance: Allowance) -> None:
    if allowance.remaining == 0:
        raise QuotaExceededError(allowance)


def _save_reservation(session: Session, reservation: QuotaReservation) -> None:
    session.add(reservation)
    session.flush()
    _delete_old_reservations(session, reservation.user_id)


def _delete_old_reservations(session: Session, user_id: UUID) -> None:
    """Delete what no daily or monthly window counts any more. Lifetime trials stay."""
    session.execute(
        delete(QuotaReservation).where(
            QuotaReservation.user_id == user_id,
            QuotaReservation.created_at < get_current_time() - RESERVATION_RETENTION,
            or_(QuotaReservation.tier != Tier.FREE, QuotaReservation.resource == Resource.SCAN),
        )
    )
