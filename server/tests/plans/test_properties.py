"""Seeded properties over profiles, budgets, currencies, avoid lists and researched products."""

from dataclasses import replace
from decimal import Decimal
from itertools import combinations, product
from math import prod
from random import Random

import pytest
from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from stipple.core.schemas import Currency
from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.skin import Goal, PoreShape, Zone
from stipple.guidance.care_plan import build_care_plan
from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.families import collect_family_ids, find_clashes
from stipple.plans.candidates import list_candidate_groups
from stipple.plans.formulas import PRICE_LEVELS, estimate_price
from stipple.plans.needs import list_needs
from stipple.plans.options import list_options
from stipple.plans.rules import can_share_plan, list_requirements
from stipple.plans.search import find_efficient_selections, select_within_budget
from stipple.plans.types import PlanInput, PlanKind, PlanSlots, PlanSource, Product, ProductType
from tests.plans.inputs import run_planner

AVOID_TERMS = [
    *("Fragrance", "retinoids", "BHA", "aha", "PHA", "vitamin C", "Niacinamide", "clay"),
    *("benzoyl peroxide", "azelaic acid", "peptides", "zinc oxide", "octocrylene", "silicones"),
]
EXTRA_INGREDIENTS = [
    *("Parfum", "Dimethicone", "Niacinamide", "Retinyl Palmitate", "Glycolic Acid"),
    *("Ascorbic Acid", "Glycerin", "Squalane", "Panthenol", "Xanthan Gum", "Citric Acid"),
    *("Sulfur", "Alcohol Denat."),
]
ACID_AND_RETINOID_IDS = {"aha", "bha", "pha", "retinoid"}
IRRITANT_IDS = {"aha", "bha", "retinoid", "benzoyl_peroxide", "vitamin_c", "sulfur"}
MAX_ENUMERATED_COMBINATIONS = 2000

SEEDED = settings(
    derandomize=True, max_examples=200, deadline=None, suppress_health_check=list(HealthCheck)
)


class RandomProductFinder:
    """Finds up to three products for a formula, with random prices and extra ingredients."""

    def __init__(self, seed):
        self._seed = seed

    def find_products(self, formula, currency, max_pages):
        rng = Random(f"{self._seed}:{formula.id}")
        estimate = estimate_price(formula.price_usd, currency)
        return [
            Product(
                name=f"{formula.id} {index}",
                price=round(estimate * rng.randint(50, 200) / 100, 2),
                ingredients=("Aqua", *formula.ingredients, *rng.sample(EXTRA_INGREDIENTS, 2)),
                sources=(PlanSource(title="Shop", url="https://shop.example/"),),
            )
            for index in range(rng.randint(0, 3))
        ]


def build_random_input(seed):
    rng = Random(seed)
    currency = rng.choice(list(Currency))
    score_limits = rng.choices([20, 60, 101], k=6)
    rolling_profile = [
        ZoneMeasurement(
            zone,
            scores=Scores(*map(rng.randrange, score_limits)) if rng.random() < 0.9 else None,
            pore_shape=rng.choice([*PoreShape, None]),
        )
        for zone in Zone
    ]
    return PlanInput(
        kind=rng.choice(list(PlanKind)),
        slots=rng.choice(list(PlanSlots)),
        budget=round(rng.randrange(10_000) * PRICE_LEVELS[currency].multiplier / 100, 2),
        currency=currency,
        product_types=rng.sample(list(ProductType), rng.choice([0, 0, 0, 1, 2, 3, 5, 9])),
        avoid_terms=rng.sample(AVOID_TERMS, rng.randrange(7)),
        goals=rng.sample(list(Goal), rng.randrange(4)),
        rolling_profile=rolling_profile if rng.random() < 0.8 else [],
        has_sensitive_skin=rng.random() < 0.2,
        has_dry_skin=rng.random() < 0.2,
    )


seeds = st.integers(0, 2**32)
plan_inputs = seeds.map(build_random_input)
automatic_inputs = plan_inputs.map(lambda plan_input: replace(plan_input, product_types=()))
finders = st.none() | seeds.map(RandomProductFinder)


