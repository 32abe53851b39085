"""Scan services of the dev entry point: the real ones, on this checkout's paths."""

from pathlib import Path

from pydantic import FilePath

from dev.settings import DATA_DIRECTORY, FACE_MODEL_PATH
from stipple.scans.dependencies import ScanServices
from stipple.scans.settings import ScanSettings
from stipple.scans.wiring import create_scan_services


class DevScanSettings(ScanSettings):
    face_model_path: FilePath = FACE_MODEL_PATH
    photo_directory: Path = DATA_DIRECTORY / "photos"


def create_dev_scan_services() -> ScanServices:
    return create_scan_services(DevScanSettings())
