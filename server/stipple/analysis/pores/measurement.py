"""Measures the pores of one zone."""

from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.imaging import blur_image, compute_log_luminance
from stipple.analysis.patch import ZonePatch
from stipple.analysis.pores.grid import build_grid, locate_cells
from stipple.analysis.scoring import ScoreScale
from stipple.analysis.types import GridCell, NoShapeReason, PoreShape, Zone

SIZE_SCALE = ScoreScale(midpoint=0.0006, steepness=1.0)
MIN_RESPONSE = 0.015


@dataclass(frozen=True)
class PoreMeasurement:
    size_score: int
    pores_per_cm2: float
    shape: PoreShape | None
    no_shape_reason: NoShapeReason | None
    shape_confidence: float | None
    grid: tuple[GridCell, ...]


def measure_pores(zone: Zone, patch: ZonePatch) -> PoreMeasurement:
    luminance = compute_log_luminance(patch.rgb)
    scale = patch.pixels_per_mm
    response = blur_image(luminance, 0.22 * scale) - blur_image(luminance, 0.14 * scale)
    excess = np.maximum(response - MIN_RESPONSE, 0)
    is_peak = (excess == cv2.dilate(excess, np.ones((3, 3)))) & (excess > 0) & patch.skin_mask
    local_excess = cv2.blur(excess, (round(6 * scale),) * 2)
    columns, rows = locate_cells(zone, patch.landmarks).astype(int).T
    cells = zip(build_grid(zone).map_points.tolist(), local_excess[rows, columns], strict=True)
    return PoreMeasurement(
        size_score=SIZE_SCALE.compute_score(excess[patch.skin_mask].mean()),
        pores_per_cm2=round(float(100 * is_peak.sum() * scale**2 / patch.skin_mask.sum()), 1),
        shape=None,
        no_shape_reason=NoShapeReason.INCONCLUSIVE,
        shape_confidence=None,
        grid=tuple(GridCell(x, y, SIZE_SCALE.compute_score(value)) for (x, y), value in cells),
    )
