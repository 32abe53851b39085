"""Separates bare skin from hair, glasses, fabric and cream.

Cover is judged against the same face's skin, so no limit depends on skin tone or exposure. A level
is the logarithm of the red channel, where pigment has the least contrast. Saturation is
log(red / green), which is positive on all skin. Limits were set on overlays of real photos.
"""

from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import PIXELS_PER_MM, FaceImage
from stipple.analysis.imaging import close_image, compute_local_mean, compute_ramp, dilate_mask
from stipple.analysis.zones import MID_FACE_INDICES
from stipple.photos.arrays import FloatArray, IntArray, Mask

EYELID_MARGINS_MM = (2, 6)
"""The ring around the eyes that masks and cream leave bare."""
EYELID_PERCENTILE = 75
"""Of saturation, which lashes and the edge of a cream lower."""
MAX_EYELID_LEVEL_DEFICIT = 1.2
"""Skin is at most this much darker than the eyelids."""
MIN_SATURATION_SCALE = 0.3
"""Keeps grayness finite on a pale face under cool light."""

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
"""Of the frame of glasses, in log level."""

MAX_STRAND_WIDTH_MM = 2
MAX_STRAND_CONTRAST = 0.3
HIGHLIGHT_LEVEL_EXCESS = 0.35
"""Both cap the log level, so that neither one dark edge nor glints pass for hair."""
TEXTURE_WINDOW_MM = 5
SKIN_TEXTURE_RATIO = 1.5
MIN_HAIR_TEXTURE = 0.014
"""Hairiness is 1 at that multiple of the mid-face's mean strand contrast, plus this contrast."""
SHADOW_NOISE_EXPONENT = 0.45
"""Sensor noise has more contrast in shadow, by about the inverse square root of the light."""
GRAYNESS_GAIN = 1.5
DARK_GRAY_GAIN = 2.0
"""Hair is grayer than skin, while shadow is not. Gray and dark together mark a blurred beard."""
LIT_LEVEL_RAMP = (-0.3, 0.1)
LIT_DISCOUNT = 0.7
"""Above the nostrils, texture that is as bright as the skin is more often shine than hair."""
NOSE_BASE_INDEX = 2
MIN_STUBBLE_HAIRINESS = 1.05
MIN_COVER_HAIRINESS = 2.0

MAX_BLEMISH_EXTENT_MM = 14
"""A smaller island is a mole or a pimple."""
MAX_GAP_MM = 3.5
COVER_MARGIN_MM = 1.3


class Cover(NamedTuple):
    covered_mask: Mask
    hair_mask: Mask
    """Hair of any density, including stubble that leaves the skin visible."""


class _Colors(NamedTuple):
    """Maps relative to the face's bare skin."""

    level: FloatArray
    saturation: FloatArray
    grayness: FloatArray
    """0 on skin and 1 on neutral gray."""


def find_cover(image: FaceImage, log_rgb: FloatArray) -> Cover:
    level, green, _ = cv2.split(log_rgb)
    saturation = compute_local_mean(level - green, 2 * PIXELS_PER_MM)
    reference_indices = _select_reference(image, level, saturation)
    colors = _compare_colors(level, saturation, reference_indices)
    hairiness = _rate_hairiness(image, colors, reference_indices)
    is_cover = (hairiness > MIN_COVER_HAIRINESS) | _find_other_materials(image, colors)
    gap = MAX_GAP_MM * PIXELS_PER_MM
    is_cover = close_image(_drop_blemishes(is_cover).view(np.uint8), gap, gap).view(bool)
    return Cover(
        covered_mask=dilate_mask(is_cover, COVER_MARGIN_MM * PIXELS_PER_MM),
        hair_mask=_drop_blemishes(hairiness > MIN_STUBBLE_HAIRINESS),
    )


