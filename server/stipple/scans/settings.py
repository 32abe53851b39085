"""Scan settings."""

from pathlib import Path

from pydantic import FilePath, PositiveInt

from stipple.core.settings import EnvironmentSettings


class ScanSettings(EnvironmentSettings):
    face_model_path: FilePath
    photo_directory: Path
    """Shared by all API processes, and excluded from backups."""
    scan_worker_count: PositiveInt = 2
    """Photos that one process analyzes at once."""
