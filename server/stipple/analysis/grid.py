"""The hexagonal grid whose cells become the dots of the zone map."""

import math
from collections.abc import Mapping
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import PIXELS_PER_MM, FaceImage
from stipple.analysis.imaging import compute_flat_indices
from stipple.analysis.zones import ZONE_OUTLINES
from stipple.domain.measurements import GridCell
from stipple.domain.skin import Metric, Zone
from stipple.photos.arrays import FloatArray

CELL_PITCH_MM = 6.0
"""Sets the density of the app's dots: about 400 on a face."""
MIN_BORDER_DISTANCE_MM = 2.0
"""Keeps the app's dots inside its outlines."""


class ZoneGrid(NamedTuple):
    map_points: FloatArray
    """(n, 2) cell centers on the zone map."""
    outline_weights: FloatArray
    """(n, m): each cell's center as a weighted mean of the zone's m outline points."""


def sample_cells(
    zone: Zone, grid: ZoneGrid, image: FaceImage, local_scores: Mapping[Metric, FloatArray]
) -> tuple[GridCell, ...]:
    """Read each cell from maps at 1 px/mm. A cell under cover is left out."""
    map_points, outline_weights = grid
    centers = outline_weights @ image.get_zone_outline(zone) / PIXELS_PER_MM
    indices = compute_flat_indices(centers, image.coarse_zone_masks[zone].shape)
    cell_scores = np.column_stack([local_scores[metric].take(indices) for metric in Metric])
    is_missing = np.isnan(cell_scores)
    optional_scores = np.where(is_missing, 0, cell_scores).astype(int).astype(object)
    optional_scores[is_missing] = None
    rows = np.column_stack([map_points, optional_scores])[~is_missing.all(axis=1)]
    return tuple(GridCell(*row) for row in rows.tolist())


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
