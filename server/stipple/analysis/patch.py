"""The image of one zone, which every metric is measured on."""

from dataclasses import dataclass, replace
from functools import cached_property
from typing import Self

import cv2
import numpy as np

from stipple.analysis.blur import measure_blur
from stipple.domain.measurements import HiddenReason
from stipple.domain.skin import Zone
from stipple.photos.arrays import ByteImage, FloatArray, Mask

NORMAL_SMOOTHING_MM = 4.0


@dataclass(frozen=True)
class ZonePatch:
    """A zone's bounding box with a margin. Points are (x, y) in pixels of `rgb`.

    The photo is cropped and at most reduced, never rotated, because interpolation would blur pores
    by an amount that depends on the head's roll.
    """

    rgb: ByteImage
    """(height, width, 3) sRGB."""
    pixels_per_mm: float
    quantization_step: float
    """As in `DecodedPhoto`."""
    zone_mask: Mask
    """The zone's polygon."""
    skin_mask: Mask
    """`zone_mask` without hair, beard, glasses and nostrils. It includes `clipped_mask`."""
    clipped_mask: Mask
    """Skin under a highlight that saturates the sensor."""
    landmarks: FloatArray
    """(468, 2)."""
    landmark_normals: FloatArray
    """(468, 3) unit vectors. A surface that faces the camera has (0, 0, -1)."""
    down_direction: FloatArray
    """The unit vector from forehead to chin."""

    @cached_property
    def luma(self) -> ByteImage:
        return cv2.cvtColor(self.rgb, cv2.COLOR_RGB2GRAY)

    @cached_property
    def unclipped_skin_mask(self) -> Mask:
        return self.skin_mask & ~self.clipped_mask

    def crop_to_skin(self, margin_mm: float) -> Self:
        left, top, width, height = cv2.boundingRect(self.skin_mask.view(np.uint8))
        margin = round(margin_mm * self.pixels_per_mm)
        columns = slice(max(left - margin, 0), left + width + margin)
        rows = slice(max(top - margin, 0), top + height + margin)
        return replace(
            self,
            rgb=self.rgb[rows, columns],
            zone_mask=self.zone_mask[rows, columns],
            skin_mask=self.skin_mask[rows, columns],
            clipped_mask=self.clipped_mask[rows, columns],
            landmarks=self.landmarks - np.array([columns.start, rows.start], np.float32),
        )

    def interpolate_normals(self, points: FloatArray) -> FloatArray:
        """Return the (n, 3) unit surface normals at (n, 2) `points`."""
        height, width = self.zone_mask.shape
        is_inside = ((self.landmarks >= 0) & (self.landmarks < (width, height))).all(axis=1)
        x_offsets = points[:, :1] - self.landmarks[is_inside, 0]
        y_offsets = points[:, 1:] - self.landmarks[is_inside, 1]
        smoothing = NORMAL_SMOOTHING_MM * self.pixels_per_mm
        proximity = 1 / (1 + (x_offsets**2 + y_offsets**2) / smoothing**2)
        normals: FloatArray = (proximity * proximity * proximity) @ self.landmark_normals[is_inside]
        normals /= np.linalg.norm(normals, axis=1, keepdims=True)
        return normals


@dataclass(frozen=True)
class FacePatches:
    zones: dict[Zone, ZonePatch]
    """The zones that are not hidden."""
    eyes: list[ZonePatch]
    """Both eyes, with the opening between the lids as `zone_mask` and `skin_mask`."""
    hidden_reasons: dict[Zone, HiddenReason]

    @property
    def pixels_per_mm(self) -> float:
        """The resolution that all patches share."""
        return self.eyes[0].pixels_per_mm

    @cached_property
    def blur_mm(self) -> float:
        return measure_blur((eye.luma for eye in self.eyes), self.pixels_per_mm)
