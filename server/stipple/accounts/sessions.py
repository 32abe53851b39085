"""Revocable sessions. A token is a signed reference to a `UserSession` row."""

from datetime import timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from stipple.accounts.errors import AccountDeletedError
from stipple.accounts.models import Profile, UserSession
from stipple.accounts.schemas import IssuedSession
from stipple.accounts.tombstones import has_tombstone
from stipple.core.clock import get_current_time
from stipple.core.errors import UnauthorizedError

SESSION_LIFETIME = timedelta(days=60)
RENEWAL_INTERVAL = timedelta(days=1)
TOKEN_ALGORITHM = "HS256"

USER_SESSION_QUERY = select(UserSession).where(UserSession.id == bindparam("id"))


def create_session_token(session: Session, user_id: UUID, secret: str) -> str:
    user_session = UserSession(user_id=user_id, expires_at=get_current_time() + SESSION_LIFETIME)
    session.add(user_session)
    session.flush()
    key = jwt.Key.load(secret, TOKEN_ALGORITHM)
    return jwt.encode({"sid": str(user_session.id), "sub": str(user_id)}, key, TOKEN_ALGORITHM)


def issue_session(session: Session, profile: Profile, secret: str) -> IssuedSession:
    token = create_session_token(session, profile.id, secret)
    return IssuedSession(token=token, user_id=profile.id, is_onboarded=profile.is_onboarded)


def authenticate_token(session: Session, token: str, secret: str) -> UserSession:
    """Return the token's session and extend its lifetime, or raise `UnauthorizedError`."""
    key = jwt.Key.load(secret, TOKEN_ALGORITHM)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid", "sub"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The bearer token is invalid.") from error

    now = get_current_time()
    user_session = session.scalar(USER_SESSION_QUERY, {"id": UUID(claims["sid"])})
    if user_session is None or user_session.expires_at <= now:
        if has_tombstone(session, UUID(claims["sub"])):
            raise AccountDeletedError("The account is deleted.")
        raise UnauthorizedError("The session is expired or revoked.")
    if user_session.expires_at < now + SESSION_LIFETIME - RENEWAL_INTERVAL:
        _renew_session(session, user_session.id)
    return user_session


def _renew_session(session: Session, user_session_id: UUID) -> None:
    """Commit at once, so that the row's lock does not block the device's other requests.

    Unlike an attribute change, the statement also tolerates a concurrent sign-out.
    """
    session.execute(
        update(UserSession)
        .where(UserSession.id == user_session_id)
        .values(expires_at=get_current_time() + SESSION_LIFETIME)
    )
    session.commit()


def revoke_session(session: Session, user_session_id: UUID) -> None:
    session.execute(delete(UserSession).where(UserSession.id == user_session_id))
