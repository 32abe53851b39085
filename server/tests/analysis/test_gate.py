import cv2
import numpy as np
import pytest

from benchmarks.analysis.covers import COVERS
from benchmarks.analysis.scores import create_closeup
from dev.faces import Pose, SkinTone, ZoneSkin, encode_jpeg
from dev.faces.covers import add_cream
from dev.faces.faults import Faults
from stipple.analysis.gate import Check
from stipple.analysis.imaging import blur_image, fill_polygon, reduce_image
from stipple.analysis.thresholds import MIN_QUALITY_SCORE, Threshold
from stipple.analysis.zones import EYE_INDICES
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from tests.analysis.photos import render_closeup, render_small_face

FACE_MASK_INDICES = [6, 346, 454, 361, 397, 378, 152, 149, 172, 132, 234, 117]


@pytest.fixture(scope="module")
def face_pixels():
    return render_small_face()


@pytest.fixture(scope="module")
def closeup():
    return render_closeup()


def remove_face(rgb):
    return np.full_like(rgb, 180)


def duplicate_face(rgb):
    return np.hstack([rgb, rgb])


def halve_resolution(rgb):
    return reduce_image(rgb, 0.5)


def crop_chin(rgb):
    return rgb[: round(0.7 * len(rgb))]


def underexpose(rgb):
    return rgb // 5


def darken_to_black(rgb):
    return rgb // 100


def overexpose(rgb):
    return cv2.convertScaleAbs(rgb, alpha=2)


def shade_one_side(rgb):
    gains = np.interp(np.linspace(0, 1, rgb.shape[1]), (0.4, 0.6), (1, 0.35))
    return (rgb * gains[:, np.newaxis]).astype(np.uint8)


def convert_to_gray(rgb):
    return cv2.transform(rgb, np.full((3, 3), 1 / 3))


def convert_to_sepia(rgb):
    return cv2.transform(convert_to_gray(rgb), np.diag([1.1, 0.95, 0.7]))


def defocus(rgb):
    return blur_image(rgb, sigma=3)


def defocus_with_noise(rgb):
    noisy = np.random.default_rng(0).normal(blur_image(rgb, sigma=8), 4)
    return noisy.clip(0, 255).astype(np.uint8)


def add_motion_blur(rgb):
    return cv2.blur(rgb, (15, 1))


@pytest.mark.parametrize(
    ("apply_fault", "expected_code"),
    [
        (remove_face, RejectionCode.NO_FACE),
        (duplicate_face, RejectionCode.MULTIPLE_FACES),
        (halve_resolution, RejectionCode.FACE_TOO_SMALL),
        (crop_chin, RejectionCode.FACE_CROPPED),
        (underexpose, RejectionCode.TOO_DARK),
        (darken_to_black, RejectionCode.TOO_DARK),
        (overexpose, RejectionCode.TOO_BRIGHT),
        (shade_one_side, RejectionCode.UNEVEN_LIGHT),
        (convert_to_gray, RejectionCode.NOT_IN_COLOR),
        (convert_to_sepia, RejectionCode.NOT_IN_COLOR),
        (defocus, RejectionCode.BLUR),
        (defocus_with_noise, RejectionCode.BLUR),
        (add_motion_blur, RejectionCode.BLUR),
    ],
)
def test_refuses_a_fault_with_its_reason(photo_analyzer, face_pixels, apply_fault, expected_code):
    with pytest.raises(PhotoRejectedError, match=expected_code) as rejection:
        photo_analyzer.analyze_photo(encode_jpeg(apply_fault(face_pixels)))

    assert rejection.value.quality_score < MIN_QUALITY_SCORE


@pytest.mark.parametrize(
    ("faults", "expected_code"),
    [
        (Faults(haze=0.3), RejectionCode.HAZE),
        (Faults(light_gains=(0.2, 0.2, 0.2), is_backlit=True, haze=0.03), RejectionCode.BACKLIGHT),
        (Faults(light_gains=(1.3, 0.4, 0.5)), RejectionCode.COLORED_LIGHT),
        (Faults(light_gains=(0.5, 0.9, 1.7)), RejectionCode.COLORED_LIGHT),
        (Faults(light_gains=(0.7, 1.2, 0.7)), RejectionCode.COLORED_LIGHT),
        (Faults(side_light_gains=(1.5, 0.8, 0.9)), RejectionCode.COLORED_LIGHT),
        (Faults(noise_sigma=9), RejectionCode.NOISE),
    ],
)
def test_refuses_a_camera_fault_with_its_reason(photo_analyzer, closeup, faults, expected_code):
    with pytest.raises(PhotoRejectedError, match=expected_code):
        photo_analyzer.analyze_photo(closeup.add_faults(faults).encode_photo())


@pytest.mark.parametrize("color", [(140, 185, 215), (50, 50, 54)])
def test_refuses_a_face_under_a_mask(photo_analyzer, closeup, color):
    rgb = closeup.rgb.copy()
    rgb[fill_polygon(rgb.shape[:2], closeup.landmarks[FACE_MASK_INDICES])] = color

    with pytest.raises(PhotoRejectedError, match=RejectionCode.FACE_COVERED):
        photo_analyzer.analyze_photo(encode_jpeg(rgb))


@pytest.mark.parametrize(
    "cover_name", ["A hand over the mouth", "A hand over one eye", "A forearm over the mouth"]
)
def test_refuses_a_face_under_a_limb(photo_analyzer, closeup, cover_name):
    photo = COVERS[cover_name](closeup).encode_photo()

    with pytest.raises(PhotoRejectedError, match=RejectionCode.FACE_COVERED):
        photo_analyzer.analyze_photo(photo)


