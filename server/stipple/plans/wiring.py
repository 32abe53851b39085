"""Creates the production plan services and adds the feature to the application."""

from functools import partial

from fastapi import FastAPI

from stipple.core.job_runner import JobRunner
from stipple.core.runtime import Runtime
from stipple.core.workers import Workload
from stipple.plans.dependencies import PlanServices
from stipple.plans.job_handler import PlanJobHandler
from stipple.plans.planner import RoutinePlanner
from stipple.plans.service import delete_expired_plans
from stipple.plans.web_finder import WebProductFinder
from stipple.research.clients import create_research_clients
from stipple.research.settings import ResearchSettings

WORKER_COUNTS = {Workload.NETWORK: 8}
MAX_PENDING_PLANS = 100


def create_plan_services(settings: ResearchSettings) -> PlanServices:
    clients = create_research_clients(settings)
    if clients is None:
        return PlanServices(RoutinePlanner(), deep_planner=None)
    planner = RoutinePlanner(WebProductFinder(clients))
    return PlanServices(planner, deep_planner=planner)


def register_plans(app: FastAPI, runtime: Runtime, services: PlanServices) -> None:
    app.state.plan_services = services
    app.state.plan_runner = JobRunner(
        runtime,
        PlanJobHandler(services, runtime.session_factory),
        worker_counts=WORKER_COUNTS,
        max_pending_jobs=MAX_PENDING_PLANS,
    )
    runtime.scheduler.add_task(
        "delete_expired_plans", partial(delete_expired_plans, runtime.session_factory)
    )
