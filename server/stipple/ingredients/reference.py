"""Finds printed ingredient names in the reference table."""

from functools import lru_cache

from stipple.ingredients.cleaning import remove_annotations
from stipple.ingredients.elision import list_elided_names
from stipple.ingredients.lexicon import (
    MAX_WORD_LENGTH,
    is_plausible_word,
    load_lexicon,
    remove_descriptors,
)
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import normalize_name, shorten_color_name
from stipple.ingredients.reference_table import ReferenceIngredient, get_reference_ingredient
from stipple.ingredients.sources import index_sources
from stipple.ingredients.spelling import correct_spelling
from stipple.ingredients.translation import find_cognate, translate_name

# The shortest genus and species that are separated in a word such as "Lavandulastoechas".
MIN_JOINED_PART_LENGTH = 5


@lru_cache(maxsize=8192)
def find_reference_ingredient(printed_name: str) -> ReferenceIngredient | None:
    """Look up `printed_name` as a whole, then by each name that it is printed with."""
    if reference := get_reference_ingredient(printed_name):
        return reference
    names = map(shorten_color_name, split_printed_name(printed_name))
    return next(filter(None, map(get_reference_ingredient, names)), None)


@lru_cache(maxsize=8192)
def resolve_names(printed_name: str) -> tuple[ReferenceIngredient, ...]:
    """Return an entry for each name in `printed_name`, even if it is misspelled or foreign.

    A name that the reference lacks gets an entry without roles, whose synonyms are its other
    possible readings. The names that "Cetyl/Stearyl Alcohol" is short for come last.
    """
    names = split_printed_name(printed_name)
    if "/" in printed_name or "(" in printed_name:
        names += tuple(list_elided_names(remove_annotations(printed_name)))
    return tuple(map(_resolve_name, names))


def _resolve_name(name: str) -> ReferenceIngredient:
    reference = (
        get_reference_ingredient(name)
        or get_reference_ingredient(remove_descriptors(shorten_color_name(name)))
        or find_cognate(name)
        or get_reference_ingredient(correct_spelling(name))
    )
    if reference:
        return reference
    spaced_name = " ".join(map(_separate_genus, normalize_name(name).split()))
    readings = dict.fromkeys(
        filter(None, (normalize_name(name), spaced_name, translate_name(name)))
    )
    return ReferenceIngredient(correct_spelling(name), synonyms=tuple(readings), roles=())


def _separate_genus(word: str) -> str:
    if len(word) > MAX_WORD_LENGTH or is_plausible_word(word) or word in index_sources():
        return word
    for index in range(len(word) - MIN_JOINED_PART_LENGTH, MIN_JOINED_PART_LENGTH - 1, -1):
        if word[:index] in load_lexicon() or word[:index] in index_sources():
            return f"{word[:index]} {word[index:]}"
    return word


def list_equivalent_names(printed_name: str) -> tuple[str, ...]:
    """Return the names printed in `printed_name` and the reference's names for each."""
    reference_names = (name for entry in resolve_names(printed_name) for name in entry.names)
    return tuple(dict.fromkeys((*split_printed_name(printed_name), *reference_names)))
