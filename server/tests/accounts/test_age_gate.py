import pytest

from stipple.core.clock import get_current_time
from tests.accounts.api import (
    create_id_token,
    create_session_client,
    get_error,
    request_codes,
    send_id_token,
    sign_in_by_email,
    verify_code,
)


@pytest.mark.parametrize(
    ("years_ago", "has_turned_18", "expected_status"),
    [(19, False, 200), (18, True, 200), (18, False, 403), (17, True, 403), (-1, True, 403)],
)
def test_only_adults_sign_in(client, years_ago, has_turned_18, expected_status):
    short_code, _ = request_codes(client)
    birth_year = get_current_time().year - years_ago

    response = verify_code(client, short_code, birthYear=birth_year, hasTurned18=has_turned_18)

    assert response.status_code == expected_status


def test_platform_sign_in_checks_the_age_too(client):
    birth_year = get_current_time().year - 17

    response = send_id_token(client, "google", create_id_token("google"), birth_year)

    assert get_error(response) == (403, "underage")


def test_existing_account_signs_in_without_a_birth_year(client):
    user_id = sign_in_by_email(client)["userId"]
    short_code, _ = request_codes(client)

    assert verify_code(client, short_code, birthYear=None).json()["userId"] == user_id


def test_new_address_needs_a_birth_year_and_keeps_its_code(client):
    short_code, _ = request_codes(client)

    refusal = verify_code(client, short_code, birthYear=None)
    issued_session = verify_code(client, short_code, birthYear=1985).json()

    assert get_error(refusal) == (422, "birth_year_required")
    assert create_session_client(client, issued_session).get("/profile").json()["birthYear"] == 1985


def test_new_platform_identity_needs_a_birth_year(client):
    response = send_id_token(client, "google", create_id_token("google"), birth_year=None)

    assert get_error(response) == (422, "birth_year_required")
