"""Oil: the contrast of narrow highlights. Matte skin spreads its reflection widely."""

import math

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM
from stipple.analysis.imaging import (
    average_blocks,
    blur_image,
    close_image,
    compute_ramp,
    compute_weighted_mean,
)
from stipple.analysis.measurement import Measurement, average_by_zone, average_locally, blend_cheeks
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray, Mask

MAX_GAP_MM = 1.0
"""Darker detail up to this width, such as a pore, is filled."""
MAX_HIGHLIGHT_WIDTH_MM = 6
"""Tuned. A wider limit repeats better, but only because it measures the ridge of a matte nose."""
COLOR_WINDOW_MM = 5
MATTE_PERCENTILE = 25
FULL_WHITENESS = 0.3
WHITENESS_GAIN = 0.5
"""A highlight counts that much more where log(blue / red) is this far above matte skin's."""
LEVEL_RANGE = (-2, 0.5)
LEVEL_EXPONENT = 0.6
"""Tuned. Contrast in shadow is mostly noise, so it is weighted by the relative light."""
SHADING_EXPONENT = 0.4
"""Tuned. Hard light strengthens the highlights of unchanged skin."""
TONE_EXPONENT = 0.7
"""Equal shine has more contrast on darker skin. Tuned so that rendered tones score alike."""


def measure_oil(skin: Skin, mark_mask: Mask) -> Measurement:
    """Return the RMS log contrast of the highlights, corrected for the light and the skin tone."""
    weights = (skin.hairless_mask & skin.image.core_mask)[MM_GRID].astype(np.float32)
    energy = average_blocks(_map_highlights(skin, mark_mask) ** 2, PIXELS_PER_MM)
    energy *= _map_gain(skin, weights) ** 2
    mean_energies = average_by_zone(skin, energy, weights)
    return Measurement(
        zone_values=blend_cheeks({zone: math.sqrt(mean) for zone, mean in mean_energies.items()}),
        local_values=np.sqrt(average_locally(energy, weights).clip(0)),
    )


def _map_highlights(skin: Skin, mark_mask: Mask) -> FloatArray:
    width = MAX_HIGHLIGHT_WIDTH_MM * PIXELS_PER_MM
    green = close_image(blur_image(skin.log_green, sigma=0.8), MAX_GAP_MM * PIXELS_PER_MM)
    # The skin between two freckles or hairs would otherwise be a narrow bright feature.
    filled_green = np.where(mark_mask | skin.hair_mask, close_image(green, width), green)
    return np.asarray((green + close_image(-filled_green, width)).clip(0))


def _map_gain(skin: Skin, weights: FloatArray) -> FloatArray:
    red, _, blue = cv2.split(skin.coarse_log_rgb)
    level = compute_weighted_mean(red, weights, COLOR_WINDOW_MM)
    level -= np.median(level[weights > 0])
    whiteness = compute_weighted_mean(blue - red, weights, COLOR_WINDOW_MM)
    whiteness -= np.percentile(whiteness[weights > 0], MATTE_PERCENTILE)
    relative_tone = min(skin.lighting.skin_level / skin.lighting.sclera_level, 1)
    return np.asarray(
        np.exp(LEVEL_EXPONENT * level.clip(*LEVEL_RANGE))
        * (1 + WHITENESS_GAIN * compute_ramp(whiteness, 0, FULL_WHITENESS))
        * relative_tone**TONE_EXPONENT
        / skin.shading_contrast**SHADING_EXPONENT
    )
