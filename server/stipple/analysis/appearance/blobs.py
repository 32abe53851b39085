"""Finds round marks, which dark spots and breakouts then judge by their color.

A mark's depth is its least drop in log green below two opposite points of a ring around it. A
wrinkle, a hair and the edge of a shadow all have a depth near 0.
"""

from typing import NamedTuple, Self

import cv2
import numpy as np

from stipple.analysis.face_image import PIXELS_PER_MM
from stipple.analysis.imaging import (
    blur_image,
    compute_weighted_mean,
    find_peaks,
    sample_map,
    sample_rings,
)
from stipple.analysis.skin import Skin
from stipple.photos.arrays import FloatArray, IntArray, Mask

SIGMAS_MM_BY_OCTAVE = ((0.35, 0.6), (1.0, 1.6), (2.8,))
"""Each octave halves the resolution. Together they cover marks from 1 to 10 mm wide."""
RADIUS_PER_SIGMA = 1.7
SURROUND_SIGMA_RATIO = 4 / 3
RING_RADIUS_PER_SIGMA = 2.8
RING_MARGIN_MM = 0.4
"""The ring lies just outside a blurred mark of its scale."""
MIN_RESPONSE = 0.01
MIN_DEPTH = 0.02
"""Log contrasts of about one and two 8-bit levels."""
TEXTURE_WINDOW_MM = 15
MAX_TEXTURE_RESPONSE = 0.05
"""Keeps one highlight from raising the texture of its whole window."""
CHANNEL_MIX = 0.06
"""Of red, added to green and blue, whose logarithms are noisy on saturated dark skin."""


class Blobs(NamedTuple):
    """Each field has one row for each blob. Contrasts are in natural log units."""

    centers: FloatArray
    """(x, y) in pixels of the color image."""
    radii_mm: FloatArray
    depths: FloatArray
    absorbances: FloatArray
    """The median drop of red, green and blue."""
    ring_spreads: FloatArray
    """The standard deviation around the ring, which is high in creases and on edges."""
    textures: FloatArray
    """The mean bright response nearby. Marks are dark, while noise and glints go both ways."""

    def select(self, selection: Mask | IntArray) -> Self:
        return self._make(field[selection] for field in self)


def find_blobs(skin: Skin) -> Blobs:
    mixing = np.eye(3)
    mixing[:, 0] += CHANNEL_MIX
    log_rgb = np.log(cv2.transform(np.exp(skin.log_rgb), mixing))
    groups = []
    for octave, sigmas_mm in enumerate(SIGMAS_MM_BY_OCTAVE):
        step = 2**octave
        mask = skin.bare_mask[::step, ::step]
        groups += [_find_at_scale(log_rgb, mask, sigma_mm, step) for sigma_mm in sigmas_mm]
        log_rgb = cv2.pyrDown(log_rgb)
    return _drop_overlaps(Blobs(*map(np.concatenate, zip(*groups, strict=True))), skin.image.shape)


def _find_at_scale(log_rgb: FloatArray, mask: Mask, sigma_mm: float, step: int) -> Blobs:
    pixels_per_mm = PIXELS_PER_MM / step
    smooth_rgb = blur_image(log_rgb, sigma_mm * pixels_per_mm)
    green = cv2.extractChannel(smooth_rgb, 1)
    response = blur_image(green, SURROUND_SIGMA_RATIO * sigma_mm * pixels_per_mm) - green
    texture = compute_weighted_mean(
        (-response).clip(0, MAX_TEXTURE_RESPONSE),
        mask.astype(np.float32),
        TEXTURE_WINDOW_MM * pixels_per_mm,
    )
    is_candidate = mask & (response > np.maximum(2 * texture, MIN_RESPONSE))
    centers = find_peaks(response, int(sigma_mm * pixels_per_mm) + 1, is_candidate)

    ring_radius = (RING_RADIUS_PER_SIGMA * sigma_mm + RING_MARGIN_MM) * pixels_per_mm
    rings = sample_rings(smooth_rgb, centers, ring_radius)
    pair_drops = rings.mean(axis=0) - sample_map(smooth_rgb, centers)[:, np.newaxis]
    blobs = Blobs(
        centers=centers * step,
        radii_mm=np.full(len(centers), RADIUS_PER_SIGMA * sigma_mm),
        depths=pair_drops[..., 1].min(axis=1),
        absorbances=np.median(pair_drops, axis=1),
        ring_spreads=rings[..., 1].std(axis=(0, 2)),
        textures=sample_map(texture, centers),
    )
    return blobs.select(blobs.depths > MIN_DEPTH)


def _drop_overlaps(blobs: Blobs, shape: tuple[int, ...]) -> Blobs:
    """Keep one scale of each mark: the largest that has nearly its full depth."""
    blobs = blobs.select(np.argsort(blobs.depths * np.sqrt(blobs.radii_mm)))
    owners = np.zeros(shape, np.int32)
    radii = (blobs.radii_mm * PIXELS_PER_MM).round().astype(int).tolist()
    for index, center in enumerate(blobs.centers.tolist()):
        cv2.circle(owners, center, radii[index] + 1, (index,), cv2.FILLED)
    return blobs.select(sample_map(owners, blobs.centers) == np.arange(len(radii)))
