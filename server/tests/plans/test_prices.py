from decimal import Decimal

import pytest

from stipple.core.schemas import Currency
from stipple.plans.prices import find_stated_prices
from stipple.research.pages import WebPage

SHOP_URL = "https://shop.example/serum"


@pytest.mark.parametrize(
    ("text", "currency", "expected_prices"),
    [
        ("Now $12.99.", "USD", ["12.99"]),
        ("SPF 50 $9", "USD", ["9"]),
        ("30 ml, 12,5 €", "EUR", ["12.50"]),
        ("£8 (was £10.00)", "GBP", ["8", "10"]),
        ("$17.00 CAD", "CAD", ["17"]),
        ("A$24", "AUD", ["24"]),
        ("Rs. 1,299.00", "INR", ["1299"]),
        ("1,980円", "JPY", ["1980"]),
        ("$17.00 CAD", "USD", []),
        ("CA$17", "USD", []),
        ("CA$17", "AUD", []),
        ("€12", "GBP", []),
    ],
)
def test_text_prices_are_read_only_in_their_own_currency(text, currency, expected_prices):
    prices = find_stated_prices(WebPage(SHOP_URL, "", text), Currency(currency))

    assert prices == set(map(Decimal, expected_prices))


@pytest.mark.parametrize(
    "page",
    [
        WebPage("https://shop.example.au/serum", "", "$14.50"),
        WebPage(SHOP_URL, "", "$14.50", '{"priceCurrency": "AUD"}'),
        WebPage(SHOP_URL, "", "", '{"offers": {"price": "14.50", "priceCurrency": "AUD"}}'),
    ],
)
def test_domain_or_structured_data_decides_which_dollar_is_meant(page):
    assert find_stated_prices(page, Currency.AUD) == {Decimal("14.50")}
    assert find_stated_prices(page, Currency.USD) == set()
