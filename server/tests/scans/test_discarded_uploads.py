from uuid import uuid4

import pytest

from tests.billing.allowances import get_remaining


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
