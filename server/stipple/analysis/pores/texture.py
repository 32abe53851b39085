"""Measures the direction of the texture between pores, and from it motion blur.

An elongation is a complex number: its magnitude is 0 for no preferred direction, and its argument
is twice the angle of the long axis, so that elongations along one axis add up.
"""

from collections.abc import Iterable
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.imaging import (
    blur_image,
    compute_flat_indices,
    dilate_mask,
    reduce_image,
    resize_mask,
)
from stipple.analysis.patch import ZonePatch
from stipple.photos.arrays import FloatArray, IntArray

PIXELS_PER_MM = 5.0
BAND_SIGMAS_MM = (0.13, 0.27, 0.52)
PORE_EXCLUSION_RADIUS_MM = 0.6
ENERGY_WINDOW_PX = (31, 31)
PURE_TEXTURE_ENERGY_RATIO = 0.75
SHARE_EXPONENT = 8
STILL_EYE_ELONGATION_RATIO = 0.7
"""Fine over coarse elongation of an eye without motion."""


class Texture(NamedTuple):
    fine: complex
    """At the scale of pores."""
    coarse: complex
    """At twice that scale."""
    energy_ratio: float
    """Fine energy between the pores over that of all skin."""

    @property
    def share(self) -> float:
        """From 0, where pores stand out, to 1, where they are no darker than the texture."""
        return min(self.energy_ratio / PURE_TEXTURE_ENERGY_RATIO, 1) ** SHARE_EXPONENT


def measure_skin_texture(
    patch: ZonePatch, log_luminance: FloatArray, pore_centers: IntArray
) -> Texture:
    scale = PIXELS_PER_MM / patch.pixels_per_mm
    luminance = reduce_image(log_luminance, scale)
    skin_mask = resize_mask(patch.skin_mask, luminance.shape)
    is_pore = np.zeros_like(skin_mask)
    is_pore.put(compute_flat_indices((pore_centers + 0.5) * scale, is_pore.shape), True)
    is_near_pore = dilate_mask(is_pore, PORE_EXCLUSION_RADIUS_MM * PIXELS_PER_MM)
    texture_weights = (skin_mask & ~is_near_pore).astype(np.float32)
    fine_band, coarse_band = _split_bands(luminance)
    energy = fine_band * fine_band + 1e-9
    # Relative to its neighborhood, so that one highlight does not stand for the whole zone.
    energy /= cv2.blur(energy, ENERGY_WINDOW_PX)
    texture_energy, skin_energy = (
        float(np.vdot(energy, weights) / max(weights.sum(), 1))
        for weights in (texture_weights, skin_mask.astype(np.float32))
    )
    return Texture(
        fine=_measure_elongation(fine_band, texture_weights),
        coarse=_measure_elongation(coarse_band, texture_weights),
        energy_ratio=texture_energy / skin_energy,
    )


def estimate_motion(textures: Iterable[Texture], eyes: Iterable[ZonePatch]) -> complex:
    """Return how much more elongated the face's fine detail is than its coarse detail.

    Lines, lashes and light elongate both scales alike, while a short motion smears only the fine
    one, and in the same direction everywhere. A motion of 0.5 mm gives a magnitude near 0.25.
    """
    skin_excess = np.mean([texture.fine - texture.coarse for texture in textures])
    return complex(skin_excess + np.mean([_measure_eye_excess(eye) for eye in eyes]))


def _measure_eye_excess(eye: ZonePatch) -> complex:
    luma = reduce_image(eye.luma.astype(np.float32), PIXELS_PER_MM / eye.pixels_per_mm)
    fine, coarse = (_measure_elongation(band) for band in _split_bands(luma))
    return fine - STILL_EYE_ELONGATION_RATIO * coarse


def _split_bands(image: FloatArray) -> tuple[FloatArray, FloatArray]:
    fine, medium, coarse = (blur_image(image, sigma * PIXELS_PER_MM) for sigma in BAND_SIGMAS_MM)
    return fine - medium, medium - coarse


def _measure_elongation(band: FloatArray, weights: FloatArray | float = 1) -> complex:
    """Return the normalized structure tensor of `band` over the pixels whose weight is 1."""
    x_gradient = (cv2.Scharr(band, -1, 1, 0) * weights).ravel()
    y_gradient = (cv2.Scharr(band, -1, 0, 1) * weights).ravel()
    xx, yy, xy = x_gradient @ x_gradient, y_gradient @ y_gradient, x_gradient @ y_gradient
    return complex(yy - xx, -2 * xy) / float(xx + yy + 1e-9)
