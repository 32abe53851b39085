import asyncio
from unittest.mock import ANY, Mock

import httpx
import pytest
from fastapi.testclient import TestClient
from structlog.testing import capture_logs

from tests.accounts.api import start_sign_in


@pytest.mark.parametrize("path", ["/scans", "/account/export", "/unknown", "/scans/invalid"])
def test_response_forbids_caching(create_user, path):
    assert create_user().client.get(path).headers["Cache-Control"] == "no-store"


@pytest.fixture
def crashing_client(app, mailer):
    mailer.send_message = Mock(side_effect=KeyError)
    return TestClient(app, raise_server_exceptions=False)


def test_response_to_a_crash_forbids_caching(crashing_client):
    response = start_sign_in(crashing_client)

    assert (response.status_code, response.headers["Cache-Control"]) == (500, "no-store")


def test_crash_is_logged_as_a_500(crashing_client):
    with capture_logs() as logs:
        start_sign_in(crashing_client)

    assert [line["status"] for line in logs] == [500]


def test_request_is_logged_once_without_its_query(client):
    with capture_logs() as logs:
        client.get("/product-reports?search=private")

    assert logs == [
        {
            "event": "request_ended",
            "log_level": "info",
            "method": "GET",
            "route": "list_product_reports",
            "status": 401,
            "error_code": "unauthorized",
            "duration_ms": ANY,
        }
    ]


def test_stalled_body_answers_a_status_that_the_app_retries(app, monkeypatch):
    monkeypatch.setattr("stipple.core.body_limit.IDLE_TIMEOUT_SECONDS", 0.01)

    async def stream_body():
        yield b"{"
        await asyncio.sleep(10)

    async def send_request():
        async with httpx.AsyncClient(transport=httpx.ASGITransport(app)) as client:
            return await client.post("http://testserver/plans", content=stream_body())

    assert asyncio.run(send_request()).status_code == 503
