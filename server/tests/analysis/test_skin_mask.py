import cv2
import numpy as np
import pytest

from dev.faces import Camera, Scene, SkinTone, ZoneSkin, encode_jpeg, render_face
from stipple.analysis.face import get_bounding_box
from stipple.analysis.imaging import blur_image
from stipple.analysis.zones import ZONE_LANDMARK_INDICES
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from tests.analysis.photos import render_small_face

PIXELS_PER_MM = 4
EXTREME_TONES = [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK]


@pytest.fixture
def extract_patches(photo_analyzer):
    return lambda rgb: photo_analyzer.extract_patches(encode_jpeg(rgb))


@pytest.fixture
def face():
    return render_face(Scene(camera=Camera(PIXELS_PER_MM)))


def paint_zone(face, zone, color):
    box = get_bounding_box(face.landmarks[ZONE_LANDMARK_INDICES[zone]], margin=3 * PIXELS_PER_MM)
    opacity = np.zeros(face.rgb.shape, np.float32)
    opacity[box.top : box.bottom, box.left : box.right] = 1
    opacity = blur_image(opacity, sigma=PIXELS_PER_MM)
    return (face.rgb * (1 - opacity) + opacity * color).astype(np.uint8)


def get_bare_share(patch):
    return patch.skin_mask[patch.zone_mask].mean()


@pytest.mark.parametrize("skin_tone", EXTREME_TONES)
def test_a_full_beard_hides_only_the_chin(extract_patches, skin_tone):
    patches = extract_patches(render_small_face(skin_tone=skin_tone, has_beard=True))

    assert patches.hidden_reasons == {Zone.CHIN: HiddenReason.BEARD}


@pytest.mark.parametrize("skin_tone", EXTREME_TONES)
def test_a_fringe_hides_only_the_forehead(extract_patches, skin_tone):
    patches = extract_patches(render_small_face(skin_tone=skin_tone, has_fringe=True))

    assert patches.hidden_reasons == {Zone.FOREHEAD: HiddenReason.HAIR}


@pytest.mark.parametrize("color", [(70, 110, 170), (20, 20, 20), (190, 20, 30), (230, 230, 230)])
def test_fabric_hides_a_zone_as_covered(extract_patches, face, color):
    patches = extract_patches(paint_zone(face, Zone.CHIN, color))

    assert patches.hidden_reasons == {Zone.CHIN: HiddenReason.COVERED}


def test_a_clipped_highlight_hides_a_zone_as_glare(extract_patches, face):
    patches = extract_patches(paint_zone(face, Zone.CHIN, (254, 250, 245)))

    assert patches.hidden_reasons == {Zone.CHIN: HiddenReason.GLARE}


def test_glasses_are_masked_without_hiding_a_zone(extract_patches):
    patches = extract_patches(render_small_face(has_glasses=True))

    assert not patches.hidden_reasons
    assert min(patch.rgb[patch.zone_mask, 0].min() for patch in patches.zones.values()) < 80
    assert min(patch.rgb[patch.skin_mask, 0].min() for patch in patches.zones.values()) > 100


def test_a_mole_stays_in_the_skin_mask(extract_patches, face):
    center = face.landmarks[ZONE_LANDMARK_INDICES[Zone.LEFT_CHEEK]].mean(axis=0).astype(int)
    rgb = cv2.circle(face.rgb, center, 2 * PIXELS_PER_MM, (90, 55, 40), cv2.FILLED)

    assert get_bare_share(extract_patches(rgb).zones[Zone.LEFT_CHEEK]) > 0.99


@pytest.mark.parametrize("skin_tone", EXTREME_TONES)
def test_shine_and_blemishes_stay_in_the_skin_mask(extract_patches, skin_tone):
    skin = ZoneSkin(oil=1, redness=1, dark_spots_per_cm2=2, pimples_per_cm2=0.5)
    patches = extract_patches(render_small_face(skin_tone=skin_tone, skin=skin))

    assert min(get_bare_share(patches.zones[zone]) for zone in Zone) > 0.85
