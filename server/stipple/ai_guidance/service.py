"""Checks consent and reads AI guidance."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.ai_guidance import schemas
from stipple.ai_guidance.errors import AiConsentRequiredError
from stipple.ai_guidance.models import AiGuidance
from stipple.ai_guidance.tips import mentions_ingredient
from stipple.core.errors import NotFoundError
from stipple.ingredients.families import get_family


def require_consent(profile: Profile) -> None:
    if not profile.consent_ai_guidance:
        raise AiConsentRequiredError("consentAiGuidance is false.")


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
        if not mentions_ingredient(tip.text, profile.avoid_ingredients)
    ]
    retinoids = get_family("retinoid")
    has_retinoid = any(mentions_ingredient(tip.text, [retinoids.label]) for tip in tips)
    return schemas.AiGuidance(
        scan_id=guidance.scan_id,
        status=guidance.status,
        error_code=guidance.error_code,
        tips=tips,
        caution=retinoids.caution if has_retinoid else None,
        created_at=guidance.created_at,
    )
