from concurrent.futures import ThreadPoolExecutor
from decimal import Decimal
from functools import partial
from uuid import uuid4
from zoneinfo import ZoneInfo

import pytest
from pydantic import create_model
from sqlalchemy import update

from stipple.core.clock import get_current_time
from stipple.core.job_submission import compute_request_hash
from stipple.scans.models import Scan


@pytest.fixture
def user(create_user):
    return create_user("pro")


@pytest.fixture
def captured_at():
    return get_current_time()


@pytest.fixture
def send_request(upload_scan, captured_at):
    """Sends the same key and fields each time, with a new multipart boundary."""
    return partial(upload_scan, idempotency_key=uuid4(), captured_at=captured_at)


def test_retry_returns_the_finished_job(user, send_request):
    scan_id = send_request(user).json()["id"]

    response = send_request(user)

    assert response.status_code == 202
    assert response.json() == user.client.get(f"/scans/{scan_id}").json()


def test_retry_returns_the_unfinished_job(user, send_request, executor):
    with executor.defer_jobs():
        first, second = (send_request(user).raise_for_status().json() for _ in range(2))

    assert first == second


def test_concurrent_retries_run_one_job(user, send_request, scan_analyzer):
    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(send_request, [user] * 4))

    assert len({response.json()["id"] for response in responses}) == 1
    assert len(scan_analyzer.mirror_flags) == 1


def test_idempotency_key_is_per_user(create_user, send_request):
    first, second = (send_request(create_user()).json() for _ in range(2))

    assert first["id"] != second["id"]


@pytest.mark.parametrize(
    "changes", [{"photo": b"other"}, {"time_zone": "Asia/Tokyo"}, {"isMirrored": "true"}]
)
def test_key_reused_with_another_body_answers_422(user, send_request, changes):
    send_request(user)

    response = send_request(user, **changes)

    assert (response.status_code, response.json()["code"]) == (422, "idempotency_key_reused")


def test_retry_may_spell_the_same_values_differently(user, send_request, captured_at):
    scan_id = send_request(user).json()["id"]

    response = send_request(
        user, captured_at=captured_at.astimezone(ZoneInfo("Asia/Tokyo")), isMirrored="false"
    )

    assert response.json()["id"] == scan_id


def test_request_hash_ignores_trailing_zeros():
    body_type = create_model("Body", budget=Decimal)

    hashes = {compute_request_hash(body_type(budget=budget)) for budget in ("50", "50.00")}

    assert len(hashes) == 1


def test_retry_finds_a_job_that_was_stored_without_a_hash(user, send_request, session_factory):
    scan_id = send_request(user).json()["id"]
    with session_factory.begin() as session:
        session.execute(update(Scan).values(request_hash=None))

    assert send_request(user).json()["id"] == scan_id
