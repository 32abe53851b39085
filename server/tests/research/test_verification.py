import pytest

from stipple.research.extraction import ExtractedProduct, build_excerpt
from stipple.research.pages import parse_page
from stipple.research.verification import verify_product

INGREDIENTS = ["Aqua", "Niacinamide", "Glycerin", "1,2-Hexanediol", "Zinc PCA", "Parfum"]
PARAGRAPH = f"<p>Ingredients: {', '.join(INGREDIENTS)}.</p>"
BULLETS = f"<h2>Ingredients</h2><ul>{''.join(f'<li>{name}</li>' for name in INGREDIENTS)}</ul>"


def build_page(body):
    html = f"<title>Fernhill Clear Serum</title>{body}<p>Free delivery on your first order</p>"
    return parse_page("https://shop.example/serum", html.encode())


def verify_claim(body, **overrides):
    """Return the verified ingredient names, or None."""
    claim = {"page_index": 0, "brand": "Fernhill", "name": "Clear Serum", **overrides}
    claim.setdefault("ingredients", INGREDIENTS)
    product = verify_product(ExtractedProduct(**claim), [build_page(body)])
    return product and [ingredient.printed_name for ingredient in product.ingredients]


@pytest.mark.parametrize("body", [PARAGRAPH, BULLETS], ids=["paragraph", "bullets"])
class TestPrintedList:
    def test_is_accepted(self, body):
        assert verify_claim(body) == INGREDIENTS

    def test_keeps_an_ingredient_that_the_model_omitted(self, body):
        assert verify_claim(body, ingredients=INGREDIENTS[:-1]) == INGREDIENTS

    def test_excludes_an_ingredient_that_the_model_invented(self, body):
        assert verify_claim(body, ingredients=[*INGREDIENTS, "Retinol"]) == INGREDIENTS


@pytest.mark.parametrize(
    "overrides",
    [
        {"ingredients": ["Aqua", "Retinol", "Squalane"]},
        {"ingredients": []},
        {"page_index": 1},
        {"page_index": -1},
        {"name": "Night Cream"},
        {"name": " "},
        {"brand": "Oakmere"},
    ],
    ids=str,
)
def test_claim_that_the_page_does_not_support_is_rejected(overrides):
    assert verify_claim(PARAGRAPH, **overrides) is None


def test_ingredients_mentioned_in_prose_are_not_a_list():
    body = "<p>You will love how niacinamide helps your skin.</p><p>We use glycerin for you.</p>"

    assert verify_claim(body, ingredients=["Niacinamide", "Glycerin"]) is None


@pytest.mark.parametrize(
    "text", ["Key ingredients: Niacinamide, Zinc PCA", "It contains niacinamide and zinc PCA."]
)
def test_highlighted_ingredients_are_not_a_full_list(text):
    assert verify_claim(f"<p>{text}</p>", ingredients=["Niacinamide", "Zinc PCA"]) is None


def test_list_of_other_words_is_not_an_ingredient_list():
    body = "<p>Sunday, Monday, Tuesday</p>"

    assert verify_claim(body, ingredients=["Sunday", "Monday", "Tuesday"]) is None


def test_full_list_replaces_key_ingredients():
    body = f"<p>Niacinamide, Zinc PCA</p><p>Apply to your face daily.</p>{PARAGRAPH}"

    assert verify_claim(body, ingredients=["Niacinamide", "Zinc PCA"]) == INGREDIENTS


def test_active_ingredient_printed_apart_from_the_list_is_included():
    body = f"<p>Active ingredient: Salicylic Acid 2%</p><p>Apply to your face.</p>{PARAGRAPH}"
    expected_names = ["Salicylic Acid", *INGREDIENTS]

    assert verify_claim(body, ingredients=expected_names) == expected_names


def test_list_of_another_product_on_the_page_is_excluded():
    body = f"{PARAGRAPH}<h2>You may also like</h2><p>Ingredients: Squalane, Retinol</p>"

    assert verify_claim(body) == INGREDIENTS


def test_excerpt_of_a_long_page_includes_its_ingredient_list():
    page = build_page("<p>I use this every day and my skin feels great.</p>" * 300 + PARAGRAPH)

    excerpt = build_excerpt(page)

    assert ", ".join(INGREDIENTS) in excerpt
    assert len(excerpt) < len(page.text) / 5
