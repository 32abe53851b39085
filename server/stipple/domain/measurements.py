"""What a scan measures in one zone."""

from dataclasses import dataclass
from enum import StrEnum

from stipple.domain.skin import Metric, PoreShape, Zone

MIN_FULL_DETAIL_PIXELS_PER_MM = 6
"""Below this resolution a pore of 0.3 mm spans under two pixels."""


class HiddenReason(StrEnum):
    """Why a zone has no scores."""

    HAIR = "hair"
    BEARD = "beard"
    GLARE = "glare"
    COVERED = "covered"


class NoShapeReason(StrEnum):
    """Why a visible zone has no pore shape."""

    FINE_PORES = "fine_pores"
    """The photo has full detail, and the pores are too fine to have a shape."""
    TOO_FEW_PORES = "too_few_pores"
    LOW_RESOLUTION = "low_resolution"
    MOTION_BLUR = "motion_blur"
    SIDE_LIGHT = "side_light"
    INCONCLUSIVE = "inconclusive"


@dataclass(frozen=True)
class Scores:
    """Integers from 0 to 100. Higher means more visible."""

    pore_size: int
    oil: int
    redness: int
    dark_spots: int
    breakouts: int
    blackheads: int

    def __getitem__(self, metric: Metric) -> int:
        score: int = getattr(self, metric)
        return score


@dataclass(frozen=True)
class GridCell:
    """The scores of one cell of a hexagonal grid with a pitch of about 6 mm.

    `x` and `y` are the cell's center in zone-map coordinates: millimeters in mirror view, so the
    subject's left is negative `x`, and `y` points down. A score is None where it was not measured.
    """

    x: float
    y: float
    pore_size: int | None
    oil: int | None = None
    redness: int | None = None
    dark_spots: int | None = None
    breakouts: int | None = None
    blackheads: int | None = None


@dataclass(frozen=True)
class ShapeEvidence:
    """Signed shape statistics of a zone's pores, which can be averaged across photos."""

    elongation: float
    """Positive when pores are longer down the face than across it."""
    taper: float
    """Positive when pores narrow toward one end, as a teardrop does."""
    standard_error: float
    """Of `elongation`, between photos of unchanged skin."""


@dataclass(frozen=True)
class ZoneMeasurement:
    """A hidden zone has `hidden_reason` and no other value."""

    zone: Zone
    hidden_reason: HiddenReason | None = None
    scores: Scores | None = None
    uncertainty: Scores | None = None
    """The standard deviation of each score between photos of unchanged skin, in points."""
    pores_per_cm2: float | None = None
    pore_shape: PoreShape | None = None
    no_shape_reason: NoShapeReason | None = None
    shape_confidence: float | None = None
    """From 0 to 1, that the pores are or are not round; set together with `pore_shape`."""
    shape_evidence: ShapeEvidence | None = None
    """Can be set without `pore_shape`, when one photo is not conclusive."""
    grid: tuple[GridCell, ...] = ()
