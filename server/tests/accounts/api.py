"""The sign-in requests that the app sends."""

from urllib.parse import parse_qs, urlsplit

from fastapi.testclient import TestClient

from dev.accounts.identity_provider import build_claims, get_signing_key, sign_id_token

EMAIL = "sam@example.com"
NONCE = "a-nonce-of-this-sign-in"


def start_sign_in(client, email=EMAIL):
    return client.post("/auth/email/start", json={"email": email})


def request_codes(client, email=EMAIL):
    """Return the short code and the link's code."""
    start_sign_in(client, email).raise_for_status()
    message = client.get("/dev/inbox").json()[0]
    return message["code"], parse_qs(urlsplit(message["link"]).fragment)["code"][0]


def verify_code(client, code, email=EMAIL, idempotency_key=None, **fields):
    body = {"email": email, "code": code, "birthYear": 1990, **fields}
    headers = {"Idempotency-Key": str(idempotency_key)} if idempotency_key else {}
    return client.post("/auth/email/verify", json=body, headers=headers)


def sign_in_by_email(client, email=EMAIL):
    short_code, _ = request_codes(client, email)
    return verify_code(client, short_code, email).raise_for_status().json()


def send_id_token(client, provider, id_token, birth_year=1990):
    body = {"provider": provider, "idToken": id_token, "nonce": NONCE, "birthYear": birth_year}
    return client.post("/auth/platform", json={**body, "authorizationCode": "code-from-apple"})


def create_id_token(provider, **claims):
    """A claim whose value is None is left out."""
    all_claims = build_claims(provider, NONCE) | claims
    return sign_id_token(
        {name: value for name, value in all_claims.items() if value is not None}, get_signing_key()
    )


def sign_in_by_platform(client, provider, **claims):
    return send_id_token(client, provider, create_id_token(provider, **claims))


def create_session_client(client, issued_session):
    return TestClient(client.app, headers={"Authorization": f"Bearer {issued_session['token']}"})


def get_error(response):
    return response.status_code, response.json()["code"]
