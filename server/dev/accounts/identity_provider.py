"""A stand-in for Google's and Apple's servers. The real verifiers check its tokens."""

import json
from datetime import timedelta
from functools import cache
from http import HTTPStatus
from types import SimpleNamespace

import httpx
import jwt
from cryptography.hazmat.primitives.asymmetric import ec, rsa
from cryptography.hazmat.primitives.serialization import Encoding, PublicFormat
from google.auth.transport import Request
from jwt.algorithms import RSAAlgorithm

from stipple.accounts.models import Provider
from stipple.accounts.platform_sign_in.apple import (
    APPLE_CALLBACK_PATH,
    APPLE_KEYS_URL,
    APPLE_URL,
    CLIENT_SECRET_ALGORITHM,
    AppleSignIn,
)
from stipple.accounts.platform_sign_in.claims import hash_nonce
from stipple.accounts.platform_sign_in.google import GoogleSignIn
from stipple.accounts.schemas import OperatingSystem
from stipple.core.clock import get_current_time

CLIENT_ID = "stand-in"
KEY_ID = "stand-in-key"
ISSUERS = {Provider.APPLE: APPLE_URL, Provider.GOOGLE: "https://accounts.google.com"}


def generate_signing_key() -> rsa.RSAPrivateKey:
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


get_signing_key = cache(generate_signing_key)


def build_claims(provider: Provider, nonce: str) -> dict[str, object]:
    now = get_current_time()
    return {
        "iss": ISSUERS[provider],
        "aud": CLIENT_ID,
        "sub": f"{provider}-user",
        "email": f"{provider}@example.com",
        "email_verified": True,
        "nonce": hash_nonce(nonce),
        "iat": now,
        "exp": now + timedelta(minutes=10),
    }


def sign_id_token(claims: dict[str, object], signing_key: rsa.RSAPrivateKey) -> str:
    return jwt.encode(claims, jwt.Key.load(signing_key, "RS256"), "RS256", headers={"kid": KEY_ID})


class LocalGoogleTransport(Request):
    def __call__(self, *_args: object, **_kwargs: object) -> SimpleNamespace:
        public_key = get_signing_key().public_key()
        pem = public_key.public_bytes(Encoding.PEM, PublicFormat.SubjectPublicKeyInfo).decode()
        return SimpleNamespace(status=HTTPStatus.OK, data=json.dumps({KEY_ID: pem}).encode())


class LocalJwksClient(jwt.PyJWKClient):
    def fetch_data(self) -> dict[str, object]:
        jwk = RSAAlgorithm.to_jwk(get_signing_key().public_key(), as_dict=True)
        return {"keys": [{**jwk, "kid": KEY_ID, "alg": "RS256", "use": "sig"}]}


def handle_apple_request(_: httpx.Request) -> httpx.Response:
    return httpx.Response(HTTPStatus.OK, json={"refresh_token": "stand-in-refresh-token"})


def create_local_google_sign_in() -> GoogleSignIn:
    return GoogleSignIn(dict.fromkeys(OperatingSystem, CLIENT_ID), LocalGoogleTransport())


def create_local_apple_sign_in(public_url: str) -> AppleSignIn:
    return AppleSignIn(
        services_id=CLIENT_ID,
        team_id="stand-in-team",
        key_id=KEY_ID,
        private_key=jwt.Key.load(ec.generate_private_key(ec.SECP256R1()), CLIENT_SECRET_ALGORITHM),
        redirect_uri=public_url + APPLE_CALLBACK_PATH,
        jwks_client=LocalJwksClient(APPLE_KEYS_URL),
        http_client=httpx.Client(transport=httpx.MockTransport(handle_apple_request)),
    )
