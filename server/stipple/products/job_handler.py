"""Runs a product report's job: its first check, a refresh, or the lookup after a rename."""

import structlog
from sqlalchemy import delete
from sqlalchemy.orm import Session

from stipple.billing.quota import commit_quota, release_quota
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory
from stipple.core.job_runner import JobFailedError
from stipple.core.jobs import JobStatus
from stipple.photos.errors import PhotoRejectedError
from stipple.products.checker import ProductCheck, ProductChecker
from stipple.products.errors import AmbiguousNameError
from stipple.products.models import PendingLabelPhoto, ProductReport
from stipple.products.schemas import ProductCandidate
from stipple.research.errors import ResearchError, ResearchFailure
from stipple.research.safety import SafetyStatus

logger = structlog.get_logger()


class ProductJobHandler:
    model = ProductReport

    def __init__(self, checker: ProductChecker, session_factory: SessionFactory) -> None:
        self._checker = checker
        self._session_factory = session_factory

    def execute_job(self, job: ProductReport) -> ProductCheck:
        try:
            check = self._check_product(job)
        except (PhotoRejectedError, ResearchError) as error:
            logger.warning("product_check_failed", cause=str(error))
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
        # A check that could not run must not erase the notices of an earlier one.
        if result.safety.status is not SafetyStatus.COULD_NOT_CHECK or not job.safety_notices:
            job.record_safety(result.safety)
        job.checked_at = get_current_time()
        commit_quota(session, job.reservation_id)
        self._delete_photo(session, job)

    def save_failure(self, session: Session, job: ProductReport, error: JobFailedError) -> None:
        """A report that was ready before stays ready, with the failure in `error_code`."""
        release_quota(session, job.reservation_id)
        self._delete_photo(session, job)
        if job.checked_at:
            job.status = JobStatus.READY
            return
        job.update_expiry()
        if isinstance(error, AmbiguousNameError):
            candidates = map(ProductCandidate.model_validate, error.candidates)
            job.candidates = [candidate.model_dump() for candidate in candidates]

    def _check_product(self, report: ProductReport) -> ProductCheck:
        with self._session_factory() as session:
            photo = session.get(PendingLabelPhoto, report.id)
        if photo:
            return self._checker.check_photo(lambda: photo.content)
        if report.uses_web_list:
            return self._checker.check_name(report.lookup_query)
        return self._checker.check_known_list(report.product_name, report.brand)

    def _delete_photo(self, session: Session, report: ProductReport) -> None:
        session.execute(delete(PendingLabelPhoto).where(PendingLabelPhoto.report_id == report.id))
