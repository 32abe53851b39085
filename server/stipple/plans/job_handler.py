"""Runs a plan's job."""

from functools import partial

from sqlalchemy import update
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.quota import release_quota
from stipple.core.database import SessionFactory
from stipple.core.errors import DomainError
from stipple.core.job_runner import JobFailedError
from stipple.core.workers import Workload, acquire_worker
from stipple.plans.dependencies import PlanServices
from stipple.plans.models import Plan
from stipple.plans.schemas import Routine
from stipple.plans.service import load_plan_input, save_routine


class PlanJobHandler:
    model = Plan

    def __init__(self, services: PlanServices, session_factory: SessionFactory) -> None:
        self._services = services
        self._session_factory = session_factory

    def execute_job(self, job: Plan) -> Routine:
        with acquire_worker(Workload.NETWORK):
            return self._plan_routine(job)

    def _plan_routine(self, job: Plan) -> Routine:
        with self._session_factory() as session:
            profile = session.get_one(Profile, job.user_id)
            plan_input = load_plan_input(session, job, profile)
        try:
            # Consent can be withdrawn while the job is queued.
            planner = self._services.require_planner(job.depth, profile)
        except DomainError as error:
            raise JobFailedError(error.code) from error
        return planner.plan_routine(plan_input, partial(self._save_progress, job))

    def save_result(self, session: Session, job: Plan, result: Routine) -> None:
        save_routine(session, job, result)

    def save_failure(self, session: Session, job: Plan, error: JobFailedError) -> None:
        release_quota(session, job.id)

    def _save_progress(self, job: Plan, completed_count: int, total_count: int) -> None:
        with self._session_factory.begin() as session:
            session.execute(
                update(Plan)
                .where(Plan.id == job.id, Plan.lease_id == job.lease_id)
                .values(completed_search_count=completed_count, total_search_count=total_count)
            )
