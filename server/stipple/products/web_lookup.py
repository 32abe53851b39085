"""Looks a product up on the web: search, read pages, have the model extract, then verify."""

from collections.abc import Iterable

from pydantic import BaseModel, Field

from stipple.products.types import FoundProduct, ProductSource
from stipple.research.clients import ResearchClients
from stipple.research.extraction import EXTRACTION_RULES, ExtractedProduct, build_page_excerpts
from stipple.research.product_names import split_words
from stipple.research.retrieval import retrieve_pages
from stipple.research.safety import SafetyCheck, check_safety_notices
from stipple.research.verification import VerifiedProduct, collect_lookup_keys, verify_product

MAX_PAGES = 4
MAX_EXTRACTED_PRODUCTS = 8

INSTRUCTIONS = f"""You extract cosmetic products from web pages. For each of `pages`, list the \
product that `query` could refer to.
{EXTRACTION_RULES}"""


class ExtractedProducts(BaseModel):
    products: list[ExtractedProduct] = Field(max_length=MAX_EXTRACTED_PRODUCTS)


class WebProductLookup:
    def __init__(self, clients: ResearchClients) -> None:
        self._clients = clients

    def find_products(self, query: str) -> list[FoundProduct]:
        pages = retrieve_pages(self._clients, f"{query} ingredients", MAX_PAGES)
        if not pages:
            return []
        data = {"query": query, "pages": build_page_excerpts(pages)}
        reply = self._clients.model.generate_reply(INSTRUCTIONS, data, ExtractedProducts)
        claims = sorted(reply.products, key=lambda claim: claim.page_index)
        return merge_listings(filter(None, (verify_product(claim, pages) for claim in claims)))

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck:
        return check_safety_notices(self._clients, name, brand)


def merge_listings(listings: Iterable[VerifiedProduct]) -> list[FoundProduct]:
    listings_by_name: dict[frozenset[str], list[VerifiedProduct]] = {}
    for listing in listings:
        listings_by_name.setdefault(split_words(listing.full_name), []).append(listing)
    return [build_found_product(group) for group in listings_by_name.values()]


def build_found_product(listings: list[VerifiedProduct]) -> FoundProduct:
    """Take the list of the best-ranked page, and cite only the pages that print the same one."""
    best = listings[0]
    sources = {
        listing.page.url: ProductSource(title=listing.page.title, url=listing.page.url)
        for listing in listings
        if collect_lookup_keys(listing.ingredients) == collect_lookup_keys(best.ingredients)
    }
    return FoundProduct(best.name, best.brand, best.ingredients, tuple(sources.values()))
