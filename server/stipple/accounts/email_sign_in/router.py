"""E-mail sign-in routes."""

from http import HTTPStatus

from fastapi import APIRouter

from stipple.accounts.dependencies import ClientAddress, InjectedAccountServices
from stipple.accounts.email_sign_in.service import send_sign_in_code, sign_in_with_code
from stipple.accounts.schemas import EmailSignInRequest, EmailVerification, IssuedSession
from stipple.core.database import DatabaseSession
from stipple.core.schemas import IdempotencyKey

router = APIRouter(prefix="/auth/email")


@router.post("/start", status_code=HTTPStatus.NO_CONTENT)
def start_email_sign_in(
    body: EmailSignInRequest,
    session: DatabaseSession,
    services: InjectedAccountServices,
    client_address: ClientAddress,
) -> None:
    """Sends a link and a code. The answer does not reveal whether the address has an account."""
    send_sign_in_code(session, services, body.email, client_address)


@router.post("/verify")
def verify_email_sign_in(
    body: EmailVerification,
    session: DatabaseSession,
    services: InjectedAccountServices,
    client_address: ClientAddress,
    idempotency_key: IdempotencyKey = None,
) -> IssuedSession:
    """A code works once. A retry with the same Idempotency-Key succeeds until the code expires."""
    return sign_in_with_code(session, services, body, client_address, idempotency_key)
