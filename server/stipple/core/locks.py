"""Mutual exclusion across processes."""

from sqlalchemy import func, select
from sqlalchemy.orm import Session


def acquire_lock(session: Session, key: str) -> None:
    """Wait for the advisory lock on `key`, and hold it until the transaction ends."""
    session.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
