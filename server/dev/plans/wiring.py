"""Plan services of the dev entry point."""

from dataclasses import replace

from dev.plans.fakes import SampleProductFinder
from stipple.plans.dependencies import PlanServices
from stipple.plans.planner import RoutinePlanner
from stipple.plans.wiring import create_plan_services
from stipple.research.settings import ResearchSettings


def create_dev_plan_services() -> PlanServices:
    """The real services. Deeper research finds sample products if research is not configured."""
    services = create_plan_services(ResearchSettings())
    if services.is_deep_research_available:
        return services
    return replace(services, deep_planner=RoutinePlanner(SampleProductFinder()))
