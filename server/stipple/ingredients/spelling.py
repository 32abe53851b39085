"""Corrects misread and mistyped ingredient names.

A plausible word is never replaced, so one real ingredient is not turned into a similar one:
"Ethylparaben" stays apart from "Methylparaben", and "Lauroyl" from "Lauryl".
"""

import re
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.lexicon import MAX_WORD_LENGTH, is_plausible_word, list_words, load_lexicon
from stipple.ingredients.normalization import make_lookup_key, normalize_name
from stipple.ingredients.reference_table import load_reference

MAX_NAME_LENGTH = 200
# Shorter names and words are too often one edit away from a different, real one.
MIN_CORRECTED_LENGTH = 5
MIN_SUBSTITUTED_WORD_LENGTH = 9
MIN_LENGTH_FOR_TWO_LOST_LETTERS = 12
MAX_ABBREVIATION_LENGTH = 3
MIN_JOINED_WORD_LENGTH = 3

_LOOKALIKE_CHARACTERS = str.maketrans("l10", "iio")
_WORD = re.compile(r"[^\W\d_]+")


@lru_cache(maxsize=8192)
def correct_spelling(name: str) -> str:
    """Return the reference's spelling of `name`, or else `name` with its words corrected."""
    if len(name) > MAX_NAME_LENGTH:
        return name
    reference_name = _find_reference_name(name) or _find_reference_name(correct_words(name))
    if reference_name is None:
        return correct_words(name)
    return reference_name.upper() if name.isupper() else reference_name


def correct_words(text: str) -> str:
    """Correct each implausible word of `text`, keeping its punctuation and letter case."""
    return _WORD.sub(lambda match: _correct_word(match[0]), text)


def make_shape_key(text: str) -> str:
    """Return a lookup key in which characters that look alike in print are equal."""
    return make_lookup_key(text).translate(_LOOKALIKE_CHARACTERS)


@cache
def _index_names() -> dict[str, str]:
    return {make_shape_key(name): name for entry in load_reference() for name in entry.names}


@cache
def _index_words() -> dict[str, str]:
    return {make_shape_key(word): word for word in sorted(load_lexicon())}


def _find_reference_name(name: str) -> str | None:
    key = make_shape_key(name)
    if key in _index_names():
        return _index_names()[key]
    words = list_words(name)
    plausible_words = list(filter(is_plausible_word, words))
    if plausible_words == words:
        return None
    suspect_length = max(len(word) for word in words if word not in plausible_words)
    candidate = _find_nearest(key, _index_names(), suspect_length > MAX_ABBREVIATION_LENGTH)
    if candidate is None or _list_numbers(candidate) != _list_numbers(name):
        return None
    candidate_key = make_lookup_key(candidate)
    return candidate if all(word in candidate_key for word in plausible_words) else None


def _list_numbers(name: str) -> list[str]:
    return re.findall(r"\d+", name)


def _correct_word(printed_word: str) -> str:
    word = normalize_name(printed_word)
    if len(word) > MAX_WORD_LENGTH or is_plausible_word(word):
        return printed_word
    allows_any_edit = len(word) >= MIN_SUBSTITUTED_WORD_LENGTH
    corrected_word = _find_nearest(make_shape_key(word), _index_words(), allows_any_edit)
    corrected_word = corrected_word or _separate_joined_words(word)
    if corrected_word is None:
        return printed_word
    if printed_word.islower():
        return corrected_word
    return corrected_word.title() if printed_word[1:].islower() else corrected_word.upper()


def _find_nearest(key: str, spellings_by_key: dict[str, str], allows_any_edit: bool) -> str | None:
    """Return the spelling whose key is nearest to `key`, unless two are equally near.

    `key` may lack one or two letters. With `allows_any_edit` it may instead have one wrong, extra
    or swapped letter after the first.
    """
    if key in spellings_by_key or len(key) < MIN_CORRECTED_LENGTH:
        return spellings_by_key.get(key)
    max_distance = 2 if len(key) >= MIN_LENGTH_FOR_TWO_LOST_LETTERS else 1
    matches = process.extract(
        key, spellings_by_key.keys(), scorer=OSA.distance, score_cutoff=max_distance
    )
    distance = min((match[1] for match in matches), default=0)
    nearest_keys = [match[0] for match in matches if match[1] == distance]
    candidates = [other for other in nearest_keys if len(other) - len(key) == distance]
    if not candidates and allows_any_edit and distance == 1:
        candidates = [other for other in nearest_keys if other[0] == key[0]]
    return spellings_by_key[candidates[0]] if len(candidates) == 1 else None


@lru_cache(maxsize=8192)
def _separate_joined_words(text: str) -> str | None:
    """Return "sodium cocoyl taurate" for "sodiumcocoyltaurate", or None if there is no split."""
    if text in load_lexicon() and len(text) >= MIN_JOINED_WORD_LENGTH:
        return text
    for index in range(len(text) - 1, MIN_JOINED_WORD_LENGTH - 1, -1):
        if text[:index] in load_lexicon() and (rest := _separate_joined_words(text[index:])):
            return f"{text[:index]} {rest}"
    return None
