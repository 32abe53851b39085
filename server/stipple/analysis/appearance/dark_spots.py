"""Dark spots: freckles, moles and marks from about 1 to 12 mm wide."""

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
from stipple.analysis.types import Zone

DARK_SPOT_SCALE = ScoreScale(midpoint=0.032, steepness=1.2)

MIN_DEPTH = 0.042
MIN_CHIN_DEPTH = 0.06
"""Higher, because beard shadow and dimples mottle the chin."""
SHADING_TOLERANCE_MM = 0.65
DEPTH_RAMP = (0.7, 5.0)
MAX_PORE_DEPTH = 0.15
PORE_DEPTH_PER_REFLECTION_SHARE = 0.3
DOT_RAMP = (0.8, 1.3)

FLAT_ZONES = (Zone.FOREHEAD, Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)
"""The nose and the chin have hollows of the size and depth of a large spot."""
MAX_LARGE_SPOT_WIDTH_MM = 15
LARGE_DEPTH_RAMP = (0.08, 0.16)
SHINE_RAMP = (0.35, 0.55)

GAP_DEPTH_PER_REFLECTION_SHARE = 0.5
GAP_DEPTH_PER_GRAIN = 7.0
PIGMENT_DEPTH_PER_GRAIN = 6.5
MIN_PIGMENT_DEPTH = 0.025
EVIDENCE_RAMP = (1.0, 1.6)
MAX_BLUE_SHARE = 0.8
GRAIN_SIGMA_PX = 0.7
NEIGHBORHOOD_PX = get_window_px(8)


def measure_dark_spots(zone: Zone, skin: SkinImage, clear_weight: FloatArray) -> float:
    """Return the fraction of the skin that spots cover."""
    depth = correct_dilution(skin.spot_depth, skin.reflection_share)
    min_depth = MIN_CHIN_DEPTH if zone is Zone.CHIN else MIN_DEPTH
    shading_depth = SHADING_TOLERANCE_MM * skin.shading_gradient
    visibility = compute_ramp(depth / (min_depth + shading_depth), *DEPTH_RAMP)
    confidence = np.minimum(visibility, _rate_pigment_evidence(skin))
    # A large blackhead or a clump of stubble leaves a faint spot behind when it is filled in.
    pore_depth = MAX_PORE_DEPTH + PORE_DEPTH_PER_REFLECTION_SHARE * skin.reflection_share
    dot_ratio = skin.dot_depth / (skin.spot_depth + pore_depth)
    confidence *= 1 - compute_ramp(compute_local_max(dot_ratio, get_window_px(1.7)), *DOT_RAMP)
    spots = fill_spots(confidence, depth)
    if zone in FLAT_ZONES:
        spots = np.maximum(spots, _find_large_spots(skin))
    return skin.compute_mean(spots * clear_weight)


def _find_large_spots(skin: SkinImage) -> FloatArray:
    """Search the red channel, in which a flush barely shows, at 1 px/mm and away from shine."""
    samples = np.s_[1::PIXELS_PER_MM, 1::PIXELS_PER_MM]
    level = cv2.medianBlur(skin.log_channels[0][samples], 5)
    depth = compute_blob_depth(level, MAX_LARGE_SPOT_WIDTH_MM)
    shine = compute_local_max(skin.reflection_share[samples], MAX_LARGE_SPOT_WIDTH_MM)
    spots = compute_ramp(depth, *LARGE_DEPTH_RAMP)
    spots *= 1 - compute_ramp(shine, *SHINE_RAMP)
    return cv2.resize(spots, skin.mask.shape[::-1])


def _rate_pigment_evidence(skin: SkinImage) -> FloatArray:
    """Return from 0 to 1 how certainly a dark blob is pigment and not a gap between glints.

    Either it is deeper than such a gap can be, or it shows in red minus blue, where white
    reflection cancels. The first test decides on light skin, and the second on shiny dark skin.
    """
    gap_depth = GAP_DEPTH_PER_REFLECTION_SHARE * skin.reflection_share + 0.001
    gap_depth += GAP_DEPTH_PER_GRAIN * _measure_grain(skin.log_channels[1])

    red, _, blue = cv2.split(skin.linear_rgb)
    blue_gain = np.minimum(1, MAX_BLUE_SHARE / compute_local_mean(blue / red, NEIGHBORHOOD_PX))
    pigment_level = np.log(np.maximum(red - blue_gain * blue, red * (1 - MAX_BLUE_SHARE) / 2))
    noise_depth = MIN_PIGMENT_DEPTH + PIGMENT_DEPTH_PER_GRAIN * _measure_grain(pigment_level)
    ratio = np.maximum(skin.spot_depth / gap_depth, compute_spot_depth(pigment_level) / noise_depth)
    return compute_ramp(ratio, *EVIDENCE_RAMP)


def _measure_grain(log_image: FloatArray) -> FloatArray:
    """Return the local contrast of bright detail that is finer than a spot."""
    smooth = blur_image(log_image, GRAIN_SIGMA_PX)
    return compute_local_mean((smooth - cv2.medianBlur(smooth, 5)).clip(0), NEIGHBORHOOD_PX)
