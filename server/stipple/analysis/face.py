"""A located face: landmarks, scale and head pose."""

import math
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from stipple.photos.arrays import FloatArray
from stipple.photos.decoding import Box

RIGHT_EYE_CORNERS = [33, 133]
LEFT_EYE_CORNERS = [362, 263]
EYE_DISTANCE_MM = 63.0
"""The adult mean, which sets the scale of every face."""


@dataclass(frozen=True)
class Face:
    landmarks: FloatArray
    """(468, 3) in photo pixels: x right, y down, z away from the camera."""
    rotation: FloatArray
    """(3, 3), from the canonical mesh's axes to the camera's."""
    presence: float
    """The mesh model's logit that it saw a face."""

    @cached_property
    def box(self) -> Box:
        return get_bounding_box(self.landmarks)

    @property
    def eye_vector(self) -> FloatArray:
        """From the center of the subject's right eye to that of the left."""
        corner_offsets = self.landmarks[LEFT_EYE_CORNERS] - self.landmarks[RIGHT_EYE_CORNERS]
        return np.asarray(corner_offsets.mean(axis=0))

    @cached_property
    def pixels_per_mm(self) -> float:
        return float(np.linalg.norm(self.eye_vector)) / EYE_DISTANCE_MM

    @property
    def yaw_degrees(self) -> float:
        """Positive when the face turns toward the photo's right, which is the subject's left."""
        left_axis = self.rotation[:, 0]
        return math.degrees(math.asin(left_axis[2]))

    @property
    def pitch_degrees(self) -> float:
        """Positive when the face tilts up."""
        return math.degrees(math.atan2(-self.rotation[2, 1], self.rotation[2, 2]))

    @property
    def roll_degrees(self) -> float:
        """Positive when the face leans counterclockwise in the photo."""
        left_axis = self.rotation[:, 0]
        return math.degrees(math.atan2(-left_axis[1], left_axis[0]))


def get_bounding_box(points: FloatArray, margin: float = 0.0) -> Box:
    left, top = points[:, :2].min(axis=0) - margin
    right, bottom = points[:, :2].max(axis=0) + margin
    return Box(math.floor(left), math.floor(top), math.ceil(right), math.ceil(bottom))


def fit_rotation(source_points: FloatArray, target_points: FloatArray) -> FloatArray:
    """Return the least-squares rotation between two (n, 3) point sets (Kabsch algorithm)."""
    covariance = (target_points - target_points.mean(axis=0)).T @ (
        source_points - source_points.mean(axis=0)
    )
    left_vectors, _, right_vectors = np.linalg.svd(covariance)
    handedness = np.sign(np.linalg.det(left_vectors @ right_vectors))
    return np.asarray(left_vectors @ np.diag([1, 1, handedness]) @ right_vectors)
