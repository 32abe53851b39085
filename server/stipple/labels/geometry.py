"""The shape of a curved line of text, and its resampling into a straight strip."""

import math
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from stipple.photos.arrays import ByteImage, FloatArray, Mask

STRIP_HEIGHT = 48
MAX_STRIP_WIDTH = 3200
SAMPLE_WIDTH = 256
# Enough to make condensed type legible before its width is known.
SAMPLE_STRETCH = 1.25
# The quantile of the character heights that is taken as the height of small print.
SMALL_PRINT_QUANTILE = 0.3
MIN_LINEAR_LINE_HEIGHT = 40
# Shapes measure from the corner of a pixel, and OpenCV from its center.
PIXEL_CENTER = 0.5


@dataclass(frozen=True, eq=False)
class LineShape:
    """A band of `height` pixels around `centerline`, whose (x, y) points are in reading order."""

    centerline: FloatArray
    height: float

    @cached_property
    def length(self) -> float:
        return float(_measure_arc_lengths(self.centerline)[-1])

    @cached_property
    def character_count(self) -> float:
        """An estimate, for type of ordinary width."""
        return 2 * self.length / self.height

    @cached_property
    def left(self) -> float:
        return float(self.centerline[0, 0])

    @cached_property
    def right(self) -> float:
        return float(self.centerline[-1, 0])

    @cached_property
    def angle(self) -> float:
        """Direction from the first point to the last, in radians clockwise from the x axis."""
        delta_x, delta_y = self.centerline[-1] - self.centerline[0]
        return float(np.arctan2(delta_y, delta_x))

    def get_y(self, x: float) -> float:
        """Return the centerline's y at `x`, or at the end that is nearest to `x`."""
        return float(np.interp(x, self.centerline[:, 0], self.centerline[:, 1]))

    def contains_points(self, points: FloatArray) -> Mask:
        x, y = rotate_points(points, -self.angle).T
        line_x, line_y = rotate_points(self.centerline, -self.angle).T
        offsets = y - np.interp(x, line_x, line_y, left=np.inf, right=np.inf)
        return np.asarray(np.abs(offsets) < self.height / 2)

    def measure_strip_width(self, stretch: float) -> int:
        return math.ceil(stretch * STRIP_HEIGHT * self.length / self.height)

    def measure_overlap(self, other: "LineShape") -> float:
        """Return the width that both shapes cover. A negative value is the gap between them."""
        return min(self.right, other.right) - max(self.left, other.left)

    def measure_offset(self, other: "LineShape") -> float:
        """Return how far `other` lies below this shape, where the two are nearest in x."""
        x = (max(self.left, other.left) + min(self.right, other.right)) / 2
        return other.get_y(x) - self.get_y(x)

    def scale(self, factor_x: float, factor_y: float) -> "LineShape":
        """With unequal factors, the height is right only for a horizontal line."""
        return LineShape(self.centerline * (factor_x, factor_y), self.height * factor_y)

    def rotate(self, angle: float) -> "LineShape":
        return LineShape(rotate_points(self.centerline, angle), self.height)

    def extend(self, distance: float) -> "LineShape":
        """Move each end outwards by `distance` pixels."""
        centerline = self.centerline.copy()
        steps = centerline[[0, -1]] - centerline[[1, -2]]
        centerline[[0, -1]] += distance * steps / np.linalg.norm(steps, axis=1, keepdims=True)
        return LineShape(centerline, self.height)

    def reverse(self) -> "LineShape":
        return LineShape(self.centerline[::-1], self.height)


def estimate_small_print_height(shapes: list[LineShape]) -> float:
    heights = [shape.height for shape in shapes]
    weights = [shape.character_count for shape in shapes]
    return float(np.quantile(heights, SMALL_PRINT_QUANTILE, weights=weights, method="inverted_cdf"))


def straighten_line(image: ByteImage, shape: LineShape, stretch: float) -> ByteImage:
    """Resample the band under `shape` into `STRIP_HEIGHT` rows, widened by the factor `stretch`."""
    arc_lengths = _measure_arc_lengths(shape.centerline)
    tangents = np.gradient(shape.centerline, arc_lengths, axis=0)
    width = min(shape.measure_strip_width(stretch), MAX_STRIP_WIDTH)
    # Large print is sampled more densely than the strip and then averaged, to avoid aliasing.
    oversampling = max(round(shape.height / STRIP_HEIGHT), 1)
    positions = np.linspace(0, arc_lengths[-1], oversampling * width)
    x, y, tangent_x, tangent_y = (
        np.interp(positions, arc_lengths, values)
        for values in (*(shape.centerline.T - PIXEL_CENTER), *tangents.T)
    )
    offsets = np.linspace([-0.5], [0.5], oversampling * STRIP_HEIGHT) * shape.height
    strip = cv2.remap(
        image,
        (x - offsets * tangent_y).astype(np.float32),
        (y + offsets * tangent_x).astype(np.float32),
        choose_interpolation(shape.height),
        borderMode=cv2.BORDER_REPLICATE,
    )
    return cv2.resize(strip, (width, STRIP_HEIGHT), interpolation=cv2.INTER_AREA)


def choose_interpolation(line_height: float) -> int:
    """Linear interpolation is three times as fast as cubic, but blurs small print."""
    return cv2.INTER_LINEAR if line_height >= MIN_LINEAR_LINE_HEIGHT else cv2.INTER_CUBIC


def cut_sample(image: ByteImage, shape: LineShape) -> ByteImage:
    """Return the middle of the line's strip."""
    strip = straighten_line(image, shape, SAMPLE_STRETCH)
    start = max(strip.shape[1] - SAMPLE_WIDTH, 0) // 2
    return strip[:, start : start + SAMPLE_WIDTH]


def resize_image(image: ByteImage, scale_x: float, scale_y: float) -> ByteImage:
    """Halving, then interpolating, takes a fifth of the time of `INTER_AREA` at any factor."""
    size = (math.ceil(image.shape[1] * scale_x), math.ceil(image.shape[0] * scale_y))
    while image.shape[1] >= 2 * size[0] and image.shape[0] >= 2 * size[1]:
        image = cv2.resize(image, None, fx=0.5, fy=0.5, interpolation=cv2.INTER_AREA)
    return cv2.resize(
        image, size, interpolation=cv2.INTER_LINEAR if scale_x <= 1 else cv2.INTER_CUBIC
    )


def rotate_points(points: FloatArray, angle: float) -> FloatArray:
    cosine, sine = np.cos(angle), np.sin(angle)
    return np.asarray(points @ [[cosine, sine], [-sine, cosine]])


def _measure_arc_lengths(points: FloatArray) -> FloatArray:
    return np.concatenate(([0], np.cumsum(np.linalg.norm(np.diff(points, axis=0), axis=1))))
