"""Runs the research clients' HTTP calls within limits on total time and size.

The calls are asynchronous because httpx's own timeout applies to each read, so a server that keeps
sending single bytes never reaches it. `asyncio.timeout` limits the whole call.
"""

import asyncio
from collections.abc import Coroutine
from contextlib import closing
from functools import cache
from typing import TypeVar

import httpx

from stipple.core.workers import raise_if_cancelled
from stipple.research.errors import ResearchError, ResearchFailure

CANCELLATION_POLL_SECONDS = 0.2
MAX_BODY_BYTES = 3 * 1024 * 1024
REQUEST_HEADERS = {
    # A body is never decompressed, because a small one could expand far past MAX_BODY_BYTES.
    "Accept-Encoding": "identity",
    "User-Agent": "Mozilla/5.0 (compatible; Stipple/1.0; ingredient lookup)",
}

ResultT = TypeVar("ResultT")

# Loading the root certificates takes longer than parsing a page.
get_ssl_context = cache(httpx.create_ssl_context)


def create_transport() -> httpx.AsyncBaseTransport:
    return httpx.AsyncHTTPTransport(verify=get_ssl_context())


def run_call(call: Coroutine[object, object, ResultT]) -> ResultT:
    """Raises `JobCancelledError` as soon as the current job is cancelled.

    Unlike `asyncio.run`, it does not wait for a DNS lookup that outlived its deadline.
    """
    with closing(asyncio.new_event_loop()) as loop:
        task = loop.create_task(call)
        try:
            while not task.done():
                raise_if_cancelled()
                loop.run_until_complete(asyncio.wait([task], timeout=CANCELLATION_POLL_SECONDS))
            return task.result()
        finally:
            task.cancel()
            loop.run_until_complete(asyncio.wait([task]))
            loop.run_until_complete(loop.shutdown_asyncgens())


async def read_body(response: httpx.Response) -> bytes:
    body = bytearray()
    async for chunk in response.raise_for_status().aiter_raw():
        body += chunk
        if len(body) > MAX_BODY_BYTES:
            cause = f"body exceeds {MAX_BODY_BYTES} bytes"
            raise ResearchError(ResearchFailure.INVALID_REPLY, cause)
    return bytes(body)


def call_api(request: httpx.Request, timeout_seconds: float) -> bytes:
    """Return the response body, or raise `TimeoutError` after `timeout_seconds` in total."""

    async def send_request() -> bytes:
        async with (
            asyncio.timeout(timeout_seconds),
            httpx.AsyncClient(transport=create_transport(), timeout=None) as client,
        ):
            return await read_body(await client.send(request, stream=True))

    request.headers.update(REQUEST_HEADERS)
    return run_call(send_request())
