"""Finds face boxes with MediaPipe's short-range detector."""

import math
from dataclasses import dataclass

import cv2
import numpy as np

from stipple.analysis.network import Network
from stipple.photos.arrays import FloatArray
from stipple.photos.decoding import Box, DecodedPhoto

INPUT_SIZE = 128
"""Pixels, fixed by the model."""
ANCHOR_LAYERS = ((16, 2), (8, 6))
"""Cells per side and anchors per cell."""
MIN_SCORE = 0.5
MAX_OVERLAP = 0.3
"""MediaPipe's defaults: a probability, and an intersection over union."""
MAX_FACE_COUNT = 4
"""Bounds the mesh fits of a group photo."""


@dataclass(frozen=True)
class Detection:
    """A square around a face, in photo pixels."""

    center: FloatArray
    size: float
    roll_radians: float
    score: float

    def get_box(self, size_factor: float = 1.0) -> Box:
        left, top = self.center - self.size * size_factor / 2
        right, bottom = self.center + self.size * size_factor / 2
        return Box(round(left), round(top), round(right), round(bottom))


class FaceDetector:
    def __init__(self, weights: bytes) -> None:
        self._network = Network(weights, ("classificators", "regressors"))
        self._anchors = _build_anchors()

    def detect_faces(self, photo: DecodedPhoto, zoom: int = 1) -> list[Detection]:
        """Return the faces in `photo`, most certain first.

        The model sees faces wider than about a tenth of its input. A `zoom` above 1 finds smaller
        ones by searching overlapping tiles whose side is the photo's longest side over `zoom`.
        """
        detections = [
            detection
            for tile in _split_into_tiles(photo.bounds, zoom)
            for detection in self._detect_in_tile(photo, tile)
        ]
        boxes = [detection.get_box() for detection in detections]
        kept_indices = cv2.dnn.NMSBoxes(
            [(box.left, box.top, box.width, box.height) for box in boxes],
            [detection.score for detection in detections],
            MIN_SCORE,
            MAX_OVERLAP,
        )
        return [detections[index] for index in kept_indices[:MAX_FACE_COUNT]]

    def _detect_in_tile(self, photo: DecodedPhoto, tile: Box) -> list[Detection]:
        thumbnail = photo.read_thumbnail(tile, INPUT_SIZE)
        height, width = thumbnail.shape[:2]
        left, top = (INPUT_SIZE - width) // 2, (INPUT_SIZE - height) // 2
        letterboxed = np.zeros((INPUT_SIZE, INPUT_SIZE, 3), np.float32)
        letterboxed[top : top + height, left : left + width] = thumbnail
        logits, regressors = self._network.run_inference(letterboxed / 127.5 - 1)

        scores = (1 + np.tanh(logits / 2)) / 2
        scale = max(tile.width, tile.height) / INPUT_SIZE
        detections = []
        for index in np.flatnonzero(scores >= MIN_SCORE):
            offset, size, right_eye, left_eye = regressors.reshape(-1, 8, 2)[index, :4]
            center = self._anchors[index] + offset - (left, top)
            eye_x, eye_y = left_eye - right_eye
            if 0 <= center[0] < width and 0 <= center[1] < height:
                detections.append(
                    Detection(
                        center=center * scale + (tile.left, tile.top),
                        size=float(size.max() * scale),
                        roll_radians=math.atan2(eye_y, eye_x),
                        score=float(scores[index]),
                    )
                )
        return detections


def _build_anchors() -> FloatArray:
    return np.array(
        [
            ((column + 0.5) * INPUT_SIZE / cell_count, (row + 0.5) * INPUT_SIZE / cell_count)
            for cell_count, anchor_count in ANCHOR_LAYERS
            for row, column, _ in np.ndindex(cell_count, cell_count, anchor_count)
        ]
    )


def _split_into_tiles(bounds: Box, zoom: int) -> list[Box]:
    side = math.ceil(max(bounds.width, bounds.height) / zoom)

    def get_offsets(length: int) -> list[int]:
        last_offset = max(length - side, 0)
        step_count = math.ceil(last_offset / (0.75 * side))
        return [round(offset) for offset in np.linspace(0, last_offset, step_count + 1)]

    return [
        Box(left, top, left + side, top + side).intersect(bounds)
        for top in get_offsets(bounds.height)
        for left in get_offsets(bounds.width)
    ]
