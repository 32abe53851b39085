"""Fixed-result stand-ins for tests."""

from collections.abc import Iterator

from stipple.analysis.types import ScanAnalysis
from stipple.core.clock import get_current_time
from stipple.domain.measurements import GridCell, Scores, ZoneMeasurement
from stipple.domain.skin import PoreShape, Zone
from stipple.scans.photo_store import StoredPhoto


def create_measurement(
    zone: Zone, shape: PoreShape, scores: Scores, cell_center: tuple[float, float]
) -> ZoneMeasurement:
    return ZoneMeasurement(
        zone=zone,
        scores=scores,
        pores_per_cm2=32.0,
        pore_shape=shape,
        shape_confidence=0.9,
        grid=(GridCell(*cell_center, scores.pore_size),),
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
