"""Platform sign-in routes."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from urllib.parse import urlencode

from fastapi import APIRouter, Form
from fastapi.responses import RedirectResponse
from pydantic import BaseModel, ConfigDict

from stipple.accounts.age import require_adult
from stipple.accounts.dependencies import ClientAddress, InjectedAccountServices
from stipple.accounts.errors import ProviderUnavailableError
from stipple.accounts.models import Provider
from stipple.accounts.platform_sign_in.apple import APPLE_CALLBACK_PATH
from stipple.accounts.platform_sign_in.identities import link_identity
from stipple.accounts.schemas import IssuedSession, PlatformClient, PlatformSignInRequest
from stipple.accounts.sessions import issue_session
from stipple.core.database import DatabaseSession
from stipple.core.rate_limits import RateLimit, enforce_rate_limit

ATTEMPTS_PER_CLIENT = RateLimit("platform_attempts_per_client", 60, timedelta(minutes=10))

router = APIRouter()


class AppleCallbackForm(BaseModel):
    model_config = ConfigDict(str_max_length=8192)

    state: str | None = None
    code: str | None = None
    id_token: str | None = None
    error: str | None = None


@router.get("/auth/platform/clients")
def list_platform_clients(services: InjectedAccountServices) -> list[PlatformClient]:
    """Lists the configured OAuth clients. The app shows a button for each."""
    return [
        PlatformClient(
            provider=provider,
            operating_system=operating_system,
            client_id=client_id,
            redirect_uri=verifier.redirect_uri,
        )
        for provider in Provider
        if (verifier := services.find_verifier(provider))
        for operating_system, client_id in verifier.client_ids.items()
    ]


@router.post("/auth/platform")
def verify_platform_sign_in(
    body: PlatformSignInRequest,
    session: DatabaseSession,
    services: InjectedAccountServices,
    client_address: ClientAddress,
) -> IssuedSession:
    enforce_rate_limit(session, ATTEMPTS_PER_CLIENT, client_address)
    require_adult(body)
    verifier = services.find_verifier(body.provider)
    if verifier is None:
        raise ProviderUnavailableError(f"Provider {body.provider} is not configured.")
    identity = verifier.verify_credential(body)
    profile = link_identity(session, body.provider, identity, body.birth_year)
    return issue_session(session, profile, services.session_secret)


@router.post(APPLE_CALLBACK_PATH, include_in_schema=False)
def forward_apple_callback(
    form: Annotated[AppleCallbackForm, Form()], services: InjectedAccountServices
) -> RedirectResponse:
    """Apple posts its answer to an HTTPS address, and an app can only receive a redirect."""
    query = urlencode(form.model_dump(exclude_none=True))
    return RedirectResponse(f"{services.app_url}oauthredirect?{query}", HTTPStatus.SEE_OTHER)
