"""Starts the production entry point on loopback, for fault tests and benchmarks."""

import secrets
import subprocess
from collections.abc import Iterator, Mapping
from contextlib import contextmanager
from dataclasses import dataclass, replace
from tempfile import TemporaryDirectory
from typing import Any

from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.databases import create_temporary_database, migrate_database
from dev.main import create_dev_services
from dev.processes import ApiProcess, find_free_port, run_module, wait_until
from dev.settings import FACE_MODEL_PATH
from stipple.core.runtime import create_runtime
from stipple.core.settings import DEFAULT_POOL_SIZE


@dataclass(frozen=True)
class ProductionProcess(ApiProcess):
    dev_client: TestClient

    def create_session(self, body: Mapping[str, object]) -> Any:
        return self.dev_client.post("/dev/sessions", json=body).raise_for_status().json()


@dataclass(frozen=True)
class Deployment:
    """One database and one photo directory, which several processes can share."""

    environment: Mapping[str, str]
    dev_client: TestClient
    """Creates the test logins that production lacks. It runs no jobs."""

    @contextmanager
    def start_process(self, *arguments: str, **environment: str) -> Iterator[ProductionProcess]:
        port = find_free_port()
        with run_module(
            ["stipple", "--port", str(port), *arguments],
            {**self.environment, **environment},
            stdout=subprocess.DEVNULL,
        ) as process:
            api = ProductionProcess(f"http://127.0.0.1:{port}", process, self.dev_client)
            wait_until(api.is_healthy)
            yield api


@contextmanager
def create_deployment() -> Iterator[Deployment]:
    with create_temporary_database() as database_url, TemporaryDirectory() as photo_directory:
        migrate_database(database_url)
        session_secret = secrets.token_urlsafe(32)
        services = create_dev_services()
        accounts = replace(services.accounts, session_secret=session_secret)
        runtime = create_runtime(database_url, DEFAULT_POOL_SIZE)
        app = create_dev_app(runtime, replace(services, accounts=accounts), expo_port=0)
        environment = {
            "DATABASE_URL": database_url,
            "PUBLIC_URL": "http://127.0.0.1",
            "SESSION_SECRET": session_secret,
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(find_free_port()),
            "MAIL_FROM": "stipple@example.com",
            "FACE_MODEL_PATH": str(FACE_MODEL_PATH),
            "PHOTO_DIRECTORY": photo_directory,
        }
        yield Deployment(environment, TestClient(app))
