"""Links platform identities to profiles."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stipple.accounts.models import PlatformIdentity, Profile, Provider
from stipple.accounts.platform_sign_in.claims import VerifiedIdentity
from stipple.accounts.service import get_or_create_profile


def link_identity(
    session: Session, provider: Provider, identity: VerifiedIdentity, birth_year: int | None
) -> Profile:
    """Return the profile of `identity`. Only its first sign-in is matched by e-mail address."""
    profile = session.scalar(
        select(Profile)
        .join(PlatformIdentity)
        .where(PlatformIdentity.provider == provider, PlatformIdentity.subject == identity.subject)
    ) or get_or_create_profile(
        session,
        auth_uid=f"{provider}:{identity.subject}",
        verified_email=identity.verified_email,
        birth_year=birth_year,
    )
    session.execute(
        insert(PlatformIdentity)
        .values(
            provider=provider,
            subject=identity.subject,
            user_id=profile.id,
            refresh_token=identity.refresh_token,
        )
        .on_conflict_do_update(
            index_elements=[PlatformIdentity.provider, PlatformIdentity.subject],
            set_={"refresh_token": identity.refresh_token},
        )
    )
    return profile


def list_identities(session: Session, user_id: UUID) -> list[PlatformIdentity]:
    return list(
        session.scalars(select(PlatformIdentity).where(PlatformIdentity.user_id == user_id))
    )
