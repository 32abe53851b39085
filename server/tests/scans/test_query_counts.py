"""Each count includes the one query that authenticates the request."""

from datetime import timedelta

import pytest
from sqlalchemy import event

from stipple.core.clock import get_current_time


@pytest.fixture
def count_queries(engine):
    def count_request_queries(user, path):
        statements = []

        def record_statement(statement, **_):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement, named=True)
        try:
            user.client.get(path).raise_for_status()
        finally:
            event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    return count_request_queries


def test_poll_of_an_unfinished_scan_reads_no_zones(
    create_user, upload_scan, executor, count_queries
):
    user = create_user()

    with executor.defer_jobs():
        scan_id = upload_scan(user).json()["id"]

        assert count_queries(user, f"/scans/{scan_id}") == 2


def test_report_reads_its_zones_and_grids_at_once(create_user, complete_scan, count_queries):
    user = create_user()

    assert count_queries(user, f"/scans/{complete_scan(user)['id']}") == 3


@pytest.mark.parametrize(("path", "expected_count"), [("/scans", 3), ("/progress", 4)])
def test_history_needs_no_query_per_scan(
    create_user, complete_scan, count_queries, path, expected_count
):
    user = create_user("pro")
    for age_days in range(3):
        complete_scan(user, captured_at=get_current_time() - timedelta(days=age_days))

    assert count_queries(user, path) == expected_count
