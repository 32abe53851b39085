"""Verifies Apple ID tokens, and revokes an account's authorization."""

from dataclasses import dataclass, replace
from datetime import timedelta

import httpx
import jwt
import structlog

from stipple.accounts.errors import InvalidIdTokenError, ProviderUnavailableError
from stipple.accounts.platform_sign_in.claims import (
    CLOCK_SKEW_SECONDS,
    VerifiedIdentity,
    read_identity,
)
from stipple.accounts.schemas import OperatingSystem, PlatformCredential
from stipple.core.clock import get_current_time
from stipple.core.errors import DomainError

APPLE_URL = "https://appleid.apple.com"
APPLE_KEYS_URL = f"{APPLE_URL}/auth/keys"
APPLE_CALLBACK_PATH = "/auth/apple/callback"
CLIENT_SECRET_ALGORITHM = "ES256"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)

logger = structlog.get_logger()


@dataclass(frozen=True)
class AppleSignIn:
    services_id: str
    team_id: str
    key_id: str
    private_key: jwt.Key
    redirect_uri: str
    jwks_client: jwt.PyJWKClient
    http_client: httpx.Client

    @property
    def client_ids(self) -> dict[OperatingSystem, str]:
        return dict.fromkeys(OperatingSystem, self.services_id)

    def verify_credential(self, credential: PlatformCredential) -> VerifiedIdentity:
        identity = read_identity(self._decode_id_token(credential.id_token), credential.nonce)
        response = self._post_form(
            "/auth/token",
            grant_type="authorization_code",
            code=credential.authorization_code,
            redirect_uri=self.redirect_uri,
        )
        return replace(identity, refresh_token=response.json()["refresh_token"])

    def revoke_token(self, refresh_token: str) -> None:
        """Log a failure instead of raising it, because Apple must not block account deletion."""
        try:
            self._post_form("/auth/revoke", token=refresh_token, token_type_hint="refresh_token")
        except DomainError as error:
            logger.warning("apple_token_not_revoked", cause=str(error))

    def _decode_id_token(self, id_token: str) -> dict[str, object]:
        try:
            return jwt.decode(
                id_token,
                self.jwks_client.get_signing_key_from_jwt(id_token),
                algorithms=["RS256"],
                audience=self.services_id,
                issuer=APPLE_URL,
                leeway=CLOCK_SKEW_SECONDS,
                options={"require": ["exp", "sub"]},
            )
        except jwt.PyJWKClientConnectionError as error:
            raise ProviderUnavailableError("Apple's signing keys are unreachable.") from error
        except jwt.PyJWTError as error:
            raise InvalidIdTokenError("The Apple ID token is invalid.") from error

    def _post_form(self, path: str, **fields: str) -> httpx.Response:
        client_fields = {"client_id": self.services_id, "client_secret": self._sign_client_secret()}
        try:
            response = self.http_client.post(APPLE_URL + path, data=client_fields | fields)
            if response.status_code == httpx.codes.BAD_REQUEST:
                raise InvalidIdTokenError(f"Apple refused the request to {path}.")
            return response.raise_for_status()
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"Apple's {path} is unavailable.") from error

    def _sign_client_secret(self) -> str:
        now = get_current_time()
        claims = {
            "iss": self.team_id,
            "sub": self.services_id,
            "aud": APPLE_URL,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(
            claims, self.private_key, CLIENT_SECRET_ALGORITHM, headers={"kid": self.key_id}
        )
