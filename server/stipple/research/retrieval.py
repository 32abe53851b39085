"""Searches the web and reads the results."""

from stipple.research.clients import ResearchClients
from stipple.research.errors import ResearchError, ResearchFailure
from stipple.research.pages import WebPage

# Many shops refuse automated requests, so more pages are requested than are needed.
REQUESTS_PER_PAGE = 2


def retrieve_pages(clients: ResearchClients, query: str, max_pages: int) -> list[WebPage]:
    """Return the best readable results. Raises `ResearchError` if every result is unreadable."""
    urls = list(dict.fromkeys(result.url for result in clients.search.search_web(query)))
    pages = clients.pages.fetch_pages(urls[: max_pages * REQUESTS_PER_PAGE])
    if urls and not pages:
        raise ResearchError(ResearchFailure.UNREACHABLE, "no search result is readable")
    return pages[:max_pages]
