"""The quality gate. A photo's quality score is that of its worst property."""

import math
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from stipple.analysis import quality, thresholds
from stipple.analysis.blur import measure_blur
from stipple.analysis.face_image import FaceImage, crop_face
from stipple.analysis.face_locator import MIN_CERTAIN_PRESENCE
from stipple.analysis.face_model import CanonicalMesh
from stipple.analysis.lighting import Lighting, measure_lighting
from stipple.analysis.occlusion import measure_mid_face_cover
from stipple.analysis.skin import Skin, extract_skin
from stipple.analysis.subject import Subject
from stipple.analysis.thresholds import MIN_QUALITY_SCORE, Threshold
from stipple.domain.measurements import MIN_FULL_DETAIL_PIXELS_PER_MM
from stipple.photos.errors import PhotoRejectedError, RejectionCode


class Check(NamedTuple):
    code: RejectionCode
    value: float
    threshold: Threshold

    def compute_score(self) -> int:
        ideal, limit = self.threshold
        penalty = (100 - MIN_QUALITY_SCORE) * (self.value - ideal) / (limit - ideal)
        return min(max(math.floor(100 - penalty), 0), 100)


class PhotoQuality(NamedTuple):
    score: int
    pixels_per_mm: float
    has_limited_detail: bool
    can_show_fine_pores: bool


def accept_subject(subject: Subject, mesh: CanonicalMesh) -> tuple[Skin, PhotoQuality]:
    """Return the subject's skin, or raise `PhotoRejectedError` at the first failed check."""
    pixels_per_mm = round(subject.face.pixels_per_mm, 2)
    framing_score = enforce_checks(check_framing(subject), pixels_per_mm)
    image = crop_face(subject, mesh)
    lighting = measure_lighting(image)
    lighting_score = enforce_checks(check_lighting(subject, image, lighting), pixels_per_mm)
    skin = extract_skin(image, lighting)
    skin_score = enforce_checks(check_skin(subject, skin), pixels_per_mm)
    grain = quality.measure_grain(image)
    detail_score = enforce_checks(check_detail(skin, grain), pixels_per_mm)

    has_full_detail = (
        pixels_per_mm >= MIN_FULL_DETAIL_PIXELS_PER_MM
        and grain.skin_sigma >= thresholds.MIN_FULL_DETAIL_GRAIN
    )
    return skin, PhotoQuality(
        score=min(framing_score, lighting_score, skin_score, detail_score),
        pixels_per_mm=pixels_per_mm,
        has_limited_detail=not has_full_detail,
        can_show_fine_pores=has_full_detail
        and detail_score >= thresholds.MIN_FINE_PORES_QUALITY_SCORE,
    )


def check_framing(subject: Subject) -> Iterator[Check]:
    """Yield the checks that must pass before the face can be cropped."""
    face = subject.face
    size = Check(RejectionCode.FACE_TOO_SMALL, face.pixels_per_mm, thresholds.PIXELS_PER_MM)
    yaw = Check(RejectionCode.ANGLE, abs(face.yaw_degrees), thresholds.YAW_DEGREES)
    # The mesh model is uncertain of a face in profile, which also looks small.
    yield from (size, yaw) if face.presence >= MIN_CERTAIN_PRESENCE else (yaw, size)
    frame_margin = quality.measure_frame_margin(subject)
    yield Check(RejectionCode.FACE_CROPPED, frame_margin, thresholds.FRAME_MARGIN)
    yield Check(RejectionCode.ANGLE, abs(face.pitch_degrees), thresholds.PITCH_DEGREES)
    yield Check(RejectionCode.ANGLE, abs(face.roll_degrees), thresholds.ROLL_DEGREES)


def check_lighting(subject: Subject, image: FaceImage, lighting: Lighting) -> Iterator[Check]:
    """Yield each cause before its effects: backlight darkens and hazes, and both remove color."""
    backlight = quality.measure_backlight(subject, lighting)
    yield Check(RejectionCode.BACKLIGHT, backlight, thresholds.BACKLIGHT)
    light_level = quality.measure_light_level(lighting)
    yield Check(RejectionCode.TOO_DARK, light_level, thresholds.LIGHT_LEVEL)
    clipped_fraction = quality.measure_clipped_fraction(image)
    yield Check(RejectionCode.TOO_BRIGHT, clipped_fraction, thresholds.CLIPPED_FRACTION)
    yield Check(RejectionCode.HAZE, quality.measure_haze(lighting), thresholds.HAZE)
    chroma_spread = quality.measure_chroma_spread(image)
    yield Check(RejectionCode.NOT_IN_COLOR, chroma_spread, thresholds.CHROMA_SPREAD)


def check_skin(subject: Subject, skin: Skin) -> Iterator[Check]:
    """Yield cover first, because a mask's color would pass for the light's."""
    cover = measure_mid_face_cover(skin, subject.face.presence)
    yield Check(RejectionCode.FACE_COVERED, cover, thresholds.MID_FACE_COVER)
    color_cast = quality.measure_color_cast(skin.image)
    yield Check(RejectionCode.COLORED_LIGHT, color_cast, thresholds.COLOR_CAST)
    cheek_difference = quality.compare_cheeks(skin.image)
    light_imbalance = quality.measure_light_imbalance(cheek_difference)
    yield Check(RejectionCode.UNEVEN_LIGHT, light_imbalance, thresholds.LIGHT_IMBALANCE)
    color_imbalance = quality.measure_color_imbalance(cheek_difference)
    yield Check(RejectionCode.COLORED_LIGHT, color_imbalance, thresholds.COLOR_IMBALANCE)


def check_detail(skin: Skin, grain: quality.Grain) -> Iterator[Check]:
    """Yield the checks that follow the others, because a wrong exposure removes detail."""
    yield Check(RejectionCode.BLUR, measure_blur(skin.image.eye_patches), thresholds.BLUR)
    noise = quality.measure_noise(skin.image, skin.lighting, grain)
    yield Check(RejectionCode.NOISE, noise, thresholds.NOISE)


def enforce_checks(checks: Iterable[Check], pixels_per_mm: float) -> int:
    """Return the lowest score of `checks`, or raise `PhotoRejectedError` at the first failure."""
    quality_score = 100
    for check in checks:
        quality_score = min(quality_score, check.compute_score())
        if quality_score < MIN_QUALITY_SCORE:
            raise PhotoRejectedError(check.code, quality_score, pixels_per_mm)
    return quality_score
