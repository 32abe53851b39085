"""Base class and field types of request and response bodies."""

from decimal import Decimal
from enum import StrEnum
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from fastapi import Header
from pydantic import AfterValidator, BaseModel, ConfigDict, Field, PlainSerializer, field_validator
from pydantic.alias_generators import to_camel

MAX_MONEY_AMOUNT = 1_000_000


def reject_nul_characters(value: object) -> None:
    """Raise `ValueError` for text that PostgreSQL cannot store."""
    if isinstance(value, list):
        for item in value:
            reject_nul_characters(item)
    elif isinstance(value, str) and "\0" in value:
        raise ValueError("must not contain NUL characters")


class ResponseModel(BaseModel):
    """Serializes snake_case fields as camelCase JSON. For trusted values only."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ApiModel(ResponseModel):
    """Also validates untrusted text, which costs one Python call for each field."""

    @field_validator("*")
    @classmethod
    def validate_text(cls, value: object) -> object:
        reject_nul_characters(value)
        return value


class Currency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"
    CAD = "CAD"
    AUD = "AUD"
    INR = "INR"
    JPY = "JPY"


list_time_zone_names = cache(available_timezones)


def validate_time_zone_name(name: str) -> str:
    if name not in list_time_zone_names():
        raise ValueError("must be an IANA time zone name, such as Europe/Paris")
    return name


TimeZoneName = Annotated[str, AfterValidator(validate_time_zone_name)]

Money = Annotated[
    Decimal,
    Field(ge=0, le=MAX_MONEY_AMOUNT, decimal_places=2),
    PlainSerializer(float, return_type=float, when_used="json"),
]

IdempotencyKey = Annotated[UUID | None, Header(alias="Idempotency-Key")]
