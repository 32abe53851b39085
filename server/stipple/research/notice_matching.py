"""Decides whether a regulator's page names a product.

The brand and the name must meet in one entry: a sentence, a list item or a table row. The brand
may instead come from the entry's heading, or from the title or the brand field of the page.
"""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum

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

OPTIONAL_BRAND_WORDS = frozenset(
    ("the", "paris", "london", "skincare", "cosmetics", "laboratories", "inc", "ltd", "llc")
)
EQUIVALENT_WORDS = {
    "aerosol": "spray",
    "mist": "spray",
    "sunblock": "sunscreen",
    "creme": "cream",
    "facial": "face",
}

SPF = re.compile(r"\bspf ?-?(\d{1,3}\b\+?(?:(?:, ?| and | or |/)\d{1,3}\b\+?)*)", re.IGNORECASE)
SENTENCE_END = re.compile(r"(?<=\w{3})(?<!Inc|Ltd|LLC)(?<!Corp)[.!?]\s|;|…|\.{3}|,? but ")
BRAND_FIELD = re.compile(
    r"^(?:(?:brand(?: names?)?|brands|marque)(?:\(s\))? ?[:|\n][\s|]*){1,2}(.+)",
    re.IGNORECASE | re.MULTILINE,
)
EXCLUSION = re.compile(
    r"\b(?:not (?:part of|affected|included|impacted|involved|subject to|being recalled)"
    r"|unaffected|does not (?:apply to|affect|include))\b",
    re.IGNORECASE,
)
# "Other lots are not affected" excludes only a part of the product.
PARTIAL_EXCLUSION = re.compile(r"\b(?:other|only|lots?|batch(?:es)?)\b", re.IGNORECASE)
WHOLE_RANGE = re.compile(r"\b(?:all|entire|various|several)(?! lots| batches)((?: \w+){1,5})")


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
    matches = (
        match_entry(entry, pattern)
        for entry in list_brand_entries(page, pattern.brand)
        if not EXCLUSION.search(entry) or PARTIAL_EXCLUSION.search(entry)
    )
    return max(matches, default=NoticeMatch.NONE)


def list_brand_entries(page: WebPage, brand: str) -> Iterator[str]:
    """Yield the entries that are about `brand`. A link leads to another notice, so must name it."""
    brand_fields = BRAND_FIELD.findall(page.text)
    is_brand_page = contains_phrase(page.title, brand) or (
        bool(brand_fields) and all(contains_phrase(field, brand) for field in brand_fields)
    )
    if is_brand_page:
        yield page.title
    is_brand_section = is_brand_page
    for block in page.blocks:
        has_brand = contains_phrase(block.text, brand)
        if block.heading_level == 1:
            is_brand_page |= has_brand
        if block.heading_level or block.text.endswith(":"):
            is_brand_section = is_brand_page or has_brand
        if is_brand_section and not block.is_link:
            yield from SENTENCE_END.split(block.text)
        elif has_brand:
            yield from (
                entry for entry in SENTENCE_END.split(block.text) if contains_phrase(entry, brand)
            )


def match_entry(entry: str, pattern: ProductPattern) -> NoticeMatch:
    entry_words = list_entry_words(entry)
    name_words = set(pattern.words) - CONNECTIVES
    shared_count = len(name_words - find_missing_words(name_words, entry_words))
    if shared_count == len(name_words):
        spf_values = find_spf_values(entry)
        has_same_spf = not spf_values or bool(spf_values & pattern.spf_values)
        are_adjacent = any(
            not find_missing_words(name_words, entry_words[start : start + len(pattern.words)])
            for start in range(len(entry_words))
        )
        return NoticeMatch.EXACT if has_same_spf and are_adjacent else NoticeMatch.NEAR
    is_near = shared_count >= min(MIN_NEAR_WORD_FRACTION * len(name_words), MIN_NEAR_WORD_COUNT)
    return NoticeMatch.NEAR if is_near or covers_range(entry, pattern) else NoticeMatch.NONE


def covers_range(entry: str, pattern: ProductPattern) -> bool:
    """Recognize "all Fernhollow products", and "all Fernhollow sunscreens" for a sunscreen."""
    range_words = {"products", "range", *pattern.words} - CONNECTIVES
    return any(
        contains_phrase(phrase, pattern.brand)
        and find_missing_words(range_words, phrase.split()) != range_words
        for phrase in WHOLE_RANGE.findall(" ".join(list_entry_words(entry)))
    )


def list_entry_words(text: str) -> list[str]:
    return [EQUIVALENT_WORDS.get(word, word) for word in list_name_words(SPF.sub(" ", text))]


def find_spf_values(text: str) -> frozenset[str]:
    return frozenset(re.findall(r"\d+", " ".join(SPF.findall(text))))
