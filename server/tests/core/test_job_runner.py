from datetime import timedelta

import pytest

from stipple.core.clock import get_current_time
from stipple.core.errors import ServiceUnavailableError
from stipple.core.job_runner import JobFailedError, JobRunner
from stipple.core.jobs import LEASE_DURATION, JobStatus
from stipple.core.runtime import Runtime
from stipple.scans.models import Scan

LEASE_OVERRUN = LEASE_DURATION + timedelta(seconds=1)


class RecordingHandler:
    model = Scan

    def __init__(self):
        self.error = None
        self.saved_outcomes = []

    def execute_job(self, job):
        if self.error:
            raise self.error
        return "result"

    def save_result(self, session, job, result):
        self.saved_outcomes.append(result)

    def save_failure(self, session, job, error):
        self.saved_outcomes.append(error.code)


@pytest.fixture
def handler():
    return RecordingHandler()


@pytest.fixture
def create_process(session_factory, executor, handler):
    """Returns the runner and the scheduler of one simulated API process."""

    def create_runner():
        runtime = Runtime(session_factory, create_executor=lambda worker_count: executor)
        return JobRunner(runtime, handler, worker_count=1, max_pending_jobs=1), runtime.scheduler

    return create_runner


@pytest.fixture
def job(session_factory, create_user):
    now = get_current_time()
    job = Scan(user_id=create_user().id, captured_at=now, scan_day=now.date())
    with session_factory.begin() as session:
        session.add(job)
    return job


def test_successful_job_becomes_ready(create_process, job, session_factory):
    runner, _ = create_process()

    runner.submit_job(job)

    with session_factory() as session:
        assert session.get(Scan, job.id).status is JobStatus.READY


@pytest.mark.parametrize(
    ("error", "expected_code"), [(JobFailedError("blur"), "blur"), (KeyError(), "internal_error")]
)
def test_failed_job_reports_a_code(create_process, job, handler, error, expected_code):
    runner, _ = create_process()
    handler.error = error

    runner.submit_job(job)

    assert handler.saved_outcomes == [expected_code]


def test_job_deleted_while_queued_saves_nothing(
    create_process, job, handler, executor, session_factory
):
    runner, _ = create_process()

    with executor.defer_jobs(), session_factory.begin() as session:
        runner.submit_job(job)
        session.delete(session.get(Scan, job.id))

    assert handler.saved_outcomes == []


def test_full_runner_refuses_another_job(create_process, job, executor):
    runner, _ = create_process()

    with executor.defer_jobs():
        runner.submit_job(job)
        with pytest.raises(ServiceUnavailableError):
            runner.check_capacity()


def test_job_with_an_expired_lease_is_resumed(create_process, job, handler, time_machine):
    _, scheduler = create_process()
    time_machine.move_to(get_current_time() + LEASE_OVERRUN)

    scheduler.run_tasks()

    assert handler.saved_outcomes == ["result"]


def test_previous_lease_holder_saves_no_second_result(
    create_process, job, handler, executor, time_machine
):
    stalled_runner, _ = create_process()
    _, scheduler = create_process()

    with executor.defer_jobs():
        stalled_runner.submit_job(job)
        time_machine.move_to(get_current_time() + LEASE_OVERRUN)
        scheduler.run_tasks()

    assert handler.saved_outcomes == ["result"]


def test_job_fails_when_its_second_lease_expires(
    create_process, job, handler, executor, time_machine
):
    with executor.defer_jobs():
        for _, scheduler in (create_process(), create_process()):
            time_machine.move_to(get_current_time() + LEASE_OVERRUN)
            scheduler.run_tasks()

    assert handler.saved_outcomes == ["interrupted"]


def test_live_process_keeps_the_lease_of_a_slow_job(
    create_process, job, executor, time_machine, session_factory
):
    runner, scheduler = create_process()

    with executor.defer_jobs():
        runner.submit_job(job)
        time_machine.move_to(get_current_time() + LEASE_OVERRUN)
        scheduler.run_tasks()

    with session_factory() as session:
        assert session.get(Scan, job.id).lease_id == job.lease_id
