"""Separates bare skin from hair, beard, glasses and other cover, and finds hidden zones.

Cover is judged against the same face's skin, so no limit depends on skin tone or exposure.
"""

from dataclasses import replace
from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.imaging import (
    LOG_LEVELS,
    blur_image,
    convert_to_log,
    dilate_mask,
    reduce_image,
    resize_mask,
)
from stipple.analysis.patch import FacePatches, ZonePatch
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask

PIXELS_PER_MM = 2.5
CLIPPED_LOG_LEVEL = LOG_LEVELS[236]
WASHED_OUT_LOG_LEVEL = LOG_LEVELS[225]

# Levels are natural logarithms of the red channel, where pigment has the least contrast.
# Saturation is log(red / green), which is positive on all skin.
MIN_SKIN_SATURATION = 0.05
MIN_SATURATION_RATIO = 0.3
MAX_SATURATION_DEFICIT = 0.33
MAX_SATURATION_EXCESS = 1.3
MAX_LEVEL_DEFICIT = 1.9
HIGHLIGHT_LEVEL_EXCESS = 0.35
GLARE_LEVEL_EXCESS = 0.7
MAX_HIGHLIGHT_SHARE = 0.67
"""A bright gray area that covers more of a zone is a face mask or white hair, unless it clips."""

DETAIL_SIGMA_MM = 1.2
MAX_DETAIL_CONTRAST = 0.5
TEXTURE_WINDOW_SIGMA_MM = 1.5
WRINKLE_ENERGY_WEIGHT = 0.3
MAX_ORIENTED_GRADIENT = 0.085
MAX_DARK_TEXTURE = 0.06
MAX_BLEMISH_EXTENT_MM = 12
COVER_MARGIN_MM = 1.2

# The skin beside a fringe or a beard has stray hairs on it; the skin beside glasses does not.
MIN_BARE_SHARES = {
    Zone.FOREHEAD: 0.67,
    Zone.NOSE: 0.33,
    Zone.LEFT_CHEEK: 0.33,
    Zone.RIGHT_CHEEK: 0.33,
    Zone.CHIN: 0.5,
}
MIN_UNCLIPPED_SHARE = 0.2
MIN_HAIR_SHARE_OF_COVER = 0.6


class ZoneColors(NamedTuple):
    """Maps at `PIXELS_PER_MM`."""

    level: FloatArray
    saturation: FloatArray
    zone_mask: Mask
    is_clipped: Mask


class SkinReference(NamedTuple):
    level: float
    saturation: float


def mask_skin(patches: FacePatches) -> FacePatches:
    """Return `patches` with skin masks, and with hidden zones moved to `hidden_reasons`."""
    zone_colors = {zone: _extract_colors(patch) for zone, patch in patches.zones.items()}
    reference = _estimate_reference(list(zone_colors.values()))
    visible_patches, hidden_reasons = {}, {}
    for zone, colors in zone_colors.items():
        is_hair = _find_hair_texture(colors.level, reference, has_wrinkles=zone is Zone.FOREHEAD)
        is_bare = ~_select_cover(is_hair | _find_other_colors(colors, reference))
        if reason := _get_hidden_reason(zone, colors, is_bare, is_hair):
            hidden_reasons[zone] = reason
        else:
            visible_patches[zone] = _apply_masks(patches.zones[zone], is_bare, colors.is_clipped)
    if hidden_reasons.get(Zone.CHIN) is HiddenReason.BEARD:
        for cheek in hidden_reasons.keys() & {Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK}:
            if hidden_reasons[cheek] is HiddenReason.HAIR:
                hidden_reasons[cheek] = HiddenReason.BEARD
    return FacePatches(visible_patches, patches.eyes, hidden_reasons)


def _extract_colors(patch: ZonePatch) -> ZoneColors:
    rgb = reduce_image(patch.rgb, PIXELS_PER_MM / patch.pixels_per_mm)
    red, green, _ = cv2.split(convert_to_log(rgb))
    zone_mask = resize_mask(patch.zone_mask, red.shape)
    return ZoneColors(red, red - green, zone_mask, is_clipped=green >= CLIPPED_LOG_LEVEL)


def _estimate_reference(zone_colors: list[ZoneColors]) -> SkinReference:
    levels = np.concatenate([colors.level[colors.zone_mask] for colors in zone_colors])
    saturations = np.concatenate([colors.saturation[colors.zone_mask] for colors in zone_colors])
    is_skin = saturations >= min(MIN_SKIN_SATURATION, saturations.max())
    return SkinReference(float(np.median(levels[is_skin])), float(np.median(saturations[is_skin])))


