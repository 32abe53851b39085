from concurrent.futures import ThreadPoolExecutor, wait

import pytest

from stipple.core import job_runner

REQUEST_START_SECONDS = 0.3


@pytest.fixture
def start_poll(create_user, upload_scan, monkeypatch):
    """Uploads a photo, and returns the future of a poll that has reached the server."""
    monkeypatch.setattr(job_runner, "LONG_POLL_TIMEOUT_SECONDS", 60)
    with ThreadPoolExecutor(1) as poll_executor:

        def upload_and_poll():
            user = create_user()
            poll = poll_executor.submit(user.client.get, f"/scans/{upload_scan(user).json()['id']}")
            wait([poll], timeout=REQUEST_START_SECONDS)
            return poll

        yield upload_and_poll


def test_poll_answers_when_the_scan_ends(start_poll, executor):
    with executor.defer_jobs():
        poll = start_poll()

    assert poll.result(timeout=30).json()["status"] == "ready"


def test_waiting_poll_holds_no_database_connection(start_poll, executor, engine):
    with executor.defer_jobs():
        is_waiting = not start_poll().done()
        connection_count = engine.pool.checkedout()

    assert (is_waiting, connection_count) == (True, 0)


def test_scan_outlives_a_poll_that_times_out(create_user, upload_scan, executor):
    user = create_user()

    with executor.defer_jobs():
        path = f"/scans/{upload_scan(user).json()['id']}"
        first_status = user.client.get(path).json()["status"]

    assert (first_status, user.client.get(path).json()["status"]) == ("queued", "ready")
