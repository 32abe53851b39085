from datetime import timedelta
from uuid import UUID

import pytest
import time_machine
from sqlalchemy import delete, select

from stipple.accounts.models import Profile, UserSession
from stipple.accounts.sessions import create_session_token
from tests.accounts.api import create_session_client, get_error, sign_in_by_email

UNAUTHORIZED = (401, "unauthorized")


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer not-a-token"}])
def test_request_without_a_valid_token_is_refused(client, headers):
    assert get_error(client.get("/profile", headers=headers)) == UNAUTHORIZED


def test_token_signed_with_another_secret_is_refused(client, create_user, session_factory):
    user = create_user()
    with session_factory.begin() as session:
        token = create_session_token(session, user.id, "another-secret-of-at-least-32-characters")

    assert (
        get_error(create_session_client(client, {"token": token}).get("/profile")) == UNAUTHORIZED
    )


def test_sign_out_revokes_only_that_session(client):
    first_device = create_session_client(client, sign_in_by_email(client))
    second_device = create_session_client(client, sign_in_by_email(client))

    first_device.delete("/auth/session").raise_for_status()

    assert get_error(first_device.get("/profile")) == UNAUTHORIZED
    assert second_device.get("/profile").status_code == 200


def test_missing_profile_is_not_reported_as_deleted(create_user, session_factory):
    user = create_user()
    with session_factory.begin() as session:
        session.execute(delete(Profile))

    assert get_error(user.client.get("/profile")) == UNAUTHORIZED


def test_tombstone_is_deleted_once_every_session_has_expired(create_user, runtime):
    user = create_user()
    user.client.delete("/account").raise_for_status()

    with time_machine.travel(timedelta(days=61)):
        runtime.scheduler.run_tasks()

    assert get_error(user.client.get("/profile")) == UNAUTHORIZED


def test_unused_session_expires_after_60_days(create_user):
    user = create_user()

    with time_machine.travel(timedelta(days=60)):
        assert get_error(user.client.get("/profile")) == UNAUTHORIZED


@pytest.mark.parametrize(
    "path", ["/profile", pytest.param(f"/scans/{UUID(int=0)}", id="missing scan")]
)
def test_use_renews_a_session(create_user, path):
    user = create_user()
    with time_machine.travel(timedelta(days=59)):
        user.client.get(path)

    with time_machine.travel(timedelta(days=118)):
        assert user.client.get("/profile").status_code == 200


def test_expired_session_is_deleted(create_user, runtime, session_factory):
    create_user()

    with time_machine.travel(timedelta(days=61)):
        runtime.scheduler.run_tasks()

    with session_factory() as session:
        assert session.scalars(select(UserSession)).all() == []
