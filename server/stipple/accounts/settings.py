"""Sign-in settings."""

from pydantic import Field

from stipple.core.settings import EnvironmentSettings


class AccountSettings(EnvironmentSettings):
    session_secret: str = Field(min_length=32)
