import pytest

from stipple.photos.errors import PhotoRejectedError, RejectionCode
from tests.billing.allowances import get_allowance, get_remaining
from tests.billing.purchases import PRO_MONTHLY, buy_product, get_error


def test_second_free_scan_of_the_day_is_refused(user, complete_scan, upload_scan):
    complete_scan(user)

    assert get_error(upload_scan(user)) == (402, "quota_exceeded")


def test_unfinished_scan_holds_the_day(user, upload_scan, executor):
    with executor.defer_jobs():
        upload_scan(user)

        assert get_error(upload_scan(user)) == (409, "scan_in_progress")


def test_failed_scan_leaves_the_day_available(user, complete_scan, scan_analyzer):
    scan_analyzer.outcome = PhotoRejectedError(RejectionCode.NO_FACE)

    assert complete_scan(user)["status"] == "failed"
    assert get_remaining(user, "scan") == 1


def test_purchase_lifts_the_daily_limit(user, complete_scan):
    complete_scan(user)

    buy_product(user, PRO_MONTHLY)

    assert complete_scan(user)["status"] == "ready"


@pytest.mark.parametrize(
    ("utc_time", "expected_status"), [("2027-01-10 18:29:59", 402), ("2027-01-10 18:30:00", 202)]
)
def test_free_scan_resets_at_local_midnight(user, upload_scan, clock, utc_time, expected_status):
    upload_scan(user, time_zone="Asia/Kolkata")

    clock.set_time(utc_time)

    assert upload_scan(user, time_zone="Asia/Kolkata").status_code == expected_status


@pytest.mark.parametrize(
    ("time_zone", "utc_time", "expected_reset"),
    [
        pytest.param("America/New_York", "2027-03-14 05:00", "2027-03-15T04:00:00Z", id="23 h"),
        pytest.param("America/New_York", "2027-11-07 04:00", "2027-11-08T05:00:00Z", id="25 h"),
        pytest.param("America/Havana", "2027-03-13 17:00", "2027-03-14T05:00:00Z", id="no 00:00"),
    ],
)
def test_reset_time_follows_daylight_saving(
    create_user, clock, time_zone, utc_time, expected_reset
):
    clock.set_time(utc_time)

    assert get_allowance(create_user(), "scan", time_zone)["resetsAt"] == expected_reset


def test_25_hour_day_has_one_free_scan(create_user, upload_scan, clock):
    clock.set_time("2027-11-07 04:10")
    user = create_user()
    upload_scan(user, time_zone="America/New_York")

    clock.set_time("2027-11-08 04:50")

    assert upload_scan(user, time_zone="America/New_York").status_code == 402
