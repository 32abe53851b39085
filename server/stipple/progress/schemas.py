"""Response body of the progress route."""

from datetime import date
from uuid import UUID

from stipple.core.schemas import ApiModel
from stipple.domain.measurements import Scores
from stipple.domain.skin import PoreShape, PoreType, Zone


class ZoneScores(ApiModel):
    zone: Zone
    pore_size: int | None
    oil: int | None
    redness: int | None
    dark_spots: int | None
    breakouts: int | None
    blackheads: int | None


class ProfileZone(ZoneScores):
    pore_shape: PoreShape | None
    pore_type: PoreType | None


class ScanDay(ApiModel):
    scan_day: date
    scan_id: UUID
    analyzer_version: str | None
    has_limited_detail: bool
    zones: list[ZoneScores]


class ProgressSummary(ApiModel):
    rolling_profile: list[ProfileZone]
    rolling_window_days: int
    measurement_noise: Scores
    """The largest change of each score that the photo's conditions alone can explain."""


class Progress(ProgressSummary):
    scan_days: list[ScanDay]
    """The last ready scan of each day, oldest first."""
