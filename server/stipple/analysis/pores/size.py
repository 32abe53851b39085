"""Measures how visible pores are: their contrast times the share of the skin that they cover.

One pore's diameter cannot be read reliably from a photo, while this product survives blur. It is
measured at a fixed low resolution, so that it changes little with the photo's. The gaps between
glints look like pores, so their share is estimated from the glints and removed.
"""

import math
from functools import reduce
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.imaging import blur_image, compute_added_blur_mm, resize_mask
from stipple.analysis.patch import ZonePatch
from stipple.analysis.scoring import ScoreScale
from stipple.photos.arrays import FloatArray

PIXELS_PER_MM = 4.0
SIZE_SCALE = ScoreScale(midpoint=0.0041, steepness=1.3)

SMOOTHING_SIGMA_MM = 0.21
MIN_SMOOTHING_VARIANCE_PX = 0.33
SHADING_WINDOW_PX = (21, 21)
MEDIAN_SIZE_PX = 5
RIM_OFFSETS_PX = ((0, 3), (3, 0), (2, 2), (2, -2))
"""(row, column) offsets of about 0.7 mm, which reach past the rim of a large pore."""
RIM_RADIUS_PX = int(np.abs(RIM_OFFSETS_PX).max())
RIM_NOISE_ALLOWANCE = 0.05
MIN_PIT_DEPTH = 0.013
MIN_SPECK_HEIGHT = 0.008
MAX_SPECK_HEIGHT = 0.2
"""A lone sparkle, unlike a field of glints, has no dark gaps."""
GAP_DEPTH_PER_SPECK_HEIGHT = 0.6
MIN_PORE_SHARE = 0.22
"""Of the pit depth. Under strong glints the subtraction is too noisy to rule pores out."""

TEXTURE_WINDOW_PX = (29, 29)
TEXTURE_FLOOR = 0.0145

# A pixel's weight falls from 1 to `MIN_MARK_WEIGHT` over these ranges of log contrast.
BLACKHEAD_CONTRAST = (0.56, 0.71)
FRECKLE_CONTRAST = (0.09, 0.18)
PEAK_CONTRAST_GAINS = ((5, 7, 10), (1.41, 1.2, 1.0))
"""Resolutions in px/mm, and the gains that restore a blackhead's blurred contrast at each."""
MIN_MARK_WEIGHT = 0.001


class PoreDepthMap(NamedTuple):
    """Maps at `PIXELS_PER_MM`."""

    pit_depth: FloatArray
    """The drop in log luminance below the surrounding skin."""
    speck_height: FloatArray
    """The rise above it, which only glints and noise have."""
    weight: FloatArray
    """0 outside the skin, and low on shine, blackheads and freckles."""


def score_pore_size(depth_map: PoreDepthMap) -> int:
    pit_depth, speck_height, weight = depth_map
    weight = weight / weight.sum()
    return score_mean_depth(float(np.vdot(pit_depth, weight)), float(np.vdot(speck_height, weight)))


def score_mean_depth(pit_depth: float, speck_height: float) -> int:
    """Score the depth that remains without the gaps between glints, which add in quadrature."""
    gap_depth = GAP_DEPTH_PER_SPECK_HEIGHT * speck_height
    pore_depth = math.sqrt(max(pit_depth**2 - gap_depth**2, 0))
    return SIZE_SCALE.compute_score(max(pore_depth, MIN_PORE_SHARE * pit_depth))


def compute_depth_map(patch: ZonePatch, log_luminance: FloatArray) -> PoreDepthMap:
    luminance = _resample_luminance(log_luminance, patch.pixels_per_mm)
    # On a steep slope of shading, as beside the nose, the median would equal the center pixel.
    shading = cv2.blur(luminance, SHADING_WINDOW_PX)
    luminance -= shading
    background = cv2.medianBlur(luminance, MEDIAN_SIZE_PX)
    lowest_rim, highest_rim = _compute_rim_levels(luminance)
    pit_depth = np.minimum(background, lowest_rim + RIM_NOISE_ALLOWANCE) - luminance
    speck_height = luminance - np.maximum(background, highest_rim - RIM_NOISE_ALLOWANCE)

    texture = cv2.blur(np.maximum(luminance - background, 0), TEXTURE_WINDOW_PX)
    weight = _compute_mark_weight(patch, log_luminance, shading, background)
    weight *= resize_mask(patch.unclipped_skin_mask, weight.shape)
    weight /= (texture**2 + TEXTURE_FLOOR**2) ** 2
    return PoreDepthMap(
        pit_depth=np.maximum(pit_depth - MIN_PIT_DEPTH, 0),
        speck_height=(speck_height - MIN_SPECK_HEIGHT).clip(0, MAX_SPECK_HEIGHT),
        weight=weight,
    )


def _resample_luminance(log_luminance: FloatArray, pixels_per_mm: float) -> FloatArray:
    sigma_px = compute_added_blur_mm(SMOOTHING_SIGMA_MM, pixels_per_mm) * pixels_per_mm
    smoothed = blur_image(log_luminance, max(sigma_px, math.sqrt(MIN_SMOOTHING_VARIANCE_PX)))
    scale = PIXELS_PER_MM / pixels_per_mm
    return cv2.resize(smoothed, None, None, scale, scale, cv2.INTER_CUBIC)


def _compute_rim_levels(luminance: FloatArray) -> tuple[FloatArray, FloatArray]:
    """Return the lowest and the highest mean of two opposite neighbors.

    A pit lies below the first and a speck above the second. A line or an edge does neither.
    """
    height, width = luminance.shape
    radius = RIM_RADIUS_PX
    padded = cv2.copyMakeBorder(luminance, radius, radius, radius, radius, cv2.BORDER_REFLECT_101)

    def get_neighbors(row: int, column: int) -> FloatArray:
        return padded[radius + row :, radius + column :][:height, :width]

    sums = [
        get_neighbors(row, column) + get_neighbors(-row, -column) for row, column in RIM_OFFSETS_PX
    ]
    return reduce(np.minimum, sums) / 2, reduce(np.maximum, sums) / 2


def _compute_mark_weight(
    patch: ZonePatch, log_luminance: FloatArray, shading: FloatArray, background: FloatArray
) -> FloatArray:
    """Return a weight that is low around marks that are darker or wider than a pore."""
    darkest = cv2.erode(log_luminance, np.ones((3, 3), np.uint8))
    peak_contrast = shading - cv2.resize(darkest, background.shape[::-1])
    gain = float(np.interp(patch.pixels_per_mm, *PEAK_CONTRAST_GAINS))
    blackhead_weight = _compute_falloff(gain * peak_contrast, BLACKHEAD_CONTRAST, margin=3)
    freckle_weight = _compute_falloff(-background, FRECKLE_CONTRAST, margin=1)
    return np.asarray(blackhead_weight * freckle_weight)


def _compute_falloff(
    contrast: FloatArray, contrast_range: tuple[float, float], margin: int
) -> FloatArray:
    start, end = contrast_range
    disk = cv2.getStructuringElement(cv2.MORPH_ELLIPSE, (2 * margin + 1,) * 2)
    return np.asarray(((end - cv2.dilate(contrast, disk)) / (end - start)).clip(MIN_MARK_WEIGHT, 1))
