"""Redness: how much more hemoglobin color a zone has than the calmest skin of the same face."""

from collections.abc import Mapping
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.appearance.filters import compute_local_mean, compute_ramp
from stipple.analysis.appearance.reflection import SkinLayers, compute_whiteness
from stipple.analysis.appearance.skin_color import (
    HEMOGLOBIN_ABSORBANCE,
    SkinColor,
    compute_erythema,
)
from stipple.analysis.appearance.skin_image import MM_GRID
from stipple.analysis.scoring import ScoreScale
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

REDNESS_SCALE = ScoreScale(midpoint=0.21, steepness=2.0)

WINDOW_MM = 31
"""Wider than the blocks in which JPEG quantizes color at the lowest accepted resolution."""
BASELINE_PERCENTILE = 60
MAX_WHITE_SHARE = 0.7
MIN_WEIGHT = 0.01
GRAYNESS_RAMP = (0.05, 0.25)
MIN_READABLE_SHARE = 0.8


class SkinSamples(NamedTuple):
    """One value for each mm² of a zone."""

    hemoglobin: FloatArray
    grayness: FloatArray


def measure_redness(
    skins: Mapping[Zone, SkinLayers], clear_weights: Mapping[Zone, FloatArray]
) -> dict[Zone, float]:
    """Return each zone's mean hemoglobin contrast above the face's baseline.

    The baseline is the face's own, because one photo cannot tell an evenly red face from red light.
    """
    samples = {zone: _sample_skin(skin, clear_weights[zone]) for zone, skin in skins.items()}
    hemoglobin = np.concatenate([zone_samples.hemoglobin for zone_samples in samples.values()])
    baseline = hemoglobin[hemoglobin <= np.percentile(hemoglobin, BASELINE_PERCENTILE)].mean()
    return {zone: _measure_excess(samples[zone], baseline) for zone in samples}


def _measure_excess(samples: SkinSamples, baseline: float) -> float:
    """Skip gray skin: under shine, skylight or beard shadow, its hue is not that of its blood."""
    weights = 1 - compute_ramp(samples.grayness, *GRAYNESS_RAMP)
    excess = (samples.hemoglobin - baseline).clip(0)
    return float(np.mean(excess * weights) / max(weights.mean(), MIN_READABLE_SHARE))


def _sample_skin(skin: SkinLayers, clear_weight: FloatArray) -> SkinSamples:
    weights = cv2.merge([clear_weight[MM_GRID].clip(MIN_WEIGHT)] * 3)
    sums = compute_local_mean(skin.image.linear_rgb[MM_GRID] * weights, WINDOW_MM)
    colors = (sums / compute_local_mean(weights, WINDOW_MM))[skin.image.mask[MM_GRID]]
    colors *= skin.color.gains
    red, _, blue = colors.T
    return SkinSamples(
        hemoglobin=_compute_matte_erythema(colors, skin.color) / _compute_sensitivity(skin.color),
        grayness=compute_whiteness(red, blue, skin.color.blue_ratio) / red,
    )


def _compute_matte_erythema(colors: FloatArray, skin_color: SkinColor) -> FloatArray:
    """Return the erythema index of (n, 3) `colors` without their white part."""
    whiteness = compute_whiteness(colors[:, 0], colors[:, 2], skin_color.blue_ratio)
    whiteness = np.minimum(whiteness, MAX_WHITE_SHARE * colors.min(axis=1))
    return compute_erythema(colors - whiteness[:, np.newaxis])


def _compute_sensitivity(skin_color: SkinColor) -> float:
    """Return the rise of that index per unit of hemoglobin, which is lower on pale skin."""
    contrasts = (0, REDNESS_SCALE.midpoint)
    colors = skin_color.matte_rgb * np.exp(-np.outer(contrasts, HEMOGLOBIN_ABSORBANCE))
    calm, flushed = _compute_matte_erythema(colors, skin_color)
    return float(flushed - calm) / REDNESS_SCALE.midpoint
