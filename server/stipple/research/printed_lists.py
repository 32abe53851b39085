"""Finds the passages of a page that are ingredient lists."""

from collections.abc import Set
from itertools import groupby

from stipple.ingredients.lexicon import is_lexicon_word, list_words
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import (
    MAX_LIST_LENGTH,
    MIN_UNTITLED_LIST_LENGTH,
    parse_ingredient_list,
)
from stipple.ingredients.prose import resembles_ingredient
from stipple.ingredients.sections import has_heading, split_sections

MIN_INGREDIENT_SHARE = 0.5
MIN_LEXICON_WORD_SHARE = 0.25


def is_heading(line: str) -> bool:
    return not any(section.text for section in split_sections(line))


def may_hold_ingredients(line: str, expected_keys: Set[str]) -> bool:
    """A fast filter, because parsing every line of a long page takes seconds."""
    words, line_key = list_words(line), make_lookup_key(line)
    has_lexicon_words = sum(map(is_lexicon_word, words)) >= MIN_LEXICON_WORD_SHARE * len(words)
    return has_lexicon_words or any(key in line_key for key in expected_keys)


def is_list_line(line: str, expected_keys: Set[str]) -> bool:
    is_candidate = may_hold_ingredients(line, expected_keys)
    entries = parse_ingredient_list(line[:MAX_LIST_LENGTH]) if is_candidate else []
    if not entries:
        return is_heading(line)
    ingredient_count = sum(
        make_lookup_key(entry.name) in expected_keys or resembles_ingredient(entry.printed_name)
        for entry in entries
    )
    return ingredient_count >= MIN_INGREDIENT_SHARE * len(entries)


def may_be_full_list(text: str) -> bool:
    """A few names without a heading are highlights, which would hide the other ingredients."""
    if len(text) > MAX_LIST_LENGTH:
        return False
    return has_heading(text) or len(parse_ingredient_list(text)) >= MIN_UNTITLED_LIST_LENGTH


def find_printed_lists(page_text: str, expected_keys: Set[str] = frozenset()) -> list[str]:
    """Return each run of consecutive lines that hold ingredients, as text for the parser.

    A name whose lookup key is in `expected_keys` counts as an ingredient even if it is unfamiliar.
    """
    runs = groupby(page_text.splitlines(), lambda line: is_list_line(line, expected_keys))
    printed_lists = (",\n".join(lines) for is_list, lines in runs if is_list)
    return list(filter(may_be_full_list, printed_lists))
