"""Detects a mask, cream or a hand over the middle of the face, where no beard or scarf reaches."""

import math

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM
from stipple.analysis.imaging import compute_median, compute_percentile, fill_polygon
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
MAX_HUE_EXCESS_DEGREES = 25
"""Real mid-faces above that range lie within 19° of their eyelids.

There is no lower limit, because light from the sky makes a mid-face pinker than its eyelids.
"""
SKIN_SATURATION_RANGE = (0.38, 1.2)
"""The 2nd and 99th percentiles of real mid-faces. Foundation lies within both ranges."""
MIN_PIGMENT_SPREAD = 0.0055
"""In log units. Real faces have 0.0126 or more, and 0.0062 with simulated foundation."""
MAX_BARE_COLOR_DIFFERENCE = 0.1
"""In log units. Within it, an unusual color is the eyelids' too, so it is the light's."""
LIP_MARGINS_MM = (3, 8)
"""The ring of skin around the lips, beyond the landmarks' error."""
LIP_COLOR_WEIGHTS = (1, -1.6, 0.6)
"""On log R, G and B. They sum to 0, so shading cancels."""
MIN_LIP_CONTRAST = 0.12
"""In log units. All but two real photos have more, and 95% of composited hands have less."""
MIN_MOUTH_CONTRAST = 0.7
"""In log units. The line between the lips gives real faces with faint lips 1.1 or more."""
EYE_MARGIN_MM = 1.3
"""Includes the lashes, which a closed eye still shows."""
MIN_EYE_CONTRAST_RATIO = 0.5
"""Of one eye to the other. The real photos have more, and 90% of composited hands have less."""
MIN_UNCOVERED_PRESENCE = 18
"""A logit of the mesh model. Real faces with unequal eyes have more."""
MIN_BEARDED_PRESENCE = 11
"""The same logit. Real faces whose beard hides the lips have 13 or more."""


def measure_mid_face_cover(skin: Skin, presence: float) -> float:
    """Return the fraction of the nose and the upper cheeks that is not bare skin."""
    is_mid_face = (skin.image.draw_mask(MID_FACE_INDICES) & (skin.image.zone_labels > 0))[MM_GRID]
    if not skin.visible_zones or _is_under_hand(skin, presence) or _is_coated(skin, is_mid_face):
        return 1
    return 1 - float(skin.bare_mask[MM_GRID][is_mid_face].mean())


def _is_under_hand(skin: Skin, presence: float) -> bool:
    if presence < MIN_UNCOVERED_PRESENCE and not _has_both_eyes(skin):
        return True
    if presence >= MIN_BEARDED_PRESENCE and _has_mouth_line(skin):
        return False
    return not _has_lips(skin)


def _is_coated(skin: Skin, is_mid_face: Mask) -> bool:
    right_lids, left_lids = (_draw_ring(skin, eye, EYELID_MARGINS_MM) for eye in EYE_INDICES)
    lid_color = compute_median(_select_colors(skin, right_lids | left_lids))
    color = compute_median(_select_colors(skin, is_mid_face))
    if not _matches_eyelids(color, lid_color):
        return True
    return (
        not _is_typical_skin_color(color)
        and math.dist(np.diff(color), np.diff(lid_color)) > MAX_BARE_COLOR_DIFFERENCE
        and _measure_pigment_spread(skin, is_mid_face) < MIN_PIGMENT_SPREAD
    )


def _is_typical_skin_color(log_color: FloatArray) -> bool:
    red, green, _ = log_color
    min_saturation, max_saturation = SKIN_SATURATION_RANGE
    min_hue, max_hue = SKIN_HUE_RANGE_DEGREES
    hue = _compute_hue_degrees(log_color)
    return bool(min_saturation <= red - green <= max_saturation and min_hue <= hue <= max_hue)


