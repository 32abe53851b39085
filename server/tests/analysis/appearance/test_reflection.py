"""Reflection neither hides pigment nor passes for it, on any skin tone."""

import numpy as np
import pytest
from stipple.analysis.appearance.measurement import create_skin_layers

from benchmarks.analysis.scores import (
    load_analyzer,
    measure_photo,
    score_scene,
    select_metric,
    tabulate_scores,
)
from dev.faces import Camera, Scene, SkinTone, ZoneSkin, encode_jpeg, render_face, render_photo
from stipple.domain.skin import Metric, Zone

FOREHEAD_INDEX = list(Zone).index(Zone.FOREHEAD)


def create_forehead_layers(**scene_fields):
    photo = render_photo(Scene(camera=Camera(pixels_per_mm=6), **scene_fields))
    return create_skin_layers(load_analyzer().extract_patches(photo).zones)[Zone.FOREHEAD]


def score_forehead(metric, skin_tone, **skin_fields):
    scene = Scene(skin_tone=skin_tone, zones={Zone.FOREHEAD: ZoneSkin(**skin_fields)})
    return select_metric(score_scene(scene), metric)[FOREHEAD_INDEX]


def test_flushed_cheek_leaves_the_matte_color_unchanged():
    calm = create_forehead_layers()
    flushed = create_forehead_layers(zones={Zone.LEFT_CHEEK: ZoneSkin(redness=1)})
    assert flushed.color.blue_ratio == pytest.approx(calm.color.blue_ratio, abs=0.015)


def test_oil_on_very_dark_skin_leaves_the_diffuse_level_unchanged():
    dry, oily = (
        create_forehead_layers(
            skin_tone=SkinTone.VERY_DARK, zones={Zone.FOREHEAD: ZoneSkin(oil=oil)}
        )
        for oil in (0, 0.4)
    )
    dry_level, oily_level = (np.median(skin.diffuse_red[skin.image.mask]) for skin in (dry, oily))
    assert oily_level == pytest.approx(dry_level, rel=0.1)


@pytest.mark.parametrize(
    ("metric", "marks"),
    [(Metric.DARK_SPOTS, {"dark_spots_per_cm2": 1}), (Metric.BREAKOUTS, {"pimples_per_cm2": 0.3})],
)
def test_marks_under_oil_on_very_dark_skin_score_as_on_matte_light_skin(metric, marks):
    expected = score_forehead(metric, SkinTone.LIGHT, **marks)
    score = score_forehead(metric, SkinTone.VERY_DARK, oil=0.8, **marks)
    assert score == pytest.approx(expected, abs=8)


@pytest.mark.parametrize("skin_tone", [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK])
@pytest.mark.parametrize("metric", [Metric.DARK_SPOTS, Metric.BREAKOUTS])
def test_glints_of_blue_light_are_not_marks(metric, skin_tone):
    camera = Camera(white_balance=(0.85, 1, 1.15))
    scores = score_scene(Scene(skin_tone=skin_tone, skin=ZoneSkin(oil=0.7), camera=camera))
    assert select_metric(scores, metric).max() <= 8


def test_jpeg_color_blocks_on_very_dark_skin_are_not_pimples():
    scene = Scene(skin_tone=SkinTone.VERY_DARK, skin=ZoneSkin(oil=0.4), camera=Camera(7))
    scores = tabulate_scores(measure_photo(encode_jpeg(render_face(scene).rgb, quality=50)))
    assert select_metric(scores, Metric.BREAKOUTS).max() <= 8


def test_pimples_on_dark_skin_score_at_low_resolution():
    scene = Scene(skin_tone=SkinTone.DARK, skin=ZoneSkin(pimples_per_cm2=0.3), camera=Camera(3.5))
    assert select_metric(score_scene(scene), Metric.BREAKOUTS).mean() >= 30


def test_flush_on_pale_skin_scores_under_strong_blue_light():
    scene = Scene(
        skin_tone=SkinTone.VERY_LIGHT,
        zones={Zone.LEFT_CHEEK: ZoneSkin(redness=1)},
        camera=Camera(white_balance=(0.75, 0.95, 1.3)),
    )
    assert select_metric(score_scene(scene), Metric.REDNESS).max() >= 40
