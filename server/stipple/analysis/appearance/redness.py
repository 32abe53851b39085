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

WINDOW_MM = 21
"""Wider than the blocks in which JPEG quantizes color at the lowest accepted resolution."""
MATTE_PERCENTILE = 15
CALM_PERCENTILE = 45
MAX_WHITE_SHARE = 0.7
MIN_WEIGHT = 0.01
TYPICAL_ERYTHEMA = 0.2
GRAYNESS_RAMP = (0.1, 0.3)
MIN_READABLE_SHARE = 0.8


def measure_redness(
    skins: Mapping[Zone, SkinImage], clear_weights: Mapping[Zone, FloatArray]
) -> dict[Zone, float]:
    """Return each zone's mean erythema index above the face's baseline.

    The baseline is the face's own, because one photo cannot tell an evenly red face from red light.
    """
    colors = {zone: _sample_colors(skin, clear_weights[zone]) for zone, skin in skins.items()}
    face_colors = np.vstack(list(colors.values()))
    gains = _estimate_tint_gains(face_colors)
    matte_ratio = float(np.percentile(face_colors[:, 2] / face_colors[:, 0], MATTE_PERCENTILE))
    erythema = _compute_erythema(face_colors * gains, matte_ratio)
    baseline = erythema[erythema <= np.percentile(erythema, CALM_PERCENTILE)].mean()
    return {zone: _measure_excess(colors[zone] * gains, matte_ratio, baseline) for zone in colors}


def _measure_excess(colors: FloatArray, matte_ratio: float, baseline: float) -> float:
    """Skip gray skin: under shine, skylight or beard shadow, its hue is not that of its blood."""
    red, _, blue = colors.T
    weights = 1 - compute_ramp(compute_whiteness(red, blue, matte_ratio) / red, *GRAYNESS_RAMP)
    excess = (_compute_erythema(colors, matte_ratio) - baseline).clip(0)
    return float(np.mean(excess * weights) / max(weights.mean(), MIN_READABLE_SHARE))


def _sample_colors(skin: SkinImage, clear_weight: FloatArray) -> FloatArray:
    """Return the (n, 3) smoothed linear RGB of each mm² of skin."""
    weights = cv2.merge([clear_weight.clip(MIN_WEIGHT)] * 3)
    samples = np.s_[::PIXELS_PER_MM, ::PIXELS_PER_MM]
    sums = compute_local_mean(skin.linear_rgb[samples] * weights[samples], WINDOW_MM)
    colors: FloatArray = sums / compute_local_mean(weights[samples], WINDOW_MM)
    return np.asarray(colors[skin.mask[samples]])


def _estimate_tint_gains(face_colors: FloatArray) -> FloatArray:
    """Return the RGB gains that remove a green or magenta cast by giving the face a typical hue."""
    red, green, blue = face_colors.mean(axis=0)
    return np.array([1, np.sqrt(red * blue / np.exp(TYPICAL_ERYTHEMA)) / green, 1])


def _compute_erythema(colors: FloatArray, matte_ratio: float) -> FloatArray:
    """Return log(R * B / G^2) of `colors` without their white part.

    Hemoglobin absorbs green more than red and blue, which raises the index. Melanin, shading and
    color temperature change log R, G and B in about equal steps, which leaves it as it is.
    """
    whiteness = compute_whiteness(colors[:, 0], colors[:, 2], matte_ratio)
    red, green, blue = colors.T - np.minimum(whiteness, MAX_WHITE_SHARE * colors.min(axis=1))
    erythema: FloatArray = np.log(red * blue / green**2)
    return erythema
