"""Request and response bodies of the scan routes."""

from datetime import date, datetime
from typing import Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime

from stipple.core.jobs import JobStatus
from stipple.core.schemas import ApiModel, ResponseModel, TimeZoneName
from stipple.domain.bands import Band
from stipple.domain.findings import ZoneFindings
from stipple.domain.measurements import (
    GridCell,
    HiddenReason,
    NoShapeReason,
    ShapeEvidence,
    ZoneMeasurement,
)
from stipple.domain.pore_shape import is_shape_clear
from stipple.domain.pore_type import classify_pore_type
from stipple.domain.schedule import INTRO_WEEK_COUNT, Weekday
from stipple.domain.skin import Concern, PoreShape, PoreType, Zone
from stipple.guidance.context import ExclusionReason
from stipple.ingredients.families import Slot


class ScanUpload(ApiModel):
    photo: UploadFile
    captured_at: AwareDatetime
    time_zone: TimeZoneName
    is_mirrored: bool = False
    """The photo shows the face as a mirror does."""
    is_flash_used: bool = False


class MetricValues(ResponseModel):
    """A value is null where its metric was not measured."""

    pore_size: int | None = None
    oil: int | None = None
    redness: int | None = None
    dark_spots: int | None = None
    breakouts: int | None = None
    blackheads: int | None = None


class ZoneSummary(MetricValues):
    zone: Zone
    pore_type: PoreType | None = None
    pore_shape: PoreShape | None

    @classmethod
    def from_measurement(cls, measurement: ZoneMeasurement) -> Self:
        scores, shape = measurement.scores, measurement.pore_shape
        fields = vars(measurement) | (vars(scores) if scores else {})
        if scores and shape:
            fields["pore_type"] = classify_pore_type(shape, scores.oil)
            fields["is_shape_clear"] = is_shape_clear(measurement.shape_evidence)
        return cls.model_validate(fields)


class MeasuredZone(ZoneSummary):
    uncertainty: MetricValues | None
    """The standard deviation of each score between photos of unchanged skin, in points."""
    hidden_reason: HiddenReason | None
    no_shape_reason: NoShapeReason | None
    pores_per_cm2: float | None
    shape_confidence: float | None
    shape_evidence: ShapeEvidence | None
    is_shape_clear: bool = False
    """A second photo is expected to agree on whether the pores are round."""
    grid: list[GridCell]


class ZoneResult(MeasuredZone):
    guidance: str
    product_types: list[str]
    caution: str | None


class CareStep(ResponseModel):
    """One concern of the face, and its treatment."""

    concern: Concern
    band: Band
    zones: list[Zone]
    has_stretched_pores: bool
    product_type: str
    short_name: str
    instruction: str
    slots: list[Slot]
    weekdays: list[Weekday]
    intro_weekdays: list[Weekday]
    """Replaces `weekdays` for the first `introWeekCount` weeks, unless empty."""
    intro_week_count: int = INTRO_WEEK_COUNT
    caution: str | None


class ExcludedTreatment(ResponseModel):
    short_name: str
    reason: ExclusionReason


class CarePlan(ResponseModel):
    steps: list[CareStep]
    """Highest priority first."""
    basics: list[str]
    """The short names of the daily products for the whole face."""
    exclusions: list[ExcludedTreatment]


class ScanFields(ResponseModel):
    id: UUID
    status: JobStatus
    error_code: str | None
    captured_at: datetime
    scan_day: date
    photo_path: str | None
    quality_score: int | None
    pixels_per_mm: float | None
    has_limited_detail: bool
    is_flash_used: bool
    analyzer_version: str | None


class ScanSummary(ScanFields):
    zones: list[ZoneSummary]


class Scan(ScanFields):
    zones: list[ZoneResult]
    """All five zones when `status` is ready, and none otherwise."""
    care_plan: CarePlan


class ScanFindings(ResponseModel):
    """Positions are fractions of the photo's width and height, after its EXIF orientation."""

    face_box: tuple[float, float, float, float]
    """Left, top, right and bottom."""
    quarter_turn_count: int
    """The clockwise quarter turns that make the face upright."""
    zones: list[ZoneFindings]
