"""Response bodies of the AI guidance routes."""

from datetime import datetime
from uuid import UUID

from pydantic import Field

from stipple.core.jobs import JobStatus
from stipple.core.schemas import ApiModel
from stipple.domain.skin import Zone

MAX_TIP_LENGTH = 400


class AiTip(ApiModel):
    zone: Zone
    text: str = Field(min_length=1, max_length=MAX_TIP_LENGTH)


class AiGuidance(ApiModel):
    scan_id: UUID
    status: JobStatus
    error_code: str | None
    tips: list[AiTip]
    caution: str | None
    created_at: datetime
