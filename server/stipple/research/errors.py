"""Failures of the research clients."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from http import HTTPStatus

import httpx
from pydantic import ValidationError

BUSY_STATUSES = (HTTPStatus.TOO_MANY_REQUESTS, HTTPStatus.SERVICE_UNAVAILABLE)


class ResearchFailure(StrEnum):
    TIMEOUT = "research_timeout"
    BUSY = "research_busy"
    INVALID_REPLY = "research_invalid_reply"
    UNREACHABLE = "research_unreachable"


class ResearchError(Exception):
    def __init__(self, code: ResearchFailure, cause: str) -> None:
        super().__init__(f"Research failed: code={code}, cause={cause}")
        self.code = code


@contextmanager
def convert_client_errors(service_name: str) -> Iterator[None]:
    """Raise `ResearchError` for an HTTP or validation error. The message holds no user text."""
    try:
        yield
    except httpx.TimeoutException as error:
        raise ResearchError(ResearchFailure.TIMEOUT, service_name) from error
    except httpx.HTTPStatusError as error:
        status = error.response.status_code
        code = ResearchFailure.BUSY if status in BUSY_STATUSES else ResearchFailure.UNREACHABLE
        raise ResearchError(code, f"{service_name} answered {status}") from error
    except httpx.HTTPError as error:
        raise ResearchError(ResearchFailure.UNREACHABLE, service_name) from error
    except ValidationError as error:
        raise ResearchError(ResearchFailure.INVALID_REPLY, service_name) from error
