"""Image operations that several measurements share."""

import math
from functools import lru_cache

import cv2
import numpy as np

from stipple.photos.arrays import ByteImage, FloatArray, IntArray, Mask
from stipple.photos.srgb import LINEAR_LEVELS

BLACK_OFFSET = 0.002
"""Stops a logarithm or a ratio from amplifying noise in near-black pixels."""
LOG_LEVELS = np.log(LINEAR_LEVELS + BLACK_OFFSET)
CAMERA_BLUR_VARIANCE_PX = 0.5
MM2_PER_CM2 = 100


def convert_to_linear(srgb: ByteImage) -> FloatArray:
    """Return linear light from 0 to 1."""
    return cv2.LUT(srgb, LINEAR_LEVELS)


def convert_to_log(srgb: ByteImage) -> FloatArray:
    """Return the natural logarithm of linear light, whose differences ignore exposure."""
    return cv2.LUT(srgb, LOG_LEVELS)


def compute_log_luminance(rgb: ByteImage) -> FloatArray:
    return convert_to_log(cv2.cvtColor(rgb, cv2.COLOR_RGB2GRAY))


def blur_image(image: FloatArray, sigma: float) -> FloatArray:
    """Return a Gaussian blur with `sigma` in pixels."""
    kernel = _build_gaussian_kernel(sigma)
    return cv2.sepFilter2D(image, -1, kernel, kernel)


def compute_added_blur_mm(total_sigma_mm: float, pixels_per_mm: float) -> float:
    """Return the sigma that raises a camera's own blur to `total_sigma_mm`, or 0 if none does."""
    return math.sqrt(max(total_sigma_mm**2 - CAMERA_BLUR_VARIANCE_PX / pixels_per_mm**2, 0))


@lru_cache
def _build_gaussian_kernel(sigma: float) -> FloatArray:
    return cv2.getGaussianKernel(2 * math.ceil(2.3 * sigma) + 1, sigma, cv2.CV_32F)


def fill_polygon(shape: tuple[int, ...], points: FloatArray) -> Mask:
    mask = np.zeros(shape, np.uint8)
    cv2.fillPoly(mask, [np.round(points).astype(np.int32)], (1,))
    return mask.view(bool)


def reduce_image(image: ByteImage, scale: float) -> ByteImage:
    """Return `image` reduced by area averaging. Halving first takes OpenCV's fast path."""
    while scale <= 0.5:
        image = cv2.resize(image, None, None, 0.5, 0.5, cv2.INTER_AREA)
        scale *= 2
    return image if scale == 1 else cv2.resize(image, None, None, scale, scale, cv2.INTER_AREA)


def resize_mask(mask: Mask, shape: tuple[int, ...]) -> Mask:
    resized = cv2.resize(mask.view(np.uint8), shape[::-1], interpolation=cv2.INTER_NEAREST_EXACT)
    return resized.view(bool)


def dilate_mask(mask: Mask, radius: float) -> Mask:
    offsets = np.arange(-round(radius), round(radius) + 1)
    disk = np.hypot.outer(offsets, offsets) <= round(radius)
    return cv2.dilate(mask.view(np.uint8), disk.view(np.uint8)).view(bool)


def compute_flat_indices(points: FloatArray, shape: tuple[int, ...]) -> IntArray:
    """Return the index of the pixel that holds each (x, y) of `points`, or of the nearest one."""
    columns, rows = points.astype(int).T
    return np.asarray(np.ravel_multi_index((rows, columns), shape, mode="clip"))
