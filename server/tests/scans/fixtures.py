import pytest

from stipple.scans.dependencies import ScanServices


@pytest.fixture
def scan_services():
    return ScanServices()
