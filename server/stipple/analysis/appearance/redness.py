"""Redness: how much more hemoglobin color a zone has than the calmest skin of the same face."""

from collections.abc import Mapping

import cv2
import numpy as np

from stipple.analysis.appearance.filters import compute_local_mean, compute_ramp
from stipple.analysis.appearance.reflection import compute_whiteness
from stipple.analysis.appearance.skin_image import PIXELS_PER_MM, SkinImage
from stipple.analysis.arrays import FloatArray
from stipple.analysis.scoring import ScoreScale
from stipple.analysis.types import Zone

REDNESS_SCALE = ScoreScale(midpoint=0.2, steepness=1.8)

WINDOW_MM = 17
"""Wider than the blocks in which JPEG quantizes color at the lowest accepted resolution."""
MATTE_PERCENTILE = 15
CALM_PERCENTILE = 45
MAX_WHITE_SHARE = 0.7
MIN_WEIGHT = 0.01
SHADED_LEVEL_RATIO = 0.6
GRAYNESS_RAMP = (0.05, 0.2)


def measure_redness(
    skins: Mapping[Zone, SkinImage], clear_weights: Mapping[Zone, FloatArray]
) -> dict[Zone, float]:
    """Return each zone's mean erythema index above the face's baseline.

    The baseline is the face's own, because one photo cannot tell an evenly red face from red light.
    """
    colors = {zone: _sample_colors(skin, clear_weights[zone]) for zone, skin in skins.items()}
    face_colors = np.vstack(list(colors.values()))
    matte_ratio = float(np.percentile(face_colors[:, 2] / face_colors[:, 0], MATTE_PERCENTILE))
    shaded_level = SHADED_LEVEL_RATIO * float(np.median(face_colors[:, 0]))
    erythema = _compute_erythema(face_colors, matte_ratio)
    baseline = erythema[erythema <= np.percentile(erythema, CALM_PERCENTILE)].mean()

    def measure_zone(zone_colors: FloatArray) -> float:
        excess = (_compute_erythema(zone_colors, matte_ratio) - baseline).clip(0)
        return float(np.mean(excess * (1 - _rate_grayness(zone_colors, matte_ratio, shaded_level))))

    return {zone: measure_zone(zone_colors) for zone, zone_colors in colors.items()}


def _sample_colors(skin: SkinImage, clear_weight: FloatArray) -> FloatArray:
    """Return the (n, 3) smoothed linear RGB of each mm² of skin."""
    weights = cv2.merge([clear_weight.clip(MIN_WEIGHT)] * 3)
    samples = np.s_[::PIXELS_PER_MM, ::PIXELS_PER_MM]
    sums = compute_local_mean(skin.linear_rgb[samples] * weights[samples], WINDOW_MM)
    colors: FloatArray = sums / compute_local_mean(weights[samples], WINDOW_MM)
    return np.asarray(colors[skin.mask[samples]])


def _compute_erythema(colors: FloatArray, matte_ratio: float) -> FloatArray:
    """Return log(R * B / G^2) of `colors` without their white part.

    Hemoglobin absorbs green more than red and blue, which raises the index. Melanin, shading and
    color temperature change log R, G and B in about equal steps, which leaves it as it is.
    """
    whiteness = compute_whiteness(colors[:, 0], colors[:, 2], matte_ratio)
    red, green, blue = colors.T - np.minimum(whiteness, MAX_WHITE_SHARE * colors.min(axis=1))
    erythema: FloatArray = np.log(red * blue / green**2)
    return erythema


def _rate_grayness(colors: FloatArray, matte_ratio: float, shaded_level: float) -> FloatArray:
    """Return 1 for skin that is pale without being bright.

    That is beard shadow or blue skylight, whose purple cast would pass for redness.
    """
    red, _, blue = colors.T
    unexplained = compute_whiteness(red, blue, matte_ratio) - (red - shaded_level).clip(0)
    return compute_ramp(unexplained / red, *GRAYNESS_RAMP)
