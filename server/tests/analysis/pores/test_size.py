import numpy as np
import pytest
from stipple.analysis.pores.size import score_mean_depth

from dev.faces import Camera, Light, Pores, SkinTone, ZoneSkin
from stipple.domain.skin import Zone


@pytest.fixture
def score_scene(measure_scene):
    def score_zones(**scene_fields):
        measurements = measure_scene(**scene_fields)
        return np.array([measurements[zone].size_score for zone in Zone])

    return score_zones


def test_the_score_rises_with_pore_diameter_in_every_zone(score_scene):
    scores = [score_scene(skin=ZoneSkin(Pores(diameter_mm=size))) for size in (0.2, 0.35, 0.5)]

    assert np.diff(scores, axis=0).min() >= 15


def test_shiny_skin_without_pores_scores_near_zero(score_scene):
    assert score_scene(skin=ZoneSkin(Pores(count_per_cm2=0), oil=1)).max() <= 15


@pytest.mark.parametrize(
    "skin",
    [ZoneSkin(oil=1), ZoneSkin(dark_spots_per_cm2=2), ZoneSkin(blackheads_per_cm2=6)],
    ids=["oil", "freckles", "blackheads"],
)
def test_other_features_move_no_zone_by_more_than_8_points(score_scene, skin):
    assert score_scene(skin=skin) == pytest.approx(score_scene(), abs=8)


def test_the_lightest_and_darkest_skin_score_within_8_points(score_scene):
    lightest = score_scene(skin_tone=SkinTone.VERY_LIGHT, skin=ZoneSkin(oil=0.3))
    darkest = score_scene(skin_tone=SkinTone.VERY_DARK, skin=ZoneSkin(oil=0.3))

    assert darkest == pytest.approx(lightest, abs=8)


def test_exposure_moves_the_score_by_at_most_2_points(score_scene):
    assert np.abs(score_scene(camera=Camera(exposure_ev=-0.3)) - score_scene()).mean() <= 2


def test_light_direction_moves_the_score_by_at_most_5_points(score_scene):
    assert np.abs(score_scene(light=Light(azimuth_degrees=45)) - score_scene()).mean() <= 5


def test_6_and_12_pixels_per_mm_score_within_5_points(score_scene):
    assert np.abs(score_scene(camera=Camera(6)) - score_scene(camera=Camera(12))).mean() <= 5


def test_glints_on_very_dark_skin_move_no_zone_by_more_than_8_points(score_scene):
    oily = score_scene(skin_tone=SkinTone.VERY_DARK, skin=ZoneSkin(oil=0.7))

    assert oily == pytest.approx(score_scene(skin_tone=SkinTone.VERY_DARK), abs=8)


def test_strong_glints_do_not_take_the_score_to_zero():
    assert score_mean_depth(pit_depth=0.01, speck_height=0.02) >= 20
