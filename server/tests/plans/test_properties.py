"""Seeded properties over profiles, budgets, currencies, avoid lists and researched products."""

from dataclasses import replace
from decimal import Decimal
from itertools import combinations, product
from math import prod
from random import Random

from hypothesis import HealthCheck, assume, given, settings
from hypothesis import strategies as st

from stipple.core.schemas import Currency
from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.skin import PoreShape, Zone
from stipple.guidance.ranking import GOAL_BY_METRIC
from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.families import collect_family_ids, find_clashes
from stipple.plans.candidates import list_candidate_groups, list_requirements
from stipple.plans.formulas import PRICE_LEVELS, estimate_price
from stipple.plans.needs import list_needs
from stipple.plans.options import list_options
from stipple.plans.search import find_best_selection
from stipple.plans.types import PlanInput, PlanKind, PlanSlots, PlanSource, Product, ProductType
from tests.plans.inputs import run_planner

AVOID_TERMS = [
    *("Fragrance", "retinoids", "BHA", "aha", "PHA", "vitamin C", "Niacinamide", "clay"),
    *("benzoyl peroxide", "azelaic acid", "peptides", "zinc oxide", "octocrylene", "silicones"),
]
EXTRA_INGREDIENTS = [
    *("Parfum", "Dimethicone", "Niacinamide", "Retinyl Palmitate", "Glycolic Acid"),
    *("Ascorbic Acid", "Glycerin", "Squalane", "Panthenol", "Xanthan Gum", "Citric Acid"),
]
MAX_ENUMERATED_COMBINATIONS = 5000

SEEDED = settings(
    derandomize=True, max_examples=100, deadline=None, suppress_health_check=list(HealthCheck)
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
    rolling_profile = [
        ZoneMeasurement(
            zone,
            scores=Scores(*rng.choices(range(101), k=6)) if rng.random() < 0.9 else None,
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
        goals=rng.sample(list(GOAL_BY_METRIC.values()), rng.randrange(4)),
        rolling_profile=rolling_profile if rng.random() < 0.8 else [],
    )


seeds = st.integers(0, 2**32)
plan_inputs = seeds.map(build_random_input)
finders = st.none() | seeds.map(RandomProductFinder)


def has_clash(options):
    return any(
        set(first.slots) & set(second.slots)
        and find_clashes(first.product.ingredients, second.product.ingredients)
        for first, second in combinations(options, 2)
    )


def enumerate_outcomes(groups, requirements):
    """Return the cost and benefit of each clash-free combination that misses the least."""
    outcomes_by_unmet_count = {}
    for choices in product(*([None, *group] for group in groups)):
        options = list(filter(None, choices))
        unmet_count = len(requirements.difference(*(option.coverage for option in options)))
        min_unmet_count = min(outcomes_by_unmet_count, default=unmet_count)
        if unmet_count <= min_unmet_count and not has_clash(options):
            cost = sum(option.product.price for option in options)
            benefit = sum(option.benefit for option in options)
            outcomes_by_unmet_count.setdefault(unmet_count, []).append((cost, benefit))
    return outcomes_by_unmet_count[min(outcomes_by_unmet_count)]


@SEEDED
@given(plan_inputs)
def test_search_agrees_with_exhaustive_enumeration(plan_input):
    needs = list_needs(plan_input)
    requirements = list_requirements(plan_input, needs)
    candidate_groups = list_candidate_groups(plan_input, needs)
    groups = [list_options(group, {}, plan_input, needs) for group in candidate_groups]
    assume(prod(len(group) + 1 for group in groups) <= MAX_ENUMERATED_COMBINATIONS)
    outcomes = enumerate_outcomes(groups, requirements)
    affordable_benefits = [benefit for cost, benefit in outcomes if cost <= plan_input.budget]

    selection = find_best_selection(groups, requirements, plan_input.budget)

    if affordable_benefits:
        assert selection.cost <= plan_input.budget
        assert selection.benefit == max(affordable_benefits)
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
def test_no_slot_holds_a_clash_even_among_alternatives(plan_input, finder):
    steps = run_planner(plan_input, finder).routine.steps

    for first, second in combinations(steps, 2):
        if first.slot == second.slot:
            assert find_clashes(list_ingredients(first), list_ingredients(second)) == []


@SEEDED
@given(plan_inputs, finders)
def test_retinoids_are_evening_only_with_a_pregnancy_caution(plan_input, finder):
    for step in run_planner(plan_input, finder).routine.steps:
        if "retinoid" in collect_family_ids(list_ingredients(step)):
            assert step.slot == "pm"
            assert "pregnant" in step.caution


@SEEDED
@given(plan_inputs.filter(lambda plan_input: plan_input.slots.includes("am")), finders)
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
