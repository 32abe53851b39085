"""Finds the plants, animals and materials that an ingredient is made from."""

import re
from functools import cache, lru_cache

from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.lexicon import is_homonym
from stipple.ingredients.normalization import (
    collect_phrase_words,
    match_longest_phrases,
    normalize_name,
)

WILDCARD = "*"


@cache
def load_sources() -> dict[str, list[str]]:
    """Return the other names of each source, such as "lavandula" for "lavender"."""
    return read_toml_file("sources.toml")


@cache
def index_sources() -> dict[str, list[str]]:
    """Return the sources that each normalized name identifies, the most specific one first."""
    sources_by_name = {normalize_name(source): [source] for source in load_sources()}
    for source, names in sorted(load_sources().items(), key=lambda item: len(item[1])):
        for name in names:
            if WILDCARD not in name:
                sources_by_name.setdefault(normalize_name(name), []).append(source)
    return sources_by_name


@cache
def load_source_words() -> frozenset[str]:
    return frozenset(" ".join(index_sources()).split())


def find_sources(normalized_text: str) -> set[str]:
    phrases = match_longest_phrases(normalized_text.split(), _get_sources, _load_phrase_words())
    return {
        source
        for phrase, sources in dict(phrases).items()
        if not is_homonym(phrase, normalized_text)
        for source in sources or _find_derivative_sources(phrase)
    }


@cache
def _load_phrase_words() -> frozenset[str]:
    return collect_phrase_words(index_sources())


def _get_sources(phrase: str) -> list[str] | None:
    return index_sources().get(phrase) or index_sources().get(phrase.removesuffix("s"))


@cache
def _list_derivative_patterns() -> list[tuple[re.Pattern[str], str]]:
    """Return the pattern and the source of each name with a wildcard."""
    return [
        (re.compile(name.replace(WILDCARD, r"\w*")), source)
        for source, names in load_sources().items()
        for name in names
        if WILDCARD in name
    ]


@cache
def _compile_derivative_stems() -> re.Pattern[str]:
    names = (name for names in load_sources().values() for name in names if WILDCARD in name)
    return re.compile("|".join(name.strip(WILDCARD) for name in names))


def has_derivative_source(word: str) -> bool:
    return bool(_find_derivative_sources(word))


@lru_cache(maxsize=16_384)
def _find_derivative_sources(word: str) -> list[str]:
    if not _compile_derivative_stems().search(word):
        return []
    return [source for pattern, source in _list_derivative_patterns() if pattern.fullmatch(word)]
