import pytest

from benchmarks.analysis.covers import COVERS
from benchmarks.analysis.scores import find_skin
from stipple.analysis.occlusion import MIN_UNCOVERED_PRESENCE, measure_mid_face_cover
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from tests.analysis.photos import render_closeup


@pytest.fixture(scope="module")
def closeup():
    return render_closeup()


@pytest.mark.parametrize(
    ("cover_name", "expected_zone"),
    [("A hand on one cheek", Zone.LEFT_CHEEK), ("A hand on the forehead", Zone.FOREHEAD)],
)
def test_a_hand_hides_only_the_zone_under_it(closeup, cover_name, expected_zone):
    skin = find_skin(COVERS[cover_name](closeup).encode_photo())

    assert skin.hidden_reasons == {expected_zone: HiddenReason.COVERED}


def test_a_hand_over_the_mouth_is_cover_even_if_the_mesh_is_certain(closeup):
    skin = find_skin(COVERS["A hand over the mouth"](closeup).encode_photo())

    assert measure_mid_face_cover(skin, presence=MIN_UNCOVERED_PRESENCE + 10) == 1
