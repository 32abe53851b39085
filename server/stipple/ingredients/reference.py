"""Finds printed ingredient names in the reference table."""

from functools import lru_cache

from stipple.ingredients.names import split_printed_name
from stipple.ingredients.reference_table import ReferenceIngredient, get_reference_ingredient
from stipple.ingredients.spelling import correct_spelling


def find_reference_ingredient(printed_name: str) -> ReferenceIngredient | None:
    """Look up `printed_name` as a whole, then by each name that it is printed with."""
    names = (printed_name, *split_printed_name(printed_name))
    return next(filter(None, map(get_reference_ingredient, names)), None)


@lru_cache(maxsize=8192)
def resolve_names(printed_name: str) -> tuple[ReferenceIngredient, ...]:
    """Return an entry for each name in `printed_name`, allowing for misspellings.

    A name that the reference lacks gets an entry without synonyms or roles.
    """
    names = map(correct_spelling, split_printed_name(printed_name))
    return tuple(
        get_reference_ingredient(name) or ReferenceIngredient(name, synonyms=(), roles=())
        for name in names
    )


def list_equivalent_names(printed_name: str) -> tuple[str, ...]:
    """Return the names printed in `printed_name` and the reference's names for each."""
    reference_names = (name for entry in resolve_names(printed_name) for name in entry.names)
    return tuple(dict.fromkeys((*split_printed_name(printed_name), *reference_names)))
