"""AI guidance table."""

from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from stipple.core.jobs import Job


class AiGuidance(Job):
    __tablename__ = "ai_guidance"
    __table_args__ = (Index(None, "user_id"),)

    scan_id: Mapped[UUID] = mapped_column(ForeignKey("scans.id", ondelete="CASCADE"), unique=True)
    tips: Mapped[list[dict[str, object]]] = mapped_column(JSONB, default=list)
