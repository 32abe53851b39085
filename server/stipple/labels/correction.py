"""Corrects recognition errors in parsed ingredients, and marks those that remain uncertain."""

from dataclasses import replace

from stipple.ingredients.lexicon import is_plausible_word, list_words
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.parser import ParsedIngredient
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.segmentation import BOTANICAL_ENDINGS, split_run_on_entry
from stipple.ingredients.spelling import correct_spelling, correct_words, make_shape_key
from stipple.labels.types import LabelIngredient


def correct_ingredient(ingredient: ParsedIngredient) -> list[LabelIngredient]:
    """Return the corrected ingredient, or several if the correction reveals a lost separator."""
    corrected_ingredients = []
    for printed_name in split_run_on_entry(_correct_printed_name(ingredient.printed_name)):
        name, *synonyms = split_printed_name(printed_name)
        corrected = replace(
            ingredient, printed_name=printed_name, name=name, synonyms=tuple(synonyms)
        )
        is_guessed = make_shape_key(printed_name) not in make_shape_key(ingredient.printed_name)
        is_uncertain = is_guessed or not is_legible(corrected)
        corrected_ingredients.append(LabelIngredient(corrected, is_uncertain))
    return corrected_ingredients


def _correct_printed_name(printed_name: str) -> str:
    for name in split_printed_name(printed_name):
        corrected_name = correct_spelling(name)
        if normalize_name(corrected_name) != normalize_name(name) or not name.isascii():
            printed_name = printed_name.replace(name, corrected_name, 1)
    # A name that a bracket interrupts is no substring of `printed_name`.
    return correct_words(printed_name)


def is_legible(ingredient: ParsedIngredient) -> bool:
    """Return whether the name is in the reference, or could be a name that the reference lacks."""
    if find_reference_ingredient(ingredient.printed_name):
        return True
    words = list_words(ingredient.name)
    is_fragment = len(normalize_name(ingredient.name).split()) < 2
    return not is_fragment and not _is_run_on_polymer(words) and all(map(is_plausible_word, words))


def _is_run_on_polymer(words: list[str]) -> bool:
    """A polymer's name is never split, so it can absorb an oil whose separator was lost."""
    is_polymer = any(word.endswith("polymer") for word in words)
    return is_polymer and any(word in BOTANICAL_ENDINGS for word in words)
