"""Fixed-window rate limits, counted in PostgreSQL so that all processes share them."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import case, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, Session, mapped_column

from stipple.core.clock import get_current_time
from stipple.core.database import Base, SessionFactory
from stipple.core.errors import RateLimitedError


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta

    def compute_key_hash(self, subject: object) -> str:
        return hashlib.sha256(f"{self.name}:{subject}".encode()).hexdigest()


def enforce_rate_limit(session: Session, limit: RateLimit, subject: object) -> None:
    """Count one request by `subject`, and raise `RateLimitedError` if it exceeds `limit`.

    Commits `session`, so that the request counts even if it fails later. Call it before any write.
    """
    retry_delay = count_request(session, limit, subject)
    session.commit()
    if retry_delay is not None:
        raise RateLimitedError(
            f"Rate limit {limit.name} allows {limit.max_requests} requests per {limit.window}.",
            retry_after_seconds=math.ceil(retry_delay.total_seconds()),
        )


def count_request(session: Session, limit: RateLimit, subject: object) -> timedelta | None:
    """Count one request. Returns the rest of the window if it exceeds `limit`, or else None."""
    now = get_current_time()
    is_open = RateLimitCounter.expires_at > now
    request_count, expires_at = session.execute(
        insert(RateLimitCounter)
        .values(
            key_hash=limit.compute_key_hash(subject),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitCounter.key_hash],
            set_={
                "request_count": case((is_open, RateLimitCounter.request_count + 1), else_=1),
                "expires_at": case(
                    (is_open, RateLimitCounter.expires_at), else_=now + limit.window
                ),
            },
        )
        .returning(RateLimitCounter.request_count, RateLimitCounter.expires_at)
    ).one()
    return expires_at - now if request_count > limit.max_requests else None


def refund_rate_limit(session: Session, limit: RateLimit, subject: object) -> None:
    """Uncount one request by `subject`, in the caller's transaction."""
    session.execute(
        update(RateLimitCounter)
        .where(
            RateLimitCounter.key_hash == limit.compute_key_hash(subject),
            RateLimitCounter.request_count > 0,
        )
        .values(request_count=RateLimitCounter.request_count - 1)
    )


def delete_expired_counters(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        session.execute(
            delete(RateLimitCounter).where(RateLimitCounter.expires_at <= get_current_time())
        )
