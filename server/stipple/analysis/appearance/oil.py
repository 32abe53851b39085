"""Oil: the contrast of glints, which are bright peaks about 2 mm wide.

An oil film narrows the specular lobe, so that the skin's relief breaks a highlight into glints.
A ridge or an edge curves in one direction only, so it is no glint.
"""

import math
from statistics import geometric_mean

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM
from stipple.analysis.imaging import (
    EPSILON,
    blur_image,
    close_image,
    compute_curvatures,
    compute_local_mean,
    compute_weighted_mean,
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
HIGHLIGHT_BAND_MM = (5, 31)
"""Wider than a glint, and about as wide as a zone."""
MATTE_LEVEL = 0.05
MATTE_WHITENESS = 0.025
"""Tuned, in log units. Added to a highlight's contrast, so that glints outside it count too."""
SHADOW_BAND_MM = (3, 15)
"""Tuned. The width of the shadows that the folds of a face cast."""
MIN_SHADOW_DEPTH = 0.025
"""In log units, below 99% of selfies. A flash casts no shadows, although its light is hard."""
SHADOW_EXPONENT = 0.6
"""Tuned. Hard light and a steep tone curve strengthen glints together with shadows."""
CURVED_ZONES = (Zone.NOSE, Zone.CHIN)
CURVED_ZONE_GAIN = 0.8
"""Tuned. A curved surface reflects some lamp in any room, which raises its glints when matte."""
MAX_GLINT = 4.0
"""Tuned, in the metric's unit. One glint, on the nose's tip or a stud, is not an oily zone."""
LIGHT_TONE = 0.75
"""The skin's level over the sclera's. In selfies, higher ratios follow the shade of the lids."""
TONE_EXPONENT = 0.7
"""Equal shine has more contrast on darker skin. Tuned so that rendered tones score alike."""
FACE_WEIGHT = 0.3
"""Tuned. Light favors one zone or another, so each borrows this much from the face's mean."""


def measure_oil(skin: Skin) -> Measurement:
    """Return the glints' RMS curvature in percent per px², corrected for light and skin tone."""
    weights = _compute_weights(skin)
    tone = min(skin.lighting.skin_level / skin.lighting.sclera_level, LIGHT_TONE)
    glints = 100 * _map_glints(skin) * tone**TONE_EXPONENT
    glints /= _measure_shadows(skin, weights) ** SHADOW_EXPONENT
    for zone in CURVED_ZONES:
        glints[skin.image.coarse_zone_masks[zone]] *= CURVED_ZONE_GAIN
    energy = glints**2 * _map_highlights(skin)
    energy /= 1 + energy / MAX_GLINT**2
    mean_energies = average_by_zone(skin, energy, weights)
    zone_values = {zone: math.sqrt(mean) + EPSILON for zone, mean in mean_energies.items()}
    zone_values = blend_cheeks(zone_values)
    return Measurement(
        zone_values=blend_with_face(zone_values, geometric_mean(zone_values.values()), FACE_WEIGHT),
        local_values=np.sqrt(average_locally(energy, weights).clip(0)),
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


def _map_highlights(skin: Skin) -> FloatArray:
    """Return how much brighter and whiter each mm² is than the skin around it, in log units."""
    red, green, blue = cv2.split(skin.coarse_log_rgb)
    level = _filter_band(skin, green, HIGHLIGHT_BAND_MM).clip(0) + MATTE_LEVEL
    whiteness = _filter_band(skin, blue - red, HIGHLIGHT_BAND_MM).clip(0) + MATTE_WHITENESS
    return np.asarray(np.sqrt(level * whiteness))


def _measure_shadows(skin: Skin, weights: FloatArray) -> float:
    """Return the RMS log depth of the face's small shadows."""
    depths = _filter_band(skin, -skin.coarse_log_rgb[..., 1], SHADOW_BAND_MM).clip(0)
    mean_energies = average_by_zone(skin, depths**2, weights)
    depth = math.sqrt(geometric_mean(mean + EPSILON for mean in mean_energies.values()))
    return max(depth, MIN_SHADOW_DEPTH)


def _filter_band(skin: Skin, values: FloatArray, band_mm: tuple[int, int]) -> FloatArray:
    weights = skin.hairless_mask[MM_GRID].astype(np.float32)
    fine, coarse = (compute_weighted_mean(values, weights, width) for width in band_mm)
    return fine - coarse
