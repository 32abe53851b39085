import pytest

from stipple.domain.pore_type import classify_pore_type
from stipple.domain.skin import PoreShape, PoreType


@pytest.mark.parametrize(
    ("shape", "oil_score", "expected_type"),
    [
        (PoreShape.ROUND, 60, PoreType.OIL_PRONE),
        (PoreShape.ROUND, 59, PoreType.MIXED),
        (PoreShape.ROUND, 10, PoreType.MIXED),
        (PoreShape.TEARDROP, 39, PoreType.FIRMNESS_RELATED),
        (PoreShape.ELONGATED, 39, PoreType.FIRMNESS_RELATED),
        (PoreShape.TEARDROP, 40, PoreType.MIXED),
        (PoreShape.ELONGATED, 90, PoreType.MIXED),
    ],
)
def test_pore_type_follows_shape_and_oil(shape, oil_score, expected_type):
    assert classify_pore_type(shape, oil_score) is expected_type
