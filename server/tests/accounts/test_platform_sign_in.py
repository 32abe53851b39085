import time
from dataclasses import replace
from unittest.mock import Mock
from urllib.parse import parse_qsl

import httpx
import jwt
import pytest
from google.auth.exceptions import TransportError

from dev.accounts.identity_provider import (
    CLIENT_ID,
    KEY_ID,
    LocalGoogleTransport,
    LocalJwksClient,
    build_claims,
    generate_signing_key,
    sign_id_token,
)
from tests.accounts.api import (
    EMAIL,
    NONCE,
    create_session_client,
    get_error,
    send_id_token,
    sign_in_by_email,
    sign_in_by_platform,
)

INVALID_TOKEN = (422, "invalid_id_token")
UNAVAILABLE = (503, "provider_unavailable")


@pytest.fixture(params=["google", "apple"])
def provider(request):
    return request.param


def read_last_form(apple_server):
    request = apple_server.call_args.args[0]
    return str(request.url), dict(parse_qsl(request.content.decode()))


def test_valid_token_creates_a_profile(client, provider):
    issued_session = sign_in_by_platform(client, provider, email=EMAIL).json()

    profile = create_session_client(client, issued_session).get("/profile").json()

    assert (profile["email"], profile["isOnboarded"]) == (EMAIL, False)


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"aud": None}, id="no audience"),
        pytest.param({"iss": "https://issuer.example.com"}, id="wrong issuer"),
        pytest.param({"nonce": "0" * 64}, id="wrong nonce"),
        pytest.param({"nonce": NONCE}, id="unhashed nonce"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"iat": 1_600_000_000, "exp": 1_600_000_600}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
    ],
)
def test_token_with_an_invalid_claim_is_refused(client, provider, claims):
    assert get_error(sign_in_by_platform(client, provider, **claims)) == INVALID_TOKEN


def test_token_signed_with_another_key_is_refused(client, provider):
    id_token = sign_id_token(build_claims(provider, NONCE), generate_signing_key())

    assert get_error(send_id_token(client, provider, id_token)) == INVALID_TOKEN


def test_unsigned_token_is_refused(client, provider):
    id_token = jwt.encode(build_claims(provider, NONCE), None, "none", headers={"kid": KEY_ID})

    assert get_error(send_id_token(client, provider, id_token)) == INVALID_TOKEN


@pytest.mark.parametrize(
    "id_token", ["token", "a.b.c", "e30.e30.", pytest.param("eyJhbGciOltdfQ.e30.", id="alg=[]")]
)
def test_malformed_token_is_refused(client, provider, id_token):
    assert get_error(send_id_token(client, provider, id_token)) == INVALID_TOKEN


def test_small_clock_skew_is_tolerated(client, provider):
    assert sign_in_by_platform(client, provider, iat=int(time.time()) + 20).status_code == 200


def test_subject_identifies_the_user_after_an_address_change(client, provider):
    first_session = sign_in_by_platform(client, provider, email="old@example.com").json()
    second_session = sign_in_by_platform(client, provider, email="new@example.com").json()

    assert first_session["userId"] == second_session["userId"]


def test_users_without_an_address_get_separate_accounts(client, provider):
    first_session = sign_in_by_platform(client, provider, sub="first", email=None).json()
    second_session = sign_in_by_platform(client, provider, sub="second", email=None).json()

    assert first_session["userId"] != second_session["userId"]


@pytest.mark.parametrize(
    ("email_verified", "is_linked"),
    [(True, True), ("true", True), (False, False), ("false", False), (None, False)],
)
def test_only_a_verified_address_links_accounts(client, provider, email_verified, is_linked):
    user_id = sign_in_by_email(client)["userId"]

    response = sign_in_by_platform(
        client, provider, email=EMAIL.title(), email_verified=email_verified
    )

    assert (response.json()["userId"] == user_id) is is_linked


def test_unreachable_signing_keys_answer_503(client, provider, monkeypatch):
    jwks_error = jwt.PyJWKClientConnectionError()
    monkeypatch.setattr(LocalGoogleTransport, "__call__", Mock(side_effect=TransportError()))
    monkeypatch.setattr(LocalJwksClient, "fetch_data", Mock(side_effect=jwks_error))

    assert get_error(sign_in_by_platform(client, provider)) == UNAVAILABLE


def test_unconfigured_provider_is_neither_listed_nor_accepted(app, client, account_services):
    app.state.account_services = replace(account_services, google=None)

    assert {item["provider"] for item in client.get("/auth/platform/clients").json()} == {"apple"}
    assert get_error(sign_in_by_platform(client, "google")) == UNAVAILABLE


def test_apple_callback_redirects_to_the_app(client):
    form = {"state": "s 1", "code": "c", "id_token": "t", "user": '{"email":"sam@example.com"}'}

    response = client.post("/auth/apple/callback", data=form, follow_redirects=False)

    assert response.status_code == 303
    assert response.headers["location"] == "stipple://oauthredirect?state=s+1&code=c&id_token=t"


def test_apple_code_is_exchanged_with_a_signed_client_secret(
    client, apple_server, account_services
):
    public_key = account_services.apple.private_key.prepared.public_key()

    sign_in_by_platform(client, "apple")

    url, form = read_last_form(apple_server)
    claims = jwt.decode(
        form["client_secret"],
        jwt.Key.load(public_key, "ES256"),
        ["ES256"],
        audience="https://appleid.apple.com",
    )
    assert (url, form["code"]) == ("https://appleid.apple.com/auth/token", "code-from-apple")
    assert (claims["iss"], claims["sub"]) == (account_services.apple.team_id, CLIENT_ID)


@pytest.mark.parametrize(("status", "expected_error"), [(400, INVALID_TOKEN), (500, UNAVAILABLE)])
def test_failed_code_exchange_refuses_the_sign_in(client, apple_server, status, expected_error):
    apple_server.side_effect = [httpx.Response(status)]

    assert get_error(sign_in_by_platform(client, "apple")) == expected_error


def test_account_deletion_revokes_the_apple_token(client, apple_server):
    issued_session = sign_in_by_platform(client, "apple").json()

    create_session_client(client, issued_session).delete("/account")

    url, form = read_last_form(apple_server)
    assert url == "https://appleid.apple.com/auth/revoke"
    assert form["token"] == "stand-in-refresh-token"


def test_account_is_deleted_while_apple_is_unreachable(client, apple_server):
    session_client = create_session_client(client, sign_in_by_platform(client, "apple").json())
    apple_server.side_effect = httpx.ConnectError("unreachable")

    assert session_client.delete("/account").status_code == 204
    assert session_client.get("/profile").status_code == 401
