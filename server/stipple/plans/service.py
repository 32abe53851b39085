"""Queues, completes, lists and deletes plans."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.accounts.schemas import remove_duplicates
from stipple.billing.quota import commit_quota, release_quota, require_deep_research, reserve_quota
from stipple.billing.tiers import Resource
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory
from stipple.core.errors import NotFoundError
from stipple.core.jobs import JobStatus
from stipple.plans.dependencies import PlanServices
from stipple.plans.models import Plan
from stipple.plans.planner import Planner
from stipple.plans.schemas import PlanRequest, Routine, SuggestionChoice
from stipple.plans.types import PlanDepth, PlanInput, ProductType
from stipple.progress.service import load_rolling_profile


def insert_plan(
    session: Session, services: PlanServices, profile: Profile, request: PlanRequest
) -> Plan:
    """Reserve the quota, and return a plan that is ready or, if it needs research, queued."""
    if request.depth is PlanDepth.DEEP:
        require_deep_research(session, profile.id)
    planner = services.require_planner(request.depth, profile)
    plan = Plan(**dict(request), user_id=profile.id, currency=profile.currency)
    session.add(plan)
    session.flush()
    reserve_quota(session, profile.id, Resource.PLAN, plan.id)
    if not planner.uses_research:
        complete_plan(session, plan, profile, planner)
    return plan


def load_plan_input(session: Session, plan: Plan, profile: Profile) -> PlanInput:
    return PlanInput(
        kind=plan.kind,
        slots=plan.slots,
        budget=plan.budget,
        currency=plan.currency,
        depth=plan.depth,
        product_types=list(map(ProductType, plan.product_types)),
        avoid_terms=remove_duplicates([*profile.avoid_ingredients, *plan.avoid]),
        goals=profile.goals,
        rolling_profile=load_rolling_profile(session, profile.id),
        has_sensitive_skin=profile.has_sensitive_skin,
        has_dry_skin=profile.has_dry_skin,
    )


def save_routine(session: Session, plan: Plan, routine: Routine) -> None:
    """A routine without steps holds only explanations, so it uses no quota and is unsaved."""
    plan.record_routine(routine)
    if routine.steps:
        commit_quota(session, plan.id)
    else:
        release_quota(session, plan.id)
        plan.set_saved(False)


def choose_suggestion(plan: Plan, choice: SuggestionChoice) -> None:
    """Move a suggestion first in each step of its product. Raise `NotFoundError` if it has none."""
    routine = plan.routine
    steps = [step for step in routine.steps if step.product_id == choice.product_id]
    for step in steps:
        step.suggestions.sort(key=lambda item: (item.id != choice.suggestion_id, item.id))
    if not steps or steps[0].suggestions[0].id != choice.suggestion_id:
        raise NotFoundError(f"Plan {plan.id} has no suggestion with {choice}.")
    plan.record_routine(routine)


def complete_plan(session: Session, plan: Plan, profile: Profile, planner: Planner) -> None:
    """Make `plan` ready in the caller's transaction. `planner` must use no research."""
    plan_input = load_plan_input(session, plan, profile)
    plan.status = JobStatus.READY
    save_routine(session, plan, planner.plan_routine(plan_input, report_progress=lambda *_: None))


def select_plans(user_id: UUID) -> Select[Plan]:
    """Newest first."""
    return select(Plan).where(Plan.user_id == user_id).order_by(Plan.created_at.desc(), Plan.id)


def delete_plans(session: Session, condition: ColumnElement[bool]) -> None:
    """Delete the plans that match `condition`. Only an unfinished plan frees its quota."""
    plan_ids = session.scalars(delete(Plan).where(condition).returning(Plan.id)).all()
    release_quota(session, *plan_ids)


def delete_expired_plans(session_factory: SessionFactory) -> None:
    with session_factory.begin() as session:
        delete_plans(session, Plan.expires_at <= get_current_time())


def delete_user_plans(session: Session, user_id: UUID) -> None:
    delete_plans(session, Plan.user_id == user_id)
