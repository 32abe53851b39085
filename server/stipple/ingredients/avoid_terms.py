"""Interprets an avoid term as people type it: "Sulphates!", "no perfume", "AHA/BHA"."""

import re
from dataclasses import dataclass
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.families import Family, load_families
from stipple.ingredients.lexicon import is_lexicon_word
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import get_reference_ingredient
from stipple.ingredients.splitting import split_entries

# A shorter term is too easily one typing error away from an unrelated family.
MIN_MISSPELLED_LENGTH = 6

# Words around the ingredient's name that only express the wish to avoid it.
_QUALIFIERS = re.compile(
    r"^((no|non|avoid|without|all|any|added|artificial|synthetic|harsh|allergic to|free from) )+"
    r"| (free|allergy|ingredients|derivatives)$"
)


@dataclass(frozen=True)
class AvoidRule:
    """Excludes the members of `family` if it is set, and otherwise names that match `pattern`.

    `phrase` is the term in the form that `singularize_name` returns.
    """

    phrase: str
    family: Family | None
    pattern: re.Pattern[str]


def singularize_name(text: str) -> str:
    """Normalize `text` and drop plural endings. Terms and names are compared in this form."""
    return re.sub(r"(?<=\w{3})s\b", "", normalize_name(text).replace("berries", "berry"))


@lru_cache(maxsize=4096)
def parse_avoid_term(avoid_term: str) -> tuple[AvoidRule, ...]:
    """Return one rule for each ingredient or family that `avoid_term` names."""
    names = [name for entry in split_entries(avoid_term) for name in _split_alternatives(entry)]
    phrases = filter(None, map(_make_phrase, names))
    return tuple(
        AvoidRule(phrase, _find_family(phrase), _compile_pattern(phrase)) for phrase in phrases
    )


def _split_alternatives(entry: str) -> tuple[str, ...]:
    parts = tuple(entry.split("/"))
    phrases = map(_make_phrase, parts)
    if all(_find_family(phrase) or phrase in load_common_names() for phrase in phrases):
        return parts
    return split_printed_name(entry)


def _make_phrase(name: str) -> str:
    if get_reference_ingredient(name):
        return singularize_name(name)
    return singularize_name(_QUALIFIERS.sub("", normalize_name(name)))


@cache
def _index_families() -> dict[str, Family]:
    return {
        singularize_name(term).replace(" ", ""): family
        for family in load_families().values()
        for term in (family.label, *family.terms)
    }


def _find_family(phrase: str) -> Family | None:
    families = _index_families()
    # "AHA's" normalizes to "aha s".
    key = phrase.removesuffix(" s").replace(" ", "")
    may_be_misspelled = len(key) >= MIN_MISSPELLED_LENGTH and not (
        all(map(is_lexicon_word, phrase.split())) or phrase.startswith("vitamin ")
    )
    match = process.extractOne(
        key, list(families), scorer=OSA.distance, score_cutoff=int(may_be_misspelled)
    )
    return families[match[0]] if match else None


@cache
def load_common_names() -> dict[str, list[str]]:
    """Return the INCI words for each everyday name, such as "lavandula" for "lavender"."""
    return read_toml_file("common_names.toml")


def _compile_pattern(phrase: str) -> re.Pattern[str]:
    """Match `phrase` as whole words. "rose oil" also matches "rosa ... oil"."""
    alternatives = [" ?".join(phrase.replace(" ", ""))]
    for common_name, inci_words in load_common_names().items():
        prefix = f"{singularize_name(common_name)} "
        if f"{phrase} ".startswith(prefix):
            other_words = phrase[len(prefix) :].split()
            alternatives += [
                r"\b.*\b".join((singularize_name(word), *other_words)) for word in inci_words
            ]
    return re.compile(rf"\b(?:{'|'.join(alternatives)})\b")
