"""Image operations that several measurements share. Sizes are in pixels."""

import math
from functools import lru_cache

import cv2
import numpy as np

from stipple.photos.arrays import ByteImage, FloatArray, IntArray, Mask
from stipple.photos.srgb import LINEAR_LEVELS

MM2_PER_CM2 = 100
EPSILON = 1e-6
"""Keeps a quotient finite."""
LAPLACIAN_KERNEL = np.array([(1, 0, 1), (0, -4, 0), (1, 0, 1)], np.float32) / 4
AXIAL_SADDLE_KERNEL = np.array([(0, -1, 0), (1, 0, 1), (0, -1, 0)], np.float32) / 2
DIAGONAL_SADDLE_KERNEL = np.array([(1, 0, -1), (0, 0, 0), (-1, 0, 1)], np.float32) / 4
"""In Sobel's second derivatives, they are (xx + yy) / 2, (xx - yy) / 2 and xy."""
RING_DIRECTIONS = np.exp(1j * np.pi * np.arange(8) / 8)[:, np.newaxis]


def convert_to_linear(srgb: ByteImage) -> FloatArray:
    """Return linear light from 0 to 1."""
    return cv2.LUT(srgb, LINEAR_LEVELS)


def blur_image(image: FloatArray, sigma: float) -> FloatArray:
    kernel = _build_gaussian_kernel(sigma)
    return cv2.sepFilter2D(image, -1, kernel, kernel)


@lru_cache
def _build_gaussian_kernel(sigma: float) -> FloatArray:
    return cv2.getGaussianKernel(2 * math.ceil(2.5 * sigma) + 1, sigma, cv2.CV_32F)


def compute_local_mean(image: FloatArray, width: float) -> FloatArray:
    """Return the mean over a square whose side is `width`, made odd."""
    return cv2.blur(image, (round(width) | 1,) * 2)


def compute_weighted_mean(image: FloatArray, weights: FloatArray, width: float) -> FloatArray:
    """Return `compute_local_mean` of the pixels that have weight."""
    total_weight = compute_local_mean(weights, width) + EPSILON
    return compute_local_mean(image * weights, width) / total_weight


def compute_ramp(values: FloatArray, start: float, end: float) -> FloatArray:
    """Return 0 at `start` and before it, and 1 at `end` and beyond it."""
    return np.clip((values - start) / (end - start), 0, 1)


def compute_percentile(values: FloatArray, percent: float) -> FloatArray:
    """Return `np.percentile` along the first axis. A vectorized sort is several times faster."""
    sorted_values = np.sort(values, axis=0)
    position = (len(values) - 1) * percent / 100
    lower, upper = sorted_values[math.floor(position)], sorted_values[math.ceil(position)]
    return np.asarray(lower + position % 1 * (upper - lower))


def compute_median(values: FloatArray) -> FloatArray:
    return compute_percentile(values, 50)


def close_image(image: FloatArray, width: float, height: float | None = None) -> FloatArray:
    """Fill the dark features that a rectangle, by default a square, does not fit into."""
    kernel = np.ones((round(height or width) | 1, round(width) | 1), np.uint8)
    return cv2.morphologyEx(image, cv2.MORPH_CLOSE, kernel)


def find_peaks(image: FloatArray, radius: int, mask: Mask) -> IntArray:
    """Return the (x, y) of the local maxima that lie in `mask`."""
    is_peak = image == cv2.dilate(image, np.ones((2 * radius + 1,) * 2, np.uint8))
    rows, columns = np.divmod(np.flatnonzero(is_peak & mask), image.shape[1])
    return np.column_stack([columns, rows])


def fill_polygon(shape: tuple[int, ...], points: FloatArray, margin: float = 0) -> Mask:
    mask = np.zeros(shape, np.uint8)
    polygons = [np.round(points).astype(np.int32)]
    cv2.fillPoly(mask, polygons, (1,))
    if margin:
        cv2.polylines(mask, polygons, isClosed=True, color=(1,), thickness=round(2 * margin))
    return mask.view(bool)


def measure_polygon_distances(polygon: FloatArray, points: FloatArray) -> FloatArray:
    """Return each (x, y)'s distance to the edge of `polygon`, which is negative inside it."""
    return -np.array(
        [cv2.pointPolygonTest(polygon, point, measureDist=True) for point in points.tolist()]
    )


def reduce_image(image: ByteImage, scale: float) -> ByteImage:
    return cv2.resize(image, None, None, scale, scale, cv2.INTER_AREA)


def dilate_mask(mask: Mask, radius: float) -> Mask:
    disk = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * round(radius) + 1,) * 2)
    return cv2.dilate(mask.view(np.uint8), disk).view(bool)


def compute_curvatures(image: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return half the sum and half the difference of the Hessian's eigenvalues.

    The first minus the second is positive only in a dark pit, and not on a line or an edge.
    """
    axial = cv2.filter2D(image, -1, AXIAL_SADDLE_KERNEL)
    diagonal = cv2.filter2D(image, -1, DIAGONAL_SADDLE_KERNEL)
    # The last bit of `cv2.magnitude` depends on memory alignment, so its peaks are not repeatable.
    return compute_laplacian(image), np.sqrt(np.square(axial) + np.square(diagonal))


def compute_laplacian(image: FloatArray) -> FloatArray:
    """Return half the Laplacian, in half the time of `cv2.Laplacian`."""
    return cv2.filter2D(image, -1, LAPLACIAN_KERNEL)


def compute_flat_indices(points: FloatArray, shape: tuple[int, ...]) -> IntArray:
    """Return the index of the pixel that holds each (x, y) of `points`, or of the nearest one."""
    pixels = points.astype(int)
    return np.asarray(np.ravel_multi_index((pixels[..., 1], pixels[..., 0]), shape, mode="clip"))


def sample_map(image: FloatArray, points: FloatArray) -> FloatArray:
    """Return the pixel that holds each (x, y) of `points`."""
    pixels = image.reshape(-1, *image.shape[2:])
    return pixels.take(compute_flat_indices(points, image.shape[:2]), axis=0)


def sample_rings(image: FloatArray, centers: FloatArray, radii: FloatArray | float) -> FloatArray:
    """Return (2, 8, n, ...): the two ends of eight diameters, for each of n `centers`."""
    offsets = (radii * RING_DIRECTIONS).round()
    index_offsets = (offsets.real + offsets.imag * image.shape[1]).astype(int)
    center_indices = compute_flat_indices(centers, image.shape[:2])
    indices = center_indices + np.array([index_offsets, -index_offsets])
    return np.asarray(image.reshape(-1, *image.shape[2:]).take(indices, axis=0, mode="clip"))


def trim_to_blocks(image: FloatArray, size: int) -> FloatArray:
    """Crop the bottom and the right of `image` to multiples of `size`."""
    height, width = (length - length % size for length in image.shape[:2])
    return image[:height, :width].copy()


def average_blocks(image: FloatArray, size: int) -> FloatArray:
    return reduce_image(image, 1 / size)


def enlarge_image(image: FloatArray, factor: int) -> FloatArray:
    return cv2.resize(image, None, None, factor, factor, cv2.INTER_LINEAR)
