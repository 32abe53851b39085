"""Measures the pores of every visible zone."""

from dataclasses import dataclass

import numpy as np

from stipple.analysis.imaging import MM2_PER_CM2, compute_log_luminance
from stipple.analysis.patch import FacePatches, ZonePatch
from stipple.analysis.pores.detection import detect_pores
from stipple.analysis.pores.grid import score_cells
from stipple.analysis.pores.moments import PoreMoments, measure_moments
from stipple.analysis.pores.shape import ShapeEstimate, Sharpness, classify_shape
from stipple.analysis.pores.size import PoreDepthMap, compute_depth_map, score_pore_size
from stipple.analysis.pores.texture import Texture, estimate_motion, measure_skin_texture
from stipple.domain.measurements import GridCell
from stipple.domain.skin import Zone

FILTER_MARGIN_MM = 1.0


@dataclass(frozen=True)
class PoreMeasurement:
    size_score: int
    pores_per_cm2: float
    shape_estimate: ShapeEstimate
    grid: tuple[GridCell, ...]


@dataclass(frozen=True)
class _ZoneFeatures:
    depth_map: PoreDepthMap
    pores_per_cm2: float
    moments: PoreMoments | None
    texture: Texture


def measure_pores(patches: FacePatches) -> dict[Zone, PoreMeasurement]:
    zones = {zone: patch.crop_to_skin(FILTER_MARGIN_MM) for zone, patch in patches.zones.items()}
    zone_features = {zone: _extract_features(patch) for zone, patch in zones.items()}
    motion = estimate_motion(
        (features.texture for features in zone_features.values()), patches.eyes
    )
    sharpness = Sharpness(patches.pixels_per_mm, patches.blur_mm, motion)
    return {
        zone: PoreMeasurement(
            size_score=score_pore_size(features.depth_map),
            pores_per_cm2=round(features.pores_per_cm2, 1),
            shape_estimate=classify_shape(features.moments, features.texture, sharpness),
            grid=score_cells(zone, zones[zone], features.depth_map),
        )
        for zone, features in zone_features.items()
    }


def _extract_features(patch: ZonePatch) -> _ZoneFeatures:
    log_luminance = compute_log_luminance(patch.rgb)
    pores = detect_pores(patch, log_luminance)
    area_mm2 = np.count_nonzero(patch.unclipped_skin_mask) / patch.pixels_per_mm**2
    return _ZoneFeatures(
        depth_map=compute_depth_map(patch, log_luminance),
        pores_per_cm2=float(len(pores.centers) * MM2_PER_CM2 / area_mm2),
        moments=measure_moments(patch, log_luminance, pores),
        texture=measure_skin_texture(patch, log_luminance, pores.centers),
    )
