"""Reduces an HTML tree to its blocks of text."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import islice

from lxml.etree import iterwalk
from lxml.html import HtmlElement

CELL_SEPARATOR = " | "
MIN_CHIP_COUNT = 4

CELL_TAGS = ("td", "th")
HEADING_LEVELS = {f"h{level}": level for level in range(1, 7)}
BLOCK_TAGS = frozenset(
    (
        *("article", "aside", "blockquote", "body", "br", "button", "caption", "dd", "details"),
        *("div", "dt", "figcaption", "form", "header", "hr", "label", "li", "main", "ol", "option"),
        *("p", "pre", "section", "summary", "table", "tr", "ul", *HEADING_LEVELS),
    )
)


@dataclass(frozen=True)
class TextBlock:
    """A paragraph, heading, list item or table row."""

    text: str
    heading_level: int | None = None
    is_link: bool = False
    link_texts: tuple[str, ...] = ()
    """Empty for a table row, whose cells describe one subject."""
    is_control: bool = False
    """It labels a button or a tab."""
    parent_index: int = 0
    """Equal for blocks whose elements have the same parent."""
    record_index: int | None = None
    """Equal for the blocks of one list item, table row, or rows that share a cell."""


def collapse_whitespace(text: str) -> str:
    """Also removes NUL characters, which PostgreSQL cannot store."""
    return " ".join(text.replace("\0", "").split())


def get_element_text(element: HtmlElement) -> str:
    """Return the text of `element` with one line for each block."""
    return "\n".join(block.text for block in list_text_blocks(element))


def list_text_blocks(root: HtmlElement) -> Iterator[TextBlock]:
    open_blocks = [root]
    chips: set[HtmlElement] = set()
    parent_indices: dict[HtmlElement | None, int] = {}
    record_indices = index_records(root)
    text = unlinked_text = ""
    link_depth = 0
    link_texts: list[str] = []
    for event, element in iterwalk(root, events=("start", "end")):
        is_start = event == "start"
        if is_block(element) or element in chips or element is root:
            if block_text := collapse_whitespace(text).strip(CELL_SEPARATOR):
                yield TextBlock(
                    block_text,
                    HEADING_LEVELS.get(str(open_blocks[-1].tag)),
                    is_link=not re.search(r"\w", unlinked_text),
                    link_texts=() if open_blocks[-1].tag == "tr" else tuple(link_texts),
                    is_control=is_control(open_blocks[-1]),
                    parent_index=parent_indices.setdefault(
                        open_blocks[-1].getparent(), len(parent_indices)
                    ),
                    record_index=record_indices.get(open_blocks[-1]),
                )
            text = unlinked_text = ""
            link_texts = []
            open_blocks = [*open_blocks, element] if is_start else open_blocks[:-1]
        if is_start and has_chips(element):
            chips.update(element)
        if is_start and element.tag in CELL_TAGS:
            text += CELL_SEPARATOR
        if is_start and is_raised_cents(element, text):
            text += "."
        if element.tag == "a":
            link_depth += 1 if is_start else -1
        if element.tag == "a" and is_start:
            link_texts.append(collapse_whitespace(element.text_content()))
        fragment = (element.text if is_start else element.tail) or ""
        text += fragment
        unlinked_text += "" if link_depth else fragment


def index_records(root: HtmlElement) -> dict[HtmlElement, int]:
    """Map each element within a list item or table row to the index of the outermost one."""
    indices: dict[HtmlElement, int] = {}
    for index, record in enumerate(root.iter("li", "tr")):
        if record in indices:
            continue
        spans = (cell.get("rowspan", "") for cell in record)
        row_count = max(
            (int(span) for span in spans if re.fullmatch("[1-9][0-9]?", span)), default=1
        )
        for row in (record, *islice(record.itersiblings("tr"), row_count - 1)):
            indices.update(dict.fromkeys(row.iter(), index))
    return indices


def is_raised_cents(element: HtmlElement, preceding_text: str) -> bool:
    is_raised_number = element.tag == "sup" and re.fullmatch(r"\d\d", element.text or "")
    return bool(is_raised_number) and preceding_text[-1:].isdigit()


def is_block(element: HtmlElement) -> bool:
    """A paragraph that fills a table cell stays in its row."""
    parent = element.getparent()
    fills_cell = parent is not None and parent.tag in CELL_TAGS and len(parent) == 1
    return element.tag in BLOCK_TAGS and not (fills_cell and element.tag in ("p", "div"))


def is_control(element: HtmlElement) -> bool:
    return element.tag in ("button", "label", "summary") or any(
        item.get("role") == "tab" for item in (element, *element[:1])
    )


def has_chips(element: HtmlElement) -> bool:
    """Return whether the children are inline items that only their styling separates."""
    return len(element) >= MIN_CHIP_COUNT and all(
        child.tag in ("a", "span")
        and not (child.tail or "").strip()
        and re.search(r"[^\W\d]", child.text_content())
        and not re.search(r",(?!\d)", child.text_content())
        for child in element
    )
