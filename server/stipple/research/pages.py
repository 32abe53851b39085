"""Reduces an HTML document to the text that research reads."""

from dataclasses import dataclass

from bs4 import BeautifulSoup

MAX_TITLE_LENGTH = 200
MAX_TEXT_LENGTH = 200_000

IGNORED_TAGS = ("title", "script", "style", "noscript", "template", "svg", "nav", "footer")
BLOCK_TAGS = (
    *("article", "aside", "br", "button", "dd", "details", "div", "dt", "li", "p", "section"),
    *("summary", "td", "th", "h1", "h2", "h3", "h4", "h5", "h6"),
)
BLOCK_SEPARATOR = "\N{PARAGRAPH SEPARATOR}"


@dataclass(frozen=True)
class WebPage:
    url: str
    """The URL after redirects."""
    title: str
    text: str
    """One line for each block element."""
    json_ld: str = ""
    """The page's structured data, unparsed."""


def collapse_whitespace(text: str) -> str:
    """Also removes NUL characters, which PostgreSQL cannot store."""
    return " ".join(text.replace("\0", "").split())


def parse_page(url: str, html: bytes, encoding: str | None = None) -> WebPage:
    document = BeautifulSoup(html, "html.parser", from_encoding=encoding)
    title = collapse_whitespace(document.title.get_text()) if document.title else ""
    json_ld = "\n".join(
        script.get_text() for script in document.find_all("script", type="application/ld+json")
    )
    for tag in document.find_all(IGNORED_TAGS):
        tag.clear()
    for tag in document.find_all(BLOCK_TAGS):
        tag.insert(0, BLOCK_SEPARATOR)
        tag.append(BLOCK_SEPARATOR)
    lines = map(collapse_whitespace, document.get_text().split(BLOCK_SEPARATOR))
    text = "\n".join(filter(None, lines))
    return WebPage(url, (title or url)[:MAX_TITLE_LENGTH], text[:MAX_TEXT_LENGTH], json_ld)
