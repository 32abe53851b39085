"""Reduces an HTML document to the text and the structured data that research reads."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cached_property

from bs4.dammit import UnicodeDammit
from lxml.html import HtmlElement, HTMLParser, document_fromstring

from stipple.research.structured_data import (
    StatedProduct,
    read_ingredient_attributes,
    read_open_graph,
    read_stated_products,
)
from stipple.research.text_blocks import TextBlock, collapse_whitespace, list_text_blocks

MAX_TITLE_LENGTH = 200
MAX_TEXT_LENGTH = 200_000
UNSTATED_PRODUCT = StatedProduct(name="")

# Struck-through text is a former price.
IGNORED_TAGS = ("title", "script", "style", "svg", "nav", "footer", "del", "s", "strike")
IGNORED_ROLES = ("navigation", "menu", "menubar", "contentinfo", "tooltip")
IGNORED_CLASS = re.compile(
    r"related[-_]?products|product[-_]?recommendations|recommended[-_]?products|(?:up|cross)-?sell"
    r"|recently[-_]?viewed|mega-?menu|(?:old|was|compare(?:[-_]at)?)[-_]?price",
    re.IGNORECASE,
)
EXPANDER_TAGS = ("a", "button", "label", "span", "summary")
EXPANDER_TEXT = re.compile(
    r"\W*(?:(?:read|show|see|view) (?:more|less|all|full list)|more|less|expand|weiterlesen"
    r"|(?:mehr|weniger) (?:anzeigen|lesen)|(?:voir|lire) (?:plus|moins|la suite)"
    r"|(?:ver|leer|ler) (?:m[aá]i?s|menos)|leggi (?:di più|tutto))\W*",
    re.IGNORECASE,
)
OTHER_PRODUCTS_HEADING = re.compile(
    r"(?:you (?:may|might|will)|you.ll|customers|others|people) (?:also )?(?:like|love|bought|view)"
    r"|(?:related|similar|recommended|other|more) (?:products|items|recalls|alerts)"
    r"|frequently bought|recently viewed|complete (?:the|your)|pairs? (?:it |well )?with"
    r"|das könnte|kunden kauften|vous aimerez|produits similaires",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class WebPage:
    url: str
    """The URL after redirects."""
    title: str
    blocks: tuple[TextBlock, ...]
    """Without menus and the sections that present other products."""
    stated_products: tuple[StatedProduct, ...] = ()
    open_graph: StatedProduct = UNSTATED_PRODUCT
    attribute_lists: tuple[str, ...] = ()

    @cached_property
    def text(self) -> str:
        return "\n".join(block.text for block in self.blocks)


def parse_page(url: str, html: bytes, encoding: str | None = None) -> WebPage:
    """Raises `LxmlError` for an empty document."""
    markup = UnicodeDammit(html, [encoding] if encoding else [], is_html=True).unicode_markup or ""
    parser = HTMLParser(encoding="utf-8", remove_comments=True, remove_pis=True)
    document = document_fromstring(markup.encode(), parser)
    title = collapse_whitespace(document.findtext(".//title") or "") or url
    stated_products, open_graph = read_stated_products(document), read_open_graph(document)
    for element in list(filter(is_ignored, document.iterdescendants())):
        element.clear(keep_tail=True)
        # An inline element does not divide the text around it.
        element.tag = "span"
    return WebPage(
        url,
        title[:MAX_TITLE_LENGTH],
        tuple(select_own_blocks(list_text_blocks(document))),
        tuple(stated_products),
        open_graph,
        tuple(read_ingredient_attributes(document)),
    )


def is_ignored(element: HtmlElement) -> bool:
    if element.tag in IGNORED_TAGS or element.get("role") in IGNORED_ROLES:
        return True
    if element.tag in EXPANDER_TAGS and EXPANDER_TEXT.fullmatch(element.text_content().strip()):
        return True
    return bool(IGNORED_CLASS.search(element.get("class", ""))) and element.find(".//h1") is None


def select_own_blocks(blocks: Iterable[TextBlock]) -> Iterator[TextBlock]:
    """Skip sections such as "You may also like", and stop after `MAX_TEXT_LENGTH` characters."""
    skipped_level = None
    text_length = 0
    for block in blocks:
        if block.heading_level and block.heading_level <= (skipped_level or block.heading_level):
            is_skipped = block.heading_level > 1 and OTHER_PRODUCTS_HEADING.match(block.text)
            skipped_level = block.heading_level if is_skipped else None
        if skipped_level is None:
            text_length += len(block.text)
            if text_length > MAX_TEXT_LENGTH:
                return
            yield block
