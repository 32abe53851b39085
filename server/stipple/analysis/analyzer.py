"""The photo analyzer: decodes a photo, gates it, and measures its five zones."""

from pathlib import Path

from stipple.analysis.appearance import AppearanceScores, measure_appearance
from stipple.analysis.extraction import crop_patches
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.face_model import load_face_model
from stipple.analysis.gate import check_framing, check_lighting, check_sharpness, enforce_checks
from stipple.analysis.patch import FacePatches
from stipple.analysis.pores.measurement import PoreMeasurement, measure_pores
from stipple.analysis.skin_mask import mask_skin
from stipple.analysis.subject import Subject, find_subject
from stipple.analysis.types import ScanAnalysis
from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.skin import Zone
from stipple.photos.decoding import decode_photo
from stipple.photos.errors import PhotoRejectedError, RejectionCode

ANALYZER_VERSION = "1.1"
"""Scores are compared only within one version, so raise it with any change that moves them."""


class PhotoAnalyzer:
    """The `ScanAnalyzer` that measures pixels."""

    def __init__(self, model_path: Path) -> None:
        model = load_face_model(model_path)
        self._mesh = model.mesh
        self._locator = FaceLocator(model)

    def analyze_photo(self, photo: bytes, *, is_mirrored: bool = False) -> ScanAnalysis:
        subject = self.find_subject(photo, is_mirrored=is_mirrored)
        pixels_per_mm = round(subject.face.pixels_per_mm, 2)

        framing_score = enforce_checks(check_framing(subject), pixels_per_mm)
        patches = crop_patches(subject, self._mesh)
        lighting_score = enforce_checks(check_lighting(subject, patches), pixels_per_mm)
        patches = mask_skin(patches)
        sharpness_score = enforce_checks(check_sharpness(patches), pixels_per_mm)

        return ScanAnalysis(
            analyzer_version=ANALYZER_VERSION,
            quality_score=min(framing_score, lighting_score, sharpness_score),
            pixels_per_mm=pixels_per_mm,
            zones=measure_zones(patches),
        )

    def extract_patches(self, photo: bytes) -> FacePatches:
        """Return the patches that `analyze_photo` measures, without applying the quality gate."""
        return mask_skin(crop_patches(self.find_subject(photo), self._mesh))

    def find_subject(self, photo: bytes, *, is_mirrored: bool = False) -> Subject:
        decoded_photo = decode_photo(photo)
        if is_mirrored:
            decoded_photo = decoded_photo.flip_horizontally()
        return find_subject(self._locator, decoded_photo)


def measure_zones(patches: FacePatches) -> tuple[ZoneMeasurement, ...]:
    if not patches.zones:
        raise PhotoRejectedError(RejectionCode.NO_FACE)
    appearance = measure_appearance(patches.zones, patches.eyes)
    pores = measure_pores(patches)
    return tuple(
        _combine_measurements(zone, pores[zone], appearance[zone])
        if zone in patches.zones
        else ZoneMeasurement(zone, hidden_reason=patches.hidden_reasons[zone])
        for zone in Zone
    )


def _combine_measurements(
    zone: Zone, pores: PoreMeasurement, appearance: AppearanceScores
) -> ZoneMeasurement:
    return ZoneMeasurement(
        zone=zone,
        scores=Scores(
            pore_size=pores.size_score,
            oil=appearance.oil,
            redness=appearance.redness,
            dark_spots=appearance.dark_spots,
            breakouts=appearance.breakouts,
            blackheads=appearance.blackheads,
        ),
        pores_per_cm2=pores.pores_per_cm2,
        pore_shape=pores.shape_estimate.shape,
        no_shape_reason=pores.shape_estimate.no_shape_reason,
        shape_confidence=pores.shape_estimate.confidence,
        grid=pores.grid,
    )
