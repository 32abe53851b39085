"""Failures of the research clients."""

from collections.abc import Iterator
from contextlib import contextmanager
from enum import StrEnum
from http import HTTPStatus

import httpx
import structlog
from pydantic import ValidationError

logger = structlog.get_logger()


class ResearchService(StrEnum):
    LANGUAGE_MODEL = "language_model"
    SEARCH = "search"
    PAGES = "pages"


class ResearchFailure(StrEnum):
    TIMEOUT = "research_timeout"
    BUSY = "research_busy"
    INVALID_REPLY = "research_invalid_reply"
    MISCONFIGURED = "research_misconfigured"
    UNREACHABLE = "research_unreachable"


FAILURES_BY_STATUS: dict[int, ResearchFailure] = {
    HTTPStatus.BAD_REQUEST: ResearchFailure.MISCONFIGURED,
    HTTPStatus.UNAUTHORIZED: ResearchFailure.MISCONFIGURED,
    HTTPStatus.FORBIDDEN: ResearchFailure.MISCONFIGURED,
    HTTPStatus.NOT_FOUND: ResearchFailure.MISCONFIGURED,
    HTTPStatus.TOO_MANY_REQUESTS: ResearchFailure.BUSY,
    HTTPStatus.SERVICE_UNAVAILABLE: ResearchFailure.BUSY,
}


class ResearchError(Exception):
    """`cause` is logged, so it must hold no query, URL or reply text."""

    def __init__(self, code: ResearchFailure, cause: str) -> None:
        super().__init__(f"Research failed: code={code}, cause={cause}")
        self.code = code
        self.cause = cause


def convert_error(error: Exception) -> ResearchError:
    """The messages of HTTP and validation errors quote the URL or the reply, so none is kept."""
    match error:
        case ResearchError():
            return error
        case TimeoutError():
            return ResearchError(ResearchFailure.TIMEOUT, "deadline exceeded")
        case httpx.HTTPStatusError(response=httpx.Response(status_code=status)):
            code = FAILURES_BY_STATUS.get(status, ResearchFailure.UNREACHABLE)
            return ResearchError(code, f"HTTP {status}")
        case ValidationError():
            cause = f"{error.title}: {error.errors()[0]['type']}"
            return ResearchError(ResearchFailure.INVALID_REPLY, cause)
        case _:
            return ResearchError(ResearchFailure.UNREACHABLE, type(error).__name__)


@contextmanager
def report_failures(service: ResearchService) -> Iterator[None]:
    """Log a failure of `service`, and raise it as a `ResearchError`."""
    try:
        yield
    except (ResearchError, TimeoutError, httpx.HTTPError, ValidationError) as error:
        failure = convert_error(error)
        log = logger.error if failure.code is ResearchFailure.MISCONFIGURED else logger.warning
        log("research_failed", service=service, code=failure.code, cause=failure.cause)
        raise failure from None
