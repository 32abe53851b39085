"""Cuts the patches of the five zones and both eyes out of a photo."""

import cv2
import numpy as np

from stipple.analysis.face import get_bounding_box
from stipple.analysis.face_model import CanonicalMesh
from stipple.analysis.imaging import fill_polygon
from stipple.analysis.patch import FacePatches, ZonePatch
from stipple.analysis.subject import Subject
from stipple.analysis.zones import EYE_LANDMARK_INDICES, ZONE_LANDMARK_INDICES
from stipple.photos.arrays import FloatArray

MAX_PIXELS_PER_MM = 10.0
MARGIN_MM = 4.0


def crop_patches(subject: Subject, mesh: CanonicalMesh) -> FacePatches:
    """Return the patches with each whole polygon as the skin mask."""
    normals = (mesh.vertex_normals @ subject.face.rotation.T).astype(np.float32)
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
    pixels_per_mm = min(face.pixels_per_mm, MAX_PIXELS_PER_MM)
    scale = pixels_per_mm / face.pixels_per_mm
    rgb = photo.read_region(box, scale)
    landmarks = ((face.landmarks[:, :2] - (box.left, box.top)) * scale).astype(np.float32)
    zone_mask = fill_polygon(rgb.shape[:2], landmarks[outline_indices])
    down_axis = face.rotation[:2, 1]
    return ZonePatch(
        rgb=rgb,
        pixels_per_mm=pixels_per_mm,
        quantization_step=photo.quantization_step,
        zone_mask=zone_mask,
        skin_mask=zone_mask,
        clipped_mask=np.zeros_like(zone_mask),
        landmarks=landmarks,
        landmark_normals=normals,
        down_direction=down_axis / cv2.norm(down_axis),
    )
