"""Limits request bodies. FastAPI parses them before authentication, so routes cannot."""

import asyncio
from http import HTTPStatus

from fastapi import HTTPException
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from stipple.photos.limits import MAX_PHOTO_BYTES

MAX_TEXT_BODY_BYTES = 512 * 1024
IDLE_TIMEOUT_SECONDS = 60


class BodyTooLargeError(HTTPException):
    """An `HTTPException`, because FastAPI converts any other error during parsing to a 400."""

    def __init__(self, max_bytes: int) -> None:
        super().__init__(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"The request body exceeds {max_bytes} bytes."
        )


def is_multipart(headers: Headers) -> bool:
    return headers.get("content-type", "").startswith("multipart/form-data")


class BodyLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self._app(scope, receive, send)
            return

        headers = Headers(scope=scope)
        max_bytes = MAX_TEXT_BODY_BYTES + (MAX_PHOTO_BYTES if is_multipart(headers) else 0)
        declared_bytes = int(headers.get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            if declared_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            async with asyncio.timeout(IDLE_TIMEOUT_SECONDS):
                message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > max_bytes:
                raise BodyTooLargeError(max_bytes)
            return message

        await self._app(scope, receive_within_limit, send)
