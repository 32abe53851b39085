"""Oil: the glints in highlights, and a broad highlight on the forehead.

An oil film narrows the specular lobe, so that the skin's relief breaks a highlight into glints:
bright peaks about 2 mm wide. A ridge or an edge curves in one direction only, so it is no glint.
The camera's tone curve flattens the glints of the strongest highlights, so those count directly.
"""

import math
from statistics import geometric_mean

import cv2
import numpy as np

from stipple.analysis.appearance.highlights import map_highlights
from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM
from stipple.analysis.imaging import (
    EPSILON,
    blur_image,
    close_image,
    compute_curvatures,
    compute_local_mean,
    dilate_mask,
)
from stipple.analysis.measurement import (
    Measurement,
    average_by_zone,
    average_locally,
    blend_cheeks,
    blend_with_face,
)
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

GLINT_PIXELS_PER_MM = PIXELS_PER_MM / 2
"""One pyramid level below the color image, which also averages out sensor noise."""
MAX_GAP_MM = 2
"""Tuned. Darker detail up to this width is filled: pores, stubble and fine wrinkles."""
GLINT_SIGMA_MM = 0.75
"""Tuned. Finer detail follows the phone's noise and sharpening."""
MAX_GLINT_WIDTH_MM = 6
"""Tuned. Wider brightness is mostly the shape of the face."""
COVER_MARGIN_MM = 1
"""About `GLINT_SIGMA_MM`. The skin beside a hair or a frame looks like a bright peak."""
COVER_MARGIN_WEIGHT = 0.001
"""It leaves a value to a zone whose skin is all within that margin."""
MATTE_CONTRAST = 0.03
"""Tuned, in log units. Added to a highlight's contrast, so that glints outside it count too."""
TYPICAL_SHADOW_REDNESS = 0.017
MIN_SHADOW_REDNESS = 0.011
"""RMS log units: the median of selfies, and their 7th percentile.

A flash casts no shadows, although its light is hard.
"""
SHADOW_EXPONENT = 0.7
"""Tuned. Hard light, a steep tone curve and vivid color strengthen glints together with shadows."""
MAX_MATTE_BROAD_CONTRAST = 0.17
BROAD_HIGHLIGHT_GAIN = 1.5
"""Tuned, in log units and in the metric's unit for each log unit beyond that limit."""
LIGHT_TONE = 0.75
"""The skin's level over the sclera's. In selfies, higher ratios follow the shade of the lids."""
TONE_EXPONENT = 0.65
"""Equal shine has more contrast on darker skin. Tuned so that rendered tones score alike."""
FACE_WEIGHT = 0.3
"""Tuned. Light favors one zone or another, so each borrows this much from the face's mean."""


def measure_oil(skin: Skin) -> Measurement:
    """Return the mean curvature of glints in permille per px², weighted by their highlight."""
    weights = _compute_weights(skin)
    highlights = map_highlights(skin)
    tone = skin.lighting.skin_level / skin.lighting.sclera_level
    tone_gain = min(tone / LIGHT_TONE, 1) ** TONE_EXPONENT
    glints = 1000 * _map_glints(skin) * np.sqrt(highlights.contrast + MATTE_CONTRAST)
    glints *= tone_gain / _measure_light_gain(skin, highlights.shadow_redness, weights)
    zone_values = blend_cheeks(average_by_zone(skin, glints + EPSILON, weights))
    zone_values = blend_with_face(zone_values, geometric_mean(zone_values.values()), FACE_WEIGHT)

    # On the other zones, a broad bright area follows the lamp's direction more than the skin.
    broad_contrast = highlights.broad_contrast * skin.image.coarse_zone_masks[Zone.FOREHEAD]
    excess = BROAD_HIGHLIGHT_GAIN * (tone_gain * broad_contrast - MAX_MATTE_BROAD_CONTRAST).clip(0)
    zone_excess = average_by_zone(skin, excess, weights)
    return Measurement(
        zone_values={zone: value + zone_excess[zone] for zone, value in zone_values.items()},
        local_values=average_locally(glints + excess, weights),
    )


def _compute_weights(skin: Skin) -> FloatArray:
    is_hairless = skin.hairless_mask[MM_GRID]
    weights = (is_hairless & skin.image.core_mask[MM_GRID]).astype(np.float32)
    weights[dilate_mask(~is_hairless, COVER_MARGIN_MM)] *= COVER_MARGIN_WEIGHT
    return np.asarray(weights)


def _map_glints(skin: Skin) -> FloatArray:
    """Return for each mm² the lesser curvature of its bright peaks."""
    green = close_image(skin.half_log_green, MAX_GAP_MM * GLINT_PIXELS_PER_MM)
    green = blur_image(green, GLINT_SIGMA_MM * GLINT_PIXELS_PER_MM)
    darkness = compute_local_mean(green, MAX_GLINT_WIDTH_MM * GLINT_PIXELS_PER_MM) - green
    mean_curvature, anisotropy = compute_curvatures(darkness)
    height, width = skin.coarse_log_rgb.shape[:2]
    return np.asarray(cv2.resize((mean_curvature - anisotropy).clip(0), (width, height)))


def _measure_light_gain(skin: Skin, shadow_redness: FloatArray, weights: FloatArray) -> float:
    """Return the factor by which the light and the camera strengthen glints."""
    mean_squares = average_by_zone(skin, shadow_redness**2, weights)
    redness = math.sqrt(geometric_mean(mean + EPSILON for mean in mean_squares.values()))
    return math.pow(max(redness, MIN_SHADOW_REDNESS) / TYPICAL_SHADOW_REDNESS, SHADOW_EXPONENT)
