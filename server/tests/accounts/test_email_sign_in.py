from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import select

from stipple.accounts.email_sign_in.challenges import MAX_FAILED_ATTEMPTS
from stipple.accounts.email_sign_in.service import (
    ATTEMPTS_PER_CLIENT,
    DAILY_SENDS_PER_RECIPIENT,
    SENDS_PER_CLIENT,
    SENDS_PER_RECIPIENT,
)
from stipple.accounts.errors import EmailRefusedError, MailUnavailableError
from stipple.accounts.models import EmailChallenge
from tests.accounts.api import (
    EMAIL,
    create_session_client,
    get_error,
    request_codes,
    sign_in_by_email,
    start_sign_in,
    verify_code,
)

INVALID_CODE = (422, "invalid_code")
RATE_LIMITED = (429, "rate_limited")


def send_wrong_codes(client, attempt_count):
    for _ in range(attempt_count):
        verify_code(client, "wrong")


def test_first_sign_in_creates_a_profile_with_consents_off(client):
    profile = create_session_client(client, sign_in_by_email(client)).get("/profile").json()

    assert (profile["email"], profile["birthYear"], profile["isOnboarded"]) == (EMAIL, 1990, False)
    assert (profile["consentAiGuidance"], profile["consentDeepResearch"]) == (False, False)


@pytest.mark.parametrize(
    "typed_email",
    [
        EMAIL,
        " Sam@EXAMPLE.com ",
        "Sam <sam@example.com>",
        "\u202asam@example.com\u202c",
        "\ufeff sam\u200b@example.com\u200e",
    ],
)
def test_every_spelling_of_an_address_reaches_one_account(client, typed_email):
    assert sign_in_by_email(client)["userId"] == sign_in_by_email(client, typed_email)["userId"]


def test_sign_in_reaches_the_account_of_a_test_login(client):
    user_id = client.post("/dev/sessions", json={"email": EMAIL}).json()["userId"]

    issued_session = sign_in_by_email(client)

    assert (issued_session["userId"], issued_session["isOnboarded"]) == (user_id, True)


@pytest.mark.parametrize(
    "email",
    [
        "",
        "sam",
        "sam@example",
        "=?utf-8?q?kim?=@example.com",
        "sam@example.com, kim@example.com",
        "sam@example.com\nBcc: kim@example.com",
        f"{'s' * 400}@example.com",
    ],
)
def test_malformed_address_gets_no_mail(client, mailer, email):
    assert get_error(start_sign_in(client, email)) == (422, "invalid_request")
    assert not mailer.messages


def test_code_may_contain_spaces(client):
    short_code, _ = request_codes(client)

    assert verify_code(client, f" {short_code[:3]} {short_code[3:]} ").status_code == 200


def test_using_the_link_consumes_both_codes(client):
    short_code, link_code = request_codes(client)
    verify_code(client, link_code).raise_for_status()

    assert get_error(verify_code(client, link_code)) == INVALID_CODE
    assert get_error(verify_code(client, short_code)) == INVALID_CODE


def test_retry_with_the_same_idempotency_key_signs_in(client):
    short_code, _ = request_codes(client)
    key = uuid4()
    first_session = verify_code(client, short_code, idempotency_key=key).json()

    retry = verify_code(client, short_code, idempotency_key=key)

    assert retry.json()["userId"] == first_session["userId"]


@pytest.mark.parametrize("has_key", [False, True])
def test_used_code_is_refused_without_its_idempotency_key(client, has_key):
    short_code, _ = request_codes(client)
    verify_code(client, short_code, idempotency_key=uuid4())

    response = verify_code(client, short_code, idempotency_key=uuid4() if has_key else None)

    assert get_error(response) == INVALID_CODE


def test_idempotency_key_does_not_replace_the_code(client):
    short_code, _ = request_codes(client)
    key = uuid4()
    verify_code(client, short_code, idempotency_key=key)

    assert get_error(verify_code(client, "wrong", idempotency_key=key)) == INVALID_CODE


def test_concurrent_requests_use_a_code_once(client):
    short_code, _ = request_codes(client)

    with ThreadPoolExecutor(6) as pool:
        statuses = list(pool.map(lambda _: verify_code(client, short_code).status_code, range(6)))

    assert sorted(statuses) == [200, 422, 422, 422, 422, 422]


def test_code_works_only_for_its_recipient(client):
    _, link_code = request_codes(client, "kim@example.com")
    request_codes(client, EMAIL)

    assert get_error(verify_code(client, link_code, EMAIL)) == INVALID_CODE


