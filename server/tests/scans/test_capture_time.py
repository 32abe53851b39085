from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from stipple.accounts.models import Profile

NOW = datetime(2027, 3, 10, 23, 30, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time():
    with time_machine.travel(NOW, tick=False):
        yield


def get_captured_at(scan):
    return datetime.fromisoformat(scan["capturedAt"])


@pytest.mark.parametrize(
    ("time_zone", "expected_day"),
    [("UTC", "2027-03-10"), ("Europe/Paris", "2027-03-11"), ("Asia/Calcutta", "2027-03-11")],
)
def test_scan_day_is_the_local_date(create_user, complete_scan, time_zone, expected_day):
    assert complete_scan(create_user(), time_zone=time_zone)["scanDay"] == expected_day


def test_queued_capture_counts_against_its_capture_day(create_user, complete_scan):
    user = create_user()

    queued_scan = complete_scan(user, captured_at=NOW - timedelta(days=2))
    current_scan = complete_scan(user)

    assert (queued_scan["scanDay"], current_scan["scanDay"]) == ("2027-03-08", "2027-03-10")


def test_capture_is_accepted_for_seven_days(create_user, upload_scan):
    assert upload_scan(create_user(), captured_at=NOW - timedelta(days=7)).status_code == 202


@pytest.mark.parametrize("captured_at", ["2027-03-03T23:29:59Z", "0001-01-01T00:00:00+14:00"])
def test_older_capture_is_refused(create_user, upload_scan, captured_at):
    response = upload_scan(create_user(), capturedAt=captured_at)

    assert (response.status_code, response.json()["code"]) == (422, "capture_expired")


@pytest.mark.parametrize("captured_at", ["2027-03-11T09:00:00Z", "9999-12-31T23:59:59-12:00"])
def test_future_capture_is_clamped_to_now(create_user, complete_scan, captured_at):
    assert get_captured_at(complete_scan(create_user(tier="pro"), capturedAt=captured_at)) == NOW


def test_free_capture_is_clamped_to_account_creation(create_user, complete_scan, session_factory):
    user, created_at = create_user(), NOW - timedelta(hours=1)
    with session_factory.begin() as session:
        session.get(Profile, user.id).created_at = created_at

    scan = complete_scan(user, captured_at=NOW - timedelta(days=3))

    assert get_captured_at(scan) == created_at


def test_backdating_gains_no_second_free_scan(create_user, upload_scan):
    user = create_user()
    upload_scan(user)

    assert upload_scan(user, captured_at=NOW - timedelta(days=1)).status_code == 402


def test_paid_capture_may_precede_the_last_scan(create_user, complete_scan):
    user = create_user(tier="pro")
    complete_scan(user)

    assert complete_scan(user, captured_at=NOW - timedelta(days=1))["scanDay"] == "2027-03-09"
