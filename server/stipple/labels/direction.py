"""Groups the lines of a preview by the direction in which they run."""

import math

import cv2
import numpy as np

from stipple.labels.geometry import LineShape, cut_sample
from stipple.labels.grouping import group_connected
from stipple.labels.ocr_models import OcrModels
from stipple.photos.arrays import ByteImage

# The direction of a shorter shape is unreliable: it may be a symbol, or a few merged lines.
MIN_WORD_CHARACTER_COUNT = 5
# A shorter shape is a single character.
MIN_CROSSWISE_CHARACTER_COUNT = 2.6
MAX_COVERED_FRACTION = 0.5
# In line heights.
MAX_GROUP_GAP = 8
MAX_CROSSWISE_GROUP_COUNT = 6
ORIENTATION_SAMPLE_COUNT = 3


def group_by_direction(shapes: list[LineShape]) -> list[list[LineShape]]:
    """Return the main text, then each group of lines printed across it, as on a pack's side."""
    axis = _find_axis(shapes)
    crosswise_shapes = [
        shape
        for shape in shapes
        if _are_crosswise(shape.angle, axis)
        and shape.character_count >= MIN_CROSSWISE_CHARACTER_COUNT
        and not _crosses_longer_lines(shape, shapes)
    ]
    main_shapes = [
        shape
        for shape in shapes
        if shape not in crosswise_shapes or shape.character_count < MIN_WORD_CHARACTER_COUNT
    ]
    crosswise_groups = group_connected(crosswise_shapes, _are_near)
    if len(crosswise_groups) > MAX_CROSSWISE_GROUP_COUNT:
        crosswise_groups = [crosswise_shapes]
    return [
        group for group in (main_shapes, *map(_reduce_merged_heights, crosswise_groups)) if group
    ]


def _are_crosswise(first_angle: float, second_angle: float) -> bool:
    """Return whether two axes, given in radians, are more than 45 degrees apart."""
    return math.cos(2 * (first_angle - second_angle)) < 0


def _crosses_longer_lines(shape: LineShape, shapes: list[LineShape]) -> bool:
    """Return whether `shape` is a column of the characters of other lines."""
    is_covered = np.zeros(len(shape.centerline), bool)
    for other in shapes:
        is_longer = other.character_count > shape.character_count
        if is_longer and _are_crosswise(other.angle, shape.angle):
            is_covered |= other.contains_points(shape.centerline)
    return bool(is_covered.mean() > MAX_COVERED_FRACTION)


def _are_near(first: LineShape, second: LineShape) -> bool:
    distances = np.linalg.norm(first.centerline[:, np.newaxis] - second.centerline, axis=2)
    return bool(distances.min() < MAX_GROUP_GAP * max(first.height, second.height))


def _reduce_merged_heights(group: list[LineShape]) -> list[LineShape]:
    """A lone shape may be several lines of smaller print, which need a more detailed view."""
    return [LineShape(group[0].centerline, group[0].height / 2)] if len(group) == 1 else group


def _find_axis(shapes: list[LineShape]) -> float:
    # Doubling the angles makes opposite directions add up instead of cancelling.
    vectors = (shape.character_count**2 * np.exp(2j * shape.angle) for shape in shapes)
    return float(np.angle(sum(vectors))) / 2


def find_reading_direction(models: OcrModels, image: ByteImage, shapes: list[LineShape]) -> float:
    """Read samples both ways along the lines' mean axis, and return the more legible angle."""
    axis = _find_axis(shapes)
    samples = sorted(
        shapes, key=lambda shape: shape.character_count * math.cos(shape.angle - axis) ** 2
    )[-ORIENTATION_SAMPLE_COUNT:]
    strips = [
        cut_sample(image, shape if math.cos(shape.angle - axis) > 0 else shape.reverse())
        for shape in samples
    ]
    rotated_strips = [cv2.rotate(strip, cv2.ROTATE_180) for strip in strips]
    legibility_scores = [
        len(recognition.text) * recognition.confidence**4
        for recognition in models.recognize_strips([*strips, *rotated_strips])
    ]
    is_forward = sum(legibility_scores[: len(strips)]) >= sum(legibility_scores[len(strips) :])
    return axis if is_forward else axis + math.pi
