"""Decides whether an entry is understood well enough to say that it matches no avoid term.

The reference holds the common INCI names only. Another name counts as recognized if it is built
like one, because the family patterns and sources then apply to it.
"""

import re
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.families import find_family_ids
from stipple.ingredients.lexicon import (
    is_plausible_word,
    list_words,
    load_lexicon,
    load_prose_words,
    load_words,
    remove_descriptors,
)
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.sources import find_sources, index_sources
from stipple.ingredients.spelling import resembles_lexicon_word, resembles_reference_name
from stipple.ingredients.translation import translate_name

# A longer entry is a run of names whose separators are lost.
MAX_NAME_WORD_COUNT = 14
MIN_LENGTH_FOR_TWO_ERRORS = 9

# These join an ingredient to its origin: "Fragrance from essential oils".
_LINKING_WORDS = frozenset(("from", "of", "origin"))
_CHEMICAL_WORD = re.compile(r"[a-z]{4,}(?:yl|ates?|ides?|ium|ol|ic|eth|[aeio]ne|ose|oxy|mido|mer)")
_LATIN_WORD = re.compile(r"[a-z]{2,}(?:[aeiox]|um|[aeinouy]s|on|[eo]r)")
_SUBSTANCE_WORD = re.compile(r"[a-z]{3,}(?:ol|al|[ai]n|[aeio]ne|[ao]se|ide)s?")


@lru_cache(maxsize=8192)
def is_recognized_name(printed_name: str) -> bool:
    entries = resolve_names(printed_name)
    if any(entry.roles for entry in entries):
        return True
    translated_name = translate_name(split_printed_name(printed_name)[0])
    if translated_name and _is_known_wording(translated_name):
        return True
    corrected_name = entries[0].inci_name
    if not (_is_known_wording(corrected_name) or _is_well_formed(corrected_name)):
        return False
    has_only_lexicon_words = load_lexicon().issuperset(list_words(corrected_name))
    return has_only_lexicon_words or not resembles_reference_name(corrected_name)


def _list_tokens(name: str) -> list[str]:
    return [word for word in remove_descriptors(name).split() if word not in _LINKING_WORDS]


@cache
def _load_source_words() -> frozenset[str]:
    return frozenset(" ".join(index_sources()).split())


def _is_known_token(token: str) -> bool:
    return (
        token.isdigit()
        or (len(token) == 1 and token.isascii())
        or token in load_lexicon()
        or (is_plausible_word(token) and token not in load_prose_words())
        or token in _load_source_words()
        or _is_generic_word(token)
    )


def _is_generic_word(word: str) -> bool:
    generic_words = load_words("plant_parts", "plant_forms")
    return word in generic_words or word.removesuffix("s") in generic_words


def _is_known_wording(name: str) -> bool:
    """Accept known words, unless they name nothing ("Seed Oil") or stop early ("Sodium Lauryl")."""
    tokens = _list_tokens(name)
    words = [token for token in tokens if len(token) > 1 and token.isalpha()]
    if len(words) > MAX_NAME_WORD_COUNT or all(map(_is_generic_word, words)):
        return False
    if not all(map(_is_known_token, tokens)) or tokens[-1].endswith("yl"):
        return False
    return len(tokens) > 1 or bool(
        _SUBSTANCE_WORD.fullmatch(tokens[0]) or find_sources(tokens[0]) or find_family_ids(name)
    )


def _is_well_formed(name: str) -> bool:
    """Accept unfamiliar words in a Latin or chemical name, unless they may be misspellings."""
    tokens = _list_tokens(name)
    unfamiliar_words = [token for token in tokens if not _is_known_token(token)]
    if not 0 < len(unfamiliar_words) < len(tokens) <= MAX_NAME_WORD_COUNT:
        return False
    is_botanical = len(tokens) > 2 and _is_generic_word(tokens[-1])
    return not tokens[-1].endswith("yl") and all(
        (_CHEMICAL_WORD.fullmatch(word) or (is_botanical and _LATIN_WORD.fullmatch(word)))
        and word not in load_prose_words()
        and not _may_be_misspelled(word)
        for word in unfamiliar_words
    )


def _may_be_misspelled(word: str) -> bool:
    if resembles_lexicon_word(word):
        return True
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_ERRORS else 1
    return word[1:] in _load_lexicon_tails() or bool(
        process.extractOne(
            word, _load_source_words(), scorer=OSA.distance, score_cutoff=max_distance
        )
    )


@cache
def _load_lexicon_tails() -> frozenset[str]:
    """Return what follows a wrong or an extra initial, which spelling correction leaves alone."""
    return load_lexicon().union(word[1:] for word in load_lexicon())
