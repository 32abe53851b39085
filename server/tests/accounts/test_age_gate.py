import pytest

from stipple.core.clock import get_current_time
from tests.accounts.api import (
    create_id_token,
    get_error,
    request_codes,
    send_id_token,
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
