"""Measures every metric of a face, in physical units."""

from dataclasses import dataclass

from stipple.analysis.appearance.blobs import find_blobs
from stipple.analysis.appearance.breakouts import measure_breakouts
from stipple.analysis.appearance.dark_spots import measure_dark_spots
from stipple.analysis.appearance.oil import measure_oil
from stipple.analysis.appearance.pimple_network import map_severities
from stipple.analysis.appearance.redness import measure_redness
from stipple.analysis.imaging import MM2_PER_CM2
from stipple.analysis.measurement import Measurement, concatenate_marks
from stipple.analysis.pores.blackheads import MIN_CERTAIN_WEIGHT, measure_blackheads
from stipple.analysis.pores.detection import detect_pores, list_visible_pores
from stipple.analysis.pores.relief import create_relief
from stipple.analysis.pores.shape import measure_shapes
from stipple.analysis.pores.visibility import measure_pore_visibility
from stipple.analysis.sharpness import measure_sharpness
from stipple.analysis.skin import Skin
from stipple.domain.measurements import NoShapeReason, ShapeEvidence
from stipple.domain.skin import Metric, Zone


@dataclass(frozen=True)
class FaceMeasurement:
    """Each mapping by zone has the visible zones."""

    metrics: dict[Metric, Measurement]
    shapes: dict[Zone, ShapeEvidence | NoShapeReason]
    pores_per_cm2: dict[Zone, float]
    sharpness: float


def measure_face(skin: Skin) -> FaceMeasurement:
    """Marks are found first, so that pores and redness can skip them."""
    reliefs = {zone: create_relief(skin, zone) for zone in skin.visible_zones}
    pores = {zone: detect_pores(relief) for zone, relief in reliefs.items()}
    blackheads = measure_blackheads(skin, reliefs, pores)
    is_certain = blackheads.marks.weights >= MIN_CERTAIN_WEIGHT
    blackhead_mask = blackheads.marks.select(is_certain).draw_mask(skin.image.shape)

    severity_map = map_severities(skin)
    breakouts = measure_breakouts(skin, severity_map)
    dark_spots = measure_dark_spots(skin, find_blobs(skin), severity_map)
    spot_mask = concatenate_marks([breakouts.marks, dark_spots.marks]).draw_mask(skin.image.shape)

    pore_marks = concatenate_marks(
        [list_visible_pores(reliefs[zone], pores[zone]) for zone in pores]
    )
    pore_visibility = measure_pore_visibility(skin, reliefs, spot_mask | blackhead_mask, pore_marks)
    return FaceMeasurement(
        metrics={
            Metric.PORE_SIZE: pore_visibility,
            Metric.OIL: measure_oil(skin),
            Metric.REDNESS: measure_redness(skin, breakouts.marks.draw_mask(skin.image.shape)),
            Metric.DARK_SPOTS: dark_spots,
            Metric.BREAKOUTS: breakouts,
            Metric.BLACKHEADS: blackheads,
        },
        shapes=measure_shapes(skin, reliefs, pores),
        pores_per_cm2={
            zone: MM2_PER_CM2 * pores[zone].excess_count / reliefs[zone].area_mm2 for zone in pores
        },
        sharpness=measure_sharpness(skin.image.eye_patches),
    )
