"""Tells an ingredient list from other text."""

from collections.abc import Sequence

from stipple.ingredients.parser import ParsedIngredient
from stipple.ingredients.prose import resembles_ingredient
from stipple.research.printed_lists import MIN_INGREDIENT_FRACTION


def is_ingredient_list(entries: Sequence[ParsedIngredient]) -> bool:
    ingredient_count = sum(resembles_ingredient(entry.printed_name) for entry in entries)
    return ingredient_count >= MIN_INGREDIENT_FRACTION * len(entries)
