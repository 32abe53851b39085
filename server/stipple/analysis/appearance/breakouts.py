"""Breakouts: pimples, found by their red color or by their raised shape."""

import cv2
import numpy as np

from stipple.analysis.appearance.filters import (
    compute_blob_depth,
    compute_local_max,
    compute_local_mean,
    compute_ramp,
)
from stipple.analysis.appearance.reflection import correct_dilution
from stipple.analysis.appearance.skin_image import (
    PIXELS_PER_MM,
    SkinImage,
    compute_spot_depth,
    fill_spots,
    get_window_px,
)
from stipple.analysis.arrays import FloatArray
from stipple.analysis.imaging import blur_image
from stipple.analysis.scoring import ScoreScale

BREAKOUT_SCALE = ScoreScale(midpoint=0.02, steepness=1.1)

COLOR_SIGMA_MM = 0.6
MIN_RED_DEPTH = 0.04
COLOR_NOISE_RATIO = 1.5
SHADING_TOLERANCE_MM = 0.3
RED_DEPTH_RAMP = (1.1, 2.4)
HEMOGLOBIN_SHARE_RAMP = (0.3, 0.55)

HIGHLIGHT_SIGMA_MM = 0.4
MAX_HIGHLIGHT_WIDTH_MM = 3.5
MIN_RELIEF = 0.08
RELIEF_OUTLIER_RATIO = 1.5
RELIEF_RAMP = (1.0, 1.6)
REFLECTION_SHARE_RAMP = (0.38, 0.6)

NEIGHBORHOOD_PX = get_window_px(14)
ADJACENCY_PX = get_window_px(1.7)


def measure_breakouts(skin: SkinImage, pimple_map: FloatArray) -> float:
    """Return the fraction of the skin that pimples cover."""
    return skin.compute_mean(pimple_map)


def map_pimples(skin: SkinImage) -> FloatArray:
    """Return from 0 to 1 how certainly each pixel belongs to a pimple."""
    return cv2.max(_find_red_blobs(skin), _find_bumps(skin))


def compute_clear_weight(pimple_map: FloatArray) -> FloatArray:
    """Return 0 on probable pimples and their rims, which other metrics skip, and 1 elsewhere."""
    return 1 - compute_local_max(compute_ramp(pimple_map, 0, 0.6), ADJACENCY_PX)


def _find_red_blobs(skin: SkinImage) -> FloatArray:
    """Find blobs that are darker, redder and richer in hemoglobin than the skin around them.

    A freckle passes only the first two tests, and JPEG color noise only the last two.
    """
    red, green, blue = skin.log_channels
    red_depth = compute_spot_depth(green - red, COLOR_SIGMA_MM)
    hemoglobin_depth = compute_spot_depth(2 * green - red - blue, COLOR_SIGMA_MM)
    depth = np.minimum(skin.spot_depth, np.minimum(red_depth, hemoglobin_depth))
    depth = correct_dilution(depth, skin.reflection_share)
    color_noise = compute_local_mean(np.minimum(hemoglobin_depth, MIN_RED_DEPTH), NEIGHBORHOOD_PX)
    min_depth = MIN_RED_DEPTH + COLOR_NOISE_RATIO * color_noise
    min_depth += SHADING_TOLERANCE_MM * skin.shading_gradient
    # A dark mole is a little red too, but hemoglobin explains only a small share of its depth.
    peak_depth = compute_local_max(skin.spot_depth, ADJACENCY_PX) + 1e-6
    purity = compute_ramp(hemoglobin_depth / peak_depth, *HEMOGLOBIN_SHARE_RAMP)
    return fill_spots(compute_ramp(depth / min_depth, *RED_DEPTH_RAMP) * purity, hemoglobin_depth)


def _find_bumps(skin: SkinImage) -> FloatArray:
    """Find a highlight beside a shadow, where both are far stronger than the surrounding glints.

    On dark skin a pimple is often not visibly red, and shows only by how it bends the sheen.
    """
    shininess = compute_ramp(skin.reflection_share, *REFLECTION_SHARE_RAMP)
    if not shininess.any():
        return np.zeros_like(shininess)
    green = blur_image(skin.log_channels[1], HIGHLIGHT_SIGMA_MM * PIXELS_PER_MM)
    highlights = compute_blob_depth(-green, get_window_px(MAX_HIGHLIGHT_WIDTH_MM))
    shadows = compute_local_max(skin.spot_depth, ADJACENCY_PX)
    relief = np.sqrt(compute_local_max(highlights, ADJACENCY_PX) * shadows)
    min_relief = MIN_RELIEF + RELIEF_OUTLIER_RATIO * compute_local_mean(relief, NEIGHBORHOOD_PX)
    centers = compute_ramp(relief / min_relief, *RELIEF_RAMP) * shininess
    return compute_local_max(centers, ADJACENCY_PX)
