"""Request and response bodies of the account routes."""

from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from stipple.accounts.models import Goal
from stipple.core.schemas import ApiModel, Currency, Money

MAX_AVOID_TERMS = 100
MAX_AVOID_TERM_LENGTH = 100


def remove_duplicates(values: list[str]) -> list[str]:
    """Keep the first of the `values` that differ only in letter case."""
    values_by_key: dict[str, str] = {}
    for value in values:
        values_by_key.setdefault(value.casefold(), value)
    return list(values_by_key.values())


AvoidTerm = Annotated[str, StringConstraints(min_length=1, max_length=MAX_AVOID_TERM_LENGTH)]
AvoidTerms = Annotated[
    list[AvoidTerm], Field(max_length=MAX_AVOID_TERMS), AfterValidator(remove_duplicates)
]
Goals = Annotated[list[Goal], Field(max_length=len(Goal)), AfterValidator(remove_duplicates)]


class UserProfile(ApiModel):
    id: UUID
    auth_uid: str
    email: str | None
    birth_year: int
    goals: list[Goal]
    budget_monthly: Money
    currency: Currency
    avoid_ingredients: list[str]
    consent_ai_guidance: bool
    consent_deep_research: bool
    voice_prompts: bool
    is_onboarded: bool
    created_at: datetime


class ProfileUpdate(ApiModel):
    """An omitted or null field keeps its value."""

    goals: Goals | None = None
    budget_monthly: Money | None = None
    currency: Currency | None = None
    avoid_ingredients: AvoidTerms | None = None
    consent_ai_guidance: bool | None = None
    consent_deep_research: bool | None = None
    voice_prompts: bool | None = None
    is_onboarded: bool | None = None
