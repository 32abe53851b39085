from dataclasses import asdict
from datetime import UTC, date, datetime, timedelta

import pytest
from sqlalchemy import delete

from stipple.core.jobs import JobStatus
from stipple.domain.measurements import HiddenReason, Scores, ShapeEvidence
from stipple.domain.skin import PoreShape, Zone
from stipple.progress import service
from stipple.progress.service import load_rolling_profile
from stipple.scans.models import Scan, ZoneResult


@pytest.fixture
def user(create_user):
    return create_user("pro")


@pytest.fixture
def add_scan(session_factory, user):
    """Stores a scan on a day of 2027 in which every zone has `oil`, or is hidden for None."""

    def insert_scan(day, oil=50, *, hour=9, shape=PoreShape.ROUND, zone_fields=None, **scan_fields):
        captured_at = datetime(2027, 1, 1, hour, tzinfo=UTC) + timedelta(days=day - 1)
        values = asdict(Scores(1, oil, 3, 4, 5, 6)) | {"pore_shape": shape} | (zone_fields or {})
        if oil is None:
            values = {"hidden_reason": HiddenReason.HAIR}
        scan = Scan(
            user_id=user.id,
            captured_at=captured_at,
            scan_day=captured_at.date(),
            **{"status": JobStatus.READY, "analyzer_version": "2"} | scan_fields,
        )
        if scan.status is JobStatus.READY:
            scan.zone_results = [ZoneResult(zone=zone, grid_rows=[], **values) for zone in Zone]
        with session_factory.begin() as session:
            session.add(scan)

    return insert_scan


def get_progress(user, **query):
    return user.client.get("/progress", params=query).raise_for_status().json()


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
        "uncertainty": None,
    }


def test_scan_day_has_the_uncertainty_of_each_score(user, add_scan):
    add_scan(1, zone_fields={"uncertainty": {"pore_size": 7}})

    uncertainty = get_progress(user)["scanDays"][0]["zones"][0]["uncertainty"]

    assert (uncertainty["poreSize"], uncertainty["oil"]) == (7, None)


def test_scan_day_has_the_conditions_of_its_photo(user, add_scan):
    add_scan(1, has_limited_detail=True)
    add_scan(2, is_flash_used=True)

    scan_days = get_progress(user)["scanDays"]

    assert [day["hasLimitedDetail"] for day in scan_days] == [True, False]
    assert [day["isFlashUsed"] for day in scan_days] == [False, True]


@pytest.mark.parametrize(
    ("query", "expected_count", "has_earlier_days"),
    [({}, 13, True), ({"range": "year"}, 15, True), ({"range": "all"}, 16, False)],
)
def test_range_ends_on_the_latest_scan_day(user, add_scan, query, expected_count, has_earlier_days):
    for age_days in (*range(12), 91, 92, 365, 366):
        add_scan(400 - age_days)

    progress = get_progress(user, **query)

    assert len(progress["scanDays"]) == expected_count
    assert progress["hasEarlierDays"] is has_earlier_days


def test_full_range_still_reports_earlier_days(user, add_scan):
    for day in range(1, 94):
        add_scan(day)

    assert get_progress(user)["hasEarlierDays"]


def test_monthly_scans_are_served_beyond_the_range(user, add_scan):
    for month in range(14):
        add_scan(1 + 30 * month)

    assert len(get_progress(user)["scanDays"]) == 12


def test_unknown_range_is_refused(user):
    assert user.client.get("/progress?range=decade").status_code == 422


def test_profile_uses_only_the_latest_analyzer_version(user, add_scan):
    add_scan(1, oil=90, analyzer_version="1")
    add_scan(2, oil=30)

    progress = get_progress(user)

    assert (progress["rollingProfile"][0]["oil"], progress["profileDayCount"]) == (30, 1)


def test_profile_for_plans_uses_only_the_latest_analyzer_version(user, add_scan, session_factory):
    add_scan(1, oil=90, analyzer_version="1")
    add_scan(2, oil=30)

    with session_factory() as session:
        assert load_rolling_profile(session, user.id)[0].scores.oil == 30


def test_row_without_a_metric_stays_out_of_its_average(user, add_scan):
    add_scan(1, zone_fields={"blackheads": None})
    add_scan(2, zone_fields={"blackheads": 40})

    assert get_profile_zone(user)["blackheads"] == 40


def test_metric_that_no_row_has_is_null(user, add_scan):
    add_scan(1, zone_fields={"blackheads": None})

    assert get_profile_zone(user)["blackheads"] is None


@pytest.mark.parametrize(("day_count", "expected_shape"), [(1, None), (7, "elongated")])
def test_weak_shape_evidence_is_pooled(user, add_scan, day_count, expected_shape):
    evidence = ShapeEvidence(elongation=0.13, taper=0, standard_error=0.08)
    for day in range(1, day_count + 1):
        add_scan(day, shape=None, zone_fields={"shape_evidence": evidence})

    assert get_profile_zone(user)["poreShape"] == expected_shape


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


def test_profile_without_evidence_takes_the_most_frequent_shape(user, add_scan):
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


@pytest.mark.parametrize(("first_deleted_day", "expected_oils"), [(2, [10]), (1, [])])
def test_scans_deleted_during_the_request_are_omitted(
    user, add_scan, session_factory, monkeypatch, first_deleted_day, expected_oils
):
    add_scan(1, oil=10)
    add_scan(2, oil=90)
    load_daily_scans = service.load_daily_scans

    def load_and_delete_scans(*arguments):
        scans = load_daily_scans(*arguments)
        with session_factory.begin() as session:
            session.execute(delete(Scan).where(Scan.scan_day >= date(2027, 1, first_deleted_day)))
        return scans

    monkeypatch.setattr(service, "load_daily_scans", load_and_delete_scans)
    progress = get_progress(user)

    assert [day["zones"][0]["oil"] for day in progress["scanDays"]] == expected_oils
    assert [zone["oil"] for zone in progress["rollingProfile"][:1]] == expected_oils
