"""Seeds a test login's plans."""

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.plans.dependencies import PlanServices


def seed_plans(session: Session, services: PlanServices, profile: Profile) -> None:
    pass
