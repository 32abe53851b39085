"""Creates the production scan services and adds the feature to the application."""

from functools import partial

from fastapi import FastAPI

from stipple.analysis.analyzer import PhotoAnalyzer
from stipple.core.job_runner import JobRunner
from stipple.core.runtime import Runtime
from stipple.core.workers import Workload
from stipple.scans.dependencies import ScanServices
from stipple.scans.discards import delete_expired_discards
from stipple.scans.job_handler import ScanJobHandler
from stipple.scans.photo_cleanup import (
    delete_orphaned_photos,
    delete_overdue_findings,
    delete_overdue_photos,
)
from stipple.scans.photo_store import DirectoryPhotoStore, check_photo_store
from stipple.scans.settings import ScanSettings

# A pending scan's photo is on disk, so this bounds the waiting time and not the memory.
MAX_PENDING_SCANS_PER_WORKER = 50


def create_scan_services(settings: ScanSettings) -> ScanServices:
    return ScanServices(
        analyzer=PhotoAnalyzer(settings.face_model_path),
        photo_store=DirectoryPhotoStore(settings.photo_directory),
        worker_count=settings.scan_worker_count,
    )


def register_scans(app: FastAPI, runtime: Runtime, services: ScanServices) -> None:
    photo_store = services.photo_store
    app.state.scan_photo_store = photo_store
    runtime.readiness_probe.add_check("photo store", partial(check_photo_store, photo_store))
    runtime.scheduler.add_task("delete_overdue_photos", partial(delete_overdue_photos, photo_store))
    runtime.scheduler.add_task(
        "delete_orphaned_photos",
        partial(delete_orphaned_photos, photo_store, runtime.session_factory),
    )
    runtime.scheduler.add_task(
        "delete_overdue_findings", partial(delete_overdue_findings, runtime.session_factory)
    )
    runtime.scheduler.add_task(
        "delete_expired_discards", partial(delete_expired_discards, runtime.session_factory)
    )
    app.state.scan_runner = JobRunner(
        runtime,
        ScanJobHandler(services.analyzer, photo_store),
        worker_counts={Workload.CPU: services.worker_count},
        max_pending_jobs=services.worker_count * MAX_PENDING_SCANS_PER_WORKER,
    )
