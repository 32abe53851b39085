"""Creates the research clients from the settings."""

from dataclasses import dataclass
from functools import cache

from stipple.research.language_model import ChatCompletionsClient, LanguageModel
from stipple.research.page_client import PageClient, PublicPageClient
from stipple.research.search import SearchEngine, SearxngClient
from stipple.research.settings import ResearchSettings

# The features of a process share one client, and so its limit on parallel requests.
get_chat_client = cache(ChatCompletionsClient)


@dataclass(frozen=True)
class ResearchClients:
    model: LanguageModel | None
    search: SearchEngine
    pages: PageClient


def create_language_model(settings: ResearchSettings) -> LanguageModel | None:
    """Return None unless `language_model_url` is set."""
    if settings.language_model_url is None:
        return None
    api_key = settings.language_model_api_key
    return get_chat_client(
        str(settings.language_model_url),
        settings.language_model_name,
        timeout_seconds=settings.language_model_timeout_seconds,
        parallel_request_count=settings.language_model_parallel_requests,
        api_key=api_key.get_secret_value() if api_key else None,
    )


def create_research_clients(settings: ResearchSettings) -> ResearchClients | None:
    """Return None unless `searxng_url` is set."""
    if settings.searxng_url is None:
        return None
    search = SearxngClient(str(settings.searxng_url))
    return ResearchClients(create_language_model(settings), search, PublicPageClient())
