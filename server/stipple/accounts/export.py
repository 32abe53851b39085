"""The account's part of a data export. It holds no credential."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile, Provider, UserSession
from stipple.accounts.platform_sign_in.identities import list_identities
from stipple.accounts.schemas import UserProfile
from stipple.core.schemas import ApiModel


class ExportedIdentity(ApiModel):
    provider: Provider
    subject: str


class ExportedSession(ApiModel):
    id: UUID
    created_at: datetime
    expires_at: datetime


class AccountExport(ApiModel):
    profile: UserProfile
    platform_identities: list[ExportedIdentity]
    sessions: list[ExportedSession]


def export_account(session: Session, profile: Profile) -> AccountExport:
    user_sessions = session.scalars(select(UserSession).where(UserSession.user_id == profile.id))
    return AccountExport.model_validate(
        {
            "profile": profile,
            "platform_identities": list_identities(session, profile.id),
            "sessions": user_sessions.all(),
        }
    )
