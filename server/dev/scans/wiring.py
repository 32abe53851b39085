"""Scan services of the dev entry point."""

from stipple.scans.dependencies import ScanServices


def create_dev_scan_services() -> ScanServices:
    return ScanServices()
