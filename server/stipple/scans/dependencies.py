"""FastAPI dependencies of the scan routes."""

from dataclasses import dataclass
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Request

from stipple.analysis.types import ScanAnalysis, ScanAnalyzer
from stipple.core.job_runner import JobRunner
from stipple.scans.models import Scan
from stipple.scans.photo_store import PhotoStore

ScanRunner = JobRunner[Scan, ScanAnalysis]


@dataclass(frozen=True)
class ScanServices:
    analyzer: ScanAnalyzer
    photo_store: PhotoStore
    worker_count: int


async def get_photo_store(request: Request) -> PhotoStore:
    photo_store: PhotoStore = request.app.state.scan_photo_store
    return photo_store


async def get_scan_runner(request: Request) -> ScanRunner:
    runner: ScanRunner = request.app.state.scan_runner
    return runner


InjectedPhotoStore = Annotated[PhotoStore, Depends(get_photo_store)]
InjectedScanRunner = Annotated[ScanRunner, Depends(get_scan_runner)]


async def wait_for_scan(scan_id: UUID, runner: InjectedScanRunner) -> None:
    """List it in a route's `dependencies`, which run before the route takes a connection."""
    await runner.wait_for_job(scan_id)
