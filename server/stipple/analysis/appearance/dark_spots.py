"""Dark spots: freckles, moles and other pigment marks. Contrasts are in natural log units."""

import cv2
import numpy as np

from stipple.analysis.appearance.blobs import Blobs, rate_clearance
from stipple.analysis.appearance.pimple_network import sample_severities
from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import (
    average_blocks,
    blur_image,
    close_image,
    compute_local_mean,
    compute_percentile,
    compute_ramp,
    compute_weighted_mean,
    sample_map,
)
from stipple.analysis.measurement import Marks, Measurement, measure_marks
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

THRESHOLD_PER_TEXTURE = 6
THRESHOLD_PER_GRAIN = 1.2
RING_SPREAD_WEIGHT = 0.3
"""Tuned: the depth that texture, pores with noise, and creases can account for."""
CHIN_GRAIN_FACTOR = 2.5
"""Tuned. Shaved stubble and dimples mottle the chin."""
GRAIN_WINDOW_MM = 7
MAX_GRAIN_CONTRAST = 0.1
"""Tuned. The cap keeps a mole from raising its own threshold."""
THRESHOLD_PER_SPECKLE = 4
SPECKLE_CONTRAST_RANGE = (0.04, 0.14)
SPECKLE_WINDOW_MM = 11
"""Tuned. Speckle is dark detail in that range: stubble, and the gaps between glints."""
SATURATION_WINDOW_MM = 9
MATTE_PERCENTILE = 85
MAX_LOG_GAIN = 0.5
"""Tuned. Skin at that percentile of a face's red-to-blue ratios has no sheen, and a gain of 1."""
DEPTH_EXPONENT = 1.2
"""Tuned. Above 1, so that clusters of pores do not add up to a spot."""
LARGE_RADIUS_MM = 2.4
"""Tuned. A small spot's radius is mostly blur and does not count. This radius doubles a weight."""
PIMPLE_SEVERITY_RAMP = (0.15, 0.6)
PIMPLE_DISCOUNT = 0.95
"""Tuned. A mark of that severity is mostly a breakout, but pigment cannot be ruled out."""
AREA_EXPONENT = 0.75
"""Tuned. A zone looks spotted by something between the count and the density of its spots."""
MAX_DOT_WIDTH_MM = 1
DOT_DEPTH_RAMP = (0.25, 0.45)
DOT_COUNT_RAMP = (5, 14)
"""Tuned. A dot has that contrast within that width. A few are moles, and many are blackheads."""
BRIDGE_INDEX = 6
BRIDGE_DISTANCE_RAMP_MM = (20, 25)
"""The bridge and the nose pads of real glasses lie this near that vertex of the face mesh."""
WIRE_SPREAD_RAMP = (0.08, 0.16)
"""Tuned. The ring around a dark reflection in a wire crosses glints, and varies by 0.1 to 0.8."""
MIN_LISTED_WEIGHT = 0.015
"""An excess depth of 0.03. Fainter spots are hard to find in the photo, and count as pores."""


def measure_dark_spots(skin: Skin, blobs: Blobs, severity_map: FloatArray) -> Measurement:
    """Return the spots' summed contrast times size, over the zone's area to `AREA_EXPONENT`."""
    depths = blobs.depths - _compute_thresholds(skin, blobs)
    blobs, depths = blobs.select(depths > 0), depths[depths > 0]
    weights = (depths / _measure_contrast_gains(skin, blobs)) ** DEPTH_EXPONENT
    weights *= 1 + (blobs.radii_mm / LARGE_RADIUS_MM) ** 3
    weights *= blobs.rate_roundness() * rate_clearance(skin, blobs.centers)
    severities = sample_severities(severity_map, blobs.centers)
    weights *= 1 - PIMPLE_DISCOUNT * compute_ramp(severities, *PIMPLE_SEVERITY_RAMP)
    weights *= (1 - _rate_blackheads(skin, blobs)) * (1 - _rate_glasses(skin, blobs))
    return measure_marks(
        skin,
        Marks(blobs.centers, blobs.radii_mm, weights),
        skin.hairless_mask,
        area_exponent=AREA_EXPONENT,
        min_weight=MIN_LISTED_WEIGHT,
    )


