import pytest

from stipple.research.notice_matching import NoticeMatch, build_product_pattern, match_page
from stipple.research.pages import parse_page

RECALL = """<title>Company recalls skin products</title><ul>
<li>Fernhollow® Coast Guard™ aerosol sunscreen, every lot and SPF
<li>Fernhollow Calm + Clear Double Action Blemish Gel
<li>Fernhollow SPF 50 Daily Mineral Fluid
<li>Fernhollow Night Balm is not part of this recall.</ul>"""


def match_product(html, name, brand="Fernhollow"):
    page = parse_page("https://www.fda.gov/recalls/1", html.encode(), "utf-8")
    return match_page(page, build_product_pattern(name, brand))


@pytest.mark.parametrize(
    ("name", "expected_match"),
    [
        ("Coast Guard Aerosol Sunscreen SPF 30", NoticeMatch.EXACT),
        ("Coast Guard Sunscreen Spray SPF 50", NoticeMatch.EXACT),
        ("Calm and Clear Double Action Blemish Gel", NoticeMatch.EXACT),
        ("Daily Mineral Fluid SPF50+ 50 ml", NoticeMatch.EXACT),
        ("Daily Mineral Fluid SPF 30", NoticeMatch.NEAR),
        ("Daily Mineral Fluid", NoticeMatch.NEAR),
        ("Calm & Clear Blemish Gel", NoticeMatch.NEAR),
        ("Coast Guard Ultra Light Water Resistant Sunscreen", NoticeMatch.NEAR),
        ("Rose Toner", NoticeMatch.NONE),
        ("Daily Cleanser", NoticeMatch.NONE),
        ("Night Balm", NoticeMatch.NONE),
    ],
)
def test_matches_a_differently_worded_recall(name, expected_match):
    assert match_product(RECALL, name) == expected_match


@pytest.mark.parametrize(
    "brand", ["Fern Hollow", "Fernhollow Skincare", "Fernhollow Organics Co.", None]
)
def test_matches_other_forms_of_the_brand(brand):
    name = "Daily Mineral Fluid SPF 50"

    assert (
        match_product(RECALL, name if brand else f"Fernhollow {name}", brand) == NoticeMatch.EXACT
    )


@pytest.mark.parametrize("brand", ["Fern & Oak", "Fern+Oak"])
def test_matches_a_brand_whose_sign_is_spelled_out(brand):
    assert match_product("<p>Fern and Oak Rose Toner</p>", "Rose Toner", brand) == NoticeMatch.EXACT


@pytest.mark.parametrize(
    "html",
    [
        "<ul><li>Fernhollow Night Balm<li>Oakmere Rose Toner</ul>",
        "<table><tr><td>Fernhollow<td>Night Balm<tr><td>Oakmere<td>Rose Toner</table>",
        "<h3>Fernhollow</h3><p>Night Balm</p><h3>Oakmere</h3><p>Rose Toner</p>",
        "<ul><li>Fernhollow<ul><li>Night Balm</ul><li>Oakmere<ul><li>Rose Toner</ul></ul>",
        "<p>Company: Fernhollow<p>Night Balm<p>Company: Oakmere<p>Rose Toner",
        "<p>Brand: Fernhollow<p>Night Balm<p>Brand: Oakmere<p>Rose Toner",
        "<p>Fernhollow recalls a gel. Oakmere recalls Rose Toner.</p>",
        "<title>Fernhollow recalls Night Balm</title><p><a href=/2>Oakmere Rose Toner</a></p>",
    ],
)
def test_brand_and_name_in_different_entries_do_not_match(html):
    assert match_product(html, "Rose Toner") == NoticeMatch.NONE


@pytest.mark.parametrize(
    "html",
    [
        "<table><tr><td>Fernhollow<td>Rose Toner<tr><td>Oakmere<td>Night Balm</table>",
        "<table><tr><td><p>Fernhollow</p><td><p>Rose Toner</p></table>",
        "<title>Fernhollow issues a recall</title><ul><li>Night Balm<li>Rose Toner</ul>",
        "<dl><dt>Brand Name:<dd>Fernhollow<dt>Product:<dd>Rose Toner</dl>",
        "<table><tr><td>Product<td>Rose Toner<tr><td>Manufacturer<td>Fernhollow Ltd</table>",
        "<h2>Fernhollow</h2><h3>Affected products</h3><ul><li>Rose Toner</ul>",
        "<h2>Fernhollow</h2><p>Affected products:</p><ul><li>Rose Toner</ul>",
        "<title>Fernhollow issues a recall</title><p><a href=/1.pdf>Rose Toner</a>",
        "<p>These Fernhollow products are recalled:</p><ul><li>Rose Toner</ul>",
        "<p>Fernhollow Inc. recalls Rose Toner, but its other products are not affected.</p>",
    ],
)
def test_entry_takes_the_brand_from_its_context(html):
    assert match_product(html, "Rose Toner") == NoticeMatch.EXACT


