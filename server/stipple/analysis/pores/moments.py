"""Averages the image moments of a zone's pores, because one pore is too noisy to classify.

Offsets are complex numbers, x + iy. A moment of angular order m turns by m times the pore's angle.
"""

from functools import lru_cache
from typing import NamedTuple

import cv2
import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from stipple.analysis.face_image import PIXELS_PER_MM, FaceImage
from stipple.analysis.imaging import EPSILON, compute_median, sample_map
from stipple.analysis.pores.detection import Pores, compute_reliability
from stipple.analysis.pores.relief import PIXELS_PER_MM as RELIEF_PIXELS_PER_MM
from stipple.analysis.pores.relief import Relief
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray, IntArray

MAX_TILT_DEGREES = 55
"""Beyond it, the foreshortening is too strong to correct."""
NORMAL_SMOOTHING_MM = 4
MIN_PORE_COUNT = 15
MAX_PORE_COUNT = 200
"""More pores no longer lower the error, which the light then decides."""
WINDOW_RADIUS_MM = 0.9
PORE_SIGMA_MM = 0.14
TAPER_SIGMA_MM = 0.125
WALL_SIGMA_MM = 0.3
"""The Gaussian window of each moment, tuned on composited pores."""
LINE_ELONGATION_RANGE = (0.5, 0.8)
"""A pore's weight falls over this range, where it turns into a hair or a wrinkle."""


class PoreMoments(NamedTuple):
    """The moments of the mean pore, relative to its depth."""

    elongation: complex
    """Order 2."""
    elongation_error: float
    """The standard error of `elongation`."""
    taper: complex
    """Order 3: one end is narrower than the other."""
    wall_shading: complex
    """Order 1: one wall is lit and the opposite one shaded."""
    foreshortening: complex
    """The elongation that the surface's tilt gives to a circle."""


def measure_moments(skin: Skin, relief: Relief, pores: Pores) -> PoreMoments | None:
    """Return None if fewer than `MIN_PORE_COUNT` pores face the camera."""
    if len(pores.centers) < MIN_PORE_COUNT:
        return None
    centers, saliences = pores.centers[:MAX_PORE_COUNT], pores.saliences[:MAX_PORE_COUNT]
    normals = _interpolate_normals(skin.image, relief.locate_points(centers))
    faces_camera = -normals[:, 2] >= np.cos(np.radians(MAX_TILT_DEGREES))
    if faces_camera.sum() < MIN_PORE_COUNT:
        return None
    normal_x, normal_y, normal_z = normals[faces_camera].T
    foreshortenings = -((normal_x + 1j * normal_y) ** 2) / (1 + normal_z**2)
    saliences = saliences[faces_camera]

    moments = _compute_moments(skin, relief, _locate_in_patch(relief, centers[faces_camera]))
    depths, wall_shadings, elongations, tapers = moments[0].real, *moments[1:]
    reliability = compute_reliability(saliences)
    reliability *= np.interp(np.abs(elongations / depths), LINE_ELONGATION_RANGE, (1, 0.01))
    # A deep mark, such as a blackhead or a hair, counts no more than the median pore.
    weights = reliability / np.maximum(depths, compute_median(np.abs(depths)))
    weights /= weights @ np.abs(depths)
    elongation = weights @ elongations
    residuals = weights * (elongations - elongation * depths)
    return PoreMoments(
        elongation=complex(elongation),
        elongation_error=float(np.linalg.norm(residuals) / np.sqrt(2)),
        taper=complex(weights @ tapers),
        wall_shading=complex(weights @ wall_shadings),
        foreshortening=complex(np.average(foreshortenings, weights=reliability)),
    )


def _interpolate_normals(image: FaceImage, points: FloatArray) -> FloatArray:
    margin = 3 * NORMAL_SMOOTHING_MM * PIXELS_PER_MM
    is_near = (image.landmarks > points.min(axis=0) - margin) & (
        image.landmarks < points.max(axis=0) + margin
    )
    indices = np.flatnonzero(is_near.all(axis=1))
    x_offsets = points[:, :1] - image.landmarks[indices, 0]
    y_offsets = points[:, 1:] - image.landmarks[indices, 1]
    proximity = 1 / (1 + (x_offsets**2 + y_offsets**2) / (NORMAL_SMOOTHING_MM * PIXELS_PER_MM) ** 2)
    normals = (proximity * proximity * proximity) @ image.landmark_normals[indices]
    return np.asarray(normals / np.linalg.norm(normals, axis=1, keepdims=True))


def _locate_in_patch(relief: Relief, peaks: IntArray) -> IntArray:
    """Return each peak's (x, y) pixel in the detail patch, refined by a parabola on each axis."""
    curvature = relief.fine_curvature
    before, peak, after = (
        sample_map(curvature, peaks[:, np.newaxis] + step * np.eye(2)) for step in (-1, 0, 1)
    )
    offsets = (after - before) / (2 * (2 * peak - before - after) + EPSILON)
    centers = peaks + 0.5 + offsets.clip(-0.49, 0.49)
    return np.asarray(centers * relief.patch.pixels_per_mm / RELIEF_PIXELS_PER_MM, int)


def _compute_moments(skin: Skin, relief: Relief, centers: IntArray) -> FloatArray:
    """Return (4, n) Gauss-Laguerre moments of angular orders 0 to 3."""
    luma, pixels_per_mm = relief.patch.luma, relief.patch.pixels_per_mm
    radius = round(WINDOW_RADIUS_MM * pixels_per_mm)
    kernels = _build_kernels(radius, pixels_per_mm)
    padded = cv2.copyMakeBorder(luma, radius, radius, radius, radius, cv2.BORDER_REFLECT)
    windows = sliding_window_view(padded, (2 * radius + 1,) * 2)[centers[:, 1], centers[:, 0]]
    darkness = -skin.lighting.convert_to_log(windows.reshape(len(centers), -1))
    real_parts, imaginary_parts = np.split(np.vstack([kernels.real, kernels.imag]) @ darkness.T, 2)
    return np.asarray(real_parts + 1j * imaginary_parts)


@lru_cache(maxsize=4)
def _build_kernels(radius: int, pixels_per_mm: float) -> FloatArray:
    """Return one kernel for each order. None responds to uniform or linearly shaded skin."""
    rows, columns = np.mgrid[-radius : radius + 1, -radius : radius + 1].reshape(2, -1)
    offsets_mm = (columns + 1j * rows) / pixels_per_mm
    squared_radii = np.abs(offsets_mm) ** 2

    def build_window(sigma_mm: float) -> FloatArray:
        return np.asarray(np.exp(-squared_radii / (2 * sigma_mm**2)))

    window = build_window(PORE_SIGMA_MM)
    depth = (np.average(squared_radii, weights=window) - squared_radii) * window / PORE_SIGMA_MM**2
    elongation = offsets_mm**2 * window / PORE_SIGMA_MM**2

    window = build_window(WALL_SIGMA_MM)
    wall_profile = squared_radii - np.average(squared_radii, weights=squared_radii * window)
    wall = wall_profile * offsets_mm * window / WALL_SIGMA_MM**3

    taper = offsets_mm**3 * build_window(TAPER_SIGMA_MM) / TAPER_SIGMA_MM**3
    return np.array([depth, wall, elongation, taper], np.complex64)
