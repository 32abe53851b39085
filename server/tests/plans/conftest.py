import pytest

from dev.plans.fakes import SampleProductFinder
from stipple.plans.dependencies import PlanServices
from stipple.plans.planner import RoutinePlanner
from tests.plans.api import update_profile


@pytest.fixture
def plan_services():
    return PlanServices(RoutinePlanner(), deep_planner=RoutinePlanner(SampleProductFinder()))


@pytest.fixture
def create_consenting_user(create_user):
    def create_with_consent(tier="max", **options):
        user = create_user(tier, **options)
        update_profile(user, consentDeepResearch=True)
        return user

    return create_with_consent
