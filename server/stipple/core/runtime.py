"""Process-wide infrastructure that the entry point hands to every feature."""

from collections.abc import Callable
from concurrent.futures import Executor, ThreadPoolExecutor
from dataclasses import dataclass, field

from stipple.core.database import (
    MAX_REQUEST_SESSIONS,
    SessionFactory,
    create_database_engine,
    create_session_factory,
)
from stipple.core.health import ReadinessProbe
from stipple.core.scheduler import Scheduler
from stipple.core.settings import DEFAULT_POOL_SIZE


@dataclass(frozen=True)
class Runtime:
    session_factory: SessionFactory
    pool_size: int = DEFAULT_POOL_SIZE
    scheduler: Scheduler = field(default_factory=Scheduler)
    readiness_probe: ReadinessProbe = field(default_factory=ReadinessProbe)
    create_executor: Callable[[int], Executor] = ThreadPoolExecutor
    """Takes the number of threads."""

    @property
    def max_request_sessions(self) -> int:
        """Leaves a third of the pool to jobs, scheduled tasks and the readiness probe."""
        return min(self.pool_size * 2 // 3, MAX_REQUEST_SESSIONS)


def create_runtime(database_url: str, pool_size: int) -> Runtime:
    engine = create_database_engine(database_url, pool_size)
    return Runtime(create_session_factory(engine), pool_size)
