"""Seeds a test login's plans."""

from decimal import Decimal

from sqlalchemy.orm import Session

from dev.plans.fakes import SampleProductFinder
from stipple.accounts.models import Profile
from stipple.billing.allowances import AllowanceReader
from stipple.billing.tiers import Resource
from stipple.plans.dependencies import PlanServices
from stipple.plans.models import Plan
from stipple.plans.planner import RoutinePlanner
from stipple.plans.service import complete_plan
from stipple.plans.types import PlanDepth, PlanKind, PlanSlots

SAMPLE_BUDGET = Decimal(60)


def seed_plans(session: Session, services: PlanServices, profile: Profile) -> None:
    """Add a full routine for the seeded scans, without a quota reservation.

    A tier with deeper research gets sample products, so that it has alternatives to compare.
    """
    allowance = AllowanceReader(session, profile.id).get_allowance(Resource.DEEP_RESEARCH)
    is_deep = allowance.remaining != 0
    plan = Plan(
        user_id=profile.id,
        kind=PlanKind.FULL,
        slots=PlanSlots.BOTH,
        budget=SAMPLE_BUDGET,
        currency=profile.currency,
        depth=PlanDepth.DEEP if is_deep else PlanDepth.STANDARD,
    )
    session.add(plan)
    session.flush()
    finder = SampleProductFinder() if is_deep else None
    complete_plan(session, plan, profile, RoutinePlanner(finder))
