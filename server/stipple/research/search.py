"""Client of a SearXNG instance's JSON API."""

from datetime import datetime
from typing import Protocol

import httpx
from pydantic import BaseModel, Field

from stipple.research.errors import ResearchError, ResearchFailure, ResearchService, report_failures
from stipple.research.http_calls import call_api

SEARCH_TIMEOUT_SECONDS = 15
# SearXNG reads a word with one of these prefixes as an engine, language or timeout directive.
DIRECTIVE_PREFIXES = "!:<"


class SearchResult(BaseModel):
    url: str
    title: str = ""
    content: str | None = None
    published_at: datetime | None = Field(default=None, alias="publishedDate")


class SearchResponse(BaseModel):
    results: list[SearchResult]
    unresponsive_engines: list[object] = []


class SearchEngine(Protocol):
    def search_web(self, query: str) -> list[SearchResult]:
        """Return the results, best first, or raise `ResearchError`."""
        ...


class SearxngClient:
    def __init__(self, base_url: str, *, timeout_seconds: float = SEARCH_TIMEOUT_SECONDS) -> None:
        self._url = f"{base_url.rstrip('/')}/search"
        self._timeout_seconds = timeout_seconds

    def search_web(self, query: str) -> list[SearchResult]:
        literal_query = " ".join(word.lstrip(DIRECTIVE_PREFIXES) for word in query.split())
        request = httpx.Request("GET", self._url, params={"q": literal_query, "format": "json"})
        with report_failures(ResearchService.SEARCH):
            body = SearchResponse.model_validate_json(call_api(request, self._timeout_seconds))
            # SearXNG answers 200 when its engines fail.
            if body.unresponsive_engines and not body.results:
                raise ResearchError(ResearchFailure.UNREACHABLE, "search engines are unresponsive")
        return body.results
