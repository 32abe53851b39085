"""Finds products on the web. The model is asked only if page structure yields too few."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass, replace
from decimal import Decimal

from pydantic import BaseModel, Field

from stipple.core.schemas import Currency
from stipple.ingredients.unread_text import is_understood_name
from stipple.plans.formulas import Formula, estimate_price
from stipple.plans.prices import find_product_prices
from stipple.plans.product_types import infer_product_type, is_routine_product
from stipple.plans.types import PlanSource, Product, ProductType
from stipple.research.clients import ResearchClients
from stipple.research.errors import ResearchError
from stipple.research.language_model import LanguageModel
from stipple.research.listings import Listing
from stipple.research.model_claims import CLAIM_RULES, ProductClaim, build_excerpts, verify_claim
from stipple.research.product_names import split_words
from stipple.research.retrieval import retrieve_listings
from stipple.research.safety import SafetyCheck, check_safety_notices

MIN_COMPARED_OFFER_COUNT = 2
MAX_CLAIMS = 8
MAX_PRICES_PER_PAGE = 8
# A price further from the estimate is a unit price, a delivery fee or a misreading.
MIN_PRICE_RATIO = Decimal("0.2")
MAX_PRICE_RATIO = Decimal(20)

INSTRUCTIONS = f"""You identify cosmetic products on shop pages. For each of `pages`, list the \
product that it sells, if that product fits `description`.
{CLAIM_RULES}
Also give:
- product_type: what the product is. A leave-on product based on retinol or retinal is a retinoid.
- price: the price of one pack in `currency`. It must be one of that page's `prices`."""


class OfferClaim(ProductClaim):
    product_type: ProductType
    price: float


class OfferClaims(BaseModel):
    products: list[OfferClaim] = Field(max_length=MAX_CLAIMS)


@dataclass(frozen=True)
class Offer:
    listing: Listing
    prices: list[Decimal]
    product_type: ProductType | None

    @property
    def is_certain(self) -> bool:
        return self.listing.has_one_list and len(self.prices) == 1 and self.product_type is not None


class WebProductFinder:
    def __init__(self, clients: ResearchClients) -> None:
        self._clients = clients

    def find_products(self, formula: Formula, currency: Currency, max_pages: int) -> list[Product]:
        query = f"buy {formula.description} price {currency} ingredients"
        offers = [
            offer
            for listing in retrieve_listings(self._clients, query, max_pages)
            if (offer := read_offer(listing, formula, currency))
        ]
        certain_offers = [offer for offer in offers if offer.is_certain]
        uncertain_offers = [offer for offer in offers if not offer.is_certain]
        model = self._clients.model
        if model and uncertain_offers and len(certain_offers) < MIN_COMPARED_OFFER_COUNT:
            try:
                certain_offers += settle_offers(model, uncertain_offers, formula, currency)
            except ResearchError:
                if not certain_offers:
                    raise
        return merge_listings(filter(None, map(build_product, certain_offers)))

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck:
        return check_safety_notices(self._clients, name, brand)


def read_offer(listing: Listing, formula: Formula, currency: Currency) -> Offer | None:
    """Return None if the listing has no plausible price, or is another type of product."""
    estimate = estimate_price(formula.price_usd, currency)
    prices = [
        price
        for price in find_product_prices(listing, currency)
        if MIN_PRICE_RATIO <= price / estimate <= MAX_PRICE_RATIO
    ]
    product_type = infer_product_type(listing.name) or infer_product_type(listing.category)
    if prices and is_routine_product(listing.name) and product_type in (formula.product_type, None):
        return Offer(listing, prices[:MAX_PRICES_PER_PAGE], product_type)
    return None


def settle_offers(
    model: LanguageModel, offers: Sequence[Offer], formula: Formula, currency: Currency
) -> list[Offer]:
    """Keep the claims whose name, list and price the cited page has."""
    listings = [offer.listing for offer in offers]
    excerpts = [
        {**excerpt, "prices": list(map(float, offers[index].prices))}
        for index, excerpt in enumerate(build_excerpts(listings))
    ]
    data = {"description": formula.description, "currency": currency, "pages": excerpts}
    return [
        Offer(listing, [price], claim.product_type)
        for claim in model.generate_reply(INSTRUCTIONS, data, OfferClaims).products
        if claim.product_type is formula.product_type
        and (listing := verify_claim(claim, listings))
        and (price := Decimal(str(claim.price))) in offers[claim.page_index].prices
    ]


def build_product(offer: Offer) -> Product | None:
    """Return None unless the list is whole and understood, as the avoid check requires."""
    listing = offer.listing
    reading = listing.read_first_list()
    names = tuple(ingredient.printed_name for ingredient in reading.ingredients)
    if reading.gaps or reading.unread_texts or not all(map(is_understood_name, names)):
        return None
    return Product(
        name=listing.name,
        brand=listing.brand,
        price=offer.prices[0],
        ingredients=names,
        sources=(PlanSource(title=listing.page.title, url=listing.page.url),),
        other_text=reading.other_text,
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
            replace(
                group[0],
                sources=tuple(sources.values()),
                ingredients=tuple(names.values()),
                other_text=".\n".join(listing.other_text for listing in group),
            )
        )
    return products
