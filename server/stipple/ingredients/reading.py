"""Accounts for all of a text: its ingredients, the rest, and signs that the list is not whole.

The rest is whatever the parsed entries do not cover, so no parser stage can lose text unnoticed.
"""

import re
from collections.abc import Iterator, Sequence
from dataclasses import dataclass, field
from enum import StrEnum

from stipple.ingredients.families import collect_family_ids
from stipple.ingredients.lexicon import list_words
from stipple.ingredients.normalization import TOKEN, make_lookup_key
from stipple.ingredients.parser import (
    ParsedIngredient,
    ParsedSection,
    list_ingredients,
    parse_sections,
)
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.reference_table import WATER, Role
from stipple.ingredients.sections import Section, SectionKind
from stipple.ingredients.truncation import is_truncated
from stipple.ingredients.unread_text import has_words, is_unread_line, list_ambiguous_claims

# This many consecutive entries are a full list wherever they stand. Highlights are shorter.
MIN_SELF_EVIDENT_LENGTH = 8
# A formula's base, such as water or an oil, is among this many first entries.
MAX_BASE_POSITION = 2
MIN_TOTAL_PERCENTAGE = 99

_BASE_ROLES = frozenset(
    (Role.SOLVENT, Role.EMOLLIENT, Role.ABSORBENT, Role.ABRASIVE, Role.CLEANSING, Role.PROPELLANT)
)
_BASE_WORDS = frozenset(
    ("bicarbonate", "butter", "glycerin", "juice", "oil", "powder", "water", "wax", "cera")
)
_WATER_SOLUBLE_FAMILY_IDS = frozenset(("aha", "hyaluronic_acid", "niacinamide", "peptide"))
_ELLIPSIS = re.compile(r"[\s,(]*\.{3}")
_LINE_CONTINUES = re.compile(r"[ :,-]*\w")


class ListGap(StrEnum):
    """A reason why the product may hold ingredients that its list lacks."""

    HIGHLIGHTS = "highlights"
    ACTIVES_ONLY = "actives_only"
    CUT_OFF = "cut_off"


@dataclass(frozen=True)
class ListReading:
    ingredients: tuple[ParsedIngredient, ...]
    unread_texts: tuple[str, ...] = ()
    """Text that was not understood and may name ingredients."""
    other_text: str = ""
    """Directions, captions and other prose, without absence claims."""
    gaps: tuple[ListGap, ...] = ()


@dataclass
class _Run:
    """Entries with no other words between them, and the text up to the next entry."""

    section: Section
    ingredients: list[ParsedIngredient] = field(default_factory=list)
    following_text: str = ""
    has_ellipsis: bool = False
    starts_in_sentence: bool = False


def read_ingredient_text(text: str) -> ListReading:
    """Raise `IngredientListTooLongError` if `text` has more than `MAX_LIST_LENGTH` characters."""
    sections = parse_sections(text)
    runs = [run for section in sections for run in _split_runs(section)]
    lines = [line for run in runs if not run.section.is_unread for line in _list_lines(run)]
    skipped_lines = (line for run in runs if run.section.is_unread for line in _list_lines(run))
    unread_texts = (*filter(is_unread_line, lines), *skipped_lines, *list_ambiguous_claims(text))
    gap = _find_gap([run for run in runs if run.ingredients], text, has_other_text=bool(lines))
    return ListReading(
        ingredients=tuple(list_ingredients(sections)),
        unread_texts=unread_texts,
        other_text="\n".join(line for line in lines if line not in unread_texts),
        gaps=(gap,) if gap else (),
    )


def _list_lines(run: _Run) -> list[str]:
    return [line.strip(" .,;:•-") for line in run.following_text.splitlines() if has_words(line)]


def _locate_entries(parsed: ParsedSection) -> Iterator[tuple[int, int, ParsedIngredient]]:
    """Yield the start and end of each entry in its section's text, ignoring punctuation."""
    keys: list[str] = []
    starts_by_offset: dict[int, int] = {}
    ends_by_offset: dict[int, int] = {}
    offset = 0
    for token in TOKEN.finditer(parsed.section.text):
        keys.append(make_lookup_key(token[0]))
        starts_by_offset[offset] = token.start()
        offset += len(keys[-1])
        ends_by_offset[offset] = token.end()

    text_key, cursor = "".join(keys), 0
    for entry, ingredient in parsed.entries:
        key = make_lookup_key(entry)
        offset = text_key.find(key, cursor)
        while offset >= 0 and not (
            offset in starts_by_offset and offset + len(key) in ends_by_offset
        ):
            offset = text_key.find(key, offset + 1)
        if offset >= 0:
            cursor = offset + len(key)
            yield starts_by_offset[offset], ends_by_offset[cursor], ingredient


