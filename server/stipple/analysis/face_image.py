"""Cuts a face out of its photo: the whole face in color, and parts of it in fine detail.

The photo is cropped and reduced but never rotated, because interpolation would blur pores by an
amount that depends on the head's roll. Points are (x, y).
"""

from dataclasses import dataclass
from functools import cached_property, reduce

import cv2
import numpy as np

from stipple.analysis import zones
from stipple.analysis.face import get_bounding_box
from stipple.analysis.face_model import CanonicalMesh
from stipple.analysis.imaging import fill_polygon, trim_to_blocks
from stipple.analysis.subject import Subject
from stipple.domain.skin import Zone
from stipple.photos.arrays import ByteImage, FloatArray, IntArray, Mask
from stipple.photos.decoding import Box

PIXELS_PER_MM = 3
"""Of the color image. The smallest face that the gate accepts has about this resolution."""
MM_GRID = np.s_[1::PIXELS_PER_MM, 1::PIXELS_PER_MM]
"""Selects one pixel for each mm² of a map of the color image."""
MAX_DETAIL_PIXELS_PER_MM = 11
"""A finer photo is reduced by an integer factor, which takes no interpolation."""
FACE_MARGIN_MM = 3
CORE_MARGIN_MM = 2
EYE_MARGIN_MM = 4
"""Each margin gives the filters of that crop room to reach past its outline."""
FOREHEAD_EXTENSIONS = np.array([[0.2, 0.5, 0.6, 0.6, 0.6, 0.6, 0.6, 0.5, 0.2]]).T
"""The mesh ends at mid-forehead, so its top row moves up by these fractions of a row (17 mm)."""
SILHOUETTE_MARGIN_MM = 1.5
FEATURE_MARGINS_MM = (
    (zones.BROW_INDICES[0], 3),
    (zones.BROW_INDICES[1], 3),
    (zones.LIP_INDICES, 2.5),
    (zones.NOSTRIL_INDICES, 2),
)
"""The landmarks' error around each feature, judged from overlays of real photos."""
ZONE_LABELS = {zone: index + 1 for index, zone in enumerate(Zone)}


@dataclass(frozen=True)
class DetailPatch:
    luma: ByteImage
    pixels_per_mm: float
    origin: FloatArray
    """The top left corner, in pixels of the color image."""


@dataclass(frozen=True)
class FaceImage:
    rgb: ByteImage
    """(height, width, 3) sRGB at `PIXELS_PER_MM`, in whole millimeters."""
    box: Box
    """The part of the photo that `rgb` shows."""
    photo_pixels_per_mm: float
    landmarks: FloatArray
    """(468, 2) in pixels of `rgb`."""
    landmark_normals: FloatArray
    """(468, 3) unit vectors. A surface that faces the camera has (0, 0, -1)."""
    down_direction: complex
    """The unit vector from forehead to chin, as x + iy."""
    zone_patches: dict[Zone, DetailPatch]
    """The core of each zone."""
    eye_patches: list[DetailPatch]

    @property
    def shape(self) -> tuple[int, ...]:
        return self.rgb.shape[:2]

    def draw_mask(self, landmark_indices: list[int], margin_mm: float = 0) -> Mask:
        return fill_polygon(self.shape, self.landmarks[landmark_indices], margin_mm * PIXELS_PER_MM)

    def draw_eye_mask(self, margin_mm: float = 0) -> Mask:
        right_eye, left_eye = (self.draw_mask(eye, margin_mm) for eye in zones.EYE_INDICES)
        return right_eye | left_eye

    def get_zone_outline(self, zone: Zone) -> FloatArray:
        return self._extended_landmarks[list(zones.ZONE_OUTLINES[zone])]

    @cached_property
    def _extended_landmarks(self) -> FloatArray:
        return _extend_forehead(self.landmarks)

    @cached_property
    def zone_labels(self) -> IntArray:
        """Each pixel's value in `ZONE_LABELS`, or 0. Neighboring zones meet without a gap."""
        labels = np.zeros(self.shape, np.uint8)
        for zone, label in ZONE_LABELS.items():
            cv2.fillPoly(labels, [self.get_zone_outline(zone).round().astype(np.int32)], (label,))
        silhouette = cv2.convexHull(self._extended_landmarks.round().astype(np.int32))
        thickness = round(2 * SILHOUETTE_MARGIN_MM * PIXELS_PER_MM)
        cv2.polylines(labels, [silhouette], isClosed=True, color=(0,), thickness=thickness)
        for landmark_indices, margin_mm in FEATURE_MARGINS_MM:
            labels[self.draw_mask(landmark_indices, margin_mm)] = 0
        return labels

    @cached_property
    def coarse_zone_masks(self) -> dict[Zone, Mask]:
        """On `MM_GRID`."""
        labels = self.zone_labels[MM_GRID].copy()
        return {zone: labels == label for zone, label in ZONE_LABELS.items()}

    @cached_property
    def core_mask(self) -> Mask:
        cores = [self.draw_mask(indices) for indices in zones.CORE_INDICES.values()]
        return np.asarray(reduce(np.logical_or, cores) & (self.zone_labels > 0))

    def select_colors(self, coarse_mask: Mask) -> ByteImage:
        """Return the (n, 3) colors in a mask on `MM_GRID`."""
        return self._coarse_colors.compress(coarse_mask.ravel(), axis=0)

    @cached_property
    def _coarse_colors(self) -> ByteImage:
        return self.rgb[MM_GRID].reshape(-1, 3)


def crop_face(subject: Subject, mesh: CanonicalMesh) -> FaceImage:
    photo, face = subject.photo, subject.face
    points = face.landmarks[:, :2]
    box = get_bounding_box(_extend_forehead(points), FACE_MARGIN_MM * face.pixels_per_mm)
    box = box.intersect(photo.bounds)
    scale = PIXELS_PER_MM / face.pixels_per_mm
    detail_factor = int(face.pixels_per_mm / MAX_DETAIL_PIXELS_PER_MM) + 1

    def crop_detail(landmark_indices: list[int], margin_mm: float) -> DetailPatch:
        patch_box = get_bounding_box(points[landmark_indices], margin_mm * face.pixels_per_mm)
        patch_box = patch_box.intersect(photo.bounds)
        return DetailPatch(
            luma=photo.read_luma(patch_box, detail_factor),
            pixels_per_mm=face.pixels_per_mm / detail_factor,
            origin=np.subtract(patch_box[:2], box[:2]) * scale,
        )

    down_axis = complex(*face.rotation[:2, 1])
    return FaceImage(
        rgb=trim_to_blocks(photo.read_region(box, scale), PIXELS_PER_MM),
        box=box,
        photo_pixels_per_mm=face.pixels_per_mm,
        landmarks=((points - box[:2]) * scale).astype(np.float32),
        landmark_normals=mesh.vertex_normals @ face.rotation.T,
        down_direction=down_axis / abs(down_axis),
        zone_patches={
            zone: crop_detail(indices, CORE_MARGIN_MM)
            for zone, indices in zones.CORE_INDICES.items()
        },
        eye_patches=[crop_detail(indices, EYE_MARGIN_MM) for indices in zones.EYE_INDICES],
    )


def _extend_forehead(landmarks: FloatArray) -> FloatArray:
    row_offsets = landmarks[zones.MESH_TOP_INDICES] - landmarks[zones.MESH_SECOND_ROW_INDICES]
    extended_landmarks = landmarks.copy()
    extended_landmarks[zones.MESH_TOP_INDICES] += FOREHEAD_EXTENSIONS * row_offsets
    return extended_landmarks
