"""The PP-OCR detection and recognition models that the RapidOCR package bundles."""

import math
import threading
from importlib.resources import files

import cv2
import numpy as np
from onnxruntime import InferenceSession, SessionOptions
from rapidocr import RapidOCR

from stipple.photos.arrays import ByteImage, FloatArray

# RapidOCR downloads a model only when it is given no path.
MODEL_DIRECTORY = files("rapidocr") / "models"
DETECTOR_PATH = MODEL_DIRECTORY / "PP-OCRv6_det_small.onnx"
RECOGNIZER_PATH = MODEL_DIRECTORY / "PP-OCRv6_rec_small.onnx"
DETECTOR_STRIDE = 32
# The detector needs about 200 MB a megapixel, so a larger image is divided into bands of rows.
MAX_BAND_PIXEL_COUNT = 1_700_000
BAND_OVERLAP = 2 * DETECTOR_STRIDE


class OcrModels:
    """Both methods are thread-safe, and each call uses up to `thread_count` threads."""

    def __init__(self, thread_count: int) -> None:
        options = SessionOptions()
        options.intra_op_num_threads = thread_count
        options.enable_cpu_mem_arena = False
        # RapidOCR's own detection step fits rectangles, and discards lines that are curved.
        self._detector = InferenceSession(str(DETECTOR_PATH), options, ["CPUExecutionProvider"])
        self._detector_lock = threading.Lock()
        self._recognizer = RapidOCR(
            params={
                "Global.use_det": False,
                "Global.use_cls": False,
                "Global.use_preprocess_img": False,
                "Global.log_level": "error",
                "Rec.model_path": str(RECOGNIZER_PATH),
                "EngineConfig.onnxruntime.intra_op_num_threads": thread_count,
            }
        )

    def detect_text(self, bgr_image: ByteImage, scale: float) -> FloatArray:
        """Return the probability of text at each pixel of `bgr_image` resized by `scale`."""
        height, width = (math.ceil(side * scale) for side in bgr_image.shape[:2])
        interpolation = cv2.INTER_AREA if scale < 1 else cv2.INTER_CUBIC
        resized = cv2.resize(bgr_image, (width, height), interpolation=interpolation)
        bottom, right = -height % DETECTOR_STRIDE, -width % DETECTOR_STRIDE
        padded = cv2.copyMakeBorder(resized, 0, bottom, 0, right, cv2.BORDER_REPLICATE)
        band_count = math.ceil(height * width / MAX_BAND_PIXEL_COUNT)
        band_height = math.ceil(height / band_count / DETECTOR_STRIDE) * DETECTOR_STRIDE
        bands = [
            self._detect_band(padded, top, band_height) for top in range(0, height, band_height)
        ]
        return np.concatenate(bands)[:height, :width]

    def recognize_strip(self, bgr_strip: ByteImage) -> tuple[str, float]:
        """Return the text of one straight line, and the confidence in it from 0 to 1."""
        output = self._recognizer(bgr_strip)
        return output.txts[0].strip(), float(output.scores[0])

    def _detect_band(self, bgr_image: ByteImage, top: int, height: int) -> FloatArray:
        """Detect `height` rows from `top`. One band runs at a time, which bounds memory."""
        top_overlap = min(top, BAND_OVERLAP)
        rows = bgr_image[top - top_overlap : top + height + BAND_OVERLAP]
        blob = cv2.dnn.blobFromImage(rows, 1 / 127.5, mean=(127.5, 127.5, 127.5))
        with self._detector_lock:
            (probabilities,) = self._detector.run(None, {"x": blob})
        return np.asarray(probabilities[0, 0, top_overlap : top_overlap + height])
