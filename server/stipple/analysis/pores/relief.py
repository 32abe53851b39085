"""The fine relief of one zone's core, at one resolution for every camera."""

import math
from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from stipple.analysis import face_image
from stipple.analysis.face_image import ZONE_LABELS, DetailPatch
from stipple.analysis.imaging import (
    blur_image,
    compute_laplacian,
    compute_local_mean,
    trim_to_blocks,
)
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray, Mask

PIXELS_PER_MM = 6
FACE_IMAGE_SCALE = face_image.PIXELS_PER_MM / PIXELS_PER_MM
BASE_SIGMA_MM = 0.12
"""The blur that every photo is brought to, which prevents aliasing at that resolution."""
CAMERA_BLUR_VARIANCE_PX = 0.4
MIN_ADDED_VARIANCE_PX = 0.12
FINE_SIGMA_MM = 0.14
"""Added to the base, it matches a pore of 0.4 mm."""
TEXTURE_WINDOW_MM = 7
"""It holds about 20 pores."""


@dataclass(frozen=True)
class Relief:
    """Maps are at `PIXELS_PER_MM`."""

    patch: DetailPatch
    contrast: FloatArray
    mask: Mask
    """The hairless, unclipped core."""

    @property
    def area_mm2(self) -> float:
        return np.count_nonzero(self.mask) / PIXELS_PER_MM**2

    @cached_property
    def fine_contrast(self) -> FloatArray:
        return blur_image(self.contrast, FINE_SIGMA_MM * PIXELS_PER_MM)

    @cached_property
    def fine_curvature(self) -> FloatArray:
        """Positive in a pit, and negative on a glint."""
        return compute_laplacian(self.fine_contrast)

    @cached_property
    def fine_texture(self) -> FloatArray:
        """The local mean magnitude of `fine_curvature`."""
        return compute_local_mean(np.abs(self.fine_curvature), TEXTURE_WINDOW_MM * PIXELS_PER_MM)

    def locate_points(self, points: IntArray) -> FloatArray:
        """Convert (x, y) `points` to pixels of the color image."""
        return np.asarray(self.patch.origin + (points + 0.5) * FACE_IMAGE_SCALE - 0.5)


def create_relief(skin: Skin, zone: Zone) -> Relief:
    patch = skin.image.zone_patches[zone]
    added_variance = (BASE_SIGMA_MM * patch.pixels_per_mm) ** 2 - CAMERA_BLUR_VARIANCE_PX
    sigma = math.sqrt(max(added_variance, MIN_ADDED_VARIANCE_PX))
    scale = PIXELS_PER_MM / patch.pixels_per_mm
    luma = blur_image(patch.luma.astype(np.float32), sigma)
    luma = trim_to_blocks(
        cv2.resize(luma, None, None, scale, scale, cv2.INTER_CUBIC), PIXELS_PER_MM
    )
    mean_luma = compute_local_mean(luma, TEXTURE_WINDOW_MM * PIXELS_PER_MM)
    contrast = skin.lighting.convert_to_contrast(luma, mean_luma)
    transform = np.column_stack([FACE_IMAGE_SCALE * np.eye(2), patch.origin])
    flags = cv2.INTER_NEAREST | cv2.WARP_INVERSE_MAP
    labels = cv2.warpAffine(skin.core_labels, transform, contrast.shape[::-1], flags=flags)
    return Relief(patch, contrast, labels == ZONE_LABELS[zone])
