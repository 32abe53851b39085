"""Measures how visible pores are: the depth of the relief, times how much of it is dark pits.

One pore's diameter cannot be read from a selfie. Noise is as often bright as dark and has the same
strength everywhere, so it gives few pits that are much deeper than the relief around them.
"""

from collections.abc import Mapping
from statistics import fmean

import cv2
import numpy as np

from stipple.analysis import face_image
from stipple.analysis.imaging import (
    EPSILON,
    average_blocks,
    blur_image,
    compute_curvatures,
    compute_flat_indices,
    compute_weighted_mean,
    enlarge_image,
    sample_map,
)
from stipple.analysis.measurement import (
    Marks,
    Measurement,
    average_locally,
    blend_cheeks,
    blend_with_face,
    limit_bearded_chin,
)
from stipple.analysis.pores.relief import PIXELS_PER_MM, TEXTURE_WINDOW_MM, Relief
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray, Mask

CELL_CENTERS = (slice(PIXELS_PER_MM // 2, None, PIXELS_PER_MM),) * 2
"""Selects one pixel for each mm² of a relief."""
COARSE_PIXELS_PER_MM = PIXELS_PER_MM // 2
COARSE_SIGMA_PX = 1.2
"""Tuned, for a total blur near 0.45 mm. Finer detail is mostly the phone's noise or smoothing."""
MAX_PORE_DEPTH = 0.2
"""In log units. A blackhead counts no more than the deepest pores of real selfies."""
LINE_PENALTY = 0.5
"""At 1, a line has no depth, but neither has much of an elongated pore."""
SALIENCE_RANGE = (1.4, 4.4)
"""Pit depths over the mean relief. A pixel counts from the first, and no more from the second."""
MATTE_GLINT_CURVATURE = 0.0035
"""Tuned. Weaker specks are the noise of an ordinary selfie."""
FULL_EXCESS = 0.06
"""Near this mean, the relief is all pores, and only its depth tells more."""
PIT_EXPONENT = 2.0
"""Tuned. Light and the camera change the relief's depth more than its fraction of pits."""
FACE_WEIGHT = 0.3
"""Tuned. A zone's own reading is noisy enough that the other zones improve it."""
MARK_WEIGHT = 0.1
"""Of spots, pimples and blackheads. It leaves a value to a zone that they fill."""


def measure_pore_visibility(
    skin: Skin, reliefs: Mapping[Zone, Relief], mark_mask: Mask, pores: Marks
) -> Measurement:
    values, weights = np.zeros((2, *mark_mask[face_image.MM_GRID].shape), np.float32)
    zone_values = {}
    for zone, relief in reliefs.items():
        zone_weights = relief.mask[CELL_CENTERS].astype(np.float32)
        rows, columns = np.indices(zone_weights.shape)
        points = relief.locate_points((np.dstack([columns, rows]) + 0.5) * PIXELS_PER_MM)
        zone_weights[sample_map(mark_mask, points)] *= MARK_WEIGHT
        visibility = _map_visibility(relief, zone_weights)
        zone_values[zone] = float(np.average(visibility, weights=zone_weights))

        is_core = zone_weights > 0
        indices = compute_flat_indices(points[is_core] / face_image.PIXELS_PER_MM, values.shape)
        values.put(indices, visibility[is_core])
        weights.put(indices, zone_weights[is_core])
    zone_values = blend_cheeks(limit_bearded_chin(skin, zone_values))
    zone_values = blend_with_face(zone_values, fmean(zone_values.values()), FACE_WEIGHT)
    return Measurement(zone_values, average_locally(values, weights), pores)


def _map_visibility(relief: Relief, weights: FloatArray) -> FloatArray:
    """Return a map at 1 px/mm, like `weights`, whose weighted mean is the zone's value."""
    contrast = relief.fine_contrast.clip(-MAX_PORE_DEPTH, np.inf)
    coarse_contrast = blur_image(cv2.pyrDown(contrast), COARSE_SIGMA_PX)
    curvature, anisotropy = compute_curvatures(coarse_contrast)
    depth = average_blocks(np.abs(curvature), COARSE_PIXELS_PER_MM)
    depth = compute_weighted_mean(depth, weights, TEXTURE_WINDOW_MM).clip(EPSILON)
    salience = (curvature - LINE_PENALTY * anisotropy) / enlarge_image(depth, COARSE_PIXELS_PER_MM)
    excess = average_blocks(
        salience.clip(*SALIENCE_RANGE) - SALIENCE_RANGE[0], COARSE_PIXELS_PER_MM
    )

    # Glints hide pits, so their fraction is read mostly from the skin that has the fewest.
    glints = average_blocks(np.minimum(curvature + anisotropy, 0) ** 2, COARSE_PIXELS_PER_MM)
    glints = compute_weighted_mean(glints, weights, TEXTURE_WINDOW_MM)
    matte_weights = weights / (glints.clip(0) + MATTE_GLINT_CURVATURE**2)
    pit_factor = np.tanh(np.average(excess, weights=matte_weights) / FULL_EXCESS) ** PIT_EXPONENT
    gain = pit_factor / (np.average(excess, weights=weights) + EPSILON)
    return np.asarray(excess * gain * np.exp(np.average(np.log(depth), weights=weights)))
