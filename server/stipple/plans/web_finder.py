"""Finds products on the web. Each claim of the model is checked against the page that it cites."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import replace
from decimal import Decimal

from pydantic import BaseModel, Field

from stipple.core.schemas import Currency
from stipple.plans.formulas import Formula, estimate_price
from stipple.plans.prices import find_stated_prices
from stipple.plans.types import PlanSource, Product, ProductType
from stipple.research.clients import ResearchClients
from stipple.research.extraction import EXTRACTION_RULES, ExtractedProduct, build_page_excerpts
from stipple.research.pages import WebPage
from stipple.research.product_names import split_words
from stipple.research.retrieval import retrieve_pages
from stipple.research.safety import SafetyCheck, check_safety_notices
from stipple.research.verification import verify_product

MAX_EXTRACTED_OFFERS = 12
MAX_PRICES_PER_PAGE = 20
# A price further from the estimate is a unit price, a delivery fee or a misreading.
MIN_PRICE_RATIO = Decimal("0.2")
MAX_PRICE_RATIO = Decimal(20)

INSTRUCTIONS = f"""You extract cosmetic products from shop pages. For each of `pages`, list the \
product that it sells, if that product fits `description`.
{EXTRACTION_RULES}
Also give:
- product_type: what the product is. A leave-on product based on retinol or retinal is a retinoid.
- price: the price of one pack in `currency`. It must be one of that page's `prices`."""


class ExtractedOffer(ExtractedProduct):
    product_type: ProductType
    price: float


class ExtractedOffers(BaseModel):
    products: list[ExtractedOffer] = Field(max_length=MAX_EXTRACTED_OFFERS)


class WebProductFinder:
    def __init__(self, clients: ResearchClients) -> None:
        self._clients = clients

    def find_products(self, formula: Formula, currency: Currency, max_pages: int) -> list[Product]:
        query = f"buy {formula.description} price {currency} ingredients"
        pages = retrieve_pages(self._clients, query, max_pages)
        page_prices = [list_plausible_prices(page, formula, currency) for page in pages]
        if not any(page_prices):
            return []
        excerpts = [
            {**excerpt, "prices": list(map(float, prices))}
            for excerpt, prices in zip(build_page_excerpts(pages), page_prices, strict=True)
        ]
        data = {"description": formula.description, "currency": currency, "pages": excerpts}
        reply = self._clients.model.generate_reply(INSTRUCTIONS, data, ExtractedOffers)
        listings = (
            verify_offer(offer, pages, page_prices)
            for offer in reply.products
            if offer.product_type is formula.product_type
        )
        return merge_listings(filter(None, listings))

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck:
        return check_safety_notices(self._clients, name, brand)


def list_plausible_prices(page: WebPage, formula: Formula, currency: Currency) -> list[Decimal]:
    estimate = estimate_price(formula.price_usd, currency)
    return sorted(
        round(price, 2)
        for price in find_stated_prices(page, currency)
        if MIN_PRICE_RATIO <= price / estimate <= MAX_PRICE_RATIO
    )[:MAX_PRICES_PER_PAGE]


def verify_offer(
    offer: ExtractedOffer, pages: Sequence[WebPage], page_prices: Sequence[Sequence[Decimal]]
) -> Product | None:
    """Return None unless the cited page prints the product, its ingredients and its price."""
    verified = verify_product(offer, pages)
    price = Decimal(str(offer.price))
    if verified is None or price not in page_prices[offer.page_index]:
        return None
    return Product(
        name=verified.name,
        brand=verified.brand,
        price=price,
        ingredients=tuple(ingredient.printed_name for ingredient in verified.ingredients),
        sources=(PlanSource(title=verified.page.title, url=verified.page.url),),
    )


def merge_listings(listings: Iterable[Product]) -> list[Product]:
    """Give each product its lowest price, and every source and ingredient of its listings."""
    listings_by_name = defaultdict(list)
    for listing in sorted(listings, key=lambda item: item.price):
        listings_by_name[split_words(listing.full_name)].append(listing)
    products = []
    for group in listings_by_name.values():
        sources = {source.url: source for listing in group for source in listing.sources}
        names = {name.casefold(): name for listing in group for name in listing.ingredients}
        products.append(
            replace(group[0], sources=tuple(sources.values()), ingredients=tuple(names.values()))
        )
    return products
