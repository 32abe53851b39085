"""Converts every exception to the shared error body."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import IntegrityError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.orm.exc import StaleDataError
from starlette.exceptions import HTTPException

from stipple.core.errors import (
    INTERNAL_ERROR_CODE,
    DomainError,
    ErrorBody,
    NotFoundError,
    WriteConflictError,
    build_unavailable_error,
)
from stipple.core.logs import format_exception_types
from stipple.core.middleware import NO_STORE_HEADERS

CODE_BY_STATUS: dict[int, str] = {
    HTTPStatus.NOT_FOUND: NotFoundError.code,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: "file_too_large",
}

logger = structlog.get_logger()


def build_error_response(
    request: Request, status: int, body: ErrorBody, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    request.state.error_code = body.code
    return JSONResponse(body.model_dump(mode="json", by_alias=True), status, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(DomainError)
    async def handle_domain_error(request: Request, error: DomainError) -> JSONResponse:
        response = build_error_response(request, error.status, error.build_body())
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
        # FastAPI reports a full disk or a stalled body as a 400, which the app would not retry.
        if isinstance(error.__cause__, OSError):
            logger.error("upload_not_buffered", cause=error.__cause__.strerror or "timeout")
            return await handle_domain_error(request, build_unavailable_error("upload"))
        code = CODE_BY_STATUS.get(error.status_code, DomainError.code)
        body = ErrorBody(code=code, message=error.detail)
        return build_error_response(request, error.status_code, body, error.headers)

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", cause=format_exception_types(error))
        return await handle_domain_error(request, build_unavailable_error("database"))

    @app.exception_handler(IntegrityError)
    @app.exception_handler(StaleDataError)
    async def handle_concurrent_change(request: Request, error: Exception) -> JSONResponse:
        """Another request deleted or inserted a row first, as an account deletion can."""
        logger.warning("write_conflict", cause=format_exception_types(error))
        conflict = WriteConflictError("A concurrent request changed the same data.")
        return await handle_domain_error(request, conflict)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        """Runs outside every middleware, so it sets the cache policy itself."""
        body = ErrorBody(
            code=INTERNAL_ERROR_CODE, message="The server failed to handle the request."
        )
        return build_error_response(
            request, HTTPStatus.INTERNAL_SERVER_ERROR, body, NO_STORE_HEADERS
        )
