"""Scan routes."""

from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, File

from stipple.accounts.dependencies import CurrentProfile
from stipple.billing.schemas import QUOTA_RESPONSES
from stipple.core.database import DatabaseSession
from stipple.core.job_submission import InjectedJobSubmitter
from stipple.core.pagination import Page, PageOffset
from stipple.core.schemas import IdempotencyKey
from stipple.scans import findings_router, schemas
from stipple.scans.dependencies import InjectedPhotoStore, InjectedScanRunner, wait_for_scan
from stipple.scans.discards import discard_scan
from stipple.scans.history import load_history_page
from stipple.scans.models import Scan
from stipple.scans.rate_limits import UPLOAD_LIMIT
from stipple.scans.reports import build_report
from stipple.scans.service import delete_scans, get_user_scan
from stipple.scans.uploads import queue_scan

router = APIRouter(prefix="/scans", tags=["scans"])
router.include_router(findings_router.router)


@router.post("", status_code=HTTPStatus.ACCEPTED, tags=["entitlement"], responses=QUOTA_RESPONSES)
def create_scan(
    upload: Annotated[schemas.ScanUpload, File()],
    profile: CurrentProfile,
    session: DatabaseSession,
    photo_store: InjectedPhotoStore,
    runner: InjectedScanRunner,
    submitter: InjectedJobSubmitter,
    idempotency_key: IdempotencyKey = None,
) -> schemas.Scan:
    """Queues a photo for analysis. A photo that is refused for its content ends as failed."""
    scan = submitter.create_job(
        runner,
        lambda: queue_scan(session, photo_store, profile, upload, idempotency_key),
        user_id=profile.id,
        body=upload,
        idempotency_key=idempotency_key,
        rate_limit=UPLOAD_LIMIT,
    )
    return build_report(scan, profile)


@router.delete(
    "/uploads/{idempotency_key}", status_code=HTTPStatus.NO_CONTENT, tags=["entitlement"]
)
def discard_upload(
    idempotency_key: UUID,
    profile: CurrentProfile,
    session: DatabaseSession,
    photo_store: InjectedPhotoStore,
) -> None:
    """Deletes the scan of an upload, or refuses it if it arrives later. Refunds one scan a day."""
    discard_scan(session, photo_store, profile.id, idempotency_key)


@router.get("")
def list_scans(
    profile: CurrentProfile, session: DatabaseSession, offset: PageOffset = 0
) -> Page[schemas.ScanSummary]:
    """Lists ready scans, newest capture first."""
    return load_history_page(session, profile.id, offset)


@router.get("/{scan_id}", dependencies=[Depends(wait_for_scan)])
def get_scan(scan_id: UUID, profile: CurrentProfile, session: DatabaseSession) -> schemas.Scan:
    """Waits up to half a second for an unfinished scan to end."""
    return build_report(get_user_scan(session, profile.id, scan_id), profile)


@router.delete("/{scan_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_scan(
    scan_id: UUID,
    profile: CurrentProfile,
    session: DatabaseSession,
    photo_store: InjectedPhotoStore,
) -> None:
    scan = get_user_scan(session, profile.id, scan_id)
    delete_scans(session, photo_store, Scan.id == scan.id)
