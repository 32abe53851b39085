"""The shape of a curved line of text, and its resampling into a straight strip."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.photos.arrays import ByteImage, FloatArray

STRIP_HEIGHT = 48
MAX_STRIP_WIDTH = 3200
SAMPLE_WIDTH = 256
# Enough to make condensed type legible before its width is known.
SAMPLE_STRETCH = 1.25
# The quantile of the character heights that is taken as the height of small print.
SMALL_PRINT_QUANTILE = 0.3


@dataclass(frozen=True, eq=False)
class LineShape:
    """A band of `height` pixels around `centerline`, whose (x, y) points are in reading order."""

    centerline: FloatArray
    height: float

    @property
    def length(self) -> float:
        return float(_measure_arc_lengths(self.centerline)[-1])

    @property
    def character_count(self) -> float:
        """An estimate, for type of ordinary width."""
        return 2 * self.length / self.height

    @property
    def left(self) -> float:
        return float(self.centerline[0, 0])

    @property
    def right(self) -> float:
        return float(self.centerline[-1, 0])

    @property
    def angle(self) -> float:
        """Direction from the first point to the last, in radians clockwise from the x axis."""
        delta_x, delta_y = self.centerline[-1] - self.centerline[0]
        return float(np.arctan2(delta_y, delta_x))

    def get_y(self, x: float) -> float:
        """Return the centerline's y at `x`, or at the end that is nearest to `x`."""
        return float(np.interp(x, self.centerline[:, 0], self.centerline[:, 1]))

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
    positions = np.arange(0, arc_lengths[-1])
    x, y, tangent_x, tangent_y = (
        np.interp(positions, arc_lengths, values) for values in (*shape.centerline.T, *tangents.T)
    )
    offsets = np.arange(-shape.height / 2, shape.height / 2)[:, np.newaxis]
    strip = cv2.remap(
        image,
        (x - offsets * tangent_y).astype(np.float32),
        (y + offsets * tangent_x).astype(np.float32),
        cv2.INTER_CUBIC,
        borderMode=cv2.BORDER_REPLICATE,
    )
    interpolation = cv2.INTER_AREA if shape.height > STRIP_HEIGHT else cv2.INTER_CUBIC
    size = (min(shape.measure_strip_width(stretch), MAX_STRIP_WIDTH), STRIP_HEIGHT)
    return cv2.resize(strip, size, interpolation=interpolation)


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
