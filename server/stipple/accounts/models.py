"""Account tables."""

from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column, relationship

from stipple.core.clock import get_current_time
from stipple.core.database import Base
from stipple.core.schemas import Currency


class Provider(StrEnum):
    APPLE = "apple"
    GOOGLE = "google"


class Profile(Base):
    __tablename__ = "profiles"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_uid: Mapped[str] = mapped_column(unique=True)
    email: Mapped[str | None] = mapped_column(unique=True)
    birth_year: Mapped[int]
    goals: Mapped[list[str]] = mapped_column(default=list)
    budget_monthly: Mapped[Decimal] = mapped_column(default=Decimal(0))
    currency: Mapped[Currency] = mapped_column(default=Currency.USD)
    avoid_ingredients: Mapped[list[str]] = mapped_column(default=list)
    has_sensitive_skin: Mapped[bool] = mapped_column(default=False, server_default=false())
    has_dry_skin: Mapped[bool] = mapped_column(default=False, server_default=false())
    consent_ai_guidance: Mapped[bool] = mapped_column(default=False)
    consent_deep_research: Mapped[bool] = mapped_column(default=False)
    voice_prompts: Mapped[bool] = mapped_column(default=True)
    is_onboarded: Mapped[bool] = mapped_column(default=False)
    history_deleted_at: Mapped[datetime | None]
    """Tells the user's other devices to erase their copies of the history."""
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class UserSession(Base):
    __tablename__ = "user_sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(Profile.id, ondelete="CASCADE"), index=True)
    has_stale_profile: Mapped[bool] = mapped_column(default=False, server_default=false())
    """Whether another session has changed the profile since this session last read it."""
    expires_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    profile: Mapped[Profile] = relationship(lazy="joined", innerjoin=True, viewonly=True)


class PlatformIdentity(Base):
    __tablename__ = "platform_identities"

    provider: Mapped[Provider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey(Profile.id, ondelete="CASCADE"), index=True)
    refresh_token: Mapped[str | None]
    """Stored only so that account deletion can revoke it, as Apple requires."""


class EmailChallenge(Base):
    """One sign-in e-mail. It holds keyed hashes only, so a copy of the table reveals nothing."""

    __tablename__ = "email_challenges"

    link_code_hash: Mapped[str] = mapped_column(primary_key=True)
    short_code_hash: Mapped[str]
    email_hash: Mapped[str] = mapped_column(index=True)
    failed_attempt_count: Mapped[int] = mapped_column(default=0)
    idempotency_key_hash: Mapped[str | None]
    """Set when a code is used. Only a retry with the same key can use it again."""
    expires_at: Mapped[datetime] = mapped_column(index=True)


class AccountTombstone(Base):
    __tablename__ = "account_tombstones"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
