"""Profile routes."""

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile
from stipple.accounts.schemas import ProfileUpdate, UserProfile

router = APIRouter(prefix="/profile", tags=["profile"])


@router.get("")
def get_profile(profile: CurrentProfile) -> UserProfile:
    return UserProfile.model_validate(profile)


# Scan guidance and product conflicts follow the profile, so an update makes them stale.
@router.patch("", tags=["scans", "productReports"])
def update_profile(body: ProfileUpdate, profile: CurrentProfile) -> UserProfile:
    for field_name, value in body.model_dump(exclude_none=True).items():
        setattr(profile, field_name, value)
    return UserProfile.model_validate(profile)
