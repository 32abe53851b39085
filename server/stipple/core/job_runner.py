"""Executes the durable jobs of one table, and takes over those of a stopped or dead process."""

import asyncio
import math
import time
from collections.abc import Callable, Mapping
from concurrent.futures import Future
from contextvars import Context
from functools import partial
from typing import Generic, Protocol, TypeVar
from uuid import UUID

import structlog
from sqlalchemy.orm import Session
from structlog.contextvars import bind_contextvars

from stipple.core import job_leases
from stipple.core.database import DATABASE_UNAVAILABLE_ERRORS
from stipple.core.errors import INTERNAL_ERROR_CODE, ServiceUnavailableError
from stipple.core.job_leases import Lease
from stipple.core.jobs import LEASE_DURATION, UNFINISHED_STATUSES, JobStatus, JobT
from stipple.core.logs import format_exception_types
from stipple.core.runtime import Runtime
from stipple.core.workers import (
    JobCancelledError,
    JobRun,
    WorkerPool,
    Workload,
    current_run,
    raise_if_cancelled,
)

BUSY_RETRY_SECONDS = 5
MAX_PENDING_FRACTION_PER_USER = 0.75
POLL_INTERVAL_SECONDS = 1
"""How soon a process notices that a job was released or deleted."""
LEASE_RENEWAL_INTERVAL_SECONDS = 5
"""Not the scheduler's default, so that a slow cleanup task cannot let the leases expire."""
DATABASE_RETRY_INTERVAL_SECONDS = 0.25
DATABASE_RETRY_TIMEOUT_SECONDS = 600
LONG_POLL_TIMEOUT_SECONDS = 0.5
"""Shorter than the 600 ms after which the app shows a stored response."""

ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


class JobFailedError(Exception):
    """An expected failure. `code` becomes the job's `error_code`."""

    def __init__(self, code: str) -> None:
        super().__init__(f"Job failed: code={code}")
        self.code = code


class JobHandler(Protocol[JobT, ResultT]):
    """A save is repeated if its transaction loses the connection."""

    model: type[JobT]

    def execute_job(self, job: JobT) -> ResultT:
        """Do the work, each slow step inside `acquire_worker`, or raise `JobFailedError`."""
        ...

    def save_result(self, session: Session, job: JobT, result: ResultT) -> None:
        """Store `result` in the transaction that marks `job` ready."""
        ...

    def save_failure(self, session: Session, job: JobT, error: JobFailedError) -> None:
        """Release what `job` holds, in the transaction that calls `Job.record_failure`."""
        ...


