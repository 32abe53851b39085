"""Reads a user's scan days and rolling profile."""

from collections.abc import Mapping, Sequence
from datetime import date
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Integer, bindparam, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import Session

from stipple.core.jobs import JobStatus
from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import Metric, Zone
from stipple.progress.rolling_profile import average_results, average_scores
from stipple.progress.schemas import MetricScores, Progress, ProgressRange, ScanDay, ZoneScores
from stipple.scans.models import ZONES, Scan, ZoneResult
from stipple.scans.schemas import ZoneSummary
from stipple.scans.zone_rows import SCORES_QUERY, ZoneRow, load_zone_rows

ROLLING_WINDOW_DAYS = 7
MIN_SCAN_DAY_COUNT = 12
"""Served in every range, so that infrequent scans are enough to decide a change."""

DAY_COUNT_BY_RANGE: Mapping[ProgressRange, int] = {
    ProgressRange.QUARTER: 92,
    ProgressRange.YEAR: 366,
}


class DailyScan(NamedTuple):
    """The columns of `Scan` that progress needs."""

    id: UUID
    scan_day: date
    analyzer_version: str | None
    has_limited_detail: bool
    is_flash_used: bool


DAILY_SCANS_QUERY = (
    select(*(getattr(Scan, name) for name in DailyScan._fields))
    .ext(distinct_on(Scan.scan_day))
    .where(Scan.user_id == bindparam("user_id"), Scan.status == JobStatus.READY)
    .order_by(Scan.scan_day.desc(), Scan.captured_at.desc(), Scan.created_at.desc())
    .limit(bindparam("limit", type_=Integer))
)
METRIC_COUNT = len(Metric)
UNCERTAINTY_COLUMNS = [ZoneResult.uncertainty[metric.value].as_integer() for metric in Metric]
ZONE_SCORES_QUERY = SCORES_QUERY.add_columns(*UNCERTAINTY_COLUMNS)


def load_daily_scans(session: Session, user_id: UUID, limit: int | None) -> Sequence[DailyScan]:
    """Return the last ready scan of each of the latest `limit` scan days, newest first."""
    rows = session.connection().execute(DAILY_SCANS_QUERY, {"user_id": user_id, "limit": limit})
    return [DailyScan(*row) for row in rows.all()]


def filter_to_profile(newest_first: Sequence[DailyScan]) -> list[DailyScan]:
    """Keep the latest analyzer version only, because each version has its own scales."""
    return [
        scan
        for scan in newest_first[:ROLLING_WINDOW_DAYS]
        if scan.analyzer_version == newest_first[0].analyzer_version
    ]


def filter_to_range(newest_first: Sequence[DailyScan], day_count: int) -> list[DailyScan]:
    """The range ends on the latest scan day, so that it is never empty after a pause."""
    return [
        scan
        for index, scan in enumerate(newest_first)
        if index < MIN_SCAN_DAY_COUNT or (newest_first[0].scan_day - scan.scan_day).days < day_count
    ]


def load_results_by_zone(session: Session, scans: Sequence[DailyScan]) -> list[Sequence[ZoneRow]]:
    """Return each zone's results in the order of `scans`, except those deleted meanwhile."""
    rows_by_scan_id = load_zone_rows(session, [scan.id for scan in scans])
    return list(zip(*rows_by_scan_id.values(), strict=True))


def build_zone_scores(zone: Zone, values: Sequence[int | None]) -> ZoneScores:
    """`values` holds the `SCORE_COLUMNS`, then the `UNCERTAINTY_COLUMNS`."""
    scores, uncertainties = values[:METRIC_COUNT], values[METRIC_COUNT:]
    has_uncertainty = uncertainties.count(None) < METRIC_COUNT
    uncertainty = MetricScores(*uncertainties) if has_uncertainty else None
    return ZoneScores(*scores, zone=zone, uncertainty=uncertainty)


def load_scan_days(session: Session, scans: Sequence[DailyScan]) -> list[ScanDay]:
    """Return `scans` with their scores, except those deleted meanwhile.

    Reads integer columns without the ORM, which is several times faster than instances or JSON.
    """
    parameters = {"scan_ids": [scan.id for scan in scans]}
    rows = session.connection().execute(ZONE_SCORES_QUERY, parameters)
    values = {row[:2]: row[2:] for row in rows.all()}
    return [
        ScanDay(
            scan_day=scan.scan_day,
            scan_id=scan.id,
            analyzer_version=scan.analyzer_version,
            has_limited_detail=scan.has_limited_detail,
            is_flash_used=scan.is_flash_used,
            zones=[build_zone_scores(zone, values[index, zone]) for zone in ZONES],
        )
        for index, scan in enumerate(scans)
        if (index, ZONES[0]) in values
    ]


def load_rolling_profile(session: Session, user_id: UUID) -> list[ZoneMeasurement]:
    """Return the five zones averaged over the latest scan days, or none before the first scan."""
    scans = filter_to_profile(load_daily_scans(session, user_id, ROLLING_WINDOW_DAYS))
    return [average_results(results) for results in load_results_by_zone(session, scans)]


def summarize_zone(results: Sequence[ZoneRow]) -> ZoneSummary:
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
