from decimal import Decimal

import pytest

from stipple.core.schemas import Currency
from stipple.plans.prices import find_product_prices
from tests.research.shop_pages import (
    HEADLINE,
    LIST_SECTION,
    PAGE_URL,
    build_json_ld,
    build_listing,
    build_meta_tags,
)


def find_prices(body, currency="USD", url=PAGE_URL):
    return find_product_prices(build_listing(body + LIST_SECTION, url=url), Currency(currency))


def build_offer(price, currency="USD", **properties):
    return build_json_ld(offers={"price": price, "priceCurrency": currency, **properties})


@pytest.mark.parametrize(
    ("text", "currency", "expected_prices"),
    [
        ("Now $12.99.", "USD", ["12.99"]),
        ("SPF 50 $9", "USD", ["9"]),
        ("30 ml, 12,5 €", "EUR", ["12.50"]),
        ("£8 (was £10.00)", "GBP", ["8"]),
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
    assert find_prices(text, currency) == list(map(Decimal, expected_prices))


@pytest.mark.parametrize(
    ("body", "url"),
    [
        ("$14.50", "https://shop.example.au/serum"),
        (build_offer("14.50", "AUD") + "$14.50", PAGE_URL),
    ],
)
def test_domain_or_structured_data_decides_which_dollar_is_meant(body, url):
    assert find_prices(body, "AUD", url) == [Decimal("14.50")]
    assert find_prices(body, "USD", url) == []


@pytest.mark.parametrize(
    "body",
    [
        f"<p>Gifts at $25</p>{HEADLINE}<p>$12.99</p>",
        f"{HEADLINE}<p>Free delivery on orders over $35</p><p>$12.99</p>",
        f"{HEADLINE}<p>$12.99, free shipping over $35</p>",
        f"{HEADLINE}<p>Spend $35 for a gift. $12.99</p>",
        f"{HEADLINE}<p><del>$15.99</del> $12.99 ($25.98 / 100 ml)</p>",
        f"{HEADLINE}<p>$12.99 or 4 payments of $3.25</p>",
        f"{HEADLINE}<p>$5 off with the app</p><p>$12.99</p><p>Gift wrap $4</p>",
        build_offer(12.99) + "<p>$35</p>",
        build_offer("12,99"),
        build_json_ld(offers=[{"priceSpecification": {"price": 12.99, "priceCurrency": "USD"}}]),
        build_json_ld(name="Eye Gel", offers={"price": 5, "priceCurrency": "USD"})
        + build_offer(12.99),
        build_meta_tags({"og:price:amount": "12.99", "og:price:currency": "USD"}),
        '<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">Day Cream</b>'
        '<p itemprop="offers" itemscope><meta itemprop="price" content="12.99">'
        '<meta itemprop="priceCurrency" content="USD"></p></div>',
    ],
)
def test_price_is_that_of_the_product(body):
    assert find_prices(body) == [Decimal("12.99")]


def test_open_graph_restores_a_truncated_price():
    tags = build_meta_tags({"product:price:amount": "3.49", "product:price:currency": "EUR"})

    assert find_prices(tags + build_offer(3, "EUR"), "EUR") == [Decimal("3.49")]


@pytest.mark.parametrize("property_name", ["referenceQuantity", "priceType"])
def test_stated_unit_price_or_former_price_is_skipped(property_name):
    specifications = [{"price": 25.98, property_name: "any"}, {"price": 12.99}]
    body = build_json_ld(offers={"priceCurrency": "USD", "priceSpecification": specifications})

    assert find_prices(body) == [Decimal("12.99")]


def test_delivery_threshold_alone_is_no_price():
    assert find_prices(f"{HEADLINE}<p>Free delivery over $35</p>") == []


def test_sold_out_product_has_no_price():
    assert find_prices(build_offer(9, availability="https://schema.org/OutOfStock") + "$9") == []


@pytest.mark.parametrize(
    "banner",
    [
        "$35 minimum for free shipping",
        "Free shipping on orders over<br>$35",
        "Add $35 more to get free shipping",
        "You're $35 from free delivery",
        "Ships free at $35",
        "Free shipping (min. $35)",
        "$35 and up ships free",
        "Delivery<br>$4.95",
        "4 x $4.50",
        "Get $10 when you refer a friend",
        "Free gift with $50 purchase",
    ],
)
def test_amount_in_a_banner_above_the_price_is_ignored(banner):
    assert find_prices(f"{HEADLINE}<p>{banner}</p><p>$18</p>") == [Decimal(18)]


def test_raised_digits_are_cents():
    assert find_prices("$18<sup>50</sup>") == [Decimal("18.50")]
