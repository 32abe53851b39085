"""Creates a profile, and updates it without losing the changes made on other devices."""

from typing import Any

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stipple.accounts.errors import AccountDeletedError, AvoidListFullError, BirthYearRequiredError
from stipple.accounts.models import Profile, UserSession
from stipple.accounts.schemas import MAX_AVOID_TERMS, ProfileLists, ProfileUpdate
from stipple.core.errors import DomainError
from stipple.core.schemas import Currency

ADDITIVE_FIELDS = {*ProfileLists.model_fields, "has_sensitive_skin", "has_dry_skin"}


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


def _fold_case(entries: list[str]) -> set[str]:
    return {entry.casefold() for entry in entries}


def merge_lists(base: list[str], edited: list[str], stored: list[str]) -> list[str]:
    """Three-way merge of `edited` and `stored`, which both derive from `base`. Ignores case."""
    removed_elsewhere = _fold_case(base) - _fold_case(stored)
    added_elsewhere = _fold_case(stored) - _fold_case(base) - _fold_case(edited)
    return [
        *(entry for entry in edited if entry.casefold() not in removed_elsewhere),
        *(entry for entry in stored if entry.casefold() in added_elsewhere),
    ]


def _select_additions(changes: dict[str, Any]) -> dict[str, Any]:
    return {name: value for name, value in changes.items() if name in ADDITIVE_FIELDS and value}


def mark_profile_read(session: Session, user_session: UserSession) -> None:
    if user_session.has_stale_profile:
        session.execute(
            update(UserSession)
            .where(UserSession.id == user_session.id)
            .values(has_stale_profile=False)
        )


def apply_profile_update(
    session: Session, user_session: UserSession, profile_update: ProfileUpdate
) -> Profile:
    # Authentication loaded the profile without a lock, so those values can be stale.
    profile = session.get(
        Profile, user_session.user_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if profile is None:
        raise AccountDeletedError("The account is deleted.")

    changes = profile_update.model_dump(exclude_none=True)
    base_lists = changes.pop("base_lists", {})
    if profile_update.is_onboarded and profile.is_onboarded and user_session.has_stale_profile:
        # Onboarding sends its defaults too, and another device has finished it first.
        changes = _select_additions(changes)
    for name in changes.keys() & ProfileLists.model_fields.keys():
        stored = getattr(profile, name)
        # Without a base, a stale session's removals cannot be told from entries it never saw.
        default_base = [] if user_session.has_stale_profile else stored
        changes[name] = merge_lists(base_lists.get(name, default_base), changes[name], stored)
    for name, value in changes.items():
        setattr(profile, name, value)

    if len(profile.avoid_ingredients) > MAX_AVOID_TERMS:
        raise AvoidListFullError(f"avoidIngredients would hold over {MAX_AVOID_TERMS} terms.")
    has_fractional_yen = profile.currency is Currency.JPY and profile.budget_monthly % 1 != 0
    if has_fractional_yen and changes.keys() & {"budget_monthly", "currency"}:
        raise DomainError("budgetMonthly must be an integer when currency is JPY.")

    session.execute(
        update(UserSession)
        .where(UserSession.user_id == profile.id, UserSession.id != user_session.id)
        .values(has_stale_profile=True)
    )
    return profile
