"""Filters that the appearance metrics share."""

from functools import cache, reduce

import cv2
import numpy as np

from stipple.analysis.arrays import ByteImage, FloatArray


def compute_blob_depth(image: FloatArray, max_width_px: int) -> FloatArray:
    """Return how far each pixel lies below its surroundings in the least contrasting direction.

    Only a compact dark area narrower than `max_width_px` has depth. A wrinkle, a hair or the edge
    of a shadow has none, because it does not end in one of the four directions.
    """
    flat = image - cv2.blur(image, (max_width_px, max_width_px))
    lines = _create_lines(max_width_px)
    closings = (cv2.morphologyEx(flat, cv2.MORPH_CLOSE, line) for line in lines)
    return cv2.subtract(reduce(cv2.min, closings), flat)


def compute_local_mean(image: FloatArray, width_px: int) -> FloatArray:
    """Return a mean with triangular weights, whose width at half height is `width_px`."""
    return cv2.blur(cv2.blur(image, (width_px, width_px)), (width_px, width_px))


def compute_local_max(image: FloatArray, diameter_px: int) -> FloatArray:
    return cv2.dilate(image, cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (diameter_px,) * 2))


def compute_ramp(values: FloatArray, start: float, end: float) -> FloatArray:
    """Return 0 up to `start`, rising linearly to 1 at `end`.

    Unlike a threshold, a ramp lets no borderline mark flip a score between two photos.
    """
    return np.clip((values - start) / (end - start), 0, 1)


@cache
def _create_lines(length: int) -> list[ByteImage]:
    row = np.ones((1, length), np.uint8)
    diagonal = np.eye(round(length / 2**0.5) | 1, dtype=np.uint8)
    return [row, row.T.copy(), diagonal, diagonal[::-1].copy()]
