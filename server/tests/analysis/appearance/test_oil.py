"""Oil follows glints and highlights, and not the other bright features of a face."""

from dataclasses import replace

import numpy as np
import pytest

from benchmarks.analysis.scores import score_photo, score_scene, select_metric
from benchmarks.capture_flash import CAMERA, LIGHTS
from dev.faces import Scene, SkinTone
from dev.faces.camera import encode_srgb
from dev.faces.faults import Faults
from dev.faces.marks import MarkStyle
from stipple.analysis.imaging import convert_to_linear
from stipple.analysis.zones import CORE_INDICES
from stipple.domain.bands import MIN_SCORE_BY_BAND, Band
from stipple.domain.skin import Metric, Zone
from tests.analysis.photos import render_closeup

GLINT = MarkStyle(diameter_mm=(1, 2), contrast=(0.3, 0.3), absorbance=(-0.6, -1, -1.3))
WRINKLE = MarkStyle((5, 5), contrast=(0.5, 0.5), absorbance=(1, 1, 1), aspect_ratio=(40, 40))
WRINKLE_OFFSETS_MM = np.outer(np.arange(-20, 21, 4), (1, 0))
FOREHEAD_INDICES = CORE_INDICES[Zone.FOREHEAD]
MAX_WRINKLE_CHANGE = 7
BROAD_HIGHLIGHT_SIGMA_MM = 12


@pytest.fixture(scope="module")
def matte_closeup():
    return render_closeup()


def score_forehead(closeup):
    scores = select_metric(score_photo(closeup.encode_photo()), Metric.OIL)
    return scores[list(Zone).index(Zone.FOREHEAD)]


def add_broad_highlight(closeup, peak_radiance):
    x, y = closeup.landmarks[FOREHEAD_INDICES].mean(axis=0)
    rows, columns = np.indices(closeup.rgb.shape[:2])
    distances_mm = np.hypot(columns - x, rows - y) / closeup.pixels_per_mm
    highlight = peak_radiance * np.exp(-((distances_mm / BROAD_HIGHLIGHT_SIGMA_MM) ** 2) / 2)
    radiance = convert_to_linear(closeup.rgb) + highlight[..., np.newaxis].astype(np.float32)
    return replace(closeup, rgb=encode_srgb(radiance))


def test_dense_glints_are_at_least_moderate_oil(matte_closeup):
    closeup = matte_closeup.add_marks(GLINT, matte_closeup.scatter_points(FOREHEAD_INDICES, 4))
    assert score_forehead(closeup) >= MIN_SCORE_BY_BAND[Band.MODERATE]


@pytest.mark.parametrize("peak_radiance", [0.7, 1.2], ids=["bright", "clipped"])
def test_a_broad_highlight_without_glints_is_marked_oil(matte_closeup, peak_radiance):
    closeup = add_broad_highlight(matte_closeup, peak_radiance)
    assert score_forehead(closeup) >= MIN_SCORE_BY_BAND[Band.MARKED]


def test_cool_light_from_one_side_is_minimal_oil(matte_closeup):
    closeup = matte_closeup.add_faults(Faults(side_light_gains=(1.3, 1.6, 2)))
    assert score_forehead(closeup) < MIN_SCORE_BY_BAND[Band.MILD]


def test_skin_between_wrinkles_is_not_oil(matte_closeup):
    center = matte_closeup.landmarks[FOREHEAD_INDICES].mean(axis=0)
    centers = center + WRINKLE_OFFSETS_MM * matte_closeup.pixels_per_mm
    closeup = matte_closeup.add_marks(WRINKLE, centers)
    assert score_forehead(closeup) - score_forehead(matte_closeup) <= MAX_WRINKLE_CHANGE


@pytest.mark.parametrize("skin_tone", [SkinTone.LIGHT, SkinTone.VERY_DARK])
def test_flash_on_matte_skin_is_below_moderate_oil(skin_tone):
    scores = score_scene(Scene(skin_tone=skin_tone, sheen=1, light=LIGHTS["flash"], camera=CAMERA))
    assert select_metric(scores, Metric.OIL).max() < MIN_SCORE_BY_BAND[Band.MODERATE]
