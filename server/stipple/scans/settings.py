"""Scan settings."""

from stipple.core.settings import EnvironmentSettings


class ScanSettings(EnvironmentSettings):
    pass
