"""Request and response bodies of the scan routes."""

from datetime import date, datetime
from typing import Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import AwareDatetime

from stipple.core.jobs import JobStatus
from stipple.core.schemas import ApiModel, TimeZoneName
from stipple.domain.measurements import HiddenReason, NoShapeReason, ZoneMeasurement
from stipple.domain.skin import PoreShape, PoreType, Zone
from stipple.scans import models


class ScanUpload(ApiModel):
    photo: UploadFile
    captured_at: AwareDatetime
    time_zone: TimeZoneName
    is_mirrored: bool = False
    """The photo shows the face as a mirror does."""


class GridCell(ApiModel):
    x: float
    y: float
    pore_size: int


class ZoneSummary(ApiModel):
    zone: Zone
    pore_type: PoreType | None
    pore_size: int | None


class MeasuredZone(ZoneSummary):
    pore_shape: PoreShape | None
    oil: int | None
    redness: int | None
    dark_spots: int | None
    breakouts: int | None
    blackheads: int | None
    hidden_reason: HiddenReason | None
    no_shape_reason: NoShapeReason | None
    pores_per_cm2: float | None
    shape_confidence: float | None
    grid: list[GridCell]

    @classmethod
    def from_measurement(cls, measurement: ZoneMeasurement) -> Self:
        return cls.model_validate(models.ZoneResult.from_measurement(measurement))


class ZoneResult(MeasuredZone):
    guidance: str
    product_types: list[str]
    caution: str | None


class ScanFields(ApiModel):
    id: UUID
    status: JobStatus
    error_code: str | None
    captured_at: datetime
    scan_day: date
    photo_path: str | None
    quality_score: int | None
    pixels_per_mm: float | None
    has_limited_detail: bool
    analyzer_version: str | None


class ScanSummary(ScanFields):
    zones: list[ZoneSummary]


class Scan(ScanFields):
    zones: list[ZoneResult]
    """All five zones when `status` is ready, and none otherwise."""