def enumerate_outcomes(groups, requirements, plan_input, need_count):
    """Return the cost and value of each compatible combination that misses the least."""
    outcomes_by_unmet_count = {}
    for choices in product(*([None, *group] for group in groups)):
        options = list(filter(None, choices))
        required = requirements.union(*(option.prerequisites for option in options))
        unmet_count = len(required.difference(*(option.coverage for option in options)))
        min_unmet_count = min(outcomes_by_unmet_count, default=unmet_count)
        pairs = combinations((option.candidate.formula for option in options), 2)
        if unmet_count <= min_unmet_count and all(
            can_share_plan(*pair, plan_input) for pair in pairs
        ):
            cost = sum(option.product.price for option in options)
            strengths = tuple(
                max((option.strengths[index] for option in options), default=0)
                for index in range(need_count)
            )
            value = (strengths, sum(option.benefit for option in options))
            outcomes_by_unmet_count.setdefault(unmet_count, []).append((cost, value))
    return outcomes_by_unmet_count[min(outcomes_by_unmet_count)]


@SEEDED
@given(plan_inputs)
def test_search_agrees_with_exhaustive_enumeration(plan_input):
    needs = list_needs(plan_input)
    requirements = list_requirements(plan_input, needs)
    candidate_groups = list_candidate_groups(plan_input, needs)
    groups = [list_options(group, {}, plan_input, needs) for group in candidate_groups]
    assume(prod(len(group) + 1 for group in groups) <= MAX_ENUMERATED_COMBINATIONS)
    outcomes = enumerate_outcomes(groups, requirements, plan_input, len(needs))
    affordable_values = [value for cost, value in outcomes if cost <= plan_input.budget]

    selections = find_efficient_selections(groups, requirements, len(needs))
    selection = select_within_budget(selections, plan_input.budget)

    if affordable_values:
        assert selection.cost <= plan_input.budget
        assert selection.value == max(affordable_values)
    else:
        assert selection.cost == min(cost for cost, _ in outcomes)


@SEEDED
@given(plan_inputs, finders)
def test_total_is_within_budget_or_flagged_with_the_exact_excess(plan_input, finder):
    plan = run_planner(plan_input, finder)

    picks = [step.suggestions[0] for step in plan.routine.steps]
    expected_total = sum({pick.name: pick.est_price for pick in picks}.values())
    assert plan.total_cost == expected_total
    assert plan.over_budget_amount == max(expected_total - plan_input.budget, 0)


@SEEDED
@given(plan_inputs, finders)
def test_plan_is_flagged_only_by_what_the_cheapest_plan_exceeds(plan_input, finder):
    cheapest_cost = run_planner(replace(plan_input, budget=Decimal(0)), finder).total_cost

    plan = run_planner(plan_input, finder)

    assert plan.over_budget_amount == max(cheapest_cost - plan_input.budget, 0)


@SEEDED
@given(plan_inputs, finders)
def test_no_suggestion_has_an_avoided_ingredient(plan_input, finder):
    steps = run_planner(plan_input, finder).routine.steps

    names = [name for step in steps for item in step.suggestions for name in item.ingredients]
    assert find_avoid_matches(names, plan_input.avoid_terms) == []


def list_ingredients(step):
    return [name for suggestion in step.suggestions for name in suggestion.ingredients]


@SEEDED
@given(plan_inputs, finders)
def test_no_slot_holds_a_clash_on_one_day_even_among_alternatives(plan_input, finder):
    steps = run_planner(plan_input, finder).routine.steps

    for first, second in combinations(steps, 2):
        if first.slot == second.slot and set(first.weekdays) & set(second.weekdays):
            assert find_clashes(list_ingredients(first), list_ingredients(second)) == []


@SEEDED
@given(plan_inputs, finders)
def test_retinoids_are_evening_only_with_a_pregnancy_caution(plan_input, finder):
    for step in run_planner(plan_input, finder).routine.steps:
        if "retinoid" in collect_family_ids(list_ingredients(step)):
            assert step.slot == "pm"
            assert "pregnant" in step.caution


@SEEDED
@given(automatic_inputs.filter(lambda plan_input: plan_input.slots.includes("am")), finders)
def test_sunscreen_ends_the_morning_unless_every_filter_is_avoided(plan_input, finder):
    assume(not {"zinc oxide", "octocrylene"} <= set(plan_input.avoid_terms))

    steps = run_planner(plan_input, finder).routine.steps
    assume(steps)

    assert [step for step in steps if step.slot == "am"][-1].product_type == "sunscreen"


