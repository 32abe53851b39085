"""Reads the price of a page's product in a given currency."""

import re
from collections.abc import Iterable
from decimal import Decimal
from itertools import pairwise
from urllib.parse import urlsplit

from stipple.core.schemas import Currency
from stipple.research.listings import Listing
from stipple.research.structured_data import StatedOffer
from stipple.research.text_blocks import TextBlock

CURRENCY_MARKS = {
    Currency.USD: r"USD\s?\$?|US\s?\$",
    Currency.EUR: r"EUR|€",
    Currency.GBP: r"GBP|£",
    Currency.CAD: r"CAD\s?\$?|CA?\$",
    Currency.AUD: r"AUD\s?\$?|AU?\$",
    Currency.INR: r"INR|₹|Rs\.?",
    Currency.JPY: r"JPY|[¥￥円]",
}
DOLLARS_BY_DOMAIN = {"us": Currency.USD, "ca": Currency.CAD, "au": Currency.AUD}
COUNTRY_DOMAIN_LENGTH = 2

AMOUNT = r"(?<!\d)(?<!\d[.,])(\d{1,7}(?:[.,]\d{3})?(?:[.,]\d{1,2})?)(?![.,]?\d)"
DECIMAL_FRACTION = re.compile(r"[.,](\d{1,2})$")
DOLLAR_CODE = re.compile(r"\b(USD|CAD|AUD|NZD|SGD|HKD|MXN)\b")
STRUCTURED_AMOUNT = re.compile(r"\d{1,7}(?:\.\d{1,10})?")
# An amount is not the product's price if its phrase has such a word before or after it.
OTHER_AMOUNT_PREFIX = re.compile(
    r"\b(?:deliver\w*|shipping|postage|orders?|over|above|spend|save|was|rrp|msrp|worth|value"
    r"|payments?|instal+ments?|subscri\w+"
    r"|versand\w*|uvp|statt|livraison|dès|ships|gift with)\b[^.!|·•)]*$"
    r"|\b(?:min\.?|minimum|\d ?[x×]) ?$",
    re.IGNORECASE,
)
OTHER_AMOUNT_SUFFIX = re.compile(
    r"\W{0,2}(?:/ ?(?:(?:1|10|100) ?)?(?:ml|l|g|kg|oz|fl|mo)|(?:per|je|pro|off|away|or more|value"
    r"|(?:flat |standard )?(?:delivery|shipping)|voucher|gift|min|minimum|more|and up"
    r"|(?:from|for|to get) free|purchase|when you)\b)|\+",
    re.IGNORECASE,
)
# A block that ends like this is the caption of the amount in the next block.
OTHER_AMOUNT_CAPTION = re.compile(
    r"(?:\b(?:over|above|spend)|^(?:delivery|shipping|postage|rrp|was)):?$", re.IGNORECASE
)


def parse_amount(text: str) -> Decimal:
    """A separator that is followed by one or two final digits is the decimal separator."""
    fraction = DECIMAL_FRACTION.search(text)
    return Decimal(re.sub(r"\D", "", text)).scaleb(-len(fraction[1]) if fraction else 0)


def find_product_prices(listing: Listing, currency: Currency) -> list[Decimal]:
    """Return the product's price, or several amounts if the page leaves it in doubt.

    A product that is sold out, or sold in another currency, has none.
    """
    graph_offers = listing.page.open_graph.offers
    printed_prices = find_printed_prices(listing, currency)
    offers = [offer for offer in listing.offers if offer.currency_code] or [
        offer for offer in graph_offers if offer.currency_code
    ]
    if not offers:
        return printed_prices
    prices = list_offer_prices(offers, currency)[:1]
    # Some shops state 3.49 as 3 in their structured data.
    other_prices = (*list_offer_prices(graph_offers, currency), *printed_prices)
    return [price for price in other_prices if int(price) in prices][:1] or prices


def list_offer_prices(offers: Iterable[StatedOffer], currency: Currency) -> list[Decimal]:
    prices = []
    for offer in offers:
        if offer.is_available and offer.currency_code == currency:
            if STRUCTURED_AMOUNT.fullmatch(offer.amount_text):
                prices.append(round(Decimal(offer.amount_text), 2))
            elif amount := re.search(AMOUNT, offer.amount_text):
                prices.append(parse_amount(amount[0]))
    return prices


def find_printed_prices(listing: Listing, currency: Currency) -> list[Decimal]:
    """Return the prices in the first block below the headline that has one."""
    mark = CURRENCY_MARKS[currency]
    if currency in DOLLARS_BY_DOMAIN.values() and infer_dollar_currency(listing) == currency:
        mark += r"|\$"
    pattern = re.compile(
        rf"(?<![A-Za-z])(?:{mark}) ?{AMOUNT}|{AMOUNT} ?(?:{mark})(?! ?\d|[A-Za-z])"
    )
    blocks = listing.page.blocks
    start = next((index for index, block in enumerate(blocks) if block.heading_level == 1), 0)
    block_prices = (
        list_prices(block.text, pattern)
        for previous, block in pairwise((TextBlock(""), *blocks[start:]))
        if not block.is_link and not OTHER_AMOUNT_CAPTION.search(previous.text)
    )
    return next(filter(None, block_prices), [])


def list_prices(text: str, price_pattern: re.Pattern[str]) -> list[Decimal]:
    prices = []
    prefix_start = 0
    for match in price_pattern.finditer(text):
        has_other_prefix = OTHER_AMOUNT_PREFIX.search(text, prefix_start, match.start())
        if not has_other_prefix and not OTHER_AMOUNT_SUFFIX.match(text, match.end()):
            prices.append(parse_amount(match[1] or match[2]))
        prefix_start = match.end()
    # An empty basket shows a total of zero.
    return list(dict.fromkeys(filter(None, prices)))


def infer_dollar_currency(listing: Listing) -> str | None:
    """Return the currency code that a bare "$" means on the page, or None if it is ambiguous."""
    page = listing.page
    offer_codes = {offer.currency_code for offer in (*listing.offers, *page.open_graph.offers)}
    codes: set[str] = offer_codes - {""} or set(DOLLAR_CODE.findall(page.text))
    if codes:
        return codes.pop() if len(codes) == 1 else None
    domain = (urlsplit(page.url).hostname or "").rpartition(".")[2]
    return DOLLARS_BY_DOMAIN.get(domain) if len(domain) == COUNTRY_DOMAIN_LENGTH else Currency.USD
