"""Separates bare skin from hair, glasses, fabric, cream and hands.

Cover is judged against the same face's skin, so no limit depends on skin tone or exposure. A level
is the logarithm of the red channel, where pigment has the least contrast. Saturation is
log(red / green), which is positive on all skin. Limits were set on overlays of real photos.
"""

from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, FaceImage
from stipple.analysis.fingers import find_zones_under_fingers
from stipple.analysis.imaging import (
    average_blocks,
    close_image,
    compute_local_mean,
    compute_median,
    compute_ramp,
    dilate_mask,
    enlarge_image,
)
from stipple.analysis.zones import MID_FACE_INDICES
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray, Mask

MIN_SATURATION_SCALE = 0.3
"""In log units. Keeps grayness finite on a pale face under cool light."""

MAX_GRAYNESS = 0.7
"""The fraction of the reference saturation that skin can lose."""
MAX_SATURATION_EXCESS = 1.0
MAX_LEVEL_DEFICIT = 2.3
"""Beyond these log ratios to the reference, a color is not skin, or is too dark to measure."""
GLARE_LEVEL_EXCESS = 0.7
WASHED_OUT_SRGB_LEVEL = 225
"""Above either level, gray is a highlight."""
MAX_HIGHLIGHT_WIDTH_MM = 20
"""Wider bright gray is fabric, cream or white hair."""
MAX_FRAME_WIDTH_MM = 7
MIN_FRAME_CONTRAST = 0.7
MAX_SURROUND_LEVEL = 0.35
"""A frame of glasses is that much darker than its surround, without the highlights above this."""
MAX_HAND_SATURATION_DIFFERENCE = 0.4
MAX_HAND_LEVEL_DEFICIT = 1.0
"""Within these log ratios to the reference, a color can be the same person's hand."""

MAX_STRAND_WIDTH_MM = 2
MAX_STRAND_CONTRAST = 0.3
"""In log units. Keeps one dark edge from passing for hair."""
TEXTURE_WINDOW_MM = 5
SKIN_TEXTURE_RATIO = 1.5
MIN_HAIR_TEXTURE = 0.014
"""Hairiness is 1 at that multiple of the mid-face's mean strand contrast, plus this contrast."""
SMOOTH_TEXTURE_RAMP = (0.015, 0.035)
"""Strand contrasts. The blurriest real beard has 0.032, and a bare chin in gray shade 0.022."""
SHADOW_NOISE_EXPONENT = 0.45
"""Sensor noise has more contrast in shadow, by about the inverse square root of the light."""
GRAYNESS_RANGE = (-0.3, 0.6)
GRAYNESS_GAIN = 1.5
DARK_GRAY_GAIN = 3.0
"""Factors of hairiness for each unit of grayness within that range.

Hair is grayer than skin, while shadow is not. Gray and dark together mark a blurred beard.
"""
LIT_LEVEL_RAMP = (-0.3, 0.1)
LIT_DISCOUNT = 0.7
"""A range of levels, and the fraction of hairiness that it removes above the nostrils.

There, texture that is as bright as the skin is more often shine than hair.
"""
NOSE_BASE_INDEX = 2
"""Of the face mesh."""
NOSE_HAIRINESS_FACTOR = 0.4
"""Dark specks on the nose are blackheads. The wire of a frame still counts as cover."""
MIN_STUBBLE_HAIRINESS = 1.05
MIN_COVER_HAIRINESS = 2.0
"""Stubble spoils pores, oil and spots. Only denser hair also hides redness and pimples."""

MAX_BLEMISH_EXTENT_MM = 14
"""A smaller island is a mole or a pimple."""
MAX_GAP_MM = 5
COVER_MARGIN_MM = 1
"""Skin in such a gap or margin is shaded by the cover, or has stray hairs on it."""


class Cover(NamedTuple):
    covered_mask: Mask
    hair_mask: Mask
    """Hair of any density, including stubble that leaves the skin visible."""


class _Colors(NamedTuple):
    """Maps at 1 px/mm, relative to the face's bare skin."""

    level: FloatArray
    saturation: FloatArray
    grayness: FloatArray
    """0 on skin and 1 on neutral gray."""


def find_cover(image: FaceImage, log_rgb: FloatArray, coarse_log_rgb: FloatArray) -> Cover:
    """`coarse_log_rgb` is `log_rgb` at 1 px/mm."""
    level, green, _ = cv2.split(coarse_log_rgb)
    saturation = compute_local_mean(level - green, 3)
    reference_indices = np.flatnonzero(image.draw_mask(MID_FACE_INDICES)[MM_GRID])
    colors = _compare_colors(level, saturation, reference_indices)
    hairiness = _rate_hairiness(image, _map_strands(log_rgb), colors, reference_indices)
    is_cover = (hairiness > MIN_COVER_HAIRINESS) | _find_other_materials(image, colors)
    for zone in find_zones_under_fingers(image, colors.level, _match_hand_color(colors)):
        is_cover |= image.coarse_zone_masks[zone]
        # Otherwise the creases pass for strands, and the hidden reason is hair.
        hairiness[image.coarse_zone_masks[zone]] = 0
    return Cover(_build_mask(is_cover), _build_mask(hairiness > MIN_STUBBLE_HAIRINESS))


