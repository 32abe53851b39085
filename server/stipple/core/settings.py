"""Base class of every feature's settings."""

from pathlib import Path

from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DEFAULT_POOL_SIZE = 30


class EnvironmentSettings(BaseSettings):
    """Reads each field from the environment, then from `.env` in the repository root."""

    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env",
        env_ignore_empty=True,
        extra="ignore",
        hide_input_in_errors=True,
    )


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = Field(DEFAULT_POOL_SIZE, ge=3)
    """The most connections that one process opens."""
