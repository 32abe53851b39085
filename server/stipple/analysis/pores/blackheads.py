"""Blackheads: dots under 1 mm wide that are much darker than the relief around them."""

from collections.abc import Mapping

import numpy as np

from stipple.analysis.imaging import compute_ramp, find_peaks, sample_map, sample_rings
from stipple.analysis.measurement import Marks, Measurement, concatenate_marks, measure_marks
from stipple.analysis.pores.relief import MIN_SPACING_PX, PIXELS_PER_MM, Relief
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone

RADIUS_MM = 0.35
RING_RADII_MM = (0.65, 1.3)
"""A blackhead has ended at the inner ring. A freckle is still darker there than at the outer."""
MIN_CURVATURE = 0.012
"""Of a dot that reaches `DEPTH_RAMP`, in log luma per square pixel."""
FRECKLE_PENALTY = 1.0
THRESHOLD_PER_TEXTURE = 12
DEPTH_RAMP = (0.02, 0.2)
"""Tuned: the log contrast beyond the local relief's, over which a dot grows into a blackhead."""
EXTRA_DEPTHS = {
    Zone.FOREHEAD: 0.04,
    Zone.NOSE: 0,
    Zone.LEFT_CHEEK: 0.04,
    Zone.RIGHT_CHEEK: 0.04,
    Zone.CHIN: 0.08,
}
"""Needed where a dark dot is more often a hair or a small mole."""
MIN_LISTED_WEIGHT = 0.15


def measure_blackheads(skin: Skin, reliefs: Mapping[Zone, Relief]) -> Measurement:
    """Return blackheads per mm². A faint dot counts as a part of one."""
    marks = concatenate_marks([_find_dots(zone, relief) for zone, relief in reliefs.items()])
    core_mask = skin.hairless_mask & skin.image.core_mask
    return measure_marks(skin, marks, core_mask, area_exponent=1, min_weight=MIN_LISTED_WEIGHT)


def _find_dots(zone: Zone, relief: Relief) -> Marks:
    curvature = relief.fine_curvature
    centers = find_peaks(curvature, MIN_SPACING_PX, relief.mask & (curvature > MIN_CURVATURE))
    inner_ring, outer_ring = (
        sample_rings(relief.fine_luma, centers, radius_mm * PIXELS_PER_MM).mean(axis=0)
        for radius_mm in RING_RADII_MM
    )
    depths = inner_ring.min(axis=1) - sample_map(relief.fine_luma, centers)
    depths -= FRECKLE_PENALTY * (outer_ring - inner_ring).mean(axis=1).clip(0)
    depths -= THRESHOLD_PER_TEXTURE * sample_map(relief.compute_texture(np.abs(curvature)), centers)
    return Marks(
        centers=relief.locate_points(centers),
        radii_mm=np.full(len(centers), RADIUS_MM),
        weights=compute_ramp(depths - EXTRA_DEPTHS[zone], *DEPTH_RAMP),
    )
