import cv2
import pytest

from benchmarks.analysis.scores import load_analyzer


@pytest.fixture(scope="session", autouse=True)
def use_one_thread():
    """As in production. The rounding of a cubic resize depends on how OpenCV splits the rows."""
    cv2.setNumThreads(1)


@pytest.fixture(scope="session")
def photo_analyzer():
    return load_analyzer()
