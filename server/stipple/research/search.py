"""Client of a SearXNG instance's JSON API."""

from datetime import datetime
from typing import Protocol

import httpx
from pydantic import BaseModel, Field

from stipple.research.errors import ResearchError, ResearchFailure, convert_client_errors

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
        self._client = httpx.Client(base_url=base_url, timeout=timeout_seconds, trust_env=False)

    def search_web(self, query: str) -> list[SearchResult]:
        literal_query = " ".join(word.lstrip(DIRECTIVE_PREFIXES) for word in query.split())
        with convert_client_errors("search"):
            response = self._client.get("search", params={"q": literal_query, "format": "json"})
            body = SearchResponse.model_validate_json(response.raise_for_status().content)
        # SearXNG answers 200 when its engines fail.
        if body.unresponsive_engines and not body.results:
            raise ResearchError(ResearchFailure.UNREACHABLE, "search engines are unresponsive")
        return body.results
