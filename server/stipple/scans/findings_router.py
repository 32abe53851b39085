"""Routes for a phone that holds scan photos: their findings, and which scans still exist."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from stipple.accounts.dependencies import CurrentProfile
from stipple.core.database import DatabaseSession
from stipple.core.errors import NotFoundError
from stipple.core.jobs import get_user_job
from stipple.scans import schemas
from stipple.scans.models import Scan

router = APIRouter()


@router.get("/ids")
def list_scan_ids(profile: CurrentProfile, session: DatabaseSession) -> list[UUID]:
    """Lists every scan, so that a phone can delete the photos of scans deleted elsewhere."""
    return list(session.scalars(select(Scan.id).where(Scan.user_id == profile.id)))


@router.get("/{scan_id}/findings")
def get_scan_findings(
    scan_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> schemas.ScanFindings:
    """Answers 404 once the findings are deleted, which is within an hour of the upload."""
    findings = get_user_job(session, Scan, profile.id, scan_id).findings
    if findings is None:
        raise NotFoundError(f"Scan {scan_id} has no findings.")
    return schemas.ScanFindings.model_validate(findings.document)


@router.delete("/{scan_id}/findings", status_code=HTTPStatus.NO_CONTENT)
def delete_scan_findings(scan_id: UUID, profile: CurrentProfile, session: DatabaseSession) -> None:
    get_user_job(session, Scan, profile.id, scan_id).findings = None
