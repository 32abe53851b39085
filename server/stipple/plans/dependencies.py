"""FastAPI dependencies of the plan routes."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request

from stipple.accounts.models import Profile
from stipple.core.job_runner import JobRunner
from stipple.plans.errors import DeepResearchUnavailableError, ResearchConsentRequiredError
from stipple.plans.models import Plan
from stipple.plans.planner import Planner
from stipple.plans.schemas import Routine
from stipple.plans.types import PlanDepth

PlanRunner = JobRunner[Plan, Routine]


@dataclass(frozen=True)
class PlanServices:
    planner: Planner
    deep_planner: Planner | None
    """None on a server that lacks the research addresses."""

    @property
    def is_deep_research_available(self) -> bool:
        return self.deep_planner is not None

    def require_planner(self, depth: PlanDepth, profile: Profile) -> Planner:
        """Return the planner for `depth`. Raise if it is unavailable or lacks consent."""
        if depth is PlanDepth.STANDARD:
            return self.planner
        if not profile.consent_deep_research:
            raise ResearchConsentRequiredError("depth=deep requires consentDeepResearch.")
        if self.deep_planner is None:
            raise DeepResearchUnavailableError("depth=deep requires SEARXNG_URL.")
        return self.deep_planner


async def get_plan_services(request: Request) -> PlanServices:
    services: PlanServices = request.app.state.plan_services
    return services


async def get_plan_runner(request: Request) -> PlanRunner:
    runner: PlanRunner = request.app.state.plan_runner
    return runner


InjectedPlanServices = Annotated[PlanServices, Depends(get_plan_services)]
InjectedPlanRunner = Annotated[PlanRunner, Depends(get_plan_runner)]
