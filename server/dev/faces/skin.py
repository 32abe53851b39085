"""Turns a scene's skin into marks and a flush."""

from dataclasses import dataclass

import numpy as np

from dev.faces.marks import Marks, MarkStyle, place_marks
from dev.faces.regions import paint_regions
from dev.faces.scene import Pores, Scene
from dev.faces.texture import create_noise
from stipple.analysis.arrays import FloatArray
from stipple.analysis.types import PoreShape, Zone

# Melanin absorbs more toward blue; hemoglobin absorbs most in green.
MELANIN_ABSORBANCE = (0.75, 1.0, 1.22)
HEMOGLOBIN_ABSORBANCE = (0.2, 1.0, 0.85)
PORE_ABSORBANCE = (0.92, 1.02, 1.08)
MAX_FLUSH_CONTRAST = 0.3

DARK_SPOT_STYLE = MarkStyle((1.3, 3.2), (0.2, 0.45), MELANIN_ABSORBANCE, (1.0, 1.4))
PIMPLE_STYLE = MarkStyle((2.5, 4.2), (0.3, 0.5), HEMOGLOBIN_ABSORBANCE)
BLACKHEAD_STYLE = MarkStyle((0.4, 0.7), (1.0, 1.6), (1.03, 1.0, 0.97))
STUBBLE_STYLE = MarkStyle((0.2, 0.32), (1.0, 1.8), (1.15, 1.0, 0.85), (1.5, 5.0))


@dataclass(frozen=True)
class ZoneMarks:
    pores: Marks
    dark_spots: Marks
    pimples: Marks
    blackheads: Marks
    stubble: Marks


def place_zone_marks(scene: Scene, zone: Zone) -> ZoneMarks:
    """Each kind of mark has its own random stream, so changing one amount moves no other mark."""
    skin = scene.get_skin(zone)
    rngs = iter(np.random.default_rng([scene.seed, list(Zone).index(zone)]).spawn(5))
    pore_style = _create_pore_style(skin.pores)
    return ZoneMarks(
        place_marks(next(rngs), zone, pore_style, skin.pores.count_per_cm2, scene.pore_falloff),
        place_marks(next(rngs), zone, DARK_SPOT_STYLE, skin.dark_spots_per_cm2),
        place_marks(next(rngs), zone, PIMPLE_STYLE, skin.pimples_per_cm2),
        place_marks(next(rngs), zone, BLACKHEAD_STYLE, skin.blackheads_per_cm2),
        place_marks(next(rngs), zone, STUBBLE_STYLE, skin.stubble_per_cm2),
    )


def create_skin_color(scene: Scene) -> FloatArray:
    """Return the diffuse reflectance, with a slightly blotchy flush, as a texture at 1 px/mm."""
    redness = paint_regions({zone: scene.get_skin(zone).redness for zone in Zone})
    blotches = create_noise(np.random.default_rng(scene.seed), sigma_mm=4, pixels_per_mm=1)
    flush = MAX_FLUSH_CONTRAST * redness * (1 + 0.12 * blotches)
    color = np.exp(-flush[..., None] * HEMOGLOBIN_ABSORBANCE) * scene.skin_tone.value
    return np.asarray(color, np.float32)


def _create_pore_style(pores: Pores) -> MarkStyle:
    return MarkStyle(
        diameter_mm=(0.7 * pores.diameter_mm, 1.3 * pores.diameter_mm),
        contrast=(0.65 * pores.contrast, 1.35 * pores.contrast),
        absorbance=PORE_ABSORBANCE,
        aspect_ratio=(1.0, 1.2) if pores.shape is PoreShape.ROUND else (1.5, 2.3),
        taper=0.55 if pores.shape is PoreShape.TEARDROP else 0.0,
    )
