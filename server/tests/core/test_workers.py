from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest

from dev.processes import wait_until
from stipple.core.workers import JobCancelledError, JobRun, WorkerPool, Workload

TIMEOUT_SECONDS = 10


class PoolDriver:
    """Holds workers in the test's thread, and queues further runs in threads of their own."""

    def __init__(self, workload, worker_count, executor):
        self.started_users = []
        self._pools = {workload: WorkerPool(workload, worker_count)}
        self._pool = self._pools[workload]
        self._executor = executor
        self._runs = []

    def hold_worker(self, user):
        run, holder = self._create_run(user), ExitStack()
        holder.enter_context(self._pool.acquire_worker(run))
        return run, holder

    def queue_run(self, user):
        run, waiting_count = self._create_run(user), self._pool.count_waiting_runs()
        future = self._executor.submit(self._record_start, run)
        wait_until(lambda: future.done() or self._pool.count_waiting_runs() > waiting_count)
        return run, future

    def cancel_runs(self):
        for run in self._runs:
            run.cancel()

    def _create_run(self, user):
        self._runs.append(JobRun(user, self._pools, on_worker_acquired=lambda: None))
        return self._runs[-1]

    def _record_start(self, run):
        with self._pool.acquire_worker(run):
            self.started_users.append(run.user_id)


@pytest.fixture
def create_pool():
    with ThreadPoolExecutor(10) as executor, ExitStack() as stack:

        def create_driver(workload, worker_count):
            driver = PoolDriver(workload, worker_count, executor)
            stack.callback(driver.cancel_runs)
            return driver

        yield create_driver


def test_users_take_turns(create_pool):
    pool = create_pool(Workload.CPU, 1)
    _, holder = pool.hold_worker("ann")
    futures = [pool.queue_run(user)[1] for user in ("ann", "ann", "ben", "ben")]

    holder.close()

    wait_until(lambda: all(future.done() for future in futures))
    assert pool.started_users == ["ben", "ann", "ben", "ann"]


def test_user_without_a_worker_precedes_one_who_has_one(create_pool):
    pool = create_pool(Workload.CPU, 2)
    holders = [pool.hold_worker(user)[1] for user in ("ann", "cat")]
    futures = [pool.queue_run(user)[1] for user in ("ann", "ben")]

    holders[1].close()

    wait_until(lambda: all(future.done() for future in futures))
    assert pool.started_users == ["ben", "ann"]


def test_hung_calls_of_one_user_leave_network_workers_to_others(create_pool):
    pool = create_pool(Workload.NETWORK, 2)

    with pool.hold_worker("ann")[1]:
        pool.queue_run("ann")
        pool.queue_run("ben")[1].result(TIMEOUT_SECONDS)

        assert pool.started_users == ["ben"]


def test_cancelled_run_stops_waiting(create_pool):
    pool = create_pool(Workload.CPU, 1)

    with pool.hold_worker("ann")[1]:
        run, future = pool.queue_run("ben")
        run.cancel()

        assert isinstance(future.exception(TIMEOUT_SECONDS), JobCancelledError)


@pytest.mark.parametrize(
    ("workload", "expected_users"), [(Workload.NETWORK, ["ben"]), (Workload.CPU, [])]
)
def test_cancelled_run_frees_only_a_network_worker_at_once(create_pool, workload, expected_users):
    pool = create_pool(workload, 1)
    run, holder = pool.hold_worker("ann")

    with holder:
        run.cancel()
        pool.queue_run("ben")

        assert pool.started_users == expected_users
