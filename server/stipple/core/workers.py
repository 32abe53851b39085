"""Bounds the slow steps of running jobs, and shares them fairly between users.

Every pending job has a thread. It holds a worker only inside `acquire_worker`, so a job that waits
for the network delays no CPU work, and a job without a slow step waits for nothing.
"""

import math
from collections import Counter
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from contextvars import ContextVar
from dataclasses import dataclass, field
from enum import Enum, auto
from threading import Condition, Event
from uuid import UUID


class Workload(Enum):
    CPU = auto()
    NETWORK = auto()


class JobCancelledError(Exception):
    """The job was deleted, or its lease passed to another process."""


@dataclass(frozen=True, eq=False)
class JobRun:
    """One execution of a job, under one lease."""

    user_id: UUID
    pools: Mapping[Workload, "WorkerPool"]
    on_worker_acquired: Callable[[], None]
    cancellation: Event = field(default_factory=Event)

    def cancel(self) -> None:
        self.cancellation.set()
        for pool in self.pools.values():
            pool.notify_waiters()

    def raise_if_cancelled(self) -> None:
        if self.cancellation.is_set():
            raise JobCancelledError


class WorkerPool:
    """A semaphore that serves the user with the fewest workers first, and equal users in turn.

    A network call can hang until its deadline. One user therefore gets at most half of the network
    workers, and a cancelled run frees its network worker at once.
    """

    def __init__(self, workload: Workload, worker_count: int) -> None:
        self._is_network = workload is Workload.NETWORK
        self._worker_count = worker_count
        self._max_per_user = math.ceil(worker_count / 2) if self._is_network else worker_count
        self._condition = Condition()
        self._active_runs: list[JobRun] = []
        self._waiting_runs: list[JobRun] = []

    @contextmanager
    def acquire_worker(self, run: JobRun) -> Iterator[None]:
        with self._condition:
            self._waiting_runs.append(run)
            self._condition.wait_for(
                lambda: run.cancellation.is_set() or self._select_next_run() is run
            )
            self._waiting_runs.remove(run)
            self._condition.notify_all()
            run.raise_if_cancelled()
            self._active_runs.append(run)
        try:
            yield
        finally:
            with self._condition:
                self._active_runs.remove(run)
                # The sort is stable: it moves this user's runs behind those of all other users.
                self._waiting_runs.sort(key=lambda waiting: waiting.user_id == run.user_id)
                self._condition.notify_all()

    def count_waiting_runs(self) -> int:
        with self._condition:
            return len(self._waiting_runs)

    def notify_waiters(self) -> None:
        with self._condition:
            self._condition.notify_all()

    def _select_next_run(self) -> JobRun | None:
        active_counts = Counter(
            run.user_id
            for run in self._active_runs
            if not (self._is_network and run.cancellation.is_set())
        )
        if active_counts.total() >= self._worker_count:
            return None
        run = min(self._waiting_runs, key=lambda run: active_counts[run.user_id])
        return run if active_counts[run.user_id] < self._max_per_user else None


current_run: ContextVar[JobRun | None] = ContextVar("current_run", default=None)
"""Set in a job's thread. Start a further thread with `contextvars.copy_context().run`."""


@contextmanager
def acquire_worker(workload: Workload) -> Iterator[None]:
    """Hold one of the job kind's workers, or raise `JobCancelledError`. Do not nest calls.

    Does nothing outside a job.
    """
    if (run := current_run.get()) is None:
        yield
        return
    with run.pools[workload].acquire_worker(run):
        run.on_worker_acquired()
        yield


def raise_if_cancelled() -> None:
    """Raise `JobCancelledError` in a job whose result nobody awaits. Does nothing outside a job."""
    if run := current_run.get():
        run.raise_if_cancelled()
