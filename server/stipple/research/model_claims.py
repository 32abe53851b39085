"""Lets the language model settle listings that are in doubt, and checks its claims.

The model sees no URL and copies no ingredient: it cites a page and a list by their indices.
"""

import re
from collections.abc import Sequence
from dataclasses import replace

from pydantic import BaseModel

from stipple.research.listings import Listing, clean_name
from stipple.research.product_names import MAX_NAME_LENGTH, format_full_name, split_words
from stipple.research.text_blocks import collapse_whitespace

# All pages share these lengths, which keep a prompt and its reply within 4,096 tokens.
TOTAL_OPENING_LENGTH = 2400
TOTAL_LIST_LENGTH = 2400
MAX_LIST_EXCERPT_LENGTH = 300
MAX_EXCERPTED_LISTS = 4

VARIANT = re.compile(
    r"\b(?:\w+[ -]free|spf ?\d+|(?:un)?(?:scented|tinted)|sensitive|rich|light)\b", re.IGNORECASE
)

CLAIM_RULES = """Describe each product with these fields:
- page_index: the page_index of its page.
- brand: the brand as the page prints it, or null.
- name: the product name as the page prints it, with its variant and SPF, and without the brand \
and the pack size.
- list_index: the list_index of its own full ingredient list.
Use only what the pages print. Omit a product whose ingredient list is not among `lists`."""


class ProductClaim(BaseModel):
    page_index: int
    brand: str | None
    name: str
    list_index: int


def build_excerpts(listings: Sequence[Listing]) -> list[dict[str, object]]:
    list_count = sum(len(listing.ingredient_texts[:MAX_EXCERPTED_LISTS]) for listing in listings)
    list_length = min(TOTAL_LIST_LENGTH // list_count, MAX_LIST_EXCERPT_LENGTH)
    return [
        {
            "page_index": page_index,
            "title": listing.page.title,
            "text": get_text_from_name(listing)[: TOTAL_OPENING_LENGTH // len(listings)],
            "lists": [
                {"list_index": list_index, "text": build_list_excerpt(listing, text, list_length)}
                for list_index, text in enumerate(listing.ingredient_texts[:MAX_EXCERPTED_LISTS])
            ],
        }
        for page_index, listing in enumerate(listings)
    ]


def get_text_from_name(listing: Listing) -> str:
    """Return the page's text from the first line that has the product's name."""
    text = listing.page.text
    return text[text.rfind("\n", 0, max(text.find(listing.name), 0)) + 1 :]


def build_list_excerpt(listing: Listing, list_text: str, length: int) -> str:
    """Return the start of the list with the text before it, which may name its product."""
    longest_line = max(list_text.splitlines(), key=len).rstrip(",")
    start = max(listing.page.text.find(longest_line), 0)
    return listing.page.text[:start][-length // 2 :] + list_text[: length // 2]


def verify_claim(claim: ProductClaim, listings: Sequence[Listing]) -> Listing | None:
    """Return the settled listing, or None unless the cited page has that name and list."""
    if claim.page_index not in range(len(listings)):
        return None
    listing = listings[claim.page_index]
    name = collapse_whitespace(claim.name)
    brand = collapse_whitespace(claim.brand or "") or None
    full_name = format_full_name(name, brand)
    page_words = split_words(f"{listing.full_name} {listing.page.title} {listing.page.text}")
    is_valid_name = split_words(name) and len(full_name) <= MAX_NAME_LENGTH
    is_valid_index = claim.list_index in range(len(listing.ingredient_texts))
    if not (is_valid_name and is_valid_index and split_words(full_name) <= page_words):
        return None
    # A claim cannot turn the page's "Day Cream SPF 15" into the "Day Cream" that was asked for.
    if not split_words(" ".join(VARIANT.findall(listing.name))) <= split_words(name):
        name = clean_name(listing.name, brand)
    ingredient_texts = (listing.ingredient_texts[claim.list_index],)
    return replace(
        listing, name=name, brand=brand, ingredient_texts=ingredient_texts, is_name_certain=True
    )
