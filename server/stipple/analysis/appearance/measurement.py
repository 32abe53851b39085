"""Scores the appearance of every visible zone."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass

from stipple.analysis.appearance.blackheads import BLACKHEAD_SCALE, measure_blackheads
from stipple.analysis.appearance.breakouts import BREAKOUT_SCALE, compute_clear_weight, map_pimples
from stipple.analysis.appearance.dark_spots import DARK_SPOT_SCALE, map_dark_spots
from stipple.analysis.appearance.oil import OIL_SCALE, estimate_white_level, measure_oil
from stipple.analysis.appearance.redness import REDNESS_SCALE, measure_redness
from stipple.analysis.appearance.reflection import SkinLayers, separate_reflection
from stipple.analysis.appearance.skin_color import estimate_skin_color
from stipple.analysis.appearance.skin_image import create_skin_image
from stipple.analysis.patch import ZonePatch
from stipple.domain.skin import Zone


@dataclass(frozen=True)
class AppearanceScores:
    oil: int
    redness: int
    dark_spots: int
    breakouts: int
    blackheads: int


def measure_appearance(
    zone_patches: Mapping[Zone, ZonePatch], eye_patches: Sequence[ZonePatch]
) -> dict[Zone, AppearanceScores]:
    """Score the visible zones together, because oil and redness refer to the whole face."""
    if not zone_patches:
        return {}
    skins = create_skin_layers(zone_patches)
    pimple_maps = {zone: map_pimples(skin) for zone, skin in skins.items()}
    clear_weights = {zone: compute_clear_weight(pimple_maps[zone]) for zone in skins}
    spot_maps = {zone: map_dark_spots(zone, skins[zone], clear_weights[zone]) for zone in skins}
    white_level = estimate_white_level(eye_patches, skins.values())
    redness = measure_redness(skins, clear_weights)
    return {
        zone: AppearanceScores(
            OIL_SCALE.compute_score(measure_oil(zone, skin, white_level)),
            REDNESS_SCALE.compute_score(redness[zone]),
            DARK_SPOT_SCALE.compute_score(skin.image.compute_mean(spot_maps[zone])),
            BREAKOUT_SCALE.compute_score(skin.image.compute_area_mm2(pimple_maps[zone])),
            BLACKHEAD_SCALE.compute_score(measure_blackheads(zone, skin)),
        )
        for zone, skin in skins.items()
    }


def create_skin_layers(zone_patches: Mapping[Zone, ZonePatch]) -> dict[Zone, SkinLayers]:
    images = {zone: create_skin_image(patch) for zone, patch in zone_patches.items()}
    color = estimate_skin_color(images.values())
    return {zone: separate_reflection(image, color) for zone, image in images.items()}
