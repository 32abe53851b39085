"""Finds single pores, and tests whether they stand out from noise."""

import math
from collections.abc import Collection
from typing import NamedTuple

import numpy as np

from stipple.analysis.imaging import compute_ramp, find_peaks, sample_map
from stipple.analysis.measurement import Marks
from stipple.analysis.pores.relief import Relief
from stipple.photos.arrays import FloatArray, IntArray

MIN_SPACING_PX = 2
"""Closer peaks belong to one pore."""
MIN_SALIENCE = 3.0
"""A peak's curvature over the local texture: 2.4 sigmas of pure noise."""
SALIENCE_RANGE = (1.5, 5.0)
"""Tuned on composited pores. A peak's reliability rises from 0 to 1 over this range."""
MIN_TEXTURE = 0.0004
"""The curvature of a fraction of an 8-bit level."""
LISTED_RADIUS_MM = 0.25
MIN_LISTED_SALIENCE = 4.0
"""3.2 sigmas, which noise reaches about once in a cm²."""
MAX_LISTED_COUNT = 100
"""For one zone. More would hide the photo under them."""


class Pores(NamedTuple):
    """Sorted by falling salience."""

    centers: IntArray
    """(x, y) in pixels of the relief."""
    saliences: FloatArray
    speck_centers: IntArray
    speck_saliences: FloatArray
    """Of the bright peaks that pass the same test. Noise gives as many of them as dark ones."""

    @property
    def excess_count(self) -> int:
        return max(len(self.centers) - len(self.speck_saliences), 0)


def compute_reliability(saliences: FloatArray) -> FloatArray:
    """Return each peak's weight, which is low where noise could have made the peak."""
    return compute_ramp(saliences, *SALIENCE_RANGE) ** 3


def compute_significance(zone_pores: Collection[Pores]) -> float:
    """Return the weighted excess of dark over bright peaks, in standard deviations of noise."""
    pits = compute_reliability(np.concatenate([pores.saliences for pores in zone_pores]))
    specks = compute_reliability(np.concatenate([pores.speck_saliences for pores in zone_pores]))
    return float(pits.sum() - specks.sum()) / math.sqrt(pits @ pits + specks @ specks + 1)


def detect_pores(relief: Relief) -> Pores:
    salience = relief.fine_curvature / (relief.fine_texture + MIN_TEXTURE)
    centers, speck_centers = (
        find_peaks(signed_salience, MIN_SPACING_PX, relief.mask & (signed_salience >= MIN_SALIENCE))
        for signed_salience in (salience, -salience)
    )
    saliences, speck_saliences = sample_map(salience, centers), -sample_map(salience, speck_centers)
    order = np.argsort(-saliences)
    return Pores(centers.take(order, axis=0), saliences[order], speck_centers, speck_saliences)


def list_visible_pores(relief: Relief, pores: Pores) -> Marks:
    salient_count = np.count_nonzero(pores.saliences >= MIN_LISTED_SALIENCE)
    count = min(int(salient_count), pores.excess_count, MAX_LISTED_COUNT)
    return Marks(
        centers=relief.locate_points(pores.centers[:count]),
        radii_mm=np.full(count, LISTED_RADIUS_MM),
        weights=pores.saliences[:count],
    )
