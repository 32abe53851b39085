"""Queries on the leases of one job table. Each runs in the caller's transaction."""

from collections.abc import Collection, Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select, update
from sqlalchemy.orm import Session

from stipple.core.clock import get_current_time
from stipple.core.jobs import UNFINISHED_STATUSES, Job, JobStatus, JobT, compute_lease_expiry

RELEASED_LEASE_ID = UUID(int=0)
"""The `lease_id` of a job that no process holds."""


class Lease(NamedTuple):
    id: UUID
    job_id: UUID


def lock_leased_job(session: Session, model: type[JobT], lease: Lease) -> JobT | None:
    """Return None if the job was deleted, released or leased to another process."""
    query = select(model).where(model.id == lease.job_id, model.lease_id == lease.id)
    return session.scalar(query.with_for_update())


def list_valid_leases(
    session: Session, model: type[Job], lease_ids: Collection[UUID]
) -> Sequence[UUID]:
    return session.scalars(select(model.lease_id).where(_match_leases(model, lease_ids))).all()


def renew_leases(session: Session, model: type[Job], lease_ids: Collection[UUID]) -> None:
    session.execute(
        update(model)
        .where(_match_leases(model, lease_ids))
        .values(lease_expires_at=compute_lease_expiry())
    )


def release_leases(session: Session, model: type[Job], lease_ids: Collection[UUID]) -> list[UUID]:
    """Queue the jobs for any process, without counting an interruption. Returns their ids."""
    return list(
        session.scalars(
            update(model)
            .where(_match_leases(model, lease_ids))
            .values(status=JobStatus.QUEUED, lease_id=RELEASED_LEASE_ID)
            .returning(model.id)
        )
    )


def lock_claimable_jobs(
    session: Session, model: type[JobT], *, includes_expired: bool
) -> Sequence[JobT]:
    """Return the released jobs, and those whose lease expired if `includes_expired`."""
    is_claimable = model.lease_id == RELEASED_LEASE_ID
    if includes_expired:
        is_claimable |= model.lease_expires_at < get_current_time()
    return session.scalars(
        select(model)
        .where(model.status.in_(UNFINISHED_STATUSES), is_claimable)
        .order_by(model.created_at)
        .with_for_update(skip_locked=True)
    ).all()


def _match_leases(model: type[Job], lease_ids: Collection[UUID]) -> ColumnElement[bool]:
    return and_(model.status.in_(UNFINISHED_STATUSES), model.lease_id.in_(lease_ids))
