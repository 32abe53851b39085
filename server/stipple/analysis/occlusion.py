"""Detects a mask, cream or a hand over the middle of the face, where no beard or scarf reaches."""

import numpy as np

from stipple.analysis.face_image import MM_GRID
from stipple.analysis.skin import Skin
from stipple.analysis.zones import LIP_INDICES, MID_FACE_INDICES
from stipple.photos.arrays import Mask

EYELID_MARGINS_MM = (2, 6)
"""The ring around the eyes that masks and cream leave bare."""
MIN_SATURATION_RATIO = 0.3
MIN_SKIN_SATURATION = 0.25
"""A log(red / green) under that ratio to the eyelids' is gray, unless it reaches this."""
MAX_SATURATION_EXCESS = 1.0
MAX_LEVEL_DEFICIT = 1.2
"""In log units. The mid-faces of the real photos all lie within these limits of their eyelids."""
LIP_MARGINS_MM = (3, 8)
LIP_COLOR_WEIGHTS = (1, -1.6, 0.6)
MIN_LIP_CONTRAST = 0.12
"""Lips are this much redder than the ring around them on all but the darkest real face."""
MIN_UNCOVERED_PRESENCE = 18
"""The mesh model is less certain than this of a face under a hand, and more so of that face."""


def measure_mid_face_cover(skin: Skin, presence: float) -> float:
    """Return the fraction of the nose and the upper cheeks that is not bare skin."""
    is_mid_face = (skin.image.draw_mask(MID_FACE_INDICES) & (skin.image.zone_labels > 0))[MM_GRID]
    is_under_hand = presence < MIN_UNCOVERED_PRESENCE and not _has_lips(skin)
    if is_under_hand or not skin.visible_zones or not _matches_eyelids(skin, is_mid_face):
        return 1
    return 1 - float(skin.bare_mask[MM_GRID][is_mid_face].mean())


def _matches_eyelids(skin: Skin, mask: Mask) -> bool:
    inner_mask, outer_mask = (skin.image.draw_eye_mask(margin) for margin in EYELID_MARGINS_MM)
    lid_red, lid_green, _ = np.median(skin.coarse_log_rgb[(outer_mask & ~inner_mask)[MM_GRID]], 0)
    red, green, _ = np.median(skin.coarse_log_rgb[mask], axis=0)
    lid_saturation = lid_red - lid_green
    min_saturation = min(MIN_SATURATION_RATIO * lid_saturation, MIN_SKIN_SATURATION)
    is_skin_colored = min_saturation < red - green < lid_saturation + MAX_SATURATION_EXCESS
    # Under blue or green light the eyelids are gray too, and the light is the fault to report.
    is_light_colored = lid_saturation < MIN_SKIN_SATURATION
    return bool((is_skin_colored or is_light_colored) and lid_red - red < MAX_LEVEL_DEFICIT)


def _has_lips(skin: Skin) -> bool:
    lips, inner_mask, outer_mask = (
        skin.image.draw_mask(LIP_INDICES, margin)[MM_GRID] for margin in (0, *LIP_MARGINS_MM)
    )
    redness = skin.coarse_log_rgb @ LIP_COLOR_WEIGHTS
    contrast = np.percentile(redness[lips], 75) - np.median(redness[outer_mask & ~inner_mask])
    return bool(contrast >= MIN_LIP_CONTRAST)
