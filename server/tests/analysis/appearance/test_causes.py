"""Each metric follows its own rendered cause and no other."""

from dataclasses import replace
from functools import cache, partial

import pytest

from benchmarks.analysis.rendered import measure_response
from benchmarks.analysis.scores import score_scene, select_metric
from dev.faces import Pores, Scene, ZoneSkin
from stipple.domain.skin import Metric, Zone

MIN_SPEARMAN = 0.9
MAX_STUBBLE_CHANGE = 10
ORDINARY_SKIN = ZoneSkin(Pores(diameter_mm=0.2))
"""Its pores score as those of the median selfie do."""
CASES = [
    (Metric.PORE_SIZE, Zone.FOREHEAD),
    (Metric.PORE_SIZE, Zone.RIGHT_CHEEK),
    (Metric.OIL, Zone.FOREHEAD),
    (Metric.OIL, Zone.RIGHT_CHEEK),
    (Metric.REDNESS, Zone.LEFT_CHEEK),
    (Metric.DARK_SPOTS, Zone.RIGHT_CHEEK),
    (Metric.DARK_SPOTS, Zone.NOSE),
    (Metric.BREAKOUTS, Zone.CHIN),
    (Metric.BLACKHEADS, Zone.NOSE),
]
APPEARANCE_METRICS = [metric for metric in Metric if metric is not Metric.PORE_SIZE]

get_response = cache(partial(measure_response, seed=2))


@pytest.fixture(scope="module")
def clear_scores():
    return score_scene(Scene(skin=ORDINARY_SKIN))


@pytest.fixture(scope="module")
def stubble_scores():
    beard_zones = (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK, Zone.CHIN)
    stubble = replace(ORDINARY_SKIN, stubble_per_cm2=35)
    return score_scene(Scene(skin=ORDINARY_SKIN, zones=dict.fromkeys(beard_zones, stubble)))


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_score_rises_with_its_cause(metric, zone):
    correlation, _ = get_response(metric, zone)
    assert correlation >= MIN_SPEARMAN


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_cause_moves_no_other_score_by_more_than_25_points(metric, zone):
    _, unrelated_ranges = get_response(metric, zone)
    # One cheek's pores count toward the other's.
    assert unrelated_ranges.max() <= 25


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_cause_moves_no_other_breakouts_score_by_more_than_8_points(metric, zone):
    _, unrelated_ranges = get_response(metric, zone)
    assert select_metric(unrelated_ranges, Metric.BREAKOUTS).max() <= 8


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_cause_moves_no_other_oil_score_by_more_than_12_points(metric, zone):
    _, unrelated_ranges = get_response(metric, zone)
    assert select_metric(unrelated_ranges, Metric.OIL).max() <= 12


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_cause_moves_no_other_dark_spots_score_by_more_than_13_points(metric, zone):
    _, unrelated_ranges = get_response(metric, zone)
    assert select_metric(unrelated_ranges, Metric.DARK_SPOTS).max() <= 13


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_cause_leaves_other_scores_steady_on_average(metric, zone):
    _, unrelated_ranges = get_response(metric, zone)
    assert unrelated_ranges.mean() <= 3


@pytest.mark.parametrize("metric", [Metric.REDNESS, Metric.DARK_SPOTS, Metric.BREAKOUTS])
def test_clear_skin_scores_near_zero(clear_scores, metric):
    assert select_metric(clear_scores, metric).max() <= 5


def test_clear_skin_has_minimal_blackheads(clear_scores):
    assert select_metric(clear_scores, Metric.BLACKHEADS).max() <= 12


def test_matte_skin_has_minimal_oil(clear_scores):
    assert select_metric(clear_scores, Metric.OIL).max() <= 15


@pytest.mark.parametrize("metric", APPEARANCE_METRICS)
def test_stubble_raises_no_score(stubble_scores, clear_scores, metric):
    assert select_metric(stubble_scores - clear_scores, metric).max() <= MAX_STUBBLE_CHANGE
