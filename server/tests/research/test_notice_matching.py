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


@pytest.mark.parametrize("brand", ["Fern Hollow", "Fernhollow Skincare", None])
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
        "<p>These Fernhollow products are recalled:</p><ul><li>Rose Toner</ul>",
        "<p>Fernhollow Inc. recalls Rose Toner, but its other products are not affected.</p>",
    ],
)
def test_entry_takes_the_brand_from_its_context(html):
    assert match_product(html, "Rose Toner") == NoticeMatch.EXACT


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
