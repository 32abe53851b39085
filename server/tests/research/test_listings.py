import pytest

from stipple.ingredients.parser import parse_ingredient_list
from stipple.ingredients.reading import ListGap
from tests.research.shop_pages import (
    HEADLINE,
    INGREDIENTS,
    LIST_SECTION,
    LIST_TEXT,
    build_json_ld,
    build_listing,
    build_meta_tags,
)

HEADING = "<h2>Ingredients</h2>"
LIST_START, LIST_END = ", ".join(INGREDIENTS[:-2]), ", ".join(INGREDIENTS[-2:])
ACTIVES = ["Retinol", "Niacinamide", "Hyaluronic Acid", "Salicylic Acid", "Squalane", "Urea"]
OTHER_NAMES = ["Methylparaben", "Propylene Glycol", "Sodium Lauryl Sulfate", "Lanolin", "BHT"]
OTHER_LIST_TEXT = ", ".join(["Aqua", *OTHER_NAMES])


def repeat_markup(template, names=INGREDIENTS):
    return "".join(map(template.format, names))


def read_names(body):
    (text,) = build_listing(HEADLINE + body).ingredient_texts
    return [ingredient.printed_name for ingredient in parse_ingredient_list(text)]


LIST_LAYOUTS = {
    "paragraph": f"<p><b>Ingredients:</b> {LIST_TEXT}.</p>",
    "no heading": f"<p>{LIST_TEXT}</p>",
    "unclosed bullets": f"{HEADING}<ul>{repeat_markup('<li>{}')}</ul>",
    "adjacent links": f"{HEADING}<div>{repeat_markup('<a href=#>{}</a>')}</div>",
    "table row": f"<table><tr><th>Ingredients<td>{LIST_TEXT}<tr><th>Size<td>50 ml</table>",
    "table column": f"{HEADING}<table>{repeat_markup('<tr><td>{}<td>What it does')}</table>",
    "numbered rows": f"{HEADING}<table>{repeat_markup('<tr><td>1.<td>{}')}</table>",
    "tabs": f"<button>Ingredients</button><button>Delivery</button><div>{LIST_TEXT}</div>",
    "read more button": (
        f"{HEADING}<p>{LIST_START},</p><button>Read more</button><p hidden>{LIST_END}</p>"
    ),
    "read more within a word": (
        f"{HEADING}<p>{LIST_TEXT[:-12]}<span>...</span><a>Show more</a>"
        f"<span hidden>{LIST_TEXT[-12:]}</span></p>"
    ),
    "preview and full text": f"{HEADING}<p>{LIST_TEXT[:20]}…</p><p hidden>{LIST_TEXT}</p>",
    "subheading": f"{HEADING}<p>{LIST_START}</p><h3>Less than 1%</h3><p>{LIST_END}</p>",
    "subheading of the heading's level": (
        f"{HEADING}<p>{LIST_START}</p><h2>Less than 1%</h2><p>{LIST_END}</p>"
    ),
    "read more paragraph": f"{HEADING}<p>{LIST_START}</p><p>Continue reading</p><p>{LIST_END}</p>",
    "counter before hidden names": (
        f"{HEADING}<p>{LIST_START}, <button>+2 more</button><span hidden>{LIST_END}</span></p>"
    ),
    "open graph description": build_meta_tags({"og:description": f"Ingredients: {LIST_TEXT}"}),
    "json-ld property id": build_json_ld(
        additionalProperty={"propertyID": "ingredients", "value": LIST_TEXT}
    ),
    "json-ld with a charset": build_json_ld(ingredients=LIST_TEXT).replace(
        "+json", "+json; charset=utf-8"
    ),
    "json-ld in cdata": build_json_ld(ingredients=LIST_TEXT)
    .replace(">{", ">//<![CDATA[\n{")
    .replace("}<", "}\n//]]><"),
    "data attribute": f'{HEADING}<div data-original-ingredients="{LIST_TEXT}"></div>',
    "json-ld property": build_json_ld(
        additionalProperty=[{"@type": "PropertyValue", "name": "Ingredients", "value": LIST_TEXT}]
    ),
    "json-ld array": build_json_ld(ingredients=INGREDIENTS),
    "json-ld description": build_json_ld(description=f"<p>It is for you.</p>{LIST_SECTION}"),
    "truncated json-ld": build_json_ld(description=f"Ingredients: {LIST_TEXT[:20]}") + LIST_SECTION,
    "microdata": (
        '<div itemscope itemtype="https://schema.org/Product"><b itemprop="name">Day Cream</b>'
        f'<meta itemprop="ingredients" content="{LIST_TEXT}"></div>'
    ),
    "desktop and mobile copies": LIST_SECTION * 2,
}
OTHER_PASSAGES = {
    "menu": f"<div>Ingredients</div><ul>{repeat_markup('<li><a href=#>{}</a>', ACTIVES)}</ul>",
    "drop-down": f"<p>Ingredients</p><select>{repeat_markup('<option>{}', ACTIVES)}</select>",
    "filter": f"<h3>Ingredients</h3>{repeat_markup('<label><input>{} (3)</label>', ACTIVES)}",
    "other product's attribute": f'<h2>Goes well with</h2><p data-inci="{OTHER_LIST_TEXT}"></p>',
    "highlights": f"<h2>Why it works</h2><ul>{repeat_markup('<li>{}', ACTIVES)}</ul>",
    "key ingredients": "<p>Key ingredients: Niacinamide, Zinc PCA</p>",
    "key ingredients attribute": '<p data-key-ingredients="Niacinamide, Zinc PCA"></p>',
    "prose": "<p>You will love how niacinamide helps your skin.</p>",
    "free from": f"<h2>Free from</h2><ul>{repeat_markup('<li>{}', OTHER_NAMES)}</ul>",
    "other product": f"<h2>You may also like</h2><p>Ingredients: {OTHER_LIST_TEXT}</p>",
    "other product by class": f'<div class="related-products">Ingredients: {OTHER_LIST_TEXT}</div>',
}


