"""Test logins."""

from datetime import timedelta
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Request
from pydantic import StringConstraints
from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.billing.seed import seed_entitlement
from dev.plans.seed import seed_plans
from dev.products.seed import seed_products
from dev.scans.seed import seed_scans
from stipple.accounts.models import Profile
from stipple.accounts.sessions import create_session_token
from stipple.app import Services
from stipple.billing.tiers import Tier
from stipple.core.clock import get_current_time
from stipple.core.database import DatabaseSession
from stipple.core.schemas import ApiModel
from stipple.domain.skin import Goal

ACCOUNT_AGE = timedelta(days=90)

router = APIRouter()

# The dev server is reachable from the local network, so it opens no real address's account.
ExampleEmail = Annotated[
    str, StringConstraints(to_lower=True, max_length=254, pattern=r"(?i)^[^@\s]+@example\.com$")
]


class DevSessionRequest(ApiModel):
    email: ExampleEmail
    tier: Tier = Tier.FREE
    avoid_ingredients: list[str] | None = None
    has_history: bool = False
    """Seed a new account with weeks of scans, product reports and a plan."""


class DevSession(ApiModel):
    token: str
    user_id: UUID


def create_onboarded_profile(session: Session, email: str) -> Profile:
    profile = Profile(
        auth_uid=f"email:{email}",
        email=email,
        birth_year=1992,
        goals=[Goal.PORES, Goal.OIL],
        budget_monthly=Decimal(60),
        is_onboarded=True,
        created_at=get_current_time() - ACCOUNT_AGE,
    )
    session.add(profile)
    session.flush()
    return profile


@router.post("/sessions")
def create_dev_session(
    body: DevSessionRequest, session: DatabaseSession, request: Request
) -> DevSession:
    services: Services = request.app.state.services
    existing_profile = session.scalar(select(Profile).where(Profile.email == body.email))
    profile = existing_profile or create_onboarded_profile(session, body.email)
    profile.is_onboarded = True
    if body.avoid_ingredients is not None:
        profile.avoid_ingredients = body.avoid_ingredients
    seed_entitlement(session, profile, body.tier)
    if body.has_history and existing_profile is None:
        seed_scans(session, services.scans, profile)
        seed_products(session, services.products, profile)
        seed_plans(session, services.plans, profile)
    token = create_session_token(session, profile.id, services.accounts.session_secret)
    return DevSession(token=token, user_id=profile.id)
