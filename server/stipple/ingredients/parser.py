"""Parses an ingredient list as printed on a label or a web page.

The stages are `cleaning`, `sections`, `line_breaks`, `splitting`, `segmentation` and `prose`.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import groupby

from stipple.ingredients.cleaning import clean_text, find_percentage, remove_annotations
from stipple.ingredients.lexicon import list_words
from stipple.ingredients.line_breaks import join_lines
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import make_lookup_key, normalize_name, remove_absence_claims
from stipple.ingredients.prose import drop_prose, isolate_prose
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.sections import SectionKind, split_sections
from stipple.ingredients.segmentation import rejoin_split_names, split_run_on_entry
from stipple.ingredients.splitting import split_entries, split_sentences

MAX_LIST_LENGTH = 20_000
# Text above the heading is marketing copy, unless it names this many reference ingredients.
MIN_UNTITLED_LIST_LENGTH = 5

_SECTION_HEADINGS = {
    SectionKind.ACTIVE: "Active ingredients: ",
    SectionKind.MAIN: "Ingredients: ",
    SectionKind.MAY_CONTAIN: "May contain: ",
}
# "CI 77491, 77492" prints the prefix once.
_BARE_COLOR_INDEX = re.compile(r"^(?=\d{5}\b)")


class IngredientListTooLongError(ValueError):
    def __init__(self, length: int) -> None:
        super().__init__(f"text has {length:,} characters; the limit is {MAX_LIST_LENGTH:,}")


@dataclass(frozen=True)
class ParsedIngredient:
    """One entry of a list.

    For "Aqua/Water* 70%", `printed_name` is "Aqua/Water", `name` is "Aqua", `synonyms` is
    ("Water",) and `percentage` is 70.
    """

    printed_name: str
    name: str
    synonyms: tuple[str, ...] = ()
    percentage: float | None = None
    is_active: bool = False
    may_contain: bool = False


def parse_ingredient_list(text: str) -> list[ParsedIngredient]:
    """Return the distinct ingredients of `text` in printed order.

    Raises `IngredientListTooLongError` if `text` has more than `MAX_LIST_LENGTH` characters.
    """
    if len(text) > MAX_LIST_LENGTH:
        raise IngredientListTooLongError(len(text))
    ingredients = (
        _parse_entry(entry, kind)
        for kind, entries in _list_sections(clean_text(text))
        for entry in entries
    )
    return _deduplicate(filter(None, ingredients))


def _deduplicate(ingredients: Iterable[ParsedIngredient]) -> list[ParsedIngredient]:
    ingredients_by_key: dict[str, ParsedIngredient] = {}
    for ingredient in ingredients:
        ingredients_by_key.setdefault(make_lookup_key(ingredient.printed_name), ingredient)
    return list(ingredients_by_key.values())


def _list_sections(text: str) -> list[tuple[SectionKind, list[str]]]:
    sections = [(section.kind, _list_entries(section.text)) for section in split_sections(text)]
    titled_count = sum(len(entries) for kind, entries in sections if kind is SectionKind.MAIN)
    min_name_count = min(MIN_UNTITLED_LIST_LENGTH, 2 * titled_count)
    return [
        (kind, entries)
        for kind, entries in sections
        if kind is not SectionKind.UNTITLED or _count_reference_names(entries) >= min_name_count
    ]


def _list_entries(section_text: str) -> list[str]:
    entries_by_sentence = [
        [name for entry in split_entries(sentence) for name in split_run_on_entry(entry)]
        for sentence in split_sentences(join_lines(isolate_prose(section_text)))
    ]
    return rejoin_split_names(drop_prose(entries_by_sentence))


def _count_reference_names(entries: list[str]) -> int:
    return sum(find_reference_ingredient(entry) is not None for entry in entries)


def _parse_entry(entry: str, kind: SectionKind) -> ParsedIngredient | None:
    printed_name = remove_annotations(entry)
    if find_reference_ingredient(colorant := _BARE_COLOR_INDEX.sub("CI ", printed_name)):
        printed_name = colorant
    name, *synonyms = split_printed_name(printed_name)
    percentage = find_percentage(entry)
    if percentage == 0 or not list_words(printed_name) or _is_absence_claim(name):
        return None
    return ParsedIngredient(
        printed_name=printed_name,
        name=name,
        synonyms=tuple(synonyms),
        percentage=percentage,
        is_active=kind is SectionKind.ACTIVE,
        may_contain=kind is SectionKind.MAY_CONTAIN,
    )


def _is_absence_claim(name: str) -> bool:
    return not remove_absence_claims(normalize_name(name))


def format_ingredient_list(ingredients: Iterable[ParsedIngredient]) -> str:
    """Return editable text that `parse_ingredient_list` reads back as `ingredients`."""
    lines = (
        _SECTION_HEADINGS[kind] + ", ".join(map(_format_entry, section))
        for kind, section in groupby(ingredients, _get_section_kind)
    )
    text = "\n".join(lines)
    main_heading = _SECTION_HEADINGS[SectionKind.MAIN]
    return text.removeprefix(main_heading) if text.count(main_heading) == 1 else text


def _get_section_kind(ingredient: ParsedIngredient) -> SectionKind:
    if ingredient.is_active:
        return SectionKind.ACTIVE
    return SectionKind.MAY_CONTAIN if ingredient.may_contain else SectionKind.MAIN


def _format_entry(ingredient: ParsedIngredient) -> str:
    if ingredient.percentage is None:
        return ingredient.printed_name
    return f"{ingredient.printed_name} {ingredient.percentage:g}%"
