"""Finds the account that a sign-in belongs to, and creates it on the first sign-in."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stipple.accounts.errors import BirthYearRequiredError
from stipple.accounts.models import Profile


def get_or_create_profile(
    session: Session, *, auth_uid: str, verified_email: str | None, birth_year: int | None
) -> Profile:
    """Every sign-in method that proves the same `verified_email` reaches the same profile."""
    if birth_year is not None:
        session.execute(
            insert(Profile)
            .values(auth_uid=auth_uid, email=verified_email, birth_year=birth_year)
            .on_conflict_do_nothing()
        )
    is_match = Profile.email == verified_email if verified_email else Profile.auth_uid == auth_uid
    profile = session.scalar(select(Profile).where(is_match))
    if profile is None:
        raise BirthYearRequiredError("birthYear is required to create an account.")
    return profile
