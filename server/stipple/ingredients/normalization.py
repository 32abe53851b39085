"""Canonical forms of ingredient names, so that equal names compare equal."""

import re
import unicodedata
from collections.abc import Callable, Container, Iterable, Iterator, Sequence
from functools import lru_cache
from typing import TypeVar

# British and foreign spellings and ligatures, and their INCI equivalents.
SPELLING_VARIANTS = {
    "sulph": "sulf",
    "aluminium": "aluminum",
    "hydrolysed": "hydrolyzed",
    "colour": "color",
    "flavour": "flavor",
    "vitamine ": "vitamin ",
    "vitamina ": "vitamin ",
    "œ": "oe",
    "æ": "ae",
}
# Longer texts are pages and whole lists, which do not recur.
MAX_CACHED_LENGTH = 200
MAX_PHRASE_WORD_COUNT = 8

ValueT = TypeVar("ValueT")

TOKEN = re.compile(r"[^\W\d_]+|\d+")
_VARIANT = re.compile("|".join(SPELLING_VARIANTS))
_NORMALIZED_WORDS = re.compile(r"[a-z]++(?: [a-z]++)*+")
_DIGIT = re.compile(r"\d")
_IES_ENDING = re.compile(r"ies\b(?<=\w{6})")
_PLURAL_ENDING = re.compile(r"es\b(?:(?<=\w{3}oes)|(?<=ches))|s\b(?<=\w{4})")
# "Red No. 40" is "Red 40", and "FD&C" or "D&C" only names its certification.
_COLOR_NAME_PARTS = re.compile(r"\bno (?=\d)|\bf? ?d (?:and )?c (?=[a-z]{3,6} (?:no )?\d)")


def normalize_name(text: str) -> str:
    """Return the words and numbers of `text` in lower case, unaccented and space-separated."""
    return _normalize_text(text) if len(text) > MAX_CACHED_LENGTH else _normalize_cached(text)


def _normalize_text(text: str) -> str:
    if not text.isascii():
        decomposed_text = unicodedata.normalize("NFKD", text)
        text = "".join(char for char in decomposed_text if not unicodedata.combining(char))
    text = _VARIANT.sub(lambda match: SPELLING_VARIANTS[match[0]], text.casefold())
    return text if _NORMALIZED_WORDS.fullmatch(text) else " ".join(TOKEN.findall(text))


_normalize_cached = lru_cache(maxsize=32_768)(_normalize_text)


def make_lookup_key(text: str) -> str:
    """Return a key that also ignores spacing: "Methyl paraben" equals "METHYLPARABEN"."""
    return normalize_name(text).replace(" ", "")


def shorten_color_name(text: str) -> str:
    """Normalize `text`, and reduce "FD&C Yellow No. 5" to "yellow 5"."""
    name = normalize_name(text)
    return _COLOR_NAME_PARTS.sub("", name) if _DIGIT.search(name) else name


def singularize_name(text: str) -> str:
    """Normalize `text` and drop plural endings. Terms and names are compared in this form."""
    return _PLURAL_ENDING.sub("", _IES_ENDING.sub("y", shorten_color_name(text)))


def match_longest_phrases(
    words: Sequence[str], find_value: Callable[[str], ValueT | None], phrase_words: Container[str]
) -> Iterator[tuple[str, ValueT | None]]:
    """Cover `words` from the left with the longest phrases for which `find_value` has a value.

    Only `phrase_words` are joined into phrases. A word without a value is yielded with None.
    """
    start, word_count = 0, len(words)
    while start < word_count:
        if words[start] not in phrase_words:
            yield words[start], find_value(words[start]) or None
            start += 1
            continue
        end, max_end = start, min(start + MAX_PHRASE_WORD_COUNT, word_count)
        while end < max_end and words[end] in phrase_words:
            end += 1
        while not (value := find_value(" ".join(words[start:end]))) and end > start + 1:
            end -= 1
        yield " ".join(words[start:end]), value or None
        start = end


def collect_phrase_words(phrases: Iterable[str]) -> frozenset[str]:
    """Return the words of those `phrases` that have several, in the plural too."""
    words = (word for phrase in phrases if " " in phrase for word in phrase.split())
    return frozenset(form for word in words for form in (word, f"{word}s"))
