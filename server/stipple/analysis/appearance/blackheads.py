"""Blackheads: dots under 1 mm wide that are much darker than the pores around them."""

import cv2
import numpy as np

from stipple.analysis.appearance.filters import (
    compute_blob_depth,
    compute_local_max,
    compute_local_mean,
    compute_ramp,
)
from stipple.analysis.appearance.reflection import SkinLayers
from stipple.analysis.appearance.skin_image import (
    DETAIL_SCALE,
    PIXELS_PER_MM,
    SkinImage,
    get_window_px,
)
from stipple.analysis.imaging import MM2_PER_CM2, blur_image, compute_added_blur_mm, convert_to_log
from stipple.analysis.scoring import ScoreScale
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

BLACKHEAD_SCALE = ScoreScale(midpoint=2.5, steepness=0.9)

DOT_SIGMA_MM = 0.15
MIN_SMOOTHING_SIGMA_MM = 0.08
MAX_DOT_WIDTH_PX = 9
MIN_DOT_SPACING_PX = 5
DEPTH_RAMP = (0.2, 0.65)
"""A faint dot counts as a part of a blackhead, because a large pore can be as dark."""
MIN_OUTLIER_DEPTH = {
    Zone.FOREHEAD: 0.075,
    Zone.NOSE: 0.045,
    Zone.LEFT_CHEEK: 0.075,
    Zone.RIGHT_CHEEK: 0.075,
    Zone.CHIN: 0.12,
}
"""Higher where a dark dot is more often a single hair."""
OUTLIER_RATIO = 7.2
OUTLIER_RAMP = (1.0, 1.25)
MAX_TEXTURE_DEPTH = 0.2
"""Keeps blackheads from raising their own threshold."""
NEIGHBORHOOD_MM = 11.0
FRECKLE_DISCOUNT = 0.3


def measure_blackheads(zone: Zone, skin: SkinLayers) -> float:
    """Return blackheads per cm².

    Large pores, glints and stubble come in fields, which raise the depth that a dot needs.
    """
    image = skin.image
    depth = _compute_dot_depth(image)
    is_dot = (depth > DEPTH_RAMP[0]) & (depth == compute_local_max(depth, MIN_DOT_SPACING_PX))
    rows, columns = np.divmod(np.flatnonzero(is_dot), is_dot.shape[1])
    dot_depths = depth[rows, columns]
    dot_indices = rows // DETAIL_SCALE, columns // DETAIL_SCALE

    energy = cv2.resize(np.minimum(depth, MAX_TEXTURE_DEPTH) ** 2, image.mask.shape[::-1])
    texture = np.sqrt(compute_local_mean(energy, get_window_px(NEIGHBORHOOD_MM))[dot_indices])
    # The dark center of a freckle is discounted by the depth of the freckle around it.
    freckle_depths = skin.brightness.depth[dot_indices] * (1 - skin.reflection_share[dot_indices])
    net_depths = dot_depths - FRECKLE_DISCOUNT * freckle_depths
    saliences = net_depths / (MIN_OUTLIER_DEPTH[zone] + OUTLIER_RATIO * texture)
    counts = np.minimum(
        compute_ramp(saliences, *OUTLIER_RAMP), compute_ramp(dot_depths, *DEPTH_RAMP)
    )
    return float(
        counts @ image.weights[dot_indices] * MM2_PER_CM2 / image.compute_area_mm2(image.mask)
    )


def _compute_dot_depth(image: SkinImage) -> FloatArray:
    """Search the red channel, in which the blood in a pore or a pimple barely shows.

    A photo of lower resolution is smoothed less, which gives a dot the same depth in both.
    """
    added_blur_mm = compute_added_blur_mm(DOT_SIGMA_MM, image.source_pixels_per_mm)
    sigma_mm = max(added_blur_mm, MIN_SMOOTHING_SIGMA_MM)
    level = blur_image(convert_to_log(image.detail_red), sigma_mm * DETAIL_SCALE * PIXELS_PER_MM)
    return compute_blob_depth(level, MAX_DOT_WIDTH_PX)
