"""The analyzer's interface and result types."""

from dataclasses import dataclass
from typing import Protocol

from stipple.domain.findings import Findings
from stipple.domain.measurements import ZoneMeasurement


@dataclass(frozen=True)
class ScanAnalysis:
    analyzer_version: str
    quality_score: int
    pixels_per_mm: float
    zones: tuple[ZoneMeasurement, ...]
    """All five zones, in the order of `Zone`."""
    has_limited_detail: bool = False
    """Low resolution or the phone's smoothing makes pore and blackhead scores unreliable."""
    findings: Findings | None = None


class ScanAnalyzer(Protocol):
    def analyze_photo(self, photo: bytes, *, is_mirrored: bool = False) -> ScanAnalysis:
        """Measure an encoded photo, or raise `PhotoRejectedError`. Thread-safe.

        `is_mirrored` states that the photo shows the face as a mirror does.
        """
        ...
