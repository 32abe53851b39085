"""Gives a test login its tier."""

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.tiers import Tier


def seed_entitlement(session: Session, profile: Profile, tier: Tier) -> None:
    pass
