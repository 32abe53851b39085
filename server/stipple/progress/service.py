"""Reads a user's scan days and rolling profile."""

from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from stipple.core.jobs import JobStatus
from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import Metric, Zone
from stipple.progress.rolling_profile import average_results, average_scores
from stipple.progress.schemas import MetricScores, Progress, ProgressRange, ScanDay, ZoneScores
from stipple.scans.models import Scan, ZoneResult
from stipple.scans.schemas import ZoneSummary

ROLLING_WINDOW_DAYS = 7
MIN_SCAN_DAY_COUNT = 12
"""Served in every range, so that infrequent scans are enough to decide a change."""

DAY_COUNT_BY_RANGE: Mapping[ProgressRange, int] = {
    ProgressRange.QUARTER: 92,
    ProgressRange.YEAR: 366,
}


def load_daily_scans(session: Session, user_id: UUID, limit: int | None) -> Sequence[Scan]:
    """Return the last ready scan of each of the latest `limit` scan days, newest first."""
    return session.scalars(
        select(Scan)
        .ext(distinct_on(Scan.scan_day))
        .where(Scan.user_id == user_id, Scan.status == JobStatus.READY)
        .order_by(Scan.scan_day.desc(), Scan.captured_at.desc(), Scan.created_at.desc())
        .limit(limit)
    ).all()


def filter_to_profile(newest_first: Sequence[Scan]) -> list[Scan]:
    """Keep the latest analyzer version only, because each version has its own scales."""
    return [
        scan
        for scan in newest_first[:ROLLING_WINDOW_DAYS]
        if scan.analyzer_version == newest_first[0].analyzer_version
    ]


def filter_to_range(newest_first: Sequence[Scan], day_count: int) -> list[Scan]:
    """The range ends on the latest scan day, so that it is never empty after a pause."""
    return [
        scan
        for index, scan in enumerate(newest_first)
        if index < MIN_SCAN_DAY_COUNT or (newest_first[0].scan_day - scan.scan_day).days < day_count
    ]


def load_results_by_zone(session: Session, scans: Sequence[Scan]) -> list[list[ZoneResult]]:
    """Return each zone's results in the order of `scans`, or nothing without scans."""
    if not scans:
        return []
    query = select(ZoneResult).where(ZoneResult.scan_id.in_([scan.id for scan in scans]))
    results = {(result.scan_id, result.zone): result for result in session.scalars(query)}
    return [[results[scan.id, zone] for scan in scans] for zone in Zone]


def load_scan_days(session: Session, scans: Sequence[Scan]) -> list[ScanDay]:
    """Selects columns, which load several times faster than `ZoneResult` instances."""
    metric_names = [metric.value for metric in Metric]
    query = select(
        ZoneResult.scan_id,
        ZoneResult.zone,
        ZoneResult.uncertainty,
        *(getattr(ZoneResult, name) for name in metric_names),
    ).where(ZoneResult.scan_id.in_([scan.id for scan in scans]))
    scores_by_key = {
        (scan_id, zone): ZoneScores(
            zone=zone,
            uncertainty=MetricScores(**uncertainty) if uncertainty else None,
            **dict(zip(metric_names, scores, strict=True)),
        )
        for scan_id, zone, uncertainty, *scores in session.execute(query).all()
    }
    return [
        ScanDay(
            scan_day=scan.scan_day,
            scan_id=scan.id,
            analyzer_version=scan.analyzer_version,
            has_limited_detail=scan.has_limited_detail,
            is_flash_used=scan.is_flash_used,
            zones=[scores_by_key[scan.id, zone] for zone in Zone],
        )
        for scan in scans
    ]


def load_rolling_profile(session: Session, user_id: UUID) -> list[ZoneMeasurement]:
    """Return the five zones averaged over the latest scan days, or none before the first scan."""
    scans = filter_to_profile(load_daily_scans(session, user_id, ROLLING_WINDOW_DAYS))
    return [average_results(results) for results in load_results_by_zone(session, scans)]


def summarize_zone(results: Sequence[ZoneResult]) -> ZoneSummary:
    """A metric that no result has is null in the summary, unlike in a `ZoneMeasurement`."""
    summary = ZoneSummary.from_measurement(average_results(results))
    return summary.model_copy(update=average_scores(results))


def load_progress(session: Session, user_id: UUID, time_range: ProgressRange) -> Progress:
    day_count = DAY_COUNT_BY_RANGE.get(time_range)
    # One scan more than the range can hold shows whether there are earlier days.
    scans = load_daily_scans(session, user_id, day_count + 1 if day_count else None)
    range_scans = filter_to_range(scans, day_count) if day_count else scans
    profile_scans = filter_to_profile(scans)
    return Progress(
        scan_days=load_scan_days(session, range_scans[::-1]),
        has_earlier_days=len(range_scans) < len(scans),
        rolling_profile=list(map(summarize_zone, load_results_by_zone(session, profile_scans))),
        profile_day_count=len(profile_scans),
    )
