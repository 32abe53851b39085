import json

import pytest

from stipple.research.model_claims import ProductClaim, build_excerpts, verify_claim
from tests.research.shop_pages import LIST_SECTION, build_listing

SET_BODY = f"{LIST_SECTION}<h2>Night Balm</h2><p>Ingredients: Squalane, Lanolin</p>"


def verify_page_claim(listing, **overrides):
    claim = {"page_index": 0, "brand": "Fernhollow", "name": "Day Cream", "list_index": 0}
    return verify_claim(ProductClaim(**claim | overrides), [listing])


def test_claim_selects_one_of_the_lists():
    listing = verify_page_claim(build_listing(SET_BODY), name="Night Balm", list_index=1)

    assert listing.ingredient_texts == ("Ingredients: Squalane, Lanolin",)


@pytest.mark.parametrize(
    "overrides",
    [
        {"list_index": 2},
        {"list_index": -1},
        {"page_index": 1},
        {"page_index": -1},
        {"name": "Miracle Cream"},
        {"name": " "},
        {"brand": "Oakmere"},
    ],
    ids=str,
)
def test_claim_that_the_page_does_not_support_is_rejected(overrides):
    assert verify_page_claim(build_listing(SET_BODY), **overrides) is None


def test_claim_cannot_omit_the_variant():
    listing = build_listing(LIST_SECTION, title="Fernhollow Day Cream Fragrance Free")

    assert verify_page_claim(listing).name == "Day Cream Fragrance Free"


def test_excerpt_shows_the_text_that_introduces_each_list():
    (excerpt,) = build_excerpts([build_listing(SET_BODY)])

    assert "Night Balm\nIngredients: Squalane" in excerpt["lists"][1]["text"]


def test_excerpts_of_long_pages_fit_a_small_context():
    lists = "".join(f"<p>Ingredients: PEG-{index}1, {'Aqua, ' * 40}Urea</p>" for index in range(9))
    listing = build_listing("<p>I use this every day and my skin feels great.</p>" * 300 + lists)

    assert len(json.dumps(build_excerpts([listing] * 6))) < 7000