@pytest.mark.parametrize(
    "cover_name",
    [
        "A white sheet mask",
        "Thin white cream",
        "Green clay",
        "Turmeric paste",
        "Ochre clay",
        "Pink clay",
        "Red clay",
        "Brown mud",
    ],
)
def test_refuses_a_face_under_cream(photo_analyzer, closeup, cover_name):
    # The cream must avoid the eyes where the mesh finds them, which the renderer does not know.
    located_closeup = create_closeup(closeup.encode_photo())
    photo = COVERS[cover_name](located_closeup).encode_photo()

    with pytest.raises(PhotoRejectedError, match=RejectionCode.FACE_COVERED):
        photo_analyzer.analyze_photo(photo)


def test_refuses_clay_whose_color_is_near_the_skins(photo_analyzer, closeup):
    coated_closeup = add_cream(create_closeup(closeup.encode_photo()), albedo=(1, 0.52, 0.49))

    with pytest.raises(PhotoRejectedError, match=RejectionCode.FACE_COVERED):
        photo_analyzer.analyze_photo(coated_closeup.encode_photo())


def test_accepts_opaque_foundation(photo_analyzer, closeup):
    coated_closeup = add_cream(create_closeup(closeup.encode_photo()), albedo=(1, 0.55, 0.4))

    analysis = photo_analyzer.analyze_photo(coated_closeup.encode_photo())

    assert analysis.quality_score >= MIN_QUALITY_SCORE


def test_accepts_skin_that_is_pinker_than_its_eyelids(photo_analyzer):
    # Unlike real skin, rendered skin needs strong redness to have more pigment spread than clay.
    closeup = render_closeup(skin=ZoneSkin(redness=0.8))
    rgb = closeup.add_faults(Faults(light_gains=(1, 1, 1.5))).rgb
    for indices in EYE_INDICES:
        lids = fill_polygon(rgb.shape[:2], closeup.landmarks[indices], 7 * closeup.pixels_per_mm)
        rgb[lids] = closeup.rgb[lids]

    assert photo_analyzer.analyze_photo(encode_jpeg(rgb)).quality_score >= MIN_QUALITY_SCORE


@pytest.mark.parametrize("color", [(120, 70, 160), (150, 130, 40)], ids=["violet", "gold"])
def test_accepts_eye_shadow(photo_analyzer, closeup, color):
    rgb, shape = closeup.rgb.copy(), closeup.rgb.shape[:2]
    for indices in EYE_INDICES:
        outline = closeup.landmarks[indices]
        lids = fill_polygon(shape, outline, 6 * closeup.pixels_per_mm)
        rgb[lids & ~fill_polygon(shape, outline, closeup.pixels_per_mm)] = color

    assert photo_analyzer.analyze_photo(encode_jpeg(rgb)).quality_score >= MIN_QUALITY_SCORE


@pytest.mark.parametrize("skin_tone", [SkinTone.VERY_LIGHT, SkinTone.VERY_DARK])
def test_accepts_a_beard_a_fringe_and_glasses_together(photo_analyzer, skin_tone):
    rgb = render_small_face(skin_tone=skin_tone, has_beard=True, has_fringe=True, has_glasses=True)

    assert photo_analyzer.analyze_photo(encode_jpeg(rgb)).quality_score >= MIN_QUALITY_SCORE


@pytest.mark.parametrize(("denoising_sigma", "expected"), [(0, False), (25, True)])
def test_smoothing_gives_limited_detail(photo_analyzer, closeup, denoising_sigma, expected):
    photo = closeup.add_faults(Faults(denoising_sigma=denoising_sigma)).encode_photo()

    assert photo_analyzer.analyze_photo(photo).has_limited_detail is expected


@pytest.mark.parametrize(
    "pose", [Pose(yaw_degrees=-30), Pose(pitch_degrees=32), Pose(roll_degrees=35)]
)
def test_refuses_a_turned_head(photo_analyzer, pose):
    with pytest.raises(PhotoRejectedError, match=RejectionCode.ANGLE):
        photo_analyzer.analyze_photo(encode_jpeg(render_small_face(pose=pose)))


@pytest.mark.parametrize("skin_tone", SkinTone)
def test_accepts_every_skin_tone_in_good_light(photo_analyzer, skin_tone):
    photo = encode_jpeg(render_small_face(skin_tone=skin_tone))

    assert photo_analyzer.analyze_photo(photo).quality_score >= MIN_QUALITY_SCORE


def test_measures_the_subject_in_front_of_a_distant_bystander(photo_analyzer, face_pixels):
    bystander = reduce_image(face_pixels, 0.4)
    padding = ((0, len(face_pixels) - len(bystander)), (0, 0), (0, 0))
    photo = encode_jpeg(np.hstack([np.pad(bystander, padding, "edge"), face_pixels]))

    assert photo_analyzer.analyze_photo(photo).pixels_per_mm == pytest.approx(4, rel=0.1)


@pytest.mark.parametrize(
    ("value", "expected_score"), [(0, 100), (5, 100), (10, 85), (15, 70), (15.01, 69), (90, 0)]
)
def test_score_falls_from_100_at_the_ideal_to_70_at_the_limit(value, expected_score):
    check = Check(RejectionCode.ANGLE, value, Threshold(ideal=5, limit=15))

    assert check.compute_score() == expected_score
