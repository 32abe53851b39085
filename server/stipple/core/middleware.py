"""What every response gets: a cache policy and a log line."""

import time
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

NO_STORE_HEADERS = {"Cache-Control": "no-store"}
"""A phone's HTTP cache would otherwise keep reports after the account is deleted."""

logger = structlog.get_logger()


class NoStoreMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_headers(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).update(NO_STORE_HEADERS)
            await send(message)

        await self._app(scope, receive, send_with_headers)


class RequestLogMiddleware:
    """Logs the route's name, because a path or query can hold what the user typed."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        started_at = time.monotonic()
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value
        request_state = scope.setdefault("state", {})

        async def send_and_record_status(message: Message) -> None:
            nonlocal status
            status = message.get("status", status)
            await send(message)

        try:
            await self._app(scope, receive, send_and_record_status)
        finally:
            logger.info(
                "request_ended",
                method=scope["method"],
                route=getattr(scope.get("route"), "name", None),
                status=int(status),
                error_code=request_state.get("error_code"),
                duration_ms=round((time.monotonic() - started_at) * 1000),
            )
