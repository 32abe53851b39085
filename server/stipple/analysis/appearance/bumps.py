"""Finds skin-colored bumps: a lit side next to a shaded side, both on otherwise even skin."""

import cv2
import numpy as np

from stipple.analysis.appearance.blobs import rate_clearance
from stipple.analysis.face_image import PIXELS_PER_MM
from stipple.analysis.imaging import (
    blur_image,
    compute_curvatures,
    compute_local_mean,
    compute_ramp,
    find_peaks,
    measure_polygon_distances,
    sample_map,
)
from stipple.analysis.measurement import NO_MARKS, Marks
from stipple.analysis.skin import Skin
from stipple.domain.skin import Zone
from stipple.photos.arrays import FloatArray

STEP = 2
"""Bumps are searched at the color image's resolution over this."""
SIGMA_PX = 0.7
SIDE_DISTANCE_PX = 5
"""At that resolution, each side of a bump of `RADIUS_MM` is a blob, and this window spans both."""
RADIUS_MM = 1.5
TEXTURE_WINDOW_MM = 25
"""Wide enough that a cluster of bumps does not pass for texture."""
MIN_TEXTURE = 0.004
"""Tuned, in log contrast per px². It keeps noise on smoothed skin from being salient."""
SALIENCE_RAMP = (1.55, 2.6)
"""Tuned: the weaker side's curvature over the mean curvature nearby, plus `MIN_TEXTURE`."""
NOSE_DISTANCE_RAMP_MM = (1, 4)
"""The wings of the nose reach this far past its outline when landmarks are off."""
EDGE_INSET_MM = 2.5
"""Tuned. The rims of lips, nostrils and ears have a lit and a shaded side too."""


def find_bumps(skin: Skin) -> Marks:
    """Skip the nose, whose own curves have that pattern. A weight is a radius in mm."""
    green = blur_image(skin.half_log_green, SIGMA_PX)
    mean_curvature, anisotropy = compute_curvatures(green)
    window = np.ones((SIDE_DISTANCE_PX,) * 2, np.uint8)
    shaded_side = cv2.dilate(mean_curvature - anisotropy, window)
    lit_side = cv2.dilate(-mean_curvature - anisotropy, window)
    texture = compute_local_mean(
        np.abs(mean_curvature) + anisotropy, TEXTURE_WINDOW_MM * PIXELS_PER_MM / STEP
    )
    salience = blur_image(np.minimum(shaded_side, lit_side) / (texture + MIN_TEXTURE), SIGMA_PX)
    is_candidate = skin.hairless_mask[::STEP, ::STEP] & (salience > SALIENCE_RAMP[0])
    if not is_candidate.any():
        return NO_MARKS
    centers = find_peaks(salience, SIDE_DISTANCE_PX // 2, is_candidate)
    certainties = compute_ramp(sample_map(salience, centers), *SALIENCE_RAMP)
    certainties *= _rate_nose_clearance(skin, centers * STEP)
    return Marks(
        centers=centers * STEP,
        radii_mm=np.full(len(centers), RADIUS_MM),
        weights=RADIUS_MM * certainties * rate_clearance(skin, centers * STEP, EDGE_INSET_MM),
    )


def _rate_nose_clearance(skin: Skin, centers: FloatArray) -> FloatArray:
    distances = measure_polygon_distances(skin.image.get_zone_outline(Zone.NOSE), centers)
    return compute_ramp(distances / PIXELS_PER_MM, *NOSE_DISTANCE_RAMP_MM)
