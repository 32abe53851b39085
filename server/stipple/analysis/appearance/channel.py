"""The blobs in one channel of a zone, and the texture that they must stand out from."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from stipple.analysis.appearance.filters import (
    compute_blob_depth,
    compute_local_max,
    compute_local_mean,
    compute_ramp,
)
from stipple.analysis.appearance.skin_image import PIXELS_PER_MM, get_window_px
from stipple.analysis.imaging import blur_image
from stipple.photos.arrays import FloatArray

DOT_KERNEL = np.ones((3, 3), np.uint8)
"""1 mm: wider than a pore, a blackhead or a hair."""
MAX_DARK_WIDTH_MM = 6.0
MAX_BRIGHT_WIDTH_MM = 3.5
MOTTLE_WINDOW_MM = 15.0
GRAIN_SIGMA_PX = 0.7
GRAIN_MEDIAN_PX = 5
GRAIN_WINDOW_MM = 11.0
FILL_WINDOW_MM = 2.3
FILL_RAMP = (0.25, 0.75)


@dataclass(frozen=True)
class Channel:
    """Every property except `without_dots` and `smooth` is a map of contrast.

    Marks are dark, while glints and noise go both ways, so texture is measured on the bright side.
    """

    image: FloatArray
    gain: FloatArray | float = 1.0
    """Converts a local difference in `image` to contrast."""
    sigma_mm: float = 0.55

    @cached_property
    def without_dots(self) -> FloatArray:
        return cv2.morphologyEx(self.image, cv2.MORPH_CLOSE, DOT_KERNEL)

    @cached_property
    def smooth(self) -> FloatArray:
        return blur_image(self.without_dots, self.sigma_mm * PIXELS_PER_MM)

    @cached_property
    def dot_depth(self) -> FloatArray:
        """Pores, blackheads and stubble."""
        return np.asarray(self.gain * (self.without_dots - self.image))

    @cached_property
    def depth(self) -> FloatArray:
        """Dark blobs."""
        return self.gain * compute_blob_depth(self.smooth, get_window_px(MAX_DARK_WIDTH_MM))

    @cached_property
    def height(self) -> FloatArray:
        """Bright blobs."""
        return self.gain * compute_blob_depth(-self.smooth, get_window_px(MAX_BRIGHT_WIDTH_MM))

    @cached_property
    def mottle(self) -> FloatArray:
        """Texture of the size of a mark."""
        return compute_local_mean(self.height, get_window_px(MOTTLE_WINDOW_MM))

    @cached_property
    def grain(self) -> FloatArray:
        """Texture that is finer than a mark."""
        detail = blur_image(self.without_dots, GRAIN_SIGMA_PX)
        specks = np.maximum(detail - cv2.medianBlur(detail, GRAIN_MEDIAN_PX), 0)
        return self.gain * compute_local_mean(specks, get_window_px(GRAIN_WINDOW_MM))


def fill_blobs(confidence: FloatArray, depth: FloatArray) -> FloatArray:
    """Spread each blob's peak confidence over its area at half depth.

    That area does not shrink when the blob's contrast does.
    """
    window_px = get_window_px(FILL_WINDOW_MM)
    relative_depth = depth / (compute_local_max(depth, window_px) + 1e-6)
    coverage = compute_ramp(relative_depth, *FILL_RAMP)
    return cv2.multiply(compute_local_max(confidence, window_px), coverage)
