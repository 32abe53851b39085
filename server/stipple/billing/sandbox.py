"""Decides whose unpaid test purchases grant a tier."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.errors import InvalidReceiptError
from stipple.billing.purchases import VerifiedPurchase


@dataclass(frozen=True)
class SandboxPolicy:
    """App Review buys in the sandbox with the release build, and so does every TestFlight user."""

    accepts_every_account: bool = False
    account_emails: frozenset[str] = frozenset()
    """In lower case."""

    def accepts_purchase(
        self, session: Session, purchase: VerifiedPurchase, user_id: UUID | None
    ) -> bool:
        if not purchase.is_sandbox or self.accepts_every_account:
            return True
        email = session.scalar(select(Profile.email).where(Profile.id == user_id))
        return email is not None and email.lower() in self.account_emails

    def check_purchase(self, session: Session, purchase: VerifiedPurchase, user_id: UUID) -> None:
        if not self.accepts_purchase(session, purchase, user_id):
            raise InvalidReceiptError("A test purchase needs an account in SANDBOX_ACCOUNT_EMAILS.")
