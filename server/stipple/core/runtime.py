"""Process-wide infrastructure that the entry point hands to every feature."""

from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from dataclasses import dataclass, field

from stipple.core.database import SessionFactory
from stipple.core.scheduler import Scheduler


@dataclass(frozen=True)
class Runtime:
    session_factory: SessionFactory
    scheduler: Scheduler = field(default_factory=Scheduler)
    create_executor: Callable[[int], Executor] = ThreadPoolExecutor
    """Takes the number of worker threads."""
