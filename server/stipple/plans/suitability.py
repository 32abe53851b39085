"""Judges a researched product by its ingredient list."""

from collections.abc import Collection
from typing import Any

from stipple.domain.skin import Concern
from stipple.guidance.treatments import TREATMENTS_BY_FAMILY
from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.concerns import (
    ConcernEffect,
    Effect,
    SkinTrait,
    find_concern_effects,
    find_trait_effects,
)
from stipple.ingredients.families import collect_family_ids
from stipple.ingredients.prohibited import find_prohibition
from stipple.ingredients.relatives import find_related_matches
from stipple.plans.formulas import Formula
from stipple.plans.types import PlanInput, Product

MAX_LISTED_INGREDIENTS = 3
IRRITANT_FAMILY_IDS = frozenset(
    family_id for family_id, treatment in TREATMENTS_BY_FAMILY.items() if treatment.may_irritate
)


def is_suitable_product(product: Product, formula: Formula, plan_input: PlanInput) -> bool:
    """An irritant is allowed only as the formula's own, which decides its slot and weekdays."""
    family_ids = collect_family_ids(product.ingredients)
    return (
        (formula.family_id is None or formula.family_id in family_ids)
        and IRRITANT_FAMILY_IDS.isdisjoint(family_ids - {formula.family_id})
        and not find_avoid_matches(product.ingredients, plan_input.avoid_terms)
        and not find_related_matches(product.ingredients, plan_input.avoid_terms)
        and not list_ingredients_with_effect(product, Effect.MAY_AGGRAVATE, plan_input.skin_traits)
        and not any(map(find_prohibition, product.ingredients))
    )


def list_ingredients_with_effect(
    product: Product, effect: Effect, targets: Collection[Concern | SkinTrait]
) -> list[str]:
    """Return the first ingredients of `product` that have `effect` on one of `targets`."""

    def has_effect(name: str) -> bool:
        effects: list[ConcernEffect[Any]] = [*find_concern_effects(name), *find_trait_effects(name)]
        return any(found.effect is effect and found.concern in targets for found in effects)

    return list(filter(has_effect, product.ingredients))[:MAX_LISTED_INGREDIENTS]
