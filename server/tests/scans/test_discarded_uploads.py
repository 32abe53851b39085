from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, text

from dev.processes import wait_until
from stipple.accounts.models import Profile
from stipple.core.clock import get_current_time
from stipple.scans import discards
from stipple.scans.models import Scan
from tests.billing.allowances import get_remaining

IS_BLOCKING_QUERY = text(
    "SELECT EXISTS (SELECT FROM pg_locks WHERE pg_backend_pid() = ANY (pg_blocking_pids(pid)))"
)


@pytest.fixture
def upload_and_discard(upload_scan):
    def send_requests(user):
        key = uuid4()
        upload_scan(user, idempotency_key=key).raise_for_status()
        user.client.delete(f"/scans/uploads/{key}").raise_for_status()

    return send_requests


def test_discarding_a_ready_scan_deletes_and_refunds_it(create_user, upload_and_discard):
    user = create_user("free")

    upload_and_discard(user)

    assert (user.client.get("/scans").json()["items"], get_remaining(user, "scan")) == ([], 1)


def test_second_ready_scan_of_a_day_is_not_refunded(create_user, upload_and_discard):
    user = create_user("free")
    upload_and_discard(user)

    upload_and_discard(user)

    assert get_remaining(user, "scan") == 0


def test_discarding_an_unfinished_scan_uses_no_refund(create_user, upload_and_discard, executor):
    user = create_user("free")
    with executor.defer_jobs():
        upload_and_discard(user)

    upload_and_discard(user)

    assert get_remaining(user, "scan") == 1


def test_key_of_another_user_discards_nothing(create_user, upload_scan):
    owner, key = create_user(), uuid4()
    upload_scan(owner, idempotency_key=key)

    response = create_user().client.delete(f"/scans/uploads/{key}")

    assert (response.status_code, len(owner.client.get("/scans").json()["items"])) == (204, 1)


def test_upload_that_arrives_after_its_discard_creates_no_scan(create_user, upload_scan):
    user, key = create_user("free"), uuid4()
    user.client.delete(f"/scans/uploads/{key}").raise_for_status()

    response = upload_scan(user, idempotency_key=key)

    assert (response.status_code, response.json()["code"]) == (422, "upload_discarded")
    assert (user.client.get("/scans/ids").json(), get_remaining(user, "scan")) == ([], 1)


def test_discard_refuses_no_upload_of_another_user(create_user, upload_scan):
    key = uuid4()
    create_user().client.delete(f"/scans/uploads/{key}").raise_for_status()

    assert upload_scan(create_user(), idempotency_key=key).status_code == 202


def test_repeated_discard_succeeds(create_user):
    user, key = create_user(), uuid4()
    user.client.delete(f"/scans/uploads/{key}")

    assert user.client.delete(f"/scans/uploads/{key}").status_code == 204


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 422), (61, 202)])
def test_discarded_key_is_kept_for_an_hour(
    create_user, upload_scan, runtime, time_machine, age_minutes, expected_status
):
    user, key = create_user(), uuid4()
    user.client.delete(f"/scans/uploads/{key}")
    time_machine.move_to(get_current_time() + timedelta(minutes=age_minutes))

    runtime.scheduler.run_tasks()

    assert upload_scan(user, idempotency_key=key).status_code == expected_status


def test_discards_are_rate_limited(create_user, monkeypatch):
    monkeypatch.setattr(discards, "DISCARD_LIMIT", replace(discards.DISCARD_LIMIT, max_requests=1))
    user = create_user()

    statuses = [user.client.delete(f"/scans/uploads/{uuid4()}").status_code for _ in range(2)]

    assert statuses == [204, 429]


@pytest.mark.parametrize(
    ("last_deleted_model", "expected_status"),
    [(Scan, 204), (Profile, 409)],
    ids=["history", "account"],
)
def test_discard_waits_for_a_concurrent_deletion(
    create_user, upload_scan, session_factory, last_deleted_model, expected_status
):
    user, key = create_user(), uuid4()
    upload_scan(user, idempotency_key=key).raise_for_status()

    with ThreadPoolExecutor(1) as pool, session_factory.begin() as session:
        session.execute(delete(Scan))
        discard = pool.submit(user.client.delete, f"/scans/uploads/{key}")
        wait_until(lambda: session.scalar(IS_BLOCKING_QUERY))
        session.execute(delete(last_deleted_model))

    assert discard.result().status_code == expected_status
