"""Expands candidates into the priced options among which the search chooses."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property

from stipple.domain.skin import Concern
from stipple.ingredients.concerns import Effect, SkinTrait
from stipple.plans.candidates import Candidate
from stipple.plans.formulas import build_estimate, load_formulas
from stipple.plans.needs import Need
from stipple.plans.rules import Requirement, can_share_plan, needs_moisturizer
from stipple.plans.suitability import list_ingredients_with_effect
from stipple.plans.types import PlanInput, Product, ProductType

HELPFUL_INGREDIENT_BONUS = 2
AGGRAVATING_INGREDIENT_PENALTY = 10


@dataclass(frozen=True)
class Option:
    """One product in one or both slots. It is paid for once."""

    candidate: Candidate
    product: Product
    strengths: tuple[int, ...]
    """How well it treats each of the plan's needs, strongest need first."""
    prerequisites: frozenset[Requirement]
    """The requirements that it adds to a plan."""
    blocked_formula_ids: frozenset[str]
    helpful_ingredients: list[str]
    aggravating_ingredients: list[str]

    @cached_property
    def benefit(self) -> int:
        benefit = self.candidate.benefit
        if self.product.sources:
            benefit += HELPFUL_INGREDIENT_BONUS * len(self.helpful_ingredients)
            benefit -= AGGRAVATING_INGREDIENT_PENALTY * len(self.aggravating_ingredients)
        return benefit

    @cached_property
    def coverage(self) -> frozenset[Requirement]:
        """The requirements that the option meets."""
        concerns = (need.concern for need in self.candidate.strengths)
        return frozenset({self.candidate.formula.product_type, *concerns})


def list_options(
    group: Sequence[Candidate],
    products_by_formula: Mapping[str, Sequence[Product]],
    plan_input: PlanInput,
    needs: Sequence[Need],
) -> list[Option]:
    """Use estimates only if research found no product for any candidate of `group`."""
    has_products = any(products_by_formula.get(candidate.formula.id) for candidate in group)
    return [
        _build_option(candidate, product, plan_input, needs)
        for candidate in group
        for product in (
            products_by_formula.get(candidate.formula.id, [])
            if has_products
            else [build_estimate(candidate.formula, plan_input.currency)]
        )
    ]


def _build_option(
    candidate: Candidate, product: Product, plan_input: PlanInput, needs: Sequence[Need]
) -> Option:
    formula = candidate.formula
    concerns = [need.concern for need in needs if set(need.zones) & set(candidate.zones)]
    targets: list[Concern | SkinTrait] = [*concerns, *plan_input.skin_traits]
    adds_moisturizer = needs_moisturizer(formula) and not plan_input.product_types
    return Option(
        candidate,
        product,
        strengths=tuple(candidate.strengths.get(need, 0) for need in needs),
        prerequisites=frozenset([ProductType.MOISTURIZER] if adds_moisturizer else []),
        blocked_formula_ids=frozenset(
            other.id for other in load_formulas() if not can_share_plan(formula, other, plan_input)
        ),
        helpful_ingredients=list_ingredients_with_effect(product, Effect.HELPS, targets),
        aggravating_ingredients=list_ingredients_with_effect(
            product, Effect.MAY_AGGRAVATE, targets
        ),
    )
