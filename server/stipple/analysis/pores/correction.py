"""Removes what surface tilt, side light and skin texture add to the moments of a zone's pores."""

import cmath
import math
from typing import NamedTuple

from stipple.analysis.pores.moments import PoreMoments
from stipple.analysis.pores.texture import Texture

# Fitted on composited and rendered pores.
FORESHORTENING_GAIN = 0.33
WALL_SHADING_NOISE = 0.07
WALL_ELONGATION_GAIN = 0.44
WALL_TAPER_GAIN = 0.11
TEXTURE_GAIN = 0.47
CORRECTION_ERROR = 0.2
"""The standard error of a correction, relative to its size."""


class CorrectedMoments(NamedTuple):
    elongation: float
    taper: float
    """Along the axis of `elongation`."""
    elongation_error: float


def correct_moments(moments: PoreMoments, texture: Texture) -> CorrectedMoments:
    pore_share = 1 - texture.share

    # A shaded wall is a crescent, which lies across the light and tapers along it.
    wall_contrast, light_angle = cmath.polar(moments.wall_shading)
    wall_contrast = pore_share * max(wall_contrast - WALL_SHADING_NOISE, 0)
    wall_correction = cmath.rect(WALL_ELONGATION_GAIN * wall_contrast, 2 * light_angle)
    taper = moments.taper + cmath.rect(WALL_TAPER_GAIN * wall_contrast, 3 * light_angle)

    foreshortening = FORESHORTENING_GAIN * moments.foreshortening
    tilt_correction = -pore_share * foreshortening

    # Faint pores take on the direction of the lines and glints around them.
    texture_elongation = TEXTURE_GAIN * texture.fine
    texture_correction = -texture.share * texture_elongation
    corrections = (wall_correction, tilt_correction, texture_correction)
    elongation, doubled_angle = cmath.polar(moments.elongation + sum(corrections))
    axis = cmath.rect(1, doubled_angle / 2)

    # For faint pores, texture or tilt along the axis could account for what remains.
    confounders = (texture_elongation, foreshortening - texture_elongation, 0)
    discount = texture.share * max((confounder / axis**2).real for confounder in confounders)

    correction_size = math.hypot(*map(abs, corrections)) + discount
    return CorrectedMoments(
        elongation=elongation - discount,
        taper=abs((taper / axis**3).real),
        elongation_error=math.hypot(moments.elongation_error, CORRECTION_ERROR * correction_size),
    )