def _find_hair_texture(level: FloatArray, reference: SkinReference, has_wrinkles: bool) -> Mask:
    """Find strands and frames by their parallel edges, and short beards by their dark specks."""
    # Capping the level flattens highlights, whose glints would pass for hair.
    level = np.minimum(level, reference.level + HIGHLIGHT_LEVEL_EXCESS)
    detail = level - blur_image(level, DETAIL_SIGMA_MM * PIXELS_PER_MM)
    detail = detail.clip(-MAX_DETAIL_CONTRAST, MAX_DETAIL_CONTRAST)
    x_gradient = cv2.Sobel(detail, -1, 1, 0, scale=1 / 8)
    y_gradient = cv2.Sobel(detail, -1, 0, 1, scale=1 / 8)
    window_sigma = TEXTURE_WINDOW_SIGMA_MM * PIXELS_PER_MM
    vertical_energy = blur_image(x_gradient * x_gradient - y_gradient * y_gradient, window_sigma)
    diagonal_energy = blur_image(2 * x_gradient * y_gradient, window_sigma)
    if has_wrinkles:
        # Wrinkles are horizontal, which is negative energy here, while hair hangs down.
        vertical_energy[vertical_energy < 0] *= WRINKLE_ENERGY_WEIGHT
    oriented_energy = cv2.magnitude(vertical_energy, diagonal_energy)
    dark_texture = blur_image(np.maximum(-detail, 0), window_sigma)
    return (oriented_energy > MAX_ORIENTED_GRADIENT**2) | (dark_texture > MAX_DARK_TEXTURE)


def _find_other_colors(colors: ZoneColors, reference: SkinReference) -> Mask:
    level_excess = blur_image(colors.level, 1) - reference.level
    saturation = blur_image(colors.saturation, PIXELS_PER_MM)
    # White shine dilutes the saturation in proportion to the light that it adds.
    is_gray = saturation * np.exp(np.maximum(level_excess, 0)) < min(
        reference.saturation * MIN_SATURATION_RATIO, reference.saturation - MAX_SATURATION_DEFICIT
    )
    is_highlight = (level_excess > GLARE_LEVEL_EXCESS) | (colors.level > WASHED_OUT_LOG_LEVEL)
    if is_gray[colors.zone_mask].mean() > MAX_HIGHLIGHT_SHARE:
        is_highlight = colors.is_clipped
    return np.asarray(
        (is_gray & ~is_highlight)
        | (saturation > reference.saturation + MAX_SATURATION_EXCESS)
        | (level_excess < -MAX_LEVEL_DEFICIT)
    )


def _select_cover(candidates: Mask) -> Mask:
    """Drop the islands that are small enough to be a mole or a pimple, and widen the rest."""
    _, labels, stats, _ = cv2.connectedComponentsWithStats(candidates.view(np.uint8))
    corners, sizes = stats[:, :2], stats[:, 2:4]
    touches_border = ((corners == 0) | (corners + sizes == candidates.shape[::-1])).any(axis=1)
    is_cover = touches_border | (sizes.max(axis=1) > MAX_BLEMISH_EXTENT_MM * PIXELS_PER_MM)
    return dilate_mask(candidates & is_cover.take(labels), COVER_MARGIN_MM * PIXELS_PER_MM)


def _get_hidden_reason(
    zone: Zone, colors: ZoneColors, is_bare: Mask, is_hair: Mask
) -> HiddenReason | None:
    zone_mask = colors.zone_mask
    if is_bare[zone_mask].mean() < MIN_BARE_SHARES[zone]:
        if zone is Zone.NOSE or is_hair[zone_mask & ~is_bare].mean() < MIN_HAIR_SHARE_OF_COVER:
            return HiddenReason.COVERED
        return HiddenReason.BEARD if zone is Zone.CHIN else HiddenReason.HAIR
    if (is_bare & ~colors.is_clipped)[zone_mask].mean() < MIN_UNCLIPPED_SHARE:
        return HiddenReason.GLARE
    return None


def _apply_masks(patch: ZonePatch, is_bare: Mask, is_clipped: Mask) -> ZonePatch:
    skin_mask = patch.zone_mask & resize_mask(is_bare, patch.zone_mask.shape)
    if not is_clipped.any():
        return replace(patch, skin_mask=skin_mask)
    clipped_mask = skin_mask & resize_mask(is_clipped, skin_mask.shape)
    return replace(patch, skin_mask=skin_mask, clipped_mask=clipped_mask)
