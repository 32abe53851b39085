"""The checks that Google's and Apple's ID tokens share."""

import hashlib
from collections.abc import Mapping
from dataclasses import dataclass
from typing import Any

from stipple.accounts.errors import InvalidIdTokenError

CLOCK_SKEW_SECONDS = 30
PROVIDER_TIMEOUT_SECONDS = 5


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    verified_email: str | None
    refresh_token: str | None = None


def hash_nonce(nonce: str) -> str:
    return hashlib.sha256(nonce.encode()).hexdigest()


def read_identity(claims: Mapping[str, Any], nonce: str) -> VerifiedIdentity:
    """Read the `claims` of a token whose signature, issuer, audience and expiry are verified.

    The token holds only the hash of `nonce`, so an app that intercepts the redirect cannot use it.
    """
    if claims.get("nonce") != hash_nonce(nonce):
        raise InvalidIdTokenError("The ID token's nonce claim is not the hash of nonce.")
    # Apple sends this claim as either a Boolean or a string.
    is_email_verified = claims.get("email_verified") in (True, "true")
    email = claims.get("email")
    return VerifiedIdentity(claims["sub"], email.lower() if email and is_email_verified else None)
