"""Plan services of the dev entry point."""

from stipple.plans.dependencies import PlanServices


def create_dev_plan_services() -> PlanServices:
    return PlanServices()
