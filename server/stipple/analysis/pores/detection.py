"""Finds single pores: dark blobs that stand out from the texture around them."""

from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.imaging import blur_image
from stipple.analysis.patch import ZonePatch
from stipple.photos.arrays import FloatArray, IntArray

CENTER_SIGMA_MM = 0.11
MIN_CENTER_SIGMA_PX = 0.6
SURROUND_SIGMA_RATIO = 1.3
MIN_SPACING_MM = 0.3
TEXTURE_WINDOW_MM = 6.0
TEXTURE_FLOOR = 0.002
MIN_SALIENCE = 5.7


@dataclass(frozen=True)
class Pores:
    centers: IntArray
    """(n, 2) x and y in patch pixels."""
    saliences: FloatArray
    """Each pore's blob response divided by the level of the texture around it."""


def detect_pores(patch: ZonePatch, log_luminance: FloatArray) -> Pores:
    """Return the pores on the unclipped skin of `patch`.

    The threshold follows the mean bright-side response nearby. That is low between sparse pores
    and high in noise and shine, so the gaps between glints are not counted.
    """
    center_sigma = max(CENTER_SIGMA_MM * patch.pixels_per_mm, MIN_CENTER_SIGMA_PX)
    center = blur_image(log_luminance, center_sigma)
    response = blur_image(center, center_sigma * SURROUND_SIGMA_RATIO)
    response -= center

    neighborhood_size = 2 * round(MIN_SPACING_MM * patch.pixels_per_mm) + 1
    is_peak = response == cv2.dilate(response, np.ones((neighborhood_size,) * 2, np.uint8))
    rows, columns = divmod(np.flatnonzero(is_peak & patch.unclipped_skin_mask), response.shape[1])

    # Every second row is enough for a mean over so large a window.
    window_size = round(TEXTURE_WINDOW_MM * patch.pixels_per_mm)
    texture = cv2.blur(np.minimum(response[::2], 0), (window_size, window_size // 2))
    saliences = response[rows, columns] / np.hypot(texture[rows // 2, columns], TEXTURE_FLOOR)
    is_pore = saliences >= MIN_SALIENCE
    return Pores(np.column_stack([columns, rows])[is_pore], saliences[is_pore])
