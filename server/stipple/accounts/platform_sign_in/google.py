"""Verifies Google ID tokens."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import partial

from google.auth.exceptions import GoogleAuthError, TransportError
from google.auth.transport import Request
from google.oauth2.id_token import verify_oauth2_token

from stipple.accounts.errors import InvalidIdTokenError, ProviderUnavailableError
from stipple.accounts.platform_sign_in.claims import (
    CLOCK_SKEW_SECONDS,
    PROVIDER_TIMEOUT_SECONDS,
    VerifiedIdentity,
    read_identity,
)
from stipple.accounts.schemas import OperatingSystem, PlatformCredential


@dataclass(frozen=True)
class GoogleSignIn:
    client_ids: Mapping[OperatingSystem, str]
    transport: Request
    redirect_uri: str = "app.stipple:/oauthredirect"
    """Google requires the scheme to be the app's application id."""

    def verify_credential(self, credential: PlatformCredential) -> VerifiedIdentity:
        try:
            claims = verify_oauth2_token(  # type: ignore[no-untyped-call]
                credential.id_token,
                partial(self.transport, timeout=PROVIDER_TIMEOUT_SECONDS),
                audience=list(self.client_ids.values()),
                clock_skew_in_seconds=CLOCK_SKEW_SECONDS,
            )
        except TransportError as error:
            raise ProviderUnavailableError("Google's signing keys are unreachable.") from error
        except (GoogleAuthError, ValueError) as error:
            raise InvalidIdTokenError("The Google ID token is invalid.") from error
        return read_identity(claims, credential.nonce)
