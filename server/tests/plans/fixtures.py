import pytest

from dev.plans.fakes import CheapestPlanPlanner
from stipple.plans.dependencies import PlanServices


@pytest.fixture
def plan_services():
    return PlanServices(CheapestPlanPlanner(), deep_planner=None)
