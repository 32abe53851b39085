"""Converts every exception to the shared error body."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from stipple.core.errors import (
    DomainError,
    ErrorBody,
    NotFoundError,
    ServiceUnavailableError,
    WriteConflictError,
)

RETRY_AFTER_SECONDS = 2

CODE_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: NotFoundError.code,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "file_too_large",
}

logger = structlog.get_logger()


def build_error_response(
    status: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(body.model_dump(mode="json", by_alias=True), status, headers)


def build_unavailable_error(component: str) -> ServiceUnavailableError:
    return ServiceUnavailableError(
        f"{component} is unavailable.", retry_after_seconds=RETRY_AFTER_SECONDS
    )


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(_: Request, error: DomainError) -> JSONResponse:
        response = build_error_response(error.status, error.build_body())
        if error.retry_after_seconds is not None:
            response.headers["Retry-After"] = str(error.retry_after_seconds)
        return response

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        causes = (f"{'.'.join(map(str, item['loc']))}: {item['msg']}" for item in error.errors())
        return await handle_domain_error(request, DomainError("; ".join(causes)))

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        # FastAPI reports a full temporary directory as a 400, which the app would not retry.
        if isinstance(error.__cause__, OSError):
            logger.error("upload_not_buffered", cause=error.__cause__.strerror)
            return await handle_domain_error(request, build_unavailable_error("Upload storage"))
        code = CODE_BY_STATUS.get(error.status_code, DomainError.code)
        body = ErrorBody(code=code, message=error.detail)
        return build_error_response(error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.warning("database_unavailable", cause=type(error.orig).__name__)
        return await handle_domain_error(request, build_unavailable_error("The database"))

    @app.exception_handler(IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_change(request: Request, error: Exception) -> JSONResponse:
        """Another request deleted or inserted a row first, as an account deletion can."""
        logger.warning("write_conflict", path=request.url.path, cause=type(error).__name__)
        conflict = WriteConflictError("A concurrent request changed the same data.")
        return await handle_domain_error(request, conflict)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        body = ErrorBody(code="internal_error", message="The server failed to handle the request.")
        return build_error_response(HTTPStatus.INTERNAL_SERVER_ERROR, body)
