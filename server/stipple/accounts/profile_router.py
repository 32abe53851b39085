"""Profile routes."""

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile, CurrentUserSession
from stipple.accounts.schemas import ProfileUpdate, UserProfile
from stipple.accounts.service import apply_profile_update, mark_profile_read
from stipple.core.database import DatabaseSession

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
def get_profile(
    profile: CurrentProfile, user_session: CurrentUserSession, session: DatabaseSession
) -> UserProfile:
    mark_profile_read(session, user_session)
    return UserProfile.model_validate(profile)


# Scan guidance and product conflicts follow the profile, so an update makes them stale.
@router.patch("", tags=["scans", "productReports"])
def update_profile(
    body: ProfileUpdate, user_session: CurrentUserSession, session: DatabaseSession
) -> UserProfile:
    return UserProfile.model_validate(apply_profile_update(session, user_session, body))
