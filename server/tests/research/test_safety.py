from datetime import date

import pytest

from stipple.research.regulators import find_regulator
from stipple.research.safety import (
    MAX_NOTICE_PAGES,
    SafetyNotice,
    SafetyStatus,
    check_safety_notices,
)

NOTICE_URL = "https://www.fda.gov/safety/recalls/fernhill"
NOTICE_TITLE = "Fernhill recalls Clear Serum"


def check_serum(research_servers):
    return check_safety_notices(research_servers.clients, "Clear Serum", "Fernhill")


def test_regulator_page_that_names_the_product_is_a_notice(research_servers):
    research_servers.add_page(NOTICE_URL, title=NOTICE_TITLE, published_date="2026-03-04T00:00:00")

    check = check_serum(research_servers)

    assert check.status == SafetyStatus.FOUND
    assert check.notices == [
        SafetyNotice(
            title=NOTICE_TITLE,
            issuer="US Food and Drug Administration",
            date=date(2026, 3, 4),
            url=NOTICE_URL,
        )
    ]


@pytest.mark.parametrize(
    ("url", "title"),
    [
        (NOTICE_URL, "Fernhill recalls Night Cream"),
        (NOTICE_URL, "Oakmere recalls Clear Serum"),
        ("https://www.fda.gov/listings/1", "Fernhill Clear Serum product listing"),
    ],
)
def test_other_page_is_not_a_notice(research_servers, url, title):
    research_servers.add_page(url, title=title, body=f"<h1>{title}</h1>")

    assert check_serum(research_servers).status == SafetyStatus.NONE_FOUND


def test_search_with_only_other_sites_could_not_check(research_servers):
    research_servers.add_page("https://blog.example/recalls", title=NOTICE_TITLE)

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


def test_search_without_results_finds_none(research_servers):
    assert check_serum(research_servers).status == SafetyStatus.NONE_FOUND


def test_notice_about_another_spf_is_possibly_related(research_servers):
    research_servers.add_page(NOTICE_URL, title=f"{NOTICE_TITLE} SPF 15")

    check = check_serum(research_servers)

    assert check.status == SafetyStatus.POSSIBLY_RELATED
    assert [notice.is_possibly_related for notice in check.notices] == [True]


def test_notice_that_names_the_product_comes_first(research_servers):
    research_servers.add_page(f"{NOTICE_URL}-spf", title=f"{NOTICE_TITLE} SPF 15")
    research_servers.add_page(NOTICE_URL, title=NOTICE_TITLE)

    check = check_serum(research_servers)

    assert (check.status, check.notices[0].url) == (SafetyStatus.FOUND, NOTICE_URL)


def test_redirect_away_from_the_regulator_could_not_check(research_servers):
    research_servers.search.add_result(NOTICE_URL)
    research_servers.web.add_redirect(NOTICE_URL, "https://blog.example/recalls")
    research_servers.serve_page("https://blog.example/recalls", title=NOTICE_TITLE)

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


def test_failed_search_could_not_check(research_servers):
    research_servers.search.unresponsive_engines = [["brave", "timeout"]]

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


def test_unreadable_regulator_page_could_not_check(research_servers):
    research_servers.search.add_result(NOTICE_URL)

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


@pytest.mark.parametrize(
    "body",
    [
        "<app-root></app-root>",
        "<noscript>Please enable JavaScript</noscript>",
        "<p>Checking your browser</p>",
        "<p>No results for Fernhill Clear Serum</p>",
        f"<p>{'Oakmere recalls a balm. ' * 10_000}</p>",
    ],
    ids=["empty", "script shell", "bot challenge", "search page", "too long"],
)
def test_regulator_page_whose_text_is_missing_could_not_check(research_servers, body):
    research_servers.add_page(NOTICE_URL, title="Alerts", body=body)

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


def test_result_that_names_the_brand_is_read_before_the_others(research_servers):
    for index in range(MAX_NOTICE_PAGES):
        research_servers.add_page(f"{NOTICE_URL}-{index}", title="Oakmere recalls Night Balm")
    research_servers.add_page(NOTICE_URL, title=NOTICE_TITLE)

    assert check_serum(research_servers).status == SafetyStatus.FOUND


def test_more_results_about_the_brand_than_are_read_could_not_check(research_servers):
    for index in range(MAX_NOTICE_PAGES + 1):
        research_servers.add_page(f"{NOTICE_URL}-{index}", title="Fernhill recall", body="Balm")

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


def test_product_named_only_in_the_snippet_could_not_check(research_servers):
    research_servers.add_page(
        NOTICE_URL, title="Alerts", body="Latest alerts", content=NOTICE_TITLE
    )

    assert check_serum(research_servers).status == SafetyStatus.COULD_NOT_CHECK


def test_generic_name_without_a_brand_could_not_check(research_servers):
    research_servers.add_page(NOTICE_URL, title=NOTICE_TITLE)

    check = check_safety_notices(research_servers.clients, "Clear Serum", None)

    assert check.status == SafetyStatus.COULD_NOT_CHECK


@pytest.mark.parametrize(
    ("url", "is_regulator"),
    [
        ("https://WWW.FDA.GOV/safety/1", True),
        ("https://www.gov.uk/product-safety-alerts-reports-recalls/1", True),
        ("https://ec.europa.eu/safety-gate-alerts/screen/1", True),
        ("https://fda.gov.example/safety/1", False),
        ("https://notfda.gov/safety/1", False),
        ("https://fda.gov@blog.example/safety/1", False),
        ("https://blog.example/fda.gov/safety/1", False),
        ("https://www.gov.uk/petitions/1", False),
        ("https://www.gov.uk/product-safety-alerts-reports-recalls/../petitions/1", False),
        ("https://[invalid", False),
    ],
)
def test_regulator_is_matched_by_parsed_host_and_path(url, is_regulator):
    assert (find_regulator(url) is not None) == is_regulator
