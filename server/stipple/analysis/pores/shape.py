"""Decides a zone's pore shape, after discounting everything else that elongates a pore."""

import cmath
import math
from statistics import NormalDist
from typing import NamedTuple

from stipple.analysis.pores.moments import PoreMoments
from stipple.analysis.pores.texture import Texture
from stipple.analysis.types import NoShapeReason, PoreShape

MIN_PIXELS_PER_MM = 6.0
MAX_WALL_SHADING = 0.7
MIN_CONFIDENCE = 0.6

# At the reference resolution, aspect ratio 1.1 gives an elongation of about 0.02, and 1.9 of 0.18.
MAX_ROUND_ELONGATION = 0.072
MIN_TEARDROP_TAPER = 0.033
REFERENCE_PIXELS_PER_MM = 10.0
ELONGATION_BLUR_EXPONENT = 0.7
TAPER_BLUR_EXPONENT = 1.5

# Fitted on composited and rendered pores.
FORESHORTENING_GAIN = 0.33
WALL_SHADING_NOISE = 0.07
WALL_ELONGATION_GAIN = 0.44
WALL_TAPER_GAIN = 0.15
TAPER_ELONGATION_GAIN = 0.5
TAPER_ERROR_RATIO = 1.5
NOISE_BIAS_GAIN = 10
"""Noise inflates an elongation's magnitude by about this multiple of its variance."""
PURE_TEXTURE_ENERGY_RATIO = 0.73
TEXTURE_SHARE_EXPONENT = 8
CORRECTION_ERROR = 0.2
"""The standard error of a correction, relative to its size."""


class ShapeEstimate(NamedTuple):
    """Either `shape` and `confidence`, or `no_shape_reason`."""

    shape: PoreShape | None = None
    confidence: float | None = None
    no_shape_reason: NoShapeReason | None = None


def classify_shape(
    moments: PoreMoments | None, texture: Texture, is_blurred: bool, pixels_per_mm: float
) -> ShapeEstimate:
    if pixels_per_mm < MIN_PIXELS_PER_MM:
        return ShapeEstimate(no_shape_reason=NoShapeReason.LOW_RESOLUTION)
    if is_blurred:
        return ShapeEstimate(no_shape_reason=NoShapeReason.MOTION_BLUR)
    if moments is None:
        return ShapeEstimate(no_shape_reason=NoShapeReason.TOO_FEW_PORES)
    if abs(moments.wall_shading) > MAX_WALL_SHADING:
        return ShapeEstimate(no_shape_reason=NoShapeReason.SIDE_LIGHT)

    sharpness = pixels_per_mm / REFERENCE_PIXELS_PER_MM
    return _decide_shape(*_correct_moments(moments, texture), sharpness)


def _decide_shape(elongation: float, taper: float, error: float, sharpness: float) -> ShapeEstimate:
    taper_error = TAPER_ERROR_RATIO * error
    # A teardrop's moments are centered on its round end, which understates its length.
    elongation += TAPER_ELONGATION_GAIN * max(taper - taper_error, 0)
    max_round_elongation = (
        MAX_ROUND_ELONGATION * sharpness**ELONGATION_BLUR_EXPONENT + NOISE_BIAS_GAIN * error**2
    )
    min_teardrop_taper = max(MIN_TEARDROP_TAPER * sharpness**TAPER_BLUR_EXPONENT, taper_error)

    confidence = NormalDist(0, error).cdf(abs(elongation - max_round_elongation))
    if confidence < MIN_CONFIDENCE:
        return ShapeEstimate(no_shape_reason=NoShapeReason.INCONCLUSIVE)
    if elongation < max_round_elongation:
        return ShapeEstimate(PoreShape.ROUND, round(confidence, 2))
    confidence = min(confidence, NormalDist(0, taper_error).cdf(abs(taper - min_teardrop_taper)))
    shape = PoreShape.TEARDROP if taper > min_teardrop_taper else PoreShape.ELONGATED
    return ShapeEstimate(shape, round(confidence, 2))


def _correct_moments(moments: PoreMoments, texture: Texture) -> tuple[float, float, float]:
    """Return the pores' own elongation, their taper along that axis, and the standard error."""
    texture_share = (
        min(texture.energy_ratio / PURE_TEXTURE_ENERGY_RATIO, 1) ** TEXTURE_SHARE_EXPONENT
    )
    pore_share = 1 - texture_share

    # A shaded wall is a crescent, which lies across the light and tapers along it.
    wall_contrast, light_angle = cmath.polar(moments.wall_shading)
    wall_contrast = pore_share * max(wall_contrast - WALL_SHADING_NOISE, 0)
    wall_correction = cmath.rect(WALL_ELONGATION_GAIN * wall_contrast, 2 * light_angle)
    tilt_correction = -pore_share * FORESHORTENING_GAIN * moments.foreshortening
    elongation, doubled_angle = cmath.polar(moments.elongation + wall_correction + tilt_correction)
    axis = cmath.rect(1, doubled_angle / 2)
    taper = moments.taper + cmath.rect(WALL_TAPER_GAIN * wall_contrast, 3 * light_angle)

    # Faint pores take on the direction of the lines and glints around them.
    texture_elongation = texture_share * max((texture.fine / axis**2).real, 0)
    error = math.hypot(
        moments.elongation_error,
        CORRECTION_ERROR * abs(wall_correction),
        CORRECTION_ERROR * abs(tilt_correction),
        CORRECTION_ERROR * texture_elongation,
    )
    return elongation - texture_elongation, abs((taper / axis**3).real), error
