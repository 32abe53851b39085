"""Limits on the scan work that no quota covers."""

import math
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.core.clock import get_current_time
from stipple.core.errors import RateLimitedError
from stipple.core.jobs import JobStatus
from stipple.core.rate_limits import RateLimit
from stipple.scans.models import Scan

UPLOAD_LIMIT = RateLimit("scan_uploads", max_requests=600, window=timedelta(hours=1))
"""Counts every upload, so it also holds if failed scans are deleted."""

DISCARD_LIMIT = RateLimit("scan_discards", max_requests=600, window=timedelta(hours=1))
"""Bounds the rows that discards store."""

DISCARD_REFUND_LIMIT = RateLimit("scan_refunds", max_requests=1, window=timedelta(days=1))
"""The server cannot tell whether a discarded report was read, so refunds are not unlimited."""

MAX_FAILED_SCANS = 40
FAILED_SCAN_WINDOW = timedelta(minutes=15)


def enforce_failed_scan_limit(session: Session, user_id: UUID) -> None:
    """Raise `RateLimitedError` while the window holds `MAX_FAILED_SCANS` of `user_id`."""
    window_start = get_current_time() - FAILED_SCAN_WINDOW
    oldest_failed_at = session.scalar(
        select(Scan.created_at)
        .where(
            Scan.user_id == user_id,
            Scan.status == JobStatus.FAILED,
            Scan.created_at > window_start,
        )
        .order_by(Scan.created_at.desc())
        .offset(MAX_FAILED_SCANS - 1)
        .limit(1)
    )
    if oldest_failed_at:
        raise RateLimitedError(
            f"{MAX_FAILED_SCANS} scans failed within {FAILED_SCAN_WINDOW}.",
            retry_after_seconds=math.ceil((oldest_failed_at - window_start).total_seconds()),
        )