@SEEDED
@given(plan_inputs, finders)
def test_each_chosen_type_is_either_planned_or_explained(plan_input, finder):
    routine = run_planner(plan_input, finder).routine

    planned_types = {step.product_type for step in routine.steps}
    explained_types = {unmet_type.product_type for unmet_type in routine.unmet_types}
    assert set(plan_input.product_types) <= planned_types ^ explained_types


def collect_step_families(steps):
    return collect_family_ids(name for step in steps for name in list_ingredients(step))


@SEEDED
@given(plan_inputs.filter(lambda plan_input: plan_input.product_types), finders)
def test_chosen_types_are_not_added_to(plan_input, finder):
    steps = run_planner(plan_input, finder).routine.steps

    assert {step.product_type for step in steps} <= set(plan_input.product_types)


@SEEDED
@given(plan_inputs.filter(lambda plan_input: plan_input.product_types))
def test_without_exclusions_only_a_retinoid_or_a_sunscreen_can_be_unmet(plan_input):
    unrestricted_input = replace(plan_input, avoid_terms=(), budget=Decimal(0))

    unmet_types = run_planner(unrestricted_input).routine.unmet_types

    assert {item.product_type for item in unmet_types} <= {"retinoid", "sunscreen"}


@SEEDED
@given(plan_inputs, finders)
def test_no_day_has_two_irritants(plan_input, finder):
    steps = run_planner(plan_input, finder).routine.steps

    irritant_steps = [step for step in steps if collect_step_families([step]) & IRRITANT_IDS]
    weekdays = [weekday for step in irritant_steps for weekday in step.weekdays]
    assert len(weekdays) == len(set(weekdays))


@SEEDED
@given(automatic_inputs, finders)
def test_redness_goal_gets_one_irritant_at_most(plan_input, finder):
    steps = run_planner(replace(plan_input, goals=["redness"]), finder).routine.steps

    assert len(collect_step_families(steps) & IRRITANT_IDS) <= 1


@SEEDED
@given(plan_inputs, finders)
def test_acid_or_retinoid_comes_with_a_moisturizer_or_with_advice(plan_input, finder):
    routine = run_planner(plan_input, finder).routine
    assume(collect_step_families(routine.steps) & ACID_AND_RETINOID_IDS)

    is_planned = "moisturizer" in {step.product_type for step in routine.steps}
    is_advised = "moisturizer" in {note.kind for note in routine.notes}
    assert is_planned or (plan_input.product_types and is_advised)


@SEEDED
@given(automatic_inputs, finders)
def test_no_acid_or_retinoid_is_chosen_if_every_sunscreen_is_avoided(plan_input, finder):
    plan_input = replace(plan_input, avoid_terms=["zinc oxide", "octocrylene"])

    steps = run_planner(plan_input, finder).routine.steps

    assert not collect_step_families(steps) & ACID_AND_RETINOID_IDS


@pytest.mark.parametrize(
    ("context", "excluded_ids"),
    [
        ({"has_sensitive_skin": True}, IRRITANT_IDS | {"fragrance", "drying_alcohol"}),
        ({"has_dry_skin": True}, {"benzoyl_peroxide", "sulfur", "clay", "drying_alcohol"}),
        ({"avoid_terms": ["pregnant"]}, {"retinoid", "bha"}),
    ],
)
@SEEDED
@given(plan_inputs, finders)
def test_no_suggestion_breaks_the_skin_context(context, excluded_ids, plan_input, finder):
    steps = run_planner(replace(plan_input, **context), finder).routine.steps

    assert not collect_step_families(steps) & excluded_ids


@SEEDED
@given(automatic_inputs)
def test_plan_and_report_agree_on_the_slots_and_days_of_each_active(plan_input):
    care_plan = build_care_plan(plan_input.rolling_profile, plan_input.care_context)

    steps = run_planner(plan_input).routine.steps

    for treatment in {step.treatment for step in care_plan.steps if step.treatment.family_id}:
        for step in steps:
            if step.family_id == treatment.family_id:
                assert step.slot in treatment.slots
                assert tuple(step.weekdays) == treatment.weekdays
