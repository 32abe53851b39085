"""The PP-OCR detection and recognition models that the RapidOCR package bundles.

They are run directly: RapidOCR's own pipeline fits rectangles, and discards lines that are curved.
"""

import math
import threading
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from importlib.resources import files
from typing import NamedTuple

import cv2
import numpy as np
from onnxruntime import InferenceSession, RunOptions, SessionOptions

from stipple.labels.geometry import STRIP_HEIGHT, resize_image
from stipple.photos.arrays import ByteImage, FloatArray

MODEL_DIRECTORY = files("rapidocr") / "models"
DETECTOR_PATH = MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"
RECOGNIZER_PATH = MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"
DETECTOR_STRIDE = 32
# The detector needs about 200 MB a megapixel, so a larger image is divided into bands of rows.
MAX_BAND_PIXEL_COUNT = 1_100_000
BAND_OVERLAP = 2 * DETECTOR_STRIDE
MIN_STRIP_WIDTH = 160
MID_GRAY = (127.5, 127.5, 127.5)
BLANK_STRIP = np.zeros((STRIP_HEIGHT, STRIP_HEIGHT, 3), np.uint8)


class Recognition(NamedTuple):
    text: str
    confidence: float
    """From 0 to 1."""


class OcrModels:
    """Both methods are thread-safe, and each call uses up to `thread_count` threads."""

    def __init__(self, thread_count: int) -> None:
        self._thread_count = thread_count
        self._detector = _create_session(str(DETECTOR_PATH), thread_count)
        self._detector_lock = threading.Lock()
        # A strip is too small to divide between threads, so each thread takes whole strips.
        self._recognizer = _create_session(str(RECOGNIZER_PATH), thread_count=1)
        metadata = self._recognizer.get_modelmeta().custom_metadata_map
        self._characters = ["", *metadata["character"].splitlines(), " "]

    def detect_text(self, bgr_image: ByteImage, scale_x: float, scale_y: float) -> FloatArray:
        """Return the probability of text at each pixel of the resized `bgr_image`."""
        resized = resize_image(bgr_image, scale_x, scale_y)
        height, width = resized.shape[:2]
        bottom, right = -height % DETECTOR_STRIDE, -width % DETECTOR_STRIDE
        padded = cv2.copyMakeBorder(resized, 0, bottom, 0, right, cv2.BORDER_REPLICATE)
        band_count = math.ceil(height * width / MAX_BAND_PIXEL_COUNT)
        band_height = math.ceil(height / band_count / DETECTOR_STRIDE) * DETECTOR_STRIDE
        bands = [
            self._detect_band(padded, top, band_height) for top in range(0, height, band_height)
        ]
        return np.concatenate(bands)[:height, :width]

    def recognize_strips(self, bgr_strips: Iterable[ByteImage]) -> list[Recognition]:
        """Return the text of each straight line."""
        with ThreadPoolExecutor(self._thread_count) as executor:
            recognitions = list(executor.map(self._recognize_strip, bgr_strips))
        # The arena would keep over 100 MB, and only a run can shrink it.
        _run_model(self._recognizer, BLANK_STRIP, _create_shrinking_options())
        return recognitions

    def _recognize_strip(self, bgr_strip: ByteImage) -> Recognition:
        """Decode greedily (CTC): merge repeated classes, and drop class 0, which is the blank."""
        padding = max(MIN_STRIP_WIDTH - bgr_strip.shape[1], 0)
        padded = cv2.copyMakeBorder(
            bgr_strip, 0, 0, 0, padding, cv2.BORDER_CONSTANT, value=MID_GRAY
        )
        (probabilities,) = _run_model(self._recognizer, padded)
        classes = probabilities.argmax(axis=1)
        steps = np.flatnonzero((classes != 0) & (np.diff(classes, prepend=0) != 0))
        if not steps.size:
            return Recognition("", 0)
        text = "".join(self._characters[index] for index in classes[steps])
        return Recognition(text.strip(), float(probabilities[steps, classes[steps]].mean()))

    def _detect_band(self, bgr_image: ByteImage, top: int, height: int) -> FloatArray:
        """Detect `height` rows from `top`. One band runs at a time, which bounds memory."""
        top_overlap = min(top, BAND_OVERLAP)
        rows = bgr_image[top - top_overlap : top + height + BAND_OVERLAP]
        with self._detector_lock:
            probabilities = _run_model(self._detector, rows, _create_shrinking_options())
        return probabilities[0, 0, top_overlap : top_overlap + height].copy()


def _create_session(model_path: str, thread_count: int) -> InferenceSession:
    options = SessionOptions()
    options.intra_op_num_threads = thread_count
    # Every input has another size, so a cached allocation plan would never be used again.
    options.enable_mem_pattern = False
    options.add_session_config_entry("session.intra_op.allow_spinning", "0")
    return InferenceSession(model_path, options, ["CPUExecutionProvider"])


def _create_shrinking_options() -> RunOptions:
    """A run with these options ends by freeing the unused memory of its session's arena."""
    options = RunOptions()
    options.add_run_config_entry("memory.enable_memory_arena_shrinkage", "cpu:0")
    return options


def _run_model(
    session: InferenceSession, bgr_image: ByteImage, options: RunOptions | None = None
) -> FloatArray:
    blob = cv2.dnn.blobFromImage(bgr_image, 1 / MID_GRAY[0], mean=MID_GRAY)
    return np.asarray(session.run(None, {"x": blob}, options)[0])
