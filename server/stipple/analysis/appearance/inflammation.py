"""Tells an inflamed mark from a pigmented one by its hue."""

import numpy as np

from stipple.analysis.imaging import compute_ramp, sample_rings
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray, IntArray

RING_RADII_PX = (1, 5)
"""At half the color image's resolution, they lie inside a mark and outside it."""
HUE_WEIGHTS = np.array([-1, 3, -2])
"""On a mark's absorbances over its green one, they give 1.1 for blood and -0.2 for melanin."""
MIN_ABSORBANCE = 0.03
"""Log contrast in green, about three 8-bit levels. The hue of a fainter mark is noise."""
HUE_RAMP = (0.4, 0.9)
"""From the hue of a reddish freckle to nearly that of blood."""
NEIGHBOR_WEIGHT_RAMP = (0, 0.5)
"""The summed weights of a zone's other brown marks. About five faint ones reach the end."""


def rate_inflammation(skin: Skin, centers: FloatArray) -> FloatArray:
    """Return 1 for each mark with the hue of blood, and 0 for one with the hue of freckles."""
    inner, outer = (
        sample_rings(skin.log_color, centers / 2 + 0.5, radius).mean(axis=(0, 1))
        for radius in RING_RADII_PX
    )
    absorbances = outer - inner
    hues = absorbances @ HUE_WEIGHTS / absorbances[:, 1].clip(MIN_ABSORBANCE)
    return compute_ramp(hues, *HUE_RAMP)


def rate_freckles(
    zone_labels: IntArray, inflammation: FloatArray, weights: FloatArray
) -> FloatArray:
    """Return 1 for each brown mark among other brown ones, and 0 for a red or a single one."""
    brown_weights = (1 - inflammation) * weights
    neighbor_weights = np.bincount(zone_labels, brown_weights)[zone_labels] - brown_weights
    return np.asarray((1 - inflammation) * compute_ramp(neighbor_weights, *NEIGHBOR_WEIGHT_RAMP))
