"""The terms that avoid matching understands: families, everyday names and reference names."""

import re
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.data_files import read_data_file, read_toml_file
from stipple.ingredients.families import Family, load_families
from stipple.ingredients.lexicon import is_plausible_word, load_lexicon
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import load_reference

# A shorter word is too easily one typing error away from an unrelated one.
MIN_LENGTH_FOR_ONE_ERROR = 6
MIN_LENGTH_FOR_TWO_ERRORS = 9

_PLURAL_ENDING = re.compile(r"(?:(?<=\w{3}o)es|(?<=ch)es|(?<=\w{3})s)\b")
# "Red No. 40" is "Red 40".
_NUMBER_ABBREVIATION = re.compile(r"\bno (?=\d)")


def singularize_name(text: str) -> str:
    """Normalize `text` and drop plural endings. Terms and names are compared in this form."""
    name = _NUMBER_ABBREVIATION.sub("", normalize_name(text))
    return _PLURAL_ENDING.sub("", name.replace("berries", "berry"))


def _make_term_key(text: str) -> str:
    return singularize_name(text).replace(" ", "")


@cache
def load_common_names() -> dict[str, list[str]]:
    """Return the INCI words for each everyday name, such as "lavandula" for "lavender"."""
    return read_toml_file("common_names.toml")


@cache
def load_filler_words() -> frozenset[str]:
    """Return the words of a term that name no ingredient: "I'm allergic to", "strong"."""
    return frozenset(singularize_name(read_data_file("filler_words.txt")).split())


@cache
def _index_families() -> dict[str, Family]:
    return {
        _make_term_key(term): family
        for family in load_families().values()
        for term in (family.label, *family.terms)
    }


def find_family(phrase: str) -> Family | None:
    return _index_families().get(phrase.replace(" ", ""))


@cache
def _load_term_keys() -> frozenset[str]:
    reference_names = (name for entry in load_reference() for name in entry.names)
    name_keys = map(_make_term_key, (*load_common_names(), *reference_names))
    return frozenset((*_index_families(), *name_keys))


def is_known_term(phrase: str) -> bool:
    return phrase.replace(" ", "") in _load_term_keys()


@cache
def _load_term_words() -> tuple[str, ...]:
    """Family terms come first, so that they win a tie between two corrections."""
    words = singularize_name(" ".join((*load_common_names(), *sorted(load_lexicon())))).split()
    return (*_index_families(), *words, *sorted(load_filler_words()))


def correct_term_word(word: str) -> str:
    """Return the nearest known word with the same initial, or `word` if none is near."""
    if len(word) < MIN_LENGTH_FOR_ONE_ERROR or is_known_term(word):
        return word
    allows_two_errors = len(word) >= MIN_LENGTH_FOR_TWO_ERRORS and not is_plausible_word(word)
    candidates = [candidate for candidate in _load_term_words() if candidate[0] == word[0]]
    match = process.extractOne(
        word, candidates, scorer=OSA.distance, score_cutoff=2 if allows_two_errors else 1
    )
    return match[0] if match else word
