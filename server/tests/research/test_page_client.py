"""The client under test has a mock resolver and a transport that reaches only the loopback mock."""

import gzip

import pytest

from stipple.research.http_calls import MAX_BODY_BYTES
from stipple.research.page_client import MAX_REDIRECTS
from tests.research.mock_servers import PUBLIC_ADDRESS, MockResponse

URL = "https://shop.example/serum"


@pytest.fixture
def web(research_servers):
    research_servers.serve_page(URL, title="Serum", body="<p>Aqua</p>")
    return research_servers.web


@pytest.fixture
def fetch_pages(research_servers):
    return lambda *urls: research_servers.clients.pages.fetch_pages(urls)


def test_reads_a_public_page(web, fetch_pages):
    (page,) = fetch_pages(URL)

    assert (page.url, page.title, page.text) == (URL, "Serum", "Aqua")


def test_connects_to_the_checked_address_under_the_original_host_name(web, fetch_pages):
    fetch_pages(URL)

    (request,) = web.requests
    assert request.url.host == PUBLIC_ADDRESS
    assert request.headers["Host"] == request.extensions["sni_hostname"] == "shop.example"


@pytest.mark.parametrize(
    "address",
    [
        *("127.0.0.1", "10.0.0.5", "172.16.0.5", "192.168.0.5", "169.254.0.5", "100.64.0.5"),
        *("0.0.0.0", "224.0.0.5", "::1", "fd00::5", "fe80::5", "fec0::5"),
        *("::ffff:10.0.0.5", "64:ff9b::a00:5", "2002:a00:5::"),
    ],
)
def test_refuses_a_host_that_resolves_to_a_private_address(web, fetch_pages, address):
    web.addresses_by_host["shop.example"] = [address]

    assert fetch_pages(URL) == []
    assert web.requests == []


def test_refuses_a_host_with_one_private_address_among_public_ones(web, fetch_pages):
    web.addresses_by_host["shop.example"] = [PUBLIC_ADDRESS, "10.0.0.5"]

    assert fetch_pages(URL) == []
    assert web.requests == []


@pytest.mark.parametrize(
    "url",
    [
        "http://10.0.0.5/",
        "http://[fd00::5]/",
        "http://shop.example:8080/serum",
        "http://user:password@shop.example/serum",
        "ftp://shop.example/serum",
        "http://[invalid",
        "",
    ],
)
def test_sends_no_request_for_a_refused_url(web, fetch_pages, url):
    assert fetch_pages(url) == []
    assert web.requests == []


@pytest.mark.parametrize("location", ["http://10.0.0.5/", "http://intranet.example/"])
def test_refuses_a_redirect_to_a_private_address(web, fetch_pages, location):
    web.addresses_by_host["intranet.example"] = ["10.0.0.5"]
    web.add_redirect(URL, location)

    assert fetch_pages(URL) == []
    assert [request.url.host for request in web.requests] == [PUBLIC_ADDRESS]


def test_reports_the_url_after_a_relative_redirect(web, fetch_pages):
    web.add_redirect("https://shop.example/old", "/serum")

    assert [page.url for page in fetch_pages("https://shop.example/old")] == [URL]


def test_stops_a_redirect_loop(web, fetch_pages):
    web.add_redirect(URL, URL)

    assert fetch_pages(URL) == []
    assert len(web.requests) == MAX_REDIRECTS + 1


@pytest.mark.parametrize(
    "response",
    [
        pytest.param(MockResponse(b"a" * (MAX_BODY_BYTES + 1)), id="oversized"),
        pytest.param(MockResponse(is_stalled=True), id="timeout"),
        pytest.param(MockResponse(is_endless=True), id="endless"),
        pytest.param(MockResponse(), id="empty"),
        pytest.param(MockResponse(status=403), id="forbidden"),
        pytest.param(MockResponse(headers={"Content-Type": "application/pdf"}), id="pdf"),
    ],
)
def test_omits_an_unreadable_page_and_keeps_the_others(web, fetch_pages, response):
    web.add_response("https://other.example/page", response)

    assert [page.url for page in fetch_pages("https://other.example/page", URL)] == [URL]


def test_does_not_expand_a_compressed_body(web, fetch_pages):
    headers = {"Content-Type": "text/html", "Content-Encoding": "gzip"}
    body = gzip.compress(b"a" * 10 * MAX_BODY_BYTES)
    web.add_response(URL, MockResponse(body, headers=headers))

    assert sum(len(page.text) for page in fetch_pages(URL)) <= len(body)
