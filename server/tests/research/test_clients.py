import json
import time
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from uuid import uuid4

import pytest
from pydantic import BaseModel, ValidationError
from structlog.testing import capture_logs

from stipple.core.workers import JobCancelledError, JobRun, current_run
from stipple.research.clients import create_language_model, create_research_clients
from stipple.research.errors import ResearchError
from stipple.research.model_claims import ProductClaim
from stipple.research.settings import ResearchSettings

PRIVATE_TEXT = "Fernhill"


class NestedReply(BaseModel):
    products: list[ProductClaim] = []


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


def test_research_requires_a_search_address():
    settings = build_settings(language_model_url="http://model.example", language_model_name="a")

    assert create_research_clients(settings) is None


def test_research_needs_no_model():
    clients = create_research_clients(build_settings(searxng_url="http://search.example"))

    assert clients.model is None


def test_features_share_one_model_client():
    settings = build_settings(language_model_url="http://model.example", language_model_name="a")

    assert create_language_model(settings) is create_language_model(settings)


def call_model(servers):
    return servers.clients.model.generate_reply("Extract.", {"query": PRIVATE_TEXT}, NestedReply)


def call_search(servers):
    return servers.clients.search.search_web(PRIVATE_TEXT)


def capture_failure(call, servers):
    """Return the level, code and cause of the one line that a failing `call` logs."""
    with capture_logs() as logs, pytest.raises(ResearchError):
        call(servers)
    (line,) = logs
    assert PRIVATE_TEXT not in str(line)
    return line["log_level"], line["code"], line["cause"]


@pytest.mark.parametrize(("server_name", "call"), [("model", call_model), ("search", call_search)])
class TestFailingServer:
    def test_endless_whitespace_ends_at_the_deadline(self, research_servers, server_name, call):
        getattr(research_servers, server_name).is_endless = True

        failure = capture_failure(call, research_servers)

        assert failure == ("warning", "research_timeout", "deadline exceeded")

    @pytest.mark.parametrize("status", [400, 401, 403])
    def test_refusal_is_a_configuration_error(self, research_servers, server_name, call, status):
        getattr(research_servers, server_name).status = status

        failure = capture_failure(call, research_servers)

        assert failure == ("error", "research_misconfigured", f"HTTP {status}")


def test_reply_that_reached_the_token_limit_is_invalid(research_servers):
    research_servers.model.finish_reason = "length"

    failure = capture_failure(call_model, research_servers)

    assert failure == ("warning", "research_invalid_reply", "finish_reason is length")


def test_invalid_reply_is_logged_without_its_text(research_servers):
    research_servers.model.raw_content = PRIVATE_TEXT

    failure = capture_failure(call_model, research_servers)

    assert failure == ("warning", "research_invalid_reply", "NestedReply: json_invalid")


def test_reasoning_is_turned_off(research_servers):
    call_model(research_servers)

    assert research_servers.model.requests[0]["chat_template_kwargs"] == {"enable_thinking": False}


def test_model_receives_one_request_at_a_time(research_servers):
    events = []

    def record_request(data):
        events.append("start")
        time.sleep(0.1)
        events.append("end")
        return {}

    research_servers.model.reply = record_request

    with ThreadPoolExecutor() as executor:
        list(executor.map(call_model, [research_servers] * 3))

    assert events == ["start", "end"] * 3


def test_cancelling_the_job_ends_its_call(research_servers):
    run = JobRun(uuid4(), pools={}, on_worker_acquired=lambda: None)
    research_servers.model.reply = lambda data: run.cancel()
    research_servers.model.is_stalled = True
    context = copy_context()
    context.run(current_run.set, run)

    with pytest.raises(JobCancelledError):
        context.run(call_model, research_servers)


def test_model_address_requires_a_model_name():
    with pytest.raises(ValidationError, match="language_model_name"):
        build_settings(language_model_url="http://model.example/v1")
