"""Measures how visible pores are: their contrast times the share of the skin that they cover.

One pore's diameter cannot be read reliably from a photo, while this product survives blur. It is
measured at a fixed low resolution, so that it changes little with the photo's.
"""

from functools import reduce
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.arrays import FloatArray
from stipple.analysis.imaging import blur_image, resize_mask
from stipple.analysis.patch import ZonePatch
from stipple.analysis.scoring import ScoreScale

PIXELS_PER_MM = 4.0
SIZE_SCALE = ScoreScale(midpoint=0.0059, steepness=1.8)

SMOOTHING_SIGMA_MM = 0.21
CAMERA_BLUR_VARIANCE_PX = 0.5
MIN_SMOOTHING_VARIANCE_PX = 0.33
MEDIAN_SIZE_PX = 5
RIM_OFFSETS_PX = ((0, 3), (3, 0), (2, 2), (2, -2))
"""(row, column) offsets of about 0.7 mm, which reach past the rim of a large pore."""
RIM_RADIUS_PX = int(np.abs(RIM_OFFSETS_PX).max())
RIM_NOISE_ALLOWANCE = 0.02
MIN_DEPTH = 0.005

TEXTURE_WINDOW_PX = (29, 29)
TEXTURE_FLOOR = 0.0045
TEXTURE_DISCOUNT = 0.1

# A pixel's weight falls from 1 to `MIN_MARK_WEIGHT` over these ranges of log contrast.
BLACKHEAD_CONTRAST = (0.56, 0.71)
FRECKLE_CONTRAST = (0.15, 0.3)
SURROUNDINGS_WINDOW_PX = (21, 21)
PEAK_CONTRAST_GAINS = ((5, 7, 10), (1.41, 1.2, 1.0))
"""Resolutions in px/mm, and the gains that restore a blackhead's blurred contrast at each."""
MIN_MARK_WEIGHT = 0.001


class PoreDepthMap(NamedTuple):
    """Maps at `PIXELS_PER_MM`."""

    depth: FloatArray
    """The drop in log luminance below the surrounding skin."""
    weight: FloatArray
    """0 outside the skin, and low on shine, blackheads and freckles."""


def score_pore_size(depth_map: PoreDepthMap) -> int:
    depth, weight = depth_map
    return SIZE_SCALE.compute_score(float(np.vdot(depth, weight) / weight.sum()))


def compute_depth_map(patch: ZonePatch, log_luminance: FloatArray) -> PoreDepthMap:
    luminance = _resample_luminance(log_luminance, patch.pixels_per_mm)
    background = cv2.medianBlur(luminance, MEDIAN_SIZE_PX)
    rim_level = _compute_rim_level(luminance) + RIM_NOISE_ALLOWANCE
    depth = np.minimum(background, rim_level) - luminance

    # Only shine and noise are brighter than the background, and they add false depth in proportion.
    texture = cv2.blur(np.maximum(luminance - background, 0), TEXTURE_WINDOW_PX)
    depth = np.maximum(depth - MIN_DEPTH - TEXTURE_DISCOUNT * texture, 0)

    weight = (
        resize_mask(patch.unclipped_skin_mask, depth.shape) / (texture**2 + TEXTURE_FLOOR**2) ** 2
    )
    return PoreDepthMap(depth, weight * _compute_mark_weight(patch, log_luminance, background))


def _resample_luminance(log_luminance: FloatArray, pixels_per_mm: float) -> FloatArray:
    variance = (SMOOTHING_SIGMA_MM * pixels_per_mm) ** 2 - CAMERA_BLUR_VARIANCE_PX
    smoothed = blur_image(log_luminance, max(variance, MIN_SMOOTHING_VARIANCE_PX) ** 0.5)
    scale = PIXELS_PER_MM / pixels_per_mm
    return cv2.resize(smoothed, None, None, scale, scale, cv2.INTER_CUBIC)


def _compute_rim_level(luminance: FloatArray) -> FloatArray:
    """Return the lowest mean of two opposite neighbors, so that a line or an edge has no depth."""
    height, width = luminance.shape
    padded = np.pad(luminance, RIM_RADIUS_PX, mode="reflect")

    def get_neighbors(row: int, column: int) -> FloatArray:
        return padded[RIM_RADIUS_PX + row :, RIM_RADIUS_PX + column :][:height, :width]

    sums = (
        get_neighbors(row, column) + get_neighbors(-row, -column) for row, column in RIM_OFFSETS_PX
    )
    return np.asarray(reduce(np.minimum, sums) / 2)


def _compute_mark_weight(
    patch: ZonePatch, log_luminance: FloatArray, background: FloatArray
) -> FloatArray:
    """Return a weight that is low around marks that are darker or wider than a pore."""
    surroundings = cv2.blur(background, SURROUNDINGS_WINDOW_PX)
    darkest = cv2.erode(log_luminance, np.ones((3, 3), np.uint8))
    peak_contrast = surroundings - cv2.resize(darkest, background.shape[::-1])
    gain = float(np.interp(patch.pixels_per_mm, *PEAK_CONTRAST_GAINS))
    blackhead_weight = _compute_falloff(gain * peak_contrast, BLACKHEAD_CONTRAST, margin=3)
    freckle_weight = _compute_falloff(surroundings - background, FRECKLE_CONTRAST, margin=1)
    return np.asarray(blackhead_weight * freckle_weight)


def _compute_falloff(
    contrast: FloatArray, contrast_range: tuple[float, float], margin: int
) -> FloatArray:
    start, end = contrast_range
    disk = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * margin + 1,) * 2)
    return np.asarray(((end - cv2.dilate(contrast, disk)) / (end - start)).clip(MIN_MARK_WEIGHT, 1))
