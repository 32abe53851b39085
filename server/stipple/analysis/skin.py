"""The skin of a face, which every metric is measured on, and the zones that are hidden."""

from dataclasses import dataclass
from functools import cached_property

import cv2
import numpy as np

from stipple.analysis.cover import find_cover
from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, ZONE_LABELS, FaceImage
from stipple.analysis.imaging import average_blocks
from stipple.analysis.lighting import Lighting
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray, Mask

CLIPPED_SRGB_LEVEL = 240
"""Of the green channel. Tone curves leave no detail above it."""
MIN_CORE_AREA_MM2 = 180
"""A smaller core holds too few pores to measure: about 70."""
MIN_BARE_FRACTION = 0.25
"""Of a zone. The skin between thicker cover is shaded by it."""
MIN_GLARE_FRACTION = 0.5
"""Of a hidden zone's core that is clipped, to name glare as the reason."""
MIN_HAIR_FRACTION = 0.6
"""Of a hidden zone's cover, to name it as hair."""
MIN_BEARD_FRACTION = 0.2
"""Of the chin. Creases and the jaw's edge pass for less hair than this."""
CHANNEL_MIX = 0.06
"""Of red, added to green and blue, whose logarithms are noisy on saturated dark skin."""


@dataclass(frozen=True)
class Skin:
    """Maps have the shape of `image`, unless they are coarse: at 1 px/mm."""

    image: FaceImage
    lighting: Lighting
    log_rgb: FloatArray
    coarse_log_rgb: FloatArray
    bare_mask: Mask
    """The zones without cover."""
    hair_mask: Mask

    @cached_property
    def hairless_mask(self) -> Mask:
        return self.bare_mask & ~self.hair_mask

    @cached_property
    def has_beard(self) -> bool:
        is_chin = self.image.coarse_zone_masks[Zone.CHIN]
        return bool(self.hair_mask[MM_GRID][is_chin].mean() >= MIN_BEARD_FRACTION)

    @cached_property
    def clipped_mask(self) -> Mask:
        return np.asarray(cv2.extractChannel(self.image.rgb, 1) >= CLIPPED_SRGB_LEVEL)

    @cached_property
    def core_labels(self) -> IntArray:
        """The zone labels of the hairless, unclipped cores, and 0 elsewhere."""
        is_clear = self.image.core_mask & self.hairless_mask & ~self.clipped_mask
        return np.asarray(self.image.zone_labels * is_clear)

    @cached_property
    def log_green(self) -> FloatArray:
        """Marks have more contrast in green than in red, and less noise than in blue."""
        return cv2.extractChannel(self.log_rgb, 1)

    @cached_property
    def half_log_green(self) -> FloatArray:
        """`log_green` at half its resolution."""
        return cv2.pyrDown(self.log_green)

    @cached_property
    def log_color(self) -> FloatArray:
        """`log_rgb` at half its resolution, with less noise."""
        mixing = np.eye(3)
        mixing[:, 0] += CHANNEL_MIX
        return np.asarray(np.log(cv2.transform(np.exp(cv2.pyrDown(self.log_rgb)), mixing)))

    @cached_property
    def hidden_reasons(self) -> dict[Zone, HiddenReason]:
        return {zone: reason for zone in Zone if (reason := self._find_hidden_reason(zone))}

    @property
    def visible_zones(self) -> list[Zone]:
        return [zone for zone in Zone if zone not in self.hidden_reasons]

    def _find_hidden_reason(self, zone: Zone) -> HiddenReason | None:
        zone_mask = self.image.zone_labels == ZONE_LABELS[zone]
        pixel_count = np.count_nonzero(self.core_labels == ZONE_LABELS[zone])
        has_core = pixel_count >= MIN_CORE_AREA_MM2 * PIXELS_PER_MM**2
        bare_count = np.count_nonzero(zone_mask & self.bare_mask)
        if has_core and bare_count >= MIN_BARE_FRACTION * np.count_nonzero(zone_mask):
            return None
        if self.clipped_mask[zone_mask & self.image.core_mask].mean() >= MIN_GLARE_FRACTION:
            return HiddenReason.GLARE
        cover_mask = zone_mask & ~self.hairless_mask
        hair_count = np.count_nonzero(cover_mask & self.hair_mask)
        if zone is Zone.NOSE or hair_count <= MIN_HAIR_FRACTION * np.count_nonzero(cover_mask):
            return HiddenReason.COVERED
        return HiddenReason.BEARD if zone is Zone.CHIN else HiddenReason.HAIR


def extract_skin(image: FaceImage, lighting: Lighting) -> Skin:
    log_rgb = lighting.convert_to_log(image.rgb)
    coarse_log_rgb = average_blocks(log_rgb, PIXELS_PER_MM)
    covered_mask, hair_mask = find_cover(image, log_rgb, coarse_log_rgb)
    hair_mask &= image.zone_labels != ZONE_LABELS[Zone.NOSE]
    bare_mask = (image.zone_labels > 0) & ~covered_mask
    return Skin(image, lighting, log_rgb, coarse_log_rgb, bare_mask, hair_mask)
