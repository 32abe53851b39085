"""The quality gate. A photo's quality score is that of its worst property."""

import math
from collections.abc import Iterable, Iterator
from typing import NamedTuple

from stipple.analysis import quality, thresholds
from stipple.analysis.patch import FacePatches
from stipple.analysis.subject import Subject
from stipple.analysis.thresholds import MIN_QUALITY_SCORE, Threshold
from stipple.photos.errors import PhotoRejectedError, RejectionCode


class Check(NamedTuple):
    code: RejectionCode
    value: float
    threshold: Threshold

    def compute_score(self) -> int:
        ideal, limit = self.threshold
        penalty = (100 - MIN_QUALITY_SCORE) * (self.value - ideal) / (limit - ideal)
        return min(max(math.floor(100 - penalty), 0), 100)


def check_framing(subject: Subject) -> Iterator[Check]:
    """Yield the checks that must pass before the patches can be cut."""
    face = subject.face
    yield Check(RejectionCode.FACE_TOO_SMALL, face.pixels_per_mm, thresholds.PIXELS_PER_MM)
    frame_margin = quality.measure_frame_margin(subject)
    yield Check(RejectionCode.FACE_CROPPED, frame_margin, thresholds.FRAME_MARGIN_MM)
    yield Check(RejectionCode.ANGLE, abs(face.yaw_degrees), thresholds.YAW_DEGREES)
    yield Check(RejectionCode.ANGLE, abs(face.pitch_degrees), thresholds.PITCH_DEGREES)
    yield Check(RejectionCode.ANGLE, abs(face.roll_degrees), thresholds.ROLL_DEGREES)


def check_lighting(subject: Subject, patches: FacePatches) -> Iterator[Check]:
    """Yield exposure first, because a wrong exposure also removes color."""
    light_level = quality.measure_light_level(patches)
    yield Check(RejectionCode.TOO_DARK, light_level, thresholds.LIGHT_LEVEL)
    clipped_share = quality.measure_clipped_share(patches)
    yield Check(RejectionCode.TOO_BRIGHT, clipped_share, thresholds.CLIPPED_SHARE)
    chroma_spread = quality.measure_chroma_spread(subject)
    yield Check(RejectionCode.NOT_IN_COLOR, chroma_spread, thresholds.CHROMA_SPREAD)
    light_imbalance = quality.measure_light_imbalance(patches)
    yield Check(RejectionCode.UNEVEN_LIGHT, light_imbalance, thresholds.LIGHT_IMBALANCE_STOPS)


def check_sharpness(patches: FacePatches) -> Iterator[Check]:
    """Yield the checks that follow `check_lighting`, because a wrong exposure removes detail."""
    yield Check(RejectionCode.BLUR, patches.blur_mm, thresholds.BLUR_MM)


def enforce_checks(checks: Iterable[Check], pixels_per_mm: float) -> int:
    """Return the lowest score of `checks`, or raise `PhotoRejectedError` at the first failure."""
    quality_score = 100
    for check in checks:
        quality_score = min(quality_score, check.compute_score())
        if quality_score < MIN_QUALITY_SCORE:
            raise PhotoRejectedError(check.code, quality_score, pixels_per_mm)
    return quality_score
