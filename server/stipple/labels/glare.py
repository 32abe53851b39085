"""Detects a highlight that can hide the text beyond the end of a line."""

import cv2
import numpy as np

from stipple.labels.geometry import LineShape
from stipple.photos.arrays import ByteImage

# Levels of the darkest color channel, from 0 to 255.
MIN_GLARE_LEVEL = 240
MIN_GLARE_CONTRAST = 15


def is_followed_by_glare(image: ByteImage, shape: LineShape) -> bool:
    """Return whether the area after the horizontal `shape` is white, unlike its background."""
    end_level = _measure_level(image, shape, shape.right + shape.height)
    background_level = _measure_level(image, shape, shape.left + shape.height)
    return end_level >= max(MIN_GLARE_LEVEL, background_level + MIN_GLARE_CONTRAST)


def _measure_level(image: ByteImage, shape: LineShape, x: float) -> float:
    """Return the median level around `x` on the line. Ink covers under half of that area."""
    size = (round(2 * shape.height) + 1, round(shape.height) + 1)
    return float(np.median(cv2.getRectSubPix(image, size, (x, shape.get_y(x))).min(axis=2)))