@pytest.mark.parametrize("layout", LIST_LAYOUTS)
def test_reads_the_whole_list(layout):
    assert read_names(LIST_LAYOUTS[layout]) == INGREDIENTS


@pytest.mark.parametrize("passage", OTHER_PASSAGES)
class TestOtherPassage:
    def test_is_not_a_list(self, passage):
        assert build_listing(HEADLINE + OTHER_PASSAGES[passage]) is None

    def test_is_not_joined_to_the_list_before_it(self, passage):
        assert read_names(LIST_SECTION + OTHER_PASSAGES[passage]) == INGREDIENTS

    def test_is_not_joined_to_the_list_after_it(self, passage):
        assert read_names(OTHER_PASSAGES[passage] + LIST_SECTION) == INGREDIENTS


@pytest.mark.parametrize("index", [0, 3, len(INGREDIENTS)])
def test_keeps_an_unfamiliar_bullet(index):
    names = [*INGREDIENTS[:index], "Unheardofium", *INGREDIENTS[index:]]

    assert read_names(f"{HEADING}<ul>{repeat_markup('<li>{}', names)}</ul>") == names


@pytest.mark.parametrize("name", ["Illicium Verum (Star Anise) Fruit Oil", "Water Lily Extract"])
def test_bullet_with_a_caption_word_does_not_end_the_list(name):
    names = [*INGREDIENTS, name, "Limonene"]

    assert read_names(f"{HEADING}<ul>{repeat_markup('<li>{}', names)}</ul>") == names


def test_keeps_a_second_paragraph_of_unfamiliar_names():
    names = read_names(f"{LIST_SECTION}<p>Unheardofium, Zxqwvium, Limonene</p>")

    assert names == [*INGREDIENTS, "Unheardofium", "Zxqwvium", "Limonene"]


def test_includes_an_active_ingredient_printed_apart_from_the_list():
    body = (
        "<p>Active ingredient: Salicylic Acid 2%</p><h3>Directions</h3><p>Apply to your face.</p>"
        f"<p>Inactive ingredients: {LIST_TEXT}</p>"
    )

    assert read_names(body) == ["Salicylic Acid", *INGREDIENTS]


