"""Domain errors. Each carries its HTTP status and a stable code that the app translates."""

from http import HTTPStatus

from stipple.core.schemas import ApiModel

INTERNAL_ERROR_CODE = "internal_error"
UNAVAILABLE_RETRY_SECONDS = 2


class ErrorBody(ApiModel):
    code: str
    message: str


class DomainError(Exception):
    status: HTTPStatus = HTTPStatus.UNPROCESSABLE_ENTITY
    code: str = "invalid_request"

    def __init__(self, message: str, *, retry_after_seconds: int | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds

    def build_body(self) -> ErrorBody:
        return ErrorBody(code=self.code, message=str(self))


class UnauthorizedError(DomainError):
    status = HTTPStatus.UNAUTHORIZED
    code = "unauthorized"


class NotFoundError(DomainError):
    status = HTTPStatus.NOT_FOUND
    code = "not_found"


class WriteConflictError(DomainError):
    status = HTTPStatus.CONFLICT
    code = "write_conflict"


class RateLimitedError(DomainError):
    status = HTTPStatus.TOO_MANY_REQUESTS
    code = "rate_limited"


class ServiceUnavailableError(DomainError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = "service_unavailable"


def build_unavailable_error(component: str) -> ServiceUnavailableError:
    return ServiceUnavailableError(
        f"The {component} is unavailable.", retry_after_seconds=UNAVAILABLE_RETRY_SECONDS
    )
