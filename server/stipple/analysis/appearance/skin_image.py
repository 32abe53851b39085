"""A zone at fixed resolutions, so that the camera's resolution sets no filter's scale."""

from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.appearance.filters import compute_local_mean
from stipple.analysis.imaging import BLACK_OFFSET, convert_to_linear, resize_mask
from stipple.analysis.patch import ZonePatch
from stipple.photos.arrays import ByteImage, FloatArray, Mask

PIXELS_PER_MM = 3
DETAIL_SCALE = 2
MARGIN_MM = 1.5
FEATHER_MM = 5.0
SMOOTHING_WINDOW_MM = 5.0
MM_GRID = np.s_[1::PIXELS_PER_MM, 1::PIXELS_PER_MM]
"""Selects one pixel per mm, so that a width in mm is also a width in pixels."""


@dataclass(frozen=True)
class SkinImage:
    """Every array except `detail_red` is at `PIXELS_PER_MM`."""

    source_pixels_per_mm: float
    quantization_step: float
    detail_red: ByteImage
    """The sRGB red channel at `DETAIL_SCALE` times that resolution."""
    mask: Mask
    weights: FloatArray
    """`mask` fading toward its border, so that a mark there does not flip in and out of a score."""
    linear_rgb: FloatArray
    smooth_rgb: FloatArray
    """`linear_rgb` averaged over a window that is wider than a glint."""

    def compute_mean(self, values: FloatArray) -> float:
        """Return the mean of a map over the zone's skin."""
        return float(np.vdot(values, self.weights) / self.weights.sum())

    def compute_area_mm2(self, coverage: FloatArray) -> float:
        """Return the area of skin that a map of values from 0 to 1 covers."""
        return float(np.vdot(coverage, self.weights) / PIXELS_PER_MM**2)

    def sample_colors(self) -> FloatArray:
        """Return (n, 3) values of `smooth_rgb` from all over the skin."""
        return np.asarray(self.smooth_rgb[MM_GRID][self.mask[MM_GRID]])


def create_skin_image(patch: ZonePatch) -> SkinImage:
    patch = patch.crop_to_skin(MARGIN_MM)
    scale = PIXELS_PER_MM / patch.pixels_per_mm
    height, width = (round(size * scale) for size in patch.skin_mask.shape)
    interpolation = cv2.INTER_CUBIC if DETAIL_SCALE * scale > 1 else cv2.INTER_LINEAR
    detail_size = (DETAIL_SCALE * width, DETAIL_SCALE * height)
    detail_rgb = cv2.resize(patch.rgb, detail_size, interpolation=interpolation)
    linear_rgb = cv2.pyrDown(convert_to_linear(detail_rgb)) + BLACK_OFFSET
    mask = resize_mask(patch.skin_mask, (height, width))
    border_distance = cv2.distanceTransform(mask.view(np.uint8), cv2.DIST_L2, cv2.DIST_MASK_3)
    return SkinImage(
        source_pixels_per_mm=patch.pixels_per_mm,
        quantization_step=patch.quantization_step,
        detail_red=cv2.extractChannel(detail_rgb, 0),
        mask=mask,
        weights=np.minimum(border_distance / (FEATHER_MM * PIXELS_PER_MM), 1),
        linear_rgb=linear_rgb,
        smooth_rgb=compute_local_mean(linear_rgb, get_window_px(SMOOTHING_WINDOW_MM)),
    )


def get_window_px(width_mm: float) -> int:
    """Return the odd pixel count that spans `width_mm`."""
    return round(width_mm * PIXELS_PER_MM) | 1
