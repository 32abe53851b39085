import mmap
import multiprocessing
from concurrent.futures import ProcessPoolExecutor
from pathlib import Path

import numpy as np
import pytest

from stipple.labels.geometry import STRIP_HEIGHT
from stipple.labels.ocr_models import OcrModels
from stipple.photos.heap import GLIBC, configure_heap, release_free_heap

pytestmark = pytest.mark.skipif(GLIBC is None, reason="needs glibc")


def read_used_bytes():
    release_free_heap()
    return int(Path("/proc/self/statm").read_text().split()[1]) * mmap.PAGESIZE


def measure_retained_bytes():
    configure_heap()
    models = OcrModels(thread_count=2)
    models.recognize_strips([np.zeros((STRIP_HEIGHT, 100, 3), np.uint8)])
    initial_bytes = read_used_bytes()

    models.recognize_strips([np.zeros((STRIP_HEIGHT, 3000, 3), np.uint8)] * 2)
    return read_used_bytes() - initial_bytes


def test_recognizer_frees_the_memory_of_long_lines():
    # A new process, because earlier tests leave their threads' heaps in this one.
    with ProcessPoolExecutor(1, multiprocessing.get_context("spawn")) as executor:
        assert executor.submit(measure_retained_bytes).result() < 15_000_000
