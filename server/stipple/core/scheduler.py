"""Runs maintenance tasks in a background thread of each API process."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from threading import Event, Thread

import structlog

INTERVAL_SECONDS = 10

logger = structlog.get_logger()


class Scheduler:
    def __init__(self) -> None:
        self._tasks: dict[str, Callable[[], None]] = {}

    def add_task(self, name: str, task: Callable[[], None]) -> None:
        """Register `task`. It must be quick, and safe to run in several processes at once."""
        self._tasks[name] = task

    def run_tasks(self) -> None:
        for name, task in self._tasks.items():
            try:
                task()
            except Exception:
                logger.exception("scheduled_task_failed", task=name)

    @contextmanager
    def run_in_background(self) -> Iterator[None]:
        """Run the tasks once, then every `INTERVAL_SECONDS` until the context exits."""
        stop_event = Event()

        def run_until_stopped() -> None:
            while not stop_event.wait(INTERVAL_SECONDS):
                self.run_tasks()

        self.run_tasks()
        thread = Thread(target=run_until_stopped, name="scheduler", daemon=True)
        thread.start()
        try:
            yield
        finally:
            stop_event.set()
            thread.join()
