"""Undoes an upload, whether it arrives before or after the request that discards it."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from stipple.billing.quota import refund_quota
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory
from stipple.core.jobs import JobStatus, find_job_by_idempotency_key
from stipple.core.rate_limits import count_request, enforce_rate_limit
from stipple.scans.errors import UploadDiscardedError
from stipple.scans.models import DiscardedUpload, Scan
from stipple.scans.photo_store import PhotoStore
from stipple.scans.rate_limits import DISCARD_LIMIT, DISCARD_REFUND_LIMIT
from stipple.scans.service import delete_scans

DISCARD_LIFETIME = timedelta(hours=1)
"""Exceeds the time that an upload can spend in a proxy's or this server's queue."""


def discard_scan(
    session: Session, photo_store: PhotoStore, user_id: UUID, idempotency_key: UUID
) -> None:
    """Delete the scan of `idempotency_key`, if any, and refuse a later upload with that key."""
    enforce_rate_limit(session, DISCARD_LIMIT, user_id)
    # Lock the scan before the insert locks the profile: account deletion uses the same order.
    scan = find_job_by_idempotency_key(session, Scan, user_id, idempotency_key, for_update=True)
    expires_at = get_current_time() + DISCARD_LIFETIME
    session.merge(
        DiscardedUpload(user_id=user_id, idempotency_key=idempotency_key, expires_at=expires_at)
    )
    if scan is None:
        return
    if scan.status is JobStatus.READY:
        is_refundable = count_request(session, DISCARD_REFUND_LIMIT, user_id) is None
        if is_refundable:
            refund_quota(session, scan.id)
    delete_scans(session, photo_store, Scan.id == scan.id)


def reject_discarded_upload(session: Session, user_id: UUID, idempotency_key: UUID | None) -> None:
    """Call it after `find_job_by_idempotency_key`, whose lock excludes a concurrent discard."""
    if idempotency_key and session.get(DiscardedUpload, (user_id, idempotency_key)):
        raise UploadDiscardedError(f"Idempotency-Key {idempotency_key} was discarded.")


def delete_expired_discards(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        session.execute(
            delete(DiscardedUpload).where(DiscardedUpload.expires_at <= get_current_time())
        )
