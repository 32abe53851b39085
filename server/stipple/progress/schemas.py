"""Query parameter and response body of the progress route."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from uuid import UUID

from stipple.core.schemas import ResponseModel
from stipple.domain.skin import Zone
from stipple.scans.schemas import ZoneSummary


class ProgressRange(StrEnum):
    QUARTER = "quarter"
    YEAR = "year"
    ALL = "all"


# A response holds hundreds of these three, and validating them as models would double its time.
@dataclass(slots=True)
class MetricScores:
    """A value is null where its metric was not measured."""

    pore_size: int | None
    oil: int | None
    redness: int | None
    dark_spots: int | None
    breakouts: int | None
    blackheads: int | None


@dataclass(slots=True, kw_only=True)
class ZoneScores(MetricScores):
    zone: Zone
    uncertainty: MetricScores | None
    """The standard deviation of each score between photos of unchanged skin, in points."""


@dataclass(slots=True)
class ScanDay:
    scan_day: date
    scan_id: UUID
    analyzer_version: str | None
    has_limited_detail: bool
    is_flash_used: bool
    zones: list[ZoneScores]


class Progress(ResponseModel):
    scan_days: list[ScanDay]
    """The last ready scan of each day, oldest first."""
    has_earlier_days: bool
    """A longer range has more scan days."""
    rolling_profile: list[ZoneSummary]
    profile_day_count: int
    """The number of scan days that `rollingProfile` averages."""
