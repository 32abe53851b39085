"""The analyzer's interface and result types."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol


class Zone(StrEnum):
    """A facial zone. Left and right are the subject's."""

    FOREHEAD = "forehead"
    NOSE = "nose"
    LEFT_CHEEK = "left_cheek"
    RIGHT_CHEEK = "right_cheek"
    CHIN = "chin"


class Metric(StrEnum):
    """A measured quantity. Each value is the name of a `Scores` field."""

    PORE_SIZE = "pore_size"
    OIL = "oil"
    REDNESS = "redness"
    DARK_SPOTS = "dark_spots"
    BREAKOUTS = "breakouts"
    BLACKHEADS = "blackheads"


class PoreShape(StrEnum):
    ROUND = "round"
    TEARDROP = "teardrop"
    ELONGATED = "elongated"


class PoreType(StrEnum):
    OIL_PRONE = "oil_prone"
    FIRMNESS_RELATED = "firmness_related"
    MIXED = "mixed"


class HiddenReason(StrEnum):
    """Why a zone has no scores."""

    HAIR = "hair"
    BEARD = "beard"
    GLARE = "glare"
    COVERED = "covered"


class NoShapeReason(StrEnum):
    """Why a visible zone has no pore shape."""

    TOO_FEW_PORES = "too_few_pores"
    LOW_RESOLUTION = "low_resolution"
    MOTION_BLUR = "motion_blur"
    SIDE_LIGHT = "side_light"
    INCONCLUSIVE = "inconclusive"


class RejectionCode(StrEnum):
    """Why a photo cannot be analyzed."""

    NO_FACE = "no_face"
    MULTIPLE_FACES = "multiple_faces"
    FACE_TOO_SMALL = "face_too_small"
    FACE_CROPPED = "face_cropped"
    ANGLE = "angle"
    BLUR = "blur"
    TOO_DARK = "too_dark"
    TOO_BRIGHT = "too_bright"
    UNEVEN_LIGHT = "uneven_light"
    NOT_IN_COLOR = "not_in_color"
    UNREADABLE_FILE = "unreadable_file"
    TOO_MANY_PIXELS = "too_many_pixels"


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
    """The pore score of one cell of a hexagonal grid with a pitch of about 6 mm.

    `x` and `y` are the cell's center in zone-map coordinates: millimeters on the canonical face
    mesh in mirror view, so the subject's left is negative `x`, and `y` points down.
    """

    x: float
    y: float
    pore_size: int


@dataclass(frozen=True)
class ZoneMeasurement:
    """A hidden zone has `hidden_reason` and no other value."""

    zone: Zone
    hidden_reason: HiddenReason | None = None
    scores: Scores | None = None
    pores_per_cm2: float | None = None
    pore_shape: PoreShape | None = None
    no_shape_reason: NoShapeReason | None = None
    shape_confidence: float | None = None
    """From 0 to 1, that the pores are or are not round; set together with `pore_shape`."""
    grid: tuple[GridCell, ...] = ()


@dataclass(frozen=True)
class ScanAnalysis:
    analyzer_version: str
    quality_score: int
    pixels_per_mm: float
    zones: tuple[ZoneMeasurement, ...]
    """All five zones, in the order of `Zone`."""


class PhotoRejectedError(Exception):
    def __init__(
        self, code: RejectionCode, quality_score: int = 0, pixels_per_mm: float | None = None
    ) -> None:
        super().__init__(f"Photo rejected: code={code}, quality_score={quality_score}")
        self.code = code
        self.quality_score = quality_score
        self.pixels_per_mm = pixels_per_mm


class ScanAnalyzer(Protocol):
    def analyze_photo(self, photo: bytes, *, is_mirrored: bool = False) -> ScanAnalysis:
        """Measure an encoded photo, or raise `PhotoRejectedError`. Thread-safe.

        `is_mirrored` states that the photo shows the face as a mirror does.
        """
        ...
