from datetime import timedelta
from uuid import uuid4

import pytest

from stipple.core.clock import get_current_time
from stipple.core.schemas import Currency
from tests.billing.allowances import get_remaining
from tests.plans.api import create_plan, get_plan, list_plan_ids, post_plan, update_profile


def set_saved(user, plan, is_saved):
    user.client.patch(f"/plans/{plan['id']}", json={"isSaved": is_saved}).raise_for_status()


def test_budget_of_20_covers_a_basic_routine_for_both_slots(create_user):
    plan = create_plan(create_user(), slots="both", budget=20)

    assert {step["slot"] for step in plan["steps"]} == {"am", "pm"}
    assert 0 < plan["totalCost"] <= 20
    assert plan["overBudgetAmount"] == 0


def test_budget_of_20_is_flagged_when_the_chosen_types_cost_more(create_user):
    product_types = ["cleanser", "retinoid", "sunscreen"]

    plan = create_plan(create_user(), budget=20, productTypes=product_types)

    assert (plan["totalCost"], plan["overBudgetAmount"]) == (26, 6)


def test_plan_without_research_is_ready_in_the_first_response(create_user):
    assert post_plan(create_user()).json()["status"] == "ready"


def test_excess_is_exact_to_the_cent(create_user):
    assert create_plan(create_user(), budget=18.9)["overBudgetAmount"] == 0.1


def test_product_of_both_slots_is_listed_once(create_user):
    plan = create_plan(create_user(), productTypes=["cleanser", "sunscreen"])

    products = [(product["productType"], product["slots"]) for product in plan["products"]]
    assert products == [("cleanser", "both"), ("sunscreen", "am")]


def test_list_has_the_ingredients_and_avoid_terms_of_the_full_plan(create_user):
    user = create_user(avoid_ingredients=["fragrance"])
    [step] = create_plan(user, slots="am", productTypes=["sunscreen"])["steps"]

    [summary] = user.client.get("/plans").json()["items"]

    assert summary["products"][0]["ingredients"] == step["suggestions"][0]["ingredients"] != []
    assert summary["appliedAvoidTerms"] == ["fragrance"]


@pytest.mark.parametrize("currency", Currency)
def test_plan_without_research_has_labeled_estimates_in_each_currency(create_user, currency):
    user = create_user()
    update_profile(user, currency=currency)

    plan = create_plan(user)

    assert plan["currency"] == currency
    assert {(item["isEstimate"], item["estPrice"] > 0) for item in plan["products"]} == {
        (True, True)
    }


def test_plan_keeps_its_currency_when_the_profile_changes(create_user):
    user = create_user()
    plan = create_plan(user)

    update_profile(user, currency="JPY")

    assert get_plan(user, plan) == plan


def test_plan_uses_the_rolling_profile_after_a_scan(create_user, complete_scan):
    user = create_user()
    complete_scan(user)

    plan = create_plan(user, kind="pore")

    assert plan["hasSkinProfile"] is True
    assert any(" scores " in step["reason"] for step in plan["steps"])


def test_both_avoid_lists_apply(create_user):
    user = create_user(avoid_ingredients=["BHA"])

    plan = create_plan(user, slots="pm", productTypes=["exfoliant"], avoid=["Gluconolactone"])

    assert [step["productId"] for step in plan["steps"]] == ["lactic_exfoliant"]


def test_product_types_are_accepted_as_people_spell_them(create_user):
    spellings = ["Moisturiser", "MOISTURIZER", " Spot treatment "]

    plan = create_plan(create_user(), productTypes=spellings)

    assert plan["productTypes"] == ["moisturizer", "spot_treatment"]


@pytest.mark.parametrize(
    ("field", "value"), [("productTypes", ["perfume"]), ("budget", -1), ("budget", 1e9)]
)
def test_invalid_field_is_named(create_user, field, value):
    response = post_plan(create_user(), **{field: value})

    assert response.status_code == 422
    assert field in response.text


