"""Stand-ins for a camera and for ML Kit."""

from typing import Annotated

from fastapi import APIRouter, Query, Response, UploadFile

from dev.scans.face_detection import DetectedFace, detect_faces
from dev.scans.sample_face import render_framed_sample
from stipple.core.errors import DomainError
from stipple.photos.errors import PhotoRejectedError

router = APIRouter()


@router.get("/sample-face")
def get_sample_face(seed: Annotated[int, Query(ge=0)] = 0) -> Response:
    return Response(render_framed_sample(seed), media_type="image/jpeg")


@router.post("/face-detections")
def create_face_detection(image: UploadFile) -> list[DetectedFace]:
    """Stores nothing."""
    try:
        return detect_faces(image.file.read())
    except PhotoRejectedError as rejection:
        raise DomainError(str(rejection)) from rejection
