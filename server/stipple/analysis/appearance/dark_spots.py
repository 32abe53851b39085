"""Dark spots: freckles, moles and other pigment marks."""

import cv2
import numpy as np

from stipple.analysis.appearance.blobs import Blobs
from stipple.analysis.face_image import PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import blur_image, compute_weighted_mean, sample_map
from stipple.analysis.measurement import Marks, Measurement, measure_marks
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask

THRESHOLD_PER_TEXTURE = 6
THRESHOLD_PER_GRAIN = 2
RING_SPREAD_WEIGHT = 0.3
"""Tuned: the depth that texture, pores with noise, and creases can account for."""
CHIN_GRAIN_FACTOR = 1.5
"""Tuned. Shaved stubble and dimples mottle the chin."""
GRAIN_WINDOW_MM = 7
MAX_GRAIN_CONTRAST = 0.08
"""Keeps a mole from raising its own threshold."""
INFLAMMATION_DISCOUNT = 0.8
"""A red mark is mostly a breakout, but hue is too noisy to rule pigment out."""
AREA_EXPONENT = 0.5
"""Tuned. A zone looks spotted by something between the count and the density of its spots."""
MIN_MOLE_RADIUS_MM = 0.9
MIN_LISTED_WEIGHT = 0.03


def measure_dark_spots(
    skin: Skin, blobs: Blobs, inflammation: FloatArray, blackhead_mask: Mask
) -> Measurement:
    """Return the spots' summed contrast times root radius, over the root of the zone's area."""
    grains = sample_map(_map_grain(skin), blobs.centers)
    grains[sample_map(skin.image.zone_labels, blobs.centers) == ZONE_LABELS[Zone.CHIN]] *= (
        CHIN_GRAIN_FACTOR
    )
    thresholds = np.hypot(THRESHOLD_PER_TEXTURE * blobs.textures, THRESHOLD_PER_GRAIN * grains)
    depths = (blobs.depths - RING_SPREAD_WEIGHT * blobs.ring_spreads - thresholds).clip(0)
    weights = depths * np.sqrt(blobs.radii_mm) * (1 - INFLAMMATION_DISCOUNT * inflammation)
    spots = Marks(blobs.centers, blobs.radii_mm, weights)
    is_blackhead = sample_map(blackhead_mask, blobs.centers) & (blobs.radii_mm < MIN_MOLE_RADIUS_MM)
    return measure_marks(
        skin,
        spots.select(sample_map(skin.hairless_mask, blobs.centers) & ~is_blackhead),
        skin.hairless_mask,
        area_exponent=AREA_EXPONENT,
        min_weight=MIN_LISTED_WEIGHT,
    )


def _map_grain(skin: Skin) -> FloatArray:
    """Return the mean contrast of detail that is finer than a spot."""
    green = cv2.extractChannel(skin.log_rgb, 1)
    contrast = np.minimum(cv2.absdiff(green, blur_image(green, sigma=1)), MAX_GRAIN_CONTRAST)
    weights = skin.bare_mask.astype(np.float32)
    return compute_weighted_mean(contrast, weights, GRAIN_WINDOW_MM * PIXELS_PER_MM)
