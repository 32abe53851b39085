"""Judges a researched product by its ingredient list."""

from collections.abc import Sequence

from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.concerns import Effect, find_concern_effects
from stipple.ingredients.families import collect_family_ids, load_clash_pairs
from stipple.ingredients.prohibited import find_prohibition
from stipple.plans.formulas import Formula
from stipple.plans.needs import Need
from stipple.plans.types import Product

MAX_LISTED_INGREDIENTS = 3


def find_opposing_family_ids(family_ids: set[str]) -> set[str]:
    """Return the families that clash with any of `family_ids`."""
    return {
        opposing_id
        for pair in load_clash_pairs()
        for side, opposing_side in ((pair.am, pair.pm), (pair.pm, pair.am))
        if family_ids.intersection(side)
        for opposing_id in opposing_side
    }


def is_suitable_product(product: Product, formula: Formula, avoid_terms: Sequence[str]) -> bool:
    """An active that can clash is allowed only as the formula's own, which decides its slot."""
    family_ids = collect_family_ids(product.ingredients)
    return (
        (formula.family_id is None or formula.family_id in family_ids)
        and not find_opposing_family_ids(family_ids - {formula.family_id})
        and not find_avoid_matches(product.ingredients, avoid_terms)
        and not any(map(find_prohibition, product.ingredients))
    )


def list_ingredients_with_effect(
    product: Product, effect: Effect, needs: Sequence[Need]
) -> list[str]:
    """Return the first ingredients of `product` that have `effect` on one of `needs`."""
    concerns = {need.concern for need in needs}
    return [
        name
        for name in product.ingredients
        if any(
            found.effect is effect and found.concern in concerns
            for found in find_concern_effects(name)
        )
    ][:MAX_LISTED_INGREDIENTS]
