from dataclasses import replace

from fastapi.testclient import TestClient

from stipple.app import create_app


def get_capabilities(runtime, services, *, lookup=None, language_model=None, deep_planner=None):
    products = replace(services.products, lookup=lookup)
    plans = replace(services.plans, deep_planner=deep_planner)
    services = replace(services, products=products, plans=plans, language_model=language_model)
    app = create_app(runtime, services)
    capabilities = TestClient(app).get("/capabilities").raise_for_status().json()
    return [name for name, is_available in capabilities.items() if is_available]


def test_server_without_research_has_no_capability(runtime, services):
    assert get_capabilities(runtime, services) == []


def test_name_lookup_needs_a_lookup(runtime, services):
    assert get_capabilities(runtime, services, lookup=object()) == ["nameLookup"]


def test_ai_guidance_needs_a_language_model(runtime, services):
    assert get_capabilities(runtime, services, language_model=object()) == ["aiGuidance"]


def test_deep_research_needs_a_deep_planner(runtime, services):
    assert get_capabilities(runtime, services, deep_planner=object()) == ["deepResearch"]
