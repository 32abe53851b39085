"""Text detection and recognition in two model sizes. Tiny is about five times as fast as small."""

import math
from collections.abc import Iterable
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from itertools import pairwise

import cv2
import numpy as np

from stipple.labels.ctc import Recognition, decode_characters
from stipple.labels.inference import MID_GRAY, MODEL_SIZES, ModelSize, OnnxModel, read_alphabet
from stipple.photos.arrays import ByteImage, FloatArray
from stipple.photos.heap import release_free_heap

DETECTOR_STRIDE = 32
# An image is divided into a multiple of this many bands, which are detected in parallel. It does
# not follow the thread count, so that results do not.
BAND_COUNT_MULTIPLE = 3
MAX_BAND_PIXEL_COUNT = 400_000
# Relative to the tiny detector. The bands shrink by this factor, so both detectors peak alike.
DETECTOR_MEMORY_RATIOS: dict[ModelSize, float] = {"tiny": 1, "small": 1.6}
BAND_OVERLAP = DETECTOR_STRIDE
MIN_STRIP_WIDTH = 160


class OcrModels:
    """Both methods are thread-safe. They and `executor` use up to `thread_count` threads."""

    def __init__(self, thread_count: int) -> None:
        self.executor = ThreadPoolExecutor(thread_count, "label-reader")
        self._detectors = {size: OnnxModel(size, "det") for size in MODEL_SIZES}
        self._recognizers = {size: OnnxModel(size, "rec") for size in MODEL_SIZES}
        self._alphabets = {size: read_alphabet(size) for size in MODEL_SIZES}

    def detect_text(self, rgb_image: ByteImage, size: ModelSize = "tiny") -> FloatArray:
        """Return the probability of text at each pixel of `rgb_image`."""
        height, width = rgb_image.shape[:2]
        bottom, right = -height % DETECTOR_STRIDE, -width % DETECTOR_STRIDE
        padded = cv2.copyMakeBorder(rgb_image, 0, bottom, 0, right, cv2.BORDER_REPLICATE)
        # Cutting across the longer axis gives the smallest overlaps.
        axis = int(width > height)
        detect_band = partial(self._detect_band, size, padded, axis)
        max_pixel_count = MAX_BAND_PIXEL_COUNT / DETECTOR_MEMORY_RATIOS[size]
        bands = self.executor.map(detect_band, _divide_into_bands(padded, axis, max_pixel_count))
        probability_map = np.concatenate(list(bands), axis)[:height, :width]
        # The freed tensors would stay resident beside the large arrays of the next stage.
        release_free_heap()
        return probability_map

    def recognize_strips(
        self, rgb_strips: Iterable[ByteImage], size: ModelSize = "tiny"
    ) -> list[Recognition]:
        """Return the text of each straight line."""
        return list(self.executor.map(partial(self._recognize_strip, size), rgb_strips))

    def _recognize_strip(self, size: ModelSize, rgb_strip: ByteImage) -> Recognition:
        padding = max(MIN_STRIP_WIDTH - rgb_strip.shape[1], 0)
        padded = cv2.copyMakeBorder(
            rgb_strip, 0, 0, 0, padding, cv2.BORDER_CONSTANT, value=MID_GRAY
        )
        return decode_characters(
            self._recognizers[size].run_inference(padded), self._alphabets[size]
        )

    def _detect_band(self, size: ModelSize, image: ByteImage, axis: int, band: range) -> FloatArray:
        leading_overlap = min(band.start, BAND_OVERLAP)
        pixels = image.swapaxes(0, axis)[band.start - leading_overlap : band.stop + BAND_OVERLAP]
        (probabilities,) = self._detectors[size].run_inference(pixels.swapaxes(0, axis))
        return np.asarray(probabilities.take(leading_overlap + np.arange(len(band)), axis))


def _divide_into_bands(image: ByteImage, axis: int, max_pixel_count: float) -> list[range]:
    """Return ranges of about equal length along `axis`, in multiples of `DETECTOR_STRIDE`."""
    min_band_count = image.shape[0] * image.shape[1] / max_pixel_count
    band_count = math.ceil(min_band_count / BAND_COUNT_MULTIPLE) * BAND_COUNT_MULTIPLE
    stride_count = image.shape[axis] // DETECTOR_STRIDE
    edges = (
        index * stride_count // band_count * DETECTOR_STRIDE for index in range(band_count + 1)
    )
    return [range(start, stop) for start, stop in pairwise(edges) if start < stop]
