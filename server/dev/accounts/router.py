"""Routes of the mail and platform sign-in stand-ins."""

import secrets

from fastapi import APIRouter

from dev.accounts.identity_provider import build_claims, get_signing_key, sign_id_token
from dev.accounts.mailer import InboxMailer, InboxMessage
from stipple.accounts.dependencies import InjectedAccountServices
from stipple.accounts.models import Provider
from stipple.accounts.schemas import PlatformCredential

router = APIRouter()


@router.get("/inbox")
def list_inbox_messages(services: InjectedAccountServices) -> list[InboxMessage]:
    """Empty while a real SMTP server delivers the mail."""
    return list(services.mailer.messages) if isinstance(services.mailer, InboxMailer) else []


@router.post("/platform-credentials/{provider}")
def create_platform_credential(provider: Provider) -> PlatformCredential:
    """Returns what the provider's sign-in page would, for its one @example.com user."""
    nonce = secrets.token_hex()
    return PlatformCredential(
        provider=provider,
        id_token=sign_id_token(build_claims(provider, nonce), get_signing_key()),
        nonce=nonce,
        authorization_code="stand-in-code",
    )
