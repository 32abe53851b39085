"""Everything that Uvicorn and the application log, with the access log turned on."""

import socket
from contextlib import contextmanager
from threading import Thread
from unittest.mock import Mock

import httpx
import structlog
import uvicorn

from dev.processes import TIMEOUT_SECONDS, wait_for_job
from dev.scans.fakes import FIXED_ANALYSIS
from stipple.core.clock import get_current_time
from stipple.core.logs import configure_logging
from tests.accounts.api import EMAIL, request_codes, start_sign_in, verify_code

PHOTO_TEXT = "pixels-of-a-face"


@contextmanager
def serve_app(app):
    """Not a fixture, because `capsys` replaces the streams that Uvicorn would bind during setup."""
    configure_logging()
    server = uvicorn.Server(uvicorn.Config(app, log_level="debug"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = Thread(target=server.run, args=([listener],))
        thread.start()
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        try:
            with httpx.Client(base_url=base_url, timeout=TIMEOUT_SECONDS) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()
            structlog.reset_defaults()


def run_scan(client):
    response = client.post(
        "/scans",
        files={"photo": PHOTO_TEXT.encode()},
        data={"capturedAt": get_current_time().isoformat(), "timeZone": "UTC"},
    )
    return wait_for_job(client, f"/scans/{response.json()['id']}")


def test_logs_hold_no_token_code_address_or_photo(app, scan_analyzer, mailer, capsys):
    with serve_app(app) as client:
        short_code, link_code = request_codes(client)
        token = verify_code(client, short_code).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        private_values = (token, short_code, link_code, EMAIL, PHOTO_TEXT)

        scan_analyzer.outcome = ValueError(*private_values)
        assert run_scan(client)["errorCode"] == "internal_error"
        scan_analyzer.outcome = FIXED_ANALYSIS
        assert run_scan(client)["status"] == "ready"
        mailer.send_message = Mock(side_effect=KeyError(*private_values))
        assert start_sign_in(client).status_code == 500

    logs = "".join(capsys.readouterr())
    assert all(text in logs for text in ("/auth/email/verify", "ValueError", "KeyError"))
    assert [value for value in private_values if value in logs] == []
