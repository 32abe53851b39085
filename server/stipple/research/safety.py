"""Looks for regulators' safety notices about a product. The language model takes no part."""

import datetime
import re
from enum import StrEnum

from pydantic import Field

from stipple.core.schemas import ApiModel
from stipple.research.clients import ResearchClients
from stipple.research.errors import ResearchError
from stipple.research.notice_matching import (
    SPF,
    NoticeMatch,
    ProductPattern,
    build_product_pattern,
    match_page,
)
from stipple.research.pages import WebPage
from stipple.research.product_names import PACK_SIZE, contains_phrase, format_full_name
from stipple.research.regulators import REGULATORS, find_regulator
from stipple.research.text_blocks import TextBlock

MAX_NOTICE_PAGES = 8
MAX_PLACEHOLDER_LENGTH = 500

NOTICE_TERM = re.compile(r"recall|rappel|alert|warn|safety|advisor|notification", re.IGNORECASE)
PLACEHOLDER_TERM = re.compile(
    r"javascript|your browser|access denied|captcha|are human|loading\W*$|no results", re.IGNORECASE
)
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
    pattern = build_product_pattern(name, brand)
    if pattern is None:
        return UNCHECKED_SAFETY
    # A notice often covers every size and SPF without naming them.
    search_name = SPF.sub(" ", PACK_SIZE.sub(" ", format_full_name(name, brand)))
    try:
        all_results = clients.search.search_web(f"{search_name} recall {SITE_FILTER}")
    except ResearchError:
        return UNCHECKED_SAFETY
    results = [result for result in all_results if find_regulator(result.url)]
    # An engine that ignores `site:` has not searched the regulators.
    if all_results and not results:
        return UNCHECKED_SAFETY

    brand_urls = [
        item.url
        for item in results
        if contains_phrase(f"{item.title} {item.content}", pattern.brand)
    ]
    urls = list(dict.fromkeys((*brand_urls, *(item.url for item in results))))[:MAX_NOTICE_PAGES]
    pages = [page for page in clients.pages.fetch_pages(urls) if not is_placeholder(page)]
    regulator_pages = [(item, page) for page in pages if (item := find_regulator(page.url))]
    dates = {result.url: result.published_at.date() for result in results if result.published_at}
    notices = {
        page.url: SafetyNotice(
            title=page.title,
            issuer=regulator.name,
            date=dates.get(page.url),
            url=page.url,
            is_possibly_related=match is NoticeMatch.NEAR,
        )
        for regulator, page in regulator_pages
        if (match := match_notice(page, pattern))
    }
    # A page that renders its text with scripts names the product only in the search snippet.
    snippets = (WebPage(item.url, item.title, (TextBlock(item.content or ""),)) for item in results)
    read_count = sum(bool(page.blocks) and not page.is_truncated for _, page in regulator_pages)
    is_all_read = read_count == len(urls) and set(brand_urls) <= set(urls)
    if not notices and (not is_all_read or any(match_notice(item, pattern) for item in snippets)):
        return UNCHECKED_SAFETY
    return build_safety_check(list(notices.values()))


def is_placeholder(page: WebPage) -> bool:
    """Recognize a script's empty shell, a bot challenge, and a search that found nothing."""
    return len(page.text) <= MAX_PLACEHOLDER_LENGTH and bool(PLACEHOLDER_TERM.search(page.text))


def match_notice(page: WebPage, pattern: ProductPattern) -> NoticeMatch:
    headlines = (block.text for block in page.blocks if block.heading_level == 1)
    is_notice = any(map(NOTICE_TERM.search, (page.url, page.title, *headlines)))
    return match_page(page, pattern) if is_notice else NoticeMatch.NONE
