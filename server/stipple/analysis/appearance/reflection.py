"""Separates white surface reflection from the skin's own color."""

import cv2
import numpy as np

from stipple.analysis.arrays import FloatArray, Mask

MATTE_PERCENTILE = 25
MAX_BLUE_RATIO = 0.6


def estimate_reflection(linear_rgb: FloatArray, mask: Mask) -> FloatArray:
    red, _, blue = cv2.split(linear_rgb)
    ratios = blue[mask] / red[mask]
    is_matte = ratios <= np.percentile(ratios, MATTE_PERCENTILE)
    matte_ratio = float(np.median(ratios[is_matte]))
    by_color = (blue - matte_ratio * red) / (1 - min(matte_ratio, MAX_BLUE_RATIO))
    by_brightness = red - np.median(red[mask][is_matte])
    reflection: FloatArray = np.minimum(np.minimum(by_color, by_brightness), 0.9 * blue).clip(0)
    return reflection
