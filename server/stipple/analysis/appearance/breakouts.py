"""Breakouts: pimples, which a small network finds, and skin-colored bumps."""

from dataclasses import replace

import cv2
import numpy as np

from stipple.analysis.appearance.bumps import find_bumps
from stipple.analysis.appearance.inflammation import rate_freckles, rate_inflammation
from stipple.analysis.appearance.pimple_network import (
    CELL_CENTER_PX,
    CELL_GRID,
    CELL_SIZE_PX,
    sample_severities,
)
from stipple.analysis.face_image import PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import (
    blur_image,
    compute_ramp,
    find_peaks,
    measure_polygon_distances,
    sample_map,
    sample_rings,
)
from stipple.analysis.measurement import (
    NO_MARKS,
    Marks,
    Measurement,
    concatenate_marks,
    measure_marks,
)
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask

SEVERITY_RAMP = (0.3, 0.92)
"""Tuned. Lower peaks are mostly freckles and color noise. A composited 4 mm pimple gives 0.92."""
FULL_DEPTH = 0.35
"""Tuned, in log contrast of green. A shallower mark keeps only part of its severity."""
DEPTH_SIGMA_PX = 0.7
RING_RADIUS_PX = 5
"""At half the color image's resolution, the blur hides pores, and the ring clears a pimple."""
FRECKLE_DISCOUNT = 0.3
"""Of the severity. It is partial, because acne on dark skin is brown and dense too."""
EAR_BASE_INDICES = ([93, 132], [323, 361])
EAR_DISTANCE_RAMP_MM = (4, 8)
"""A red earlobe reaches this far past those vertices of the face mesh when landmarks are off."""
BORDER_REACH_MM = 3
"""A pimple's radius, plus the 1 mm by which a border moves between photos."""
RADIUS_RANGE_MM = (1.0, 1.7)
"""Of a faint and of a clear pimple. The second is also a clear pimple's weight."""
MIN_LISTED_WEIGHT = 0.15
"""In mm. Alone, it scores about 5. A fainter pimple counts, but is hard to find in the photo."""


def measure_breakouts(skin: Skin, severity_map: FloatArray) -> Measurement:
    """Return the sum of the pimples' weights in mm, so that one scores alike in every zone."""
    bumps = find_bumps(skin)
    # A raised red pimple is found twice, and counts once.
    overlaps = compute_ramp(sample_severities(severity_map, bumps.centers), *SEVERITY_RAMP)
    bumps = bumps._replace(weights=bumps.weights * (1 - overlaps) ** 2)
    marks = concatenate_marks([_find_pimples(skin, severity_map), bumps])
    result = measure_marks(
        skin, marks, skin.bare_mask, area_exponent=0, min_weight=MIN_LISTED_WEIGHT
    )
    return replace(result, zone_values=_sum_across_borders(skin, marks))


def _sum_across_borders(skin: Skin, marks: Marks) -> dict[Zone, float]:
    """Count a mark fully up to a zone's border and partly past it, because landmarks jitter."""
    labels = sample_rings(skin.image.zone_labels, marks.centers, BORDER_REACH_MM * PIXELS_PER_MM)
    half_counts = np.count_nonzero(labels, axis=(0, 1)).clip(1) / 2
    return {
        zone: float(
            marks.weights
            @ np.minimum((labels == ZONE_LABELS[zone]).sum(axis=(0, 1)) / half_counts, 1)
        )
        for zone in skin.visible_zones
    }


def _find_pimples(skin: Skin, severity_map: FloatArray) -> Marks:
    # Masking before the search lets a pimple on the edge count by its part inside.
    severity_map = severity_map * create_search_mask(skin)[CELL_GRID]
    cells = find_peaks(severity_map, 1, severity_map > SEVERITY_RAMP[0])
    if not len(cells):
        return NO_MARKS
    centers = cells * CELL_SIZE_PX + CELL_CENTER_PX
    severities = sample_map(severity_map, cells)
    inflammation = rate_inflammation(skin, centers)
    labels = sample_map(skin.image.zone_labels, centers)
    is_freckle = rate_freckles(labels, inflammation, weights=severities - SEVERITY_RAMP[0])
    # On smooth skin the network is sure of marks that the eye barely sees, so depth counts too.
    visibilities = np.sqrt(compute_ramp(_measure_depths(skin, centers), 0, FULL_DEPTH))
    severities = severities * visibilities * (1 - FRECKLE_DISCOUNT * is_freckle)
    certainties = compute_ramp(severities, *SEVERITY_RAMP)
    return Marks(
        centers=centers,
        radii_mm=np.interp(certainties, (0, 1), RADIUS_RANGE_MM),
        # The square keeps many doubtful marks from adding up to one certain pimple.
        weights=certainties**2 * RADIUS_RANGE_MM[1] * _rate_ear_clearance(skin, centers),
    )


def create_search_mask(skin: Skin) -> Mask:
    """Return the bare skin and the beard, between whose hairs a pimple shows."""
    labels = skin.image.zone_labels
    beard_mask = skin.hair_mask & (labels > 0) & (labels != ZONE_LABELS[Zone.FOREHEAD])
    return np.asarray(skin.bare_mask | beard_mask)


def _measure_depths(skin: Skin, centers: FloatArray) -> FloatArray:
    """Return the drop in log green from the ring around each mark to its darkest point."""
    green = blur_image(skin.half_log_green, DEPTH_SIGMA_PX)
    points = centers / 2 + 0.5
    ring_means = sample_rings(green, points, RING_RADIUS_PX).mean(axis=(0, 1))
    minima = sample_map(cv2.erode(green, np.ones((3, 3), np.uint8)), points)
    return np.asarray(ring_means - minima)


def _rate_ear_clearance(skin: Skin, centers: FloatArray) -> FloatArray:
    outlines = [skin.image.landmarks[indices] for indices in EAR_BASE_INDICES]
    distances = np.abs([measure_polygon_distances(outline, centers) for outline in outlines])
    return compute_ramp(distances.min(axis=0) / PIXELS_PER_MM, *EAR_DISTANCE_RAMP_MM)