@pytest.mark.parametrize("separator", ["", " ", ", ", " | "])
@pytest.mark.parametrize("opening", ["<p>", "<li>", "<div>Latest: "])
def test_adjacent_links_are_different_entries(opening, separator):
    links = ("<a href=/1>Fernhollow Night Balm</a>", "<a href=/2>Oakmere Rose Toner</a>")

    assert match_product(opening + separator.join(links), "Rose Toner") == NoticeMatch.NONE


@pytest.mark.parametrize(
    "html",
    [
        "<p><a href=/1>Oakmere Night Balm</a><a href=/2>Fernhollow Rose Toner</a>",
        "<p><a href=/1>Fernhollow Skincare Ltd</a> <a href=/2>Soothing Rose Toner</a>",
        "<p><a href=/1>Fernhollow Night Balm</a>, <a href=/2>Day Gel</a> and Rose Toner",
        "<table><tr><td><a href=/1>Fernhollow press release</a><td><a href=/2>New Rose Toner</a>",
    ],
    ids=["own link", "link to the brand", "sentence", "table row"],
)
def test_links_hide_no_product_of_the_brand(html):
    assert match_product(html, "Rose Toner") == NoticeMatch.EXACT


def test_unbranded_link_beside_one_of_the_brand_is_a_near_match():
    html = "<p><a href=/1>Fernhollow Night Balm</a>, <a href=/2>Rose Toner</a>"

    assert match_product(html, "Rose Toner") == NoticeMatch.NEAR


def test_words_of_two_names_are_only_a_near_match():
    html = "<p>Fernhollow recalls Night Balm and Day Cream</p>"

    assert match_product(html, "Night Cream") == NoticeMatch.NEAR


@pytest.mark.parametrize(
    ("subject", "expected_match"),
    [("products", NoticeMatch.NEAR), ("toners", NoticeMatch.NEAR), ("soaps", NoticeMatch.NONE)],
)
def test_recall_of_a_whole_range_is_a_near_match_for_its_members(subject, expected_match):
    assert (
        match_product(f"<p>Recall of all Fernhollow {subject}</p>", "Rose Toner") == expected_match
    )


@pytest.mark.parametrize(
    "text",
    [
        "Fernhollow recalls all of its cosmetics",
        "Every product made by Fernhollow is recalled",
        "Do not use Fernhollow skin care products",
        "Fernhollow toners recalled for mould",
    ],
)
def test_other_wording_of_a_whole_range_is_a_near_match(text):
    assert match_product(f"<p>{text}</p>", "Rose Toner") == NoticeMatch.NEAR


def test_exclusion_of_all_other_products_covers_no_range():
    html = "<p>All other Fernhollow products are unaffected.</p>"

    assert match_product(html, "Rose Toner") == NoticeMatch.NONE


@pytest.mark.parametrize(
    ("name", "notice_name"),
    [
        ("Hydra Boost Cream", "HydraBoost Cream"),
        ("HydraBoost Cream", "Hydra Boost Cream"),
        ("Moisturising Lotion", "Moisturizer Lotion"),
        ("Vitamin C Serum", "Vit. C Serum"),
    ],
)
def test_matches_other_forms_of_a_word(name, notice_name):
    assert match_product(f"<p>Fernhollow {notice_name}</p>", name) == NoticeMatch.EXACT


@pytest.mark.parametrize(
    "html",
    [
        "<p>Acme recalls Rose Toner. The product is sold under the Fernhollow brand.</p>",
        "<table><tr><td rowspan=2>Fernhollow<td>Night Balm<tr><td>Rose Toner</table>",
        "<table><tr><td>Fernhollow<br>Exampleton<td>Rose Toner</table>",
        "<ul><li>Fernhollow<ul><li>Rose Toner</ul><li>Oakmere<ul><li>Night Balm</ul></ul>",
    ],
)
def test_brand_in_a_looser_context_is_a_near_match(html):
    assert match_product(html, "Rose Toner") == NoticeMatch.NEAR


@pytest.mark.parametrize(
    "html",
    [
        "<p>Fernhollow Rose Toner is recalled and Night Balm is not affected</p>",
        "<p>Fernhollow Rose Toner contains mercury, which is not included in its list</p>",
        "<p>These Fernhollow products are not affected:</p><ul><li>Rose Toner</ul>",
    ],
)
def test_exclusion_of_uncertain_scope_is_a_near_match(html):
    assert match_product(html, "Rose Toner") == NoticeMatch.NEAR
