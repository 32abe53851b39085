"""Decides which URLs the page client may request, to prevent server-side request forgery."""

import asyncio
import socket
from collections.abc import Awaitable, Callable
from ipaddress import IPv6Address, IPv6Network, ip_address

import httpx

# The IPv6 forms that embed an IPv4 address lie outside this range, except 6to4 and Teredo.
IPV6_GLOBAL_UNICAST = IPv6Network("2000::/3")

HostResolver = Callable[[str], Awaitable[list[str]]]


class PageRefusedError(Exception):
    """The page client declined to request or read a URL."""


async def resolve_host_with_dns(host: str) -> list[str]:
    answers = await asyncio.get_running_loop().getaddrinfo(host, None, type=socket.SOCK_STREAM)
    return [str(socket_address[0]) for *_, socket_address in answers]


def is_public_address(address_text: str) -> bool:
    address = ip_address(address_text)
    if isinstance(address, IPv6Address) and (
        address not in IPV6_GLOBAL_UNICAST or address.sixtofour or address.teredo
    ):
        return False
    return address.is_global and not address.is_multicast


async def resolve_public_address(url: httpx.URL, resolve_host: HostResolver) -> str:
    """Return the IP address to connect to for `url`, or raise `PageRefusedError`."""
    if url.scheme not in ("http", "https") or url.port is not None or url.userinfo:
        raise PageRefusedError("url must use HTTP or HTTPS, the default port and no credentials")
    host = url.raw_host.decode()
    if "%" in host:
        raise PageRefusedError("host must not contain an escape or an IPv6 zone")
    addresses = await resolve_host(host)
    if not addresses or not all(map(is_public_address, addresses)):
        raise PageRefusedError("host must resolve to public addresses only")
    return addresses[0]
