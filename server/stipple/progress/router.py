"""Progress routes."""

from fastapi import APIRouter, Response

from stipple.accounts.dependencies import CurrentProfile
from stipple.core.database import DatabaseSession
from stipple.progress.document import load_progress_json
from stipple.progress.schemas import Progress

router = APIRouter(tags=["scans"])


@router.get("/progress", response_model=Progress)
def get_progress(session: DatabaseSession, profile: CurrentProfile) -> Response:
    return Response(load_progress_json(session, profile.id), media_type="application/json")
