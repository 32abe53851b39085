"""Searches the web and reads the results."""

from itertools import islice

from stipple.research.clients import ResearchClients
from stipple.research.errors import ResearchError, ResearchFailure, ResearchService, report_failures
from stipple.research.listings import Listing, read_listing

# Many shops refuse automated requests, so more pages are requested than are needed.
REQUESTS_PER_PAGE = 2


def retrieve_listings(clients: ResearchClients, query: str, max_pages: int) -> list[Listing]:
    """Return the best results that have a list. Raises `ResearchError` if none is readable."""
    urls = list(dict.fromkeys(result.url for result in clients.search.search_web(query)))
    with report_failures(ResearchService.PAGES):
        pages = clients.pages.fetch_pages(urls[: max_pages * REQUESTS_PER_PAGE])
        if urls and not pages:
            raise ResearchError(ResearchFailure.UNREACHABLE, "no search result is readable")
    return list(islice(filter(None, map(read_listing, pages)), max_pages))
