"""Estimates the color of a face's matte skin, which reflection and pigment are measured from."""

import math
from collections.abc import Iterable
from typing import NamedTuple

import numpy as np

from stipple.analysis.appearance.skin_image import SkinImage
from stipple.photos.arrays import FloatArray

# The drop in log R, G and B per unit of contrast.
MELANIN_ABSORBANCE = np.array([0.69, 0.93, 1.13])
HEMOGLOBIN_ABSORBANCE = np.array([0.2, 1.0, 0.85])

MATTE_SHARE = 0.25
MAX_BLUE_RATIO = 0.6
"""Of the palest skin. A face that is bluer than this is taken to be under blue light."""
TYPICAL_ERYTHEMA = 0.2
"""A face whose mean differs from this is taken to be under green or magenta light."""


class SkinColor(NamedTuple):
    gains: FloatArray
    """The gains of R, G and B that remove the light's color cast."""
    matte_rgb: FloatArray
    """Calm skin without reflection or cast, scaled so that red is 1."""

    @property
    def blue_ratio(self) -> float:
        return float(self.matte_rgb[2])


def estimate_skin_color(images: Iterable[SkinImage]) -> SkinColor:
    colors = np.vstack([image.sample_colors() for image in images])
    erythema = compute_erythema(colors)
    green_gain = math.exp((erythema.mean() - TYPICAL_ERYTHEMA) / 2)
    # A flush saturates the skin, beside which calm skin would seem to have reflection.
    flush = (erythema - np.median(erythema)).clip(0)
    red, green, blue = average_matte_colors(colors * np.exp(np.outer(flush, HEMOGLOBIN_ABSORBANCE)))
    red_gain = math.sqrt(max(blue / red / MAX_BLUE_RATIO, 1))
    gains = np.array([red_gain, green_gain, 1 / red_gain])
    return SkinColor(gains, gains * (red, green, blue) / (red_gain * red))


def average_matte_colors(colors: FloatArray) -> FloatArray:
    """Return the mean of the most saturated of (n, 3) `colors`, which have the least reflection."""
    indices = np.argsort(colors[:, 2] / colors[:, 0])[: math.ceil(MATTE_SHARE * len(colors))]
    return np.asarray(colors[indices].mean(axis=0))


def compute_erythema(colors: FloatArray) -> FloatArray:
    """Return log(R * B / G^2) of linear RGB `colors`.

    Hemoglobin absorbs green more than red and blue, which raises the index. Melanin, shading and
    color temperature change log R, G and B in about equal steps, which leaves it as it is.
    """
    return np.asarray(np.log(colors) @ (1, -2, 1))
