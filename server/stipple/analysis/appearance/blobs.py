"""Finds round dark marks, the candidates for dark spots.

A mark's depth is its least drop in log green below two opposite points of a ring around it. A
wrinkle, a hair and the edge of a shadow all have a depth near 0.
"""

from typing import NamedTuple

import cv2
import numpy as np

from stipple.analysis.face_image import MM_GRID, PIXELS_PER_MM, ZONE_LABELS
from stipple.analysis.imaging import (
    blur_image,
    compute_median,
    compute_ramp,
    compute_weighted_mean,
    find_peaks,
    sample_map,
    sample_rings,
)
from stipple.analysis.measurement import Marks
from stipple.analysis.skin import Skin
from stipple.analysis.zones import ZONE_OUTLINES
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, IntArray, Mask

SIGMAS_MM_BY_OCTAVE = ((0.35, 0.6), (1.0,), (1.6, 2.8))
"""Each octave halves the resolution. Together they cover marks from 1 to 10 mm wide."""
RADIUS_PER_SIGMA = 1.7
SURROUND_SIGMA_RATIO = 4 / 3
"""The response is a difference of Gaussians, which peaks on a disc of about that radius."""
RING_RADIUS_RATIO = 1.65
RING_MARGIN_MM = 0.4
"""The ring lies just outside a blurred mark of its scale."""
MIN_RESPONSE = 0.01
MIN_DEPTH = 0.02
"""Log contrasts of about one and two 8-bit levels."""
MIN_SALIENCE = 5
MIN_DEPTH_PER_SPREAD = 0.6
"""Tuned: the response over the texture, and the depth over the ring's spread."""
TEXTURE_WINDOW_MM = 15
TEXTURE_WINDOW_RADII = 9
"""Tuned. The wider window applies, so that a large mark's own bright halo is little of it."""
MIN_TEXTURE_STRIDE_PX = 4
"""Of the color image. The narrowest window then holds about 120 samples."""
MAX_TEXTURE_RESPONSE = 0.05
"""Log contrast, tuned. It keeps one highlight from raising the texture of its whole window."""
MAX_CURVED_SKIN_SIGMA_MM = 1.0
NOSE_MARGIN_MM = 5
"""The hollows beside the nose and on the chin have the size and depth of a larger mark."""
PROFILE_RADIUS_RATIOS = (0.4, 1.5, 2.2)
MAX_OUTER_RISE = 0.3
"""Of the rise between the first two radii. Real spots gave less between the last two."""
ROUNDNESS_RAMP = (0.3, 0.6)
"""Tuned. A less round blob is a knot in a crease, a hair or the wire of a frame."""
EDGE_MARGIN_MM = 3
"""Tuned. Ears, lips, nostrils and brows reach this far into the zones when landmarks are off."""


class Blobs(NamedTuple):
    """Each field has one row for each blob. Contrasts are in natural log units."""

    centers: FloatArray
    """(x, y) in pixels of the color image."""
    radii_mm: FloatArray
    depths: FloatArray
    roundness: FloatArray
    """The least depth over the greatest, among the ring's diameters: 1 for a disc, 0 for a line."""
    ring_spreads: FloatArray
    """The standard deviation around the ring, which is high in creases and on edges."""
    textures: FloatArray
    """The mean bright response nearby. Marks are dark, while noise and glints go both ways."""

    def select(self, selection: Mask | IntArray) -> "Blobs":
        return Blobs(*(field[selection] for field in self))

    def rate_roundness(self) -> FloatArray:
        return compute_ramp(self.roundness, *ROUNDNESS_RAMP)


def find_blobs(skin: Skin) -> Blobs:
    nose_mask = skin.image.draw_mask(list(ZONE_OUTLINES[Zone.NOSE]), NOSE_MARGIN_MM)
    mask = skin.hairless_mask
    flat_mask = mask & ~nose_mask & (skin.image.zone_labels != ZONE_LABELS[Zone.CHIN])
    pyramid = (skin.log_green, skin.half_log_green, cv2.pyrDown(skin.half_log_green))
    groups = []
    for octave, sigmas_mm in enumerate(SIGMAS_MM_BY_OCTAVE):
        green, step = pyramid[octave], 2**octave
        for sigma_mm in sigmas_mm:
            if sigma_mm <= MAX_CURVED_SKIN_SIGMA_MM:
                groups.append(_find_blobs_at_scale(green, mask, sigma_mm, step))
            else:
                large_blobs = _find_blobs_at_scale(green, flat_mask, sigma_mm, step)
                groups.append(_remove_hollows(green, large_blobs, step))
    blobs = Blobs(*map(np.concatenate, zip(*groups, strict=True)))
    # Of one mark's scales, this weight keeps the largest that has nearly the full depth.
    marks = Marks(blobs.centers, blobs.radii_mm, blobs.depths * np.sqrt(blobs.radii_mm))
    return blobs.select(_find_distinct_indices(marks, skin.image.shape))


