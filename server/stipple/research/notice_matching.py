"""Decides whether a regulator's page names a product. The brand and the name meet in one entry."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from enum import IntEnum
from itertools import pairwise

from stipple.research.notice_entries import OPTIONAL_BRAND_WORDS, NoticeEntry, list_brand_entries
from stipple.research.pages import WebPage
from stipple.research.product_names import (
    CONNECTIVES,
    contains_phrase,
    find_missing_words,
    list_name_words,
)

# Without a brand, a shorter name such as "Night Cream" would match other makers' notices.
MIN_UNBRANDED_WORD_COUNT = 3
# An entry is a near match if it has this fraction, or this number, of the name's words.
MIN_NEAR_WORD_FRACTION = 0.6
MIN_NEAR_WORD_COUNT = 3
# Words that start alike for this many letters are forms of one: "moisturising", "moisturizer".
STEM_LENGTH = 7

EQUIVALENT_WORDS = {
    "aerosol": "spray",
    "mist": "spray",
    "sunblock": "sunscreen",
    "creme": "cream",
    "facial": "face",
    "vit": "vitamin",
}

SPF = re.compile(r"\bspf ?-?(\d{1,3}\b\+?(?:(?:, ?| and | or |/)\d{1,3}\b\+?)*)", re.IGNORECASE)
WHOLE_RANGE = re.compile(
    r"\b(?:all|every|entire|various|several|not use|stop using)"
    r"(?! lot| batch| other)((?: \w+){1,7})"
)
RANGE_WORDS = frozenset(("products", "cosmetics", "range"))


class NoticeMatch(IntEnum):
    NONE = 0
    NEAR = 1
    EXACT = 2


@dataclass(frozen=True)
class ProductPattern:
    brand: str
    words: tuple[str, ...]
    """The words of the name, without the brand, the SPF and the pack size."""
    spf_values: frozenset[str]


def build_product_pattern(name: str, brand: str | None) -> ProductPattern | None:
    """Return None if `name` is too generic. Without `brand`, its first word is taken for one."""
    words = list_entry_words(re.sub(r" [+&] ", " and ", name))
    if brand:
        brand_words = list_name_words(brand)
    elif len(words) >= MIN_UNBRANDED_WORD_COUNT:
        brand_words = words[:2] if words[0] in OPTIONAL_BRAND_WORDS else words[:1]
    else:
        return None
    required_words = [word for word in brand_words if word not in OPTIONAL_BRAND_WORDS]
    name_words = tuple(word for word in words if word not in brand_words)
    if not brand_words or CONNECTIVES.issuperset(name_words):
        return None
    brand_phrase = " ".join(required_words or brand_words)
    return ProductPattern(brand_phrase, name_words, find_spf_values(name))


def match_page(page: WebPage, pattern: ProductPattern) -> NoticeMatch:
    matches = (match_entry(entry, pattern) for entry in list_brand_entries(page, pattern.brand))
    return max(matches, default=NoticeMatch.NONE)


def match_entry(entry: NoticeEntry, pattern: ProductPattern) -> NoticeMatch:
    entry_words = list_entry_words(entry.text)
    # Such a link may lead to another brand's notice, whose text would start with that brand.
    if entry.is_unbranded_link and find_missing_words(entry_words[:1], pattern.words):
        return NoticeMatch.NONE
    name_stems = list_stems(join_compounds(pattern.words, entry_words))
    entry_stems = list_stems(join_compounds(entry_words, pattern.words))
    required_stems = set(name_stems) - CONNECTIVES
    shared_count = len(required_stems - find_missing_words(required_stems, entry_stems))
    if shared_count == len(required_stems):
        spf_values = find_spf_values(entry.text)
        has_same_spf = not spf_values or bool(spf_values & pattern.spf_values)
        are_adjacent = any(
            not find_missing_words(required_stems, entry_stems[start : start + len(name_stems)])
            for start in range(len(entry_stems))
        )
        is_exact = entry.is_certain and has_same_spf and are_adjacent
        return NoticeMatch.EXACT if is_exact else NoticeMatch.NEAR
    is_near = shared_count >= min(MIN_NEAR_WORD_FRACTION * len(required_stems), MIN_NEAR_WORD_COUNT)
    is_near = is_near or covers_range(" ".join(entry_words), pattern)
    return NoticeMatch.NEAR if is_near else NoticeMatch.NONE


def covers_range(text: str, pattern: ProductPattern) -> bool:
    """Recognize "all Fernhollow products", and "Fernhollow sunscreens" for a sunscreen."""
    if not contains_phrase(text, pattern.brand):
        return False
    range_words = {*RANGE_WORDS, *pattern.words} - CONNECTIVES
    plurals = {f"{word}s" for word in pattern.words} & set(text.split())
    return any(contains_phrase(text, f"{pattern.brand} {plural}") for plural in plurals) or any(
        find_missing_words(range_words, phrase.split()) != range_words
        for phrase in WHOLE_RANGE.findall(text)
    )


def join_compounds(words: Sequence[str], other_words: Sequence[str]) -> list[str]:
    """Join two adjacent `words` that `other_words` writes as one, as in "HydraBoost"."""
    text, compounds = " ".join(words), set(other_words)
    for first, second in pairwise(words):
        if first + second in compounds:
            text = re.sub(rf"\b{first} {second}\b", first + second, text)
    return text.split()


def list_stems(words: Sequence[str]) -> list[str]:
    return [word[:STEM_LENGTH] for word in words]


def list_entry_words(text: str) -> list[str]:
    return [EQUIVALENT_WORDS.get(word, word) for word in list_name_words(SPF.sub(" ", text))]


def find_spf_values(text: str) -> frozenset[str]:
    return frozenset(re.findall(r"\d+", " ".join(SPF.findall(text))))
