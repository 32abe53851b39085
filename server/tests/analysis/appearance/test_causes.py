"""Each metric follows its own rendered cause and no other."""

from functools import cache, partial

import pytest

from benchmarks.analysis.rendered import measure_response
from benchmarks.analysis.scores import score_scene, select_metric
from dev.faces import Scene, ZoneSkin
from stipple.domain.skin import Metric, Zone

MIN_SPEARMAN = 0.9
MAX_UNRELATED_CHANGE = 8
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
    return score_scene(Scene())


@pytest.fixture(scope="module")
def stubble_scores():
    beard_zones = (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK, Zone.CHIN)
    return score_scene(Scene(zones=dict.fromkeys(beard_zones, ZoneSkin(stubble_per_cm2=35))))


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_score_rises_with_its_cause(metric, zone):
    correlation, _ = get_response(metric, zone)
    assert correlation >= MIN_SPEARMAN


@pytest.mark.parametrize(("metric", "zone"), CASES)
def test_cause_leaves_other_metrics_and_zones_steady(metric, zone):
    _, unrelated_ranges = get_response(metric, zone)
    assert unrelated_ranges.max() <= MAX_UNRELATED_CHANGE


@pytest.mark.parametrize("metric", APPEARANCE_METRICS)
def test_clear_skin_scores_near_zero(clear_scores, metric):
    assert select_metric(clear_scores, metric).max() <= 5


@pytest.mark.parametrize("metric", APPEARANCE_METRICS)
def test_stubble_raises_no_score(stubble_scores, metric):
    assert select_metric(stubble_scores, metric).max() <= MAX_UNRELATED_CHANGE
