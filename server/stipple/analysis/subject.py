"""Chooses the face to measure, and the photo's upright orientation."""

from typing import NamedTuple

from stipple.analysis import thresholds
from stipple.analysis.face import Face
from stipple.analysis.face_detector import Detection
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.photo import DecodedPhoto
from stipple.analysis.types import PhotoRejectedError, RejectionCode

# The detector scores sideways and upside-down faces lower than the same faces upright.
MIN_UPRIGHT_SCORE = 0.88
MAX_UPRIGHT_ROLL_DEGREES = 45
# The mesh model confirms no face in profile, so a detection this certain counts without it.
MIN_PROFILE_SCORE = 0.75
SEARCH_ZOOMS = (2, 4)


class Subject(NamedTuple):
    photo: DecodedPhoto
    face: Face


def find_subject(locator: FaceLocator, photo: DecodedPhoto) -> Subject:
    """Return the one prominent face in `photo`, or raise `PhotoRejectedError`."""
    detections = locator.detector.detect_faces(photo)
    if _get_best_score(detections) < MIN_UPRIGHT_SCORE:
        photo, detections = _rotate_upright(locator, photo, detections)
    face = _choose_face(locator, photo, detections)
    for zoom in SEARCH_ZOOMS:
        if face and face.pixels_per_mm >= thresholds.PIXELS_PER_MM.limit:
            break
        face = _choose_face(locator, photo, locator.detector.detect_faces(photo, zoom)) or face
    if not face:
        raise PhotoRejectedError(RejectionCode.NO_FACE)
    return Subject(photo, face)


def _rotate_upright(
    locator: FaceLocator, photo: DecodedPhoto, detections: list[Detection]
) -> tuple[DecodedPhoto, list[Detection]]:
    """Correct a missing or wrong EXIF orientation, as from a phone held above a reclining user."""
    rotated_photo = photo
    for _ in range(3):
        rotated_photo = rotated_photo.rotate_clockwise()
        candidates = locator.detector.detect_faces(rotated_photo)
        if _get_best_score(candidates) > _get_best_score(detections):
            face = locator.fit_face(rotated_photo, candidates[0])
            if face and abs(face.roll_degrees) < MAX_UPRIGHT_ROLL_DEGREES:
                photo, detections = rotated_photo, candidates
    return photo, detections


def _choose_face(
    locator: FaceLocator, photo: DecodedPhoto, detections: list[Detection]
) -> Face | None:
    candidates = [
        (detection.size, face)
        for detection in detections
        if (face := locator.fit_face(photo, detection)) or detection.score >= MIN_PROFILE_SCORE
    ]
    if not candidates:
        return None
    candidates.sort(key=lambda candidate: candidate[0], reverse=True)
    (largest_size, largest_face), *others = candidates
    if any(size > largest_size * thresholds.MAX_BYSTANDER_SIZE_RATIO for size, _ in others):
        raise PhotoRejectedError(RejectionCode.MULTIPLE_FACES)
    if not largest_face:
        raise PhotoRejectedError(RejectionCode.ANGLE)
    return largest_face


def _get_best_score(detections: list[Detection]) -> float:
    return detections[0].score if detections else 0.0
