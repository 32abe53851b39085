"""Tells ingredient names from the directions, claims, footnotes and addresses around them."""

import re
from collections.abc import Iterable
from functools import lru_cache

from stipple.ingredients.brackets import remove_bracketed_text
from stipple.ingredients.families import find_family_ids
from stipple.ingredients.lexicon import (
    is_lexicon_word,
    list_words,
    load_prose_words,
    remove_descriptors,
)
from stipple.ingredients.recognition import is_recognized_name
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import get_reference_ingredient

MAX_NAME_WORD_COUNT = 8
MIN_TRIMMED_LIST_LENGTH = 2
# A sentence within prose is a list again if this many of its entries resemble ingredients.
MIN_EMBEDDED_LIST_LENGTH = 3

# Phrases and footnote marks that end a list even where no full stop precedes them.
_PROSE_OPENING = re.compile(
    r"""\b(?:directions?|warnings?|caution|precautions?|how\ to\ use|made\ in|distributed\ by
        |manufactured\ (?:by|for|in)|for\ external\ use|keep\ out|avoid\ contact|mode\ d'emploi
        |conseils?\ d'utilisation|fabriqu[eé]|anwendung|hergestellt|www|https?|etc)\b
    | \b(?:(?:also\ )?contains|traces\ of)\b (?![^()]{0,70}\))
    | (?<=[^\s,;•:-])\s (?=\*+\ ?\w)""",
    re.IGNORECASE | re.VERBOSE,
)


def has_prose_word(text: str) -> bool:
    return not load_prose_words().isdisjoint(list_words(remove_bracketed_text(text)))


@lru_cache(maxsize=8192)
def resembles_ingredient(entry: str) -> bool:
    """Return whether `entry` is a recognized name or is mostly made of ingredient words."""
    if find_reference_ingredient(entry):
        return True
    name = remove_descriptors(remove_bracketed_text(entry))
    if has_prose_word(name):
        return False
    words = list_words(name)
    return 2 * sum(map(is_lexicon_word, words)) >= len(words) > 0 or is_recognized_name(entry)


def isolate_prose(text: str) -> str:
    """Start a new sentence at each footnote or known prose phrase."""
    return _PROSE_OPENING.sub(r". \g<0>. ", text)


def find_leading_name(text: str) -> str | None:
    """Return the longest recognized name at the start of `text`."""
    words = text.split()[:MAX_NAME_WORD_COUNT]
    return _find_first_name(" ".join(words[:end]) for end in range(len(words), 0, -1))


def _find_trailing_name(text: str) -> str | None:
    words = text.split()[-MAX_NAME_WORD_COUNT:]
    return _find_first_name(" ".join(words[start:]) for start in range(len(words)))


def _find_first_name(candidates: Iterable[str]) -> str | None:
    names = (name for name in candidates if not has_prose_word(name) and is_recognized_name(name))
    return next(names, None)


def trim_captions(entries: list[str]) -> list[str]:
    """Cut prose from the entries of a list that run into it: "Parfum Free shipping"."""
    if sum(map(resembles_ingredient, entries)) < MIN_TRIMMED_LIST_LENGTH:
        return entries
    trimmed_entries = []
    for index, entry in enumerate(entries):
        names: list[str | None] = []
        if has_prose_word(entry) and not is_recognized_name(entry):
            names.append(find_leading_name(entry) if index > 0 else None)
            names.append(_find_trailing_name(entry) if index < len(entries) - 1 else None)
        trimmed_entries += list(filter(None, names)) or [entry]
    return trimmed_entries


def drop_prose(sentences: list[list[str]]) -> list[str]:
    """Return the entries of the `sentences` that belong to an ingredient list.

    Unfamiliar entries are kept, unless their sentence has a prose word or continues prose. Prose
    between two ingredients is kept if it may name one: "Fragrance from essential oils".
    """
    list_indices = _find_list_indices(sentences)
    if not list_indices:
        return []
    return [
        entry
        for index in range(min(list_indices), max(list_indices) + 1)
        for entry in sentences[index]
        if index in list_indices or any(map(get_reference_ingredient, list_words(entry)))
    ]


def _find_list_indices(sentences: list[list[str]]) -> set[int]:
    list_indices = set()
    is_prose = False
    for index, sentence in enumerate(sentences):
        resemblances = list(map(resembles_ingredient, sentence))
        if is_prose:
            is_prose = not any(resemblances[:1]) and sum(resemblances) < MIN_EMBEDDED_LIST_LENGTH
        else:
            is_prose = (
                not any(resemblances)
                and any(map(has_prose_word, sentence))
                and not _starts_with_family_member(sentence[0])
            )
        if not is_prose:
            list_indices.add(index)
    return list_indices


def _starts_with_family_member(entry: str) -> bool:
    """Recognize an ingredient that is printed with a description: "Fragrance of natural origin"."""
    return is_recognized_name(entry) and bool(find_family_ids(entry.split()[0]))
