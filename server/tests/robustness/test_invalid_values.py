"""Values that PostgreSQL or UTF-8 cannot hold, which generated requests rarely contain."""

import json
from urllib.parse import quote_from_bytes

import pytest

from tests.accounts.api import EMAIL, NONCE
from tests.plans.api import DEFAULT_REQUEST

INVALID_TEXTS = [pytest.param("Aqua\0", id="NUL"), pytest.param("Aqua\ud800", id="lone surrogate")]
INVALID_NUMBERS = [float("nan"), float("inf"), 1e308, pytest.param(10**400, id="10**400")]

VERIFICATION = {"email": EMAIL, "code": "123456", "birthYear": 1990}
CREDENTIAL = {"provider": "apple", "idToken": "a.b.c", "nonce": NONCE, "birthYear": 1990}
VALID_BODIES = {
    "POST /auth/email/verify": VERIFICATION,
    "POST /auth/platform": CREDENTIAL,
    "POST /purchases": {"store": "app_store", "receipt": "a.b.c"},
    "POST /plans": DEFAULT_REQUEST,
    "PUT /product-reports/{report_id}/identity": {"productName": "Serum"},
}


@pytest.fixture
def send_json(user, owned_ids):
    """Encodes the body itself, because the HTTP client refuses NaN and lone surrogates."""

    def send_fields(route, **fields):
        method, path = route.format(**owned_ids).split()
        content = json.dumps(VALID_BODIES.get(route, {}) | fields)
        headers = {"Content-Type": "application/json"}
        return user.client.request(method, path, content=content, headers=headers)

    return send_fields


def encode_text(text):
    return text.encode(errors="surrogatepass")


def assert_field_is_refused(response, field):
    assert response.status_code == 422
    assert field in response.json()["message"]


@pytest.mark.parametrize("text", INVALID_TEXTS)
@pytest.mark.parametrize(
    ("route", "field"),
    [
        ("POST /auth/email/start", "email"),
        ("POST /auth/email/verify", "code"),
        ("POST /auth/platform", "authorizationCode"),
        ("POST /purchases", "receipt"),
        ("POST /app-store/notifications", "signedPayload"),
        ("PUT /product-reports/{report_id}/ingredients", "ingredientsText"),
        ("PUT /product-reports/{report_id}/identity", "brand"),
    ],
)
def test_invalid_text_in_json_is_refused(send_json, route, field, text):
    assert_field_is_refused(send_json(route, **{field: text}), field)


@pytest.mark.parametrize("text", INVALID_TEXTS)
@pytest.mark.parametrize("field", ["avoid", "productTypes"])
def test_invalid_text_in_a_json_list_is_refused(send_json, field, text):
    assert_field_is_refused(send_json("POST /plans", **{field: [text]}), field)


@pytest.mark.parametrize("number", INVALID_NUMBERS)
@pytest.mark.parametrize(
    ("route", "field"),
    [
        ("POST /plans", "budget"),
        ("PATCH /profile", "budgetMonthly"),
        ("POST /auth/email/verify", "birthYear"),
    ],
)
def test_invalid_number_in_json_is_refused(send_json, route, field, number):
    assert_field_is_refused(send_json(route, **{field: number}), field)


@pytest.mark.parametrize("number", INVALID_NUMBERS)
def test_invalid_number_in_a_query_is_refused(user, number):
    assert_field_is_refused(user.client.get("/scans", params={"offset": number}), "offset")


@pytest.mark.parametrize("text", INVALID_TEXTS)
def test_search_query_ignores_invalid_characters(user, owned_ids, text):
    response = user.client.get(f"/product-reports?search={quote_from_bytes(encode_text(text))}")

    assert [report["id"] for report in response.json()["items"]] == [owned_ids["report_id"]]


@pytest.mark.parametrize("text", INVALID_TEXTS)
def test_invalid_text_in_the_scan_form_is_refused(user, upload_scan, text):
    assert_field_is_refused(upload_scan(user, time_zone=encode_text(text)), "timeZone")


def test_lone_surrogate_in_the_product_form_is_decoded_as_latin_1(user):
    name = encode_text("Serum\ud800")
    parts = {"productName": (None, name), "ingredientsText": (None, "Aqua")}

    response = user.client.post("/product-reports", files=parts)

    assert response.json()["productName"] == name.decode("latin-1")


@pytest.mark.parametrize("text", INVALID_TEXTS)
@pytest.mark.parametrize(
    ("method", "path", "header"),
    [("GET", "/entitlement", "Time-Zone"), ("POST", "/plans", "Idempotency-Key")],
)
def test_invalid_text_in_a_header_is_refused(user, method, path, header, text):
    response = user.client.request(
        method, path, json=DEFAULT_REQUEST, headers={header: encode_text(text)}
    )

    assert_field_is_refused(response, header)


@pytest.mark.parametrize("text", INVALID_TEXTS)
def test_invalid_text_as_a_token_is_unauthorized(client, text):
    response = client.get("/profile", headers={"Authorization": encode_text(f"Bearer {text}")})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("captured_at", "expected_status"),
    [("9999-12-31T23:59:59-23:59", 202), ("0001-01-01T00:00:00+23:59", 422)],
)
def test_capture_time_that_overflows_in_utc_is_clamped_or_refused(
    user, upload_scan, captured_at, expected_status
):
    assert upload_scan(user, capturedAt=captured_at).status_code == expected_status
