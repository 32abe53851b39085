"""Scan tables. They hold zone values and a coarse grid, and nothing else from the photo."""

from dataclasses import asdict, astuple
from datetime import date, datetime
from typing import Self
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stipple.analysis.types import ScanAnalysis
from stipple.core.database import Base
from stipple.core.jobs import Job
from stipple.domain.measurements import (
    MIN_FULL_DETAIL_PIXELS_PER_MM,
    GridCell,
    HiddenReason,
    NoShapeReason,
    Scores,
    ZoneMeasurement,
)
from stipple.domain.pore_type import classify_pore_type
from stipple.domain.skin import Metric, PoreShape, PoreType, Zone


class ZoneResult(Base):
    __tablename__ = "zone_results"

    scan_id: Mapped[UUID] = mapped_column(
        ForeignKey("scans.id", ondelete="CASCADE"), primary_key=True
    )
    zone: Mapped[Zone] = mapped_column(primary_key=True)
    hidden_reason: Mapped[HiddenReason | None]
    pore_size: Mapped[int | None]
    oil: Mapped[int | None]
    redness: Mapped[int | None]
    dark_spots: Mapped[int | None]
    breakouts: Mapped[int | None]
    blackheads: Mapped[int | None]
    pores_per_cm2: Mapped[float | None]
    pore_shape: Mapped[PoreShape | None]
    no_shape_reason: Mapped[NoShapeReason | None]
    shape_confidence: Mapped[float | None]
    grid_rows: Mapped[list[tuple[float, float, int]]] = mapped_column(JSONB, deferred=True)
    """The fields of each `GridCell`. Deferred, because only a full report reads them."""

    @classmethod
    def from_measurement(cls, measurement: ZoneMeasurement) -> Self:
        return cls(
            zone=measurement.zone,
            hidden_reason=measurement.hidden_reason,
            pores_per_cm2=measurement.pores_per_cm2,
            pore_shape=measurement.pore_shape,
            no_shape_reason=measurement.no_shape_reason,
            shape_confidence=measurement.shape_confidence,
            grid_rows=[astuple(cell) for cell in measurement.grid],
            **(asdict(measurement.scores) if measurement.scores else {}),
        )

    @property
    def scores(self) -> Scores | None:
        if self.hidden_reason:
            return None
        return Scores(**{metric.value: getattr(self, metric) for metric in Metric})

    @property
    def pore_type(self) -> PoreType | None:
        if self.pore_shape is None or self.oil is None:
            return None
        return classify_pore_type(self.pore_shape, self.oil)

    @property
    def grid(self) -> tuple[GridCell, ...]:
        return tuple(GridCell(*row) for row in self.grid_rows)

    def to_measurement(self) -> ZoneMeasurement:
        """Omits the grid, so that `grid_rows` need not be loaded."""
        return ZoneMeasurement(
            zone=self.zone,
            hidden_reason=self.hidden_reason,
            scores=self.scores,
            pores_per_cm2=self.pores_per_cm2,
            pore_shape=self.pore_shape,
            no_shape_reason=self.no_shape_reason,
            shape_confidence=self.shape_confidence,
        )


class Scan(Job):
    __tablename__ = "scans"
    __table_args__ = (
        Index(None, "user_id", "captured_at"),
        Index(None, "user_id", "scan_day", "captured_at", "created_at"),
    )

    captured_at: Mapped[datetime]
    scan_day: Mapped[date]
    """The user's local date at `captured_at`."""
    photo_path: Mapped[str | None]
    """The photo's key in the `PhotoStore`, until the scan ends."""
    is_mirrored: Mapped[bool] = mapped_column(default=False)
    quality_score: Mapped[int | None]
    pixels_per_mm: Mapped[float | None]
    analyzer_version: Mapped[str | None]
    zone_results: Mapped[list[ZoneResult]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def zones(self) -> list[ZoneResult]:
        """`zone_results` in the order of `Zone`."""
        return sorted(self.zone_results, key=lambda result: list(Zone).index(result.zone))

    @hybrid_property
    def has_limited_detail(self) -> bool:
        """Without `pixels_per_mm`, this is False on an instance and NULL in SQL."""
        return self.pixels_per_mm is not None and self.pixels_per_mm < MIN_FULL_DETAIL_PIXELS_PER_MM

    def record_analysis(self, analysis: ScanAnalysis) -> None:
        self.analyzer_version = analysis.analyzer_version
        self.quality_score = analysis.quality_score
        self.pixels_per_mm = analysis.pixels_per_mm
        self.zone_results = [ZoneResult.from_measurement(zone) for zone in analysis.zones]
