"""Redness: how much more hemoglobin color a zone has than the least red skin of the same face.

The baseline is the face's own, because one photo cannot tell an evenly red face from red light.
"""

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID
from stipple.analysis.imaging import (
    compute_local_mean,
    compute_median,
    compute_ramp,
    compute_weighted_mean,
)
from stipple.analysis.measurement import CHEEKS, Measurement, average_by_zone
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray, Mask

BLUE_WEIGHT = 0.85
"""At 1, the index ignores melanin and color temperature exactly, but has all of blue's noise."""
SHADOW_LEVEL_RAMP = (-1.0, -0.3)
"""Skin gains its weight over these log ratios to the median level."""
PERIPHERY_WEIGHT = 0.5
"""Skin that faces sideways takes on the color of walls, hair and clothes."""
MIN_WEIGHT = 0.02
"""Of shadow, stubble, marks and clipped red. It leaves every visible zone a value."""
CLIPPED_RED_SRGB_LEVEL = 250
CHEEK_FIT_WEIGHT = 0.3
"""Keeps a flush on one cheek from passing for a lamp on that side."""
WINDOW_MM = 9
"""Wider than JPEG's color blocks at the lowest accepted resolution."""
SAMPLE_GRID = np.s_[::3, ::3]
"""Selects the points for the light's fit and the baseline: nine in each window of `WINDOW_MM`."""
BASELINE_PERCENTILE = 35
"""Tuned."""
MIN_SATURATION = 0.7
SATURATION_EXPONENT = 0.6
"""Tuned. Phones raise color differences together with the skin's log(red / blue)."""


def measure_redness(skin: Skin, mark_mask: Mask) -> Measurement:
    """Return the mean excess of the erythema index, in natural log units."""
    red, green, blue = cv2.split(skin.coarse_log_rgb)
    is_bare = skin.bare_mask[MM_GRID]
    weights = _compute_weights(skin, red, mark_mask)
    # Hemoglobin absorbs green more than red and blue. Melanin absorbs in about equal steps.
    erythema = red - green - BLUE_WEIGHT * (green - blue)
    erythema -= _fit_light_color(skin, erythema, red, weights)
    erythema = compute_weighted_mean(erythema, weights, WINDOW_MM)
    baseline = _find_baseline(erythema[SAMPLE_GRID], weights[SAMPLE_GRID])
    saturation = max(float(compute_median((red - blue)[is_bare])), MIN_SATURATION)
    excess = np.maximum(erythema - baseline, 0) / saturation**SATURATION_EXPONENT
    local_values = excess * compute_ramp(
        compute_local_mean(weights, WINDOW_MM), 0, PERIPHERY_WEIGHT
    )
    return Measurement(
        average_by_zone(skin, excess, weights), np.where(is_bare, local_values, np.nan)
    )


def _find_baseline(erythema: FloatArray, weights: FloatArray) -> float:
    """Return the weighted `BASELINE_PERCENTILE`, several times faster than `np.percentile`."""
    erythema, weights = erythema.ravel(), weights.ravel()
    order = np.argsort(erythema)
    cumulative_weights = np.cumsum(weights[order], dtype=float)
    rank = np.searchsorted(cumulative_weights, cumulative_weights[-1] * BASELINE_PERCENTILE / 100)
    return float(erythema[order[rank]])


def _compute_weights(skin: Skin, level: FloatArray, mark_mask: Mask) -> FloatArray:
    is_bare = skin.bare_mask[MM_GRID]
    weights = compute_ramp(level - compute_median(level[is_bare]), *SHADOW_LEVEL_RAMP)
    weights[~skin.image.core_mask[MM_GRID]] *= PERIPHERY_WEIGHT
    is_clipped = skin.image.rgb[MM_GRID][..., 0] >= CLIPPED_RED_SRGB_LEVEL
    weights[skin.hair_mask[MM_GRID] | mark_mask[MM_GRID] | is_clipped] = 0
    return np.asarray(np.maximum(weights, MIN_WEIGHT) * is_bare)


def _fit_light_color(
    skin: Skin, erythema: FloatArray, level: FloatArray, weights: FloatArray
) -> FloatArray:
    """Return the part of `erythema` that follows shadow, or a second lamp on one side."""
    rows, columns = (np.arange(length, dtype=np.float32) for length in level.shape)
    down = skin.image.down_direction
    sideways = columns * down.imag - rows[:, np.newaxis] * down.real
    is_left, is_right = (skin.image.coarse_zone_masks[cheek] for cheek in CHEEKS)
    weights = np.where(is_left | is_right, CHEEK_FIT_WEIGHT * weights, weights)
    root_weights = np.sqrt(weights[SAMPLE_GRID])
    *predictors, target = (
        (values[SAMPLE_GRID] * root_weights).ravel()
        for values in (level, sideways, np.ones_like(level), erythema)
    )
    level_gain, sideways_gain, offset = np.linalg.lstsq(np.transpose(predictors), target)[0]
    return np.asarray(level_gain * level + sideways_gain * sideways + offset)
