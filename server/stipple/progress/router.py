"""Progress routes."""

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile
from stipple.core.database import DatabaseSession
from stipple.progress.schemas import Progress
from stipple.progress.service import load_progress

router = APIRouter(tags=["scans"])


@router.get("/progress")
def get_progress(session: DatabaseSession, profile: CurrentProfile) -> Progress:
    return load_progress(session, profile.id)
