"""Analyzes a scan's photo, and deletes the photo before the scan is seen to end."""

from sqlalchemy.orm import Session

from stipple.analysis.types import ScanAnalysis, ScanAnalyzer
from stipple.billing.quota import commit_quota, release_quota
from stipple.core.job_runner import JobFailedError
from stipple.core.workers import Workload, acquire_worker
from stipple.photos.errors import PhotoRejectedError
from stipple.photos.memory import reserve_photo_memory
from stipple.scans.models import Scan
from stipple.scans.photo_store import PhotoStore

ANALYSIS_BYTES = 60_000_000
"""The analyzer's peak memory beyond the decoded photo."""


class ScanJobHandler:
    model = Scan

    def __init__(self, analyzer: ScanAnalyzer, photo_store: PhotoStore) -> None:
        self._analyzer = analyzer
        self._photo_store = photo_store

    def execute_job(self, job: Scan) -> ScanAnalysis:
        with acquire_worker(Workload.CPU):
            return self._analyze_scan(job)

    def _analyze_scan(self, job: Scan) -> ScanAnalysis:
        photo = self._photo_store.read_photo(job.photo_path) if job.photo_path else None
        if photo is None:
            raise JobFailedError("interrupted")
        try:
            with reserve_photo_memory(photo, ANALYSIS_BYTES):
                return self._analyzer.analyze_photo(photo, is_mirrored=job.is_mirrored)
        except PhotoRejectedError as rejection:
            raise JobFailedError(rejection.code) from rejection

    def save_result(self, session: Session, job: Scan, result: ScanAnalysis) -> None:
        job.record_analysis(result)
        commit_quota(session, job.id)
        self._delete_photo(job)

    def save_failure(self, session: Session, job: Scan, error: JobFailedError) -> None:
        if isinstance(error.__cause__, PhotoRejectedError):
            job.quality_score = error.__cause__.quality_score
            job.pixels_per_mm = error.__cause__.pixels_per_mm
        release_quota(session, job.id)
        self._delete_photo(job)

    def _delete_photo(self, scan: Scan) -> None:
        if scan.photo_path:
            self._photo_store.delete_photo(scan.photo_path)
            scan.photo_path = None
