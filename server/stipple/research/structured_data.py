"""Reads what a page states for machines: JSON-LD, microdata, Open Graph and data attributes."""

import html
import json
import re
from collections.abc import Iterator, Mapping
from contextlib import suppress
from dataclasses import dataclass

from lxml.html import HtmlElement

from stipple.research.text_blocks import (
    HEADING_LEVELS,
    TextBlock,
    collapse_whitespace,
    get_element_text,
)

Node = dict[str, object]
"""A schema.org item, from JSON-LD or from microdata."""

PRODUCT_TYPE = re.compile(r"\b(?:Product|ProductGroup|IndividualProduct)$", re.IGNORECASE)
INGREDIENT_KEY = re.compile(r"ingredient|\binci\b|inhaltsstoffe|composition", re.IGNORECASE)
HIGHLIGHT_KEY = re.compile(r"key|hero|feature|highlight|free|without|exclu", re.IGNORECASE)
ACTIVE_KEY = re.compile(r"(?<!in)active", re.IGNORECASE)
UNAVAILABLE = re.compile(r"out ?of ?stock|sold ?out|discontinued", re.IGNORECASE)
BLOCK_MARKUP = re.compile(r"</?(?:br|p|li|div|h\d)\b[^<>]*>", re.IGNORECASE)
INLINE_MARKUP = re.compile(r"</?[a-z][^<>]*>", re.IGNORECASE)
SCRIPT_WRAPPER = re.compile(
    r"^[/* ]{0,4}<!(?:\[CDATA\[|--)[/* ]{0,4}|(?:[/* ]{0,4}(?:]]|--)>[/* ]{0,4}|;)$"
)
# Only these properties lead to a page's own product. Others hold related or listed products.
CONTAINER_KEYS = ("@graph", "mainEntity")


@dataclass(frozen=True)
class StatedOffer:
    amount_text: str
    currency_code: str
    is_available: bool = True


@dataclass(frozen=True)
class StatedProduct:
    name: str
    brand: str = ""
    offers: tuple[StatedOffer, ...] = ()
    ingredient_texts: tuple[str, ...] = ()
    description: str = ""
    category: str = ""


def read_stated_products(document: HtmlElement) -> list[StatedProduct]:
    nodes = [*list_json_ld_nodes(document), *list_microdata_nodes(document)]
    return [build_product(node) for node in nodes if is_product(node.get("@type"))]


def read_open_graph(document: HtmlElement) -> StatedProduct:
    """Return empty fields where the page has no such tag."""
    tags = {
        tag.get("property") or tag.get("name"): collapse_whitespace(tag.get("content", ""))
        for tag in reversed(list(document.iter("meta")))
    }

    def get_tag(name: str) -> str:
        return tags.get(f"product:{name}") or tags.get(f"og:{name}", "")

    offer = StatedOffer(
        get_tag("sale_price:amount") or get_tag("price:amount"),
        get_tag("price:currency").upper(),
        is_available=not UNAVAILABLE.search(get_tag("availability")),
    )
    offers = (offer,) if offer.amount_text else ()
    return StatedProduct(
        get_tag("title"), get_tag("brand"), offers, description=get_tag("description")
    )


def read_ingredient_attributes(document: HtmlElement) -> Iterator[TextBlock]:
    """Yield the lists in attributes such as `data-inci`, between the headings of the page."""
    for element in document.iter():
        if level := HEADING_LEVELS.get(str(element.tag)):
            yield TextBlock(collapse_whitespace(element.text_content()), level)
        attributes = {name: value for name, value in element.items() if name.startswith("data-")}
        yield from map(TextBlock, list_ingredient_texts(attributes))


def is_product(type_value: object) -> bool:
    return any(PRODUCT_TYPE.search(str(name)) for name in list_values(type_value))


def list_json_ld_nodes(document: HtmlElement) -> Iterator[Node]:
    for script in document.iter("script"):
        if "application/ld+json" not in script.get("type", "").lower():
            continue
        text = SCRIPT_WRAPPER.sub("", (script.text or "").strip())
        with suppress(ValueError, RecursionError):
            # Shops leave raw line breaks in strings, which strict JSON forbids.
            yield from list_top_nodes(json.loads(text, strict=False))


