"""Chooses the face to measure, and the photo's upright orientation."""

from typing import NamedTuple

from stipple.analysis import thresholds
from stipple.analysis.face import Face
from stipple.analysis.face_detector import Detection
from stipple.analysis.face_locator import FaceLocator
from stipple.photos.decoding import Box, DecodedPhoto
from stipple.photos.errors import PhotoRejectedError, RejectionCode

# The detector scores sideways and upside-down faces lower than the same faces upright.
MIN_UPRIGHT_SCORE = 0.88
MAX_UPRIGHT_ROLL_DEGREES = 45
# The mesh model confirms no face in profile, so a detection this certain counts without it.
MIN_PROFILE_SCORE = 0.75
# Beside a face that is small in the frame, the detector may have missed another of that size.
SEARCH_ZOOMS = (2, 4)
MAX_SEARCHED_TILE_SHARE = 0.35


class Subject(NamedTuple):
    photo: DecodedPhoto
    face: Face


class Candidate(NamedTuple):
    box: Box
    face: Face | None
    """None for a face in profile."""


def find_subject(locator: FaceLocator, photo: DecodedPhoto) -> Subject:
    """Return the one prominent face in `photo`, or raise `PhotoRejectedError`."""
    detections = locator.detector.detect_faces(photo)
    if _get_best_score(detections) < MIN_UPRIGHT_SCORE:
        photo, detections = _rotate_upright(locator, photo, detections)
    face = _choose_face(locator, photo, detections)
    for zoom in SEARCH_ZOOMS:
        tile_side = max(photo.bounds.width, photo.bounds.height) / zoom
        if face and face.box.height > MAX_SEARCHED_TILE_SHARE * tile_side:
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
    candidates: list[Candidate] = []
    for detection in detections:
        face = locator.fit_face(photo, detection)
        box = face.box if face else detection.get_box()
        is_duplicate = any(candidate.box.contains_center(box) for candidate in candidates)
        if (face or detection.score >= MIN_PROFILE_SCORE) and not is_duplicate:
            candidates.append(Candidate(box, face))
    if not candidates:
        return None
    *others, largest = sorted(candidates, key=lambda candidate: candidate.box.height)
    max_bystander_height = largest.box.height * thresholds.MAX_BYSTANDER_SIZE_RATIO
    if any(other.box.height > max_bystander_height for other in others):
        raise PhotoRejectedError(RejectionCode.MULTIPLE_FACES)
    if not largest.face:
        raise PhotoRejectedError(RejectionCode.ANGLE)
    return largest.face


def _get_best_score(detections: list[Detection]) -> float:
    return detections[0].score if detections else 0.0
