import pytest
from stipple.analysis.noise import MEASUREMENT_NOISE

from stipple.analysis.scoring import ScoreScale
from stipple.domain.skin import Metric


@pytest.mark.parametrize(
    ("value", "expected"), [(-1, 0), (0, 0), (2, 20), (4, 50), (8, 80), (1e6, 100)]
)
def test_score_follows_the_hill_curve(value, expected):
    assert ScoreScale(midpoint=4, steepness=2).compute_score(value) == expected


def test_every_metric_has_a_measurement_noise():
    assert set(MEASUREMENT_NOISE) == set(Metric)
