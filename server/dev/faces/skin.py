"""Turns a scene's skin into marks and a flush."""

from dataclasses import dataclass
from itertools import count

import numpy as np

from dev.faces.marks import Marks, MarkStyle, place_marks
from dev.faces.regions import paint_regions
from dev.faces.scene import Pores, Scene
from dev.faces.texture import create_noise
from stipple.domain.skin import PoreShape, Zone
from stipple.photos.arrays import FloatArray

# Melanin absorbs more toward blue; hemoglobin absorbs most in green.
MELANIN_ABSORBANCE = (0.75, 1.0, 1.22)
HEMOGLOBIN_ABSORBANCE = (0.2, 1.0, 0.85)
PORE_ABSORBANCE = (0.92, 1.02, 1.08)
MAX_FLUSH_CONTRAST = 0.3
MOTTLE_CONTRAST = 0.025
MOTTLE_SIGMA_MM = 4.0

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
    """Each kind of mark has its own positions, so changing one amount moves no other mark."""
    skin = scene.get_skin(zone)
    rng = np.random.default_rng([scene.seed, list(Zone).index(zone)])
    coarse_start, fine_start, stubble_start = rng.integers(2**14, 2**15, 3).tolist()
    pore_style = create_pore_style(skin.pores)
    # Two kinds that count up and down from one index stay clear of each other.
    return ZoneMarks(
        place_marks(
            zone, pore_style, skin.pores.count_per_cm2, count(fine_start), scene.pore_falloff
        ),
        place_marks(zone, DARK_SPOT_STYLE, skin.dark_spots_per_cm2, count(coarse_start)),
        place_marks(zone, PIMPLE_STYLE, skin.pimples_per_cm2, count(coarse_start, -1)),
        place_marks(zone, BLACKHEAD_STYLE, skin.blackheads_per_cm2, count(fine_start, -1)),
        place_marks(zone, STUBBLE_STYLE, skin.stubble_per_cm2, count(stubble_start)),
    )


def create_skin_color(scene: Scene) -> FloatArray:
    """Return the diffuse reflectance, mottled and flushed, as a texture at 1 px/mm."""
    redness = paint_regions({zone: scene.get_skin(zone).redness for zone in Zone})
    rng = np.random.default_rng(scene.seed)
    melanin, hemoglobin = (
        MOTTLE_CONTRAST * create_noise(rng, MOTTLE_SIGMA_MM, 1) for _ in range(2)
    )
    pigments = np.dstack([melanin, hemoglobin + MAX_FLUSH_CONTRAST * redness])
    absorbance = pigments @ np.array([MELANIN_ABSORBANCE, HEMOGLOBIN_ABSORBANCE])
    return np.asarray(np.exp(-absorbance) * scene.skin_tone.value, np.float32)


def create_pore_style(pores: Pores) -> MarkStyle:
    return MarkStyle(
        diameter_mm=(0.7 * pores.diameter_mm, 1.3 * pores.diameter_mm),
        contrast=(0.65 * pores.contrast, 1.35 * pores.contrast),
        absorbance=PORE_ABSORBANCE,
        aspect_ratio=(1.0, 1.2) if pores.shape is PoreShape.ROUND else (1.5, 2.3),
        taper=0.55 if pores.shape is PoreShape.TEARDROP else 0.0,
    )
