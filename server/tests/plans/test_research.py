"""Runs the real research clients against loopback mocks."""

import json
from dataclasses import replace

import pytest

from stipple.core.schemas import Currency
from stipple.plans.dependencies import PlanServices
from stipple.plans.formulas import load_formulas
from stipple.plans.planner import RoutinePlanner
from stipple.plans.web_finder import WebProductFinder
from tests.accounts.api import get_error
from tests.billing.allowances import get_remaining
from tests.plans.api import create_plan, get_plan, post_plan, update_profile
from tests.research.shop_pages import build_json_ld

EXFOLIANT_REQUEST = {"slots": "pm", "productTypes": ["exfoliant"]}
DEEP_REQUEST = EXFOLIANT_REQUEST | {"depth": "deep"}
INGREDIENTS = "Aqua, Salicylic Acid, Glycerin, Butylene Glycol, Xanthan Gum, Phenoxyethanol"


@pytest.fixture
def plan_services(research_servers):
    planner = RoutinePlanner(WebProductFinder(research_servers.clients))
    return PlanServices(planner, deep_planner=planner)


@pytest.fixture
def add_offer(research_servers):
    """Serve a shop page. The mock model reports its product, changed by `claims`."""
    claims_by_title = {}

    def add_shop_page(name="Pore Liquid", price=12.99, ingredients=INGREDIENTS, claims=None):
        index = len(claims_by_title)
        title, url = f"Fernhill {name} | Shop {index}", f"http://shop{index}.example/product"
        body = f"<h1>Fernhill {name}</h1><p>${price}</p><p>Ingredients: {ingredients}</p>"
        research_servers.add_page(url, title=title, body=body, query_word="salicylic")
        claims_by_title[title] = {
            "brand": "Fernhill",
            "name": name,
            "list_index": 0,
            "product_type": "exfoliant",
            "price": price,
        } | (claims or {})
        return url

    research_servers.model.reply = lambda data: {
        "products": [
            {"page_index": page["page_index"], **claims_by_title[page["title"]]}
            for page in data["pages"]
        ]
    }
    return add_shop_page


def get_suggestions(plan):
    (step,) = plan["steps"]
    return step["suggestions"]


def count_research_calls(servers):
    return len(servers.search.queries) + len(servers.model.requests) + len(servers.web.requests)


def test_suggestion_has_the_price_ingredients_and_source_of_its_page(create_user, add_offer):
    url = add_offer()

    (suggestion,) = get_suggestions(create_plan(create_user(), **EXFOLIANT_REQUEST))

    assert (suggestion["name"], suggestion["estPrice"]) == ("Fernhill Pore Liquid", 12.99)
    assert suggestion["ingredients"] == INGREDIENTS.split(", ")
    assert [source["url"] for source in suggestion["sources"]] == [url]


@pytest.mark.parametrize(
    "offer",
    [
        pytest.param({"claims": {"price": 4.99}}, id="invented price"),
        pytest.param({"claims": {"name": "Miracle Drops"}}, id="invented name"),
        pytest.param({"claims": {"page_index": 7}}, id="invented page"),
        pytest.param({"claims": {"product_type": "cleanser"}}, id="other product type"),
        pytest.param({"price": 0.15}, id="unit price"),
        pytest.param({"ingredients": INGREDIENTS.replace("Salicylic", "Citric")}, id="no active"),
        pytest.param({"ingredients": f"{INGREDIENTS}, Retinol"}, id="second active"),
        pytest.param({"ingredients": f"{INGREDIENTS}, Zinc Pyrithione"}, id="prohibited"),
        pytest.param({"ingredients": f"{INGREDIENTS}…"}, id="cut-off list"),
        pytest.param({"ingredients": f"{INGREDIENTS}, Zxqwv"}, id="unrecognized name"),
    ],
)
def test_unverified_or_unsuitable_product_gives_way_to_an_estimate(create_user, add_offer, offer):
    add_offer(**offer)

    (suggestion,) = get_suggestions(create_plan(create_user(), **EXFOLIANT_REQUEST))

    assert suggestion["isEstimate"] is True


def test_avoided_ingredient_excludes_a_product(create_user, add_offer):
    add_offer("Rose Peel", 5, f"{INGREDIENTS}, Parfum")
    add_offer("Pore Liquid")

    plan = create_plan(create_user(avoid_ingredients=["fragrance"]), **EXFOLIANT_REQUEST)

    assert [item["name"] for item in get_suggestions(plan)] == ["Fernhill Pore Liquid"]


def test_relative_of_an_avoided_ingredient_excludes_a_product(create_user, add_offer):
    add_offer("Rose Peel", 5, f"{INGREDIENTS}, Lecithin")
    add_offer("Pore Liquid")

    plan = create_plan(create_user(avoid_ingredients=["soy"]), **EXFOLIANT_REQUEST)

    assert [item["name"] for item in get_suggestions(plan)] == ["Fernhill Pore Liquid"]


def test_avoided_term_beside_the_list_excludes_a_product(create_user, add_offer):
    add_offer("Rose Peel", 5, f"{INGREDIENTS}. Made in a facility that handles nuts.")
    add_offer("Pore Liquid")

    plan = create_plan(create_user(avoid_ingredients=["peanut"]), **EXFOLIANT_REQUEST)

    assert [item["name"] for item in get_suggestions(plan)] == ["Fernhill Pore Liquid"]


def test_structured_page_needs_no_model(research_servers):
    offer = {"price": "9.50", "priceCurrency": "USD"}
    body = build_json_ld(name="BHA Exfoliant", offers=offer, ingredients=INGREDIENTS)
    research_servers.add_page("http://shop.example/bha", body=body)
    finder = WebProductFinder(replace(research_servers.clients, model=None))
    formula = next(item for item in load_formulas() if item.product_type == "exfoliant")

    (product,) = finder.find_products(formula, Currency.USD, max_pages=3)

    assert (product.full_name, product.price) == ("Fernhollow BHA Exfoliant", 9.5)


