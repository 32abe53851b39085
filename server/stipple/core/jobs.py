"""Columns and queries shared by scans, product reports and plans, whose rows are durable jobs."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from enum import StrEnum
from typing import TypeVar
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, Session, mapped_column
from sqlalchemy.orm.interfaces import ORMOption

from stipple.core.clock import get_current_time
from stipple.core.database import Base
from stipple.core.errors import NotFoundError
from stipple.core.locks import acquire_lock

LEASE_DURATION = timedelta(seconds=30)
# How long a failed `SavableJob` can still be read, and an unsaved one saved again.
RETENTION_PERIOD = timedelta(days=1)


class JobStatus(StrEnum):
    QUEUED = "queued"
    ANALYSING = "analysing"
    READY = "ready"
    FAILED = "failed"


UNFINISHED_STATUSES = (JobStatus.QUEUED, JobStatus.ANALYSING)


def compute_lease_expiry() -> datetime:
    return get_current_time() + LEASE_DURATION


class Job(Base):
    """A new row is queued and leased to the process that inserted it."""

    __abstract__ = True

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("profiles.id", ondelete="CASCADE"))
    idempotency_key: Mapped[UUID | None] = mapped_column(index=True)
    request_hash: Mapped[str | None]
    """The hash of the body that came with `idempotency_key`. None matches any body."""
    status: Mapped[JobStatus] = mapped_column(default=JobStatus.QUEUED, index=True)
    error_code: Mapped[str | None]
    lease_id: Mapped[UUID] = mapped_column(default=uuid4)
    lease_expires_at: Mapped[datetime] = mapped_column(default=compute_lease_expiry)
    was_resumed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)

    def requeue(self, *, was_resumed: bool = False) -> None:
        """Queue the job under a new lease, which invalidates the previous holder's result."""
        self.status = JobStatus.QUEUED
        self.error_code = None
        self.lease_id = uuid4()
        self.lease_expires_at = compute_lease_expiry()
        self.was_resumed = was_resumed

    def record_failure(self, error_code: str) -> None:
        """End the job's run. A job that keeps the result of an earlier run overrides this."""
        self.status = JobStatus.FAILED
        self.error_code = error_code


class SavableJob(Job):
    """A job whose result is kept for as long as the user has it saved."""

    __abstract__ = True

    is_saved: Mapped[bool] = mapped_column(default=True)
    expires_at: Mapped[datetime | None] = mapped_column(index=True)
    """When a failed or unsaved job is deleted."""

    def record_failure(self, error_code: str) -> None:
        super().record_failure(error_code)
        self.update_expiry()

    def set_saved(self, is_saved: bool) -> None:
        self.is_saved = is_saved
        self.update_expiry()

    def update_expiry(self) -> None:
        is_kept = self.is_saved and self.status is not JobStatus.FAILED
        self.expires_at = None if is_kept else get_current_time() + RETENTION_PERIOD


JobT = TypeVar("JobT", bound=Job)


def find_job_by_idempotency_key(
    session: Session,
    model: type[JobT],
    user_id: UUID,
    idempotency_key: UUID | None,
    *,
    for_update: bool = False,
) -> JobT | None:
    """Return the job that an earlier request with `idempotency_key` created.

    Locks the key until the transaction ends, so a concurrent retry waits and then finds the job.
    `for_update` locks the row too.
    """
    if idempotency_key is None:
        return None
    acquire_lock(session, f"idempotency:{user_id}:{idempotency_key}")
    query = select(model).where(model.user_id == user_id, model.idempotency_key == idempotency_key)
    return session.scalar(query.with_for_update() if for_update else query)


def get_user_job(
    session: Session,
    model: type[JobT],
    user_id: UUID,
    job_id: UUID,
    *,
    options: Sequence[ORMOption] = (),
    for_update: bool = False,
) -> JobT:
    """Raise `NotFoundError` if the job does not exist or belongs to another user.

    `for_update` locks the row until the transaction ends.
    """
    query = select(model).where(model.id == job_id, model.user_id == user_id).options(*options)
    job = session.scalar(query.with_for_update() if for_update else query)
    if job is None:
        raise NotFoundError(f"No {model.__name__} has id {job_id}.")
    return job
