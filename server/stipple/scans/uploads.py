"""Turns an upload into a queued scan that holds a quota reservation and a stored photo."""

from datetime import UTC, datetime, timedelta
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.entitlements import get_effective_tier
from stipple.billing.quota import reserve_scan_quota
from stipple.billing.tiers import Tier
from stipple.core.clock import get_current_time
from stipple.core.errors import ServiceUnavailableError
from stipple.core.jobs import JobStatus
from stipple.core.photo_uploads import read_photo_within_limits
from stipple.scans.discards import reject_discarded_upload
from stipple.scans.errors import CaptureExpiredError
from stipple.scans.models import Scan
from stipple.scans.photo_store import PHOTO_SUFFIX, PhotoStore
from stipple.scans.rate_limits import enforce_failed_scan_limit
from stipple.scans.schemas import ScanUpload

MAX_CAPTURE_AGE = timedelta(days=7)
STORAGE_RETRY_SECONDS = 30

logger = structlog.get_logger()


def queue_scan(
    session: Session,
    photo_store: PhotoStore,
    profile: Profile,
    upload: ScanUpload,
    idempotency_key: UUID | None,
) -> Scan:
    reject_discarded_upload(session, profile.id, idempotency_key)
    enforce_failed_scan_limit(session, profile.id)
    captured_at = resolve_capture_time(session, profile, upload.captured_at)
    photo = read_photo_within_limits(upload.photo)
    scan_id = uuid4()
    photo_path = f"{scan_id}{PHOTO_SUFFIX}"
    scan = Scan(
        id=scan_id,
        user_id=profile.id,
        captured_at=captured_at,
        scan_day=captured_at.astimezone(ZoneInfo(upload.time_zone)).date(),
        photo_path=photo_path,
        is_mirrored=upload.is_mirrored,
        is_flash_used=upload.is_flash_used,
    )
    reserve_scan_quota(
        session, profile.id, scan_id, scan_day=scan.scan_day, time_zone=upload.time_zone
    )
    session.add(scan)
    session.flush()
    store_photo(photo_store, photo_path, photo)
    return scan


def resolve_capture_time(session: Session, profile: Profile, reported_at: datetime) -> datetime:
    """Clamp the time that the device reports, so that a wrong clock gains no free scan."""
    now = get_current_time()
    if reported_at < now - MAX_CAPTURE_AGE:
        raise CaptureExpiredError(f"capturedAt is more than {MAX_CAPTURE_AGE.days} days ago.")
    captured_at = min(reported_at, now).astimezone(UTC)
    if get_effective_tier(session, profile.id) is not Tier.FREE:
        return captured_at
    last_captured_at = session.scalar(
        select(func.max(Scan.captured_at)).where(
            Scan.user_id == profile.id, Scan.status == JobStatus.READY
        )
    )
    return max(captured_at, profile.created_at, last_captured_at or captured_at)


def store_photo(photo_store: PhotoStore, photo_path: str, photo: bytes) -> None:
    try:
        photo_store.save_photo(photo_path, photo)
    except OSError as error:
        logger.error("photo_not_saved", cause=error.strerror)
        raise ServiceUnavailableError(
            "The photo store is full or unavailable.", retry_after_seconds=STORAGE_RETRY_SECONDS
        ) from error
