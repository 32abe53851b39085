"""Scan tables. Of the photo, they keep only zone values and a coarse grid beyond an hour."""

from dataclasses import asdict
from datetime import date, datetime
from typing import Any, Self
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Double, ForeignKey, Index, false
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, composite, mapped_column, relationship

from stipple.analysis.types import ScanAnalysis
from stipple.core.database import Base
from stipple.core.jobs import Job, JobStatus
from stipple.domain.findings import Findings
from stipple.domain.measurements import (
    GridCell,
    HiddenReason,
    NoShapeReason,
    Scores,
    ShapeEvidence,
    ZoneMeasurement,
)
from stipple.domain.pore_shape import is_shape_clear
from stipple.domain.pore_type import classify_pore_type
from stipple.domain.skin import Metric, PoreShape, PoreType, Zone

FINDINGS_ADAPTER = TypeAdapter(Findings)
ZONES = tuple(Zone)


class ZoneResult(Base):
    """A score is NULL in a hidden zone, and in a row that is older than its metric."""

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
    uncertainty: Mapped[dict[str, int] | None] = mapped_column(JSONB(none_as_null=True))
    """Keyed by `Metric`. NULL before analyzer 2.0."""
    pores_per_cm2: Mapped[float | None]
    pore_shape: Mapped[PoreShape | None]
    no_shape_reason: Mapped[NoShapeReason | None]
    shape_confidence: Mapped[float | None]
    shape_evidence: Mapped[ShapeEvidence | None] = composite(
        mapped_column("shape_elongation", Double, nullable=True),
        mapped_column("shape_taper", Double, nullable=True),
        mapped_column("shape_standard_error", Double, nullable=True),
    )
    grid_rows: Mapped[list[tuple[Any, ...]]] = mapped_column(JSONB, deferred=True)
    """The leading fields of each `GridCell`. Deferred, because only a full report reads them."""

    @classmethod
    def from_measurement(cls, measurement: ZoneMeasurement) -> Self:
        return cls(
            zone=measurement.zone,
            hidden_reason=measurement.hidden_reason,
            uncertainty=asdict(measurement.uncertainty) if measurement.uncertainty else None,
            pores_per_cm2=measurement.pores_per_cm2,
            pore_shape=measurement.pore_shape,
            no_shape_reason=measurement.no_shape_reason,
            shape_confidence=measurement.shape_confidence,
            shape_evidence=measurement.shape_evidence,
            grid_rows=[tuple(vars(cell).values()) for cell in measurement.grid],
            **(asdict(measurement.scores) if measurement.scores else {}),
        )

    @property
    def scores(self) -> Scores | None:
        """A metric that the row lacks reads as 0, so that it gets no care."""
        if self.hidden_reason:
            return None
        return Scores(**{metric.value: getattr(self, metric) or 0 for metric in Metric})

    @property
    def pore_type(self) -> PoreType | None:
        if self.pore_shape is None or self.oil is None:
            return None
        return classify_pore_type(self.pore_shape, self.oil)

    @property
    def is_shape_clear(self) -> bool:
        return self.pore_shape is not None and is_shape_clear(self.shape_evidence)

    @property
    def grid(self) -> tuple[GridCell, ...]:
        return tuple(GridCell(*row) for row in self.grid_rows)

    def to_measurement(self) -> ZoneMeasurement:
        """Omits the grid, so that `grid_rows` need not be loaded."""
        uncertainty = None
        if self.uncertainty:
            uncertainty = Scores(**{item.value: self.uncertainty.get(item, 0) for item in Metric})
        return ZoneMeasurement(
            zone=self.zone,
            hidden_reason=self.hidden_reason,
            scores=self.scores,
            uncertainty=uncertainty,
            pores_per_cm2=self.pores_per_cm2,
            pore_shape=self.pore_shape,
            no_shape_reason=self.no_shape_reason,
            shape_confidence=self.shape_confidence,
            shape_evidence=self.shape_evidence,
        )


SCORE_COLUMNS = tuple(getattr(ZoneResult, metric) for metric in Metric)


class ScanFindings(Base):
    """Waits for the phone to fetch it. Unlogged, so that no write-ahead log archive keeps it."""

    __tablename__ = "scan_findings"
    __table_args__ = ({"prefixes": ["UNLOGGED"]},)

    scan_id: Mapped[UUID] = mapped_column(
        ForeignKey("scans.id", ondelete="CASCADE"), primary_key=True
    )
    document: Mapped[dict[str, Any]] = mapped_column(JSONB)
    """The fields of `Findings`."""


class Scan(Job):
    __tablename__ = "scans"
    __table_args__ = (
        Index(None, "user_id", "captured_at", "created_at", "id"),
        Index(None, "user_id", "scan_day", "captured_at", "created_at"),
    )

    captured_at: Mapped[datetime]
    scan_day: Mapped[date]
    """The user's local date at `captured_at`."""
    photo_path: Mapped[str | None]
    """The photo's key in the `PhotoStore`, until the scan ends."""
    is_mirrored: Mapped[bool] = mapped_column(default=False)
    is_flash_used: Mapped[bool] = mapped_column(default=False, server_default=false())
    quality_score: Mapped[int | None]
    pixels_per_mm: Mapped[float | None]
    has_limited_detail: Mapped[bool] = mapped_column(default=False, server_default=false())
    analyzer_version: Mapped[str | None]
    zone_results: Mapped[list[ZoneResult]] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )
    findings: Mapped[ScanFindings | None] = relationship(
        cascade="all, delete-orphan", passive_deletes=True
    )

    @property
    def zones(self) -> list[ZoneResult]:
        """`zone_results` in the order of `Zone`. Loads none unless the scan is ready."""
        if self.status is not JobStatus.READY:
            return []
        return sorted(self.zone_results, key=lambda result: ZONES.index(result.zone))

    def record_analysis(self, analysis: ScanAnalysis) -> None:
        self.analyzer_version = analysis.analyzer_version
        self.quality_score = analysis.quality_score
        self.pixels_per_mm = analysis.pixels_per_mm
        self.has_limited_detail = analysis.has_limited_detail
        self.zone_results = [ZoneResult.from_measurement(zone) for zone in analysis.zones]
        if analysis.findings:
            self.findings = ScanFindings(document=FINDINGS_ADAPTER.dump_python(analysis.findings))


class DiscardedUpload(Base):
    """The idempotency key of an upload that must not create a scan."""

    __tablename__ = "discarded_uploads"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("profiles.id", ondelete="CASCADE"), primary_key=True
    )
    idempotency_key: Mapped[UUID] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]