def test_second_plan_on_free_is_refused(create_user):
    user = create_user()
    create_plan(user)

    assert post_plan(user).status_code == 402


def test_retry_returns_the_same_plan_and_counts_once(create_user):
    user = create_user("max")
    idempotency_key = uuid4()

    plan_ids = {post_plan(user, idempotency_key).json()["id"] for _ in range(2)}

    assert (len(plan_ids), get_remaining(user, "plan")) == (1, 19)


@pytest.mark.parametrize(("slots", "product_type"), [("pm", "sunscreen"), ("am", "retinoid")])
def test_plan_that_meets_no_chosen_type_uses_no_quota(create_user, slots, product_type):
    user = create_user()

    plan = create_plan(user, slots=slots, productTypes=[product_type])

    assert (plan["steps"], get_remaining(user, "plan")) == ([], 1)


def test_plan_without_steps_is_not_saved(create_user):
    user = create_user()

    create_plan(user, slots="am", productTypes=["retinoid"])

    assert list_plan_ids(user) == []


def test_plan_obeys_the_skin_context_of_the_profile(create_user):
    user = create_user()
    update_profile(user, hasSensitiveSkin=True, hasDrySkin=True)

    plan = create_plan(user, productTypes=["mask", "exfoliant"], kind="pore")

    assert [product["id"] for product in plan["products"]] == ["hydrating_mask", "pha_exfoliant"]


def choose_suggestion(user, plan, product_id, suggestion_id):
    choice = {"productId": product_id, "suggestionId": suggestion_id}
    return user.client.patch(f"/plans/{plan['id']}", json={"choice": choice})


def test_chosen_alternative_leads_both_slots_and_sets_the_total(create_consenting_user):
    user = create_consenting_user()
    plan = create_plan(user, depth="deep", productTypes=["cleanser"])
    alternative = plan["steps"][0]["suggestions"][1]

    choose_suggestion(user, plan, plan["steps"][0]["productId"], alternative["id"])

    plan = get_plan(user, plan)
    assert [step["suggestions"][0] for step in plan["steps"]] == [alternative] * 2
    assert (plan["totalCost"], plan["isSaved"]) == (alternative["estPrice"], True)


@pytest.mark.parametrize(("product_id", "suggestion_id"), [("gentle_cleanser", 7), ("soap", 0)])
def test_unknown_alternative_is_not_found(create_user, product_id, suggestion_id):
    user = create_user()

    response = choose_suggestion(user, create_plan(user), product_id, suggestion_id)

    assert response.status_code == 404


def test_plans_are_listed_newest_first(create_user):
    user = create_user("pro")
    plan_ids = [create_plan(user)["id"] for _ in range(2)]

    assert list_plan_ids(user) == plan_ids[::-1]


def test_deleting_a_plan_refunds_nothing(create_user):
    user = create_user()

    user.client.delete(f"/plans/{create_plan(user)['id']}").raise_for_status()

    assert (list_plan_ids(user), get_remaining(user, "plan")) == ([], 0)


def test_deleting_a_queued_plan_releases_its_quota(create_consenting_user, executor):
    user = create_consenting_user()

    with executor.defer_jobs():
        plan = post_plan(user, depth="deep").json()
        user.client.delete(f"/plans/{plan['id']}").raise_for_status()

    assert get_remaining(user, "plan") == 20


def test_unsaved_plan_leaves_the_list(create_user):
    user = create_user()

    set_saved(user, create_plan(user), False)

    assert list_plan_ids(user) == []


@pytest.mark.parametrize(("is_saved", "expected_status"), [(False, 404), (True, 200)])
def test_unsaved_plan_expires_after_a_day_unless_saved_again(
    create_user, runtime, time_machine, is_saved, expected_status
):
    user = create_user()
    plan = create_plan(user)
    set_saved(user, plan, False)
    set_saved(user, plan, is_saved)

    time_machine.move_to(get_current_time() + timedelta(hours=25))
    runtime.scheduler.run_tasks()

    assert user.client.get(f"/plans/{plan['id']}").status_code == expected_status
