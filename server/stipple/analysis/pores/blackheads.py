"""Blackheads: dots under 1 mm wide that are much darker than the relief around them."""

from collections.abc import Mapping
from dataclasses import replace

import numpy as np

from stipple.analysis import face_image
from stipple.analysis.imaging import EPSILON, compute_ramp, sample_map, sample_rings
from stipple.analysis.measurement import (
    Marks,
    Measurement,
    concatenate_marks,
    limit_bearded_chin,
    measure_marks,
)
from stipple.analysis.pores.detection import Pores
from stipple.analysis.pores.relief import PIXELS_PER_MM, Relief
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray

RADIUS_MM = 0.35
"""The drawn size of a blackhead."""
RIM_RADIUS_MM = 0.35
INNER_RADIUS_MM = 0.65
OUTER_RADIUS_MM = 1.3
"""A hair crosses the first ring. A blackhead ends at the second, and a freckle at the third."""
NOSE_THRESHOLD_PER_TEXTURE = 6
THRESHOLD_PER_TEXTURE = 14
"""Tuned on real noses. Elsewhere a dark dot is more often a pore, a hair or a small mole."""
MAX_THRESHOLD = 0.2
"""Tuned, in log contrast. Keeps dense blackheads from raising their own threshold."""
DEPTH_RAMP = (0.02, 0.2)
"""Tuned: the contrast beyond the threshold, over which a dot grows into a blackhead."""
SPECK_RADIUS_MM = 3
"""Tuned. Over a wider area, the glints of dark skin cancel its blackheads too."""
MIN_LISTED_WEIGHT = 0.15
MIN_CERTAIN_WEIGHT = 0.45
"""From the first weight a dot is drawn, and from the second it is no pore or spot."""


def measure_blackheads(
    skin: Skin, reliefs: Mapping[Zone, Relief], pores: Mapping[Zone, Pores]
) -> Measurement:
    """Return blackheads per mm². A faint dot counts as a part of one."""
    dots = {
        zone: _rate_pits(zone, relief, relief.fine_contrast, pores[zone].centers)
        for zone, relief in reliefs.items()
    }
    if Zone.NOSE in dots:
        dots[Zone.NOSE] = _subtract_specks(dots[Zone.NOSE], reliefs[Zone.NOSE], pores[Zone.NOSE])
    marks = concatenate_marks(list(dots.values()))
    core_mask = skin.hairless_mask & skin.image.core_mask
    result = measure_marks(skin, marks, core_mask, area_exponent=1, min_weight=MIN_LISTED_WEIGHT)
    return replace(result, zone_values=limit_bearded_chin(skin, result.zone_values))


def _rate_pits(zone: Zone, relief: Relief, contrast: FloatArray, centers: IntArray) -> Marks:
    """`contrast` is the relief's `fine_contrast`, or its negative for bright specks."""
    gain = NOSE_THRESHOLD_PER_TEXTURE if zone is Zone.NOSE else THRESHOLD_PER_TEXTURE
    inner_ring = _sample_diameters(contrast, centers, INNER_RADIUS_MM)
    depths = inner_ring.min(axis=0) - sample_map(contrast, centers)
    depths -= np.minimum(gain * sample_map(relief.fine_texture, centers), MAX_THRESHOLD)
    # The other rings only lower a depth, and few pits are deep enough to need them.
    is_deep = depths > DEPTH_RAMP[0]
    centers, depths, inner_ring = centers[is_deep], depths[is_deep], inner_ring[:, is_deep]
    outer_ring = _sample_diameters(contrast, centers, OUTER_RADIUS_MM)
    depths -= (outer_ring - inner_ring).mean(axis=0).clip(0)
    if zone is not Zone.NOSE:
        depths -= np.ptp(_sample_diameters(contrast, centers, RIM_RADIUS_MM), axis=0)
    return Marks(
        centers=relief.locate_points(centers),
        radii_mm=np.full(len(centers), RADIUS_MM),
        weights=compute_ramp(depths, *DEPTH_RAMP),
    )


def _sample_diameters(contrast: FloatArray, centers: IntArray, radius_mm: float) -> FloatArray:
    """Return (8, n): the mean of each diameter's two ends."""
    return np.asarray(sample_rings(contrast, centers, radius_mm * PIXELS_PER_MM).mean(axis=0))


def _subtract_specks(dots: Marks, relief: Relief, pores: Pores) -> Marks:
    """Lower the weights of the nose's `dots` by those of the bright specks around them.

    Noise and a broken highlight pass the nose's low threshold, but are as often bright as dark.
    """
    specks = _rate_pits(Zone.NOSE, relief, -relief.fine_contrast, pores.speck_centers)
    dot_sums, speck_sums = (_sum_nearby_weights(marks, dots.centers) for marks in (dots, specks))
    return dots._replace(weights=dots.weights * (1 - speck_sums / (dot_sums + EPSILON)).clip(0))


def _sum_nearby_weights(marks: Marks, centers: FloatArray) -> FloatArray:
    distances = np.linalg.norm(centers[:, np.newaxis] - marks.centers, axis=2)
    return np.asarray((distances < SPECK_RADIUS_MM * face_image.PIXELS_PER_MM) @ marks.weights)
