"""Marks and conditions that the renderer does not have, painted on its patches."""

from dataclasses import astuple, replace

import cv2
import numpy as np
import pytest

from benchmarks.analysis.scores import load_analyzer
from dev.faces import Camera, Scene, SkinTone, ZoneSkin, render_photo
from dev.faces.camera import encode_srgb
from stipple.analysis.appearance import measure_appearance
from stipple.analysis.imaging import blur_image, convert_to_linear
from stipple.domain.skin import Zone

CHEEK = Zone.LEFT_CHEEK


def extract_patches(skin_tone, oil):
    scene = Scene(skin_tone=skin_tone, skin=ZoneSkin(oil=oil), camera=Camera(pixels_per_mm=6))
    return load_analyzer().extract_patches(render_photo(scene))


@pytest.fixture(scope="module")
def patches():
    return extract_patches(SkinTone.LIGHT, oil=0.3)


def paint_disc(patch, diameter_mm, gains, y_offset_mm=0):
    rows, columns = np.nonzero(patch.skin_mask)
    center = round(columns.mean()), round(rows.mean() + y_offset_mm * patch.pixels_per_mm)
    disc = np.zeros(patch.skin_mask.shape, np.float32)
    cv2.circle(disc, center, round(diameter_mm / 2 * patch.pixels_per_mm), 1, cv2.FILLED)
    gain_map = np.float32(gains) ** blur_image(disc, 1.5)[..., None]
    return replace(patch, rgb=encode_srgb(convert_to_linear(patch.rgb) * gain_map))


def score_zone(patches, zone, patch):
    return measure_appearance({**patches.zones, zone: patch}, patches.eyes)[zone]


def test_reddish_brown_mole_is_a_dark_spot_and_not_a_pimple(patches):
    scores = score_zone(patches, CHEEK, paint_disc(patches.zones[CHEEK], 4, (0.4, 0.3, 0.27)))
    assert scores.dark_spots >= 15
    assert scores.breakouts <= 5


def test_age_spot_of_9_mm_is_a_dark_spot(patches):
    scores = score_zone(patches, CHEEK, paint_disc(patches.zones[CHEEK], 9, (0.8, 0.74, 0.69)))
    assert scores.dark_spots >= 40


def test_bump_without_red_color_is_a_pimple_on_shiny_dark_skin():
    patches = extract_patches(SkinTone.VERY_DARK, oil=0.6)
    highlighted = paint_disc(patches.zones[Zone.FOREHEAD], 1.6, (1.6, 1.9, 2.1), y_offset_mm=-0.8)
    bump = paint_disc(highlighted, 1.6, (0.6, 0.45, 0.36), y_offset_mm=0.8)
    assert score_zone(patches, Zone.FOREHEAD, bump).breakouts >= 8


def test_covered_eyes_leave_oil_on_light_skin_close(patches):
    black_eyes = [replace(eye, rgb=np.zeros_like(eye.rgb)) for eye in patches.eyes]
    expected = measure_appearance(patches.zones, patches.eyes)[Zone.FOREHEAD].oil
    oil = measure_appearance(patches.zones, black_eyes)[Zone.FOREHEAD].oil
    assert oil == pytest.approx(expected, abs=8)


@pytest.mark.parametrize("color", [(0, 0, 0), (255, 255, 255), (0, 0, 255), (255, 0, 255)])
def test_featureless_patch_scores_zero(patches, color):
    patch = replace(patches.zones[CHEEK], rgb=np.full_like(patches.zones[CHEEK].rgb, color))
    assert astuple(measure_appearance({CHEEK: patch}, patches.eyes)[CHEEK]) == (0, 0, 0, 0, 0)


@pytest.mark.filterwarnings("error")
def test_skin_under_light_without_green_gets_valid_scores(patches):
    rgb = patches.zones[Zone.FOREHEAD].rgb * np.uint8((1, 0, 1))
    patch = replace(patches.zones[Zone.FOREHEAD], rgb=rgb)
    scores = measure_appearance({Zone.FOREHEAD: patch}, patches.eyes)[Zone.FOREHEAD]
    assert all(0 <= score <= 100 for score in astuple(scores))


def test_face_without_visible_zones_has_no_scores(patches):
    assert measure_appearance({}, patches.eyes) == {}
