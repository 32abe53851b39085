"""Downloads public web pages within limits on address, redirects, size and time."""

import asyncio
from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import Protocol

import httpx
import structlog
from lxml.etree import LxmlError

from stipple.research.addresses import (
    HostResolver,
    PageRefusedError,
    resolve_host_with_dns,
    resolve_public_address,
)
from stipple.research.errors import ResearchError, convert_error
from stipple.research.http_calls import REQUEST_HEADERS, create_transport, read_body, run_call
from stipple.research.pages import WebPage, parse_page

MAX_REDIRECTS = 4
PAGE_TIMEOUT_SECONDS = 10

# OSError includes TimeoutError and DNS failures. UnicodeError is an invalid host name.
PAGE_ERRORS = (
    PageRefusedError,
    ResearchError,
    LxmlError,
    httpx.HTTPError,
    httpx.InvalidURL,
    OSError,
    UnicodeError,
)

logger = structlog.get_logger()


class PageClient(Protocol):
    def fetch_pages(self, urls: Sequence[str]) -> list[WebPage]:
        """Return the pages in the order of `urls`, omitting those that cannot be read."""
        ...


async def read_html(response: httpx.Response) -> bytes:
    if "html" not in response.raise_for_status().headers.get("Content-Type", "").lower():
        raise PageRefusedError("Content-Type must be HTML")
    return await read_body(response)


@dataclass(frozen=True)
class PublicPageClient:
    resolve_host: HostResolver = resolve_host_with_dns
    create_transport: Callable[[], httpx.AsyncBaseTransport] = create_transport
    timeout_seconds: float = PAGE_TIMEOUT_SECONDS
    """Deadline for one page, including its redirects."""

    def fetch_pages(self, urls: Sequence[str]) -> list[WebPage]:
        async def fetch_concurrently() -> list[WebPage | None]:
            return await asyncio.gather(*map(self._fetch_page, urls))

        return [page for page in run_call(fetch_concurrently()) if page]

    async def _fetch_page(self, url: str) -> WebPage | None:
        try:
            async with asyncio.timeout(self.timeout_seconds):
                return await self._follow_redirects(httpx.URL(url))
        except PAGE_ERRORS as error:
            logger.info("page_not_read", cause=convert_error(error).cause)
            return None

    async def _follow_redirects(self, url: httpx.URL) -> WebPage:
        for _ in range(MAX_REDIRECTS + 1):
            async with self._send_request(url) as response:
                if not response.has_redirect_location:
                    html = await read_html(response)
                    encoding = response.charset_encoding
                    return await asyncio.to_thread(parse_page, str(url), html, encoding)
                url = url.join(response.headers["Location"])
        raise PageRefusedError(f"url redirects more than {MAX_REDIRECTS} times")

    @asynccontextmanager
    async def _send_request(self, url: httpx.URL) -> AsyncIterator[httpx.Response]:
        """Connect to the address that was checked, so that a second DNS answer has no effect.

        Each request has its own client, because a shared pool would reuse one host name's TLS
        connection for another host name at the same address.
        """
        address = await resolve_public_address(url, self.resolve_host)
        async with (
            httpx.AsyncClient(transport=self.create_transport(), timeout=None) as client,
            client.stream(
                "GET",
                url.copy_with(host=address),
                headers={**REQUEST_HEADERS, "Accept": "text/html", "Host": url.netloc.decode()},
                extensions={"sni_hostname": url.raw_host.decode()},
            ) as response,
        ):
            yield response
