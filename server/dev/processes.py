"""Starts dev API processes on loopback, for fault tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

import httpx

from stipple.core.settings import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02


def wait_until(is_done: Callable[[], bool]) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{is_done.__qualname__} was false for {TIMEOUT_SECONDS} seconds.")
        time.sleep(POLL_INTERVAL_SECONDS)


def wait_for_job(client: httpx.Client, path: str) -> dict[str, Any]:
    """Poll `path` until its status is ready or failed, and return the last body."""
    job: dict[str, Any] = {}

    def has_ended() -> bool:
        job.update(client.get(path).json())
        return job.get("status") in ("ready", "failed")

    wait_until(has_ended)
    return job


@dataclass(frozen=True)
class ApiProcess:
    url: str
    process: subprocess.Popen[bytes]

    def is_healthy(self) -> bool:
        if self.process.poll() is not None:
            raise RuntimeError(f"The API process exited with code {self.process.returncode}.")
        try:
            return httpx.get(f"{self.url}/health").is_success
        except httpx.TransportError:
            return False

    def sign_in(self, tier: str = "max", *, has_history: bool = False) -> tuple[httpx.Client, UUID]:
        """Create an account. Returns a client that sends its token, and its id."""
        body = {"email": f"{uuid4().hex}@example.com", "tier": tier, "hasHistory": has_history}
        client = httpx.Client(base_url=self.url, timeout=TIMEOUT_SECONDS)
        session = client.post("/dev/sessions", json=body).raise_for_status().json()
        client.headers["Authorization"] = f"Bearer {session['token']}"
        return client, UUID(session["userId"])


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def start_api_process(database_url: str, **environment: str) -> Iterator[ApiProcess]:
    port = find_free_port()
    with subprocess.Popen(
        [sys.executable, "-m", "dev.main"],
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **environment, "DATABASE_URL": database_url, "PORT": str(port)},
    ) as process:
        try:
            api = ApiProcess(f"http://127.0.0.1:{port}", process)
            wait_until(api.is_healthy)
            yield api
        finally:
            process.kill()
