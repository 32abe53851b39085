"""Finds compact dark areas, and ignores lines and edges."""

from functools import cache

import cv2
import numpy as np

from stipple.analysis.arrays import ByteImage, FloatArray


def compute_blob_depth(image: FloatArray, max_width_px: int) -> FloatArray:
    """Return how far each pixel lies below its surroundings in the least contrasting direction."""
    flat = image - cv2.blur(image, (max_width_px, max_width_px))
    closings = [
        cv2.morphologyEx(flat, cv2.MORPH_CLOSE, line, borderType=cv2.BORDER_REPLICATE)
        for line in _create_lines(max_width_px)
    ]
    depth: FloatArray = np.minimum.reduce(closings) - flat
    return depth


def compute_ramp(values: FloatArray, start: float, end: float) -> FloatArray:
    """Return a soft threshold: 0 at `start`, rising linearly to 1 at `end`."""
    return np.clip((values - start) / (end - start), 0, 1)


@cache
def _create_lines(length: int) -> list[ByteImage]:
    row = np.ones((1, length), np.uint8)
    diagonal = np.eye(round(length / 2**0.5) | 1, dtype=np.uint8)
    return [row, row.T.copy(), diagonal, diagonal[::-1].copy()]
