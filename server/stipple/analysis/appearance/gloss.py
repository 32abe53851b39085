"""Broad highlights: skin that is both brighter and whiter than the matte skin of the same face."""

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID
from stipple.analysis.imaging import compute_ramp, compute_weighted_mean
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray

WINDOW_MM = 5
"""Wider than a glint."""
MATTE_PERCENTILE = 25
LEVEL_RAMP = (0.25, 0.7)
WHITENESS_RAMP = (0.25, 0.6)
"""In log units, from the lit side of matte faces to the highlights of shiny ones."""


def map_gloss(skin: Skin) -> FloatArray:
    """Return from 0 to 1 how much each mm² lies in a highlight."""
    red, _, blue = cv2.split(skin.coarse_log_rgb)
    is_hairless = skin.hairless_mask[MM_GRID]
    is_core = is_hairless & skin.image.core_mask[MM_GRID]
    level, whiteness = (
        compute_weighted_mean(channel, is_hairless.astype(np.float32), WINDOW_MM)
        for channel in (red, blue - red)
    )
    level -= np.median(level[is_core])
    whiteness -= np.percentile(whiteness[is_core], MATTE_PERCENTILE)
    return compute_ramp(level, *LEVEL_RAMP) * compute_ramp(whiteness, *WHITENESS_RAMP)
