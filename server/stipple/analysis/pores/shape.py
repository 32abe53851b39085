"""Decides a zone's pore shape, or the reason why the photo does not show one."""

from statistics import NormalDist
from typing import NamedTuple

from stipple.analysis.pores.correction import CorrectedMoments, correct_moments
from stipple.analysis.pores.moments import PoreMoments
from stipple.analysis.pores.texture import Texture
from stipple.domain.measurements import NoShapeReason
from stipple.domain.skin import PoreShape

MIN_PIXELS_PER_MM = 6.0
MIN_FAINT_PORE_PIXELS_PER_MM = 7.0
MIN_FAINT_PORE_TEXTURE_SHARE = 0.4
MAX_BLUR_MM = 0.33
MAX_MOTION = 0.155
MAX_MOTION_ALONG_PORES = 0.11
MAX_WALL_SHADING = 0.7
MIN_CONFIDENCE = 0.65
TEXTURE_CONFIDENCE_LOSS = 0.35
"""Discounting the texture also discounts elongated pores that are no darker than it."""

# At the reference resolution, aspect ratio 1.1 gives an elongation of about 0.02, and 1.9 of 0.18.
REFERENCE_PIXELS_PER_MM = 10.0
MAX_ROUND_ELONGATION = 0.068
MIN_TEARDROP_TAPER = 0.025
ELONGATION_RESOLUTION_EXPONENT = 0.7
TAPER_RESOLUTION_EXPONENT = 1.5
TAPER_ELONGATION_GAIN = 0.6
TAPER_ERROR_RATIO = 1.1
NOISE_BIAS_GAIN = 10
"""Noise only inflates a magnitude, so the limit for round rises with the elongation's variance."""


class Sharpness(NamedTuple):
    pixels_per_mm: float
    blur_mm: float
    motion: complex


class ShapeEstimate(NamedTuple):
    """Either `shape` and `confidence`, or `no_shape_reason`."""

    shape: PoreShape | None = None
    confidence: float | None = None
    no_shape_reason: NoShapeReason | None = None


def classify_shape(
    moments: PoreMoments | None, texture: Texture, sharpness: Sharpness
) -> ShapeEstimate:
    is_faint = texture.share >= MIN_FAINT_PORE_TEXTURE_SHARE
    if sharpness.pixels_per_mm < (MIN_FAINT_PORE_PIXELS_PER_MM if is_faint else MIN_PIXELS_PER_MM):
        return ShapeEstimate(no_shape_reason=NoShapeReason.LOW_RESOLUTION)
    if sharpness.blur_mm > MAX_BLUR_MM or abs(sharpness.motion) > MAX_MOTION:
        return ShapeEstimate(no_shape_reason=NoShapeReason.MOTION_BLUR)
    if moments is None:
        return ShapeEstimate(no_shape_reason=NoShapeReason.TOO_FEW_PORES)
    if abs(moments.wall_shading) > MAX_WALL_SHADING:
        return ShapeEstimate(no_shape_reason=NoShapeReason.SIDE_LIGHT)

    shape, confidence = _choose_shape(correct_moments(moments, texture), sharpness.pixels_per_mm)
    if confidence < MIN_CONFIDENCE:
        return ShapeEstimate(no_shape_reason=NoShapeReason.INCONCLUSIVE)
    motion_along_pores = (sharpness.motion / moments.elongation).real * abs(moments.elongation)
    if shape is not PoreShape.ROUND and motion_along_pores > MAX_MOTION_ALONG_PORES:
        return ShapeEstimate(no_shape_reason=NoShapeReason.MOTION_BLUR)
    max_confidence = 1 - TEXTURE_CONFIDENCE_LOSS * texture.share
    return ShapeEstimate(shape, round(min(confidence, max_confidence), 2))


def _choose_shape(moments: CorrectedMoments, pixels_per_mm: float) -> tuple[PoreShape, float]:
    """Return the likeliest shape, and the confidence that it is, or is not, round."""
    elongation, taper, error = moments
    taper_error = TAPER_ERROR_RATIO * error
    # A teardrop's moments are centered on its round end, which understates its length.
    elongation += TAPER_ELONGATION_GAIN * max(taper - taper_error, 0)

    resolution = pixels_per_mm / REFERENCE_PIXELS_PER_MM
    elongation_limit = MAX_ROUND_ELONGATION * resolution**ELONGATION_RESOLUTION_EXPONENT
    elongation_limit += NOISE_BIAS_GAIN * error**2
    confidence = NormalDist(0, error).cdf(abs(elongation - elongation_limit))
    if elongation < elongation_limit:
        return PoreShape.ROUND, confidence

    taper_limit = max(MIN_TEARDROP_TAPER * resolution**TAPER_RESOLUTION_EXPONENT, taper_error)
    shape = PoreShape.TEARDROP if taper > taper_limit else PoreShape.ELONGATED
    return shape, confidence
