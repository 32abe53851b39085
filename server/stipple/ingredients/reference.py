"""Finds printed ingredient names in the reference table."""

from stipple.ingredients.names import split_printed_name
from stipple.ingredients.reference_table import ReferenceIngredient, get_reference_ingredient


def _list_references(printed_name: str) -> list[ReferenceIngredient]:
    names = (printed_name, *split_printed_name(printed_name))
    return list(filter(None, map(get_reference_ingredient, names)))


def find_reference_ingredient(printed_name: str) -> ReferenceIngredient | None:
    """Look up `printed_name` as a whole, then by each name that it is printed with."""
    return next(iter(_list_references(printed_name)), None)


def list_equivalent_names(printed_name: str) -> tuple[str, ...]:
    """Return the names printed in `printed_name` and the reference's names for each."""
    reference_names = (name for entry in _list_references(printed_name) for name in entry.names)
    return tuple(dict.fromkeys((*split_printed_name(printed_name), *reference_names)))
