"""Measures the direction of the texture between pores, which motion and grazing light streak.

An elongation is a complex number: its magnitude is 0 for no preferred direction, and its argument
is twice the angle of the long axis, so that elongations along one axis add up.
"""

from collections.abc import Mapping

import cv2
import numpy as np

from stipple.analysis.imaging import EPSILON, compute_median, dilate_mask
from stipple.analysis.pores.detection import Pores
from stipple.analysis.pores.relief import PIXELS_PER_MM, Relief
from stipple.domain.skin import Zone

PORE_EXCLUSION_RADIUS_MM = 0.7
"""Reaches past the tip of a teardrop."""


def measure_face_streaks(reliefs: Mapping[Zone, Relief], pores: Mapping[Zone, Pores]) -> complex:
    """Return the zones' median. Motion streaks every zone, and a wrinkle or a hair only one."""
    streaks = [_measure_zone_streaks(reliefs[zone], pores[zone]) for zone in reliefs]
    return complex(compute_median(np.real(streaks)), compute_median(np.imag(streaks)))


def _measure_zone_streaks(relief: Relief, pores: Pores) -> complex:
    """Return the elongation of the fine texture, from its normalized structure tensor."""
    is_pore = np.zeros_like(relief.mask)
    is_pore[pores.centers[:, 1], pores.centers[:, 0]] = True
    is_between_pores = relief.mask & ~dilate_mask(is_pore, PORE_EXCLUSION_RADIUS_MM * PIXELS_PER_MM)
    indices = np.flatnonzero(is_between_pores)[::3]
    x_gradient = cv2.Scharr(relief.fine_curvature, -1, 1, 0).take(indices)
    y_gradient = cv2.Scharr(relief.fine_curvature, -1, 0, 1).take(indices)
    xx, yy, xy = x_gradient @ x_gradient, y_gradient @ y_gradient, x_gradient @ y_gradient
    return complex(yy - xx, -2 * xy) / float(xx + yy + EPSILON)
