"""Progress routes."""

from typing import Annotated

from fastapi import APIRouter, Query

from stipple.accounts.dependencies import CurrentProfile
from stipple.core.database import DatabaseSession
from stipple.progress.schemas import Progress, ProgressRange
from stipple.progress.service import load_progress

router = APIRouter(tags=["scans"])


@router.get("/progress")
def get_progress(
    session: DatabaseSession,
    profile: CurrentProfile,
    time_range: Annotated[ProgressRange, Query(alias="range")] = ProgressRange.QUARTER,
) -> Progress:
    return load_progress(session, profile.id, time_range)
