"""Blackheads: dots under 1 mm wide that are much darker than the pores around them."""

import cv2
import numpy as np

from stipple.analysis.appearance.filters import compute_blob_depth, compute_local_mean, compute_ramp
from stipple.analysis.appearance.skin_image import (
    DETAIL_SCALE,
    DOT_KERNEL,
    PIXELS_PER_MM,
    SkinImage,
    get_window_px,
)
from stipple.analysis.imaging import blur_image, convert_to_log
from stipple.analysis.scoring import ScoreScale
from stipple.analysis.types import Zone

BLACKHEAD_SCALE = ScoreScale(midpoint=2.5, steepness=0.9)

DOT_SIGMA_PX = 1.1
MAX_DOT_WIDTH_PX = 9
MIN_DEPTH = {
    Zone.FOREHEAD: 0.08,
    Zone.NOSE: 0.05,
    Zone.LEFT_CHEEK: 0.08,
    Zone.RIGHT_CHEEK: 0.08,
    Zone.CHIN: 0.13,
}
"""Higher where a dark dot is more often a single hair."""
OUTLIER_RATIO = 6.0
MAX_TEXTURE_DEPTH = 0.09
"""Keeps blackheads from raising their own threshold."""
NEIGHBORHOOD_MM = 11.0
DEPTH_RAMP = (1.0, 1.6)
MM2_PER_CM2 = 100


def measure_blackheads(zone: Zone, skin: SkinImage) -> float:
    """Return blackheads per cm².

    Large pores, glints and stubble come in fields, which raise the depth that a dot needs. The
    red channel is used because the blood in a pore or a pimple barely shows in it.
    """
    level = blur_image(convert_to_log(skin.detail_red), DOT_SIGMA_PX)
    depth = compute_blob_depth(level, MAX_DOT_WIDTH_PX)
    is_dot = (depth > MIN_DEPTH[zone]) & (depth == cv2.dilate(depth, DOT_KERNEL))
    rows, columns = np.divmod(np.flatnonzero(is_dot), is_dot.shape[1])
    dots = rows // DETAIL_SCALE, columns // DETAIL_SCALE

    energy = cv2.resize(np.minimum(depth, MAX_TEXTURE_DEPTH) ** 2, skin.mask.shape[::-1])
    texture = np.sqrt(compute_local_mean(energy, get_window_px(NEIGHBORHOOD_MM))[dots])
    # The dark center of a freckle is discounted by the depth of the freckle around it.
    net_depth = depth[rows, columns] - skin.spot_depth[dots]
    confidence = compute_ramp(net_depth / (MIN_DEPTH[zone] + OUTLIER_RATIO * texture), *DEPTH_RAMP)
    area_cm2 = skin.weights.sum() / PIXELS_PER_MM**2 / MM2_PER_CM2
    return float(confidence @ skin.weights[dots] / area_cm2)
