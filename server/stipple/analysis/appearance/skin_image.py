"""A zone at fixed resolutions, with the maps that several metrics use.

Contrast and depth are differences of natural logarithms of linear light throughout this package,
so they ignore exposure, white balance and the skin's overall pigment.
"""

from collections.abc import Sequence
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.appearance.filters import (
    compute_blob_depth,
    compute_local_max,
    compute_local_mean,
    compute_ramp,
)
from stipple.analysis.appearance.reflection import estimate_reflection
from stipple.analysis.arrays import ByteImage, FloatArray, Mask
from stipple.analysis.imaging import blur_image, convert_to_linear, resize_mask
from stipple.analysis.patch import ZonePatch

PIXELS_PER_MM = 3
DETAIL_SCALE = 2
DOT_KERNEL = np.ones((5, 5), np.uint8)
"""0.8 mm of the detail image: wider than a pore, a blackhead or a hair."""
BLACK_OFFSET = 0.002
MARGIN_MM = 1.5
FEATHER_MM = 2.5
MIN_WEIGHT = 0.001
REFLECTION_WINDOW_MM = 3.0
SHADING_WINDOW_MM = 8.0
MAX_SPOT_WIDTH_MM = 6.0
SPOT_SIGMA_MM = 0.47
SPOT_FILL_MM = 2.3


@dataclass(frozen=True)
class SkinImage:
    """Every array except `detail_red` is at `PIXELS_PER_MM`."""

    detail_red: ByteImage
    """The sRGB red channel at `DETAIL_SCALE` times that resolution."""
    mask: Mask
    weights: FloatArray
    """`mask` fading toward its border, so that a mark there does not flip in and out of a score."""
    linear_rgb: FloatArray
    """With pores, blackheads and stubble filled in."""
    log_channels: Sequence[FloatArray]
    """The logarithms of the three channels of `linear_rgb`."""
    reflection: FloatArray
    """The white light that the surface reflects, in the unit of `linear_rgb`."""
    reflection_share: FloatArray
    """`reflection` as a fraction of the green channel."""
    spot_depth: FloatArray
    """The contrast of dark blobs of any color."""
    dot_depth: FloatArray
    """The contrast of what was filled in."""
    shading_gradient: FloatArray
    """Contrast per mm. Where it is steep, as beside the nose, a small hollow looks like a spot."""

    def compute_mean(self, values: FloatArray) -> float:
        """Return the mean of a map over the zone's skin."""
        return float((values * self.weights).sum() / self.weights.sum())


def create_skin_image(patch: ZonePatch) -> SkinImage:
    patch = patch.crop_to_skin(MARGIN_MM)
    scale = PIXELS_PER_MM / patch.pixels_per_mm
    height, width = (round(size * scale) for size in patch.skin_mask.shape)
    interpolation = cv2.INTER_CUBIC if DETAIL_SCALE * scale > 1 else cv2.INTER_LINEAR
    detail_size = (DETAIL_SCALE * width, DETAIL_SCALE * height)
    detail_rgb = cv2.resize(patch.rgb, detail_size, interpolation=interpolation)
    detail_red = cv2.extractChannel(detail_rgb, 0)
    without_dots = cv2.morphologyEx(detail_rgb, cv2.MORPH_CLOSE, DOT_KERNEL)
    linear_rgb = cv2.resize(convert_to_linear(without_dots), (width, height)) + BLACK_OFFSET
    red_with_dots = cv2.resize(convert_to_linear(detail_red), (width, height))
    mask = resize_mask(patch.skin_mask, (height, width))

    smooth_rgb = compute_local_mean(linear_rgb, get_window_px(REFLECTION_WINDOW_MM))
    reflection = estimate_reflection(smooth_rgb, mask)
    log_channels = cv2.split(np.log(linear_rgb))
    # Both melanin and hemoglobin have more contrast in green and blue than in red.
    pigment_level = (log_channels[1] + log_channels[2]) / 2
    return SkinImage(
        detail_red=detail_red,
        mask=mask,
        weights=_feather_mask(mask),
        linear_rgb=linear_rgb,
        log_channels=log_channels,
        reflection=reflection,
        reflection_share=reflection / smooth_rgb[..., 1],
        spot_depth=compute_spot_depth(pigment_level),
        dot_depth=log_channels[0] - np.log(red_with_dots + BLACK_OFFSET),
        shading_gradient=_compute_gradient_per_mm(pigment_level),
    )


def get_window_px(width_mm: float) -> int:
    """Return the odd pixel count that spans `width_mm`."""
    return round(width_mm * PIXELS_PER_MM) | 1


def compute_spot_depth(log_image: FloatArray, sigma_mm: float = SPOT_SIGMA_MM) -> FloatArray:
    """Return the contrast of dark blobs from about 1 mm to `MAX_SPOT_WIDTH_MM` wide."""
    smooth = blur_image(log_image, sigma_mm * PIXELS_PER_MM)
    return compute_blob_depth(smooth, get_window_px(MAX_SPOT_WIDTH_MM))


def fill_spots(confidence: FloatArray, depth: FloatArray) -> FloatArray:
    """Spread each blob's peak confidence over its area at half depth.

    That area does not shrink when sheen lowers the blob's contrast.
    """
    window_px = get_window_px(SPOT_FILL_MM)
    relative_depth = depth / (compute_local_max(depth, window_px) + 1e-6)
    coverage = compute_ramp(relative_depth, 0.25, 0.75)
    return cv2.multiply(compute_local_max(confidence, window_px), coverage)


def _compute_gradient_per_mm(log_image: FloatArray) -> FloatArray:
    shading = compute_local_mean(log_image, get_window_px(SHADING_WINDOW_MM))
    x_gradient = cv2.Sobel(shading, -1, 1, 0, ksize=1, scale=PIXELS_PER_MM / 2)
    y_gradient = cv2.Sobel(shading, -1, 0, 1, ksize=1, scale=PIXELS_PER_MM / 2)
    return cv2.magnitude(x_gradient, y_gradient)


def _feather_mask(mask: Mask) -> FloatArray:
    coverage = compute_local_mean(mask.astype(np.float32), get_window_px(2 * FEATHER_MM))
    weights: FloatArray = mask * compute_ramp(coverage, 0.6, 1).clip(MIN_WEIGHT)
    return weights
