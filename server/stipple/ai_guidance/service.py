"""Checks consent, and queues and reads AI guidance."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.ai_guidance import schemas
from stipple.ai_guidance.errors import AiConsentRequiredError, ScanNotReadyError
from stipple.ai_guidance.models import AiGuidance
from stipple.ai_guidance.screening import is_suitable_tip
from stipple.core.errors import NotFoundError
from stipple.core.jobs import JobStatus, find_job_by_idempotency_key
from stipple.ingredients.avoid import find_mentioned_terms
from stipple.ingredients.families import get_family
from stipple.scans.models import Scan


def require_consent(profile: Profile) -> None:
    if not profile.consent_ai_guidance:
        raise AiConsentRequiredError("consentAiGuidance is false.")


def queue_guidance(session: Session, scan: Scan) -> AiGuidance | None:
    """Return the row to submit, or None if the scan's guidance is pending or ready."""
    if scan.status is not JobStatus.READY:
        raise ScanNotReadyError(f"The scan's status is {scan.status}, not ready.")
    guidance = find_job_by_idempotency_key(session, AiGuidance, scan.user_id, scan.id)
    if guidance and guidance.status is not JobStatus.FAILED:
        return None
    guidance = guidance or AiGuidance(
        user_id=scan.user_id, scan_id=scan.id, idempotency_key=scan.id
    )
    guidance.requeue()
    session.add(guidance)
    session.flush()
    return guidance


def load_guidance(session: Session, user_id: UUID, scan_id: UUID) -> AiGuidance:
    guidance = session.scalar(
        select(AiGuidance).where(AiGuidance.scan_id == scan_id, AiGuidance.user_id == user_id)
    )
    if guidance is None:
        raise NotFoundError(f"No AiGuidance has scan_id {scan_id}.")
    return guidance


def build_guidance(guidance: AiGuidance, profile: Profile) -> schemas.AiGuidance:
    """The model never sees the avoid list, so tips that conflict with it are dropped here."""
    tips = [
        tip
        for tip in map(schemas.AiTip.model_validate, guidance.tips)
        if is_suitable_tip(tip.text, profile.avoid_ingredients)
    ]
    retinoids = get_family("retinoid")
    has_retinoid = any(find_mentioned_terms(tip.text, [retinoids.label]) for tip in tips)
    return schemas.AiGuidance(
        scan_id=guidance.scan_id,
        status=guidance.status,
        error_code=guidance.error_code,
        tips=tips,
        caution=retinoids.caution if has_retinoid else None,
        created_at=guidance.created_at,
    )
