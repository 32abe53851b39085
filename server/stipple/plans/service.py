"""Queues, completes, lists and deletes plans."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.accounts.schemas import remove_duplicates
from stipple.billing.quota import commit_quota, release_quota, reserve_quota
from stipple.billing.tiers import Resource
from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory
from stipple.core.jobs import JobStatus
from stipple.plans.models import Plan
from stipple.plans.planner import Planner
from stipple.plans.schemas import PlanRequest, Routine
from stipple.plans.types import PlanInput, ProductType
from stipple.progress.service import load_rolling_profile


def queue_plan(
    session: Session, profile: Profile, request: PlanRequest, idempotency_key: UUID | None
) -> Plan:
    plan = Plan(
        **dict(request),
        user_id=profile.id,
        currency=profile.currency,
        idempotency_key=idempotency_key,
    )
    session.add(plan)
    session.flush()
    reserve_quota(session, profile.id, Resource.PLAN, plan.id)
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
    )


def save_routine(session: Session, plan: Plan, routine: Routine) -> None:
    """A routine without steps holds only explanations, so it uses no quota."""
    plan.record_routine(routine)
    if routine.steps:
        commit_quota(session, plan.id)
    else:
        release_quota(session, plan.id)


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
