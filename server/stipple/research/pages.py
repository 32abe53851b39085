"""Reduces an HTML document to the text and the structured data that research reads."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import chain, pairwise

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
IGNORED_TAGS = ("title", "script", "style", "svg", "nav", "footer", "select", "del", "s", "strike")
IGNORED_ROLES = ("navigation", "menu", "menubar", "contentinfo", "tooltip")
IGNORED_CLASS = re.compile(
    r"related[-_]?products|product[-_]?recommendations|recommended[-_]?products|(?:up|cross)-?sell"
    r"|recently[-_]?viewed|mega-?menu|(?:old|was|compare(?:[-_]at)?)[-_]?price",
    re.IGNORECASE,
)
EXPANDER_TAGS = ("a", "button", "div", "label", "p", "span", "summary")
EXPANDER_TEXT = re.compile(
    r"\W*(?:(?:read|show|see|view|load) (?:more|less|all|full list)|(?:\d+ )?more|less|expand"
    r"|continue reading|weiterlesen|(?:mehr|weniger) (?:anzeigen|lesen)|leggi (?:di più|tutto)"
    r"|(?:voir|lire|afficher) (?:plus|moins|la suite)|(?:ver|leer|ler) (?:m[aá]i?s|menos))\W*",
    re.IGNORECASE,
)
OTHER_PAGE_ADDRESS = re.compile(r"(?!#|javascript:).")
OMISSION_MARK = "…"
MAX_FILTER_LABEL_LENGTH = 40
OTHER_PRODUCTS_HEADING = re.compile(
    r"(?:you (?:may|might|will)|you.ll|customers|others|people) (?:also )?(?:like|love|bought|view)"
    r"|(?:related|similar|recommended|other|more) (?:products|items|recalls|alerts)"
    r"|frequently bought|recently viewed|complete (?:the|your)"
    r"|(?:pairs?|goes|works|use) (?:it |well |best )?with|best ?sellers|shop the"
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
    is_truncated: bool = False
    """The page has more text than `blocks` holds."""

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
        ellipsis = OMISSION_MARK if may_withhold_text(element) else None
        element.clear(keep_tail=True)
        # An inline element does not divide the text around it.
        element.tag, element.text = "span", ellipsis
    own_blocks = select_own_blocks(attach_omission_marks(list_text_blocks(document)))
    blocks, is_truncated = limit_text_length(own_blocks)
    attribute_blocks = select_own_blocks(read_ingredient_attributes(document))
    return WebPage(
        url,
        title[:MAX_TITLE_LENGTH],
        blocks,
        tuple(stated_products),
        open_graph,
        tuple(block.text for block in attribute_blocks if not block.heading_level),
        is_truncated,
    )


def is_ignored(element: HtmlElement) -> bool:
    if element.tag in IGNORED_TAGS or element.get("role") in IGNORED_ROLES:
        return True
    if is_expander(element) or is_filter_option(element):
        return True
    return bool(IGNORED_CLASS.search(element.get("class", ""))) and element.find(".//h1") is None


def is_expander(element: HtmlElement) -> bool:
    """A container of a button or link is none: the button or link itself is judged."""
    if element.tag not in EXPANDER_TAGS or (element.tag in ("div", "p") and len(element)):
        return False
    return bool(EXPANDER_TEXT.fullmatch(element.text_content().strip()))


def may_withhold_text(element: HtmlElement) -> bool:
    """Return whether an expander leads to another page, or counts further entries ("+4 more")."""
    return is_expander(element) and bool(
        OTHER_PAGE_ADDRESS.match(element.get("href", ""))
        or re.search(r"\d", element.text_content())
    )


def is_filter_option(element: HtmlElement) -> bool:
    has_input = element.tag == "label" and element.find("input") is not None
    return has_input and len(element.text_content().strip()) <= MAX_FILTER_LABEL_LENGTH


def attach_omission_marks(blocks: Iterable[TextBlock]) -> Iterator[TextBlock]:
    """Move a mark that stands alone to the end of the text above it."""
    for block, next_block in pairwise(chain(blocks, [TextBlock("")])):
        if block.text != OMISSION_MARK:
            has_mark = next_block.text == OMISSION_MARK and not block.heading_level
            yield replace(block, text=block.text + OMISSION_MARK) if has_mark else block


def select_own_blocks(blocks: Iterable[TextBlock]) -> Iterator[TextBlock]:
    """Skip sections such as "You may also like"."""
    skipped_level = None
    for block in blocks:
        if block.heading_level and block.heading_level <= (skipped_level or block.heading_level):
            is_skipped = block.heading_level > 1 and OTHER_PRODUCTS_HEADING.match(block.text)
            skipped_level = block.heading_level if is_skipped else None
        if skipped_level is None:
            yield block


def limit_text_length(blocks: Iterable[TextBlock]) -> tuple[tuple[TextBlock, ...], bool]:
    """Return the blocks within `MAX_TEXT_LENGTH` characters, and whether more follow."""
    kept_blocks: list[TextBlock] = []
    text_length = 0
    for block in blocks:
        text_length += len(block.text)
        if text_length > MAX_TEXT_LENGTH:
            return tuple(kept_blocks), True
        kept_blocks.append(block)
    return tuple(kept_blocks), False
