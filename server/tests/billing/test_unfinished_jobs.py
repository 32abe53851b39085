import pytest

from dev.plans.fakes import SampleProductFinder
from stipple.app import create_app
from stipple.core.runtime import Runtime
from stipple.plans.dependencies import PlanServices
from stipple.plans.planner import RoutinePlanner
from tests.billing.allowances import get_remaining
from tests.plans.api import post_plan, update_profile
from tests.products.api import SAMPLE_SERUM, post_report

# Only Free limits scans, and only a deep plan, which needs Max, runs as a job.
pytestmark = pytest.mark.parametrize(
    ("tier", "resource", "limit"),
    [("free", "scan", 1), ("free", "product_scan", 1), ("max", "plan", 20)],
)


@pytest.fixture
def plan_services():
    return PlanServices(RoutinePlanner(), deep_planner=RoutinePlanner(SampleProductFinder()))


@pytest.fixture
def user(create_user, tier):
    user = create_user(tier)
    update_profile(user, consentDeepResearch=True)
    return user


@pytest.fixture
def start_job(user, resource, upload_scan):
    requests_by_resource = {
        "scan": lambda: upload_scan(user),
        "product_scan": lambda: post_report(user, name=SAMPLE_SERUM),
        "plan": lambda: post_plan(user, depth="deep"),
    }
    return lambda: requests_by_resource[resource]().raise_for_status()


@pytest.fixture
def recover_in_new_process(session_factory, executor, services):
    def run_tasks():
        runtime = Runtime(session_factory, create_executor=lambda worker_count: executor)
        create_app(runtime, services)
        runtime.scheduler.run_tasks()

    return run_tasks


def test_job_that_runs_for_hours_keeps_its_quota(
    user, resource, limit, start_job, executor, runtime, clock
):
    with executor.defer_jobs():
        start_job()
        clock.set_time("2027-01-10 15:00")
        runtime.scheduler.run_tasks()

        assert get_remaining(user, resource) == limit - 1


def test_job_whose_process_dies_twice_releases_its_quota(
    user, resource, limit, start_job, executor, recover_in_new_process, clock
):
    with executor.defer_jobs():
        start_job()
        for recovery_time in ("2027-01-10 12:01", "2027-01-10 12:02"):
            clock.set_time(recovery_time)
            recover_in_new_process()

    assert get_remaining(user, resource) == limit
