"""Selects the entries of a regulator's page that are about a brand.

An entry is a sentence, a list item, a table row or one of adjacent links. It names the brand, or
takes it from its heading, its record, or the title or brand field of the page.
"""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import replace
from typing import NamedTuple

from stipple.research.pages import WebPage
from stipple.research.product_names import contains_phrase, list_name_words
from stipple.research.text_blocks import TextBlock

# A caption such as "Affected products:" ranks below every heading.
CAPTION_LEVEL = 7
# A link with this many words beside the brand names a product, and not only the brand.
MIN_LINK_NAME_WORD_COUNT = 2

OPTIONAL_BRAND_WORDS = frozenset(
    (
        *("the", "paris", "london", "skincare", "cosmetics", "laboratories", "labs", "beauty"),
        *("botanicals", "naturals", "organics", "co", "company", "gmbh", "inc", "ltd", "llc"),
    )
)

SENTENCE_END = re.compile(r"(?<=\w{3})(?<!Inc|Ltd|LLC|Vit)(?<!Corp)[.!?]\s|;|…|\.{3}|,? but ")
BRAND_FIELD = re.compile(
    r"^(?:(brand|marque|manufacturer|company)s?(?: names?)?(?:\(s\))? ?[:|\n][\s|]*){1,2}(.+)",
    re.IGNORECASE | re.MULTILINE,
)
# A sentence that says whose products the other sentences name.
ATTRIBUTION = re.compile(
    r"\b(?:(?:the|this|these|a) products? (?:is|are|was|were|of)|(?:sold|marketed) under)\b",
    re.IGNORECASE,
)
EXCLUSION = re.compile(
    r"\b(?:not (?:part of|affected|included|impacted|involved|subject to|being recalled)"
    r"|unaffected|does not (?:apply to|affect|include))\b",
    re.IGNORECASE,
)
# "Other lots are not affected" excludes only a part of the product.
PARTIAL_EXCLUSION = re.compile(r"\b(?:other|only|lots?|batch(?:es)?)\b", re.IGNORECASE)
# Before an exclusion, such a word shows that another clause reports a fault.
FAULT_CLAUSE = re.compile(
    r"\b(?:recall(?:ed|s|ing)|withdrawn|contains?|contaminated)\b", re.IGNORECASE
)


class NoticeEntry(NamedTuple):
    text: str
    is_certain: bool = True
    """False if the entry may be about another brand, or may exclude the product."""
    is_unbranded_link: bool = False


def list_brand_entries(page: WebPage, brand: str) -> Iterator[NoticeEntry]:
    """Yield the entries about `brand`, without those that only exclude a product."""
    for entry in list_entries_in_context(page, brand):
        exclusion = EXCLUSION.search(entry.text)
        if not exclusion or PARTIAL_EXCLUSION.search(entry.text):
            yield entry
        elif FAULT_CLAUSE.search(entry.text, 0, exclusion.start()):
            yield entry._replace(is_certain=False)


def list_entries_in_context(page: WebPage, brand: str) -> Iterator[NoticeEntry]:
    blocks = [
        part
        for index, block in enumerate(page.blocks)
        for part in split_adjacent_links(block, index, brand)
    ]
    brand_blocks = {block for block in blocks if contains_phrase(block.text, brand)}
    brand_records = {block.record_index for block in brand_blocks} - {None}
    is_attributed = any(
        ATTRIBUTION.search(sentence) and contains_phrase(sentence, brand)
        for block in brand_blocks
        for sentence in SENTENCE_END.split(block.text)
    )
    is_brand_page = contains_phrase(page.title, brand) or has_brand_field(page, brand)
    if is_brand_page:
        yield NoticeEntry(page.title)
    brand_level = None
    is_excluded_section = False
    for block in blocks:
        has_brand = block in brand_blocks
        is_brand_page |= has_brand and block.heading_level == 1
        if level := block.heading_level or (CAPTION_LEVEL if block.text.endswith(":") else None):
            if brand_level is None or level <= brand_level:
                brand_level = level if has_brand else None
            is_excluded_section = bool(EXCLUSION.search(block.text))
        is_brand_section = is_brand_page or brand_level is not None
        for text in SENTENCE_END.split(block.text):
            if has_brand and contains_phrase(text, brand):
                yield NoticeEntry(text, not is_excluded_section)
            elif is_brand_section or is_attributed or block.record_index in brand_records:
                yield NoticeEntry(text, is_brand_section and not is_excluded_section, block.is_link)


def split_adjacent_links(block: TextBlock, block_index: int, brand: str) -> list[TextBlock]:
    """Divide a block that ends in a run of links, if one of them names a product of `brand`."""
    links = [text for text in block.link_texts if text]
    if len(links) < 2 or not any(has_brand_product(link, brand) for link in links):
        return [block]
    caption = block.text.partition(links[0])[0]
    has_other_text = keep_letters(block.text) != keep_letters("".join((caption, *links)))
    if has_other_text or contains_phrase(caption, brand):
        return [block]
    # The parts stay in one record. A negative index is distinct from those of the page's records.
    record_index = -1 - block_index if block.record_index is None else block.record_index
    return [
        replace(block, text=text, is_link=index > 0, link_texts=(), record_index=record_index)
        for index, text in enumerate((caption.strip(), *links))
        if text
    ]


def has_brand_product(text: str, brand: str) -> bool:
    name_words = set(list_name_words(text)) - {*list_name_words(brand), *OPTIONAL_BRAND_WORDS}
    return len(name_words) >= MIN_LINK_NAME_WORD_COUNT and contains_phrase(text, brand)


def keep_letters(text: str) -> str:
    return "".join(filter(str.isalpha, text))


def has_brand_field(page: WebPage, brand: str) -> bool:
    """Return whether one kind of field always names `brand`. In an index, its values differ."""
    values_by_label = defaultdict(list)
    for label, value in BRAND_FIELD.findall(page.text):
        values_by_label[label.casefold()].append(value)
    return any(
        all(contains_phrase(value, brand) for value in values)
        for values in values_by_label.values()
    )
