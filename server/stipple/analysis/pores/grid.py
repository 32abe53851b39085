"""The hexagonal grid whose cells become the dots of the zone map."""

import functools
import math
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.imaging import compute_flat_indices
from stipple.analysis.patch import ZonePatch
from stipple.analysis.pores.size import PIXELS_PER_MM, PoreDepthMap, score_mean_depth
from stipple.analysis.zones import ZONE_LANDMARK_INDICES, ZONE_OUTLINES
from stipple.domain.measurements import GridCell
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

CELL_PITCH_MM = 6.0
MIN_BORDER_DISTANCE_MM = 2.0
MIN_SKIN_SHARE = 0.3


class ZoneGrid(NamedTuple):
    map_points: FloatArray
    """(n, 2) cell centers on the zone map."""
    outline_weights: FloatArray
    """(n, m): each cell's center as a weighted mean of the zone's m outline points."""


def score_cells(zone: Zone, patch: ZonePatch, depth_map: PoreDepthMap) -> tuple[GridCell, ...]:
    """Score the skin around each cell. A cell that is mostly hair, frame or glare is left out."""
    centers = locate_cells(zone, patch.landmarks) * PIXELS_PER_MM / patch.pixels_per_mm
    pit_depth, speck_height, weight = depth_map
    indices = compute_flat_indices(centers, weight.shape)
    window = (round(CELL_PITCH_MM * PIXELS_PER_MM),) * 2
    maps = cv2.merge([np.sign(weight), weight, weight * pit_depth, weight * speck_height])
    cell_means = cv2.blur(maps, window).reshape(-1, 4)[indices]
    cells = zip(build_grid(zone).map_points.tolist(), cell_means.tolist(), strict=True)
    return tuple(
        GridCell(
            x, y, score_mean_depth(weighted_depth / mean_weight, weighted_height / mean_weight)
        )
        for (x, y), (skin_share, mean_weight, weighted_depth, weighted_height) in cells
        if skin_share >= MIN_SKIN_SHARE
    )


def locate_cells(zone: Zone, landmarks: FloatArray) -> FloatArray:
    """Return the (n, 2) centers of the cells of `zone`, in the coordinates of `landmarks`."""
    return np.asarray(build_grid(zone).outline_weights @ landmarks[ZONE_LANDMARK_INDICES[zone]])


@functools.cache
def build_grid(zone: Zone) -> ZoneGrid:
    outline = np.array(list(ZONE_OUTLINES[zone].values()), np.float32)
    row_pitch = CELL_PITCH_MM * math.sqrt(3) / 2
    max_index = math.ceil(np.abs(outline).max() / row_pitch)
    lattice = (
        ((column + row % 2 / 2) * CELL_PITCH_MM, round(row * row_pitch, 1))
        for row in range(-max_index, max_index + 1)
        for column in range(-max_index, max_index + 1)
    )
    map_points = np.array(
        [
            point
            for point in lattice
            if cv2.pointPolygonTest(outline, point, measureDist=True) >= MIN_BORDER_DISTANCE_MM
        ]
    )
    return ZoneGrid(map_points, _compute_mean_value_coordinates(map_points, outline))


def _compute_mean_value_coordinates(points: FloatArray, polygon: FloatArray) -> FloatArray:
    """Return barycentric coordinates generalized to any polygon (Floater's construction)."""
    offsets = (polygon - points[:, np.newaxis]) @ np.array([1, 1j])
    half_angle_tangents = np.tan(np.angle(np.roll(offsets, -1, axis=1) / offsets) / 2)
    weights = (half_angle_tangents + np.roll(half_angle_tangents, 1, axis=1)) / np.abs(offsets)
    return np.asarray(weights / weights.sum(axis=1, keepdims=True))
