"""The server's single source of the current time."""

from datetime import UTC, datetime


def get_current_time() -> datetime:
    return datetime.now(UTC)
