"""Oil: the contrast of narrow highlights. Matte skin spreads its reflection widely."""

import math
from statistics import geometric_mean

import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import (
    EPSILON,
    average_blocks,
    blur_image,
    close_image,
    compute_weighted_mean,
)
from stipple.analysis.measurement import Measurement, average_by_zone, average_locally, blend_cheeks
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask

MAX_GAP_MM = 1.0
"""Darker detail up to this width, such as a pore, is filled."""
MAX_HIGHLIGHT_WIDTH_MM = 6
"""Tuned. A wider limit repeats better, but only because it measures the ridge of a matte nose."""
SHADING_BAND_MM = (9, 25)
"""Wider than a highlight, and narrower than a zone."""
SHADING_CONTRAST_RANGE = (0.04, 0.12)
"""Of nine in ten selfies. More than that is mostly the sheen of dark skin."""
SHADING_EXPONENT = 0.4
"""Tuned. Hard light strengthens the highlights of unchanged skin."""
NOSE_GAIN = 0.7
"""The nose's ridge narrows all light, matte or not. Tuned on real and rendered matte noses."""
TONE_EXPONENT = 0.6
"""Equal shine has more contrast on darker skin. Tuned so that rendered tones score alike."""


def measure_oil(skin: Skin, mark_mask: Mask) -> Measurement:
    """Return the RMS log contrast of the highlights, corrected for the light and the skin tone."""
    weights = (skin.hairless_mask & skin.image.core_mask)[MM_GRID].astype(np.float32)
    energy = average_blocks(_map_highlights(skin, mark_mask) ** 2, PIXELS_PER_MM)
    relative_tone = min(skin.lighting.skin_level / skin.lighting.sclera_level, 1)
    energy *= (
        relative_tone**TONE_EXPONENT / _measure_shading(skin, weights) ** SHADING_EXPONENT
    ) ** 2
    energy[skin.image.zone_labels[MM_GRID] == ZONE_LABELS[Zone.NOSE]] *= NOSE_GAIN**2
    mean_energies = average_by_zone(skin, energy, weights)
    return Measurement(
        zone_values=blend_cheeks({zone: math.sqrt(mean) for zone, mean in mean_energies.items()}),
        local_values=np.sqrt(average_locally(energy, weights).clip(0)),
    )


def _map_highlights(skin: Skin, mark_mask: Mask) -> FloatArray:
    width = MAX_HIGHLIGHT_WIDTH_MM * PIXELS_PER_MM
    green = close_image(blur_image(skin.log_green, sigma=0.8), MAX_GAP_MM * PIXELS_PER_MM)
    # The skin between freckles, hairs or frames would otherwise be a narrow bright feature.
    filled_green = np.where(mark_mask | ~skin.hairless_mask, close_image(green, width), green)
    return np.asarray((green + close_image(-filled_green, width)).clip(0))


def _measure_shading(skin: Skin, core_weights: FloatArray) -> float:
    """Return the log contrast of the cores' broad shading, which hard light raises."""
    level, weights = skin.coarse_log_rgb[..., 0], skin.hairless_mask[MM_GRID].astype(np.float32)
    fine, coarse = (compute_weighted_mean(level, weights, width) for width in SHADING_BAND_MM)
    labels = skin.image.zone_labels[MM_GRID] * (core_weights > 0)
    bands = ((fine - coarse)[labels == ZONE_LABELS[zone]] for zone in skin.visible_zones)
    contrast = geometric_mean(float(band.std()) + EPSILON for band in bands)
    return float(np.clip(contrast, *SHADING_CONTRAST_RANGE))
