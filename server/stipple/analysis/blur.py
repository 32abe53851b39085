"""Estimates a photo's blur from the edges of the eyes."""

import math
from collections.abc import Iterable

import cv2
import numpy as np

from stipple.analysis.face_image import DetailPatch
from stipple.analysis.imaging import blur_image
from stipple.photos.arrays import ByteImage, FloatArray

EDGE_PIXELS_PER_MM = 6.0
"""Samples the finer of `EDGE_SIGMAS_MM` at one pixel."""
EDGE_SIGMAS_MM = (0.17, 0.42)
"""One smoothing scale on each side of the gate's limit."""
EDGE_PIXEL_COUNT = 400
"""About the outline of both irises."""
LID_SOFTNESS_MM = 0.25
"""The apparent blur of an eyelid's edge in a sharp studio portrait."""
EDGE_DIRECTIONS = np.array([(1, 0), (1, 1), (0, 1), (-1, 1)], np.float32)


def measure_blur(eyes: Iterable[DetailPatch]) -> float:
    """Return the Gaussian sigma in mm of the eyes' sharpest edges, in the worst direction."""
    gradients = np.concatenate(
        [_compute_gradients(eye.luma, eye.pixels_per_mm) for eye in eyes], axis=2
    )
    estimates = []
    for direction in EDGE_DIRECTIONS:
        slopes = np.abs(direction @ gradients)
        fine_slopes, coarse_slopes = slopes
        estimates.append(_estimate_edge_blur(slopes, ranking=fine_slopes))
        # Under heavy blur the sharpest edges are noise, and only the strongest ones are real.
        estimates.append(_estimate_edge_blur(slopes, ranking=coarse_slopes) - LID_SOFTNESS_MM)
    return max(estimates)


def _estimate_edge_blur(slopes: FloatArray, ranking: FloatArray) -> float:
    """Return the blur of the pixels that are highest in `ranking`.

    A step edge's peak slope is proportional to `1 / hypot(blur, smoothing)`, so the ratio of the
    peaks at two smoothing scales gives the blur, whatever the edge's contrast.
    """
    is_edge = ranking >= np.partition(ranking, -EDGE_PIXEL_COUNT)[-EDGE_PIXEL_COUNT]
    fine_peak, coarse_peak = slopes @ is_edge + 1
    squared_ratio = max(fine_peak / coarse_peak, 1.001) ** 2
    fine_sigma, coarse_sigma = EDGE_SIGMAS_MM
    variance = (coarse_sigma**2 - squared_ratio * fine_sigma**2) / (squared_ratio - 1)
    return math.sqrt(max(variance, 0))


def _compute_gradients(luma: ByteImage, pixels_per_mm: float) -> FloatArray:
    """Return an array whose axes are the smoothing scale, x or y, and the pixel."""
    scale = EDGE_PIXELS_PER_MM / pixels_per_mm
    luma = cv2.resize(luma.astype(np.float32), None, None, scale, scale, cv2.INTER_CUBIC)
    images = (blur_image(luma, sigma * EDGE_PIXELS_PER_MM) for sigma in EDGE_SIGMAS_MM)
    gradients = [(cv2.Scharr(image, -1, 1, 0), cv2.Scharr(image, -1, 0, 1)) for image in images]
    return np.reshape(gradients, (2, 2, -1))
