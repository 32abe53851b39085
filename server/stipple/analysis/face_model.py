"""Loads MediaPipe's face models and canonical mesh from the `@mediapipe/face_mesh` asset file."""

import hashlib
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Any, NamedTuple

import numpy as np
from google.protobuf.empty_pb2 import Empty
from google.protobuf.unknown_fields import UnknownFieldSet

from stipple.photos.arrays import FloatArray, IntArray


class Asset(NamedTuple):
    name: str
    start: int
    end: int
    sha256: str


LANDMARK_ASSET = Asset(
    "face_landmark.tflite",
    2495952,
    3737848,
    "c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1",
)
GEOMETRY_ASSET = Asset(
    "geometry_pipeline_metadata_landmarks.binarypb",
    3737848,
    3757224,
    "bdbcda96dfcb7da883da124aaa2c55dee49770d934f0fcc71747f8c21bdc75b4",
)
DETECTOR_ASSET = Asset(
    "face_detection_short_range.tflite",
    3757224,
    3986256,
    "3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633",
)

MESH_FIELD_NUMBER = 1
VERTEX_FIELD_NUMBER = 3
INDEX_FIELD_NUMBER = 4
MM_PER_CM = 10


@dataclass(frozen=True)
class CanonicalMesh:
    vertices: FloatArray
    """(468, 3) in mm, on the axes of an unmirrored photo.

    `x` points right (the subject's left), `y` down and `z` away from the camera.
    """
    triangles: IntArray
    """(898, 3) vertex indices."""

    @cached_property
    def vertex_normals(self) -> FloatArray:
        corners = self.vertices[self.triangles]
        triangle_normals = np.cross(corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0])
        normals = np.zeros_like(self.vertices)
        np.add.at(normals, self.triangles, triangle_normals[:, np.newaxis])
        normals /= np.linalg.norm(normals, axis=1, keepdims=True)
        return normals


@dataclass(frozen=True)
class FaceModel:
    detector_weights: bytes
    landmark_weights: bytes
    mesh: CanonicalMesh


def load_face_model(model_path: Path) -> FaceModel:
    """Read the packed asset file. Raises `ValueError` if a checksum differs."""
    packed_assets = model_path.read_bytes()

    def read_asset(asset: Asset) -> bytes:
        content = packed_assets[asset.start : asset.end]
        if hashlib.sha256(content).hexdigest() != asset.sha256:
            raise ValueError(
                f"{asset.name} in model_path={model_path} fails its checksum; expected "
                "face_mesh_solution_packed_assets.data of @mediapipe/face_mesh@0.4.1633559619"
            )
        return content

    return FaceModel(
        detector_weights=read_asset(DETECTOR_ASSET),
        landmark_weights=read_asset(LANDMARK_ASSET),
        mesh=_parse_mesh(read_asset(GEOMETRY_ASSET)),
    )


def _parse_mesh(geometry_message: bytes) -> CanonicalMesh:
    (mesh_message,) = _read_field(geometry_message, MESH_FIELD_NUMBER)
    float_bits = np.array(_read_field(mesh_message, VERTEX_FIELD_NUMBER), np.uint32)
    # A stored vertex is x, y, z in cm (y up, z toward the camera), then u, v.
    positions = float_bits.view(np.float32).reshape(-1, 5)[:, :3]
    return CanonicalMesh(
        vertices=positions * MM_PER_CM * np.array([1, -1, -1], np.float32),
        triangles=np.array(_read_field(mesh_message, INDEX_FIELD_NUMBER)).reshape(-1, 3),
    )


def _read_field(message: bytes, field_number: int) -> list[Any]:
    """Return the raw values of one protobuf field, without the message's schema."""
    fields: Any = UnknownFieldSet(Empty.FromString(message))
    return [field.data for field in fields if field.field_number == field_number]
