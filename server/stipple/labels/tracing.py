"""Traces lines of text in the detector's probability map."""

from collections.abc import Iterator

import cv2
import numpy as np

from stipple.labels.geometry import LineShape, rotate_points
from stipple.photos.arrays import FloatArray, IntArray, Mask

TEXT_PROBABILITY_THRESHOLD = 0.3
MIN_PEAK_PROBABILITY = 0.4
MIN_REGION_AREA = 20
# The detector marks a line shrunk on each side by this multiple of its area over its perimeter.
UNCLIP_RATIO = 1.7
# The ends get a wider margin, which keeps a final comma or hyphen.
END_MARGIN_RATIO = 1.3
CENTERLINE_POINT_COUNT = 24
MAX_CURVE_DEGREE = 4
# A line gets one polynomial degree for each such multiple of its thickness in length.
LENGTH_PER_CURVE_DEGREE = 8
# Where a region is this many times as thick as its lines, two lines touch.
BRIDGE_THICKNESS_RATIO = 1.7
MIN_MERGED_RUNS_PER_COLUMN = 1.1


def trace_lines(probability_map: FloatArray) -> list[LineShape]:
    """Return one shape for each connected region of text, whatever its direction."""
    regions = _find_regions(probability_map > TEXT_PROBABILITY_THRESHOLD)
    return [_fit_shape(pixels, _find_major_axis(pixels)) for pixels in regions]


def trace_upright_lines(probability_map: FloatArray, line_height: float) -> list[LineShape]:
    """Return the horizontal lines, with touching lines separated and broken lines joined."""
    regions = [
        pixels
        for region in _find_regions(_mask_lines(probability_map, line_height))
        for pixels in _separate_touching_lines(region)
        if np.ptp(pixels[:, 0]) >= np.ptp(pixels[:, 1])
    ]
    lines: dict[LineShape, IntArray] = {}
    for pixels in sorted(regions, key=lambda pixels: pixels[:, 0].min()):
        shape = _fit_shape(pixels)
        if previous := next((line for line in lines if _is_continued_by(line, shape)), None):
            pixels = np.concatenate((lines.pop(previous), pixels))
            shape = _fit_shape(pixels)
        lines[shape] = pixels
    return list(lines)


def _mask_lines(probability_map: FloatArray, line_height: float) -> Mask:
    """Threshold relative to each line's own peak, which is low where lines are tightly set."""
    window = round(line_height / 2) | 1
    peaks = cv2.blur(cv2.dilate(probability_map, np.ones((window, 1), np.uint8)), (window, 1))
    return probability_map > TEXT_PROBABILITY_THRESHOLD * np.maximum(peaks, MIN_PEAK_PROBABILITY)


def _find_regions(mask: Mask) -> Iterator[IntArray]:
    """Yield the (x, y) pixels of each connected region."""
    _, labels, boxes, _ = cv2.connectedComponentsWithStats(mask.astype(np.uint8), connectivity=4)
    for label, (left, top, width, height, area) in enumerate(boxes[1:], start=1):
        if area >= MIN_REGION_AREA:
            rows, columns = np.nonzero(labels[top : top + height, left : left + width] == label)
            yield np.column_stack((columns + left, rows + top))


def _separate_touching_lines(pixels: IntArray) -> list[IntArray]:
    origin = pixels.min(axis=0) - 1
    columns, rows = (pixels - origin).T
    mask = np.zeros((rows.max() + 2, columns.max() + 2), np.uint8)
    mask[rows, columns] = 1
    vertical_run_count = np.count_nonzero(mask[1:] > mask[:-1])
    if vertical_run_count < MIN_MERGED_RUNS_PER_COLUMN * columns.max():
        return [pixels]
    bridge_thickness = round(BRIDGE_THICKNESS_RATIO * len(pixels) / vertical_run_count) | 1
    bridges = cv2.morphologyEx(mask, cv2.MORPH_OPEN, np.ones((bridge_thickness, 1), np.uint8))
    bridges = cv2.dilate(bridges, np.ones((1, bridge_thickness), np.uint8))
    return [part + origin for part in _find_regions(mask > bridges)]


def _is_continued_by(line: LineShape, fragment: LineShape) -> bool:
    height = max(line.height, fragment.height)
    return (
        line.measure_overlap(fragment) > -height / 2
        and abs(line.measure_offset(fragment)) < height / 3
    )


def _find_major_axis(pixels: IntArray) -> float:
    _, axes = np.linalg.eigh(np.cov(pixels.T))
    return float(np.arctan2(axes[1, 1], axes[0, 1]))


def _fit_shape(pixels: IntArray, angle: float = 0.0) -> LineShape:
    along, across = rotate_points(pixels + 0.5, -angle).T
    columns = (along - along.min()).astype(int)
    pixel_counts = np.bincount(columns)
    length = np.count_nonzero(pixel_counts)
    thickness = len(pixels) / length
    margin = UNCLIP_RATIO * len(pixels) / (2 * (length + thickness))
    degree = min(int(length / thickness / LENGTH_PER_CURVE_DEGREE + 0.5), MAX_CURVE_DEGREE)
    # A weighted fit to the columns' means equals a fit to all their pixels.
    means = np.bincount(columns, across) / np.maximum(pixel_counts, 1)
    curve = np.polynomial.Polynomial.fit(
        along.min() + np.arange(len(means)), means, degree, w=np.sqrt(pixel_counts)
    )
    start, end = along.min() - END_MARGIN_RATIO * margin, along.max() + END_MARGIN_RATIO * margin
    positions = np.linspace(start, end, CENTERLINE_POINT_COUNT)
    centerline = rotate_points(np.column_stack((positions, curve(positions))), angle)
    return LineShape(centerline, thickness + 2 * margin)
