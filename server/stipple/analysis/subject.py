"""Chooses the face to measure, and the photo's upright orientation."""

from typing import NamedTuple

import numpy as np

from stipple.analysis import thresholds
from stipple.analysis.face import Face
from stipple.analysis.face_detector import Detection
from stipple.analysis.face_locator import MIN_CERTAIN_SCORE, FaceLocator
from stipple.photos.decoding import Box, DecodedPhoto
from stipple.photos.errors import PhotoRejectedError, RejectionCode

MIN_UPRIGHT_SCORE = 0.88
"""A probability. The detector scores sideways and upside-down faces lower than upright ones."""
MAX_UPRIGHT_ROLL_DEGREES = 45
"""Beyond half a quarter turn, another orientation is closer to upright."""
SEARCH_ZOOMS = (2, 4)
MAX_SEARCHED_TILE_FRACTION = 0.35
"""Of a tile's side. Beside a face this small, the detector may have missed another of its size."""


class Subject(NamedTuple):
    photo: DecodedPhoto
    face: Face
    quarter_turn_count: int
    """The clockwise turns that made `photo` upright, beyond its EXIF orientation."""


class Candidate(NamedTuple):
    box: Box
    face: Face | None
    """None for a face in profile."""


def find_subject(locator: FaceLocator, photo: DecodedPhoto) -> Subject:
    """Return the one prominent face in `photo`, or raise `PhotoRejectedError`."""
    detections = locator.detector.detect_faces(photo)
    quarter_turn_count = 0
    if _get_best_score(detections) < MIN_UPRIGHT_SCORE:
        photo, detections, quarter_turn_count = _rotate_upright(locator, photo, detections)
    face = _choose_face(locator, photo, detections)
    for zoom in SEARCH_ZOOMS:
        tile_side = max(photo.bounds.width, photo.bounds.height) / zoom
        if face and face.box.height > MAX_SEARCHED_TILE_FRACTION * tile_side:
            break
        face = _choose_face(locator, photo, locator.detector.detect_faces(photo, zoom)) or face
    if not face:
        code = RejectionCode.TOO_DARK if _is_nearly_black(photo) else RejectionCode.NO_FACE
        raise PhotoRejectedError(code)
    return Subject(photo, face, quarter_turn_count)


def _is_nearly_black(photo: DecodedPhoto) -> bool:
    thumbnail = photo.read_thumbnail(photo.bounds, longest_side=64)
    return bool(np.percentile(thumbnail, 99) < thresholds.LIGHT_LEVEL.limit)


def _rotate_upright(
    locator: FaceLocator, photo: DecodedPhoto, detections: list[Detection]
) -> tuple[DecodedPhoto, list[Detection], int]:
    """Correct a missing or wrong EXIF orientation, as from a phone held above a reclining user."""
    rotated_photo, best_turn_count = photo, 0
    for turn_count in (1, 2, 3):
        rotated_photo = rotated_photo.rotate_clockwise()
        candidates = locator.detector.detect_faces(rotated_photo)
        if _get_best_score(candidates) > _get_best_score(detections):
            face = locator.fit_face(rotated_photo, candidates[0])
            if face and abs(face.roll_degrees) < MAX_UPRIGHT_ROLL_DEGREES:
                photo, detections, best_turn_count = rotated_photo, candidates, turn_count
    return photo, detections, best_turn_count


def _choose_face(
    locator: FaceLocator, photo: DecodedPhoto, detections: list[Detection]
) -> Face | None:
    candidates: list[Candidate] = []
    for detection in detections:
        face = locator.fit_face(photo, detection)
        box = face.box if face else detection.get_box()
        is_duplicate = any(candidate.box.contains_center(box) for candidate in candidates)
        # The mesh model confirms no face in profile, so a certain detection counts without it.
        if (face or detection.score >= MIN_CERTAIN_SCORE) and not is_duplicate:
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