def _remove_hollows(image: FloatArray, blobs: Blobs, step: int) -> Blobs:
    """A spot ends at its edge, while the skin around a hollow keeps getting brighter."""
    radii = blobs.radii_mm * PIXELS_PER_MM / step
    centers = np.tile(blobs.centers / step, (len(PROFILE_RADIUS_RATIOS), 1))
    rings = sample_rings(image, centers, np.outer(PROFILE_RADIUS_RATIOS, radii).ravel())
    inner, middle, outer = np.split(compute_median(rings.mean(axis=0)), len(PROFILE_RADIUS_RATIOS))
    return blobs.select(outer - middle < MAX_OUTER_RISE * (middle - inner))


def rate_clearance(skin: Skin, centers: FloatArray, inset_mm: float = 0) -> FloatArray:
    """Return 0 within `inset_mm` of the zones' outer edge, and 1 inside, also where two meet."""
    is_in_zone = skin.image.zone_labels[MM_GRID] > 0
    distances_mm = cv2.distanceTransform(is_in_zone.view(np.uint8), cv2.DIST_L2, 3) - 0.5
    return compute_ramp(
        sample_map(distances_mm, centers / PIXELS_PER_MM) - inset_mm, 0, EDGE_MARGIN_MM
    )


def compute_ring_radii(radii_mm: FloatArray | float) -> FloatArray:
    """Return the radius of the ring around a blob, in pixels of the color image."""
    return np.asarray((RING_RADIUS_RATIO * radii_mm + RING_MARGIN_MM) * PIXELS_PER_MM)


def _find_blobs_at_scale(image: FloatArray, mask: Mask, sigma_mm: float, step: int) -> Blobs:
    """Find dark blobs in an `image` that has one pixel for each `step` of `mask`."""
    mask = np.ascontiguousarray(mask[::step, ::step])
    sigma, radius_mm = sigma_mm * PIXELS_PER_MM / step, RADIUS_PER_SIGMA * sigma_mm
    image = blur_image(image, sigma)
    response = blur_image(image, SURROUND_SIGMA_RATIO * sigma)
    response -= image
    stride = max(MIN_TEXTURE_STRIDE_PX // step, 2)
    texture = compute_weighted_mean(
        (-response[::stride, ::stride]).clip(0, MAX_TEXTURE_RESPONSE),
        mask[::stride, ::stride].astype(np.float32),
        max(TEXTURE_WINDOW_MM, TEXTURE_WINDOW_RADII * radius_mm) * PIXELS_PER_MM / step / stride,
    )
    centers = find_peaks(response, int(sigma) + 1, mask & (response > MIN_RESPONSE))
    textures = sample_map(texture, centers // stride)
    is_salient = sample_map(response, centers) > MIN_SALIENCE * textures
    centers, textures = centers[is_salient], textures[is_salient]

    rings = sample_rings(image, centers, compute_ring_radii(radius_mm) / step)
    depths = rings.mean(axis=0) - sample_map(image, centers)
    least_depths = depths.min(axis=0)
    blobs = Blobs(
        centers=centers * step,
        radii_mm=np.full(len(centers), radius_mm),
        depths=least_depths,
        roundness=least_depths / depths.max(axis=0).clip(MIN_DEPTH),
        ring_spreads=rings.std(axis=(0, 1)),
        textures=textures,
    )
    min_depths = np.maximum(MIN_DEPTH_PER_SPREAD * blobs.ring_spreads, MIN_DEPTH)
    return blobs.select(blobs.depths > min_depths)


def _find_distinct_indices(marks: Marks, shape: tuple[int, ...]) -> IntArray:
    """Return the indices of the marks whose centers no mark of higher weight covers."""
    owners = np.zeros(shape, np.uint16)
    centers = marks.centers.astype(int).tolist()
    radii = (marks.radii_mm * PIXELS_PER_MM).round().astype(int).tolist()
    for index in np.argsort(marks.weights).tolist():
        cv2.circle(owners, centers[index], radii[index] + 1, (index,), cv2.FILLED)
    return np.flatnonzero(sample_map(owners, marks.centers) == np.arange(len(radii)))
