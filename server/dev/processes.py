"""Starts dev API processes on loopback, for fault tests and benchmarks."""

import os
import signal
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator, Mapping, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from typing import Any
from uuid import UUID, uuid4

import httpx

from stipple.core.clock import get_current_time
from stipple.core.settings import SERVER_DIRECTORY

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.02
UPLOAD_HEADERS = (
    b"POST /scans HTTP/1.1\r\nHost: localhost\r\nContent-Length: 1000\r\nExpect: 100-continue\r\n"
    b"Content-Type: multipart/form-data; boundary=x\r\n\r\n"
)


def wait_until(
    is_done: Callable[[], bool], poll_interval_seconds: float = POLL_INTERVAL_SECONDS
) -> None:
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not is_done():
        if time.monotonic() > deadline:
            raise TimeoutError(f"{is_done.__qualname__} was false for {TIMEOUT_SECONDS} seconds.")
        time.sleep(poll_interval_seconds)


def wait_for_job(
    client: httpx.Client, path: str, poll_interval_seconds: float = POLL_INTERVAL_SECONDS
) -> dict[str, Any]:
    """Poll `path` until its status is ready or failed, and return the last body."""
    job: dict[str, Any] = {}

    def has_ended() -> bool:
        job.update(client.get(path).json())
        return job.get("status") in ("ready", "failed")

    wait_until(has_ended, poll_interval_seconds)
    return job


def upload_scan(client: httpx.Client, photo: bytes) -> httpx.Response:
    fields = {"capturedAt": get_current_time().isoformat(), "timeZone": "UTC"}
    headers = {"Idempotency-Key": str(uuid4())}
    return client.post("/scans", files={"photo": photo}, data=fields, headers=headers)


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

    @contextmanager
    def stall_upload(self) -> Iterator[None]:
        """Keep the server waiting for a request body."""
        with socket.create_connection(("127.0.0.1", httpx.URL(self.url).port)) as connection:
            connection.sendall(UPLOAD_HEADERS)
            if b"100 Continue" not in connection.recv(100):
                raise RuntimeError("The server did not ask for the request body.")
            yield

    def sign_in(self, tier: str = "max", *, has_history: bool = False) -> tuple[httpx.Client, UUID]:
        """Create an account. Returns a client that sends its token, and its id."""
        body = {"email": f"{uuid4().hex}@example.com", "tier": tier, "hasHistory": has_history}
        session = self.create_session(body)
        client = httpx.Client(base_url=self.url, timeout=TIMEOUT_SECONDS)
        client.headers["Authorization"] = f"Bearer {session['token']}"
        return client, UUID(session["userId"])

    def create_session(self, body: Mapping[str, object]) -> Any:
        response = httpx.post(f"{self.url}/dev/sessions", json=body, timeout=TIMEOUT_SECONDS)
        return response.raise_for_status().json()


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_module(
    arguments: Sequence[str], environment: Mapping[str, str], stdout: int | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m`, and kill the process and its children on exit."""
    # The server must bound the libraries' threads itself, as it does when deployed.
    inherited = {name: value for name, value in os.environ.items() if "NUM_THREADS" not in name}
    with subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=SERVER_DIRECTORY,
        env={**inherited, **environment},
        stdout=stdout,
        start_new_session=True,
    ) as process:
        try:
            yield process
        finally:
            if process.poll() is None:
                os.killpg(process.pid, signal.SIGKILL)


@contextmanager
def start_api_process(database_url: str, **environment: str) -> Iterator[ApiProcess]:
    port = find_free_port()
    environment |= {"DATABASE_URL": database_url, "PORT": str(port)}
    with run_module(["dev.main"], environment) as process:
        api = ApiProcess(f"http://127.0.0.1:{port}", process)
        wait_until(api.is_healthy)
        yield api
