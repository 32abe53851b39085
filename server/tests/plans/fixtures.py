import pytest

from stipple.plans.dependencies import PlanServices


@pytest.fixture
def plan_services():
    return PlanServices()
