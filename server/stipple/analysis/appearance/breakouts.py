"""Breakouts: pimples, found by their red color or by their raised shape."""

import cv2
import numpy as np

from stipple.analysis.appearance.channel import Channel, fill_blobs
from stipple.analysis.appearance.filters import compute_local_max, compute_ramp
from stipple.analysis.appearance.reflection import SkinLayers
from stipple.analysis.appearance.skin_color import HEMOGLOBIN_ABSORBANCE
from stipple.analysis.appearance.skin_image import get_window_px
from stipple.analysis.scoring import ScoreScale
from stipple.photos.arrays import FloatArray

BREAKOUT_SCALE = ScoreScale(midpoint=24, steepness=1.1)
"""For an area in mm² and not a share of the zone, so that one pimple scores alike in every zone."""

HUE_WEIGHTS = (-0.38, 1, -0.62)
"""Cancel white reflection, and nearly cancel shading and melanin."""
HUE_SIGMA_MM = 0.85
DEPTH_RAMP = (0.036, 0.105)
HUE_ONLY_PENALTY = 0.5
"""The depth, in thresholds, that a blob loses if it is not dark."""
GLINT_LEAK = 0.2
"""The share of a glint that passes for hemoglobin if the light is blue, as from the sky."""
THRESHOLD_PER_MOTTLE = 17.0
COLOR_BLUR_THRESHOLD = 0.65
"""At 1 px/mm. Color is stored coarsely, and its errors fall with the square of the resolution."""
THRESHOLD_PER_QUANTIZATION_STEP = 0.027
SALIENCE_RAMP = (1.0, 2.0)
GAP_DEPTH_PER_MOTTLE = 14.0
HEMOGLOBIN_SHARE_RAMP = (0.2, 0.4)

MIN_RELIEF = 0.09
RELIEF_PER_GRAIN = 6.0
RELIEF_WINDOW_MM = 2.3
RELIEF_RAMP = (1.0, 1.5)
REFLECTION_SHARE_RAMP = (0.35, 0.55)

RIM_WINDOW_PX = get_window_px(1.7)
PROBABLE_PIMPLE_RAMP = (0, 0.15)


def map_pimples(skin: SkinLayers) -> FloatArray:
    """Return from 0 to 1 how certainly each pixel belongs to a pimple."""
    return cv2.max(_find_red_blobs(skin), _find_bumps(skin))


def compute_clear_weight(pimple_map: FloatArray) -> FloatArray:
    """Return 0 on probable pimples and their rims, which other metrics skip, and 1 elsewhere."""
    return 1 - compute_local_max(compute_ramp(pimple_map, *PROBABLE_PIMPLE_RAMP), RIM_WINDOW_PX)


def _find_red_blobs(skin: SkinLayers) -> FloatArray:
    """Find blobs with the hue of hemoglobin, which no highlight hides.

    One that is also dark counts in full. Any other may be color noise or a colored glint.
    """
    hue = skin.mix_channel(HUE_WEIGHTS, HEMOGLOBIN_ABSORBANCE, HUE_SIGMA_MM)
    threshold = _compute_hue_threshold(skin, hue)
    false_depth = GLINT_LEAK * skin.brightness.height + HUE_ONLY_PENALTY * threshold
    depth = np.clip(skin.brightness.depth, hue.depth - false_depth, hue.depth)
    confidence = np.minimum(
        compute_ramp(depth, *DEPTH_RAMP), compute_ramp(depth / threshold, *SALIENCE_RAMP)
    )
    return fill_blobs(confidence * _rate_hemoglobin_share(hue, skin.brightness), hue.depth)


def _compute_hue_threshold(skin: SkinLayers, hue: Channel) -> FloatArray:
    image = skin.image
    noise_depth = THRESHOLD_PER_MOTTLE * hue.mottle
    noise_depth += COLOR_BLUR_THRESHOLD / image.source_pixels_per_mm**2
    # One 8-bit level spans linear light in proportion to about its square root.
    step_contrast = image.quantization_step * np.sqrt(image.smooth_rgb[..., 1]) / skin.diffuse_red
    return cv2.max(noise_depth, THRESHOLD_PER_QUANTIZATION_STEP * step_contrast)


def _rate_hemoglobin_share(hue: Channel, brightness: Channel) -> FloatArray:
    """Return 0 on a dark mole, which is a little red too, but far darker than blood explains."""
    pigment_depth = np.maximum(brightness.depth - GAP_DEPTH_PER_MOTTLE * brightness.mottle, 1e-6)
    share = hue.depth / compute_local_max(pigment_depth, RIM_WINDOW_PX)
    return compute_ramp(share, *HEMOGLOBIN_SHARE_RAMP)


def _find_bumps(skin: SkinLayers) -> FloatArray:
    """Find a highlight beside a shadow, where both are far stronger than the surrounding glints.

    On dark skin a pimple is often not visibly red, and shows only by how it bends the sheen.
    """
    shininess = compute_ramp(skin.reflection_share, *REFLECTION_SHARE_RAMP)
    if not shininess[skin.image.mask].any():
        return np.zeros_like(shininess)
    green = Channel(np.log(skin.image.linear_rgb[..., 1]))
    highlights = compute_local_max(green.height, get_window_px(RELIEF_WINDOW_MM))
    shadows = compute_local_max(green.depth, get_window_px(RELIEF_WINDOW_MM))
    salience = np.sqrt(highlights * shadows) / (MIN_RELIEF + RELIEF_PER_GRAIN * green.grain)
    return compute_local_max(compute_ramp(salience, *RELIEF_RAMP) * shininess, RIM_WINDOW_PX)
