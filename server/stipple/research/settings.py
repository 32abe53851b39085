"""Addresses of the self-hosted language model and search engine. Both are optional."""

from pydantic import (
    Field,
    HttpUrl,
    PositiveFloat,
    PositiveInt,
    SecretStr,
    ValidationInfo,
    field_validator,
)

from stipple.core.settings import EnvironmentSettings


class ResearchSettings(EnvironmentSettings):
    language_model_url: HttpUrl | None = None
    """Base URL of a chat-completions API, usually ending in /v1."""
    language_model_name: str = Field(default="", validate_default=True)
    language_model_api_key: SecretStr | None = None
    language_model_timeout_seconds: PositiveFloat = 90
    language_model_parallel_requests: PositiveInt = 1
    searxng_url: HttpUrl | None = None

    @field_validator("language_model_name")
    @classmethod
    def require_name_with_url(cls, name: str, info: ValidationInfo) -> str:
        if info.data.get("language_model_url") and not name:
            raise ValueError("is required when LANGUAGE_MODEL_URL is set")
        return name
