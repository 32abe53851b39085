"""Gives the app ML Kit's kind of result from the server's landmark model."""

from functools import cache
from typing import Self

import numpy as np

from dev.settings import FACE_MODEL_PATH
from stipple.analysis.face import LEFT_EYE_CORNERS, RIGHT_EYE_CORNERS, Face
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.face_model import load_face_model
from stipple.core.schemas import ApiModel
from stipple.photos.decoding import decode_photo

MOUTH_CORNERS = (61, 291)
EYELID_PAIRS = ((159, 145), (386, 374))
# Each range is in eye distances, and maps to probabilities from 0 to 1.
SMILE_WIDTH_RANGE = (0.85, 1.05)
EYE_OPENING_RANGE = (0.03, 0.12)


def measure_span(face: Face, landmark_indexes: tuple[int, int]) -> float:
    """Return the distance between two landmarks, in eye distances."""
    first, second = face.landmarks[list(landmark_indexes)]
    return float(np.linalg.norm(first - second) / np.linalg.norm(face.eye_vector))


class Point(ApiModel):
    x: float
    y: float


class DetectedFace(ApiModel):
    eyes: list[Point]
    yaw_degrees: float
    pitch_degrees: float
    roll_degrees: float
    smile_probability: float
    eyes_open_probability: float

    @classmethod
    def from_face(cls, face: Face) -> Self:
        eye_centers = face.landmarks[[RIGHT_EYE_CORNERS, LEFT_EYE_CORNERS], :2].mean(axis=1)
        mouth_width = measure_span(face, MOUTH_CORNERS)
        eye_opening = max(measure_span(face, eyelids) for eyelids in EYELID_PAIRS)
        return cls(
            eyes=[Point(x=x, y=y) for x, y in eye_centers],
            yaw_degrees=face.yaw_degrees,
            pitch_degrees=face.pitch_degrees,
            roll_degrees=face.roll_degrees,
            smile_probability=float(np.interp(mouth_width, SMILE_WIDTH_RANGE, (0, 1))),
            eyes_open_probability=float(np.interp(eye_opening, EYE_OPENING_RANGE, (0, 1))),
        )


@cache
def load_face_locator() -> FaceLocator:
    return FaceLocator(load_face_model(FACE_MODEL_PATH))


def detect_faces(image: bytes) -> list[DetectedFace]:
    faces = load_face_locator().locate_faces(decode_photo(image))
    return [DetectedFace.from_face(face) for face in faces]
