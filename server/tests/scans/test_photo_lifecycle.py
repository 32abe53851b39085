import errno
from datetime import timedelta
from pathlib import Path
from stat import S_IMODE
from unittest.mock import patch

import pytest
import time_machine

from stipple.core.clock import get_current_time
from stipple.photos.errors import PhotoRejectedError, RejectionCode
from stipple.scans.photo_store import DirectoryPhotoStore
from stipple.scans.service import delete_user_scans


@pytest.fixture
def photo_directory(tmp_path):
    return tmp_path / "photos"


@pytest.fixture
def photo_store(photo_directory):
    return DirectoryPhotoStore(photo_directory)


def simulate_full_disk():
    """Return a context in which a write fails after its first byte."""

    def write_first_byte(path, data):
        with path.open("wb") as file:
            file.write(data[:1])
        raise OSError(errno.ENOSPC, "No space left on device")

    return patch.object(Path, "write_bytes", write_first_byte)


def list_file_names(directory):
    return [path.name for path in directory.iterdir()]


def run_tasks_after(runtime, delay):
    with time_machine.travel(get_current_time() + delay):
        runtime.scheduler.run_tasks()


def test_photo_is_absent_once_the_scan_is_ready(
    create_user, upload_scan, executor, photo_directory
):
    user = create_user()
    with executor.defer_jobs():
        queued_scan = upload_scan(user).json()
        assert list_file_names(photo_directory) == [queued_scan["photoPath"]]

    scan = user.client.get(f"/scans/{queued_scan['id']}").json()

    assert (scan["status"], scan["photoPath"]) == ("ready", None)
    assert list_file_names(photo_directory) == []


@pytest.mark.parametrize("error", [PhotoRejectedError(RejectionCode.NO_FACE), RuntimeError()])
def test_photo_is_absent_once_the_scan_fails(
    create_user, complete_scan, scan_analyzer, photo_directory, error
):
    scan_analyzer.outcome = error

    scan = complete_scan(create_user())

    assert (scan["status"], scan["photoPath"]) == ("failed", None)
    assert list_file_names(photo_directory) == []


def test_refused_upload_stores_no_photo(create_user, upload_scan, photo_directory):
    user = create_user()
    upload_scan(user)

    assert upload_scan(user).status_code == 402
    assert list_file_names(photo_directory) == []


def test_deleting_an_unfinished_scan_deletes_its_photo(
    create_user, upload_scan, executor, photo_directory
):
    user = create_user()

    with executor.defer_jobs():
        user.client.delete(f"/scans/{upload_scan(user).json()['id']}")
        assert list_file_names(photo_directory) == []


def test_deleting_history_deletes_only_that_users_photos(
    create_user, upload_scan, executor, session_factory, photo_store, photo_directory
):
    user = create_user()

    with executor.defer_jobs():
        upload_scan(user)
        other_scan = upload_scan(create_user()).json()
        with session_factory.begin() as session:
            delete_user_scans(session, user.id, photo_store)
        assert list_file_names(photo_directory) == [other_scan["photoPath"]]


def test_orphan_of_a_killed_upload_is_deleted(app, runtime, photo_store, photo_directory):
    photo_store.save_photo("orphan.photo", b"photo")

    run_tasks_after(runtime, timedelta(minutes=2))

    assert list_file_names(photo_directory) == []


def test_photo_of_an_uncommitted_upload_is_kept(app, runtime, photo_store, photo_directory):
    photo_store.save_photo("uncommitted.photo", b"photo")

    runtime.scheduler.run_tasks()

    assert list_file_names(photo_directory) == ["uncommitted.photo"]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(30, 1), (59, 0)])
def test_stalled_scan_keeps_its_photo_for_under_an_hour(
    create_user, upload_scan, executor, runtime, photo_directory, age_minutes, expected_count
):
    with executor.defer_jobs():
        upload_scan(create_user())
        run_tasks_after(runtime, timedelta(minutes=age_minutes))
        assert len(list_file_names(photo_directory)) == expected_count


def test_scan_without_its_photo_fails_as_interrupted(
    create_user, upload_scan, executor, photo_store
):
    user = create_user()
    with executor.defer_jobs():
        scan = upload_scan(user).json()
        photo_store.delete_photo(scan["photoPath"])

    assert user.client.get(f"/scans/{scan['id']}").json()["errorCode"] == "interrupted"


def test_cleanup_ignores_other_files(app, runtime, photo_directory):
    (photo_directory / "notes.txt").touch()

    run_tasks_after(runtime, timedelta(hours=2))

    assert list_file_names(photo_directory) == ["notes.txt"]


def test_only_the_owner_can_read_a_photo(photo_store, photo_directory):
    photo_store.save_photo("face.photo", b"photo")

    assert S_IMODE((photo_directory / "face.photo").stat().st_mode) == 0o600


def test_full_disk_answers_503_and_leaves_no_partial_file(
    create_user, upload_scan, photo_directory
):
    with simulate_full_disk():
        response = upload_scan(create_user())

    assert (response.status_code, response.headers["Retry-After"]) == (503, "30")
    assert list_file_names(photo_directory) == []


def test_full_disk_uses_no_quota(create_user, upload_scan, complete_scan):
    user = create_user()
    with simulate_full_disk():
        upload_scan(user)

    assert complete_scan(user)["status"] == "ready"