def _select_reference(image: FaceImage, level: FloatArray, saturation: FloatArray) -> IntArray:
    """Return flat indices of the mid-face, or of the eyelids if it is not colored like them."""
    inner_mask, outer_mask = (image.draw_eye_mask(margin) for margin in EYELID_MARGINS_MM)
    eyelids = np.flatnonzero(outer_mask & ~inner_mask)[::5]
    mid_face = np.flatnonzero(image.draw_mask(MID_FACE_INDICES))[::5]
    eyelid_saturation = np.percentile(saturation.take(eyelids), EYELID_PERCENTILE)
    min_saturation = min((1 - MAX_GRAYNESS) * eyelid_saturation, MIN_SATURATION_SCALE)
    max_saturation = eyelid_saturation + MAX_SATURATION_EXCESS
    is_skin_colored = min_saturation < np.median(saturation.take(mid_face)) < max_saturation
    level_deficit = np.median(level.take(eyelids)) - np.median(level.take(mid_face))
    return mid_face if is_skin_colored and level_deficit < MAX_EYELID_LEVEL_DEFICIT else eyelids


def _compare_colors(
    level: FloatArray, saturation: FloatArray, reference_indices: IntArray
) -> _Colors:
    level = level - np.median(level.take(reference_indices))
    skin_saturation = float(np.median(saturation.take(reference_indices)))
    # White shine dilutes the saturation in proportion to the light that it adds.
    undiluted = saturation * np.exp(np.maximum(compute_local_mean(level, PIXELS_PER_MM), 0))
    grayness = (skin_saturation - undiluted) / max(skin_saturation, MIN_SATURATION_SCALE)
    return _Colors(level, saturation - skin_saturation, grayness)


def _rate_hairiness(image: FaceImage, colors: _Colors, reference_indices: IntArray) -> FloatArray:
    window = TEXTURE_WINDOW_MM * PIXELS_PER_MM
    level = np.minimum(colors.level, HIGHLIGHT_LEVEL_EXCESS)
    # A closing along rows leaves out wrinkles, which are horizontal.
    strands = close_image(level, 1, MAX_STRAND_WIDTH_MM * PIXELS_PER_MM) - level
    texture = compute_local_mean(np.minimum(strands, MAX_STRAND_CONTRAST), window)
    mean_level = compute_local_mean(colors.level, window)
    darkness = (-mean_level).clip(0, 1)
    grayness = compute_local_mean(colors.grayness, window).clip(-0.3, 0.6)

    skin_texture = np.median(texture.take(reference_indices))
    skin_texture *= np.exp(SHADOW_NOISE_EXPONENT * darkness)
    hairiness: FloatArray = texture / (SKIN_TEXTURE_RATIO * skin_texture + MIN_HAIR_TEXTURE)
    hairiness *= 1 + GRAYNESS_GAIN * grayness
    hairiness += DARK_GRAY_GAIN * np.maximum(grayness, 0) * darkness
    upper_rows = slice(round(image.landmarks[NOSE_BASE_INDEX, 1]))
    hairiness[upper_rows] *= 1 - LIT_DISCOUNT * compute_ramp(
        mean_level[upper_rows], *LIT_LEVEL_RAMP
    )
    return hairiness


def _find_other_materials(image: FaceImage, colors: _Colors) -> Mask:
    level = compute_local_mean(colors.level, PIXELS_PER_MM)
    is_gray = colors.grayness > MAX_GRAYNESS
    is_bright = (level > GLARE_LEVEL_EXCESS) | (image.rgb[..., 0] > WASHED_OUT_SRGB_LEVEL)
    width = MAX_HIGHLIGHT_WIDTH_MM * PIXELS_PER_MM
    is_highlight = is_bright & close_image((~is_gray).view(np.uint8), width, width).view(bool)
    width = MAX_FRAME_WIDTH_MM * PIXELS_PER_MM
    frame_contrast = close_image(np.minimum(level, HIGHLIGHT_LEVEL_EXCESS), width, width) - level
    return np.asarray(
        (is_gray & ~is_highlight)
        | (colors.saturation > MAX_SATURATION_EXCESS)
        | (level < -MAX_LEVEL_DEFICIT)
        | (frame_contrast > MIN_FRAME_CONTRAST)
    )


def _drop_blemishes(mask: Mask) -> Mask:
    _, labels, stats, _ = cv2.connectedComponentsWithStats(mask.view(np.uint8))
    extents = stats[:, [cv2.CC_STAT_WIDTH, cv2.CC_STAT_HEIGHT]].max(axis=1)
    return np.asarray(mask & (extents > MAX_BLEMISH_EXTENT_MM * PIXELS_PER_MM).take(labels))
