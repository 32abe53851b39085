"""Routes that hand a scan's findings to the phone that holds its photo."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile
from stipple.core.database import DatabaseSession
from stipple.core.errors import NotFoundError
from stipple.core.jobs import get_user_job
from stipple.scans import schemas
from stipple.scans.models import Scan

router = APIRouter(prefix="/{scan_id}/findings")


@router.get("")
def get_scan_findings(
    scan_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> schemas.ScanFindings:
    """Answers 404 once the findings are deleted, which is within an hour of the upload."""
    findings = get_user_job(session, Scan, profile.id, scan_id).findings
    if findings is None:
        raise NotFoundError(f"Scan {scan_id} has no findings.")
    return schemas.ScanFindings.model_validate(findings.document)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
def delete_scan_findings(scan_id: UUID, profile: CurrentProfile, session: DatabaseSession) -> None:
    get_user_job(session, Scan, profile.id, scan_id).findings = None
