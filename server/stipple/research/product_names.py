"""Compares product names, ignoring case, accents, punctuation and pack sizes."""

import re
from collections.abc import Iterable

from rapidfuzz import fuzz

from stipple.ingredients.normalization import normalize_name

MAX_NAME_LENGTH = 200
# Accepts "moisturiser" for "moisturizer", and one typing error in a word of seven letters.
MIN_WORD_SIMILARITY = 85

CONNECTIVES = frozenset(("and", "with", "for", "the", "of", "to", "by"))
PACK_SIZE = re.compile(
    r"\b(?:\d{1,2} ?x ?)?\d{1,4}(?:[.,]\d{1,2})? ?(?:ml|g|(?:fl\.? ?)?oz|ounces?)\b\.?",
    re.IGNORECASE,
)
# Unicode normalization would turn a trademark sign into the letters "TM".
IGNORED_MARKS = re.compile(r"['’`´™℠]")


def list_name_words(text: str) -> list[str]:
    return normalize_name(PACK_SIZE.sub(" ", IGNORED_MARKS.sub("", text))).split()


def split_words(text: str) -> frozenset[str]:
    """Return the words that tell one product from another."""
    return frozenset(list_name_words(text)) - CONNECTIVES


def is_same_word(word: str, other_word: str) -> bool:
    """Equal first letters keep "scented" apart from "unscented"."""
    return word[0] == other_word[0] and fuzz.ratio(word, other_word) >= MIN_WORD_SIMILARITY


def find_missing_words(words: Iterable[str], other_words: Iterable[str]) -> set[str]:
    """Return those of `words` that `other_words` lacks, allowing for spelling."""
    candidates = set(other_words)
    return {word for word in words if not any(is_same_word(word, other) for other in candidates)}


def contains_phrase(text: str, phrase: str) -> bool:
    """Ignores spacing and "and" within `phrase`: "Fern Hollow" is in "Fernhollow Serum"."""
    text_words, phrase_words = (
        [word for word in list_name_words(item) if word != "and"] for item in (text, phrase)
    )
    letters = " ?".join(map(re.escape, "".join(phrase_words)))
    return bool(letters and re.search(rf"\b{letters}s?\b", " ".join(text_words)))


def format_full_name(name: str, brand: str | None) -> str:
    """Prefix `name` with `brand`, unless it already includes it."""
    return f"{brand} {name}" if brand and not contains_phrase(name, brand) else name
