"""Reads a user's scan days and rolling profile."""

from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session, selectinload

from stipple.analysis.noise import MEASUREMENT_NOISE
from stipple.analysis.types import Metric, Scores, Zone, ZoneMeasurement
from stipple.core.jobs import JobStatus
from stipple.progress.rolling_profile import ROLLING_WINDOW_DAYS, average_measurements
from stipple.progress.schemas import ProfileZone, Progress, ScanDay, ZoneScores
from stipple.scans.models import MIN_FULL_DETAIL_PIXELS_PER_MM, Scan, ZoneResult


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


def load_scan_days(session: Session, user_id: UUID) -> list[ScanDay]:
    scans = select_last_scan_per_day(user_id).subquery()
    scores = func.json_build_array(*(getattr(ZoneResult, metric) for metric in Metric))
    rows = session.execute(
        select(
            scans.c.scan_day,
            scans.c.id,
            scans.c.analyzer_version,
            scans.c.pixels_per_mm < MIN_FULL_DETAIL_PIXELS_PER_MM,
            select(func.json_object_agg(ZoneResult.zone, scores))
            .where(ZoneResult.scan_id == scans.c.id)
            .scalar_subquery(),
        ).order_by(scans.c.scan_day)
    )
    zones = list(Zone)
    return [
        ScanDay(
            scan_day,
            scan_id,
            analyzer_version,
            has_limited_detail,
            zones=[ZoneScores(zone, *scores_by_zone[zone]) for zone in zones],
        )
        for scan_day, scan_id, analyzer_version, has_limited_detail, scores_by_zone in rows
    ]


def build_profile_zone(measurement: ZoneMeasurement) -> ProfileZone:
    result = ZoneResult.from_measurement(measurement)
    return ProfileZone(
        zone=result.zone,
        pore_shape=result.pore_shape,
        pore_type=result.pore_type,
        **{metric.value: getattr(result, metric) for metric in Metric},
    )


def load_progress(session: Session, user_id: UUID) -> Progress:
    rolling_profile = load_rolling_profile(session, user_id)
    return Progress(
        scan_days=load_scan_days(session, user_id),
        rolling_profile=[build_profile_zone(measurement) for measurement in rolling_profile],
        rolling_window_days=ROLLING_WINDOW_DAYS,
        measurement_noise=Scores(**{metric.value: MEASUREMENT_NOISE[metric] for metric in Metric}),
    )
