"""Filters that the appearance metrics share."""

from functools import cache, reduce

import cv2
import numpy as np

from stipple.photos.arrays import ByteImage, FloatArray

FIXED_POINT_SCALE = 3000
"""Morphology is faster on 16-bit integers, which hold values from -10 to 10 at this scale."""


def compute_blob_depth(image: FloatArray, max_width_px: int) -> FloatArray:
    """Return how far each pixel lies below its surroundings in the least contrasting direction.

    Only a compact dark area narrower than `max_width_px` has depth. A wrinkle, a hair or the edge
    of a shadow has none, because it does not end in one of the four directions.
    """
    levels = (image * FIXED_POINT_SCALE).astype(np.int16)
    flat = levels - compute_local_mean(levels, max_width_px)
    lines = _create_lines(max_width_px)
    closings = (cv2.morphologyEx(flat, cv2.MORPH_CLOSE, line) for line in lines)
    depth: FloatArray = (reduce(np.minimum, closings) - flat) / np.float32(FIXED_POINT_SCALE)
    return depth


def compute_local_mean(image: FloatArray, width_px: int) -> FloatArray:
    return cv2.blur(image, (width_px, width_px))


def compute_local_max(image: FloatArray, width_px: int) -> FloatArray:
    return cv2.dilate(image, np.ones((width_px, width_px), np.uint8))


def compute_ramp(values: FloatArray, start: float, end: float) -> FloatArray:
    """Return 0 up to `start`, rising linearly to 1 at `end`.

    Unlike a threshold, a ramp lets no borderline mark flip a score between two photos.
    """
    ramp: FloatArray = (values - start) * (1 / (end - start))
    return ramp.clip(0, 1, out=ramp)


@cache
def _create_lines(length: int) -> list[ByteImage]:
    row = np.ones((1, length), np.uint8)
    diagonal = np.eye(round(length / 2**0.5) | 1, dtype=np.uint8)
    return [row, row.T.copy(), diagonal, diagonal[::-1].copy()]
