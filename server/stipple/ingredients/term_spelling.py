"""Corrects the misspelled words of an avoid term, and of running text that may mention one."""

from functools import cache, lru_cache
from itertools import pairwise

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.avoid_vocabulary import find_rules, load_fillers, load_vocabulary
from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.lexicon import is_common_word, is_plausible_word, load_lexicon
from stipple.ingredients.normalization import singularize_name
from stipple.ingredients.sources import index_sources
from stipple.ingredients.translation import find_cognate, translate_phrase

# A shorter word is too easily one typing error away from an unrelated one.
MIN_LENGTH_FOR_ONE_ERROR = 5
MIN_LENGTH_FOR_TWO_ERRORS = 8
# Most unfamiliar words of running text are spelled correctly, so it is corrected less readily.
MIN_TEXT_LENGTH_FOR_TWO_ERRORS = 10
MAX_ERROR_COUNT = 2


def correct_term(phrase: str) -> str:
    return " ".join(_correct_word(word, MIN_LENGTH_FOR_TWO_ERRORS) for word in phrase.split())


def correct_text(normalized_text: str) -> str:
    """Also replace foreign spellings, such as "fenoxietanol". Common words stay."""
    words = normalized_text.split()
    joined_words = [
        first + second for first, second in pairwise(words) if _is_broken(first, second)
    ]
    return " ".join((*map(_correct_text_word, words), *joined_words))


def _is_broken(first: str, second: str) -> bool:
    """Recognize a term that a line break or a space divides: "laven der"."""
    return first + second in load_vocabulary() and not (
        first in load_lexicon() or is_common_word(first)
    )


@lru_cache(maxsize=16_384)
def _correct_text_word(word: str) -> str:
    if len(word) < MIN_LENGTH_FOR_ONE_ERROR or word in load_lexicon() or is_common_word(word):
        return word
    singular = singularize_name(word)
    if find_rules(singular):
        return word
    if cognate := find_cognate(word):
        return singularize_name(cognate.inci_name)
    form = singular if len(singular) >= MIN_LENGTH_FOR_ONE_ERROR else word
    corrected_word = _correct_word(form, MIN_TEXT_LENGTH_FOR_TWO_ERRORS)
    return corrected_word if corrected_word != form else _find_leading_source(word) or word


def _find_leading_source(word: str) -> str | None:
    """Return the source that starts a compound: "chamomile" for "kamillenblutenauszug"."""
    prefixes = (word[:end] for end in range(MIN_LENGTH_FOR_ONE_ERROR, len(word) - 2))
    names = (translate_phrase(prefix) or prefix for prefix in prefixes)
    return next((name for name in names if name in index_sources()), None)


@cache
def _index_term_words() -> dict[tuple[str, int], list[str]]:
    """Return the known words by the initial and the length of their possible misspellings.

    Whole terms come first, so that they win a tie.
    """
    phrases = sorted(load_vocabulary(), key=lambda phrase: not find_rules(phrase)[0].family_id)
    words = (
        *(phrase.replace(" ", "") for phrase in phrases if phrase.count(" ") < 2),
        *" ".join(phrases).split(),
        *read_toml_file("word_classes.toml")["pregnancy_phrases"],
        *sorted(load_fillers()),
    )
    words_by_query: dict[tuple[str, int], list[str]] = {}
    for word in dict.fromkeys(words):
        for length in range(len(word) - MAX_ERROR_COUNT, len(word) + MAX_ERROR_COUNT + 1):
            words_by_query.setdefault((word[0], length), []).append(word)
        if len(word) > MIN_LENGTH_FOR_ONE_ERROR + 1 and find_rules(word):
            # The initial itself is lost.
            words_by_query.setdefault((word[1], len(word) - 1), []).append(word)
    return words_by_query


def _correct_word(word: str, min_length_for_two_errors: int) -> str:
    """Return the nearest known word, or `word` if none is near."""
    if len(word) < MIN_LENGTH_FOR_ONE_ERROR:
        return word
    allows_two_errors = len(word) >= min_length_for_two_errors and not is_plausible_word(word)
    match = process.extractOne(
        word,
        _index_term_words().get((word[0], len(word)), []),
        scorer=OSA.distance,
        score_cutoff=MAX_ERROR_COUNT if allows_two_errors else 1,
    )
    return match[0] if match else word
