"""Runs a product report's job: its first check, a refresh, or the lookup after a rename."""

from functools import partial
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from stipple.billing.quota import commit_quota, release_quota
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory, discard_connection_after_use
from stipple.core.job_runner import JobFailedError
from stipple.core.workers import JobCancelledError
from stipple.photos.errors import PhotoRejectedError
from stipple.photos.memory import reserve_transfer_memory
from stipple.products.checker import ProductCheck, ProductChecker
from stipple.products.errors import AmbiguousNameError
from stipple.products.models import PendingLabelPhoto, ProductReport
from stipple.products.schemas import ProductCandidate
from stipple.products.types import ProductInput
from stipple.research.errors import ResearchError, ResearchFailure
from stipple.research.safety import SafetyStatus


class ProductJobHandler:
    model = ProductReport

    def __init__(self, checker: ProductChecker, session_factory: SessionFactory) -> None:
        self._checker = checker
        self._session_factory = session_factory

    def execute_job(self, job: ProductReport) -> ProductCheck:
        try:
            check = self._check_product(job)
        except (PhotoRejectedError, ResearchError) as error:
            raise JobFailedError(error.code) from error
        # A refresh of the user's own list is paid for its safety check alone.
        is_unchecked = check.safety.status is SafetyStatus.COULD_NOT_CHECK
        if job.is_refresh and is_unchecked and not job.uses_web_list:
            raise JobFailedError(ResearchFailure.UNREACHABLE)
        return check

    def save_result(self, session: Session, job: ProductReport, result: ProductCheck) -> None:
        if result.label:
            job.record_label(result.label)
        if result.product:
            job.record_product(result.product)
        job.record_safety(result.safety)
        job.checked_at = get_current_time()
        commit_quota(session, job.reservation_id)
        self._delete_photo(session, job)

    def save_failure(self, session: Session, job: ProductReport, error: JobFailedError) -> None:
        release_quota(session, job.reservation_id)
        self._delete_photo(session, job)
        if isinstance(error, AmbiguousNameError) and job.checked_at is None:
            candidates = map(ProductCandidate.model_validate, error.candidates)
            job.candidates = [candidate.model_dump() for candidate in candidates]

    def _check_product(self, report: ProductReport) -> ProductCheck:
        if report.input is ProductInput.PHOTO and report.checked_at is None:
            return self._checker.check_photo(partial(self._load_photo, report.id))
        if report.uses_web_list:
            return self._checker.check_name(report.lookup_query)
        return self._checker.check_known_list(report.product_name, report.brand)

    def _load_photo(self, report_id: UUID) -> bytes:
        with reserve_transfer_memory(), self._session_factory() as session:
            discard_connection_after_use(session)
            photo = session.get(PendingLabelPhoto, report_id)
        if photo is None:
            raise JobCancelledError
        return photo.content

    def _delete_photo(self, session: Session, report: ProductReport) -> None:
        session.execute(delete(PendingLabelPhoto).where(PendingLabelPhoto.report_id == report.id))
