import pytest

from stipple.products.selection import list_candidates, select_match
from stipple.products.types import FoundProduct

NAMES = ("Daily Moisturizer SPF 30", "Daily Moisturizer", "Foaming Facial Cleanser")
PRODUCTS = [FoundProduct(name, "Fernhill", ingredients=(), sources=()) for name in NAMES]


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("fernhill daily moisturiser", "Daily Moisturizer"),
        ("FERNHILL Daily Moisturizer SPF30", "Daily Moisturizer SPF 30"),
        ("foaming cleanser, Fernhil", "Foaming Facial Cleanser"),
    ],
)
def test_name_as_people_type_it_selects_its_product(query, expected_name):
    assert select_match(query, PRODUCTS).name == expected_name


@pytest.mark.parametrize(
    "query", ["Fernhill", "Fernhill moisturizer", "cleanser", "Daily Moisturizer SPF 50", "!!"]
)
def test_vague_or_different_name_selects_nothing(query):
    assert select_match(query, PRODUCTS) is None


@pytest.mark.parametrize(
    ("query", "name"),
    [
        ("Fernhill Daily Day Cream", "Daily Day Cream Fragrance Free"),
        ("Fernhill Daily Day Cream", "Daily Day Cream SPF 15"),
        ("Fernhill Daily Day Cream", "Tinted Daily Day Cream"),
        ("Fernhill Scented Day Cream", "Unscented Day Cream"),
    ],
)
def test_other_variant_is_only_a_candidate(query, name):
    products = [FoundProduct(name, "Fernhill", ingredients=(), sources=())]

    assert select_match(query, products) is None
    assert list_candidates(query, products) == products


def test_apostrophes_conjunctions_and_pack_sizes_are_ignored():
    product = FoundProduct("Calm + Clear™ Gel", "L'Étang", ingredients=(), sources=())

    assert select_match("letang calm and clear gel 50ml", [product]) == product


def test_name_without_its_brand_selects_nothing():
    assert select_match("Foaming Facial Cleanser", PRODUCTS) is None


def test_unrelated_product_is_no_candidate():
    candidates = list_candidates("Daily Moisturizer SPF 50", PRODUCTS)

    assert [candidate.name for candidate in candidates] == list(NAMES[:2])
