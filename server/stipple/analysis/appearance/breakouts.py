"""Breakouts: pimples, found by their red color or by their raised shape."""

import numpy as np

from stipple.analysis.appearance.blobs import Blobs
from stipple.analysis.appearance.bumps import find_bumps
from stipple.analysis.imaging import compute_ramp
from stipple.analysis.measurement import Marks, Measurement, concatenate_marks, measure_marks
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray

HUE_WEIGHTS = np.array([-1, 3, -2])
"""On a mark's absorbances over its green one, they give 1.1 for blood and -0.2 for melanin."""
HUE_RAMP = (0.15, 0.8)
"""Tuned."""
FRECKLE_PRIOR_DEPTH = 3.0
MAX_FRECKLE_HUE = 0.5
"""Once a face's marks add up to that depth, their mean hue is its pigment's, up to this."""
MIN_RADIUS_MM = 0.9
MIN_DEPTH = 0.05
THRESHOLD_PER_TEXTURE = 10
RING_SPREAD_WEIGHT = 0.7
"""Tuned: the depth that noise, texture and creases can account for."""
FULL_EXCESS_DEPTH = 0.1
"""A pimple counts in full from this depth on, so that faint red on dark skin counts too."""
MIN_LISTED_WEIGHT = 0.05


def rate_inflammation(blobs: Blobs) -> FloatArray:
    """Return 1 for each blob with the hue of blood, and 0 for one with the hue of freckles."""
    hues = (blobs.absorbances @ HUE_WEIGHTS / blobs.absorbances[:, 1]).clip(-1, 1.5)
    depths = _compute_excess_depths(blobs)
    freckle_hue = np.clip(hues @ depths / (depths.sum() + FRECKLE_PRIOR_DEPTH), 0, MAX_FRECKLE_HUE)
    return compute_ramp(hues - freckle_hue, *HUE_RAMP)


def measure_breakouts(skin: Skin, blobs: Blobs, inflammation: FloatArray) -> Measurement:
    """Return the sum of the pimples' radii in mm, so that one scores alike in every zone."""
    certainties = inflammation * compute_ramp(_compute_excess_depths(blobs), 0, FULL_EXCESS_DEPTH)
    pimples = Marks(blobs.centers, blobs.radii_mm, certainties * blobs.radii_mm)
    marks = concatenate_marks([pimples.select(blobs.radii_mm >= MIN_RADIUS_MM), find_bumps(skin)])
    return measure_marks(skin, marks, skin.bare_mask, area_exponent=0, min_weight=MIN_LISTED_WEIGHT)


def _compute_excess_depths(blobs: Blobs) -> FloatArray:
    threshold = np.hypot(THRESHOLD_PER_TEXTURE * blobs.textures, MIN_DEPTH)
    return np.asarray((blobs.depths - RING_SPREAD_WEIGHT * blobs.ring_spreads - threshold).clip(0))
