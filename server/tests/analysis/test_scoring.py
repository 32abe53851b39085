import pytest

from stipple.analysis.scoring import ScoreScale, load_scales
from stipple.domain.skin import Metric


@pytest.mark.parametrize(("value", "expected"), [(-1, 0), (0, 0), (3, 50), (6, 80), (1e6, 100)])
def test_scale_maps_a_value_to_a_score(value, expected):
    assert ScoreScale(midpoint=3, steepness=2).compute_scores(value) == expected


def test_a_sharper_photo_needs_a_higher_value_for_the_same_score():
    scale = ScoreScale(midpoint=3, steepness=2, sharpness_exponent=0.5)

    assert scale.compute_scores(6, sharpness=4) == 50


@pytest.mark.parametrize(
    ("score", "quality_score", "expected"), [(0, 100, 4), (50, 100, 6), (50, 70, 10)]
)
def test_uncertainty_grows_in_mid_scale_and_with_a_poor_photo(score, quality_score, expected):
    scale = ScoreScale(midpoint=3, steepness=2, variances=(16, 20, 64))

    assert scale.compute_uncertainty(score, quality_score) == expected


@pytest.mark.parametrize("metric", Metric)
def test_no_score_is_served_as_certain(metric):
    assert load_scales()[metric].compute_uncertainty(score=0, quality_score=100) > 0
