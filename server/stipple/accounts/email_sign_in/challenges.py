"""Single-use sign-in codes: a short one to type and a long one for the link."""

import hmac
import re
import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from stipple.accounts.errors import InvalidCodeError, TooManyAttemptsError
from stipple.accounts.models import EmailChallenge
from stipple.core.clock import get_current_time

CHALLENGE_LIFETIME_MINUTES = 10
SHORT_CODE_LENGTH = 6
MAX_FAILED_ATTEMPTS = 5


@dataclass(frozen=True)
class SignInCodes:
    short_code: str
    link_code: str


def compute_keyed_hash(value: str, secret: str) -> str:
    """An unkeyed hash of a six-digit code or an address could be reversed by enumeration."""
    return hmac.digest(secret.encode(), f"email-challenge:{value}".encode(), "sha256").hex()


def create_challenge(session: Session, email: str, secret: str) -> SignInCodes:
    """Earlier challenges stay valid, because their e-mails can arrive after this one."""
    codes = SignInCodes(
        short_code=str(secrets.randbelow(10**SHORT_CODE_LENGTH)).zfill(SHORT_CODE_LENGTH),
        link_code=secrets.token_hex(24),
    )
    session.add(
        EmailChallenge(
            link_code_hash=compute_keyed_hash(codes.link_code, secret),
            short_code_hash=compute_keyed_hash(codes.short_code, secret),
            email_hash=compute_keyed_hash(email, secret),
            expires_at=get_current_time() + timedelta(minutes=CHALLENGE_LIFETIME_MINUTES),
        )
    )
    return codes


def delete_challenge(session: Session, codes: SignInCodes, secret: str) -> None:
    link_code_hash = compute_keyed_hash(codes.link_code, secret)
    session.execute(delete(EmailChallenge).where(EmailChallenge.link_code_hash == link_code_hash))


def consume_code(
    session: Session, email: str, code: str, idempotency_key: UUID | None, secret: str
) -> None:
    """End every challenge of `email` if `code` matches one. Otherwise count a failure and raise.

    The challenges are locked, so concurrent requests can neither share a code nor skip the count.
    """
    challenges = session.scalars(
        select(EmailChallenge)
        .where(
            EmailChallenge.email_hash == compute_keyed_hash(email, secret),
            EmailChallenge.expires_at > get_current_time(),
        )
        .order_by(EmailChallenge.link_code_hash)
        .with_for_update()
    ).all()
    code_hash = compute_keyed_hash(re.sub(r"[\s-]", "", code), secret)
    # Without a key, the stored hash matches no later request.
    key_hash = compute_keyed_hash(str(idempotency_key or uuid4()), secret)
    if any(_accepts_code(challenge, code_hash, key_hash) for challenge in challenges):
        for challenge in challenges:
            challenge.idempotency_key_hash = key_hash
        return

    unused_challenges = [
        challenge for challenge in challenges if not challenge.idempotency_key_hash
    ]
    for challenge in unused_challenges:
        challenge.failed_attempt_count += 1
    session.commit()
    if unused_challenges and not any(map(_has_attempts_left, unused_challenges)):
        raise TooManyAttemptsError(f"The code is locked after {MAX_FAILED_ATTEMPTS} failures.")
    raise InvalidCodeError("The code is wrong, expired or already used.")


def _has_attempts_left(challenge: EmailChallenge) -> bool:
    return challenge.failed_attempt_count < MAX_FAILED_ATTEMPTS


def _accepts_code(challenge: EmailChallenge, code_hash: str, key_hash: str) -> bool:
    """The link's code cannot be guessed, so a stranger's failed attempts never lock it."""
    if challenge.idempotency_key_hash not in (None, key_hash):
        return False
    return hmac.compare_digest(challenge.link_code_hash, code_hash) or (
        _has_attempts_left(challenge) and hmac.compare_digest(challenge.short_code_hash, code_hash)
    )


def delete_challenges(session: Session, email: str, secret: str) -> None:
    email_hash = compute_keyed_hash(email, secret)
    session.execute(delete(EmailChallenge).where(EmailChallenge.email_hash == email_hash))