def _compare_colors(
    level: FloatArray, saturation: FloatArray, reference_indices: IntArray
) -> _Colors:
    level = level - compute_median(level.take(reference_indices))
    skin_saturation = float(compute_median(saturation.take(reference_indices)))
    # White shine dilutes the saturation in proportion to the light that it adds.
    undiluted = saturation * np.exp(np.maximum(level, 0))
    grayness = (skin_saturation - undiluted) / max(skin_saturation, MIN_SATURATION_SCALE)
    return _Colors(level, saturation - skin_saturation, grayness)


def _map_strands(log_rgb: FloatArray) -> FloatArray:
    """Return the mean contrast of thin dark lines, except wrinkles, which are horizontal."""
    level = cv2.extractChannel(log_rgb, 0)
    contrast = close_image(level, MAX_STRAND_WIDTH_MM * PIXELS_PER_MM, height=1) - level
    contrast = average_blocks(contrast.clip(0, MAX_STRAND_CONTRAST), PIXELS_PER_MM)
    return compute_local_mean(contrast, TEXTURE_WINDOW_MM)


def _rate_hairiness(
    image: FaceImage, texture: FloatArray, colors: _Colors, reference_indices: IntArray
) -> FloatArray:
    level = compute_local_mean(colors.level, TEXTURE_WINDOW_MM)
    darkness = (-level).clip(0, 1)
    grayness = compute_local_mean(colors.grayness, TEXTURE_WINDOW_MM).clip(*GRAYNESS_RANGE)
    noise_gain = np.exp(SHADOW_NOISE_EXPONENT * darkness)
    skin_texture = compute_median(texture.take(reference_indices)) * noise_gain
    hairiness: FloatArray = texture / (SKIN_TEXTURE_RATIO * skin_texture + MIN_HAIR_TEXTURE)
    hairiness *= 1 + GRAYNESS_GAIN * grayness + DARK_GRAY_GAIN * grayness.clip(0) * darkness
    hairiness *= compute_ramp(texture, *SMOOTH_TEXTURE_RAMP)
    hairiness[image.coarse_zone_masks[Zone.NOSE]] *= NOSE_HAIRINESS_FACTOR
    upper_rows = slice(round(image.landmarks[NOSE_BASE_INDEX, 1] / PIXELS_PER_MM))
    hairiness[upper_rows] *= 1 - LIT_DISCOUNT * compute_ramp(level[upper_rows], *LIT_LEVEL_RAMP)
    hairiness *= 1 - compute_ramp(level, MAX_SURROUND_LEVEL, GLARE_LEVEL_EXCESS)
    return hairiness


def _find_other_materials(image: FaceImage, colors: _Colors) -> Mask:
    is_gray = colors.grayness > MAX_GRAYNESS
    is_washed_out = image.rgb[MM_GRID][..., 0] > WASHED_OUT_SRGB_LEVEL
    is_narrow = close_image((~is_gray).view(np.uint8), MAX_HIGHLIGHT_WIDTH_MM).view(bool)
    is_highlight = is_narrow & (is_washed_out | (colors.level > GLARE_LEVEL_EXCESS))
    surround = close_image(np.minimum(colors.level, MAX_SURROUND_LEVEL), MAX_FRAME_WIDTH_MM)
    return np.asarray(
        (is_gray & ~is_highlight)
        | (colors.saturation > MAX_SATURATION_EXCESS)
        | (colors.level < -MAX_LEVEL_DEFICIT)
        | (surround - colors.level > MIN_FRAME_CONTRAST)
    )


def _match_hand_color(colors: _Colors) -> Mask:
    has_skin_saturation = np.abs(colors.saturation) < MAX_HAND_SATURATION_DIFFERENCE
    return np.asarray(has_skin_saturation & (colors.level > -MAX_HAND_LEVEL_DEFICIT))


def _build_mask(candidates: Mask) -> Mask:
    """Drop the blemishes, join and widen the rest, and enlarge it to the color image."""
    mask = candidates.astype(np.uint8)
    outlines, _ = cv2.findContours(mask, cv2.RETR_LIST, cv2.CHAIN_APPROX_SIMPLE)
    for outline in outlines:
        is_small = max(cv2.boundingRect(outline)[2:]) <= MAX_BLEMISH_EXTENT_MM
        # OpenCV traces a hole in the opposite direction to an outer border.
        is_hole = cv2.contourArea(outline, oriented=True) > 0
        if is_small and not is_hole:
            cv2.fillPoly(mask, [outline], (0,))
    cover_mask = dilate_mask(close_image(mask, MAX_GAP_MM), COVER_MARGIN_MM)
    return enlarge_image(cover_mask.view(np.uint8), PIXELS_PER_MM).view(bool)
