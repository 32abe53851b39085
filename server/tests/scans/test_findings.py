from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from stipple.core.clock import get_current_time
from stipple.scans.models import ScanFindings


@pytest.fixture
def user(create_user):
    return create_user()


@pytest.fixture
def scan_url(user, complete_scan):
    return f"/scans/{complete_scan(user)['id']}"


@pytest.fixture
def count_findings(session_factory):
    def count_rows():
        with session_factory() as session:
            return session.scalar(select(func.count()).select_from(ScanFindings))

    return count_rows


def test_ready_scan_serves_its_marks(user, scan_url):
    [forehead] = user.client.get(f"{scan_url}/findings").json()["zones"]

    assert forehead["marks"] == [{"metric": "breakouts", "x": 0.45, "y": 0.25, "radius": 0.01}]


def test_findings_answer_404_once_the_phone_has_deleted_them(user, scan_url):
    user.client.delete(f"{scan_url}/findings")

    assert user.client.get(f"{scan_url}/findings").status_code == 404


def test_deleting_findings_twice_succeeds(user, scan_url):
    user.client.delete(f"{scan_url}/findings")

    assert user.client.delete(f"{scan_url}/findings").status_code == 204


@pytest.mark.parametrize("suffix", ["/findings", ""])
def test_deletion_removes_the_row(user, scan_url, count_findings, suffix):
    user.client.delete(scan_url + suffix)

    assert count_findings() == 0


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(30, 1), (59, 0)])
def test_unfetched_findings_stay_for_under_an_hour(
    scan_url, runtime, count_findings, age_minutes, expected_count
):
    with time_machine.travel(get_current_time() + timedelta(minutes=age_minutes)):
        runtime.scheduler.run_tasks()

    assert count_findings() == expected_count


def test_an_old_scan_does_not_expire_the_findings_of_a_new_one(
    scan_url, create_user, complete_scan, runtime, count_findings
):
    with time_machine.travel(get_current_time() + timedelta(hours=2)):
        complete_scan(create_user())
        runtime.scheduler.run_tasks()

    assert count_findings() == 1


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_users_findings_answer_404(scan_url, create_user, method):
    assert create_user().client.request(method, f"{scan_url}/findings").status_code == 404


def test_scan_ids_are_those_of_the_user(user, scan_url, create_user, complete_scan):
    complete_scan(create_user())

    assert user.client.get("/scans/ids").json() == [scan_url.removeprefix("/scans/")]
