import numpy as np
import pytest

from dev.faces import Camera, Light, Pores, SkinTone, ZoneSkin
from tests.analysis.photos import analyze_scene


def score_scene(**scene_fields):
    return np.array([zone.scores.pore_size for zone in analyze_scene(**scene_fields).values()])


def test_the_score_rises_with_pore_diameter_in_every_zone():
    scores = [score_scene(skin=ZoneSkin(Pores(diameter_mm=size))) for size in (0.2, 0.35, 0.5)]

    assert np.diff(scores, axis=0).min() >= 10


def test_shiny_skin_without_pores_scores_low_on_average():
    assert score_scene(skin=ZoneSkin(Pores(count_per_cm2=0), oil=1)).mean() <= 15


@pytest.mark.parametrize(
    "skin",
    [ZoneSkin(oil=1), ZoneSkin(dark_spots_per_cm2=2), ZoneSkin(blackheads_per_cm2=6)],
    ids=["oil", "freckles", "blackheads"],
)
def test_other_features_move_the_score_by_at_most_8_points(skin):
    assert np.abs(score_scene(skin=skin) - score_scene()).mean() <= 8


def test_the_lightest_and_darkest_matte_skin_score_within_8_points():
    lightest = score_scene(skin_tone=SkinTone.VERY_LIGHT)
    darkest = score_scene(skin_tone=SkinTone.VERY_DARK)

    assert darkest == pytest.approx(lightest, abs=8)


def test_exposure_moves_the_score_by_at_most_2_points():
    assert np.abs(score_scene(camera=Camera(exposure_ev=-0.3)) - score_scene()).mean() <= 2


def test_light_direction_moves_the_score_by_at_most_5_points():
    assert np.abs(score_scene(light=Light(azimuth_degrees=45)) - score_scene()).mean() <= 5


def test_6_and_12_pixels_per_mm_score_within_5_points():
    assert np.abs(score_scene(camera=Camera(6)) - score_scene(camera=Camera(12))).mean() <= 5


def test_glints_on_very_dark_skin_move_the_score_by_at_most_15_points():
    oily = score_scene(skin_tone=SkinTone.VERY_DARK, skin=ZoneSkin(oil=0.7))

    assert np.abs(oily - score_scene(skin_tone=SkinTone.VERY_DARK)).mean() <= 15
