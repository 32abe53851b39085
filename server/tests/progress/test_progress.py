from datetime import UTC, datetime

import pytest

from stipple.analysis.types import ScanAnalysis
from stipple.core.jobs import JobStatus
from stipple.domain.measurements import HiddenReason, Scores, ZoneMeasurement
from stipple.domain.skin import PoreShape, Zone
from stipple.progress.schemas import Progress
from stipple.scans.models import Scan


@pytest.fixture
def user(create_user):
    return create_user("pro")


@pytest.fixture
def add_scan(session_factory, user):
    """Stores a scan on a day of January in which every zone has `oil`, or is hidden for None."""

    def insert_scan(
        day, oil=50, *, hour=9, shape=PoreShape.ROUND, status=JobStatus.READY, resolution=10
    ):
        captured_at = datetime(2027, 1, day, hour, tzinfo=UTC)
        zones = tuple(
            ZoneMeasurement(zone, hidden_reason=HiddenReason.HAIR)
            if oil is None
            else ZoneMeasurement(zone, scores=Scores(1, oil, 3, 4, 5, 6), pore_shape=shape)
            for zone in Zone
        )
        scan = Scan(
            user_id=user.id, status=status, captured_at=captured_at, scan_day=captured_at.date()
        )
        if status is JobStatus.READY:
            scan.record_analysis(ScanAnalysis("1", 90, resolution, zones))
        with session_factory.begin() as session:
            session.add(scan)

    return insert_scan


def get_progress(user):
    return user.client.get("/progress").raise_for_status().json()


def get_profile_zone(user):
    return get_progress(user)["rollingProfile"][0]


def test_progress_is_empty_before_the_first_scan(user):
    progress = get_progress(user)

    assert (progress["scanDays"], progress["rollingProfile"]) == ([], [])


def test_scan_days_are_listed_oldest_first(user, add_scan):
    for day in (9, 2, 5):
        add_scan(day)

    scan_days = [day["scanDay"] for day in get_progress(user)["scanDays"]]

    assert scan_days == ["2027-01-02", "2027-01-05", "2027-01-09"]


def test_scan_day_has_every_score_of_a_zone(user, add_scan):
    add_scan(1, oil=2)

    assert get_progress(user)["scanDays"][0]["zones"][0] == {
        "zone": "forehead",
        "poreSize": 1,
        "oil": 2,
        "redness": 3,
        "darkSpots": 4,
        "breakouts": 5,
        "blackheads": 6,
    }


def test_low_resolution_scan_is_marked_as_limited_detail(user, add_scan):
    add_scan(1, resolution=5.9)
    add_scan(2, resolution=6)

    assert [day["hasLimitedDetail"] for day in get_progress(user)["scanDays"]] == [True, False]


@pytest.mark.parametrize("resolution", [5.9, 6])
def test_scan_day_and_its_report_agree_on_limited_detail(user, add_scan, resolution):
    add_scan(1, resolution=resolution)
    scan_day = get_progress(user)["scanDays"][0]

    report = user.client.get(f"/scans/{scan_day['scanId']}").json()

    assert scan_day["hasLimitedDetail"] == report["hasLimitedDetail"]


def test_only_the_last_capture_of_a_day_counts(user, add_scan):
    add_scan(1, oil=30, hour=20)
    add_scan(1, oil=90, hour=8)

    assert get_profile_zone(user)["oil"] == 30


def test_profile_averages_scan_days_across_gaps(user, add_scan):
    add_scan(1, oil=20)
    add_scan(30, oil=61)

    assert get_profile_zone(user)["oil"] == 41


def test_profile_uses_only_the_latest_seven_scan_days(user, add_scan):
    for day, oil in enumerate([100, 80, 10, 10, 10, 10, 10, 10], start=1):
        add_scan(day, oil)

    assert get_profile_zone(user)["oil"] == 20


def test_failed_scan_does_not_replace_the_ready_scan_of_its_day(user, add_scan):
    add_scan(1, oil=30, hour=8)
    add_scan(1, hour=20, status=JobStatus.FAILED)

    assert get_profile_zone(user)["oil"] == 30


def test_hidden_zone_stays_out_of_the_average(user, add_scan):
    add_scan(1, oil=60)
    add_scan(2, oil=None)

    assert get_profile_zone(user)["oil"] == 60


def test_zone_that_was_always_hidden_has_no_score(user, add_scan):
    add_scan(1, oil=None)

    assert get_profile_zone(user)["oil"] is None


def test_profile_takes_the_most_frequent_shape(user, add_scan):
    shapes = [PoreShape.TEARDROP, PoreShape.TEARDROP, PoreShape.ROUND, None, None, None]
    for day, shape in enumerate(shapes, start=1):
        add_scan(day, shape=shape)

    assert get_profile_zone(user)["poreShape"] == "teardrop"


def test_pore_type_is_recomputed_from_the_mean_oil(user, add_scan):
    for day, oil in enumerate([80, 55, 55], start=1):
        add_scan(day, oil)

    assert get_profile_zone(user)["poreType"] == "oil_prone"


def test_progress_omits_the_scans_of_another_user(create_user, add_scan):
    add_scan(1)

    assert get_progress(create_user())["scanDays"] == []


def test_response_has_exactly_the_fields_of_its_schema(user, add_scan):
    add_scan(1)

    body = get_progress(user)

    assert Progress.model_validate(body).model_dump(mode="json", by_alias=True) == body
