"""Measures each zone's shape evidence, or gives the reason why the photo has none."""

import cmath
import math
from collections.abc import Mapping
from dataclasses import replace

from stipple.analysis.measurement import CHEEKS
from stipple.analysis.pores.detection import Pores, compute_significance
from stipple.analysis.pores.moments import PoreMoments, measure_moments
from stipple.analysis.pores.relief import Relief
from stipple.analysis.pores.streaks import measure_face_streaks
from stipple.analysis.skin import Skin
from stipple.domain.measurements import NoShapeReason, ShapeEvidence
from stipple.domain.pore_shape import pool_shape_evidence
from stipple.domain.skin import Zone

MIN_PIXELS_PER_MM = 5.0
"""Below it, composited round and elongated pores give the same moments."""
MAX_STREAKS = 0.12
"""Over the whole face, as from a motion of about 0.4 mm."""
STREAK_GAIN = 0.5
"""The slope of elongation on streaks among one person's selfies."""
MAX_WALL_SHADING = 0.8
"""Beyond it, the shaded wall of a composited round pore reads as an elongated pore."""
WALL_SHADING_NOISE = 0.45
"""Below it, correcting real selfies makes them agree less."""
MIN_FACE_SIGNIFICANCE = 1.64
"""A one-sided test at 95% that the photo shows pores, and not only noise."""
MIN_ZONE_SIGNIFICANCE = 0.1
"""Given that it does, the zone must have more dark peaks than bright ones."""

AXIS_DEGREES = {Zone.LEFT_CHEEK: -10, Zone.RIGHT_CHEEK: 10}
"""Pores stretch down the face, and on the cheeks a little outward, along the tension lines."""
FORESHORTENING_GAIN = 0.25
WALL_GAIN = 0.33
CRESCENT_GAIN = 2.0
TAPER_ELONGATION_GAIN = 0.6
"""Tuned on rendered pores. A teardrop's moments understate its length."""
REFERENCE_PIXELS_PER_MM = 10
ELONGATION_RESOLUTION_EXPONENT = 0.5
TAPER_RESOLUTION_EXPONENT = 1.5
"""Tuned on rendered pores, whose moments fall with the resolution."""
LIGHT_ERROR = 0.025
"""The standard deviation of elongation between selfies that the pores' own scatter leaves open."""
TEXTURE_ERROR = 0.08
"""Tuned. The error that lines and noise add to elongation, at a pore significance of 1."""
MAX_CHEEK_DISAGREEMENT = 2
"""In standard errors. Cheeks that agree this well are two readings of one shape."""


def measure_shapes(
    skin: Skin, reliefs: Mapping[Zone, Relief], pores: Mapping[Zone, Pores]
) -> dict[Zone, ShapeEvidence | NoShapeReason]:
    if skin.image.photo_pixels_per_mm < MIN_PIXELS_PER_MM:
        return dict.fromkeys(reliefs, NoShapeReason.LOW_RESOLUTION)
    if compute_significance(pores.values()) < MIN_FACE_SIGNIFICANCE:
        return dict.fromkeys(reliefs, NoShapeReason.TOO_FEW_PORES)
    streaks = measure_face_streaks(reliefs, pores)
    if abs(streaks) > MAX_STREAKS:
        return dict.fromkeys(reliefs, NoShapeReason.MOTION_BLUR)

    shapes = {zone: _measure_shape(skin, zone, reliefs[zone], pores, streaks) for zone in reliefs}
    left, right = (shapes.get(cheek) for cheek in CHEEKS)
    if isinstance(left, ShapeEvidence) and isinstance(right, ShapeEvidence):
        shapes |= _pool_cheeks(left, right)
    return shapes


def _measure_shape(
    skin: Skin, zone: Zone, relief: Relief, pores: Mapping[Zone, Pores], streaks: complex
) -> ShapeEvidence | NoShapeReason:
    if zone is Zone.CHIN and skin.has_beard:
        return NoShapeReason.INCONCLUSIVE
    tested_zones = pores.keys() & CHEEKS if zone in CHEEKS else {zone}
    significance = compute_significance([pores[zone] for zone in tested_zones])
    if significance < MIN_ZONE_SIGNIFICANCE:
        return NoShapeReason.TOO_FEW_PORES
    moments = measure_moments(skin, relief, pores[zone])
    if moments is None:
        return NoShapeReason.TOO_FEW_PORES
    if abs(moments.wall_shading) > MAX_WALL_SHADING:
        return NoShapeReason.SIDE_LIGHT
    moments = _correct_moments(moments, streaks)
    axis = skin.image.down_direction * cmath.rect(1, math.radians(AXIS_DEGREES.get(zone, 0)))
    # A reduced patch is sharper for its resolution than a photo that was taken at it.
    pixels_per_mm = math.sqrt(relief.patch.pixels_per_mm * skin.image.photo_pixels_per_mm)
    evidence = _project_moments(moments, axis, min(pixels_per_mm, REFERENCE_PIXELS_PER_MM))
    texture_error = TEXTURE_ERROR / max(significance, 1)
    return replace(evidence, standard_error=math.hypot(evidence.standard_error, texture_error))


def _correct_moments(moments: PoreMoments, streaks: complex) -> PoreMoments:
    """Remove the elongation that streaks, the surface's tilt and side light add."""
    # A shaded wall is a crescent, which lies across the light.
    wall_contrast, light_angle = cmath.polar(moments.wall_shading)
    crescent = -cmath.rect(max(wall_contrast - WALL_SHADING_NOISE, 0), 2 * light_angle)
    bias = (
        STREAK_GAIN * streaks + FORESHORTENING_GAIN * moments.foreshortening + WALL_GAIN * crescent
    )
    return moments._replace(elongation=moments.elongation - bias)


def _project_moments(moments: PoreMoments, axis: complex, pixels_per_mm: float) -> ShapeEvidence:
    resolution_ratio = REFERENCE_PIXELS_PER_MM / pixels_per_mm
    gain = resolution_ratio**ELONGATION_RESOLUTION_EXPONENT
    taper = moments.taper / axis**3
    elongation = (moments.elongation / axis**2).real
    elongation += TAPER_ELONGATION_GAIN * max(taper.real - moments.elongation_error, 0)
    # A pore that tapers sideways is a crescent under side light.
    sideways_taper = abs(taper.imag) - max(taper.real, 0)
    elongation -= CRESCENT_GAIN * max(sideways_taper - 2 * moments.elongation_error, 0)
    return ShapeEvidence(
        elongation=gain * elongation,
        taper=taper.real * resolution_ratio**TAPER_RESOLUTION_EXPONENT,
        standard_error=math.hypot(gain * moments.elongation_error, LIGHT_ERROR),
    )


def _pool_cheeks(left: ShapeEvidence, right: ShapeEvidence) -> dict[Zone, ShapeEvidence]:
    difference_error = math.hypot(left.standard_error, right.standard_error)
    if abs(left.elongation - right.elongation) > MAX_CHEEK_DISAGREEMENT * difference_error:
        return {}
    pooled = pool_shape_evidence([left, right])
    # Both cheeks share the light, so its error does not average out.
    error = math.hypot(pooled.standard_error, LIGHT_ERROR / math.sqrt(2))
    return {
        cheek: replace(evidence, elongation=pooled.elongation, standard_error=error)
        for cheek, evidence in zip(CHEEKS, (left, right), strict=True)
    }
