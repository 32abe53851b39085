"""AI guidance routes."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile
from stipple.ai_guidance import schemas
from stipple.ai_guidance.dependencies import InjectedAiGuidanceRunner
from stipple.ai_guidance.errors import AiGuidanceUnavailableError
from stipple.ai_guidance.service import (
    build_guidance,
    load_guidance,
    queue_guidance,
    require_consent,
)
from stipple.core.database import DatabaseSession
from stipple.core.job_submission import InjectedJobSubmitter
from stipple.core.jobs import get_user_job
from stipple.core.rate_limits import RateLimit, enforce_rate_limit
from stipple.scans.models import Scan

REQUEST_LIMIT = RateLimit("ai_guidance", max_requests=30, window=timedelta(hours=1))

router = APIRouter(prefix="/scans/{scan_id}/ai-guidance", tags=["aiGuidance"])


@router.post("", status_code=HTTPStatus.ACCEPTED)
def request_ai_guidance(
    scan_id: UUID,
    profile: CurrentProfile,
    session: DatabaseSession,
    runner: InjectedAiGuidanceRunner,
    submitter: InjectedJobSubmitter,
) -> schemas.AiGuidance:
    """Queues a ready scan's guidance. Asking again reruns it only if it failed."""
    scan = get_user_job(session, Scan, profile.id, scan_id)
    require_consent(profile)
    if runner is None:
        raise AiGuidanceUnavailableError("LANGUAGE_MODEL_URL is not set.")
    enforce_rate_limit(session, REQUEST_LIMIT, profile.id)
    if queued_guidance := queue_guidance(session, scan):
        submitter.submit_job(runner, queued_guidance)
    return build_guidance(load_guidance(session, profile.id, scan_id), profile)


@router.get("", tags=["profile"])
def get_ai_guidance(
    scan_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> schemas.AiGuidance:
    guidance = load_guidance(session, profile.id, scan_id)
    require_consent(profile)
    return build_guidance(guidance, profile)
