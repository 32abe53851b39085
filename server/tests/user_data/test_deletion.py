import pytest
from sqlalchemy import select

from stipple.scans.models import Scan
from tests.accounts.api import (
    create_session_client,
    get_error,
    sign_in_by_email,
    sign_in_by_platform,
)
from tests.billing.allowances import get_remaining
from tests.products.api import check_product

DELETION_PATHS = ["/account", "/account/history"]


def test_account_deletion_revokes_every_session(client):
    first_device = create_session_client(client, sign_in_by_email(client))
    second_device = create_session_client(client, sign_in_by_email(client))

    assert first_device.delete("/account").status_code == 204
    assert get_error(first_device.get("/profile")) == (401, "account_deleted")
    assert get_error(second_device.get("/profile")) == (401, "account_deleted")


def test_email_sign_in_after_deletion_starts_with_no_data(client, create_user, complete_scan):
    user = create_user(avoid_ingredients=["Fragrance"])
    email = user.client.get("/profile").json()["email"]
    complete_scan(user)
    user.client.delete("/account")

    issued_session = sign_in_by_email(client, email)

    export = create_session_client(client, issued_session).get("/account/export").json()
    assert issued_session["isOnboarded"] is False
    assert export["account"]["profile"]["avoidIngredients"] == []
    assert (export["scans"], export["billing"]["usage"]) == ([], [])


@pytest.mark.parametrize("provider", ["google", "apple"])
def test_platform_sign_in_after_deletion_creates_a_new_account(client, provider):
    deleted_session = sign_in_by_platform(client, provider).json()
    create_session_client(client, deleted_session).delete("/account")

    assert sign_in_by_platform(client, provider).json()["userId"] != deleted_session["userId"]


@pytest.mark.parametrize("path", DELETION_PATHS)
def test_deletion_removes_a_queued_photo_at_once(
    create_user, upload_scan, executor, photo_store, path
):
    user = create_user()

    with executor.defer_jobs():
        upload_scan(user).raise_for_status()
        user.client.delete(path).raise_for_status()

        assert list(photo_store.list_photos()) == []


@pytest.mark.parametrize("path", DELETION_PATHS)
def test_deletion_during_analysis_discards_the_result(
    create_user, upload_scan, scan_analyzer, photo_store, session_factory, monkeypatch, path
):
    user = create_user()
    analyze_photo = scan_analyzer.analyze_photo

    def delete_then_analyze(*args, **kwargs):
        user.client.delete(path).raise_for_status()
        return analyze_photo(*args, **kwargs)

    monkeypatch.setattr(scan_analyzer, "analyze_photo", delete_then_analyze)

    upload_scan(user).raise_for_status()

    with session_factory() as session:
        assert session.scalars(select(Scan)).all() == []
    assert list(photo_store.list_photos()) == []


def test_history_deletion_refunds_nothing(create_user, complete_scan):
    user = create_user()
    complete_scan(user)
    check_product(user, ingredientsText="Aqua, Glycerin")

    user.client.delete("/account/history").raise_for_status()

    assert (get_remaining(user, "scan"), get_remaining(user, "product_scan")) == (0, 0)


def test_history_deletion_is_visible_to_other_phones(create_user):
    user = create_user()

    user.client.delete("/account/history")

    assert user.client.get("/profile").json()["historyDeletedAt"] is not None
