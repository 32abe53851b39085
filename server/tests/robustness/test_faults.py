"""Real API processes on loopback that share one database and one photo directory."""

import resource
import sys
from contextlib import ExitStack

import pytest
from sqlalchemy import text

from dev.databases import connect_to_server, create_temporary_database
from dev.processes import find_free_port, start_api_process, upload_scan, wait_for_job
from dev.scans.sample_face import render_framed_sample
from stipple.core.database import create_database_engine, parse_database_url

SPOOL_THRESHOLD_BYTES = 1024 * 1024

pytestmark = pytest.mark.xdist_group("faults")


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
def photo_directory(tmp_path_factory):
    return tmp_path_factory.mktemp("photos")


@pytest.fixture(scope="module")
def start_api(database_url, photo_directory):
    environment = {
        "PHOTO_DIRECTORY": str(photo_directory),
        "SCAN_WORKER_COUNT": "1",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(find_free_port()),
        "MAIL_FROM": "stipple@example.com",
    }
    with ExitStack() as stack:
        yield lambda: stack.enter_context(start_api_process(database_url, **environment))


@pytest.fixture(scope="module")
def api(start_api):
    return start_api()


def upload_photo(client, photo=None):
    return upload_scan(client, photo or render_framed_sample(0))


def start_free_scans(api, user_count=4):
    """Returns a client and a scan path per user. With one worker, the last scans are queued."""
    clients = [api.sign_in("free")[0] for _ in range(user_count)]
    return [(client, f"/scans/{upload_photo(client).json()['id']}") for client in clients]


def get_remaining_scans(client):
    allowances = client.get("/entitlement").json()["allowances"]
    return next(item["remaining"] for item in allowances if item["resource"] == "scan")


def expire_leases(database_url):
    """Saves waiting for the lease duration. Returns the number of unfinished scans."""
    with create_database_engine(database_url).begin() as connection:
        query = "UPDATE scans SET lease_expires_at = now() WHERE status IN ('queued', 'analysing')"
        return connection.execute(text(query)).rowcount


def collect_outcomes(scans):
    return {
        (wait_for_job(client, path)["status"], get_remaining_scans(client))
        for client, path in scans
    }


def test_second_process_finishes_the_scans_of_a_killed_process(
    api, start_api, database_url, photo_directory
):
    killed_api = start_api()
    scans = start_free_scans(killed_api)

    killed_api.process.kill()
    killed_api.process.wait()
    assert expire_leases(database_url) > 0
    for client, _ in scans:
        client.base_url = api.url

    assert collect_outcomes(scans) == {("ready", 0)}
    assert list(photo_directory.iterdir()) == []


def test_scans_finish_after_the_database_drops_every_connection(api, database_url, photo_directory):
    scans = start_free_scans(api)

    with connect_to_server(database_url) as connection:
        connection.execute(
            text("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = :name"),
            {"name": parse_database_url(database_url).database},
        )

    assert collect_outcomes(scans) == {("ready", 0)}
    assert list(photo_directory.iterdir()) == []


@pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")
@pytest.mark.parametrize("byte_count", [SPOOL_THRESHOLD_BYTES // 2, SPOOL_THRESHOLD_BYTES * 2])
def test_failed_disk_write_refuses_the_upload_and_keeps_nothing(api, photo_directory, byte_count):
    client, _ = api.sign_in("free")
    file_size_limit = (SPOOL_THRESHOLD_BYTES // 4, resource.RLIM_INFINITY)

    original_limit = resource.prlimit(api.process.pid, resource.RLIMIT_FSIZE, file_size_limit)
    response = upload_photo(client, bytes(byte_count))
    resource.prlimit(api.process.pid, resource.RLIMIT_FSIZE, original_limit)

    assert (response.status_code, get_remaining_scans(client)) == (503, 1)
    assert list(photo_directory.iterdir()) == []


def test_sign_in_answers_503_while_smtp_is_stopped(api):
    client, _ = api.sign_in()

    response = client.post("/auth/email/start", json={"email": "someone@example.com"})

    assert response.status_code == 503


def test_truncated_photo_fails_and_returns_the_quota(api):
    client, _ = api.sign_in("free")

    scan_id = upload_photo(client, render_framed_sample(0)[:20_000]).json()["id"]

    assert collect_outcomes([(client, f"/scans/{scan_id}")]) == {("failed", 1)}
