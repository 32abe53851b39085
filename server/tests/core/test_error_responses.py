import pytest

from stipple.accounts.dependencies import get_current_profile
from stipple.accounts.models import Profile
from stipple.core.body_limit import MAX_TEXT_BODY_BYTES
from stipple.core.clock import get_current_time
from stipple.core.database import create_database_engine, create_session_factory

JSON_HEADERS = {"Content-Type": "application/json"}
OVERSIZED_BODY = b" " * (MAX_TEXT_BODY_BYTES + 1)


def test_unavailable_database_answers_503_with_retry_after(app, create_user, database_url):
    user = create_user()
    engine = create_database_engine(database_url.replace("stipple_test_", "stipple_absent_"))
    app.state.session_factory = create_session_factory(engine)

    response = user.client.get("/scans")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


def test_unknown_path_has_the_shared_error_body(client):
    assert client.get("/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("is_chunked", [False, True])
def test_oversized_body_is_refused(client, is_chunked):
    content = iter([OVERSIZED_BODY]) if is_chunked else OVERSIZED_BODY

    response = client.post("/dev/sessions", content=content, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


def test_nul_character_is_refused_with_the_field_name(client):
    body = {"email": "free@example.com", "avoidIngredients": ["a\0b"]}

    response = client.post("/dev/sessions", json=body)

    assert "avoidIngredients" in response.json()["message"]


def test_write_that_loses_a_race_with_account_deletion_answers_409(app, create_user, upload_scan):
    user = create_user()
    user.client.delete("/account")
    stale_profile = Profile(id=user.id, created_at=get_current_time())
    app.dependency_overrides[get_current_profile] = lambda: stale_profile

    assert upload_scan(user).status_code == 409
