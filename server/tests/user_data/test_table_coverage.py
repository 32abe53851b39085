"""Fails when a table is added without being exported and deleted."""

from uuid import uuid4

import pytest
from sqlalchemy import func, select

from stipple.ai_guidance.models import AiGuidance
from stipple.core.database import Base
from stipple.core.jobs import JobStatus
from stipple.products.models import PendingLabelPhoto
from tests.accounts.api import sign_in_by_platform, start_sign_in
from tests.plans.api import create_plan
from tests.products.api import check_product

EXPORTED_ROWS_BY_TABLE = {
    "profiles": lambda export: [export["account"]["profile"]],
    "platform_identities": lambda export: export["account"]["platformIdentities"],
    "user_sessions": lambda export: export["account"]["sessions"],
    "subscriptions": lambda export: export["billing"]["subscriptions"],
    "quota_reservations": lambda export: export["billing"]["usage"],
    "scans": lambda export: export["scans"],
    "zone_results": lambda export: [zone for scan in export["scans"] for zone in scan["zones"]],
    "ai_guidance": lambda export: export["aiGuidance"],
    "product_reports": lambda export: export["productReports"],
    "plans": lambda export: export["plans"],
}
# Rows that live for minutes: deleted with the account, but not exported.
TRANSIENT_TABLES = {
    "email_challenges",
    "pending_label_photos",
    "scan_findings",
    "discarded_uploads",
}
# Rows that name no user and must outlive the account.
ANONYMOUS_TABLES = {
    "rate_limit_counters",
    "app_store_notifications",
    "account_tombstones",
    "retained_usage",
}
ACCOUNT_TABLES = {
    "profiles",
    "platform_identities",
    "user_sessions",
    "email_challenges",
    "subscriptions",
    "quota_reservations",
    "discarded_uploads",
}


def count_user_rows(session_factory):
    with session_factory() as session:
        return {
            name: session.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
            if name not in ANONYMOUS_TABLES
        }


def list_populated_tables(session_factory):
    return {name for name, row_count in count_user_rows(session_factory).items() if row_count}


@pytest.fixture
def create_populated_user(client, create_user, complete_scan, session_factory):
    """Create a user who has a row in every table."""

    def populate_user():
        user = create_user(tier="max")
        email = user.client.get("/profile").json()["email"]
        sign_in_by_platform(client, "apple", sub=str(user.id), email=email).raise_for_status()
        start_sign_in(client, email).raise_for_status()
        scan = complete_scan(user)
        user.client.delete(f"/scans/uploads/{uuid4()}").raise_for_status()
        report = check_product(user, ingredientsText="Aqua, Glycerin")
        create_plan(user)
        with session_factory.begin() as session:
            session.add(AiGuidance(user_id=user.id, scan_id=scan["id"], status=JobStatus.READY))
            session.add(PendingLabelPhoto(report_id=report["id"], content=b"photo"))
        return user

    return populate_user


def test_populated_user_has_a_row_in_every_table(create_populated_user, session_factory):
    create_populated_user()

    assert list_populated_tables(session_factory) == set(Base.metadata.tables) - ANONYMOUS_TABLES


def test_export_holds_every_row_of_the_user_and_no_other(create_populated_user, session_factory):
    user = create_populated_user()
    row_counts = count_user_rows(session_factory)
    create_populated_user()

    export = user.client.get("/account/export").json()

    assert {name: len(get_rows(export)) for name, get_rows in EXPORTED_ROWS_BY_TABLE.items()} == {
        name: row_count for name, row_count in row_counts.items() if name not in TRANSIENT_TABLES
    }


def test_export_holds_no_refresh_token(create_populated_user):
    response = create_populated_user().client.get("/account/export").raise_for_status()

    assert "refresh-token" not in response.text


def test_account_deletion_empties_every_table(create_populated_user, session_factory):
    create_populated_user().client.delete("/account")

    assert list_populated_tables(session_factory) == set()


def test_account_deletion_keeps_the_rows_of_other_users(create_populated_user, session_factory):
    create_populated_user()
    expected_row_counts = count_user_rows(session_factory)

    create_populated_user().client.delete("/account")

    assert count_user_rows(session_factory) == expected_row_counts


def test_history_deletion_keeps_only_the_account(create_populated_user, session_factory):
    create_populated_user().client.delete("/account/history")

    assert list_populated_tables(session_factory) == ACCOUNT_TABLES
