"""What the measurement of one metric returns, before it is scored."""

from dataclasses import dataclass
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import (
    EPSILON,
    compute_flat_indices,
    compute_local_mean,
    compute_weighted_mean,
    sample_map,
)
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray, Mask

CELL_WIDTH_MM = 7
"""The window around a cell of the zone map, which is a little wider than the cell."""
RIM_RADIUS_RATIO = 2
"""A mark still darkens the blurred photo at this multiple of its radius."""
CHEEKS = (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
OTHER_CHEEK_WEIGHT = 0.3
"""Side light changes the cheeks in opposite ways. Below 0.5, a real difference keeps its sign."""


class Marks(NamedTuple):
    centers: FloatArray
    """(n, 2) in pixels of the color image."""
    radii_mm: FloatArray
    weights: FloatArray
    """What each mark adds to the measurement."""

    def select(self, selection: Mask | IntArray) -> "Marks":
        return Marks(*(field[selection] for field in self))

    def draw_mask(self, shape: tuple[int, ...]) -> Mask:
        """Cover each mark with its blurred rim."""
        mask = np.zeros(shape, np.uint8)
        radii = np.ceil(RIM_RADIUS_RATIO * self.radii_mm * PIXELS_PER_MM).astype(int).tolist()
        for center, radius in zip(self.centers.round().astype(int).tolist(), radii, strict=True):
            cv2.circle(mask, center, radius, (1,), cv2.FILLED)
        return mask.view(bool)


NO_MARKS = Marks(np.empty((0, 2)), np.empty(0), np.empty(0))


@dataclass(frozen=True)
class Measurement:
    zone_values: dict[Zone, float]
    """For each visible zone, in the metric's own unit."""
    local_values: FloatArray
    """The same quantity around each point of `MM_GRID`, or NaN where it is not measured."""
    marks: Marks = NO_MARKS
    """Those that the eye can find in the photo."""


def concatenate_marks(groups: list[Marks]) -> Marks:
    return Marks(*map(np.concatenate, zip(*groups, strict=True)))


def sum_by_zone(skin: Skin, values: FloatArray) -> dict[Zone, float]:
    """Sum a map on `MM_GRID` over each visible zone."""
    masks = skin.image.coarse_zone_masks
    return {zone: float(values[masks[zone]].sum()) for zone in skin.visible_zones}


def average_by_zone(skin: Skin, values: FloatArray, weights: FloatArray) -> dict[Zone, float]:
    totals = sum_by_zone(skin, weights)
    sums = sum_by_zone(skin, values * weights)
    return {zone: sums[zone] / (totals[zone] + EPSILON) for zone in sums}


def average_locally(values: FloatArray, weights: FloatArray) -> FloatArray:
    return np.where(weights > 0, compute_weighted_mean(values, weights, CELL_WIDTH_MM), np.nan)


def measure_marks(
    skin: Skin, marks: Marks, searched_mask: Mask, *, area_exponent: float, min_weight: float
) -> Measurement:
    """Divide the marks' total weight by the searched area in mm² to the `area_exponent`.

    Marks under `min_weight` count too, but are not listed.
    """
    is_searched = searched_mask[MM_GRID].copy()
    areas = sum_by_zone(skin, is_searched)
    labels = sample_map(skin.image.zone_labels, marks.centers)
    listed_marks = marks.select(marks.weights >= min_weight)
    weight_map = np.zeros(is_searched.shape, np.float32)
    indices = compute_flat_indices(listed_marks.centers / PIXELS_PER_MM, weight_map.shape)
    np.add.at(weight_map.ravel(), indices, listed_marks.weights)
    cell_area = CELL_WIDTH_MM**2
    local_values = compute_local_mean(weight_map, CELL_WIDTH_MM) * cell_area ** (1 - area_exponent)
    return Measurement(
        zone_values={
            zone: float(marks.weights[labels == ZONE_LABELS[zone]].sum() / area**area_exponent)
            for zone, area in areas.items()
        },
        local_values=np.where(is_searched, local_values, np.nan),
        marks=listed_marks,
    )


def blend_cheeks(zone_values: dict[Zone, float]) -> dict[Zone, float]:
    """Move each cheek toward the other, for a metric that is about symmetric on a face."""
    if not all(cheek in zone_values for cheek in CHEEKS):
        return zone_values
    left, right = (zone_values[cheek] + EPSILON for cheek in CHEEKS)
    gain = (right / left) ** OTHER_CHEEK_WEIGHT
    return zone_values | {Zone.LEFT_CHEEK: left * gain, Zone.RIGHT_CHEEK: right / gain}


def blend_with_face(
    zone_values: dict[Zone, float], face_value: float, face_weight: float
) -> dict[Zone, float]:
    """Return the weighted geometric mean of each zone's value and `face_value`."""
    face_factor = face_value**face_weight
    return {zone: face_factor * value ** (1 - face_weight) for zone, value in zone_values.items()}


def limit_bearded_chin(skin: Skin, zone_values: dict[Zone, float]) -> dict[Zone, float]:
    """Cap a bearded chin at the highest other zone, because its stray hairs are dark dots too."""
    other_values = [value for zone, value in zone_values.items() if zone is not Zone.CHIN]
    if Zone.CHIN not in zone_values or not other_values or not skin.has_beard:
        return zone_values
    return zone_values | {Zone.CHIN: min(zone_values[Zone.CHIN], max(other_values))}
