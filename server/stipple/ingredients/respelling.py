"""Lists what a name outside the reference would be without one typing error.

"Tocophereth-5" and "Tocpohereth-5" are both built like INCI names, but only the first fits the
pattern of vitamin E. A stem is a run of letters in such a pattern: "tocopher".
"""

import re
from collections.abc import Iterator
from functools import cache, lru_cache
from itertools import pairwise

from rapidfuzz.distance import OSA

from stipple.ingredients.families import list_file_members, load_families
from stipple.ingredients.lexicon import is_common_word, load_lexicon
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.sources import WILDCARD, find_sources, load_source_words, load_sources
from stipple.ingredients.spelling import MAX_NAME_LENGTH, find_similar_ingredients
from stipple.ingredients.translation import is_connector

# A shorter stem is one edit away from a part of most long words.
MIN_STEM_LENGTH = 5
# A word of this length may be what is left of "oil" or "PEG", even if the lexicon has it.
FRAGMENT_LENGTH = 2

# The lookarounds skip the "b" of `\b` and an optional last letter.
_STEM = re.compile(rf"(?<!\\)[a-z]{{{MIN_STEM_LENGTH},}}(?!\?)")
_DIGIT = re.compile(r"\d")
# The "c" of "c 12 15 alkyl" counts carbon atoms.
_SINGLE_LETTER = re.compile(r"\b(?!c \d)[a-z]\b")


def list_respellings(printed_name: str) -> set[str]:
    """Return normalized texts one edit away from `printed_name` that a term could exclude."""
    name = normalize_name(printed_name)[:MAX_NAME_LENGTH]
    return {
        *_list_similar_names(name),
        *_replace_single_letters(name),
        *_replace_words(name.split()),
        *_join_words(name.split()),
    }


def _list_similar_names(name: str) -> Iterator[str]:
    """Other digits or a stated source name another substance: "Quaternium-16", "Silk Protein"."""
    for entry in find_similar_ingredients(name):
        has_same_digits = sorted(_DIGIT.findall(entry.inci_name)) == sorted(_DIGIT.findall(name))
        if has_same_digits and not find_sources(name):
            yield normalize_name(entry.inci_name)


def _replace_single_letters(name: str) -> Iterator[str]:
    """The letter may be extra, or stand for a digit: "Laureth-y"."""
    for match in _SINGLE_LETTER.finditer(name):
        for replacement in ("", "1"):
            yield normalize_name(name[: match.start()] + replacement + name[match.end() :])


def _replace_words(words: list[str]) -> Iterator[str]:
    for index, word in enumerate(words):
        for other_word in _list_similar_words(word):
            yield " ".join((*words[:index], other_word, *words[index + 1 :]))


def _join_words(words: list[str]) -> Iterator[str]:
    """Remove a space that divides a known word or a stem: "peel o il", "per fluoroheptane"."""
    for index, (first, second) in enumerate(pairwise(words)):
        word = first + second
        prefixes = (word[:end] for end in range(len(first) + 1, len(word) + 1))
        if word in _load_known_words() or not _load_stems().isdisjoint(prefixes):
            yield " ".join((*words[:index], word, *words[index + 2 :]))


@lru_cache(maxsize=8192)
def _list_similar_words(word: str) -> frozenset[str]:
    if not _may_be_mistyped(word):
        return frozenset()
    known_words = (
        known_word
        for deletion in _list_deletions(word)
        for known_word in _index_known_words().get(deletion, ())
        if OSA.distance(known_word, word) == 1
    )
    return frozenset((*known_words, *_restore_stems(word)))


def _may_be_mistyped(word: str) -> bool:
    if len(word) < FRAGMENT_LENGTH or word.isdigit() or is_connector(word):
        return False
    return len(word) == FRAGMENT_LENGTH or not (word in _load_known_words() or is_common_word(word))


def _restore_stems(word: str) -> Iterator[str]:
    """Replace each part of `word` that is one edit away from a stem."""
    for stem, half, offset in _list_stem_halves():
        if half not in word:
            continue
        start = word.rindex(half) - offset if offset else word.index(half)
        end = start + len(stem)
        # A lost or an extra letter moves the other end of the part.
        for shift in (-1, 0, 1):
            part = slice(max(start + shift, 0), end) if offset else slice(start, end + shift)
            if OSA.distance(stem, word[part]) == 1 and (part.start == 0 or stem not in word):
                yield word[: part.start] + stem + word[part.stop :]


def _list_deletions(word: str) -> list[str]:
    """Return `word`, also without each letter. Two words one edit apart share a deletion."""
    return [word[:index] + word[index + 1 :] for index in range(len(word) + 1)]


@cache
def _load_known_words() -> frozenset[str]:
    names = (name for family in load_families().values() for name in list_file_members(family))
    return load_lexicon().union(load_source_words(), " ".join(names).split())


@cache
def _index_known_words() -> dict[str, list[str]]:
    words_by_deletion: dict[str, list[str]] = {}
    for word in _load_known_words():
        for deletion in _list_deletions(word) if len(word) > FRAGMENT_LENGTH else ():
            words_by_deletion.setdefault(deletion, []).append(word)
    return words_by_deletion


@cache
def _load_stems() -> frozenset[str]:
    patterns = [
        *(pattern.pattern for family in load_families().values() for pattern in family.patterns),
        *(name for names in load_sources().values() for name in names if WILDCARD in name),
    ]
    return frozenset(_STEM.findall(" ".join(patterns)))


@cache
def _list_stem_halves() -> tuple[tuple[str, str, int], ...]:
    """Return each stem with each half and its offset. One edit leaves one half intact."""
    return tuple(
        (stem, stem[offset : offset + (len(stem) - 1) // 2], offset)
        for stem in _load_stems()
        for offset in (0, len(stem) // 2 + 1)
    )
