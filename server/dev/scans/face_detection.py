"""Gives the app ML Kit's kind of result from the server's landmark model."""

from functools import cache
from typing import Self

from dev.settings import FACE_MODEL_PATH
from stipple.analysis.face import LEFT_EYE_CORNERS, RIGHT_EYE_CORNERS, Face
from stipple.analysis.face_locator import FaceLocator
from stipple.analysis.face_model import load_face_model
from stipple.core.schemas import ApiModel
from stipple.photos.decoding import decode_photo


class Point(ApiModel):
    x: float
    y: float


class DetectedFace(ApiModel):
    eyes: list[Point]
    yaw_degrees: float
    pitch_degrees: float
    roll_degrees: float

    @classmethod
    def from_face(cls, face: Face) -> Self:
        eye_centers = face.landmarks[[RIGHT_EYE_CORNERS, LEFT_EYE_CORNERS], :2].mean(axis=1)
        return cls(
            eyes=[Point(x=x, y=y) for x, y in eye_centers],
            yaw_degrees=face.yaw_degrees,
            pitch_degrees=face.pitch_degrees,
            roll_degrees=face.roll_degrees,
        )


@cache
def load_face_locator() -> FaceLocator:
    return FaceLocator(load_face_model(FACE_MODEL_PATH))


def detect_faces(image: bytes) -> list[DetectedFace]:
    faces = load_face_locator().locate_faces(decode_photo(image))
    return [DetectedFace.from_face(face) for face in faces]
