"""The steps between a request and a running job: rate limit, idempotency, capacity and start."""

import hashlib
import json
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends
from pydantic import BaseModel
from sqlalchemy.orm import Session
from starlette.datastructures import UploadFile

from stipple.core.database import DatabaseSession
from stipple.core.errors import DomainError
from stipple.core.job_runner import JobRunner, ResultT
from stipple.core.jobs import JobStatus, JobT, find_job_by_idempotency_key
from stipple.core.rate_limits import RateLimit, enforce_rate_limit

HASH_CHUNK_BYTES = 1024 * 1024


class IdempotencyKeyReusedError(DomainError):
    code = "idempotency_key_reused"


@dataclass(frozen=True)
class JobSubmitter:
    """Submits jobs for one request. A job starts after the request's transaction commits."""

    session: Session
    background_tasks: BackgroundTasks

    def create_job(
        self,
        runner: JobRunner[JobT, ResultT],
        insert_job: Callable[[], JobT],
        *,
        user_id: UUID,
        body: BaseModel,
        idempotency_key: UUID | None,
        rate_limit: RateLimit,
    ) -> JobT:
        """Return the job of an earlier request with `idempotency_key`, or insert and submit one.

        `insert_job` adds the row and reserves its quota. A row that it completes is not submitted.
        Raises `IdempotencyKeyReusedError` if the earlier request had another `body`.
        """
        enforce_rate_limit(self.session, rate_limit, user_id)
        request_hash = compute_request_hash(body) if idempotency_key else None
        if job := find_job_by_idempotency_key(self.session, runner.model, user_id, idempotency_key):
            if job.request_hash not in (None, request_hash):
                raise IdempotencyKeyReusedError(
                    f"Idempotency-Key {idempotency_key} was used with another request body."
                )
            return job

        runner.check_capacity(user_id)
        job = insert_job()
        job.idempotency_key = idempotency_key
        job.request_hash = request_hash
        self.session.flush()
        if job.status is JobStatus.QUEUED:
            self.background_tasks.add_task(runner.submit_job, job)
        return job

    def submit_job(self, runner: JobRunner[JobT, ResultT], job: JobT) -> None:
        """Submit a row that the caller queued, as with `Job.requeue`."""
        runner.check_capacity(job.user_id)
        self.background_tasks.add_task(runner.submit_job, job)


def compute_request_hash(body: BaseModel) -> str:
    """Hash the parsed fields, because the bytes of a multipart body change between retries."""
    fields = json.dumps(
        body.model_dump(exclude_defaults=True), sort_keys=True, default=_encode_value
    )
    return hashlib.sha256(fields.encode()).hexdigest()


def _encode_value(value: object) -> object:
    if isinstance(value, UploadFile):
        digest = hashlib.sha256()
        while chunk := value.file.read(HASH_CHUNK_BYTES):
            digest.update(chunk)
        value.file.seek(0)
        return digest.hexdigest()
    if isinstance(value, datetime):
        return value.timestamp()
    return str(value.normalize() if isinstance(value, Decimal) else value)


async def create_job_submitter(
    session: DatabaseSession, background_tasks: BackgroundTasks
) -> JobSubmitter:
    return JobSubmitter(session, background_tasks)


InjectedJobSubmitter = Annotated[JobSubmitter, Depends(create_job_submitter)]
