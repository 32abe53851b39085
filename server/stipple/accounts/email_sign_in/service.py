"""Signs a user in with a code that is sent by e-mail."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy.orm import Session

from stipple.accounts.age import require_adult
from stipple.accounts.dependencies import AccountServices
from stipple.accounts.email_sign_in.challenges import (
    compute_keyed_hash,
    consume_code,
    create_challenge,
    delete_challenge,
)
from stipple.accounts.email_sign_in.rendering import build_sign_in_message
from stipple.accounts.errors import EmailRefusedError, MailUnavailableError
from stipple.accounts.schemas import EmailVerification, IssuedSession
from stipple.accounts.service import get_or_create_profile
from stipple.accounts.sessions import issue_session
from stipple.core.rate_limits import RateLimit, enforce_rate_limit, refund_rate_limit

SENDS_PER_CLIENT = RateLimit("email_sends_per_client", 60, timedelta(hours=1))
SENDS_PER_RECIPIENT = RateLimit("email_sends_per_recipient", 5, timedelta(minutes=10))
DAILY_SENDS_PER_RECIPIENT = RateLimit("daily_email_sends_per_recipient", 20, timedelta(days=1))
ATTEMPTS_PER_CLIENT = RateLimit("code_attempts_per_client", 60, timedelta(minutes=10))


def send_sign_in_code(
    session: Session, services: AccountServices, email: str, client_address: str
) -> None:
    email_hash = compute_keyed_hash(email, services.session_secret)
    enforce_rate_limit(session, SENDS_PER_CLIENT, client_address)
    enforce_rate_limit(session, SENDS_PER_RECIPIENT, email_hash)
    enforce_rate_limit(session, DAILY_SENDS_PER_RECIPIENT, email_hash)
    codes = create_challenge(session, email, services.session_secret)
    session.commit()
    try:
        services.mailer.send_message(build_sign_in_message(services.public_url, email, codes))
    except (EmailRefusedError, MailUnavailableError):
        # The recipient's limits also bound the guesses at its codes, so the code must go too.
        delete_challenge(session, codes, services.session_secret)
        refund_rate_limit(session, SENDS_PER_RECIPIENT, email_hash)
        refund_rate_limit(session, DAILY_SENDS_PER_RECIPIENT, email_hash)
        session.commit()
        raise


def sign_in_with_code(
    session: Session,
    services: AccountServices,
    verification: EmailVerification,
    client_address: str,
    idempotency_key: UUID | None,
) -> IssuedSession:
    enforce_rate_limit(session, ATTEMPTS_PER_CLIENT, client_address)
    require_adult(verification)
    consume_code(
        session, verification.email, verification.code, idempotency_key, services.session_secret
    )
    profile = get_or_create_profile(
        session,
        auth_uid=f"email:{verification.email}",
        verified_email=verification.email,
        birth_year=verification.birth_year,
    )
    return issue_session(session, profile, services.session_secret)
