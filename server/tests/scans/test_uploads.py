import io

import pytest
import time_machine
from PIL import Image

from stipple.core.clock import get_current_time
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.photos.limits import MAX_PHOTO_BYTES
from stipple.scans.rate_limits import FAILED_SCAN_WINDOW, MAX_FAILED_SCANS
from stipple.scans.wiring import MAX_PENDING_SCANS_PER_WORKER


def get_error(response):
    return response.status_code, response.json()["code"]


def test_upload_answers_202_with_a_queued_scan(create_user, upload_scan):
    response = upload_scan(create_user())

    assert response.status_code == 202
    assert (response.json()["status"], response.json()["zones"]) == ("queued", [])


def test_rejected_photo_fails_with_its_reason_and_score(create_user, complete_scan, scan_analyzer):
    scan_analyzer.outcome = PhotoRejectedError(RejectionCode.BLUR, quality_score=55)

    scan = complete_scan(create_user())

    assert (scan["status"], scan["errorCode"], scan["qualityScore"]) == ("failed", "blur", 55)


def test_mirror_flag_reaches_the_analyzer(create_user, upload_scan, scan_analyzer):
    user = create_user(tier="pro")

    upload_scan(user)
    upload_scan(user, isMirrored="true")

    assert scan_analyzer.mirror_flags == [False, True]


def test_second_free_scan_of_a_day_answers_402(create_user, upload_scan):
    user = create_user()
    upload_scan(user)

    assert get_error(upload_scan(user)) == (402, "quota_exceeded")


def test_free_scan_during_an_unfinished_one_answers_409(create_user, upload_scan, executor):
    user = create_user()

    with executor.defer_jobs():
        upload_scan(user)
        assert get_error(upload_scan(user)) == (409, "scan_in_progress")


def test_failed_scan_uses_no_quota(create_user, upload_scan, scan_analyzer):
    user = create_user()
    scan_analyzer.outcome = PhotoRejectedError(RejectionCode.NO_FACE)
    upload_scan(user)

    assert upload_scan(user).status_code == 202


def test_failed_scans_are_rate_limited_for_one_window(create_user, upload_scan, scan_analyzer):
    user = create_user()
    scan_analyzer.outcome = PhotoRejectedError(RejectionCode.NO_FACE)
    for _ in range(MAX_FAILED_SCANS):
        upload_scan(user).raise_for_status()

    assert get_error(upload_scan(user)) == (429, "rate_limited")
    with time_machine.travel(get_current_time() + FAILED_SCAN_WINDOW):
        assert upload_scan(user).status_code == 202


def test_failed_scans_limit_no_other_user(create_user, upload_scan, scan_analyzer):
    user = create_user()
    scan_analyzer.outcome = PhotoRejectedError(RejectionCode.NO_FACE)
    for _ in range(MAX_FAILED_SCANS):
        upload_scan(user).raise_for_status()

    assert upload_scan(create_user()).status_code == 202


def test_one_user_cannot_fill_the_queue(create_user, upload_scan, executor):
    user = create_user(tier="pro")

    with executor.defer_jobs():
        for _ in range(MAX_PENDING_SCANS_PER_WORKER):
            upload_scan(user)
        responses = upload_scan(user), upload_scan(create_user())

    assert [response.status_code for response in responses] == [503, 202]


def test_full_queue_answers_503_with_retry_after(create_user, upload_scan, executor):
    users = [create_user(tier="pro"), create_user(tier="pro")]

    with executor.defer_jobs():
        for user in users * (MAX_PENDING_SCANS_PER_WORKER // len(users)):
            upload_scan(user).raise_for_status()
        response = upload_scan(create_user())

    assert response.status_code == 503
    assert int(response.headers["Retry-After"]) > 0


def test_photo_over_25_mb_is_refused(create_user, upload_scan):
    response = upload_scan(create_user(), photo=bytes(MAX_PHOTO_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")


def test_oversized_photo_is_refused_before_the_quota_check(create_user, upload_scan):
    user = create_user()
    upload_scan(user)

    response = upload_scan(user, photo=bytes(MAX_PHOTO_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")


def test_photo_over_64_megapixels_is_refused_by_its_header(create_user, upload_scan):
    file = io.BytesIO()
    Image.new("1", (9000, 8000)).save(file, "PNG")

    response = upload_scan(create_user(), photo=file.getvalue()[:100])

    assert get_error(response) == (413, "too_many_pixels")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("timeZone", "Mars/Olympus"),
        ("capturedAt", "yesterday"),
        ("capturedAt", "2027-01-09T10:00:00"),
        ("isMirrored", "perhaps"),
    ],
)
def test_invalid_field_is_named(create_user, upload_scan, field, value):
    response = upload_scan(create_user(), **{field: value})

    assert response.status_code == 422
    assert field in response.json()["message"]
