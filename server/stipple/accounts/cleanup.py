"""The scheduled deletion of expired account rows."""

from sqlalchemy import delete

from stipple.accounts.models import AccountTombstone, EmailChallenge, UserSession
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory


def delete_expired_rows(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        for model in (AccountTombstone, EmailChallenge, UserSession):
            session.execute(delete(model).where(model.expires_at <= get_current_time()))
