"""Builds pages that present an invented product."""

import json

from stipple.research.listings import read_listing
from stipple.research.pages import parse_page

PAGE_URL = "https://shop.example/day-cream"
TITLE = "Fernhollow Day Cream"
HEADLINE = f"<h1>{TITLE}</h1>"
INGREDIENTS = [
    *("Aqua", "Glycerin", "Squalane", "Cetearyl Alcohol", "1,2-Hexanediol", "Xanthan Gum"),
    *("Phenoxyethanol", "Parfum"),
]
LIST_TEXT = ", ".join(INGREDIENTS)
LIST_SECTION = f"<h2>Ingredients</h2><p>{LIST_TEXT}</p>"


def build_json_ld(**properties):
    product = {"@type": "Product", "name": "Day Cream", "brand": "Fernhollow"} | properties
    return f'<script type="application/ld+json">{json.dumps(product)}</script>'


def build_meta_tags(tags):
    return "".join(f'<meta property="{name}" content="{value}">' for name, value in tags.items())


def build_listing(body, title=TITLE, url=PAGE_URL):
    html = f"<title>{title}</title>{body}<p>Free delivery on your first order</p>"
    return read_listing(parse_page(url, html.encode(), "utf-8"))
