"""Separates white surface reflection from the skin's own color (the dichromatic model)."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from stipple.analysis.appearance.channel import Channel
from stipple.analysis.appearance.skin_color import (
    MELANIN_ABSORBANCE,
    SkinColor,
    average_matte_colors,
)
from stipple.analysis.appearance.skin_image import SkinImage
from stipple.photos.arrays import FloatArray

BRIGHTNESS_WEIGHTS = (0, 1, 1)
"""Both melanin and hemoglobin have more contrast in green and blue than in red."""
MIN_PIGMENT_RESPONSE = 0.15
"""Bounds the gain of a channel in which a pigment barely shows."""
MAX_MATTE_REFLECTION_SHARE = 0.15
MAX_REFLECTION_SHARE = 0.8


@dataclass(frozen=True)
class SkinLayers:
    """A zone as colored diffuse light under white reflection. Both maps are smooth."""

    image: SkinImage
    color: SkinColor
    diffuse_red: FloatArray
    reflection_share: FloatArray
    """The reflection as a fraction of the green channel."""

    @cached_property
    def brightness(self) -> Channel:
        """Shows dark marks of any color, but also glints."""
        return self.mix_channel(BRIGHTNESS_WEIGHTS, MELANIN_ABSORBANCE)

    def mix_channel(
        self, weights: Sequence[float], absorbance: FloatArray, sigma_mm: float = Channel.sigma_mm
    ) -> Channel:
        """Return a weighted sum of R, G and B, scaled to the contrast of one pigment.

        The scale refers to the diffuse light alone, so a mark has the same contrast on any skin
        tone and under any reflection. If `weights` sum to 0, glints cancel as well.
        """
        balanced_weights = self.color.gains * weights
        response = float(np.dot(weights, self.color.matte_rgb * absorbance))
        mean_level = self.image.compute_mean(self.diffuse_red)
        return Channel(
            image=cv2.transform(self.image.linear_rgb, balanced_weights[np.newaxis] / mean_level),
            gain=mean_level / max(response, MIN_PIGMENT_RESPONSE) / self.diffuse_red,
            sigma_mm=sigma_mm,
        )


def separate_reflection(image: SkinImage, color: SkinColor) -> SkinLayers:
    """Take the smaller of two estimates, because reflection makes skin both paler and brighter.

    Shading does only the second, and a beard shadow only the first.
    """
    red, green, blue = cv2.split(cv2.transform(image.smooth_rgb, np.diag(color.gains)))
    matte_red = float(average_matte_colors(image.sample_colors() * color.gains)[0])
    whiteness = compute_whiteness(red, blue, color.blue_ratio)
    excess_brightness = red - (1 - MAX_MATTE_REFLECTION_SHARE) * matte_red
    max_reflection = MAX_REFLECTION_SHARE * np.minimum(red, green)
    reflection = np.minimum(whiteness, excess_brightness).clip(0, max_reflection)
    return SkinLayers(image, color, red - reflection, reflection / green)


def compute_whiteness(red: FloatArray, blue: FloatArray, blue_ratio: float) -> FloatArray:
    """Return the white light whose removal would leave `blue / red` at `blue_ratio`."""
    whiteness: FloatArray = (blue - blue_ratio * red) / (1 - blue_ratio)
    return whiteness