class JobRunner(Generic[JobT, ResultT]):
    def __init__(
        self,
        runtime: Runtime,
        handler: JobHandler[JobT, ResultT],
        *,
        worker_counts: Mapping[Workload, int],
        max_pending_jobs: int,
    ) -> None:
        self.model = handler.model
        self._handler = handler
        self._session_factory = runtime.session_factory
        self._executor = runtime.create_executor(max_pending_jobs)
        self._pools = {
            workload: WorkerPool(workload, count) for workload, count in worker_counts.items()
        }
        self._max_pending_jobs = max_pending_jobs
        self._runs_by_lease_id: dict[UUID, JobRun] = {}
        self._futures_by_lease: dict[Lease, Future[None]] = {}
        self._outage_grace_ends_at = 0.0

        table_name = self.model.__tablename__
        scheduler = runtime.scheduler
        scheduler.add_task(
            f"renew_{table_name}_leases", self._renew_leases, LEASE_RENEWAL_INTERVAL_SECONDS
        )
        scheduler.add_task(f"claim_{table_name}", self._claim_jobs, POLL_INTERVAL_SECONDS)
        scheduler.add_task(f"cancel_{table_name}", self._cancel_lost_runs, POLL_INTERVAL_SECONDS)
        scheduler.add_shutdown_task(f"release_{table_name}", self._release_jobs)

    def check_capacity(self, user_id: UUID) -> None:
        """Raise `ServiceUnavailableError` if this process cannot take another job of `user_id`."""
        user_ids = [run.user_id for run in self._runs_by_lease_id.copy().values()]
        max_per_user = math.ceil(self._max_pending_jobs * MAX_PENDING_FRACTION_PER_USER)
        if len(user_ids) >= self._max_pending_jobs or user_ids.count(user_id) >= max_per_user:
            raise ServiceUnavailableError(
                f"{len(user_ids)} {self.model.__tablename__} are already pending.",
                retry_after_seconds=BUSY_RETRY_SECONDS,
            )

    def submit_job(self, job: JobT) -> None:
        """Start a queued job. Call it after the job's row is committed."""
        lease = Lease(job.lease_id, job.id)
        run = JobRun(job.user_id, self._pools, partial(self._mark_started, lease))
        self._runs_by_lease_id[lease.id] = run
        future = self._executor.submit(Context().run, self._run_job, run, lease)
        self._futures_by_lease[lease] = future
        future.add_done_callback(lambda _: self._futures_by_lease.pop(lease))

    async def wait_for_job(self, job_id: UUID) -> None:
        """Wait up to `LONG_POLL_TIMEOUT_SECONDS` for the job to end, if this process runs it."""
        futures = [
            asyncio.wrap_future(future)
            for lease, future in self._futures_by_lease.copy().items()
            if lease.job_id == job_id
        ]
        if futures:
            await asyncio.wait(futures, timeout=LONG_POLL_TIMEOUT_SECONDS)

    def _run_job(self, run: JobRun, lease: Lease) -> None:
        current_run.set(run)
        bind_contextvars(kind=self.model.__tablename__, job_id=str(lease.job_id))
        started_at = time.monotonic()

        def log_outcome(outcome: str, **fields: object) -> None:
            duration_ms = round((time.monotonic() - started_at) * 1000)
            log = logger.error if "exc_info" in fields else logger.info
            log("job_ended", outcome=outcome, duration_ms=duration_ms, **fields)

        try:
            if error := self._complete_job(lease):
                log_outcome("failed", error_code=error.code, **describe_cause(error))
            else:
                log_outcome("ready")
        except JobCancelledError:
            log_outcome("cancelled")
        except Exception as save_error:
            log_outcome("not_saved", exc_info=save_error)
        finally:
            del self._runs_by_lease_id[lease.id]

    def _complete_job(self, lease: Lease) -> JobFailedError | None:
        """Execute the job and save its outcome. Returns its failure, if any."""
        job = self._update_job(lease, lambda session, job: None)
        try:
            result = self._execute_job(job)
        except JobFailedError as error:
            self._update_job(lease, partial(self._save_failure, error=error))
            return error
        self._update_job(lease, partial(self._save_result, result=result))
        return None

    def _execute_job(self, job: JobT) -> ResultT:
        try:
            return self._handler.execute_job(job)
        except (JobFailedError, JobCancelledError):
            raise
        except Exception as error:
            raise JobFailedError(INTERNAL_ERROR_CODE) from error

    def _mark_started(self, lease: Lease) -> None:
        def set_status(session: Session, job: JobT) -> None:
            job.status = JobStatus.ANALYSING

        self._update_job(lease, set_status)

    def _save_result(self, session: Session, job: JobT, result: ResultT) -> None:
        job.status = JobStatus.READY
        self._handler.save_result(session, job, result)

    def _save_failure(self, session: Session, job: JobT, error: JobFailedError) -> None:
        job.record_failure(error.code)
        self._handler.save_failure(session, job, error)

    def _update_job(self, lease: Lease, apply_update: Callable[[Session, JobT], None]) -> JobT:
        """Commit `apply_update` under the lease, or raise `JobCancelledError` if it is lost.

        Retries while the database is unavailable, because the result may exist only in memory.
        """
        deadline = time.monotonic() + DATABASE_RETRY_TIMEOUT_SECONDS
        while True:
            try:
                with self._session_factory.begin() as session:
                    job = job_leases.lock_leased_job(session, self.model, lease)
                    if job is None:
                        raise JobCancelledError
                    # A commit can succeed although its connection drops.
                    if job.status in UNFINISHED_STATUSES:
                        apply_update(session, job)
                return job
            except DATABASE_UNAVAILABLE_ERRORS:
                if time.monotonic() > deadline:
                    raise
                time.sleep(DATABASE_RETRY_INTERVAL_SECONDS)
                raise_if_cancelled()

    def _renew_leases(self) -> None:
        if lease_ids := list(self._runs_by_lease_id):
            with self._session_factory.begin() as session:
                job_leases.renew_leases(session, self.model, lease_ids)

    def _cancel_lost_runs(self) -> None:
        if runs := self._runs_by_lease_id.copy():
            with self._session_factory() as session:
                valid_lease_ids = job_leases.list_valid_leases(session, self.model, list(runs))
            for lease_id in runs.keys() - valid_lease_ids:
                runs[lease_id].cancel()

    def _release_jobs(self) -> None:
        """Hand the unfinished jobs to the other processes, or to the next one that starts."""
        if runs := self._runs_by_lease_id.copy():
            for run in runs.values():
                run.cancel()
            with self._session_factory.begin() as session:
                job_ids = job_leases.release_leases(session, self.model, list(runs))
            for job_id in job_ids:
                logger.info("job_released", kind=self.model.__tablename__, job_id=str(job_id))

    def _claim_jobs(self) -> None:
        try:
            with self._session_factory.begin() as session:
                includes_expired = time.monotonic() > self._outage_grace_ends_at
                jobs = job_leases.lock_claimable_jobs(
                    session, self.model, includes_expired=includes_expired
                )
                for job in jobs:
                    self._claim_job(session, job)
        except DATABASE_UNAVAILABLE_ERRORS:
            # Live processes cannot renew their leases during an outage, so they get time to.
            self._outage_grace_ends_at = time.monotonic() + LEASE_DURATION.total_seconds()
            raise
        for job in jobs:
            if job.status is JobStatus.QUEUED:
                self.submit_job(job)

    def _claim_job(self, session: Session, job: JobT) -> None:
        """Requeue `job`. One whose lease expired twice fails, because it may kill its process."""
        log = logger.bind(kind=self.model.__tablename__, job_id=str(job.id))
        if job.lease_id == job_leases.RELEASED_LEASE_ID:
            job.requeue(was_resumed=job.was_resumed)
        elif job.was_resumed:
            job.lease_id = job_leases.RELEASED_LEASE_ID
            self._save_failure(session, job, JobFailedError("interrupted"))
            log.error("job_ended", outcome="failed", error_code="interrupted", cause="LeaseExpired")
        else:
            job.requeue(was_resumed=True)
            log.warning("job_resumed", cause="LeaseExpired")


def describe_cause(error: JobFailedError) -> dict[str, object]:
    """Return log fields: the stack of an unexpected error, or the types of an expected one."""
    if error.code == INTERNAL_ERROR_CODE:
        return {"exc_info": error.__cause__}
    return {"cause": format_exception_types(error.__cause__ or error)}
