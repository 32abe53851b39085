"""Measures how well a photo renders fine detail, which no change of the skin can move."""

from collections.abc import Iterable

import numpy as np

from stipple.analysis.face_image import DetailPatch
from stipple.analysis.imaging import EPSILON, blur_image, compute_laplacian, reduce_image
from stipple.photos.arrays import FloatArray

PIXELS_PER_MM = 6
FINE_SIGMA_MM = 0.25
"""The scale of pores and of lashes."""
COARSE_SIGMA_MM = 0.8
"""Neither defocus within the gate's limit nor a phone's sharpening changes this scale much."""
TYPICAL_DETAIL_RATIO = 4.15
"""Of the median selfie."""


def measure_sharpness(eyes: Iterable[DetailPatch]) -> float:
    """Return the eyes' fine curvature over their coarse curvature, where a typical selfie has 1.

    Defocus and denoising lower it, and sharpening raises it. The eyes' own contrast cancels.
    """
    fine_curvature = coarse_curvature = EPSILON
    for eye in eyes:
        luma = reduce_image(eye.luma.astype(np.float32), PIXELS_PER_MM / eye.pixels_per_mm)
        fine_curvature += _measure_curvature(luma, FINE_SIGMA_MM)
        coarse_curvature += _measure_curvature(luma, COARSE_SIGMA_MM)
    return fine_curvature / coarse_curvature / TYPICAL_DETAIL_RATIO


def _measure_curvature(luma: FloatArray, sigma_mm: float) -> float:
    curvature = compute_laplacian(blur_image(luma, sigma_mm * PIXELS_PER_MM))
    return float(np.abs(curvature).mean() / luma.mean())
