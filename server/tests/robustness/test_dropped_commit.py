"""The connection drops between the deletion of a scan's photo and the end of its transaction."""

import pytest
from sqlalchemy import text
from structlog.testing import capture_logs

from dev.databases import connect_to_server
from tests.billing.allowances import get_remaining


@pytest.fixture(params=["before_commit", "after_commit"])
def dropped_backend_ids(request, engine, database_url, photo_store, monkeypatch):
    backend_ids = []
    commit, delete_photo = engine.dialect.do_commit, photo_store.delete_photo

    def drop_connection(connection):
        monkeypatch.undo()
        if request.param == "after_commit":
            commit(connection)
        backend_ids.append(connection.driver_connection.info.backend_pid)
        with connect_to_server(database_url) as server:
            server.execute(text("SELECT pg_terminate_backend(:id, 5000)"), {"id": backend_ids[0]})
        connection.execute("COMMIT")

    def delete_photo_and_drop_the_next_commit(photo_path):
        delete_photo(photo_path)
        monkeypatch.setattr(engine.dialect, "do_commit", drop_connection)

    monkeypatch.setattr(photo_store, "delete_photo", delete_photo_and_drop_the_next_commit)
    return backend_ids


def test_result_is_stored_once_and_the_photo_is_absent(
    create_user, complete_scan, photo_store, dropped_backend_ids
):
    user = create_user("free")

    scan = complete_scan(user)

    assert len(dropped_backend_ids) == 1
    assert (scan["status"], len(scan["zones"]), get_remaining(user, "scan")) == ("ready", 5, 0)
    assert list(photo_store.list_photos()) == []


def test_outcome_is_logged_as_ready(create_user, complete_scan, dropped_backend_ids):
    with capture_logs() as logs:
        complete_scan(create_user())

    assert [line["outcome"] for line in logs if line["event"] == "job_ended"] == ["ready"]
