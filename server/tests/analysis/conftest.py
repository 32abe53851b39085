import cv2
import pytest

from benchmarks.analysis.scores import load_analyzer


@pytest.fixture(scope="session")
def photo_analyzer():
    # As in production. The rounding of a cubic resize depends on how OpenCV splits the rows.
    cv2.setNumThreads(1)
    return load_analyzer()
