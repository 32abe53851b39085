"""Executes durable jobs in a bounded executor and recovers those of a dead process."""

from concurrent.futures import Future
from typing import Generic, Protocol, TypeVar
from uuid import UUID

import structlog
from sqlalchemy import select, update
from sqlalchemy.orm import Session

from stipple.core.clock import get_current_time
from stipple.core.errors import ServiceUnavailableError
from stipple.core.jobs import UNFINISHED_STATUSES, JobStatus, JobT, compute_lease_expiry
from stipple.core.runtime import Runtime

BUSY_RETRY_SECONDS = 5

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class JobFailedError(Exception):
    """An expected failure. `code` becomes the job's `error_code`."""

    def __init__(self, code: str) -> None:
        super().__init__(f"Job failed: code={code}")
        self.code = code


class JobHandler(Protocol[JobT, ResultT]):
    model: type[JobT]

    def execute_job(self, job: JobT) -> ResultT:
        """Do the slow work outside any transaction, or raise `JobFailedError`."""
        ...

    def save_result(self, session: Session, job: JobT, result: ResultT) -> None:
        """Store `result` in the transaction that marks `job` ready."""
        ...

    def save_failure(self, session: Session, job: JobT, error: JobFailedError) -> None:
        """Release what `job` holds, in the transaction that marks it failed."""
        ...


class JobRunner(Generic[JobT, ResultT]):
    def __init__(
        self,
        runtime: Runtime,
        handler: JobHandler[JobT, ResultT],
        *,
        worker_count: int,
        max_pending_jobs: int,
    ) -> None:
        self._session_factory = runtime.session_factory
        self._executor = runtime.create_executor(worker_count)
        self._handler = handler
        self._model = handler.model
        self._max_pending_jobs = max_pending_jobs
        self._held_lease_ids: set[UUID] = set()
        table_name = handler.model.__tablename__
        runtime.scheduler.add_task(f"renew_{table_name}_leases", self._renew_leases)
        runtime.scheduler.add_task(f"recover_{table_name}", self._recover_expired_jobs)

    def check_capacity(self) -> None:
        """Raise `ServiceUnavailableError` if this process must not accept another job."""
        if len(self._held_lease_ids) >= self._max_pending_jobs:
            raise ServiceUnavailableError(
                f"{self._max_pending_jobs} {self._model.__tablename__} are already pending.",
                retry_after_seconds=BUSY_RETRY_SECONDS,
            )

    def submit_job(self, job: JobT) -> None:
        """Start a queued job. Call it after the job's row is committed."""
        lease_id = job.lease_id

        def release_lease(future: Future[None]) -> None:
            self._held_lease_ids.discard(lease_id)
            if error := future.exception():
                logger.error("job_not_saved", job_id=str(job.id), exc_info=error)

        self._held_lease_ids.add(lease_id)
        self._executor.submit(self._run_job, job.id, lease_id).add_done_callback(release_lease)

    def _run_job(self, job_id: UUID, lease_id: UUID) -> None:
        with self._session_factory.begin() as session:
            job = self._lock_leased_job(session, job_id, lease_id)
            if job is None:
                return
            job.status = JobStatus.ANALYSING

        outcome = self._execute_job(job)

        with self._session_factory.begin() as session:
            job = self._lock_leased_job(session, job_id, lease_id)
            if job is None:
                return
            if isinstance(outcome, JobFailedError):
                self._fail_job(session, job, outcome)
            else:
                job.status = JobStatus.READY
                self._handler.save_result(session, job, outcome)

    def _execute_job(self, job: JobT) -> ResultT | JobFailedError:
        try:
            return self._handler.execute_job(job)
        except JobFailedError as error:
            return error
        except Exception:
            logger.exception("job_crashed", job_id=str(job.id))
            return JobFailedError("internal_error")

    def _lock_leased_job(self, session: Session, job_id: UUID, lease_id: UUID) -> JobT | None:
        """Return None if the job was deleted, ended or leased to another process."""
        return session.scalar(
            select(self._model)
            .where(
                self._model.id == job_id,
                self._model.lease_id == lease_id,
                self._model.status.in_(UNFINISHED_STATUSES),
            )
            .with_for_update()
        )

    def _fail_job(self, session: Session, job: JobT, error: JobFailedError) -> None:
        job.status = JobStatus.FAILED
        job.error_code = error.code
        self._handler.save_failure(session, job, error)

    def _renew_leases(self) -> None:
        with self._session_factory.begin() as session:
            session.execute(
                update(self._model)
                .where(
                    self._model.status.in_(UNFINISHED_STATUSES),
                    self._model.lease_id.in_(self._held_lease_ids.copy()),
                )
                .values(lease_expires_at=compute_lease_expiry())
            )

    def _recover_expired_jobs(self) -> None:
        """Resume a job whose lease expired, and fail it if that happens a second time."""
        resumed_jobs = []
        with self._session_factory.begin() as session:
            expired_jobs = session.scalars(
                select(self._model)
                .where(
                    self._model.status.in_(UNFINISHED_STATUSES),
                    self._model.lease_expires_at < get_current_time(),
                )
                .with_for_update(skip_locked=True)
            ).all()
            for job in expired_jobs:
                if job.was_resumed:
                    self._fail_job(session, job, JobFailedError("interrupted"))
                else:
                    job.requeue(was_resumed=True)
                    resumed_jobs.append(job)
        for job in resumed_jobs:
            self.submit_job(job)
