"""Creates the production plan services and adds the feature to the application."""

from fastapi import FastAPI

from stipple.core.runtime import Runtime
from stipple.plans.dependencies import PlanServices
from stipple.plans.settings import PlanSettings


def create_plan_services(settings: PlanSettings) -> PlanServices:
    return PlanServices()


def register_plans(app: FastAPI, runtime: Runtime, services: PlanServices) -> None:
    app.state.plan_services = services
