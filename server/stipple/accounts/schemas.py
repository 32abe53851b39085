"""Request and response bodies of the account routes."""

import unicodedata
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field, StringConstraints

from stipple.accounts.models import Provider
from stipple.core.schemas import ApiModel, Currency, Money
from stipple.domain.skin import Goal

MAX_AVOID_TERMS = 100
MAX_AVOID_TERM_LENGTH = 100


def remove_duplicates(values: list[str]) -> list[str]:
    """Keep the first of the `values` that differ only in letter case."""
    values_by_key: dict[str, str] = {}
    for value in values:
        values_by_key.setdefault(value.casefold(), value)
    return list(values_by_key.values())


def normalize_email(text: str) -> str:
    """Return the lowercase ASCII form of the address in `text`, or raise `ValueError`."""
    # Address books and chat apps add zero-width and bidirectional marks to copied text.
    visible_text = "".join(char for char in text if unicodedata.category(char) != "Cf").strip()
    # The To header would decode an RFC 2047 encoded word into a different recipient.
    if "=?" in visible_text:
        raise ValueError("must not contain an encoded word")
    address = validate_email(
        visible_text, allow_display_name=True, allow_smtputf8=False, check_deliverability=False
    )
    return f"{address.local_part}@{address.ascii_domain}".lower()


EmailAddress = Annotated[str, StringConstraints(max_length=320), AfterValidator(normalize_email)]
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
    has_sensitive_skin: bool
    has_dry_skin: bool
    consent_ai_guidance: bool
    consent_deep_research: bool
    voice_prompts: bool
    is_onboarded: bool
    history_deleted_at: datetime | None
    created_at: datetime


class ProfileLists(ApiModel):
    goals: Goals | None = None
    avoid_ingredients: AvoidTerms | None = None


class ProfileUpdate(ProfileLists):
    """An omitted or null field keeps its value.

    `baseLists` holds each list as it was before the user edited it. Only the difference is applied,
    so changes made on another device are kept.
    """

    base_lists: ProfileLists | None = None
    budget_monthly: Money | None = None
    currency: Currency | None = None
    has_sensitive_skin: bool | None = None
    has_dry_skin: bool | None = None
    consent_ai_guidance: bool | None = None
    consent_deep_research: bool | None = None
    voice_prompts: bool | None = None
    is_onboarded: bool | None = None


class AgeDeclaration(ApiModel):
    birth_year: int | None = Field(default=None, ge=1900, le=9999)
    """Required if the sign-in creates an account."""
    has_turned_18: bool = False
    """Decides the case of a user whose 18th birthday is in the current year."""


class EmailSignInRequest(ApiModel):
    email: EmailAddress


class EmailVerification(AgeDeclaration):
    email: EmailAddress
    code: str = Field(min_length=1, max_length=100)
    """The six-digit code, or the longer code of the link."""


class PlatformCredential(ApiModel):
    provider: Provider
    id_token: str = Field(max_length=8192, pattern=r"^[A-Za-z0-9_.-]+$")
    nonce: str = Field(min_length=16, max_length=200)
    """The secret whose hexadecimal SHA-256 hash is the token's `nonce` claim."""
    authorization_code: str = Field(default="", max_length=2048)
    """Required by Apple."""


class PlatformSignInRequest(PlatformCredential, AgeDeclaration):
    pass


class OperatingSystem(StrEnum):
    IOS = "ios"
    ANDROID = "android"


class PlatformClient(ApiModel):
    provider: Provider
    operating_system: OperatingSystem
    client_id: str
    redirect_uri: str


class IssuedSession(ApiModel):
    token: str
    user_id: UUID
    is_onboarded: bool
