"""Looks a product up on the web. The model is asked only where the pages leave doubt."""

from collections.abc import Iterable, Sequence
from dataclasses import replace
from itertools import takewhile

from pydantic import BaseModel, Field

from stipple.ingredients.normalization import make_lookup_key
from stipple.products.selection import list_candidates, select_match
from stipple.products.types import FoundProduct, ProductSource
from stipple.research.clients import ResearchClients
from stipple.research.errors import ResearchError
from stipple.research.language_model import LanguageModel
from stipple.research.listings import Listing, collect_lookup_keys, is_excerpt, split_title
from stipple.research.model_claims import CLAIM_RULES, ProductClaim, build_excerpts, verify_claim
from stipple.research.product_names import split_words
from stipple.research.retrieval import retrieve_listings
from stipple.research.safety import SafetyCheck, check_safety_notices

MAX_PAGES = 4
MAX_CLAIMS = 8

INSTRUCTIONS = f"""You identify cosmetic products on web pages. For each of `pages`, list the \
products that `query` could refer to.
{CLAIM_RULES}"""


class ProductClaims(BaseModel):
    products: list[ProductClaim] = Field(max_length=MAX_CLAIMS)


class WebProductLookup:
    def __init__(self, clients: ResearchClients) -> None:
        self._clients = clients

    def find_products(self, query: str) -> list[FoundProduct]:
        listings = [
            add_title_brand(listing, query)
            for listing in retrieve_listings(self._clients, f"{query} ingredients", MAX_PAGES)
        ]
        one_list_products = merge_listings(item for item in listings if item.has_one_list)
        if select_match(query, one_list_products):
            return one_list_products
        products = merge_listings(listings)
        if self._clients.model is None or all(listing.is_certain for listing in listings):
            return products
        try:
            return merge_listings(settle_listings(self._clients.model, query, listings))
        except ResearchError:
            if list_candidates(query, products):
                return products
            raise

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck:
        return check_safety_notices(self._clients, name, brand)


def add_title_brand(listing: Listing, query: str) -> Listing:
    """Take the brand from a title such as "Day Cream | Fernhollow", if `query` names it too."""
    if listing.brand:
        return listing
    brand_words = split_words(query) - split_words(listing.name)
    for title_part in split_title(listing.page.title):
        words = takewhile(lambda word: split_words(word) <= brand_words, title_part.split())
        if split_words(brand := " ".join(words)):
            return replace(listing, brand=brand)
    return listing


def settle_listings(model: LanguageModel, query: str, listings: Sequence[Listing]) -> list[Listing]:
    """Replace the uncertain listings with the model's verified claims about them."""
    uncertain_listings = [listing for listing in listings if not listing.is_certain]
    data = {"query": query, "pages": build_excerpts(uncertain_listings)}
    reply = model.generate_reply(INSTRUCTIONS, data, ProductClaims)
    claims = sorted(reply.products, key=lambda claim: claim.page_index)
    return [
        *(listing for listing in listings if listing.is_certain),
        *filter(None, (verify_claim(claim, uncertain_listings) for claim in claims)),
    ]


def merge_listings(listings: Iterable[Listing]) -> list[FoundProduct]:
    products_by_name: dict[frozenset[str], list[FoundProduct]] = {}
    for product in map(build_found_product, listings):
        products_by_name.setdefault(split_words(product.full_name), []).append(product)
    return [merge_sources(products) for products in products_by_name.values()]


def build_found_product(listing: Listing) -> FoundProduct:
    """Of several lists, the first is taken for the product's and the others are unread."""
    reading = listing.read_first_list()
    return FoundProduct(
        listing.name,
        listing.brand,
        reading.ingredients,
        sources=(ProductSource(title=listing.page.title, url=listing.page.url),),
        unread_texts=(*reading.unread_texts, *listing.ingredient_texts[1:]),
        other_text=reading.other_text,
        gaps=reading.gaps,
    )


def merge_sources(products: Sequence[FoundProduct]) -> FoundProduct:
    """Take the best-ranked whole list, or a longer one that holds it, and the pages that agree.

    Names that only other pages list go into `other_text`, because either formula may be the user's.
    """
    first = min(products, key=lambda item: bool(item.gaps or item.unread_texts))
    best = max(
        (item for item in (first, *products) if is_excerpt(first.ingredients, item.ingredients)),
        key=lambda item: len(item.ingredients),
    )
    keys = collect_lookup_keys(best.ingredients)
    other_names = dict.fromkeys(
        ingredient.printed_name
        for product in products
        for ingredient in product.ingredients
        if make_lookup_key(ingredient.name) not in keys
    )
    other_lines = [best.other_text]
    if other_names:
        other_lines.append(f"Other pages also list: {', '.join(other_names)}")
    sources = {
        source.url: source
        for product in products
        for source in product.sources
        if collect_lookup_keys(product.ingredients) == keys
    }
    return replace(best, sources=tuple(sources.values()), other_text="\n".join(other_lines).strip())
