"""Reads the prices that a page states in a given currency."""

import re
from decimal import Decimal
from urllib.parse import urlsplit

from stipple.core.schemas import Currency
from stipple.research.pages import WebPage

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
STRUCTURED_PRICE = re.compile(r'"(?:price|lowPrice)"\s*:\s*"?(\d{1,7}(?:\.\d+)?)(?![\d.]|,\d)')
STRUCTURED_CURRENCY = re.compile(r'"priceCurrency"\s*:\s*"([A-Z]{3})"')


def parse_amount(text: str) -> Decimal:
    """A separator that is followed by one or two final digits is the decimal separator."""
    fraction = DECIMAL_FRACTION.search(text)
    return Decimal(re.sub(r"\D", "", text)).scaleb(-len(fraction[1]) if fraction else 0)


def infer_dollar_currency(page: WebPage) -> str | None:
    """Return the currency code that a bare "$" means on `page`, or None if it is ambiguous."""
    codes: set[str] = set(
        STRUCTURED_CURRENCY.findall(page.json_ld) or DOLLAR_CODE.findall(page.text)
    )
    if codes:
        return codes.pop() if len(codes) == 1 else None
    domain = (urlsplit(page.url).hostname or "").rpartition(".")[2]
    return DOLLARS_BY_DOMAIN.get(domain) if len(domain) == COUNTRY_DOMAIN_LENGTH else Currency.USD


def find_stated_prices(page: WebPage, currency: Currency) -> set[Decimal]:
    """Return the amounts in `currency` from the page's text and its structured data."""
    mark = CURRENCY_MARKS[currency]
    if currency in DOLLARS_BY_DOMAIN.values() and infer_dollar_currency(page) == currency:
        mark += r"|\$"
    patterns = (rf"(?<![A-Za-z])(?:{mark}) ?{AMOUNT}", rf"{AMOUNT} ?(?:{mark})(?! ?\d|[A-Za-z])")
    prices = {parse_amount(text) for pattern in patterns for text in re.findall(pattern, page.text)}
    if set(STRUCTURED_CURRENCY.findall(page.json_ld)) == {currency}:
        prices.update(map(Decimal, STRUCTURED_PRICE.findall(page.json_ld)))
    return prices
