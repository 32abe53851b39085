"""FastAPI dependencies of the scan routes."""

from dataclasses import dataclass


@dataclass(frozen=True)
class ScanServices:
    pass
