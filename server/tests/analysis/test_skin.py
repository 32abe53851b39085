import cv2
import numpy as np
import pytest

from benchmarks.analysis.scores import find_skin
from dev.faces import Camera, Scene, SkinTone, ZoneSkin, encode_jpeg, render_face
from stipple.analysis.face import get_bounding_box
from stipple.analysis.imaging import blur_image
from stipple.analysis.zones import CORE_INDICES
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from tests.analysis.photos import render_small_face

PIXELS_PER_MM = 4
CREASE_CONTRAST = 0.01
EXTREME_TONES = [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK]


def extract_skin(rgb):
    return find_skin(encode_jpeg(rgb))


@pytest.fixture
def face():
    return render_face(Scene(camera=Camera(PIXELS_PER_MM)))


def paint_zone(face, zone, color):
    box = get_bounding_box(face.landmarks[CORE_INDICES[zone]], margin=3 * PIXELS_PER_MM)
    opacity = np.zeros(face.rgb.shape, np.float32)
    opacity[box.top : box.bottom, box.left : box.right] = 1
    opacity = blur_image(opacity, sigma=PIXELS_PER_MM)
    return (face.rgb * (1 - opacity) + opacity * color).astype(np.uint8)


def get_bare_fraction(skin, zone):
    return skin.bare_mask[skin.image.draw_mask(CORE_INDICES[zone]) & skin.image.core_mask].mean()


@pytest.mark.parametrize("skin_tone", EXTREME_TONES)
def test_a_full_beard_hides_only_the_chin(skin_tone):
    skin = extract_skin(render_small_face(skin_tone=skin_tone, has_beard=True))

    assert skin.hidden_reasons == {Zone.CHIN: HiddenReason.BEARD}


@pytest.mark.parametrize("skin_tone", EXTREME_TONES)
def test_a_fringe_hides_only_the_forehead(skin_tone):
    skin = extract_skin(render_small_face(skin_tone=skin_tone, has_fringe=True))

    assert skin.hidden_reasons == {Zone.FOREHEAD: HiddenReason.HAIR}


@pytest.mark.parametrize("color", [(70, 110, 170), (20, 20, 20), (190, 20, 30), (230, 230, 230)])
def test_fabric_hides_a_zone_as_covered(face, color):
    skin = extract_skin(paint_zone(face, Zone.CHIN, color))

    assert skin.hidden_reasons == {Zone.CHIN: HiddenReason.COVERED}


def test_faint_creases_in_gray_shade_are_not_a_beard(face):
    creases = 1 + CREASE_CONTRAST * np.sin(np.arange(face.rgb.shape[1]))
    skin = extract_skin(paint_zone(face, Zone.CHIN, np.outer(creases, (130, 118, 95))))

    assert not skin.has_beard


def test_a_clipped_highlight_hides_a_zone_as_glare(face):
    skin = extract_skin(paint_zone(face, Zone.CHIN, (254, 250, 245)))

    assert skin.hidden_reasons == {Zone.CHIN: HiddenReason.GLARE}


def test_glasses_are_masked_without_hiding_a_zone():
    skin = extract_skin(render_small_face(has_glasses=True))

    assert not skin.hidden_reasons
    assert skin.image.rgb[skin.image.core_mask, 0].min() < 80
    assert skin.image.rgb[skin.image.core_mask & skin.bare_mask, 0].min() > 100


def test_a_mole_stays_in_the_skin_mask(face):
    center = face.landmarks[CORE_INDICES[Zone.LEFT_CHEEK]].mean(axis=0).astype(int)
    rgb = cv2.circle(face.rgb, center, 2 * PIXELS_PER_MM, (90, 55, 40), cv2.FILLED)

    assert get_bare_fraction(extract_skin(rgb), Zone.LEFT_CHEEK) > 0.99


@pytest.mark.parametrize("skin_tone", EXTREME_TONES)
def test_shine_and_blemishes_stay_in_the_skin_mask(skin_tone):
    zone_skin = ZoneSkin(oil=1, redness=1, dark_spots_per_cm2=2, pimples_per_cm2=0.5)
    skin = extract_skin(render_small_face(skin_tone=skin_tone, skin=zone_skin))

    assert min(get_bare_fraction(skin, zone) for zone in Zone) > 0.85


def test_wrinkles_do_not_hide_the_forehead(face):
    box = get_bounding_box(face.landmarks[CORE_INDICES[Zone.FOREHEAD]])
    shading = np.ones(face.rgb.shape, np.float32)
    shading[box.top : box.bottom : 5 * PIXELS_PER_MM, box.left : box.right] = 0.1
    rgb = (face.rgb * blur_image(shading, sigma=1.5)).astype(np.uint8)

    assert get_bare_fraction(extract_skin(rgb), Zone.FOREHEAD) > 0.95
