"""Tells ingredient names from the directions, claims, footnotes and addresses around them."""

import re
from functools import cache

from stipple.ingredients.brackets import remove_bracketed_text
from stipple.ingredients.data_files import read_data_file
from stipple.ingredients.families import find_family_ids
from stipple.ingredients.lexicon import is_lexicon_word, list_words
from stipple.ingredients.normalization import normalize_name, remove_absence_claims
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import get_reference_ingredient

# A sentence within prose is a list again if this many of its entries resemble ingredients.
MIN_EMBEDDED_LIST_LENGTH = 3

# Phrases and footnote marks that end a list even where no full stop precedes them.
_PROSE_OPENING = re.compile(
    r"""\b(?:directions?|warnings?|caution|precautions?|how\ to\ use|made\ in|distributed\ by
        |manufactured\ (?:by|for|in)|for\ external\ use|keep\ out|avoid\ contact|mode\ d'emploi
        |conseils?\ d'utilisation|fabriqu[eé]|anwendung|hergestellt|www|https?)\b
    | \b(?:(?:also\ )?contains|traces\ of)\b (?![^()]{0,70}\))
    | (?<=[^\s,;•:-])\s (?=\*+\ ?\w)""",
    re.IGNORECASE | re.VERBOSE,
)
# "Free from parabens, SLS and mineral oil" names what the product lacks.
_ABSENCE_CLAIM = re.compile(
    r"(?:\b(?:free (?:from|of)|(?:formulated|made) without|contains no|does not contain)\b"
    r"|(?<=\.\s)(?:no|without|sans|ohne) (?!\d))"
    r"[^.\n(),;•]*(?P<further_entries>(?:[^.\n()]|(?<=[,:])\n)*)",
    re.IGNORECASE,
)
# "Paraben, sulfate and fragrance free", as a sentence of its own.
_ENUMERATED_ABSENCE_CLAIM = re.compile(
    r"(?<=\.\s)(?:\w+-?, ){0,4}\w+-?,? (?:and|&) \w+[ -]free(?=\.|$)", re.IGNORECASE
)


@cache
def _load_prose_words() -> frozenset[str]:
    return frozenset(read_data_file("prose_words.txt").split())


def has_prose_word(text: str) -> bool:
    return not _load_prose_words().isdisjoint(list_words(remove_bracketed_text(text)))


def resembles_ingredient(entry: str) -> bool:
    """Return whether `entry` is in the reference or is mostly made of ingredient words."""
    if find_reference_ingredient(entry):
        return True
    words = list_words(remove_bracketed_text(entry))
    lexicon_word_count = sum(map(is_lexicon_word, words))
    return 2 * lexicon_word_count >= len(words) > 0 and not has_prose_word(entry)


def isolate_prose(text: str) -> str:
    """Remove absence claims, and start a new sentence at each footnote or known prose phrase."""
    text = _ENUMERATED_ABSENCE_CLAIM.sub("", _ABSENCE_CLAIM.sub(_remove_absence_claim, text))
    return _PROSE_OPENING.sub(r". \g<0>. ", text)


def _remove_absence_claim(claim: re.Match[str]) -> str:
    """A claim about one ingredient ends with its entry: "Talc free from asbestos, Parfum"."""
    entry_start = max(claim.string.rfind(separator, 0, claim.start()) for separator in ".,;•(\n")
    subject = claim.string[entry_start + 1 : claim.start()]
    return claim["further_entries"] if resembles_ingredient(subject) else ""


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
    words = remove_absence_claims(normalize_name(entry)).split()
    return bool(words and find_family_ids(words[0]))