def list_top_nodes(value: object) -> Iterator[Node]:
    for node in list_nodes(value):
        yield node
        for key in CONTAINER_KEYS:
            yield from list_top_nodes(node.get(key))


def list_microdata_nodes(document: HtmlElement) -> Iterator[Node]:
    for scope in document.iterfind(".//*[@itemtype]"):
        if is_product(scope.get("itemtype")) and scope.get("itemprop") in (None, *CONTAINER_KEYS):
            yield read_microdata_node(scope)


def read_microdata_node(scope: HtmlElement) -> Node:
    properties: dict[str, list[object]] = {}
    pending_elements = list(reversed(scope))
    while pending_elements:
        element = pending_elements.pop()
        for name in element.get("itemprop", "").split():
            properties.setdefault(name, []).append(read_microdata_value(element))
        if "itemscope" not in element.attrib:
            pending_elements.extend(reversed(element))
    return {**properties, "@type": scope.get("itemtype")}


def read_microdata_value(element: HtmlElement) -> object:
    if "itemscope" in element.attrib:
        return read_microdata_node(element)
    if element.tag == "link":
        return element.get("href")
    return element.get("content") or get_element_text(element)


def build_product(node: Node) -> StatedProduct:
    named_properties = {
        get_text(item.get("name") or item.get("propertyID")): item.get("value")
        for item in list_nodes(node.get("additionalProperty"))
    }
    offer_holders = (node, *list_nodes(node.get("hasVariant")))
    return StatedProduct(
        name=collapse_whitespace(get_text(node.get("name"))),
        brand=collapse_whitespace(get_text(node.get("brand"))),
        offers=tuple(offer for holder in offer_holders for offer in list_offers(holder)),
        ingredient_texts=tuple(list_ingredient_texts(node | named_properties)),
        description=get_text(node.get("description")),
        category=get_text(node.get("category")).rpartition(">")[2],
    )


def list_offers(node: Node) -> Iterator[StatedOffer]:
    """Yield the offers nested in `node`, then the price that `node` states itself."""
    for offer in list_nodes(node.get("offers")):
        yield from list_offers(offer)
    specifications = (
        specification
        for specification in list_nodes(node.get("priceSpecification"))
        # These mark a unit price and a price before a discount.
        if not {"referenceQuantity", "priceType"} & specification.keys()
    )
    for source in (node, *specifications):
        if amount_text := get_text(source.get("price") or source.get("lowPrice")):
            yield StatedOffer(
                amount_text,
                get_text(source.get("priceCurrency") or node.get("priceCurrency")).upper(),
                is_available=not UNAVAILABLE.search(get_text(node.get("availability"))),
            )


def list_ingredient_texts(properties: Mapping[str, object]) -> Iterator[str]:
    """Yield each property that holds an ingredient list, under a heading that the parser knows."""
    for key, value in properties.items():
        if INGREDIENT_KEY.search(key) and not HIGHLIGHT_KEY.search(key):
            text = ", ".join(map(get_text, list_values(value)))
            if ACTIVE_KEY.search(key):
                yield f"Active ingredients: {text}"
            # A value without a separator is a flag, an id or one entry of a list.
            elif re.search(r"[,;•\n]", text) and "{" not in text:
                yield f"Ingredients: {text}"


def list_values(value: object) -> list[object]:
    if value is None:
        return []
    return value if isinstance(value, list) else [value]


def list_nodes(value: object) -> list[Node]:
    return [item for item in list_values(value) if isinstance(item, dict)]


def get_text(value: object) -> str:
    """Return the first of a property's values as plain text. That of a node is its name."""
    first_value = next(iter(list_values(value)), "")
    if isinstance(first_value, dict):
        return get_text(first_value.get("name") or first_value.get("@value"))
    # JSON can escape half of a surrogate pair, which no response or database column can hold.
    text = html.unescape(str(first_value)).encode(errors="ignore").decode()
    return INLINE_MARKUP.sub("", BLOCK_MARKUP.sub("\n", text)).strip()
