"""Records deleted accounts, so that their other devices can erase their data.

A missing profile is not proof of a deletion: a restored database lacks recent profiles too.
"""

import hashlib
from datetime import timedelta
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from stipple.accounts.models import AccountTombstone
from stipple.core.clock import get_current_time


def _hash_user_id(user_id: UUID) -> str:
    return hashlib.sha256(user_id.bytes).hexdigest()


def create_tombstone(session: Session, user_id: UUID, lifetime: timedelta) -> None:
    session.execute(
        insert(AccountTombstone)
        .values(user_id_hash=_hash_user_id(user_id), expires_at=get_current_time() + lifetime)
        .on_conflict_do_nothing()
    )


def has_tombstone(session: Session, user_id: UUID) -> bool:
    return session.get(AccountTombstone, _hash_user_id(user_id)) is not None
