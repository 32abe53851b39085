"""Exports a user's AI guidance. Deleting a scan deletes its guidance."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.ai_guidance import schemas
from stipple.ai_guidance.models import AiGuidance
from stipple.ai_guidance.service import build_guidance


def export_ai_guidance(session: Session, profile: Profile) -> list[schemas.AiGuidance]:
    rows = session.scalars(
        select(AiGuidance).where(AiGuidance.user_id == profile.id).order_by(AiGuidance.created_at)
    )
    return [build_guidance(guidance, profile) for guidance in rows]
