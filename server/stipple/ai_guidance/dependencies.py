"""FastAPI dependencies of the AI guidance routes."""

from typing import Annotated

from fastapi import Depends, Request

from stipple.ai_guidance.models import AiGuidance
from stipple.ai_guidance.schemas import AiTip
from stipple.core.job_runner import JobRunner

AiGuidanceRunner = JobRunner[AiGuidance, list[AiTip]]


async def get_ai_guidance_runner(request: Request) -> AiGuidanceRunner | None:
    """Return None on a server without a language model."""
    runner: AiGuidanceRunner | None = request.app.state.ai_guidance_runner
    return runner


InjectedAiGuidanceRunner = Annotated[AiGuidanceRunner | None, Depends(get_ai_guidance_runner)]