@pytest.mark.parametrize(
    "expander",
    [
        '<a href="/list">Read more</a>',
        '<p><a href="/list">Read more</a>',
        "<button>+2 more</button>",
    ],
)
def test_list_whose_rest_is_not_on_the_page_is_cut_off(expander):
    listing = build_listing(f"{HEADLINE}{HEADING}<p>{LIST_START} {expander}")

    assert listing.read_first_list().gaps == (ListGap.CUT_OFF,)


@pytest.mark.parametrize(
    "following_markup",
    ['<a href="#">Read more</a>', '<h2>Our story</h2><a href="/story">Read more</a>'],
)
def test_other_expander_leaves_the_list_whole(following_markup):
    assert build_listing(HEADLINE + LIST_SECTION + following_markup).read_first_list().gaps == ()


def test_names_under_the_next_heading_are_kept_for_the_avoid_check():
    listing = build_listing(f"{HEADLINE}{LIST_SECTION}<h2>The rest</h2><p>Lanolin, BHT</p>")

    assert "Lanolin, BHT" in listing.read_first_list().other_text


def test_lists_of_two_variants_stay_apart():
    variants = f"<h3>Original</h3><p>{LIST_TEXT}</p><h3>Fragrance Free</h3><p>{OTHER_LIST_TEXT}</p>"

    assert len(build_listing(HEADLINE + HEADING + variants).ingredient_texts) == 2


def test_set_with_two_lists_is_uncertain():
    listing = build_listing(f"{HEADLINE}{LIST_SECTION}<h3>Night Balm</h3><p>{OTHER_LIST_TEXT}</p>")

    assert (len(listing.ingredient_texts), listing.is_certain) == (2, False)


IDENTITY_SOURCES = {
    "json-ld": build_json_ld(name="Fernhollow Day Cream, 50 ml", brand={"name": "Fernhollow"}),
    "json-ld graph": (
        '<script type="application/ld+json">{"@graph": [{"@type": "WebSite", "name": "Shop"},'
        '{"@type": ["Product"], "name": "Day\nCream", "brand": "Fernhollow"}]}</script>'
    ),
    "json-ld beside another product": build_json_ld(name="Eye Cream") + build_json_ld(),
    "json-ld beside invalid json": '<script type="application/ld+json">{</script>'
    + build_json_ld(),
    "microdata": (
        '<div itemscope itemtype="http://schema.org/Product">'
        '<p itemprop="brand" itemscope><span itemprop="name">Fernhollow</span></p>'
        '<p itemprop="name">Day Cream</p></div>'
    ),
    "open graph": build_meta_tags({"og:title": "Day Cream | Shop", "product:brand": "Fernhollow"}),
}


@pytest.mark.parametrize("source", IDENTITY_SOURCES)
def test_reads_the_name_and_brand(source):
    listing = build_listing(IDENTITY_SOURCES[source] + LIST_SECTION)

    assert (listing.brand, listing.name) == ("Fernhollow", "Day Cream")


def test_headline_adds_the_variant_to_the_stated_name():
    listing = build_listing(f"{build_json_ld()}<h1>Day Cream SPF 15</h1>{LIST_SECTION}")

    assert listing.name == "Day Cream SPF 15"


@pytest.mark.parametrize("variant", ["Fragrance Free", "SPF 15"])
def test_title_adds_the_variant_to_the_name(variant):
    listing = build_listing(build_json_ld() + LIST_SECTION, f"Day Cream - {variant} | Shop")

    assert listing.name == f"Day Cream {variant}"


def test_subtitle_adds_the_variant_to_the_name():
    listing = build_listing(f"{HEADLINE}<p>Unscented</p>{LIST_SECTION}")

    assert listing.name == "Fernhollow Day Cream Unscented"


def test_logo_headline_is_not_the_name():
    title = "Buy Fernhollow Day Cream 50ml | Shop"

    listing = build_listing(f"<h1>Shop</h1><h1>Day Cream</h1>{LIST_SECTION}", title)

    assert listing.full_name == "Fernhollow Day Cream"
