"""Dark spots: freckles, moles and other pigment marks."""

import cv2
import numpy as np

from stipple.analysis.appearance.blobs import Blobs
from stipple.analysis.appearance.gloss import map_gloss
from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import (
    average_blocks,
    blur_image,
    close_image,
    compute_ramp,
    compute_weighted_mean,
    sample_map,
)
from stipple.analysis.measurement import Marks, Measurement, measure_marks
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

THRESHOLD_PER_TEXTURE = 6
THRESHOLD_PER_GRAIN = 1.3
RING_SPREAD_WEIGHT = 0.3
"""Tuned: the depth that texture, pores with noise, and creases can account for."""
CHIN_GRAIN_FACTOR = 1.3
"""Tuned. Shaved stubble and dimples mottle the chin."""
GRAIN_WINDOW_MM = 7
MAX_GRAIN_CONTRAST = 0.1
"""Keeps a mole from raising its own threshold."""
VISIBLE_DEPTH = 0.04
"""Fainter marks count less, so that clusters of pores do not add up to spots."""
LARGE_RADIUS_MM = 2.5
"""A small spot's radius is mostly blur and counts little. Beyond this, its size counts in full."""
INFLAMMATION_DISCOUNT = 0.95
"""A red mark is mostly a breakout, but hue is too noisy to rule pigment out."""
AREA_EXPONENT = 0.5
"""Tuned. A zone looks spotted by something between the count and the density of its spots."""
MAX_DOT_WIDTH_MM = 1
DOT_DEPTH_RAMP = (0.22, 0.4)
DOT_COUNT_RAMP = (5, 14)
"""A dot gains that much contrast within that width. A few are moles, and many are blackheads."""
MIN_LISTED_WEIGHT = 0.03
"""Fainter spots are hard to find in the photo, judged from overlays."""


def measure_dark_spots(skin: Skin, blobs: Blobs, inflammation: FloatArray) -> Measurement:
    """Return the spots' summed contrast times size, over the root of the zone's area."""
    grains = sample_map(_map_grain(skin), blobs.centers / PIXELS_PER_MM)
    grains[sample_map(skin.image.zone_labels, blobs.centers) == ZONE_LABELS[Zone.CHIN]] *= (
        CHIN_GRAIN_FACTOR
    )
    # At the scale of a large spot, texture is mostly the face's convex shape, which adds no depth.
    textures = blobs.textures * np.minimum(LARGE_RADIUS_MM / blobs.radii_mm, 1) ** 2
    thresholds = np.hypot(THRESHOLD_PER_TEXTURE * textures, THRESHOLD_PER_GRAIN * grains)
    depths = (blobs.depths - RING_SPREAD_WEIGHT * blobs.ring_spreads - thresholds).clip(0)
    depths *= compute_ramp(depths, 0, VISIBLE_DEPTH)
    sizes = np.sqrt(blobs.radii_mm) + (blobs.radii_mm / LARGE_RADIUS_MM) ** 3
    weights = depths * sizes * (1 - INFLAMMATION_DISCOUNT * inflammation)
    weights *= 1 - _rate_blackheads(skin, blobs)
    # A highlight hides pigment, and the gaps between its glints look like spots.
    weights *= 1 - sample_map(map_gloss(skin), blobs.centers / PIXELS_PER_MM)
    spots = Marks(blobs.centers, blobs.radii_mm, weights)
    return measure_marks(
        skin,
        spots.select(sample_map(skin.hairless_mask, blobs.centers)),
        skin.hairless_mask,
        area_exponent=AREA_EXPONENT,
        min_weight=MIN_LISTED_WEIGHT,
    )


def _rate_blackheads(skin: Skin, blobs: Blobs) -> FloatArray:
    dot_depths = close_image(skin.log_green, MAX_DOT_WIDTH_MM * PIXELS_PER_MM) - skin.log_green
    is_dot = compute_ramp(sample_map(dot_depths, blobs.centers), *DOT_DEPTH_RAMP)
    is_dot *= blobs.radii_mm < MAX_DOT_WIDTH_MM
    labels = sample_map(skin.image.zone_labels, blobs.centers)
    return np.asarray(is_dot * compute_ramp(np.bincount(labels, is_dot), *DOT_COUNT_RAMP)[labels])


def _map_grain(skin: Skin) -> FloatArray:
    """Return the mean contrast of detail that is finer than a spot, at 1 px/mm."""
    contrast = cv2.absdiff(skin.log_green, blur_image(skin.log_green, sigma=1))
    contrast = average_blocks(np.minimum(contrast, MAX_GRAIN_CONTRAST), PIXELS_PER_MM)
    weights = skin.bare_mask[MM_GRID].astype(np.float32)
    return compute_weighted_mean(contrast, weights, GRAIN_WINDOW_MM)
