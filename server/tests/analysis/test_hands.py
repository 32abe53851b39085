import numpy as np
import pytest

from benchmarks.analysis.covers import COVERS
from benchmarks.analysis.scores import find_skin
from dev.faces import encode_jpeg
from stipple.analysis.imaging import fill_polygon
from stipple.analysis.occlusion import MIN_UNCOVERED_PRESENCE, measure_mid_face_cover
from stipple.analysis.thresholds import MID_FACE_COVER
from stipple.analysis.zones import CORE_INDICES, LIP_INDICES
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from tests.analysis.photos import render_closeup

BEARDED_PRESENCE = 14


@pytest.fixture(scope="module")
def closeup():
    return render_closeup()


def test_a_hand_hides_only_the_cheek_under_it(closeup):
    skin = find_skin(COVERS["A hand on one cheek"](closeup).encode_photo())

    assert skin.hidden_reasons == {Zone.LEFT_CHEEK: HiddenReason.COVERED}


def test_forehead_wrinkles_are_not_fingers(closeup):
    rgb = closeup.rgb.copy()
    _, center_row = closeup.landmarks[CORE_INDICES[Zone.FOREHEAD]].mean(axis=0)
    rows_mm = (np.arange(len(rgb)) - center_row) / closeup.pixels_per_mm
    for offset_mm in (-21, -7, 7):
        is_wrinkle = np.abs(rows_mm - offset_mm) < 1
        rgb[is_wrinkle] = 0.8 * rgb[is_wrinkle]

    assert find_skin(encode_jpeg(rgb)).hidden_reasons == {}


def test_a_mouth_without_lip_color_is_not_cover_at_the_presence_of_a_beard(closeup):
    rgb = closeup.rgb.copy()
    lip_outline = closeup.landmarks[LIP_INDICES]
    is_beard = fill_polygon(rgb.shape[:2], lip_outline, 12 * closeup.pixels_per_mm)
    rgb[is_beard] = rgb[is_beard].mean(axis=1, keepdims=True)

    cover = measure_mid_face_cover(find_skin(encode_jpeg(rgb)), BEARDED_PRESENCE)

    assert cover < MID_FACE_COVER.ideal


def test_a_hand_over_the_mouth_is_cover_even_if_the_mesh_is_certain(closeup):
    skin = find_skin(COVERS["A hand over the mouth"](closeup).encode_photo())

    assert measure_mid_face_cover(skin, presence=MIN_UNCOVERED_PRESENCE + 10) == 1
