"""E-mail sign-in routes."""

from datetime import timedelta
from http import HTTPStatus

from fastapi import APIRouter

from stipple.accounts.age import require_adult
from stipple.accounts.dependencies import ClientAddress, InjectedAccountServices
from stipple.accounts.email_sign_in.challenges import (
    compute_keyed_hash,
    consume_code,
    create_challenge,
    delete_challenge,
)
from stipple.accounts.email_sign_in.rendering import build_sign_in_message
from stipple.accounts.errors import EmailRefusedError, MailUnavailableError
from stipple.accounts.registration import get_or_create_profile
from stipple.accounts.schemas import EmailSignInRequest, EmailVerification, IssuedSession
from stipple.accounts.sessions import issue_session
from stipple.core.database import DatabaseSession
from stipple.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit
from stipple.core.schemas import IdempotencyKey

SENDS_PER_CLIENT = RateLimit("email_sends_per_client", 60, timedelta(hours=1))
SENDS_PER_RECIPIENT = RateLimit("email_sends_per_recipient", 5, timedelta(minutes=10))
DAILY_SENDS_PER_RECIPIENT = RateLimit("daily_email_sends_per_recipient", 20, timedelta(days=1))
ATTEMPTS_PER_CLIENT = RateLimit("code_attempts_per_client", 60, timedelta(minutes=10))

router = APIRouter(prefix="/auth/email")


@router.post("/start", status_code=HTTPStatus.NO_CONTENT)
def start_email_sign_in(
    body: EmailSignInRequest,
    session: DatabaseSession,
    services: InjectedAccountServices,
    client_address: ClientAddress,
) -> None:
    """Sends a link and a code. The answer does not reveal whether the address has an account."""
    email_hash = compute_keyed_hash(body.email, services.session_secret)
    enforce_rate_limit(session, SENDS_PER_CLIENT, client_address)
    enforce_rate_limit(session, SENDS_PER_RECIPIENT, email_hash)
    enforce_rate_limit(session, DAILY_SENDS_PER_RECIPIENT, email_hash)
    codes = create_challenge(session, body.email, services.session_secret)
    session.commit()
    try:
        services.mailer.send_message(build_sign_in_message(services.public_url, body.email, codes))
    except (EmailRefusedError, MailUnavailableError):
        # The recipient's limits also bound the guesses at its codes, so the code must go too.
        delete_challenge(session, codes, services.session_secret)
        refund_rate_limit(session, SENDS_PER_RECIPIENT, email_hash)
        refund_rate_limit(session, DAILY_SENDS_PER_RECIPIENT, email_hash)
        session.commit()
        raise


@router.post("/verify")
def verify_email_sign_in(
    body: EmailVerification,
    session: DatabaseSession,
    services: InjectedAccountServices,
    client_address: ClientAddress,
    idempotency_key: IdempotencyKey = None,
) -> IssuedSession:
    """A code works once. A retry with the same Idempotency-Key succeeds until the code expires."""
    enforce_rate_limit(session, ATTEMPTS_PER_CLIENT, client_address)
    require_adult(body)
    consume_code(session, body.email, body.code, idempotency_key, services.session_secret)
    profile = get_or_create_profile(
        session,
        auth_uid=f"email:{body.email}",
        verified_email=body.email,
        birth_year=body.birth_year,
    )
    return issue_session(session, profile, services.session_secret)
