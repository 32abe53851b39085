import json

import pytest
from pydantic import BaseModel, ValidationError

from stipple.research.clients import create_language_model, create_research_clients
from stipple.research.extraction import ExtractedProduct
from stipple.research.settings import ResearchSettings


class NestedReply(BaseModel):
    products: list[ExtractedProduct] = []


def build_settings(**values):
    unset_values = {"language_model_url": None, "language_model_name": "", "searxng_url": None}
    return ResearchSettings(**unset_values | values)


def test_reply_schema_is_sent_without_references_and_shown_in_the_prompt(research_servers):
    research_servers.clients.model.generate_reply("Extract.", {}, NestedReply)

    (request,) = research_servers.model.requests
    schema_text = json.dumps(request["response_format"]["json_schema"]["schema"])
    assert "page_index" in schema_text
    assert "$ref" not in schema_text
    assert schema_text in request["messages"][0]["content"]


def test_model_client_uses_the_configured_name_and_key(research_servers):
    settings = build_settings(
        language_model_url=research_servers.model_url,
        language_model_name="local-model",
        language_model_api_key="test-key",
    )

    create_language_model(settings).generate_reply("Extract.", {}, NestedReply)

    assert research_servers.model.requests[0]["model"] == "local-model"
    assert research_servers.model.authorization == "Bearer test-key"


def test_search_directives_in_a_query_are_sent_as_words(research_servers):
    research_servers.clients.search.search_web("!!g :fr <3 serum & cream")

    assert research_servers.search.queries == ["g fr 3 serum & cream"]


@pytest.mark.parametrize(
    "values",
    [
        {},
        {"searxng_url": "http://search.example"},
        {"language_model_url": "http://model.example/v1", "language_model_name": "local-model"},
    ],
)
def test_research_requires_both_addresses(values):
    assert create_research_clients(build_settings(**values)) is None


def test_model_address_requires_a_model_name():
    with pytest.raises(ValidationError, match="language_model_name"):
        build_settings(language_model_url="http://model.example/v1")
