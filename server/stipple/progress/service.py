"""Reads a user's scan days and rolling profile."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, selectinload

from stipple.core.jobs import JobStatus
from stipple.domain.measurements import ZoneMeasurement
from stipple.progress.rolling_profile import ROLLING_WINDOW_DAYS, average_measurements
from stipple.scans.models import Scan


def select_last_scan_per_day(user_id: UUID) -> Select[Scan]:
    """Orders the newest day first."""
    return (
        select(Scan)
        .ext(distinct_on(Scan.scan_day))
        .where(Scan.user_id == user_id, Scan.status == JobStatus.READY)
        .order_by(Scan.scan_day.desc(), Scan.captured_at.desc(), Scan.created_at.desc())
    )


def load_rolling_profile(session: Session, user_id: UUID) -> list[ZoneMeasurement]:
    """Return the five zones averaged over the latest scan days, or none before the first scan."""
    scans = session.scalars(
        select_last_scan_per_day(user_id)
        .limit(ROLLING_WINDOW_DAYS)
        .options(selectinload(Scan.zone_results))
    )
    return [
        average_measurements([result.to_measurement() for result in results])
        for results in zip(*(scan.zones for scan in scans), strict=True)
    ]
