"""Plan routes."""

from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from stipple.accounts.dependencies import CurrentProfile
from stipple.billing.schemas import QUOTA_RESPONSES
from stipple.core.database import DatabaseSession
from stipple.core.job_submission import InjectedJobSubmitter
from stipple.core.jobs import get_user_job
from stipple.core.pagination import Page, PageOffset, fetch_page
from stipple.core.rate_limits import RateLimit
from stipple.core.schemas import IdempotencyKey
from stipple.plans import schemas
from stipple.plans.dependencies import InjectedPlanRunner, InjectedPlanServices
from stipple.plans.models import Plan
from stipple.plans.responses import build_plan, build_summary
from stipple.plans.service import choose_suggestion, delete_plans, insert_plan, select_plans

# Failed plans use no quota. The limit exceeds the largest monthly allowance.
PLAN_LIMIT = RateLimit("plans", max_requests=60, window=timedelta(hours=1))

router = APIRouter(prefix="/plans", tags=["plans"])


@router.post("", status_code=HTTPStatus.ACCEPTED, tags=["entitlement"], responses=QUOTA_RESPONSES)
def create_plan(
    body: schemas.PlanRequest,
    profile: CurrentProfile,
    session: DatabaseSession,
    services: InjectedPlanServices,
    runner: InjectedPlanRunner,
    submitter: InjectedJobSubmitter,
    idempotency_key: IdempotencyKey = None,
) -> schemas.Plan:
    """A plan without research is ready at once. One that fails or has no steps uses no quota."""
    plan = submitter.create_job(
        runner,
        lambda: insert_plan(session, services, profile, body),
        user_id=profile.id,
        body=body,
        idempotency_key=idempotency_key,
        rate_limit=PLAN_LIMIT,
    )
    return build_plan(plan)


@router.get("")
def list_plans(
    profile: CurrentProfile, session: DatabaseSession, offset: PageOffset = 0
) -> Page[schemas.PlanSummary]:
    """Lists saved plans, newest first, including unfinished and recently failed ones."""
    plans, next_offset = fetch_page(session, select_plans(profile.id).where(Plan.is_saved), offset)
    return Page(items=[build_summary(plan) for plan in plans], next_offset=next_offset)


@router.get("/{plan_id}")
def get_plan(plan_id: UUID, profile: CurrentProfile, session: DatabaseSession) -> schemas.Plan:
    return build_plan(get_user_job(session, Plan, profile.id, plan_id))


@router.patch("/{plan_id}")
def update_plan(
    plan_id: UUID, update: schemas.PlanUpdate, profile: CurrentProfile, session: DatabaseSession
) -> schemas.Plan:
    """An unsaved plan leaves the list, and is deleted after a day."""
    plan = get_user_job(session, Plan, profile.id, plan_id, for_update=True)
    if update.is_saved is not None:
        plan.set_saved(update.is_saved)
    if update.choice:
        choose_suggestion(plan, update.choice)
    return build_plan(plan)


@router.delete("/{plan_id}", status_code=HTTPStatus.NO_CONTENT, tags=["entitlement"])
def delete_plan(plan_id: UUID, profile: CurrentProfile, session: DatabaseSession) -> None:
    plan = get_user_job(session, Plan, profile.id, plan_id)
    delete_plans(session, Plan.id == plan.id)
