from datetime import timedelta
from threading import Event
from unittest.mock import Mock, patch
from uuid import uuid4

import pytest
from sqlalchemy import delete, event, update
from sqlalchemy.exc import OperationalError
from structlog.testing import capture_logs

from stipple.core import job_leases
from stipple.core.clock import get_current_time
from stipple.core.errors import ServiceUnavailableError
from stipple.core.job_leases import RELEASED_LEASE_ID
from stipple.core.job_runner import JobFailedError, JobRunner
from stipple.core.jobs import LEASE_DURATION, JobStatus
from stipple.core.runtime import Runtime
from stipple.core.workers import Workload, acquire_worker, raise_if_cancelled
from stipple.scans.models import Scan

LEASE_OVERRUN = LEASE_DURATION + timedelta(seconds=1)


class RecordingHandler:
    model = Scan

    def __init__(self):
        self.error = None
        self.saved_outcomes = []
        self.work = Mock()

    def execute_job(self, job):
        with acquire_worker(Workload.CPU):
            self.work()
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
        runner = JobRunner(runtime, handler, worker_counts={Workload.CPU: 1}, max_pending_jobs=1)
        return runner, runtime.scheduler

    return create_runner


@pytest.fixture
def job(session_factory, create_user):
    now = get_current_time()
    job = Scan(user_id=create_user().id, captured_at=now, scan_day=now.date())
    with session_factory.begin() as session:
        session.add(job)
    return job


@pytest.fixture
def execute_statement(session_factory):
    def commit_statement(statement):
        with session_factory.begin() as session:
            session.execute(statement)

    return commit_statement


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


def test_job_is_analysing_while_it_holds_a_worker(create_process, job, handler, session_factory):
    runner, _ = create_process()
    statuses = []

    def record_status():
        with session_factory() as session:
            statuses.append(session.get(Scan, job.id).status)

    handler.work = record_status
    runner.submit_job(job)

    assert statuses == [JobStatus.ANALYSING]


def test_result_is_saved_once_if_the_connection_drops_after_its_commit(
    create_process, job, handler, session_factory
):
    runner, _ = create_process()
    drop_connection = Mock(side_effect=OperationalError("", (), OSError()))
    handler.work = lambda: event.listen(session_factory, "after_commit", drop_connection, once=True)

    runner.submit_job(job)

    assert (drop_connection.call_count, handler.saved_outcomes) == (1, ["result"])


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
            runner.check_capacity(uuid4())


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


def test_result_is_discarded_if_another_process_took_the_lease(
    create_process, job, handler, execute_statement
):
    runner, _ = create_process()
    handler.work = lambda: execute_statement(update(Scan).values(lease_id=uuid4()))

    runner.submit_job(job)

    assert handler.saved_outcomes == []


def test_deleting_a_running_job_stops_its_work(create_process, job, handler, execute_statement):
    runner, scheduler = create_process()
    later_step = Mock()

    def delete_job_between_steps():
        execute_statement(delete(Scan))
        scheduler.run_tasks()
        raise_if_cancelled()
        later_step()

    handler.work = delete_job_between_steps
    with capture_logs() as logs:
        runner.submit_job(job)

    assert (later_step.called, logs[0]["outcome"]) == (False, "cancelled")


def test_job_survives_any_number_of_graceful_restarts(create_process, job, handler, executor):
    runner, scheduler = create_process()

    with executor.defer_jobs():
        runner.submit_job(job)
        for _ in range(5):
            scheduler.run_shutdown_tasks()
            _, scheduler = create_process()
            scheduler.run_tasks()

    assert (handler.saved_outcomes, handler.work.call_count) == (["result"], 1)


def test_graceful_restart_does_not_count_as_an_interruption(
    create_process, job, handler, executor, time_machine
):
    runner, stopped_scheduler = create_process()
    (_, killed_scheduler), (_, last_scheduler) = create_process(), create_process()

    with executor.defer_jobs():
        runner.submit_job(job)
        stopped_scheduler.run_shutdown_tasks()
        killed_scheduler.run_tasks()
        time_machine.move_to(get_current_time() + LEASE_OVERRUN)
        last_scheduler.run_tasks()

    assert handler.saved_outcomes == ["result"]


def test_lease_that_expired_during_a_database_outage_is_not_taken_at_once(
    create_process, job, handler, time_machine, session_factory
):
    _, scheduler = create_process()
    time_machine.move_to(get_current_time() + LEASE_OVERRUN)
    with patch.object(session_factory, "begin", side_effect=OperationalError("", (), OSError())):
        scheduler.run_tasks()

    scheduler.run_tasks()

    assert handler.saved_outcomes == []


def test_failure_is_logged_with_its_code_and_cause(create_process, job, handler):
    runner, _ = create_process()
    handler.error = JobFailedError("unreachable")
    handler.error.__cause__ = TimeoutError("private text")

    with capture_logs() as logs:
        runner.submit_job(job)

    assert [(line["event"], line["error_code"], line["cause"]) for line in logs] == [
        ("job_ended", "unreachable", "TimeoutError")
    ]


def test_interrupted_job_is_logged(create_process, job, time_machine, execute_statement):
    _, scheduler = create_process()
    execute_statement(update(Scan).values(was_resumed=True))
    time_machine.move_to(get_current_time() + LEASE_OVERRUN)

    with capture_logs() as logs:
        scheduler.run_tasks()

    assert [(line["job_id"], line["error_code"]) for line in logs] == [(str(job.id), "interrupted")]


def test_graceful_restart_keeps_an_earlier_interruption(
    create_process, job, handler, executor, time_machine, execute_statement
):
    execute_statement(update(Scan).values(was_resumed=True, lease_id=RELEASED_LEASE_ID))
    (_, killed_scheduler), (_, last_scheduler) = create_process(), create_process()

    with executor.defer_jobs():
        killed_scheduler.run_tasks()
        time_machine.move_to(get_current_time() + LEASE_OVERRUN)
        last_scheduler.run_tasks()

    assert handler.saved_outcomes == ["interrupted"]


def test_hung_cleanup_task_does_not_stop_lease_renewal(session_factory, job, handler, executor):
    runtime = Runtime(session_factory, create_executor=lambda worker_count: executor)
    renewal_event = Event()
    runtime.scheduler.add_task("hung_cleanup", renewal_event.wait)
    runner = JobRunner(runtime, handler, worker_counts={Workload.CPU: 1}, max_pending_jobs=1)

    with (
        executor.defer_jobs(),
        patch.object(job_leases, "renew_leases", lambda *_: renewal_event.set()),
    ):
        runner.submit_job(job)
        with runtime.scheduler.run_in_background():
            assert renewal_event.wait(LEASE_DURATION.total_seconds())