def _split_runs(parsed: ParsedSection) -> list[_Run]:
    """The first run has no ingredients if other words precede the first entry."""
    runs = [_Run(parsed.section)]
    previous_end = 0
    for start, end, ingredient in _locate_entries(parsed):
        skipped_text = parsed.section.text[previous_end:start]
        if has_words(skipped_text):
            runs[-1].following_text = skipped_text
            starts_in_sentence = skipped_text.rstrip(" ")[-1].isalpha()
            runs.append(_Run(parsed.section, starts_in_sentence=starts_in_sentence))
        elif _ELLIPSIS.match(skipped_text.lstrip(")%*")):
            runs[-1].has_ellipsis = True
        runs[-1].ingredients.append(ingredient)
        previous_end = end
    runs[-1].following_text = parsed.section.text[previous_end:]
    for run in runs:
        run.following_text = run.following_text.lstrip(")%*")
    return runs


def _find_gap(runs: Sequence[_Run], text: str, *, has_other_text: bool) -> ListGap | None:
    main_kinds = (SectionKind.MAIN, SectionKind.UNTITLED)
    main_runs = [run for run in runs if run.section.kind in main_kinds]
    full_runs = [run for run in main_runs if not run.section.is_highlights]
    longest_run = max(full_runs, key=lambda run: len(run.ingredients), default=None)
    colorant_runs = [run for run in runs if run.section.kind is SectionKind.MAY_CONTAIN]
    if longest_run and any(_is_cut_off(run, text) for run in (longest_run, *colorant_runs[-1:])):
        return ListGap.CUT_OFF
    is_only_run = len(full_runs) == 1
    if any(_is_formula(run, is_only_run, has_other_text) for run in full_runs) or not runs:
        return None
    if any(run.section.kind is SectionKind.ACTIVE for run in runs):
        has_inactives = any(run.section.kind is SectionKind.MAIN for run in runs)
        return None if has_inactives else ListGap.ACTIVES_ONLY
    return ListGap.HIGHLIGHTS if main_runs else ListGap.CUT_OFF


def _is_cut_off(run: _Run, text: str) -> bool:
    last_name = run.ingredients[-1].printed_name
    return run.has_ellipsis or is_truncated(last_name, run.following_text, text)


def _lacks_base(ingredients: Sequence[ParsedIngredient]) -> bool:
    """Return whether a short list without water needs some, or its amounts leave a remainder."""
    percentages = [item.percentage for item in ingredients if item.percentage is not None]
    if len(percentages) == len(ingredients):
        return sum(percentages) < MIN_TOTAL_PERCENTAGE
    family_ids = collect_family_ids(item.printed_name for item in ingredients)
    entries = [resolve_names(item.printed_name)[0] for item in ingredients[:MAX_BASE_POSITION]]
    return not _WATER_SOLUBLE_FAMILY_IDS.isdisjoint(family_ids) or not any(
        _BASE_ROLES.intersection(entry.roles)
        or _BASE_WORDS.intersection(list_words(entry.inci_name))
        for entry in entries
    )


def _is_formula(run: _Run, is_only_run: bool, has_other_text: bool) -> bool:
    """Tell a whole list from a few ingredients that a description picks out."""
    if len(run.ingredients) >= MIN_SELF_EVIDENT_LENGTH:
        return True
    entries = [resolve_names(item.printed_name)[0] for item in run.ingredients]
    if any(entry.inci_name == WATER for entry in entries[:-1]) and not run.starts_in_sentence:
        return True
    is_titled = run.section.kind is SectionKind.MAIN and is_only_run
    stands_alone = not has_other_text or (
        is_titled and not _LINE_CONTINUES.match(run.following_text)
    )
    return stands_alone and not _lacks_base(run.ingredients)
