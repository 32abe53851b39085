"""Lights the head with the dichromatic model: colored diffuse light plus white reflection.

The reflection does not depend on the skin tone, so it has more contrast on darker skin.
"""

from functools import cache

import numpy as np

from dev.faces.regions import paint_regions
from dev.faces.scene import Light, Scene
from dev.faces.surface import load_surface
from dev.faces.texture import DETAIL_PIXELS_PER_MM, create_noise, upsample_texture
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

VIEW_DIRECTION = np.array([0, 0, -1])
FILL_FRACTION = 0.5
"""The fill light's share of the light that is not the key light's. The rest is ambient."""
SHEEN_REFLECTANCE = 0.03
SHEEN_EXPONENT = 4
OIL_REFLECTANCE = 0.35
OIL_EXPONENT = 14
RELIEF_SIGMAS = (0.25, 0.35)
"""Of the log gain of sheen and of shine. The second matches the glints of real foreheads."""


def compute_irradiance(light: Light, rotation: FloatArray) -> FloatArray:
    """Return a texture at 1 px/mm that is 1 where a surface faces every light."""
    normals = load_surface().normals
    irradiance = np.full(normals.shape[:2], (1 - light.key_fraction) * (1 - FILL_FRACTION))
    for direction, intensity in _list_sources(light):
        irradiance += intensity * (normals @ (direction @ rotation)).clip(0)
    return irradiance.astype(np.float32)


def compute_reflection(scene: Scene, rotation: FloatArray) -> FloatArray:
    """Return the surface reflection as a texture of `DETAIL_SIZE`."""
    normals = load_surface().normals
    oil = paint_regions({zone: scene.get_skin(zone).oil for zone in Zone})
    sheen, shine = np.zeros((2, *oil.shape), np.float32)
    for direction, intensity in _list_sources(scene.light):
        halfway = (direction + VIEW_DIRECTION) @ rotation
        alignment = (normals @ halfway / np.linalg.norm(halfway)).clip(0)
        sheen += intensity * scene.sheen * SHEEN_REFLECTANCE * alignment**SHEEN_EXPONENT
        shine += intensity * oil * OIL_REFLECTANCE * alignment**OIL_EXPONENT
    sheen_relief, shine_relief = _create_micro_relief()
    reflection: FloatArray = upsample_texture(sheen) * sheen_relief
    reflection += upsample_texture(shine) * shine_relief
    return reflection


def _list_sources(light: Light) -> list[tuple[FloatArray, float]]:
    """Return each directional source's unit vector, on camera axes, and its intensity."""
    azimuth, elevation = np.radians([light.azimuth_degrees, light.elevation_degrees])
    key_direction = np.array(
        [
            np.sin(azimuth) * np.cos(elevation),
            -np.sin(elevation),
            -np.cos(azimuth) * np.cos(elevation),
        ]
    )
    fill_intensity = (1 - light.key_fraction) * FILL_FRACTION
    return [(key_direction, light.key_fraction), (VIEW_DIRECTION, fill_intensity)]


@cache
def _create_micro_relief() -> tuple[FloatArray, FloatArray]:
    """Return the log-normal gains, of mean 1, that break sheen and shine up into glints."""
    rng = np.random.default_rng(0)
    relief = 0.9 * create_noise(rng, 0.18, DETAIL_PIXELS_PER_MM)
    relief += 0.44 * create_noise(rng, 0.5, DETAIL_PIXELS_PER_MM)
    sheen_gain, shine_gain = (np.exp(sigma * relief - sigma**2 / 2) for sigma in RELIEF_SIGMAS)
    return sheen_gain, shine_gain
