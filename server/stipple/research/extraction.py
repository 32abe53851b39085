"""What the language model is shown of a page, and what it is asked to copy from it."""

from collections.abc import Sequence

from pydantic import BaseModel

from stipple.research.pages import WebPage
from stipple.research.printed_lists import find_printed_lists

OPENING_LENGTH = 1200
INGREDIENT_SECTION_LENGTH = 2800

EXTRACTION_RULES = """Describe each product with these fields:
- page_index: the page_index of the page that prints its ingredient list.
- brand: the brand as the page prints it, or null.
- name: the product name as the page prints it, without the brand and the pack size.
- ingredients: the full ingredient list, copied from that page in order.
Use only what the pages print. Omit a product whose full ingredient list is not printed."""


class ExtractedProduct(BaseModel):
    """An unverified claim of the model."""

    page_index: int
    brand: str | None
    name: str
    ingredients: list[str]


def build_excerpt(page: WebPage) -> str:
    """Return the opening of `page` and its longest ingredient lists, or all of a short page."""
    if len(page.text) <= OPENING_LENGTH + INGREDIENT_SECTION_LENGTH:
        return page.text
    printed_lists = sorted(find_printed_lists(page.text), key=len, reverse=True)
    ingredient_section = "\n\n".join(printed_lists)[:INGREDIENT_SECTION_LENGTH]
    return f"{page.text[:OPENING_LENGTH]}\n\n{ingredient_section}"


def build_page_excerpts(pages: Sequence[WebPage]) -> list[dict[str, object]]:
    """The excerpts have no URL, so the model can cite a page only by its index."""
    return [
        {"page_index": index, "title": page.title, "text": build_excerpt(page)}
        for index, page in enumerate(pages)
    ]
