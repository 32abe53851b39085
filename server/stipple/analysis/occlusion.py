"""Detects a mask, cream or a hand over the middle of the face, where no beard or scarf reaches."""

import math

import numpy as np

from stipple.analysis.face_image import MM_GRID
from stipple.analysis.imaging import compute_median
from stipple.analysis.skin import Skin
from stipple.analysis.zones import EYE_INDICES, LIP_INDICES, MID_FACE_INDICES
from stipple.photos.arrays import FloatArray, Mask

EYELID_MARGINS_MM = (2, 6)
"""The ring around the eyes that masks and cream leave bare."""
MIN_SATURATION_RATIO = 0.45
MIN_SKIN_SATURATION = 0.25
"""A log(red / green) under that ratio to the eyelids' is gray, unless it reaches this.

The palest real mid-faces have 0.20 at a ratio of 0.7, and 0.30 at a ratio of 0.5.
"""
MAX_SATURATION_EXCESS = 1.0
MAX_LEVEL_DEFICIT = 1.2
"""In log units. The mid-faces of the real photos all lie within these limits of their eyelids."""
SKIN_HUE_RANGE_DEGREES = (8, 40)
"""The 10th and 95th percentiles of real mid-faces. Eye shadow cannot move a face out of it."""
MAX_HUE_DIFFERENCE_DEGREES = 25
"""Real mid-faces outside that range lie within 19° of their eyelids, in any light."""
LIP_MARGINS_MM = (3, 8)
"""The ring of skin around the lips, beyond the landmarks' error."""
LIP_COLOR_WEIGHTS = (1, -1.6, 0.6)
"""On log R, G and B. They sum to 0, so shading cancels."""
MIN_LIP_CONTRAST = 0.12
"""In log units. All but two real photos have more, and 95% of composited hands have less."""
EYE_MARGIN_MM = 1.3
"""Includes the lashes, which a closed eye still shows."""
MIN_EYE_CONTRAST_RATIO = 0.5
"""Of one eye to the other. The real photos have more, and 90% of composited hands have less."""
MIN_UNCOVERED_PRESENCE = 18
"""A logit of the mesh model. Real faces with faint lips or unequal eyes have more."""


def measure_mid_face_cover(skin: Skin, presence: float) -> float:
    """Return the fraction of the nose and the upper cheeks that is not bare skin."""
    is_mid_face = (skin.image.draw_mask(MID_FACE_INDICES) & (skin.image.zone_labels > 0))[MM_GRID]
    is_under_hand = presence < MIN_UNCOVERED_PRESENCE and not (
        _has_lips(skin) and _has_both_eyes(skin)
    )
    if is_under_hand or not skin.visible_zones or not _matches_eyelids(skin, is_mid_face):
        return 1
    return 1 - float(skin.bare_mask[MM_GRID][is_mid_face].mean())


def _matches_eyelids(skin: Skin, mask: Mask) -> bool:
    inner_mask, outer_mask = (skin.image.draw_eye_mask(margin) for margin in EYELID_MARGINS_MM)
    lid_color = compute_median(skin.coarse_log_rgb[(outer_mask & ~inner_mask)[MM_GRID]])
    color = compute_median(skin.coarse_log_rgb[mask])
    (lid_red, lid_green, _), (red, green, _) = lid_color, color
    lid_saturation = lid_red - lid_green
    min_saturation = min(MIN_SATURATION_RATIO * lid_saturation, MIN_SKIN_SATURATION)
    is_skin_colored = min_saturation < red - green < lid_saturation + MAX_SATURATION_EXCESS
    is_skin_colored &= _has_skin_hue(color, lid_color)
    # Under blue or green light the eyelids are gray too, and the light is the fault to report.
    is_light_colored = lid_saturation < MIN_SKIN_SATURATION
    return bool((is_skin_colored or is_light_colored) and lid_red - red < MAX_LEVEL_DEFICIT)


def _has_skin_hue(log_color: FloatArray, lid_log_color: FloatArray) -> bool:
    """Return False for a color that is both unusual for skin and unlike the eyelids'."""
    hue, lid_hue = _compute_hue_degrees(log_color), _compute_hue_degrees(lid_log_color)
    min_hue = min(SKIN_HUE_RANGE_DEGREES[0], lid_hue - MAX_HUE_DIFFERENCE_DEGREES)
    max_hue = max(SKIN_HUE_RANGE_DEGREES[1], lid_hue + MAX_HUE_DIFFERENCE_DEGREES)
    return min_hue <= hue <= max_hue


def _compute_hue_degrees(log_color: FloatArray) -> float:
    """Return 0 for pink and 90 for yellow."""
    red, green, blue = log_color
    return math.degrees(math.atan2(green - blue, red - green))


def _has_both_eyes(skin: Skin) -> bool:
    eye_masks = (skin.image.draw_mask(indices, EYE_MARGIN_MM)[MM_GRID] for indices in EYE_INDICES)
    contrasts = [np.ptp(np.percentile(skin.coarse_log_rgb[eye, 0], (5, 95))) for eye in eye_masks]
    return bool(min(contrasts) >= MIN_EYE_CONTRAST_RATIO * max(contrasts))


def _has_lips(skin: Skin) -> bool:
    lips, inner_mask, outer_mask = (
        skin.image.draw_mask(LIP_INDICES, margin)[MM_GRID] for margin in (0, *LIP_MARGINS_MM)
    )
    redness = skin.coarse_log_rgb @ LIP_COLOR_WEIGHTS
    contrast = np.percentile(redness[lips], 75) - np.median(redness[outer_mask & ~inner_mask])
    return bool(contrast >= MIN_LIP_CONTRAST)