def _compute_thresholds(skin: Skin, blobs: Blobs) -> FloatArray:
    """Return the depth that each blob's surroundings can account for."""
    detail = blur_image(skin.log_green, sigma=1)
    detail -= skin.log_green
    bare_weights = skin.bare_mask[MM_GRID].astype(np.float32)
    _, grain_map = cv2.threshold(np.abs(detail), MAX_GRAIN_CONTRAST, 0, cv2.THRESH_TRUNC)
    grains = _sample_local_means(grain_map, bare_weights, GRAIN_WINDOW_MM, blobs)
    is_on_chin = sample_map(skin.image.zone_labels, blobs.centers) == ZONE_LABELS[Zone.CHIN]
    grains[is_on_chin] *= CHIN_GRAIN_FACTOR
    speckle_map = detail.clip(*SPECKLE_CONTRAST_RANGE, out=detail)
    speckle_map -= SPECKLE_CONTRAST_RANGE[0]
    speckles = _sample_local_means(speckle_map, bare_weights, SPECKLE_WINDOW_MM, blobs)
    # At the scale of a large spot, texture is mostly the face's convex shape, which adds no depth.
    textures = blobs.textures * np.minimum(LARGE_RADIUS_MM / blobs.radii_mm, 1) ** 2
    return np.asarray(
        np.hypot(THRESHOLD_PER_TEXTURE * textures, THRESHOLD_PER_GRAIN * grains)
        + THRESHOLD_PER_SPECKLE * speckles * (blobs.radii_mm < MAX_DOT_WIDTH_MM)
        + RING_SPREAD_WEIGHT * blobs.ring_spreads
    )


def _sample_local_means(
    image: FloatArray, weights: FloatArray, width_mm: float, blobs: Blobs
) -> FloatArray:
    """Return the mean of `image` around each blob, with `weights` on `MM_GRID`."""
    means = compute_weighted_mean(average_blocks(image, PIXELS_PER_MM), weights, width_mm)
    return sample_map(means, blobs.centers / PIXELS_PER_MM)


def _measure_contrast_gains(skin: Skin, blobs: Blobs) -> FloatArray:
    """Return the factor by which the light at each blob scales contrast, within this face.

    Sheen dilutes a spot and the color of the skin alike, and a shadow deepens both.
    """
    red, _, blue = cv2.split(skin.coarse_log_rgb)
    saturation = compute_local_mean(red - blue, SATURATION_WINDOW_MM)
    is_core = skin.image.core_mask[MM_GRID] & skin.hairless_mask[MM_GRID]
    saturation -= compute_percentile(saturation[is_core], MATTE_PERCENTILE)
    log_gains = sample_map(saturation, blobs.centers / PIXELS_PER_MM)
    return np.asarray(np.exp(log_gains.clip(-MAX_LOG_GAIN, MAX_LOG_GAIN)))


def _rate_blackheads(skin: Skin, blobs: Blobs) -> FloatArray:
    if np.count_nonzero(blobs.radii_mm < MAX_DOT_WIDTH_MM) <= DOT_COUNT_RAMP[0]:
        return np.zeros_like(blobs.depths)
    without_dots = close_image(skin.log_green, MAX_DOT_WIDTH_MM * PIXELS_PER_MM)
    dot_depths = sample_map(without_dots, blobs.centers) - sample_map(skin.log_green, blobs.centers)
    is_dot = compute_ramp(dot_depths, *DOT_DEPTH_RAMP)
    is_dot *= blobs.radii_mm < MAX_DOT_WIDTH_MM
    labels = sample_map(skin.image.zone_labels, blobs.centers)
    return np.asarray(is_dot * compute_ramp(np.bincount(labels, is_dot), *DOT_COUNT_RAMP)[labels])


def _rate_glasses(skin: Skin, blobs: Blobs) -> FloatArray:
    """Return 1 for a blob on the bridge or a nose pad of glasses too thin to be masked as cover."""
    offsets_mm = (blobs.centers - skin.image.landmarks[BRIDGE_INDEX]) / PIXELS_PER_MM
    is_near = 1 - compute_ramp(np.linalg.norm(offsets_mm, axis=1), *BRIDGE_DISTANCE_RAMP_MM)
    return np.asarray(is_near * compute_ramp(blobs.ring_spreads, *WIRE_SPREAD_RAMP))
