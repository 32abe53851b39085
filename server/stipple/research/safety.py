"""Looks for regulators' safety notices about a product. The language model takes no part."""

import datetime
import re
from enum import StrEnum

from pydantic import Field

from stipple.core.schemas import ApiModel
from stipple.research.clients import ResearchClients
from stipple.research.errors import ResearchError
from stipple.research.pages import WebPage
from stipple.research.product_names import contains_phrase, format_full_name, split_words
from stipple.research.regulators import REGULATORS, find_regulator

MAX_NOTICE_PAGES = 8
# Without a brand, a shorter name such as "Night Cream" would match other makers' notices.
MIN_UNBRANDED_WORD_COUNT = 3

NOTICE_TERM = re.compile(r"recall|rappel|alert|warn|safety|advisor|notification", re.IGNORECASE)
SITE_FILTER = " OR ".join(f"site:{item.domain}{item.path_prefix}" for item in REGULATORS)


class SafetyStatus(StrEnum):
    FOUND = "found"
    POSSIBLY_RELATED = "possibly_related"
    NONE_FOUND = "none_found"
    COULD_NOT_CHECK = "could_not_check"


class SafetyNotice(ApiModel):
    title: str
    issuer: str
    date: datetime.date | None
    url: str
    is_possibly_related: bool = Field(
        default=False, description="It names a similar product of the brand, such as another SPF."
    )


class SafetyCheck(ApiModel):
    status: SafetyStatus
    notices: list[SafetyNotice]


UNCHECKED_SAFETY = SafetyCheck(status=SafetyStatus.COULD_NOT_CHECK, notices=[])


def build_safety_check(notices: list[SafetyNotice]) -> SafetyCheck:
    """Return the result of a completed check, with the notices that name the product first."""
    if not notices:
        return SafetyCheck(status=SafetyStatus.NONE_FOUND, notices=[])
    notices = sorted(notices, key=lambda notice: notice.is_possibly_related)
    status = SafetyStatus.POSSIBLY_RELATED if notices[0].is_possibly_related else SafetyStatus.FOUND
    return SafetyCheck(status=status, notices=notices)


def check_safety_notices(clients: ResearchClients, name: str, brand: str | None) -> SafetyCheck:
    """A notice counts if it was retrieved from a regulator's address and names the product."""
    if brand is None and len(split_words(name)) < MIN_UNBRANDED_WORD_COUNT:
        return UNCHECKED_SAFETY
    try:
        results = clients.search.search_web(f"{format_full_name(name, brand)} recall {SITE_FILTER}")
    except ResearchError:
        return UNCHECKED_SAFETY
    results = [result for result in results if find_regulator(result.url)][:MAX_NOTICE_PAGES]
    pages = clients.pages.fetch_pages([result.url for result in results])

    dates = {result.url: result.published_at.date() for result in results if result.published_at}
    notices = {
        page.url: SafetyNotice(
            title=page.title, issuer=regulator.name, date=dates.get(page.url), url=page.url
        )
        for page in pages
        if (regulator := find_regulator(page.url)) and is_product_notice(page, name, brand)
    }
    if notices:
        return SafetyCheck(status=SafetyStatus.FOUND, notices=list(notices.values()))

    # A page that renders its text with scripts names the product only in the search snippet.
    snippets = (WebPage(result.url, result.title, result.content or "") for result in results)
    if len(pages) < len(results) or any(is_product_notice(item, name, brand) for item in snippets):
        return UNCHECKED_SAFETY
    return SafetyCheck(status=SafetyStatus.NONE_FOUND, notices=[])


def is_product_notice(page: WebPage, name: str, brand: str | None) -> bool:
    text = f"{page.title} {page.text}"
    return bool(NOTICE_TERM.search(f"{page.url} {page.title}")) and all(
        contains_phrase(text, phrase) for phrase in (name, brand) if phrase
    )
