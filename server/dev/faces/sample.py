"""The face that the dev entry point offers in place of a camera."""

import numpy as np

from dev.faces.render import render_photo
from dev.faces.scene import Camera, Light, Pores, Scene, ZoneSkin
from stipple.domain.skin import PoreShape, Zone


def create_sample_scene(seed: int = 0) -> Scene:
    """Return combination skin: an oily forehead and nose, dry cheeks and a chin in between."""
    rng = np.random.default_rng(seed)

    def vary_amount(amount: float) -> float:
        return amount * rng.uniform(0.9, 1.1)

    def create_cheek() -> ZoneSkin:
        return ZoneSkin(
            Pores(PoreShape.TEARDROP, vary_amount(0.42), contrast=0.32, count_per_cm2=45),
            oil=vary_amount(0.15),
            redness=vary_amount(0.65),
            dark_spots_per_cm2=vary_amount(0.15),
        )

    zones = {
        Zone.FOREHEAD: ZoneSkin(
            Pores(diameter_mm=vary_amount(0.38), contrast=0.38, count_per_cm2=55),
            oil=vary_amount(2.6),
            redness=vary_amount(0.05),
            dark_spots_per_cm2=vary_amount(0.1),
            pimples_per_cm2=vary_amount(0.04),
            blackheads_per_cm2=vary_amount(0.3),
        ),
        Zone.NOSE: ZoneSkin(
            Pores(diameter_mm=vary_amount(0.4), contrast=0.42, count_per_cm2=50),
            oil=vary_amount(2.5),
            redness=vary_amount(0.38),
            dark_spots_per_cm2=vary_amount(0.2),
            blackheads_per_cm2=vary_amount(2.5),
        ),
        Zone.LEFT_CHEEK: create_cheek(),
        Zone.RIGHT_CHEEK: create_cheek(),
        Zone.CHIN: ZoneSkin(
            Pores(diameter_mm=vary_amount(0.38), count_per_cm2=55),
            oil=vary_amount(0.6),
            redness=vary_amount(0.3),
            pimples_per_cm2=vary_amount(0.06),
            blackheads_per_cm2=vary_amount(0.8),
        ),
    }
    return Scene(
        seed=seed,
        zones=zones,
        pore_falloff=0.6,
        light=Light(azimuth_degrees=-5, elevation_degrees=45, key_fraction=0.5),
        camera=Camera(frame_size=(2400, 3200), exposure_ev=-0.3),
    )


def render_sample_photo(seed: int = 0) -> bytes:
    """Return a 3:4 portrait JPEG with the face centered at 10 px/mm."""
    return render_photo(create_sample_scene(seed))
