"""Health check for load balancers."""

from fastapi import APIRouter
from sqlalchemy import select

from stipple.core.database import DatabaseSession
from stipple.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


@router.get("/health")
def get_health(session: DatabaseSession) -> Health:
    """Answers 200 if the database answers, and 503 otherwise."""
    session.execute(select(1))
    return Health(status="ok")
