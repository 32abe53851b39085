"""Corrects misread and mistyped ingredient names.

A plausible word is never replaced, so one real ingredient is not turned into a similar one:
"Ethylparaben" stays apart from "Methylparaben", and "Lauroyl" from "Lauryl".
"""

import re
from collections.abc import Iterable
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.lexicon import MAX_WORD_LENGTH, is_plausible_word, list_words, load_lexicon
from stipple.ingredients.normalization import make_lookup_key, normalize_name
from stipple.ingredients.reference_table import ReferenceIngredient, load_reference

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
    if (reference_name := _find_reference_name(name)) is None:
        corrected_name = correct_words(name)
        if (reference_name := _find_reference_name(corrected_name)) is None:
            return corrected_name
    return reference_name.upper() if name.isupper() else reference_name


def correct_words(text: str) -> str:
    """Correct each implausible word of `text`, keeping its punctuation and letter case."""
    if load_lexicon().issuperset(text.lower().split()):
        return text
    return _WORD.sub(lambda match: _correct_word(match[0]), text)


def make_shape_key(text: str) -> str:
    """Return a lookup key in which characters that look alike in print are equal."""
    return make_lookup_key(text).translate(_LOOKALIKE_CHARACTERS)


def resembles_lexicon_word(word: str) -> bool:
    """Return whether `word` may be a misspelling, even if it is too doubtful to correct."""
    return bool(_index_words().list_nearest_keys(make_shape_key(word))[0])


def find_similar_ingredients(name: str) -> frozenset[ReferenceIngredient]:
    """Return the entries with a name one edit away from `name`, unless one is spelled as it is."""
    return _find_similar_entries(make_shape_key(name))


@lru_cache(maxsize=8192)
def _find_similar_entries(key: str) -> frozenset[ReferenceIngredient]:
    entries_by_key = _index_entries_of_similar_length(len(key))
    if key in entries_by_key or len(key) < MIN_CORRECTED_LENGTH:
        return frozenset()
    matches = process.extract(
        key, entries_by_key.keys(), scorer=OSA.distance, score_cutoff=1, limit=None
    )
    return frozenset(entries_by_key[match[0]] for match in matches)


@lru_cache(maxsize=MAX_NAME_LENGTH)
def _index_entries_of_similar_length(key_length: int) -> dict[str, ReferenceIngredient]:
    """Return the entries by each shape key whose length is within 1 of `key_length`."""
    return {key: entry for key, entry in _list_shape_keys() if abs(len(key) - key_length) <= 1}


@cache
def _list_shape_keys() -> list[tuple[str, ReferenceIngredient]]:
    return [(make_shape_key(name), entry) for entry in load_reference() for name in entry.names]


class _SpellingIndex:
    """Spellings by shape key, grouped so that a search compares few of them."""

    def __init__(self, spellings: Iterable[str]) -> None:
        self.spellings_by_key = {make_shape_key(spelling): spelling for spelling in spellings}
        self._keys_by_query: dict[tuple[str, int], list[str]] = {}
        for key in self.spellings_by_key:
            for initial, length in self._list_queries(key):
                self._keys_by_query.setdefault((initial, length), []).append(key)

    @classmethod
    def _list_queries(cls, key: str) -> set[tuple[str, int]]:
        """Return the initial and the length of each misspelling of `key` that is searched for."""
        return {
            (initial, length)
            for length in range(max(len(key) - 2, MIN_CORRECTED_LENGTH), len(key) + 2)
            if len(key) - length <= cls._get_max_distance(length)
            # Each letter that is lost at the start moves the initial by one, as a swap does.
            for initial in key[: 1 + max(len(key) - length, length == len(key))]
        }

    def list_nearest_keys(self, key: str) -> tuple[list[str], int]:
        """Return the keys that are nearest to `key`, and their edit distance."""
        matches = process.extract(
            key,
            self._keys_by_query.get((key[:1], len(key)), []),
            scorer=OSA.distance,
            score_cutoff=self._get_max_distance(len(key)),
        )
        distance = min((match[1] for match in matches), default=0)
        return [match[0] for match in matches if match[1] == distance], int(distance)

    @staticmethod
    def _get_max_distance(key_length: int) -> int:
        return 2 if key_length >= MIN_LENGTH_FOR_TWO_LOST_LETTERS else 1


@cache
def _index_names() -> _SpellingIndex:
    return _SpellingIndex(name for entry in load_reference() for name in entry.names)


@cache
def _index_words() -> _SpellingIndex:
    return _SpellingIndex(sorted(load_lexicon()))


@lru_cache(maxsize=8192)
def _find_reference_name(name: str) -> str | None:
    key = make_shape_key(name)
    if reference_name := _index_names().spellings_by_key.get(key):
        return reference_name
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


@lru_cache(maxsize=8192)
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


def _find_nearest(key: str, index: _SpellingIndex, allows_any_edit: bool) -> str | None:
    """Return the spelling whose key is nearest to `key`, unless two are equally near.

    `key` may lack one or two letters. With `allows_any_edit` it may instead have one wrong, extra
    or swapped letter after the first.
    """
    if spelling := index.spellings_by_key.get(key):
        return spelling
    nearest_keys, distance = index.list_nearest_keys(key)
    candidates = [other for other in nearest_keys if len(other) - len(key) == distance]
    if not candidates and allows_any_edit and distance == 1:
        candidates = [other for other in nearest_keys if other[0] == key[0]]
    return index.spellings_by_key[candidates[0]] if len(candidates) == 1 else None


@lru_cache(maxsize=8192)
def _separate_joined_words(text: str) -> str | None:
    """Return "sodium cocoyl taurate" for "sodiumcocoyltaurate", or None if there is no split."""
    lexicon = load_lexicon()
    if text in lexicon and len(text) >= MIN_JOINED_WORD_LENGTH:
        return text
    for index in range(len(text) - 1, MIN_JOINED_WORD_LENGTH - 1, -1):
        if text[:index] in lexicon and (rest := _separate_joined_words(text[index:])):
            return f"{text[:index]} {rest}"
    return None
