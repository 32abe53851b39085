"""The same rendered skin scores the same with any camera, light and skin tone."""

from dataclasses import replace

import numpy as np
import pytest

from benchmarks.analysis.scenes import create_varied_scene
from benchmarks.analysis.scores import score_scene, select_metric, tabulate_scores
from dev.faces import Camera, Light, SkinTone, render_photo
from stipple.domain.skin import Metric

MAX_PERTURBATION_CHANGE = 3
MAX_MEAN_CHANGE = 5
MAX_TONE_RANGES = {
    Metric.PORE_SIZE: 10,
    Metric.OIL: 7,
    Metric.REDNESS: 8,
    Metric.DARK_SPOTS: 11,
    Metric.BREAKOUTS: 8,
    Metric.BLACKHEADS: 6,
}
"""The rendered sheen has far more contrast on the darkest tone, and hides part of each mark."""
SCENE = create_varied_scene(seed=0)


@pytest.fixture(scope="module")
def analyses_by_tone(photo_analyzer):
    return {
        tone: photo_analyzer.analyze_photo(render_photo(replace(SCENE, skin_tone=tone)))
        for tone in SkinTone
    }


@pytest.fixture(scope="module")
def baseline_scores(analyses_by_tone):
    return tabulate_scores(analyses_by_tone[SCENE.skin_tone])


@pytest.fixture(scope="module")
def tone_ranges(analyses_by_tone):
    return np.ptp([tabulate_scores(analysis) for analysis in analyses_by_tone.values()], axis=0)


def compute_largest_mean_change(first_scores, second_scores):
    return np.abs(second_scores - first_scores).mean(axis=0).max()


@pytest.mark.parametrize("metric", Metric)
def test_six_skin_tones_score_alike_on_average_over_zones(tone_ranges, metric):
    assert select_metric(tone_ranges, metric).mean() <= MAX_TONE_RANGES[metric]


@pytest.mark.parametrize(
    ("metric", "max_range"),
    [(Metric.PORE_SIZE, 22), (Metric.OIL, 11), (Metric.REDNESS, 8), (Metric.BLACKHEADS, 16)],
)
def test_six_skin_tones_stay_within_a_range_in_every_zone(tone_ranges, metric, max_range):
    assert select_metric(tone_ranges, metric).max() <= max_range


@pytest.mark.parametrize("tone", SkinTone)
def test_no_skin_tone_gets_a_wrong_pore_shape(analyses_by_tone, tone):
    zones = [zone for zone in analyses_by_tone[tone].zones if zone.pore_shape]
    expected = [SCENE.get_skin(zone.zone).pores.shape for zone in zones]
    assert [zone.pore_shape for zone in zones] == expected


@pytest.mark.parametrize("tone", SkinTone)
def test_every_skin_tone_gets_a_pore_shape_in_at_least_four_zones(analyses_by_tone, tone):
    assert sum(zone.pore_shape is not None for zone in analyses_by_tone[tone].zones) >= 4


@pytest.mark.parametrize(
    "camera",
    [Camera(exposure_ev=-0.3), Camera(exposure_ev=0.3), Camera(white_balance=(1.05, 1, 0.95))],
    ids=["darker", "brighter", "warmer"],
)
def test_exposure_and_white_balance_leave_scores_steady(baseline_scores, camera):
    scores = score_scene(replace(SCENE, camera=camera))
    assert compute_largest_mean_change(baseline_scores, scores) <= MAX_PERTURBATION_CHANGE


def test_magenta_cast_is_not_redness(baseline_scores):
    scores = score_scene(replace(SCENE, camera=Camera(white_balance=(1, 0.7, 0.95))))
    assert np.abs(select_metric(scores - baseline_scores, Metric.REDNESS)).max() <= MAX_MEAN_CHANGE


@pytest.mark.parametrize(
    "light", [Light(azimuth_degrees=30), Light(elevation_degrees=35)], ids=["side", "above"]
)
def test_light_direction_leaves_scores_steady(baseline_scores, light):
    scores = score_scene(replace(SCENE, light=light))
    assert compute_largest_mean_change(baseline_scores, scores) <= MAX_MEAN_CHANGE


def test_resolution_leaves_scores_steady():
    coarse, fine = (score_scene(replace(SCENE, camera=Camera(scale))) for scale in (6, 12))
    assert compute_largest_mean_change(coarse, fine) <= MAX_MEAN_CHANGE
