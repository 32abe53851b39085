"""Parses an ingredient list as printed on a label or a web page.

The stages are `cleaning`, `sections`, `claims`, `line_breaks`, `splitting`, `segmentation` and
`prose`. `reading` accounts for the text that they drop.
"""

import re
from collections.abc import Iterable
from dataclasses import dataclass, replace
from itertools import groupby, islice

from stipple.ingredients.claims import remove_claims
from stipple.ingredients.cleaning import clean_text, find_percentage, remove_annotations
from stipple.ingredients.lexicon import is_common_word, list_words, load_lexicon, load_words
from stipple.ingredients.line_breaks import join_lines
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.prose import drop_prose, isolate_prose, trim_captions
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import WATER
from stipple.ingredients.sections import Section, SectionKind, split_other_products, split_sections
from stipple.ingredients.segmentation import rejoin_split_names, split_run_on_entry
from stipple.ingredients.splitting import split_entries, split_sentences

MAX_LIST_LENGTH = 20_000
# Text above the heading is marketing copy, unless it starts with water or names this many
# reference ingredients.
MIN_UNTITLED_LIST_LENGTH = 5
# With fewer entries above "You may also like", the product's own list may follow that heading.
MIN_OWN_LIST_LENGTH = 3
# No real list has more entries outside the reference. Trying to repair each one is slow, so the
# text after them is only shown as unread and searched for avoided terms.
MAX_UNKNOWN_ENTRY_COUNT = 200

_SECTION_HEADINGS = {
    SectionKind.ACTIVE: "Active ingredients: ",
    SectionKind.MAIN: "Ingredients: ",
    SectionKind.MAY_CONTAIN: "May contain: ",
}
_ENTRY = re.compile(r"[^.,;•\n]+")
# "CI 77491, 77492" prints the prefix once.
_BARE_COLOR_INDEX = re.compile(r"^(?=\d{5}\b)")
# A food additive's number, or a Colour Index number whose prefix lost a letter.
_SUBSTANCE_NUMBER = re.compile(r"^(?:E[ -]?\d{3,4}|[CI] ?\d{5}$)", re.IGNORECASE)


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


@dataclass(frozen=True)
class ParsedSection:
    """`section.text` has no absence claims. `entries` pairs parts of it with their ingredient."""

    section: Section
    entries: list[tuple[str, ParsedIngredient]]


def parse_ingredient_list(text: str) -> list[ParsedIngredient]:
    """Return the distinct ingredients of `text` in printed order.

    Raises `IngredientListTooLongError` if `text` has more than `MAX_LIST_LENGTH` characters.
    """
    return list_ingredients(parse_sections(text))


def parse_sections(text: str) -> list[ParsedSection]:
    """Return every section of `text`, including those that hold no ingredient list."""
    if len(text) > MAX_LIST_LENGTH:
        raise IngredientListTooLongError(len(text))
    listed_text, excess_text = _split_excess_text(clean_text(text))
    own_text, other_products_text = split_other_products(listed_text)
    sections = _parse_sections(own_text)
    if other_products_text and sum(len(item.entries) for item in sections) < MIN_OWN_LIST_LENGTH:
        sections, other_products_text = _parse_sections(listed_text), ""
    other_sections = (
        Section(SectionKind.UNTITLED, remove_claims(other_products_text)),
        Section(SectionKind.UNTITLED, excess_text, is_unread=True),
    )
    return [*sections, *(ParsedSection(item, []) for item in other_sections if item.text)]


def _split_excess_text(text: str) -> tuple[str, str]:
    """Split `text` after `MAX_UNKNOWN_ENTRY_COUNT` entries that the reference lacks."""
    entries = (entry for entry in _ENTRY.finditer(text) if _is_unknown_entry(entry[0].strip()))
    excess_entry = next(islice(entries, MAX_UNKNOWN_ENTRY_COUNT, None), None)
    index = excess_entry.start() if excess_entry else len(text)
    return text[:index], text[index:]


def _is_unknown_entry(entry: str) -> bool:
    """Prose does not count, so that a shop's page can precede the list."""
    words = list_words(entry)
    is_prose = any(is_common_word(word) for word in words if word not in load_lexicon())
    return bool(words) and not is_prose and not find_reference_ingredient(entry)


def list_ingredients(sections: Iterable[ParsedSection]) -> list[ParsedIngredient]:
    ingredients_by_key: dict[str, ParsedIngredient] = {}
    for section in sections:
        for _, ingredient in section.entries:
            ingredients_by_key.setdefault(make_lookup_key(ingredient.printed_name), ingredient)
    return list(ingredients_by_key.values())


def _parse_sections(text: str) -> list[ParsedSection]:
    sections = list(map(_parse_section, split_sections(text)))
    titled_count = sum(
        len(item.entries) for item in sections if item.section.kind is SectionKind.MAIN
    )
    min_name_count = min(MIN_UNTITLED_LIST_LENGTH, 2 * titled_count)
    return [
        item if _holds_list(item, min_name_count) else replace(item, entries=[])
        for item in sections
    ]


def _parse_section(section: Section) -> ParsedSection:
    text = remove_claims(section.text)
    entries = [
        (entry, ingredient)
        for entry in _list_entries(text)
        if (ingredient := _parse_entry(entry, section.kind))
    ]
    return ParsedSection(replace(section, text=text), entries)


def _list_entries(section_text: str) -> list[str]:
    entries_by_sentence = [
        [
            name
            for entry in trim_captions(split_entries(sentence))
            for name in split_run_on_entry(entry)
        ]
        for sentence in split_sentences(join_lines(isolate_prose(section_text)))
    ]
    return rejoin_split_names(drop_prose(entries_by_sentence))


def _holds_list(parsed: ParsedSection, min_name_count: int) -> bool:
    references = list(
        filter(None, (find_reference_ingredient(entry) for entry, _ in parsed.entries))
    )
    return (
        parsed.section.kind is not SectionKind.UNTITLED
        or len(references) >= min_name_count
        or (len(references) >= MIN_OWN_LIST_LENGTH and references[0].inci_name == WATER)
    )


def _may_name_substance(name: str) -> bool:
    has_word = not load_words("descriptors", "conjunctions").issuperset(list_words(name))
    return has_word or bool(_SUBSTANCE_NUMBER.search(name) or find_reference_ingredient(name))


def _parse_entry(entry: str, kind: SectionKind) -> ParsedIngredient | None:
    printed_name = remove_annotations(entry)
    if find_reference_ingredient(colorant := _BARE_COLOR_INDEX.sub("CI ", printed_name)):
        printed_name = colorant
    if not _may_name_substance(printed_name):
        return None
    name, *synonyms = split_printed_name(printed_name)
    return ParsedIngredient(
        printed_name=printed_name,
        name=name,
        synonyms=tuple(synonyms),
        percentage=find_percentage(entry),
        is_active=kind is SectionKind.ACTIVE,
        may_contain=kind is SectionKind.MAY_CONTAIN,
    )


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
