"""Routes for a phone that holds scan photos: their findings, and which scans still exist."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile
from stipple.core.database import DatabaseSession
from stipple.core.errors import NotFoundError
from stipple.scans import schemas
from stipple.scans.service import get_user_scan, list_user_scan_ids

router = APIRouter()


@router.get("/ids")
def list_scan_ids(profile: CurrentProfile, session: DatabaseSession) -> list[UUID]:
    """Lists every scan, so that a phone can delete the photos of scans deleted elsewhere."""
    return list_user_scan_ids(session, profile.id)


@router.get("/{scan_id}/findings")
def get_scan_findings(
    scan_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> schemas.ScanFindings:
    """Answers 404 once the findings are deleted, which is within an hour of the upload."""
    findings = get_user_scan(session, profile.id, scan_id).findings
    if findings is None:
        raise NotFoundError(f"Scan {scan_id} has no findings.")
    return schemas.ScanFindings.model_validate(findings.document)


@router.delete("/{scan_id}/findings", status_code=HTTPStatus.NO_CONTENT)
def delete_scan_findings(scan_id: UUID, profile: CurrentProfile, session: DatabaseSession) -> None:
    get_user_scan(session, profile.id, scan_id).findings = None
