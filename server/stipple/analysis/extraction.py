"""Cuts the patches of the five zones and both eyes out of a photo."""

import cv2
import numpy as np

from stipple.analysis.arrays import FloatArray
from stipple.analysis.face import get_bounding_box
from stipple.analysis.face_model import CanonicalMesh
from stipple.analysis.imaging import fill_polygon
from stipple.analysis.patch import FacePatches, ZonePatch
from stipple.analysis.subject import Subject
from stipple.analysis.zones import EYE_LANDMARK_INDICES, ZONE_LANDMARK_INDICES

MAX_PIXELS_PER_MM = 10.0
MARGIN_MM = 4.0


def crop_patches(subject: Subject, mesh: CanonicalMesh) -> FacePatches:
    """Return the patches with each whole polygon as the skin mask."""
    normals = (_compute_vertex_normals(mesh) @ subject.face.rotation.T).astype(np.float32)
    return FacePatches(
        zones={
            zone: _crop_patch(subject, indices, normals)
            for zone, indices in ZONE_LANDMARK_INDICES.items()
        },
        eyes=[_crop_patch(subject, indices, normals) for indices in EYE_LANDMARK_INDICES],
        hidden_reasons={},
    )


def _crop_patch(subject: Subject, outline_indices: list[int], normals: FloatArray) -> ZonePatch:
    photo, face = subject
    box = get_bounding_box(face.landmarks[outline_indices], MARGIN_MM * face.pixels_per_mm)
    box = box.intersect(photo.bounds)
    scale = min(1.0, MAX_PIXELS_PER_MM / face.pixels_per_mm)
    rgb = photo.read_region(box, scale)
    landmarks = ((face.landmarks[:, :2] - (box.left, box.top)) * scale).astype(np.float32)
    zone_mask = fill_polygon(rgb.shape[:2], landmarks[outline_indices])
    down_axis = face.rotation[:2, 1]
    return ZonePatch(
        rgb=rgb,
        pixels_per_mm=face.pixels_per_mm * scale,
        zone_mask=zone_mask,
        skin_mask=zone_mask,
        clipped_mask=np.zeros_like(zone_mask),
        landmarks=landmarks,
        landmark_normals=normals,
        down_direction=down_axis / cv2.norm(down_axis),
    )


def _compute_vertex_normals(mesh: CanonicalMesh) -> FloatArray:
    corners = mesh.vertices[mesh.triangles]
    triangle_normals = np.cross(corners[:, 1] - corners[:, 0], corners[:, 2] - corners[:, 0])
    normals = np.zeros_like(mesh.vertices)
    np.add.at(normals, mesh.triangles, triangle_normals[:, np.newaxis])
    normals /= np.linalg.norm(normals, axis=1, keepdims=True)
    return normals
