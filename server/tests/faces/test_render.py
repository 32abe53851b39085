from dataclasses import replace

import cv2
import numpy as np
import pytest

from dev.faces import (
    Camera,
    Light,
    Pores,
    Pose,
    Scene,
    SkinTone,
    ZoneSkin,
    encode_jpeg,
    render_face,
)
from dev.faces.skin import place_zone_marks
from dev.settings import FACE_MODEL_PATH
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.face_model import load_face_model
from stipple.analysis.imaging import convert_to_linear
from stipple.analysis.subject import find_subject
from stipple.domain.skin import Zone
from stipple.photos.decoding import decode_photo

SMALL_SCENE = Scene(camera=Camera(pixels_per_mm=3))
RIGHT_CHEEK_LANDMARK = 50
LEFT_CHEEK_LANDMARK = 280


@pytest.fixture(scope="module")
def locate_face():
    locator = FaceLocator(load_face_model(FACE_MODEL_PATH))
    return lambda rendered: find_subject(locator, decode_photo(encode_jpeg(rendered.rgb))).face


def read_green_levels(rendered, points):
    x, y = np.round(points).astype(int).T
    return convert_to_linear(cv2.blur(rendered.rgb, (3, 3)))[y, x, 1]


def test_same_scene_gives_the_same_pixels():
    assert np.array_equal(render_face(SMALL_SCENE).rgb, render_face(SMALL_SCENE).rgb)


def test_seed_moves_the_pores():
    first, second = (place_zone_marks(Scene(seed), Zone.CHIN).pores.centers for seed in (0, 1))
    assert not np.allclose(first[:10], second[:10])


def test_adding_pimples_moves_no_dark_spot():
    freckled_skin = ZoneSkin(dark_spots_per_cm2=1)
    before = place_zone_marks(Scene(skin=freckled_skin), Zone.CHIN)
    after = place_zone_marks(Scene(skin=replace(freckled_skin, pimples_per_cm2=1)), Zone.CHIN)
    assert np.array_equal(before.dark_spots.centers, after.dark_spots.centers)


def test_pore_density_is_the_requested_one():
    scene = Scene(skin=ZoneSkin(Pores(count_per_cm2=30)))
    x, y, _ = place_zone_marks(scene, Zone.FOREHEAD).pores.centers.T
    count_in_8_cm2 = np.count_nonzero((np.abs(x) < 20) & (np.abs(y + 70) < 10))
    assert count_in_8_cm2 / 8 == pytest.approx(30, rel=0.1)


@pytest.mark.parametrize("skin_tone", [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK])
def test_detector_finds_the_landmarks_where_they_were_rendered(locate_face, skin_tone):
    camera = Camera(pixels_per_mm=3, frame_size=(900, 1000), face_center=(0.4, 0.55))
    rendered = render_face(Scene(skin_tone=skin_tone, camera=camera))
    errors_px = np.linalg.norm(locate_face(rendered).landmarks[:, :2] - rendered.landmarks, axis=1)
    assert errors_px.mean() / camera.pixels_per_mm < 3


@pytest.mark.parametrize("angle_name", ["yaw_degrees", "pitch_degrees", "roll_degrees"])
def test_detector_recovers_the_pose(locate_face, angle_name):
    face = locate_face(render_face(replace(SMALL_SCENE, pose=Pose(**{angle_name: 15}))))
    expected = -15 if angle_name == "roll_degrees" else 15  # `Face` rolls counterclockwise.
    assert getattr(face, angle_name) == pytest.approx(expected, abs=6)


def test_marks_appear_at_their_projected_centers_on_a_turned_head():
    clear_scene = replace(SMALL_SCENE, pose=Pose(15, 10, 10))
    freckled = render_face(replace(clear_scene, skin=ZoneSkin(dark_spots_per_cm2=0.5)))
    centers = freckled.projection.project_points(
        freckled.marks[Zone.RIGHT_CHEEK].dark_spots.centers
    )
    ratios = read_green_levels(freckled, centers) / read_green_levels(
        render_face(clear_scene), centers
    )
    assert ratios.max() < 0.9


def test_one_ev_less_halves_the_light():
    normal = render_face(SMALL_SCENE)
    darker = render_face(Scene(camera=Camera(pixels_per_mm=3, exposure_ev=-1)))
    ratio = convert_to_linear(darker.rgb).mean() / convert_to_linear(normal.rgb).mean()
    assert ratio == pytest.approx(0.5, abs=0.01)


def test_light_from_the_right_of_the_photo_brightens_the_left_cheek():
    rendered = render_face(replace(SMALL_SCENE, light=Light(azimuth_degrees=60)))
    cheeks = rendered.landmarks[[LEFT_CHEEK_LANDMARK, RIGHT_CHEEK_LANDMARK]]
    left_level, right_level = read_green_levels(rendered, cheeks)
    assert left_level > 1.3 * right_level


def test_horizontal_motion_blurs_only_along_x():
    def measure_edge_energy(motion_mm):
        camera = Camera(pixels_per_mm=3, motion_mm=motion_mm, noise_sigma=0)
        green = render_face(Scene(camera=camera)).rgb[..., 1].astype(float)
        return np.mean(np.diff(green, axis=1) ** 2)

    assert measure_edge_energy((3, 0)) < 0.7 * measure_edge_energy((0, 3))
