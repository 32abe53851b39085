"""Runs a TensorFlow Lite model in OpenCV."""

import threading
from collections.abc import Sequence

import cv2
import numpy as np

from stipple.photos.arrays import FloatArray


class Network:
    """Serializes calls, because a `cv2.dnn.Net` is not thread-safe. A call takes a few ms."""

    def __init__(self, weights: bytes, output_names: Sequence[str]) -> None:
        self._net = cv2.dnn.readNetFromTFLite(np.frombuffer(weights, np.uint8))
        self._output_names = output_names
        self._lock = threading.Lock()

    def run_inference(self, image: FloatArray) -> list[FloatArray]:
        """Return the flattened outputs for a normalized (height, width, 3) `image`."""
        with self._lock:
            self._net.setInput(cv2.dnn.blobFromImage(image))
            return [output.flatten() for output in self._net.forward(self._output_names)]
