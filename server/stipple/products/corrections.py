"""Applies a user's correction to a report's list."""

from collections.abc import Iterable
from dataclasses import replace

from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.reading import ListReading
from stipple.ingredients.reference import resolve_names
from stipple.products.errors import CorrectionLimitError, DifferentProductError
from stipple.products.models import MAX_CORRECTIONS, ProductReport
from stipple.products.schemas import IngredientCorrection
from stipple.products.types import IngredientSource

# Corrections may remove this fraction of the names that were first read with certainty, or
# `MIN_REMOVAL_ALLOWANCE` of them if that is more.
MAX_REMOVED_FRACTION = 1 / 3
MIN_REMOVAL_ALLOWANCE = 2


def apply_correction(
    report: ProductReport, reading: ListReading, correction: IngredientCorrection
) -> None:
    """Replace the list with `reading`, and keep each mark that was neither edited nor confirmed.

    Only a change of the ingredients counts against the limit.
    """
    if list(reading.ingredients) != report.ingredients:
        _count_change(report, reading)
    if not correction.is_complete:
        reading = _carry_over_marks(report.reading, reading)
    was_partial = report.is_partial
    names = {ingredient.printed_name for ingredient in reading.ingredients}
    uncertain_keys = set(map(make_lookup_key, report.uncertain_names))
    confirmed_names = names.intersection([*report.confirmed_names, *correction.confirmed_names])

    report.record_list(reading, IngredientSource.USER)
    report.is_partial = was_partial and not correction.is_complete
    report.uncertain_names = sorted(
        name for name in names if make_lookup_key(name) in uncertain_keys
    )
    report.confirmed_names = sorted(confirmed_names)
    if correction.is_complete:
        report.gaps = []


def _count_change(report: ProductReport, reading: ListReading) -> None:
    if report.remaining_corrections == 0:
        raise CorrectionLimitError(f"A report allows {MAX_CORRECTIONS} corrections.")
    # Each correction is compared with the first list, so that three cannot replace it in steps.
    original_names = report.original_names or sorted(
        set(report.ingredient_names).difference(report.list_uncertain_names())
    )
    if _is_other_product(original_names, (item.printed_name for item in reading.ingredients)):
        raise DifferentProductError("ingredientsText lacks too many of the report's ingredients.")
    report.original_names = original_names
    report.remaining_corrections -= 1


def _is_other_product(original_names: Iterable[str], names: Iterable[str]) -> bool:
    original_keys, keys = _collect_keys(original_names), _collect_keys(names)
    allowance = max(MIN_REMOVAL_ALLOWANCE, MAX_REMOVED_FRACTION * len(original_keys))
    removed_count = len(original_keys - keys)
    return removed_count > allowance or 0 < removed_count == len(original_keys)


def _collect_keys(names: Iterable[str]) -> set[str]:
    return {make_lookup_key(resolve_names(name)[0].inci_name) for name in names}


def _carry_over_marks(previous: ListReading, reading: ListReading) -> ListReading:
    """The editable text holds only the ingredients, so the rest of `previous` still applies.

    Adding ingredients is the edit that answers a gap.
    """
    was_extended = len(reading.ingredients) > len(previous.ingredients)
    other_lines = [*previous.other_text.splitlines(), *reading.other_text.splitlines()]
    return replace(
        reading,
        gaps=reading.gaps or (() if was_extended else previous.gaps),
        unread_texts=tuple(dict.fromkeys(previous.unread_texts + reading.unread_texts)),
        other_text="\n".join(dict.fromkeys(other_lines)),
    )
