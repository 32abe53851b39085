"""Account routes."""

from http import HTTPStatus

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentUserSession
from stipple.accounts.email_sign_in.router import router as email_router
from stipple.accounts.pages import router as page_router
from stipple.accounts.platform_sign_in.router import router as platform_router
from stipple.accounts.profile_router import router as profile_router
from stipple.accounts.sessions import revoke_session
from stipple.core.database import DatabaseSession

router = APIRouter()
router.include_router(email_router)
router.include_router(page_router)
router.include_router(platform_router)
router.include_router(profile_router)


@router.delete("/auth/session", status_code=HTTPStatus.NO_CONTENT)
def delete_session(user_session: CurrentUserSession, session: DatabaseSession) -> None:
    """Signs out the calling device only."""
    revoke_session(session, user_session.id)
