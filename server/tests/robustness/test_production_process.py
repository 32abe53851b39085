"""`python -m stipple` on loopback."""

import subprocess

import pytest
from sqlalchemy import text

from dev.processes import (
    TIMEOUT_SECONDS,
    find_free_port,
    run_module,
    upload_scan,
    wait_for_job,
)
from dev.production import create_deployment
from dev.scans.sample_face import render_framed_sample
from stipple.core.body_limit import IDLE_TIMEOUT_SECONDS
from stipple.core.database import create_database_engine
from stipple.core.job_leases import RELEASED_LEASE_ID

pytestmark = pytest.mark.xdist_group("production")


@pytest.fixture(scope="module")
def deployment():
    with create_deployment() as deployment:
        yield deployment


def list_unfinished_leases(deployment):
    with create_database_engine(deployment.environment["DATABASE_URL"]).connect() as connection:
        return set(connection.scalars(text("SELECT lease_id FROM scans WHERE status != 'ready'")))


def run_until_exit(environment):
    arguments = ["stipple", "--port", str(find_free_port()), "--workers", "2"]
    with run_module(arguments, environment, stdout=subprocess.DEVNULL) as process:
        return process.wait(TIMEOUT_SECONDS)


def test_next_process_finishes_the_scans_that_sigterm_released(deployment):
    photo = render_framed_sample(0)
    with deployment.start_process("--workers", "2", SCAN_WORKER_COUNT="1") as api:
        client, _ = api.sign_in()
        scan_ids = [upload_scan(client, photo).json()["id"] for _ in range(20)]
        api.process.terminate()
        api.process.wait(TIMEOUT_SECONDS)
    assert list_unfinished_leases(deployment) == {RELEASED_LEASE_ID}

    with deployment.start_process(DATABASE_POOL_SIZE="3") as api:
        client.base_url = api.url
        statuses = {wait_for_job(client, f"/scans/{scan_id}")["status"] for scan_id in scan_ids}

    assert statuses == {"ready"}


def test_stalled_upload_does_not_block_shutdown(deployment):
    with deployment.start_process() as api, api.stall_upload():
        api.process.terminate()

        assert api.process.wait(IDLE_TIMEOUT_SECONDS / 2) is not None


def test_invalid_setting_is_reported_once_with_a_failing_exit_code(deployment, capfd):
    exit_code = run_until_exit({**deployment.environment, "SESSION_SECRET": "short"})

    assert exit_code != 0
    assert capfd.readouterr().err.count("SESSION_SECRET") == 1


def test_worker_that_cannot_start_ends_the_server_with_a_failing_exit_code(deployment, capfd):
    exit_code = run_until_exit({**deployment.environment, "PHOTO_DIRECTORY": f"{__file__}/photos"})

    assert exit_code != 0
    assert 1 <= capfd.readouterr().err.count("NotADirectoryError") <= 2


def test_missing_library_ends_the_server_with_a_failing_exit_code(deployment, tmp_path):
    (tmp_path / "onnxruntime.py").write_text("raise ImportError")

    assert run_until_exit({**deployment.environment, "PYTHONPATH": str(tmp_path)}) != 0
