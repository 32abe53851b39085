"""Maps the highlights and the shadows of the skin, in log units.

Surface reflection has the lamp's color, so a highlight is both brighter and whiter than the skin.
Light reaches a shadow through the skin, so a shadow is redder than its surround.
"""

from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID
from stipple.analysis.imaging import EPSILON, compute_median, compute_weighted_mean
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray

MM_PER_PIXEL = 2
"""One pyramid level below `MM_GRID`, which averages out the glints."""
HIGHLIGHT_SURROUND_MM = 30
"""About as wide as a zone."""
SHADOW_SURROUND_MM = 14
"""Tuned. The width of the shadows that the folds of a face cast."""
MAX_BROAD_HIGHLIGHT_WIDTH_MM = 60
"""Tuned. A wider bright area is the lit side of the forehead."""
MIN_SKIN_WEIGHT = 0.5
"""The fraction of a pixel that must be skin for its color to bound a broad highlight."""


class Highlights(NamedTuple):
    """Maps on `MM_GRID`."""

    contrast: FloatArray
    """Against both the surrounding skin and the face's median."""
    broad_contrast: FloatArray
    """Against the skin on both sides in the same row, which light from one side does not give."""
    shadow_redness: FloatArray


def map_highlights(skin: Skin) -> Highlights:
    is_hairless = skin.hairless_mask[MM_GRID]
    weights = cv2.pyrDown(is_hairless.astype(np.float32))
    red, green, blue = (
        cv2.pyrDown(channel * is_hairless) / (weights + EPSILON)
        for channel in cv2.split(skin.coarse_log_rgb)
    )
    is_core = (is_hairless & skin.image.core_mask[MM_GRID])[::MM_PER_PIXEL, ::MM_PER_PIXEL]

    def subtract_surround(values: FloatArray, width_mm: float) -> FloatArray:
        return values - compute_weighted_mean(values, weights, width_mm / MM_PER_PIXEL)

    level, whiteness = (values - compute_median(values[is_core]) for values in (green, blue - red))
    maps = Highlights(
        contrast=_combine_excesses(
            np.minimum(level, subtract_surround(level, HIGHLIGHT_SURROUND_MM)),
            np.minimum(whiteness, subtract_surround(whiteness, HIGHLIGHT_SURROUND_MM)),
        ),
        broad_contrast=_extract_row_peaks(_combine_excesses(level, whiteness), weights),
        shadow_redness=subtract_surround(red - green, SHADOW_SURROUND_MM).clip(0),
    )
    return Highlights(*(cv2.pyrUp(values, dstsize=is_hairless.shape[::-1]) for values in maps))


def _combine_excesses(level: FloatArray, whiteness: FloatArray) -> FloatArray:
    """Return the geometric mean where both are positive, and 0 elsewhere."""
    return np.asarray(np.sqrt(level.clip(0) * whiteness.clip(0)))


def _extract_row_peaks(values: FloatArray, weights: FloatArray) -> FloatArray:
    is_skin = weights >= MIN_SKIN_WEIGHT
    kernel = np.ones((1, MAX_BROAD_HIGHLIGHT_WIDTH_MM // MM_PER_PIXEL | 1), np.uint8)
    # Filled with the maximum, hair and background cannot be the darker side of a peak.
    filled_values = np.where(is_skin, values, values.max())
    return np.asarray(cv2.morphologyEx(filled_values, cv2.MORPH_TOPHAT, kernel) * is_skin)
