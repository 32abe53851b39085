"""Seeds a test login's plans."""

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.plans.dependencies import PlanServices
from stipple.plans.models import Plan
from stipple.plans.planner import RoutinePlanner
from stipple.plans.service import complete_plan
from stipple.plans.types import PlanKind, PlanSlots


def seed_plans(session: Session, services: PlanServices, profile: Profile) -> None:
    """Add a full routine for the seeded scans, without research or a quota reservation."""
    plan = Plan(
        user_id=profile.id,
        kind=PlanKind.FULL,
        slots=PlanSlots.BOTH,
        budget=profile.budget_monthly,
        currency=profile.currency,
    )
    session.add(plan)
    session.flush()
    complete_plan(session, plan, profile, RoutinePlanner())
