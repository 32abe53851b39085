"""The photo analyzer: decodes a photo, gates it, and measures and scores its five zones."""

from dataclasses import astuple, replace
from pathlib import Path

from stipple.analysis.appearance.pimple_network import load_pimple_network
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.face_measurement import FaceMeasurement, measure_face
from stipple.analysis.face_model import load_face_model
from stipple.analysis.findings import locate_findings
from stipple.analysis.gate import PhotoQuality, accept_subject
from stipple.analysis.grid import build_grid, sample_cells
from stipple.analysis.scoring import load_scales
from stipple.analysis.subject import Subject, find_subject
from stipple.analysis.types import ScanAnalysis
from stipple.domain.bands import MIN_SCORE_BY_BAND, Band
from stipple.domain.measurements import NoShapeReason, Scores, ShapeEvidence, ZoneMeasurement
from stipple.domain.pore_shape import decide_shape
from stipple.domain.skin import Zone
from stipple.photos.decoding import decode_photo

ANALYZER_VERSION = "2.2"
"""Scores are compared only within one version, so raise it with any change that moves them."""


class PhotoAnalyzer:
    """The `ScanAnalyzer` that measures pixels."""

    def __init__(self, model_path: Path) -> None:
        model = load_face_model(model_path)
        self.mesh = model.mesh
        self._locator = FaceLocator(model)
        load_pimple_network()
        self._grids = {zone: build_grid(zone) for zone in Zone}

    def analyze_photo(self, photo: bytes, *, is_mirrored: bool = False) -> ScanAnalysis:
        subject = self.find_subject(photo, is_mirrored=is_mirrored)
        skin, quality = accept_subject(subject, self.mesh)
        face = measure_face(skin)
        local_scores = {
            metric: scale.compute_scores(face.metrics[metric].local_values, face.sharpness)
            for metric, scale in load_scales().items()
        }

        def report_zone(zone: Zone) -> ZoneMeasurement:
            if zone in skin.hidden_reasons:
                return ZoneMeasurement(zone, hidden_reason=skin.hidden_reasons[zone])
            cells = sample_cells(zone, self._grids[zone], skin.image, local_scores)
            return replace(_score_zone(zone, face, quality), grid=cells)

        return ScanAnalysis(
            analyzer_version=ANALYZER_VERSION,
            quality_score=quality.score,
            pixels_per_mm=quality.pixels_per_mm,
            zones=tuple(report_zone(zone) for zone in Zone),
            has_limited_detail=quality.has_limited_detail,
            findings=locate_findings(
                subject, skin, face.metrics, local_scores, is_mirrored=is_mirrored
            ),
        )

    def find_subject(self, photo: bytes, *, is_mirrored: bool = False) -> Subject:
        decoded_photo = decode_photo(photo)
        if is_mirrored:
            decoded_photo = decoded_photo.flip_horizontally()
        return find_subject(self._locator, decoded_photo)


def _score_zone(zone: Zone, face: FaceMeasurement, quality: PhotoQuality) -> ZoneMeasurement:
    scores, uncertainties = {}, {}
    for metric, scale in load_scales().items():
        score = int(scale.compute_scores(face.metrics[metric].zone_values[zone], face.sharpness))
        scores[metric.value] = score
        uncertainties[metric.value] = scale.compute_uncertainty(score, quality.score)
    measurement = ZoneMeasurement(
        zone,
        scores=Scores(**scores),
        uncertainty=Scores(**uncertainties),
        pores_per_cm2=round(face.pores_per_cm2[zone], 1),
    )
    shape = face.shapes[zone]
    if isinstance(shape, ShapeEvidence):
        return _add_shape(measurement, shape)
    is_smooth = scores["pore_size"] < MIN_SCORE_BY_BAND[Band.MODERATE]
    if shape is NoShapeReason.TOO_FEW_PORES and is_smooth and quality.can_show_fine_pores:
        shape = NoShapeReason.FINE_PORES
    return replace(measurement, no_shape_reason=shape)


def _add_shape(measurement: ZoneMeasurement, evidence: ShapeEvidence) -> ZoneMeasurement:
    evidence = ShapeEvidence(*(round(value, 4) for value in astuple(evidence)))
    measurement = replace(measurement, shape_evidence=evidence)
    if decision := decide_shape(evidence):
        return replace(measurement, pore_shape=decision.shape, shape_confidence=decision.confidence)
    return replace(measurement, no_shape_reason=NoShapeReason.INCONCLUSIVE)
