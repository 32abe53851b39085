"""Readiness check for load balancers."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import cache

import structlog
from alembic.script import ScriptDirectory
from fastapi import APIRouter, Request
from sqlalchemy import text

from stipple.core.database import SessionFactory
from stipple.core.errors import build_unavailable_error
from stipple.core.logs import format_exception_types
from stipple.core.schemas import ApiModel
from stipple.core.settings import SERVER_DIRECTORY

TIMEOUT_SECONDS = 1.5
MAX_CONCURRENT_CHECKS = 8

logger = structlog.get_logger()
router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: str


class SchemaOutdatedError(Exception):
    """The database lacks a migration of this release."""


class ReadinessProbe:
    def __init__(self) -> None:
        self._checks: dict[str, Callable[[], None]] = {}
        # Its own threads, because requests that wait for a hung database occupy the shared ones.
        self._executor = ThreadPoolExecutor(MAX_CONCURRENT_CHECKS)

    def add_check(self, component: str, check: Callable[[], None]) -> None:
        """Register `check`, which raises or hangs while `component` is unusable."""
        self._checks[component] = check

    async def run_checks(self) -> None:
        """Raise `ServiceUnavailableError` unless all checks pass within `TIMEOUT_SECONDS`."""
        loop = asyncio.get_running_loop()
        deadline = loop.time() + TIMEOUT_SECONDS
        for component, check in self._checks.items():
            try:
                async with asyncio.timeout_at(deadline):
                    await loop.run_in_executor(self._executor, check)
            except Exception as error:
                logger.error("not_ready", component=component, cause=format_exception_types(error))
                raise build_unavailable_error(component) from error


@cache
def load_head_revision() -> str:
    return str(ScriptDirectory(SERVER_DIRECTORY / "migrations").get_current_head())


def check_database(session_factory: SessionFactory) -> None:
    """Raise unless the database has this release's schema, or a newer one."""
    with session_factory() as session:
        revision = session.scalar(text("SELECT version_num FROM alembic_version"))
    if revision is None or revision < load_head_revision():
        raise SchemaOutdatedError


@router.get("/health")
async def get_health(request: Request) -> Health:
    """Answers 200 if the database is migrated and photos can be stored, and 503 otherwise."""
    await request.app.state.readiness_probe.run_checks()
    return Health(status="ok")
