"""The light on a face. Levels are linear light from 0 to 1."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, FaceImage
from stipple.analysis.imaging import blur_image, compute_median, compute_percentile
from stipple.analysis.zones import EYE_INDICES
from stipple.photos.arrays import ByteImage, FloatArray
from stipple.photos.srgb import LINEAR_LEVELS

LASH_MARGIN_MM = 1.3
"""Around each eye, so that a closed one still has a dark part."""
BROW_MARGIN_MM = 20
"""Around the eyes. It reaches the brows and the frames of glasses."""
BLACK_PERCENTILE = 1.5
"""Of an eye with its lashes, which is about the area of a small pupil."""
WHITE_PERCENTILE = 90
"""Of the eyes or the skin. It lies below their highlights."""
VEIL_FRACTION = 0.85
"""The part of the black level that is stray light. A pupil also reflects a little of the room."""
LOG_OFFSET_FRACTION = 0.02
"""Of the skin level. It stops the logarithm from amplifying noise in near-black pixels."""
MIN_LEVEL = LINEAR_LEVELS[1]
"""One 8-bit level, which keeps ratios of levels finite."""


@dataclass(frozen=True)
class Lighting:
    black_level: float
    """Of the darkest part of the face. Haze and flare raise it."""
    skin_level: float
    sclera_level: float
    white_level: float
    """Of the whites of the eyes or the lit skin, whichever is brighter.

    The eyes show that dark skin is well lit, which its own level cannot.
    """

    def convert_to_log(self, srgb: ByteImage) -> FloatArray:
        """Return log linear light without the haze, so that contrast ignores haze and exposure."""
        return cv2.LUT(srgb, self._log_levels)

    def convert_to_contrast(self, luma: FloatArray, mean_luma: FloatArray) -> FloatArray:
        """Return the first-order difference of `convert_to_log` between two maps of 8-bit levels.

        The logarithm itself would make noise darker than it is bright, as pores are.
        """
        slopes = cv2.LUT(cv2.convertScaleAbs(mean_luma), self._log_slopes)
        return np.asarray((luma - mean_luma) * slopes)

    @cached_property
    def _log_slopes(self) -> FloatArray:
        return np.asarray(np.gradient(self._log_levels))

    @cached_property
    def _log_levels(self) -> FloatArray:
        clear_levels = np.maximum(LINEAR_LEVELS - VEIL_FRACTION * self.black_level, 0)
        return np.asarray(np.log(clear_levels + LOG_OFFSET_FRACTION * self.skin_level), np.float32)


def measure_lighting(image: FaceImage) -> Lighting:
    luma = cv2.cvtColor(image.rgb, cv2.COLOR_RGB2GRAY)
    levels = blur_image(cv2.LUT(luma, np.maximum(LINEAR_LEVELS, MIN_LEVEL)), sigma=1)
    dark_regions = [levels[image.draw_mask(indices, LASH_MARGIN_MM)] for indices in EYE_INDICES]
    # Closed lids and reflecting glasses hide the pupils, but haze lifts brows and frames too.
    dark_regions.append(levels[MM_GRID][image.draw_eye_mask(BROW_MARGIN_MM)[MM_GRID]])
    core_levels = levels[MM_GRID][image.core_mask[MM_GRID]]
    lit_skin_level = compute_percentile(core_levels, WHITE_PERCENTILE)
    sclera_level = compute_percentile(levels[image.draw_eye_mask()], WHITE_PERCENTILE)
    black_levels = [compute_percentile(region, BLACK_PERCENTILE) for region in dark_regions]
    return Lighting(
        black_level=min(map(float, black_levels)),
        skin_level=float(compute_median(core_levels)),
        sclera_level=float(sclera_level),
        white_level=float(np.maximum(sclera_level, lit_skin_level)),
    )
