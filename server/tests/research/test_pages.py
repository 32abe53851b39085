from stipple.research.pages import parse_page

URL = "https://shop.example/serum"


def test_block_elements_become_lines_and_inline_elements_do_not():
    html = b"<h2>Ingredients</h2><p><a>Aqua</a>,\n  <b>Glycerin</b></p>"

    assert parse_page(URL, html).text == "Ingredients\nAqua, Glycerin"


def test_scripts_and_navigation_are_not_text():
    html = b"<nav>Shop</nav><script>run()</script><p>Aqua</p>"

    assert parse_page(URL, html).text == "Aqua"


def test_table_row_is_one_line():
    html = b"<table><tr><td>Fernhill<td>Serum<tr><td>Oakmere<td>Toner</table>"

    assert parse_page(URL, html).text == "Fernhill | Serum\nOakmere | Toner"


def test_declared_encoding_is_applied():
    html = "<title>Crème</title>".encode("latin-1")

    assert parse_page(URL, html, "latin-1").title == "Crème"


def test_url_is_the_title_of_an_untitled_page():
    assert parse_page(URL, b"<p>Aqua</p>").title == URL
