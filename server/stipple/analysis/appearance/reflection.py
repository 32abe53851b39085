"""Separates white surface reflection from the skin's own color (the dichromatic model)."""

import math

import cv2
import numpy as np

from stipple.analysis.arrays import FloatArray, Mask

SAMPLE_STRIDE = 5
MATTE_SHARE = 0.25
MAX_MATTE_RATIO = 0.6
"""Bounds the estimate's gain under blue light, where skin is nearly gray."""
MAX_CORRECTED_SHARE = 0.7


def estimate_reflection(linear_rgb: FloatArray, mask: Mask) -> FloatArray:
    """Return the white light that each pixel has beyond the most saturated skin in `mask`.

    Reflection makes a pixel both paler and brighter. Shading does only the second, and a beard
    shadow only the first, so the smaller of the two estimates counts.
    """
    red, _, blue = cv2.split(linear_rgb)
    skin_red = red[mask][::SAMPLE_STRIDE]
    blue_ratios = blue[mask][::SAMPLE_STRIDE] / skin_red
    matte_indices = np.argsort(blue_ratios)[: math.ceil(MATTE_SHARE * len(blue_ratios))]
    matte_ratio = float(blue_ratios[matte_indices].mean())
    by_color = compute_whiteness(red, blue, matte_ratio)
    by_brightness = red - skin_red[matte_indices].mean()
    reflection: FloatArray = np.minimum(by_color, by_brightness).clip(0)
    return reflection


def compute_whiteness(red: FloatArray, blue: FloatArray, matte_ratio: float) -> FloatArray:
    """Return the white light whose removal would leave `blue / red` at `matte_ratio`."""
    whiteness: FloatArray = (blue - matte_ratio * red) / (1 - min(matte_ratio, MAX_MATTE_RATIO))
    return whiteness


def correct_dilution(contrast: FloatArray, reflection_share: FloatArray) -> FloatArray:
    """Return the contrast that pigment would have without the reflection on top of it."""
    corrected: FloatArray = contrast / (1 - np.minimum(reflection_share, MAX_CORRECTED_SHARE))
    return corrected