def _measure_pigment_spread(skin: Skin, is_mid_face: Mask) -> float:
    """Return the standard deviation of the log colors along their weakest principal axis.

    Shading and gloss vary one material along two axes. Skin's blood and melanin add the third.
    """
    mask = is_mid_face | (skin.hairless_mask & skin.image.core_mask)[MM_GRID]
    colors = cv2.pyrDown(skin.coarse_log_rgb)[mask[::2, ::2]]
    return float(np.linalg.svdvals(colors - colors.mean(axis=0))[-1]) / math.sqrt(len(colors))


def _matches_eyelids(color: FloatArray, lid_color: FloatArray) -> bool:
    (lid_red, lid_green, _), (red, green, _) = lid_color, color
    lid_saturation = lid_red - lid_green
    min_saturation = min(MIN_SATURATION_RATIO * lid_saturation, MIN_SKIN_SATURATION)
    is_skin_colored = min_saturation < red - green < lid_saturation + MAX_SATURATION_EXCESS
    is_skin_colored &= not _is_too_yellow(color, lid_color)
    # Under blue or green light the eyelids are gray too, and the light is the fault to report.
    is_light_colored = lid_saturation < MIN_SKIN_SATURATION
    return bool((is_skin_colored or is_light_colored) and lid_red - red < MAX_LEVEL_DEFICIT)


def _is_too_yellow(log_color: FloatArray, lid_log_color: FloatArray) -> bool:
    hue, lid_hue = _compute_hue_degrees(log_color), _compute_hue_degrees(lid_log_color)
    return hue > max(SKIN_HUE_RANGE_DEGREES[1], lid_hue + MAX_HUE_EXCESS_DEGREES)


def _compute_hue_degrees(log_color: FloatArray) -> float:
    """Return 0 for pink and 90 for yellow."""
    red, green, blue = log_color
    return math.degrees(math.atan2(green - blue, red - green))


def _has_both_eyes(skin: Skin) -> bool:
    contrasts = [_measure_contrast(skin, indices, EYE_MARGIN_MM) for indices in EYE_INDICES]
    return min(contrasts) >= MIN_EYE_CONTRAST_RATIO * max(contrasts)


def _has_mouth_line(skin: Skin) -> bool:
    return _measure_contrast(skin, LIP_INDICES) >= MIN_MOUTH_CONTRAST


def _has_lips(skin: Skin) -> bool:
    lips, surround = (
        _select_colors(skin, mask) @ LIP_COLOR_WEIGHTS
        for mask in (
            _draw_outline(skin, LIP_INDICES),
            _draw_ring(skin, LIP_INDICES, LIP_MARGINS_MM),
        )
    )
    contrast = compute_percentile(lips, 75) - compute_median(surround)
    return bool(contrast >= MIN_LIP_CONTRAST)


def _measure_contrast(skin: Skin, landmark_indices: list[int], margin_mm: float = 0) -> float:
    """Return the range of log red within an outline, from the 5th to the 95th percentile."""
    levels = _select_colors(skin, _draw_outline(skin, landmark_indices, margin_mm))[:, 0]
    return float(compute_percentile(levels, 95) - compute_percentile(levels, 5))


def _draw_outline(skin: Skin, landmark_indices: list[int], margin_mm: float = 0) -> Mask:
    """Return the filled outline on `MM_GRID`."""
    points = (skin.image.landmarks[landmark_indices] + 0.5) / PIXELS_PER_MM - 0.5
    return fill_polygon(skin.coarse_log_rgb.shape[:2], points, margin_mm)


def _draw_ring(skin: Skin, landmark_indices: list[int], margins_mm: tuple[int, int]) -> Mask:
    inner_mask, outer_mask = (
        _draw_outline(skin, landmark_indices, margin) for margin in margins_mm
    )
    return outer_mask & ~inner_mask


def _select_colors(skin: Skin, coarse_mask: Mask) -> FloatArray:
    """`compress` is several times faster than a boolean index."""
    return skin.coarse_log_rgb.reshape(-1, 3).compress(coarse_mask.ravel(), axis=0)
