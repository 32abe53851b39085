"""Oil: how much light the skin reflects as a mirror does, relative to the light on the face."""

import math
from collections.abc import Iterable

import numpy as np

from stipple.analysis.appearance.filters import compute_blob_depth
from stipple.analysis.appearance.skin_image import PIXELS_PER_MM, SkinImage, get_window_px
from stipple.analysis.imaging import blur_image, convert_to_linear
from stipple.analysis.patch import ZonePatch
from stipple.analysis.scoring import ScoreScale
from stipple.analysis.types import Zone

OIL_SCALE = ScoreScale(midpoint=0.038, steepness=1.8)

GLINT_SIGMA_MM = 0.23
MAX_GLINT_WIDTH_MM = 3.5
GLINT_WEIGHT = 0.75
HIGHLIGHT_YIELD = {
    Zone.FOREHEAD: 1.0,
    Zone.NOSE: 0.68,
    Zone.LEFT_CHEEK: 0.75,
    Zone.RIGHT_CHEEK: 0.75,
    Zone.CHIN: 0.8,
}
"""The shine of equally oily zones. Less of a curved or oblique zone mirrors a light source."""

SCLERA_SIGMA_MM = 0.4
SCLERA_PERCENTILE = 93
MIN_SKIN_TO_SCLERA_RATIO = 0.07
MAX_SKIN_TO_SCLERA_RATIO = 0.6


def measure_oil(zone: Zone, skin: SkinImage, white_level: float) -> float:
    """Return the zone's shine as a fraction of `white_level`.

    Shine is a weighted geometric mean of glints and broad reflection, because each alone has other
    causes: rough or noisy skin has specks, and a camera's tone curve whitens bright matte skin.
    """
    green = blur_image(skin.linear_rgb[..., 1], GLINT_SIGMA_MM * PIXELS_PER_MM)
    glints = compute_blob_depth(-green, get_window_px(MAX_GLINT_WIDTH_MM))
    glint_level = math.sqrt(skin.compute_mean(glints**2))
    reflection_level = math.sqrt(skin.compute_mean(skin.reflection**2))
    shine: float = glint_level**GLINT_WEIGHT * reflection_level ** (1 - GLINT_WEIGHT)
    return shine / white_level / HIGHLIGHT_YIELD[zone]


def estimate_white_level(eyes: Iterable[ZonePatch], skins: Iterable[SkinImage]) -> float:
    """Return the linear green level of the whites of the eyes, which measures the light.

    Shine relative to the skin itself would read several times higher on dark skin. The range of
    human skin bounds the result, for eyes that are closed, shaded or behind reflecting glasses.
    """
    skin_level = np.mean(
        [skin.compute_mean(skin.linear_rgb[..., 1] - skin.reflection) for skin in skins]
    )
    sclera_level = np.mean([_measure_sclera_level(eye) for eye in eyes])
    lowest, highest = skin_level / MAX_SKIN_TO_SCLERA_RATIO, skin_level / MIN_SKIN_TO_SCLERA_RATIO
    return float(np.clip(sclera_level, lowest, highest))


def _measure_sclera_level(eye: ZonePatch) -> float:
    eye = eye.crop_to_skin(3 * SCLERA_SIGMA_MM)
    green = blur_image(convert_to_linear(eye.rgb[..., 1]), SCLERA_SIGMA_MM * eye.pixels_per_mm)
    return float(np.percentile(green[eye.zone_mask], SCLERA_PERCENTILE))
