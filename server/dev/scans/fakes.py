"""Fixed-result stand-ins for tests."""

from collections.abc import Iterator
from dataclasses import asdict

from stipple.analysis.types import ScanAnalysis
from stipple.core.clock import get_current_time
from stipple.domain.findings import Findings, Mark, Region, ZoneFindings
from stipple.domain.measurements import GridCell, Scores, ShapeEvidence, ZoneMeasurement
from stipple.domain.skin import Metric, PoreShape, Zone
from stipple.scans.photo_store import StoredPhoto

EVIDENCE_BY_SHAPE = {
    PoreShape.ROUND: ShapeEvidence(elongation=-0.1, taper=0, standard_error=0.02),
    PoreShape.TEARDROP: ShapeEvidence(elongation=0.3, taper=0.2, standard_error=0.02),
    PoreShape.ELONGATED: ShapeEvidence(elongation=0.3, taper=0, standard_error=0.02),
}


def create_measurement(
    zone: Zone, shape: PoreShape, scores: Scores, cell_center: tuple[float, float]
) -> ZoneMeasurement:
    return ZoneMeasurement(
        zone=zone,
        scores=scores,
        uncertainty=Scores(5, 5, 5, 4, 4, 4),
        pores_per_cm2=32.0,
        pore_shape=shape,
        shape_confidence=1.0,
        shape_evidence=EVIDENCE_BY_SHAPE[shape],
        grid=(GridCell(*cell_center, **asdict(scores)),),
    )


FIXED_FINDINGS = Findings(
    face_box=(0.2, 0.15, 0.8, 0.85),
    quarter_turn_count=0,
    zones=(
        ZoneFindings(
            Zone.FOREHEAD,
            outline=((0.3, 0.2), (0.7, 0.2), (0.7, 0.35), (0.3, 0.35)),
            marks=(Mark(Metric.BREAKOUTS, x=0.45, y=0.25, radius=0.01),),
            regions=(Region(Metric.OIL, ((0.5, 0.22), (0.6, 0.3), (0.4, 0.3))),),
        ),
    ),
)

FIXED_ANALYSIS = ScanAnalysis(
    analyzer_version="fake",
    quality_score=92,
    pixels_per_mm=10.0,
    zones=(
        create_measurement(
            Zone.FOREHEAD, PoreShape.ROUND, Scores(48, 66, 18, 12, 20, 14), (0, -60)
        ),
        create_measurement(Zone.NOSE, PoreShape.ROUND, Scores(64, 74, 26, 8, 10, 42), (0, -6)),
        create_measurement(
            Zone.LEFT_CHEEK, PoreShape.TEARDROP, Scores(52, 28, 34, 22, 6, 4), (-42, 6)
        ),
        create_measurement(
            Zone.RIGHT_CHEEK, PoreShape.ELONGATED, Scores(50, 30, 32, 18, 8, 4), (42, 6)
        ),
        create_measurement(Zone.CHIN, PoreShape.ROUND, Scores(36, 48, 20, 10, 24, 16), (0, 76)),
    ),
    findings=FIXED_FINDINGS,
)


class FakeScanAnalyzer:
    """Returns `outcome` for any photo, or raises it if it is an exception."""

    def __init__(self) -> None:
        self.outcome: ScanAnalysis | Exception = FIXED_ANALYSIS
        self.mirror_flags: list[bool] = []
        """The `is_mirrored` argument of each call."""

    def analyze_photo(self, photo: bytes, *, is_mirrored: bool = False) -> ScanAnalysis:
        self.mirror_flags.append(is_mirrored)
        if isinstance(self.outcome, Exception):
            raise self.outcome
        return self.outcome


class InMemoryPhotoStore:
    def __init__(self) -> None:
        self._entries: dict[str, tuple[StoredPhoto, bytes]] = {}

    def save_photo(self, photo_path: str, photo: bytes) -> None:
        self._entries[photo_path] = StoredPhoto(photo_path, get_current_time()), photo

    def read_photo(self, photo_path: str) -> bytes | None:
        entry = self._entries.get(photo_path)
        return entry[1] if entry else None

    def delete_photo(self, photo_path: str) -> None:
        self._entries.pop(photo_path, None)

    def list_photos(self) -> Iterator[StoredPhoto]:
        return iter([stored_photo for stored_photo, _ in self._entries.values()])
