"""Fits MediaPipe's face mesh to each detected face."""

import math
from dataclasses import replace

import cv2
import numpy as np

from stipple.analysis.face import Face, fit_rotation
from stipple.analysis.face_detector import Detection, FaceDetector
from stipple.analysis.face_model import FaceModel
from stipple.analysis.network import Network
from stipple.photos.arrays import FloatArray
from stipple.photos.decoding import Box, DecodedPhoto

INPUT_SIZE = 192
CROP_SIZE_FACTOR = 1.5
"""The mesh model's input, and the margin that it was trained with."""
ENCLOSURE_RISE = 0.064
ENCLOSURE_SIZE_RATIO = 1.07
"""The median position and size of the mesh's square in real selfies, relative to the detection."""
MAX_CROP_OFFSET = 0.06
MIN_FINAL_PRESENCE = 18
"""A fraction of the crop's size, and a logit. Within both, a second pass would change little."""
MIN_CERTAIN_SCORE = 0.75
MIN_CERTAIN_PRESENCE = 7
"""A probability and a logit, of which one must hold.

A tattooed forearm gave 0.69 and 4, and real faces a logit of at least 9.
"""


class FaceLocator:
    """Thread-safe."""

    def __init__(self, model: FaceModel) -> None:
        self.detector = FaceDetector(model.detector_weights)
        self._network = Network(model.landmark_weights, ("conv2d_21", "conv2d_31"))
        self._canonical_vertices = model.mesh.vertices

    def locate_faces(self, photo: DecodedPhoto) -> list[Face]:
        """Return the faces that both models agree on, most certain first."""
        detections = self.detector.detect_faces(photo)
        return [face for detection in detections if (face := self.fit_face(photo, detection))]

    def fit_face(self, photo: DecodedPhoto, detection: Detection) -> Face | None:
        """Return None if there is no face at `detection`."""
        crop = _estimate_enclosure(detection)
        face = self._fit_mesh(photo, crop)
        if face:
            enclosure = _enclose_face(face)
            if (
                face.presence < MIN_FINAL_PRESENCE
                or _measure_offset(crop, enclosure) > MAX_CROP_OFFSET
            ):
                face = self._fit_mesh(photo, enclosure)
        if face and (detection.score >= MIN_CERTAIN_SCORE or face.presence >= MIN_CERTAIN_PRESENCE):
            return face
        return None

    def _fit_mesh(self, photo: DecodedPhoto, detection: Detection) -> Face | None:
        rotation = _build_rotation(detection.roll_radians)
        crop_scale = detection.size * CROP_SIZE_FACTOR / INPUT_SIZE
        crop_axes = crop_scale * rotation
        crop_origin = detection.center - crop_axes @ np.full(2, INPUT_SIZE / 2)

        box = detection.get_box(CROP_SIZE_FACTOR * np.abs(rotation[0]).sum())
        # Snapping to a fixed grid samples the same pixels when the detection moves slightly.
        step = max(round(crop_scale), 1)
        box = Box(*(edge // step * step for edge in box.intersect(photo.bounds)))
        if min(box.width, box.height) <= 0:
            return None
        thumbnail = photo.read_thumbnail(box, max(box.width, box.height) // step)
        crop_to_box = np.column_stack([crop_axes, crop_origin - (box.left, box.top)])
        crop = cv2.warpAffine(
            thumbnail,
            crop_to_box / step,
            (INPUT_SIZE, INPUT_SIZE),
            flags=cv2.INTER_CUBIC | cv2.WARP_INVERSE_MAP,
            borderMode=cv2.BORDER_REPLICATE,
        )

        coordinates, presence_logit = self._network.run_inference(crop.astype(np.float32) / 255)
        if presence_logit[0] < 0:
            return None
        crop_points = coordinates.reshape(-1, 3)
        landmarks = np.column_stack(
            [crop_points[:, :2] @ crop_axes.T + crop_origin, crop_points[:, 2] * crop_scale]
        )
        head_rotation = fit_rotation(self._canonical_vertices, landmarks)
        return Face(landmarks, head_rotation, float(presence_logit[0]))


def _estimate_enclosure(detection: Detection) -> Detection:
    down = _build_rotation(detection.roll_radians)[:, 1]
    center = detection.center - ENCLOSURE_RISE * detection.size * down
    return replace(detection, center=center, size=ENCLOSURE_SIZE_RATIO * detection.size)


def _measure_offset(first: Detection, second: Detection) -> float:
    """Return how far apart the squares' centers or sizes are, as a fraction of the size."""
    return max(math.dist(first.center, second.center), abs(first.size - second.size)) / second.size


def _enclose_face(face: Face) -> Detection:
    """Return the smallest square around `face` whose sides follow the line of the eyes."""
    roll_radians = math.atan2(face.eye_vector[1], face.eye_vector[0])
    axes = _build_rotation(roll_radians)
    upright_points = face.landmarks[:, :2] @ axes
    lower, upper = upright_points.min(axis=0), upright_points.max(axis=0)
    return Detection(axes @ (lower + upper) / 2, float(max(upper - lower)), roll_radians, score=1.0)


def _build_rotation(angle_radians: float) -> FloatArray:
    cosine, sine = math.cos(angle_radians), math.sin(angle_radians)
    return np.array([[cosine, -sine], [sine, cosine]])