def test_earlier_code_survives_a_resend(client):
    earlier_code, _ = request_codes(client)
    request_codes(client)

    assert verify_code(client, earlier_code).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(9, 200), (10, 422)])
def test_code_expires_after_ten_minutes(client, age_minutes, expected_status):
    _, link_code = request_codes(client)

    with time_machine.travel(timedelta(minutes=age_minutes)):
        assert verify_code(client, link_code).status_code == expected_status


def test_expired_challenge_is_deleted(client, runtime, session_factory):
    request_codes(client)

    with time_machine.travel(timedelta(minutes=11)):
        runtime.scheduler.run_tasks()

    with session_factory() as session:
        assert session.scalars(select(EmailChallenge)).all() == []


def test_challenge_stores_no_code_or_address(client, session_factory):
    codes = request_codes(client)

    with session_factory() as session:
        row = session.execute(select(EmailChallenge.__table__)).one()

    assert set(row).isdisjoint({EMAIL, *codes})


def test_last_allowed_attempt_succeeds(client):
    short_code, _ = request_codes(client)
    send_wrong_codes(client, MAX_FAILED_ATTEMPTS - 1)

    assert verify_code(client, short_code).status_code == 200


def test_failed_attempts_lock_the_short_code(client):
    short_code, _ = request_codes(client)
    send_wrong_codes(client, MAX_FAILED_ATTEMPTS)

    assert get_error(verify_code(client, short_code)) == (429, "too_many_attempts")


def test_failed_attempts_do_not_lock_the_link(client):
    _, link_code = request_codes(client)
    send_wrong_codes(client, MAX_FAILED_ATTEMPTS)

    assert verify_code(client, link_code).status_code == 200


def test_new_code_works_after_a_lockout(client):
    request_codes(client)
    send_wrong_codes(client, MAX_FAILED_ATTEMPTS)
    short_code, _ = request_codes(client)

    assert verify_code(client, short_code).status_code == 200


def test_attempts_are_limited_per_client(client):
    send_wrong_codes(client, ATTEMPTS_PER_CLIENT.max_requests)

    assert get_error(verify_code(client, "wrong", "kim@example.com")) == RATE_LIMITED


def test_sends_are_limited_per_recipient(client, mailer):
    for _ in range(SENDS_PER_RECIPIENT.max_requests):
        start_sign_in(client)

    assert get_error(start_sign_in(client, EMAIL.upper())) == RATE_LIMITED
    assert len(mailer.messages) == SENDS_PER_RECIPIENT.max_requests


def test_sends_are_limited_per_recipient_and_day(client):
    with time_machine.travel(timedelta()) as clock:
        for _ in range(DAILY_SENDS_PER_RECIPIENT.max_requests):
            start_sign_in(client).raise_for_status()
            clock.shift(SENDS_PER_RECIPIENT.window)

        assert get_error(start_sign_in(client)) == RATE_LIMITED


@pytest.mark.parametrize("error_type", [EmailRefusedError, MailUnavailableError])
def test_failed_deliveries_do_not_count_against_the_recipient(client, mailer, error_type):
    with patch.object(mailer, "send_message", side_effect=error_type("Not delivered.")):
        for _ in range(DAILY_SENDS_PER_RECIPIENT.max_requests):
            start_sign_in(client)

    assert start_sign_in(client).status_code == 204


def test_failed_delivery_leaves_no_code_to_guess(client, mailer, session_factory):
    with patch.object(mailer, "send_message", side_effect=MailUnavailableError("Not delivered.")):
        start_sign_in(client)

    with session_factory() as session:
        assert session.scalars(select(EmailChallenge)).all() == []


def test_sends_are_limited_per_client(client):
    for index in range(SENDS_PER_CLIENT.max_requests):
        start_sign_in(client, f"user{index}@example.com")

    assert get_error(start_sign_in(client)) == RATE_LIMITED


def test_link_keeps_its_parameters_out_of_access_logs(client, mailer):
    start_sign_in(client)

    assert mailer.messages[0].link.startswith("https://api.stipple.test/auth/email/link#")


def test_landing_page_links_to_the_app_and_consumes_nothing(client, mailer):
    _, link_code = request_codes(client)

    assert 'href="stipple://email-link"' in client.get(mailer.messages[0].link).text
    assert verify_code(client, link_code).status_code == 200


def test_inbox_sends_a_real_address_code_to_the_terminal(client, capsys):
    start_sign_in(client, "sam@example.com.au")

    assert client.get("/dev/inbox").json() == []
    assert "Sign-in code: " in capsys.readouterr().out
