"""Tells an inflamed mark from a pigmented one by its hue."""

from typing import NamedTuple

import numpy as np

from stipple.analysis.appearance.blobs import Blobs, compute_ring_radii
from stipple.analysis.face_image import PIXELS_PER_MM
from stipple.analysis.imaging import blur_image, compute_ramp, sample_map, sample_rings
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray

HUE_WEIGHTS = np.array([-1, 3, -2])
"""On a mark's absorbances over its green one, they give 1.1 for blood and -0.2 for melanin."""
HUE_RANGE = (-1, 1.5)
"""A little wider than those two hues. Beyond it lies color noise."""
COLOR_SIGMA_MM = 0.6
"""Phones store color about this coarsely."""
MIN_ABSORBANCE = 0.03
"""Log contrast in green, about three 8-bit levels. The hue of a fainter mark is noise."""
HUE_RAMP = (0.0, 0.7)
"""Tuned: a mark's hue above the face's freckles."""
THRESHOLD_PER_TEXTURE = 7
MIN_DEPTH = 0.05
RING_SPREAD_WEIGHT = 0.7
"""Tuned: the depth, in log contrast, that texture, noise and creases can account for."""
FRECKLE_PRIOR_DEPTH = 3.0
MAX_FRECKLE_HUE = 0.5
"""Tuned. Once the excess depths add up to that, their mean hue is the pigment's, up to this."""


class Inflammation(NamedTuple):
    """One face's colors, by which each of its blobs is rated."""

    log_color: FloatArray
    """`Skin.log_color`, blurred by `COLOR_SIGMA_MM`."""
    freckle_hue: float

    def rate_blobs(self, blobs: Blobs) -> FloatArray:
        """Return 1 for each blob with the hue of blood, and 0 for one with the hue of freckles."""
        return compute_ramp(_measure_hues(self.log_color, blobs) - self.freckle_hue, *HUE_RAMP)


def map_inflammation(skin: Skin, blobs: Blobs) -> Inflammation:
    log_color = blur_image(skin.log_color, COLOR_SIGMA_MM * PIXELS_PER_MM / 2)
    clear_blobs = blobs.select(compute_excess_depths(blobs) > 0)
    hues, depths = _measure_hues(log_color, clear_blobs), compute_excess_depths(clear_blobs)
    mean_hue = hues @ depths / (depths.sum() + FRECKLE_PRIOR_DEPTH)
    return Inflammation(log_color, float(np.clip(mean_hue, 0, MAX_FRECKLE_HUE)))


def compute_excess_depths(blobs: Blobs) -> FloatArray:
    """Return each blob's depth beyond the one from which its hue can be trusted."""
    threshold = np.hypot(THRESHOLD_PER_TEXTURE * blobs.textures, MIN_DEPTH)
    return np.asarray((blobs.depths - RING_SPREAD_WEIGHT * blobs.ring_spreads - threshold).clip(0))


def _measure_hues(log_color: FloatArray, blobs: Blobs) -> FloatArray:
    """Return 0 for a blob that is not darker in green than its ring, as color noise is not."""
    centers = blobs.centers / 2 + 0.5
    rings = sample_rings(log_color, centers, compute_ring_radii(blobs.radii_mm) / 2)
    absorbances = (rings[0] + rings[1]).mean(axis=0) / 2 - sample_map(log_color, centers)
    green = absorbances[:, 1]
    hues = (absorbances @ HUE_WEIGHTS / green.clip(MIN_ABSORBANCE)).clip(*HUE_RANGE)
    return np.where(green > MIN_ABSORBANCE, hues, 0)
