import pytest

from dev.settings import FACE_MODEL_PATH
from stipple.analysis.analyzer import PhotoAnalyzer


@pytest.fixture(scope="session")
def photo_analyzer():
    return PhotoAnalyzer(FACE_MODEL_PATH)
