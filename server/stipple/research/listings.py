"""Reads a page's product from its structure: the name, the brand and the ingredient list."""

import re
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from itertools import chain, islice, pairwise

from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import MAX_LIST_LENGTH, ParsedIngredient, parse_ingredient_list
from stipple.ingredients.reading import ListReading, read_ingredient_text
from stipple.research.pages import WebPage
from stipple.research.printed_lists import find_list_notes, find_printed_lists, is_list_text
from stipple.research.product_names import (
    MAX_NAME_LENGTH,
    PACK_SIZE,
    contains_phrase,
    format_full_name,
    split_words,
)
from stipple.research.structured_data import StatedOffer, StatedProduct
from stipple.research.text_blocks import TextBlock

# Bounds the parsing time of a catalog page.
MAX_LISTS_PER_PAGE = 16

TITLE_SEPARATOR = re.compile(r" ?\| ?| [-–—·•:»] ")
FORMULA_VARIANT = re.compile(
    r"\b(?:(?:fragrance|perfume)[ -]free|unscented|tinted|spf ?\d+)\b\+?", re.IGNORECASE
)
PAGE_PURPOSE = re.compile(
    r"^(?:buy|shop) |\W+(?:ingredients?(?: list| \(explained\))?|reviews?|online kaufen)$",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Listing:
    """A product as one page presents it."""

    page: WebPage
    name: str
    brand: str | None
    ingredient_texts: tuple[str, ...]
    """The page's distinct lists. With more than one, it is in doubt which is the product's."""
    is_name_certain: bool = True
    offers: tuple[StatedOffer, ...] = ()
    category: str = ""

    @property
    def full_name(self) -> str:
        return format_full_name(self.name, self.brand)

    @property
    def has_one_list(self) -> bool:
        return len(self.ingredient_texts) == 1

    @property
    def is_certain(self) -> bool:
        return self.is_name_certain and self.has_one_list

    def read_first_list(self) -> ListReading:
        """The page's notes on the list join `other_text`, which is searched for avoided terms."""
        reading = read_ingredient_text(self.ingredient_texts[0])
        texts = dict.fromkeys((reading.other_text, *find_list_notes(self.page.blocks)))
        return replace(reading, other_text="\n".join(filter(None, texts))[:MAX_LIST_LENGTH])


def read_listing(page: WebPage) -> Listing | None:
    """Return None if `page` has no ingredient list."""
    headline = find_headline(page)
    stated_products = select_stated_products(page, headline or page.title)
    ingredient_texts = collect_ingredient_texts(page, stated_products)
    if not ingredient_texts:
        return None
    stated_name = stated_products[0].name if stated_products else None
    brands = (product.brand for product in (*stated_products, page.open_graph))
    brand = next(filter(None, brands), "")[:MAX_NAME_LENGTH] or None
    title_parts = split_title(page.open_graph.name or page.title)
    # A fuller form adds a variant to the stated name, or the brand to the headline.
    if stated_name:
        name = choose_fuller_name(stated_name, [headline or ""])
    else:
        name = choose_fuller_name(headline or title_parts[0], title_parts)
    return Listing(
        page,
        add_page_variants(clean_name(name, brand), page),
        brand,
        tuple(ingredient_texts),
        is_name_certain=bool(stated_name or headline),
        offers=tuple(offer for product in stated_products for offer in product.offers),
        category=" ".join(product.category for product in stated_products),
    )


def split_title(title: str) -> list[str]:
    return TITLE_SEPARATOR.split(title)


def find_headline(page: WebPage) -> str | None:
    """Return the `h1` that the title repeats most fully. Another `h1` may hold the shop's logo."""
    title_words = split_words(f"{page.title} {page.open_graph.name}")
    headlines = [
        block.text
        for block in page.blocks
        if block.heading_level == 1 and is_mostly_within(split_words(block.text), title_words)
    ]
    return max(headlines, key=lambda text: len(split_words(text) & title_words), default=None)


def is_mostly_within(words: frozenset[str], other_words: frozenset[str]) -> bool:
    return len(words & other_words) >= len(words - other_words) and bool(words)


def select_stated_products(page: WebPage, headline: str) -> list[StatedProduct]:
    """Return the statements about the product that `headline` names. A page may make several."""
    headline_words = split_words(headline)

    def compute_overlap(product: StatedProduct) -> float:
        name_words = split_words(product.name) - split_words(product.brand)
        shared_words = name_words & headline_words
        return len(shared_words) ** 2 / len(name_words) if shared_words else 0

    products = [product for product in page.stated_products if split_words(product.name)]
    if len(products) == 1:
        return products
    best_overlap = max(map(compute_overlap, products), default=0)
    return [product for product in products if compute_overlap(product) == best_overlap > 0]


def choose_fuller_name(name: str, other_names: Iterable[str]) -> str:
    name_words = split_words(name)
    return next((other for other in other_names if name_words < split_words(other)), name)


def add_page_variants(name: str, page: WebPage) -> str:
    """Append the variant that only the page's title, or the line below its headline, names."""
    subtitles = (
        block.text
        for previous, block in pairwise(page.blocks)
        if previous.heading_level == 1 and FORMULA_VARIANT.fullmatch(block.text)
    )
    for variant in FORMULA_VARIANT.findall(" | ".join((page.title, *subtitles))):
        if not contains_phrase(name, variant):
            name = f"{name} {variant}"
    return name[:MAX_NAME_LENGTH]


def clean_name(name: str, brand: str | None) -> str:
    """Remove the pack size, a leading brand, and words such as "Buy" that describe the page."""
    text = PAGE_PURPOSE.sub("", name[:MAX_NAME_LENGTH])
    text = " ".join(re.sub(r"\(\W*\)", " ", PACK_SIZE.sub(" ", text)).split())
    if brand:
        text = re.sub(rf"^{re.escape(brand)}\W+", "", text, flags=re.IGNORECASE)
    return text.strip(" ,-–/|") or name[:MAX_NAME_LENGTH]


def collect_ingredient_texts(page: WebPage, stated_products: Sequence[StatedProduct]) -> list[str]:
    stated_texts = [text for product in stated_products for text in product.ingredient_texts]
    description_blocks = [
        TextBlock(line.strip())
        for product in (*stated_products[:1], page.open_graph)
        for line in product.description[:MAX_LIST_LENGTH].splitlines()
        if line.strip()
    ]
    found_texts = chain(
        find_printed_lists(page.blocks),
        filter(is_list_text, dict.fromkeys((*stated_texts, *page.attribute_lists))),
        find_printed_lists(description_blocks),
    )
    texts = list(islice(found_texts, MAX_LISTS_PER_PAGE))
    lists = {text: parse_ingredient_list(text) for text in texts if len(text) <= MAX_LIST_LENGTH}
    distinct_texts: list[str] = []
    for text in sorted(lists, key=lambda text: (len(lists[text]), len(text)), reverse=True):
        if lists[text] and not any(
            is_excerpt(lists[text], lists[other]) for other in distinct_texts
        ):
            distinct_texts.append(text)
    distinct_texts.sort(key=texts.index)
    # A drug facts panel prints directions between its active ingredients and the others.
    actives = [text for text in distinct_texts if all(item.is_active for item in lists[text])]
    full_texts = ["\n".join((*actives, text)) for text in distinct_texts if text not in actives]
    return [text for text in full_texts or actives if len(text) <= MAX_LIST_LENGTH]


def is_excerpt(entries: Sequence[ParsedIngredient], other: Sequence[ParsedIngredient]) -> bool:
    """The last name of an excerpt may be cut short."""
    *keys, last_key = (make_lookup_key(entry.name) for entry in entries)
    other_keys = collect_lookup_keys(other)
    return other_keys.issuperset(keys) and any(key.startswith(last_key) for key in other_keys)


def collect_lookup_keys(ingredients: Iterable[ParsedIngredient]) -> frozenset[str]:
    return frozenset(make_lookup_key(ingredient.name) for ingredient in ingredients)
