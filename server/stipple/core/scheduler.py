"""Runs maintenance tasks in background threads of each API process."""

import time
from collections import defaultdict
from collections.abc import Callable, Iterator, Mapping
from contextlib import contextmanager
from threading import Event, Thread

import structlog

from stipple.core.database import DATABASE_UNAVAILABLE_ERRORS
from stipple.core.logs import format_exception_types

DEFAULT_INTERVAL_SECONDS = 10
TASK_DRAIN_SECONDS = 1
"""How long running periodic tasks delay the shutdown tasks."""
SHUTDOWN_TIMEOUT_SECONDS = 5

Task = Callable[[], None]

logger = structlog.get_logger()


class Scheduler:
    def __init__(self) -> None:
        self._tasks_by_interval: dict[float, dict[str, Task]] = defaultdict(dict)
        self._shutdown_tasks: dict[str, Task] = {}

    def add_task(
        self, name: str, task: Task, interval_seconds: float = DEFAULT_INTERVAL_SECONDS
    ) -> None:
        """Register `task`, which must be safe to run in several processes at once.

        Tasks with equal `interval_seconds` share a thread, so a slow one delays the others.
        """
        self._tasks_by_interval[interval_seconds][name] = task

    def add_shutdown_task(self, name: str, task: Task) -> None:
        """Register `task` to run once, after the periodic tasks have stopped."""
        self._shutdown_tasks[name] = task

    def run_tasks(self) -> None:
        """Run each periodic task once."""
        for tasks in self._tasks_by_interval.values():
            _run_each_task(tasks)

    def run_shutdown_tasks(self) -> None:
        _run_each_task(self._shutdown_tasks)

    @contextmanager
    def run_in_background(self) -> Iterator[None]:
        """Run each task at once and then at its interval. A hung task cannot block the exit."""
        stop_event = Event()

        def repeat_tasks(interval_seconds: float, tasks: Mapping[str, Task]) -> None:
            _run_each_task(tasks)
            while not stop_event.wait(interval_seconds):
                _run_each_task(tasks)

        threads = [_start_thread(repeat_tasks, *item) for item in self._tasks_by_interval.items()]
        try:
            yield
        finally:
            stop_event.set()
            deadline = time.monotonic() + TASK_DRAIN_SECONDS
            for thread in threads:
                thread.join(deadline - time.monotonic())
            _start_thread(self.run_shutdown_tasks).join(SHUTDOWN_TIMEOUT_SECONDS)


def _start_thread(target: Callable[..., None], *arguments: object) -> Thread:
    thread = Thread(target=target, args=arguments, name="scheduler", daemon=True)
    thread.start()
    return thread


def _run_each_task(tasks: Mapping[str, Task]) -> None:
    for name, task in tasks.items():
        try:
            task()
        except DATABASE_UNAVAILABLE_ERRORS as error:
            logger.warning("database_unavailable", task=name, cause=format_exception_types(error))
        except Exception:
            logger.exception("scheduled_task_failed", task=name)
