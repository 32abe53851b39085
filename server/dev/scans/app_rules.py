"""Runs the app's positioning rules on photos, for comparison with the quality gate."""

import base64
import json
import subprocess
from collections.abc import Sequence
from typing import Any, TypeAlias

from dev.faces import encode_jpeg
from dev.scans.face_detection import detect_faces
from dev.settings import REPOSITORY_DIRECTORY
from stipple.analysis.analyzer import PhotoAnalyzer
from stipple.core.schemas import ApiModel
from stipple.photos.decoding import DecodedPhoto
from stipple.photos.errors import PhotoRejectedError, RejectionCode

AppSample: TypeAlias = dict[str, Any]

FRAME_HEIGHT = 640
THUMBNAIL_SCALE = 240 / FRAME_HEIGHT
FRAME_QUALITY = 80


class AppResult(ApiModel):
    instruction: str
    light_prompt: str | None
    """The first correction of the light, even if one of the position comes before it."""


def create_app_sample(photo: DecodedPhoto, scale: float | None = None) -> AppSample:
    """Return what the app's camera and detector give it for `photo`, reduced by `scale`."""
    scale = scale or FRAME_HEIGHT / photo.bounds.height
    frame = photo.read_region(photo.bounds, scale)
    thumbnail = photo.read_region(photo.bounds, scale * THUMBNAIL_SCALE)
    encoded_thumbnail = base64.b64encode(encode_jpeg(thumbnail, FRAME_QUALITY)).decode()
    faces = detect_faces(encode_jpeg(frame, FRAME_QUALITY))
    height, width = frame.shape[:2]
    return {
        "frame": {"width": width, "height": height, "thumbnail": {"base64": encoded_thumbnail}},
        "faces": [face.model_dump(by_alias=True) for face in faces],
    }


def apply_app_rules(samples: Sequence[AppSample]) -> list[AppResult]:
    output = subprocess.check_output(
        ["node_modules/.bin/tsx", "dev/capture/evaluateFrames.ts"],
        cwd=REPOSITORY_DIRECTORY,
        input=json.dumps(samples).encode(),
    )
    return [AppResult.model_validate(result) for result in json.loads(output)]


def find_rejection(analyzer: PhotoAnalyzer, photo: bytes) -> RejectionCode | None:
    try:
        analyzer.analyze_photo(photo)
    except PhotoRejectedError as rejection:
        return rejection.code
    return None
