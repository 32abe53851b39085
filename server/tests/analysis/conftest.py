import pytest

from benchmarks.analysis.scores import load_analyzer


@pytest.fixture(scope="session")
def photo_analyzer():
    return load_analyzer()
