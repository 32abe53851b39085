"""Creates the research clients from the settings."""

from dataclasses import dataclass

from stipple.research.language_model import ChatCompletionsClient, LanguageModel
from stipple.research.page_client import PageClient, PublicPageClient
from stipple.research.search import SearchEngine, SearxngClient
from stipple.research.settings import ResearchSettings


@dataclass(frozen=True)
class ResearchClients:
    model: LanguageModel
    search: SearchEngine
    pages: PageClient


def create_language_model(settings: ResearchSettings) -> LanguageModel | None:
    """Return None unless `language_model_url` is set."""
    if settings.language_model_url is None:
        return None
    api_key = settings.language_model_api_key
    return ChatCompletionsClient(
        str(settings.language_model_url),
        settings.language_model_name,
        timeout_seconds=settings.language_model_timeout_seconds,
        api_key=api_key.get_secret_value() if api_key else None,
    )


def create_research_clients(settings: ResearchSettings) -> ResearchClients | None:
    """Return None unless both `language_model_url` and `searxng_url` are set."""
    model = create_language_model(settings)
    if model is None or settings.searxng_url is None:
        return None
    return ResearchClients(model, SearxngClient(str(settings.searxng_url)), PublicPageClient())
