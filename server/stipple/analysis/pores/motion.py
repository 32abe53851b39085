"""Estimates motion blur, which would make round pores look elongated.

An elongation is a complex number: its magnitude is 0 for no preferred direction, and its argument
is twice the angle of the long axis, so that elongations along one axis add up.
"""

from collections.abc import Iterable

import cv2
import numpy as np

from stipple.analysis.face_image import DetailPatch
from stipple.analysis.imaging import EPSILON, blur_image, dilate_mask, reduce_image
from stipple.analysis.pores.detection import Pores
from stipple.analysis.pores.relief import PIXELS_PER_MM, Relief
from stipple.photos.arrays import FloatArray

EYE_PIXELS_PER_MM = 5
EYE_SIGMAS_MM = (0.13, 0.27, 0.52)
"""They bound a band at the scale of pores, and one at twice that scale."""
STILL_EYE_ELONGATION_RATIO = 0.7
"""Fine over coarse elongation of the eyes in studio portraits."""
PORE_EXCLUSION_RADIUS_MM = 0.7


def estimate_motion(zones: Iterable[tuple[Relief, Pores]], eyes: Iterable[DetailPatch]) -> complex:
    """Return how much more elongated the face's fine detail is than its coarse detail.

    Lines, lashes and light elongate both scales alike, while a short motion smears only the fine
    one, and in the same direction everywhere.
    """
    skin_excess = np.mean([_measure_skin_excess(relief, pores) for relief, pores in zones])
    return complex(skin_excess + np.mean([_measure_eye_excess(eye) for eye in eyes]))


def _measure_skin_excess(relief: Relief, pores: Pores) -> complex:
    is_pore = np.zeros_like(relief.mask)
    is_pore[pores.centers[:, 1], pores.centers[:, 0]] = True
    is_between_pores = relief.mask & ~dilate_mask(is_pore, PORE_EXCLUSION_RADIUS_MM * PIXELS_PER_MM)
    weights = is_between_pores.astype(np.float32)
    coarse_curvature, _ = relief.coarse_curvatures
    fine_elongation = _measure_elongation(relief.fine_curvature, weights)
    return fine_elongation - _measure_elongation(coarse_curvature, weights)


def _measure_eye_excess(eye: DetailPatch) -> complex:
    luma = reduce_image(eye.luma.astype(np.float32), EYE_PIXELS_PER_MM / eye.pixels_per_mm)
    fine, medium, coarse = (blur_image(luma, sigma * EYE_PIXELS_PER_MM) for sigma in EYE_SIGMAS_MM)
    still_elongation = STILL_EYE_ELONGATION_RATIO * _measure_elongation(medium - coarse)
    return _measure_elongation(fine - medium) - still_elongation


def _measure_elongation(band: FloatArray, weights: FloatArray | float = 1) -> complex:
    """Return the normalized structure tensor of `band` over the pixels whose weight is 1."""
    x_gradient = (cv2.Scharr(band, -1, 1, 0) * weights).ravel()
    y_gradient = (cv2.Scharr(band, -1, 0, 1) * weights).ravel()
    xx, yy, xy = x_gradient @ x_gradient, y_gradient @ y_gradient, x_gradient @ y_gradient
    return complex(yy - xx, -2 * xy) / float(xx + yy + EPSILON)