@pytest.mark.parametrize("name", ["BHA Peel", "Salicylic Acid Cleanser", "BHA Body Peel"])
def test_model_is_not_asked_about_a_name_that_states_its_type(
    create_user, add_offer, research_servers, name
):
    add_offer(name)

    (suggestion,) = get_suggestions(create_plan(create_user(), **EXFOLIANT_REQUEST))

    assert suggestion["isEstimate"] == (name != "BHA Peel")
    assert research_servers.model.requests == []


def test_research_receives_no_profile_data(create_user, complete_scan, add_offer, research_servers):
    add_offer()
    user = create_user(avoid_ingredients=["lanolin"])
    complete_scan(user)
    private_values = ("lanolin", "beeswax", "43.21", "cheek", "oil_prone", str(user.id))

    create_plan(user, avoid=["beeswax"], budget=43.21, **EXFOLIANT_REQUEST)

    sent_text = json.dumps([research_servers.search.queries, research_servers.model.requests])
    assert "salicylic acid" in sent_text
    assert [value for value in private_values if value in sent_text] == []


def test_standard_plan_falls_back_to_estimates_when_research_fails(create_user, research_servers):
    research_servers.search.status = 500

    plan = create_plan(create_user())

    assert plan["status"] == "ready"
    assert {product["isEstimate"] for product in plan["products"]} == {True}


def test_progress_is_readable_while_research_runs(create_user, add_offer, research_servers):
    user = create_user()
    add_offer()
    observed_plans = []

    def observe_plan(data):
        observed_plans.extend(user.client.get("/plans").json()["items"])
        return {"products": []}

    research_servers.model.reply = observe_plan

    plan = create_plan(user, **EXFOLIANT_REQUEST)

    states = [
        (item["status"], item["completedSearchCount"], item["totalSearchCount"])
        for item in (*observed_plans, plan)
    ]
    assert states == [("analysing", 0, 2), ("ready", 2, 2)]


@pytest.mark.parametrize(("depth", "expected_count"), [("standard", 2), ("deep", 4)])
def test_deeper_research_compares_more_products(
    create_consenting_user, add_offer, depth, expected_count
):
    for name in ("Alpha", "Beta", "Gamma", "Delta", "Omega"):
        add_offer(f"{name} Liquid")

    plan = create_plan(create_consenting_user(), depth=depth, **EXFOLIANT_REQUEST)

    assert len(get_suggestions(plan)) == expected_count


def test_product_of_two_shops_has_both_sources_and_the_lower_price(create_user, add_offer):
    urls = [add_offer(price=14), add_offer(price=11)]

    (suggestion,) = get_suggestions(create_plan(create_user(), **EXFOLIANT_REQUEST))

    assert suggestion["estPrice"] == 11
    assert [source["url"] for source in suggestion["sources"]] == urls[::-1]


def test_deeper_research_excludes_a_recalled_product(
    create_consenting_user, add_offer, research_servers
):
    add_offer("Night Peel", price=5)
    add_offer("Pore Liquid")
    research_servers.add_page(
        "https://www.fda.gov/safety/recalls/fernhill",
        title="Recall of Fernhill Night Peel",
        body="<p>Return it to the shop.</p>",
        query_word="recall",
    )

    plan = create_plan(create_consenting_user(), **DEEP_REQUEST)

    suggestions = [(item["name"], item["safetyStatus"]) for item in get_suggestions(plan)]
    assert suggestions == [("Fernhill Pore Liquid", "none_found")]
    assert [item["name"] for item in plan["excludedProducts"]] == ["Fernhill Night Peel"]


@pytest.mark.parametrize(
    ("search_status", "expected_code"), [(429, "research_busy"), (200, "research_no_products")]
)
def test_deeper_research_that_fails_or_finds_nothing_uses_no_quota(
    create_consenting_user, research_servers, search_status, expected_code
):
    user = create_consenting_user()
    research_servers.search.status = search_status

    plan = create_plan(user, **DEEP_REQUEST)

    assert (plan["status"], plan["errorCode"]) == ("failed", expected_code)
    assert get_remaining(user, "plan") == 20


@pytest.mark.parametrize("tier", ["free", "pro"])
def test_deeper_research_below_max_is_refused(create_consenting_user, research_servers, tier):
    response = post_plan(create_consenting_user(tier), **DEEP_REQUEST)

    assert (response.status_code, response.json()["upgradeTier"]) == (402, "max")
    assert count_research_calls(research_servers) == 0


def test_deeper_research_without_consent_is_refused(create_user, research_servers):
    response = post_plan(create_user("max"), **DEEP_REQUEST)

    assert get_error(response) == (403, "research_consent_required")
    assert count_research_calls(research_servers) == 0


def test_consent_withdrawn_while_queued_stops_the_research(
    create_consenting_user, research_servers, executor
):
    user = create_consenting_user()

    with executor.defer_jobs():
        plan = post_plan(user, **DEEP_REQUEST).json()
        update_profile(user, consentDeepResearch=False)

    assert get_plan(user, plan)["errorCode"] == "research_consent_required"
    assert count_research_calls(research_servers) == 0


def test_server_without_research_refuses_it_and_uses_no_quota(
    app, plan_services, create_consenting_user
):
    app.state.plan_services = replace(plan_services, deep_planner=None)
    user = create_consenting_user()

    assert get_error(post_plan(user, **DEEP_REQUEST)) == (422, "deep_research_unavailable")
    assert get_remaining(user, "plan") == 20
