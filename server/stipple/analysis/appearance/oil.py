"""Oil: how much light the skin reflects as a mirror does, relative to the light on the face."""

import math
from collections.abc import Iterable

import numpy as np

from stipple.analysis.appearance.channel import Channel
from stipple.analysis.appearance.reflection import SkinLayers
from stipple.analysis.imaging import blur_image, convert_to_linear
from stipple.analysis.patch import ZonePatch
from stipple.analysis.scoring import ScoreScale
from stipple.domain.skin import Zone

OIL_SCALE = ScoreScale(midpoint=0.028, steepness=1.8)

GLINT_SIGMA_MM = 0.23
GLINT_WEIGHT = 0.87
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


def measure_oil(zone: Zone, skin: SkinLayers, white_level: float) -> float:
    """Return the zone's shine as a fraction of `white_level`.

    Shine is a weighted geometric mean of glints and broad reflection, because each alone has other
    causes: rough or noisy skin has specks, and a camera's tone curve whitens bright matte skin.
    """
    image = skin.image
    glints = Channel(image.linear_rgb[..., 1], sigma_mm=GLINT_SIGMA_MM).height
    reflection = skin.reflection_share * image.smooth_rgb[..., 1]
    glint_level = math.sqrt(image.compute_mean(glints**2))
    reflection_level = math.sqrt(image.compute_mean(reflection**2))
    shine: float = glint_level**GLINT_WEIGHT * reflection_level ** (1 - GLINT_WEIGHT)
    return shine / white_level / HIGHLIGHT_YIELD[zone]


def estimate_white_level(eyes: Iterable[ZonePatch], skins: Iterable[SkinLayers]) -> float:
    """Return the linear green level of the whites of the eyes, which measures the light.

    Shine relative to the skin itself would read several times higher on dark skin. The range of
    human skin bounds the result, for eyes that are closed, shaded or behind reflecting glasses.
    """
    skin_level = np.mean([_measure_diffuse_level(skin) for skin in skins])
    sclera_level = np.mean([_measure_sclera_level(eye) for eye in eyes])
    lowest, highest = skin_level / MAX_SKIN_TO_SCLERA_RATIO, skin_level / MIN_SKIN_TO_SCLERA_RATIO
    return float(np.clip(sclera_level, lowest, highest))


def _measure_diffuse_level(skin: SkinLayers) -> float:
    return skin.image.compute_mean((1 - skin.reflection_share) * skin.image.smooth_rgb[..., 1])


def _measure_sclera_level(eye: ZonePatch) -> float:
    eye = eye.crop_to_skin(3 * SCLERA_SIGMA_MM)
    green = blur_image(convert_to_linear(eye.rgb[..., 1]), SCLERA_SIGMA_MM * eye.pixels_per_mm)
    return float(np.percentile(green[eye.zone_mask], SCLERA_PERCENTILE))
