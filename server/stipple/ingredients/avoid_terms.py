"""Interprets an avoid term as people type it: "Sulphates!", "no perfume", "AHA/BHA".

A phrase is text in the form that `singularize_name` returns.
"""

import re
from dataclasses import dataclass
from functools import lru_cache

from stipple.ingredients.avoid_vocabulary import (
    correct_term_word,
    find_family,
    is_known_term,
    load_common_names,
    load_filler_words,
    singularize_name,
)
from stipple.ingredients.families import Family
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.segmentation import BOTANICAL_ENDINGS
from stipple.ingredients.splitting import split_entries, split_sentences

# After a plant's name these give its form, and are no term: the "water" of "rice water".
_PLANT_FORMS = (*BOTANICAL_ENDINGS, "essential", "gel", "milk", "nut", "seed")


@dataclass(frozen=True)
class AvoidRule:
    """Excludes the members of `family`, and each name whose phrase matches `pattern`."""

    phrase: str
    family: Family | None
    pattern: re.Pattern[str]


@lru_cache(maxsize=4096)
def parse_avoid_term(avoid_term: str) -> tuple[AvoidRule, ...]:
    """Return one rule for each ingredient or family that `avoid_term` names."""
    phrases = (
        phrase
        for sentence in split_sentences(avoid_term)
        for entry in split_entries(sentence)
        for name in _split_alternatives(entry)
        for phrase in _list_interpretations(singularize_name(name))
    )
    return tuple(_build_rule(phrase) for phrase in dict.fromkeys(phrases) if phrase)


def _split_alternatives(entry: str) -> tuple[str, ...]:
    parts = tuple(entry.split("/"))
    if all(is_known_term(singularize_name(part)) for part in parts):
        return parts
    return split_printed_name(entry)


def _list_interpretations(phrase: str) -> list[str]:
    """Return `phrase`, and unless it is a known term, what else it probably means."""
    if is_known_term(phrase):
        return [phrase]
    corrected_words = [correct_term_word(word) for word in phrase.split()]
    if terms := _split_known_terms(corrected_words):
        return [phrase, *terms]
    return [phrase, _strip_filler_words(phrase.split()), _strip_filler_words(corrected_words)]


def _split_known_terms(words: list[str]) -> list[str]:
    """Return the terms of "no paraben sulfate", or nothing if a word is neither term nor filler."""
    terms: list[str] = []
    while words:
        prefixes = (" ".join(words[:word_count]) for word_count in range(len(words), 0, -1))
        if words[0] in _PLANT_FORMS and terms and terms[-1] in load_common_names():
            words = words[1:]
        elif term := next(filter(is_known_term, prefixes), None):
            terms.append(term)
            words = words[len(term.split()) :]
        elif words[0] in load_filler_words():
            words = words[1:]
        else:
            return []
    return terms


def _strip_filler_words(words: list[str]) -> str:
    indices = [index for index, word in enumerate(words) if word not in load_filler_words()]
    return " ".join(words[indices[0] : indices[-1] + 1]) if indices else ""


def _build_rule(phrase: str) -> AvoidRule:
    family = find_family(phrase)
    # A family's term counts only as a whole name, so "alcohol" does not catch "cetearyl alcohol".
    literal_pattern = f"^{phrase}$" if family else _make_phrase_pattern(phrase)
    word_set_patterns = (
        "^" + "".join(f"(?=.*{_make_phrase_pattern(word)})" for word in words)
        for words in _list_inci_word_sets(phrase)
    )
    return AvoidRule(phrase, family, re.compile("|".join((literal_pattern, *word_set_patterns))))


def _make_phrase_pattern(phrase: str) -> str:
    """Match `phrase` as whole words, however it is spaced: "witch hazel" or "witchhazel"."""
    return rf"\b{' ?'.join(phrase.replace(' ', ''))}\b"


def _list_inci_word_sets(phrase: str) -> list[list[str]]:
    """Return the words that an INCI name for `phrase` holds: "rosa" and "oil" for "rose oil"."""
    word_sets = []
    for common_name, inci_words in load_common_names().items():
        if match := re.match(_make_phrase_pattern(singularize_name(common_name)), phrase):
            other_words = phrase[match.end() :].split()
            word_sets += [
                [singularize_name(word), *other_words] for word in (common_name, *inci_words)
            ]
    return word_sets
