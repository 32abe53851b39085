"""Composites a hand, a forearm, cream or a sheet mask over a real or a rendered face.

The sizes are an adult's, and the shading was chosen by eye.
"""

import cmath
import math
from dataclasses import replace
from typing import NamedTuple

import cv2
import numpy as np

from dev.faces.camera import encode_srgb
from dev.faces.compositing import Closeup
from stipple.analysis.imaging import blur_image, convert_to_linear, fill_polygon
from stipple.analysis.zones import BROW_INDICES, CORE_INDICES, EYE_INDICES, LIP_INDICES
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask


class Capsule(NamedTuple):
    """In mm, as x + iy from the limb's center. The fingers point along x."""

    start: complex
    end: complex
    radius: float


HAND = (
    Capsule(-200, -50, 30),
    Capsule(-45, -20, 39),
    Capsule(-45 + 30j, 5 + 50j, 10),
    Capsule(-5 - 28j, 45 - 32j, 8),
    Capsule(-10j, 63 - 12j, 9),
    Capsule(9j, 70 + 8j, 9),
    Capsule(-5 + 27j, 61 + 28j, 9),
)
FOREARM = (Capsule(-200, 200, 32),)
HAND_GAINS = np.array([1, 1.05, 1], np.float32)
"""Of linear R, G and B. A hand is less red than a face."""
EDGE_SHADING = 0.45
SHADOW_DEPTH = 0.4
"""Fractions of the light, at a limb's silhouette and in the shadow beside it."""
SHADOW_SIGMA_MM = 3
TEXTURE_SIDE_MM = 20
TEXTURE_SIGMA_MM = 3
EDGE_SIGMA_MM = 0.3
FEATURE_MARGINS_MM = (
    *((indices, 7) for indices in EYE_INDICES),
    *((indices, 2) for indices in (*BROW_INDICES, LIP_INDICES)),
)
"""What cream and a sheet mask leave bare."""
CREAM_EDGE_SIGMA_MM = 1
CREAM_SHADING_SIGMA_MM = 1.5
CREAM_SHADING_EXPONENT = 0.6
"""Cream follows the face's shading, and scatters light into its shadows."""


def add_limb(
    closeup: Closeup, limb: tuple[Capsule, ...], landmark_index: int, angle_degrees: float
) -> Closeup:
    """Center `limb` on a landmark, in the face's own skin. An angle of -90° points it up."""
    rows, columns = np.ogrid[: closeup.rgb.shape[0], : closeup.rgb.shape[1]]
    offsets = columns + 1j * rows - complex(*closeup.landmarks[landmark_index])
    points = offsets * cmath.rect(1 / closeup.pixels_per_mm, -math.radians(angle_degrees))
    heights = np.max([_compute_heights(points.astype(np.complex64), part) for part in limb], axis=0)
    radiance = convert_to_linear(closeup.rgb)
    shading = 1 - EDGE_SHADING * (1 - heights[..., np.newaxis])
    limb_radiance = _tile_cheek(closeup, radiance) * shading * HAND_GAINS
    radiance *= 1 - SHADOW_DEPTH * _soften_mask(closeup, heights > 0, SHADOW_SIGMA_MM)
    opacity = _soften_mask(closeup, heights > 0, EDGE_SIGMA_MM)
    return replace(closeup, rgb=encode_srgb(radiance + opacity * (limb_radiance - radiance)))


def add_cream(closeup: Closeup, albedo: tuple[float, ...], opacity: float = 1) -> Closeup:
    """Cover the face but for its features. `albedo` is linear RGB, relative to the sclera."""
    shape = closeup.rgb.shape[:2]
    mask = fill_polygon(shape, cv2.convexHull(closeup.landmarks.astype(np.float32)))
    for indices, margin_mm in FEATURE_MARGINS_MM:
        mask &= ~fill_polygon(shape, closeup.landmarks[indices], margin_mm * closeup.pixels_per_mm)
    radiance = convert_to_linear(closeup.rgb)
    red = blur_image(radiance[..., 0], CREAM_SHADING_SIGMA_MM * closeup.pixels_per_mm)
    shading = (red / np.median(red[mask]))[..., np.newaxis] ** CREAM_SHADING_EXPONENT
    eye_mask = fill_polygon(shape, closeup.landmarks[EYE_INDICES[0]])
    white_level = max(np.percentile(red[eye_mask], 95), np.percentile(red[mask], 75))
    cream_radiance = shading * float(white_level) * np.array(albedo, np.float32)
    opacities = opacity * _soften_mask(closeup, mask, CREAM_EDGE_SIGMA_MM)
    return replace(closeup, rgb=encode_srgb(radiance + opacities * (cream_radiance - radiance)))


def _compute_heights(points: FloatArray, capsule: Capsule) -> FloatArray:
    """Return the height of the capsule's surface over its radius, and 0 outside it."""
    positions = ((points - capsule.start) / (capsule.end - capsule.start)).real.clip(0, 1)
    distances = np.abs(points - capsule.start - positions * (capsule.end - capsule.start))
    return np.asarray(np.sqrt(np.maximum(1 - (distances / capsule.radius) ** 2, 0)))


def _tile_cheek(closeup: Closeup, radiance: FloatArray) -> FloatArray:
    """Return the color and the texture of a cheek without its shading, over the whole photo."""
    center = closeup.landmarks[CORE_INDICES[Zone.RIGHT_CHEEK]].mean(axis=0)
    side = round(TEXTURE_SIDE_MM * closeup.pixels_per_mm)
    left, top = np.round(center - side / 2).astype(int)
    patch = radiance[top : top + side, left : left + side]
    shading = blur_image(patch, TEXTURE_SIGMA_MM * closeup.pixels_per_mm)
    tile = patch / shading * np.median(patch, axis=(0, 1))
    height, width = radiance.shape[:2]
    return np.pad(tile, ((0, height - side), (0, width - side), (0, 0)), "symmetric")


def _soften_mask(closeup: Closeup, mask: Mask, sigma_mm: float) -> FloatArray:
    return blur_image(mask.astype(np.float32), sigma_mm * closeup.pixels_per_mm)[..., np.newaxis]
