"""Measures how visible pores are: the depth of the relief, times how much of it is dark pits.

One pore's diameter cannot be read from a selfie. Noise is as often bright as dark and has the same
strength everywhere, so it gives few pits that are much deeper than the relief around them.
"""

from collections.abc import Mapping

import cv2
import numpy as np

from stipple.analysis import face_image
from stipple.analysis.imaging import compute_flat_indices, sample_map
from stipple.analysis.measurement import Marks, Measurement, average_locally, blend_cheeks
from stipple.analysis.pores.relief import PIXELS_PER_MM, Relief
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask

LINE_PENALTY = 0.5
"""At 1, a line has no depth, but neither has much of an elongated pore."""
SALIENCE_RANGE = (1.4, 4.4)
"""Pit depths over the mean relief. A pixel counts from the first, and no more from the second."""
PIT_EXPONENT = 1.4
GRAIN_EXPONENT = 0.32
SHADING_EXPONENT = 0.2
"""Tuned. Sharpening and noise raise the finest grain, defocus lowers it, and hard light adds depth."""
MARK_WEIGHT = 0.01
"""Of spots, pimples and blackheads. It leaves a value to a zone that they fill."""


def measure_pore_visibility(
    skin: Skin, reliefs: Mapping[Zone, Relief], mark_mask: Mask, pores: Marks
) -> Measurement:
    values, weights = np.zeros((2, *mark_mask[face_image.MM_GRID].shape), np.float32)
    zone_values = {}
    for zone, relief in reliefs.items():
        points = np.argwhere(relief.mask[::PIXELS_PER_MM, ::PIXELS_PER_MM].T) * PIXELS_PER_MM
        face_points = relief.locate_points(points)
        sample_weights = np.where(sample_map(mark_mask, face_points), MARK_WEIGHT, 1)
        depth, grain, pit_excess = (
            sample_map(feature, points) for feature in _map_features(relief)
        )
        mean_excess = np.average(pit_excess, weights=sample_weights)
        zone_values[zone] = float(
            np.median(depth)
            * mean_excess**PIT_EXPONENT
            / np.median(grain) ** GRAIN_EXPONENT
            / skin.shading_contrast**SHADING_EXPONENT
        )
        indices = compute_flat_indices(face_points / face_image.PIXELS_PER_MM, values.shape)
        values.put(indices, zone_values[zone] * pit_excess / (mean_excess or 1))
        weights.put(indices, sample_weights)
    return Measurement(blend_cheeks(zone_values), average_locally(values, weights), pores)


def _map_features(relief: Relief) -> tuple[FloatArray, FloatArray, FloatArray]:
    """Return the relief's depth, its finest grain, and the pits' excess salience per mm²."""
    curvature, anisotropy = relief.coarse_curvatures
    depth = relief.compute_texture(np.abs(curvature))
    grain = relief.compute_texture(np.abs(cv2.Laplacian(relief.log_luma, -1, ksize=3)))
    salience = (curvature - LINE_PENALTY * anisotropy) / depth
    excess = salience.clip(*SALIENCE_RANGE) - SALIENCE_RANGE[0]
    return depth, grain, cv2.blur(excess, (PIXELS_PER_MM,) * 2).clip(0)
