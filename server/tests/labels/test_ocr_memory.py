import mmap
from pathlib import Path

import numpy as np
import pytest

from stipple.labels.geometry import STRIP_HEIGHT
from stipple.labels.ocr_models import OcrModels
from stipple.photos.heap import GLIBC, release_free_heap

pytestmark = pytest.mark.skipif(GLIBC is None, reason="needs glibc")


def read_used_bytes():
    release_free_heap()
    return int(Path("/proc/self/statm").read_text().split()[1]) * mmap.PAGESIZE


def test_recognizer_frees_the_memory_of_long_lines():
    models = OcrModels(thread_count=2)
    models.recognize_strips([np.zeros((STRIP_HEIGHT, 100, 3), np.uint8)])
    initial_bytes = read_used_bytes()

    models.recognize_strips([np.zeros((STRIP_HEIGHT, 3000, 3), np.uint8)] * 2)

    assert read_used_bytes() - initial_bytes < 15_000_000
