"""Creates the production scan services and adds the feature to the application."""

from fastapi import FastAPI

from stipple.core.runtime import Runtime
from stipple.scans.dependencies import ScanServices
from stipple.scans.settings import ScanSettings


def create_scan_services(settings: ScanSettings) -> ScanServices:
    return ScanServices()


def register_scans(app: FastAPI, runtime: Runtime, services: ScanServices) -> None:
    app.state.scan_services = services
