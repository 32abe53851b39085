"""Loopback mocks of a chat-completions server, SearXNG and the web, behind the real clients."""

import json
from contextlib import contextmanager, suppress
from dataclasses import dataclass, field
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from ipaddress import ip_address
from threading import Event, Thread
from urllib.parse import parse_qs, urlsplit

import httpx

from stipple.research.clients import ResearchClients
from stipple.research.language_model import ChatCompletionsClient
from stipple.research.page_client import PublicPageClient
from stipple.research.search import SearxngClient

LOOPBACK_ADDRESS = "127.0.0.1"
# The mock resolver's default answer. LoopbackTransport never connects to it.
PUBLIC_ADDRESS = "93.184.215.14"
CLIENT_TIMEOUT_SECONDS = 2
SSL_CONTEXT = httpx.create_ssl_context()


@dataclass
class MockResponse:
    body: bytes = b""
    status: int = 200
    headers: dict = field(default_factory=lambda: {"Content-Type": "text/html; charset=utf-8"})
    is_stalled: bool = False
    is_endless: bool = False
    """The body is preceded by whitespace that never stops arriving."""


class MockJsonApi:
    status = 200
    is_stalled = False
    is_endless = False

    def build_response(self, body):
        headers = {"Content-Type": "application/json"}
        return MockResponse(
            json.dumps(body).encode(), self.status, headers, self.is_stalled, self.is_endless
        )


class MockModel(MockJsonApi):
    """Answers with `raw_content`, or with `reply`: a JSON value or a function of the sent data."""

    def __init__(self):
        self.reply = {}
        self.raw_content = None
        self.finish_reason = "stop"
        self.requests = []
        self.authorization = None

    def handle_request(self, request):
        if request.path != "/v1/chat/completions":
            return MockResponse(status=404)
        body = json.loads(request.rfile.read(int(request.headers["Content-Length"])))
        self.requests.append(body)
        self.authorization = request.headers["Authorization"]
        data = json.loads(body["messages"][-1]["content"])
        reply = self.reply(data) if callable(self.reply) else self.reply
        message = {"role": "assistant", "content": self.raw_content or json.dumps(reply)}
        choice = {"index": 0, "message": message, "finish_reason": self.finish_reason}
        return self.build_response({"choices": [choice]})


class MockSearch(MockJsonApi):
    def __init__(self):
        self.queries = []
        self.unresponsive_engines = []
        self._entries = []

    def add_result(self, url, *, title="", content="", published_date=None, query_word=""):
        result = {"url": url, "title": title, "content": content, "publishedDate": published_date}
        self._entries.append((query_word.lower(), result))

    def handle_request(self, request):
        url = urlsplit(request.path)
        parameters = parse_qs(url.query)
        if url.path != "/search" or parameters["format"] != ["json"]:
            return MockResponse(status=404)
        (query,) = parameters["q"]
        self.queries.append(query)
        results = [result for word, result in self._entries if word in query.lower()]
        return self.build_response(
            {"results": results, "unresponsive_engines": self.unresponsive_engines}
        )


class MockWeb:
    """Serves `responses` by Host header and path, and resolves names without DNS."""

    def __init__(self):
        self.addresses_by_host = {}
        self.requests = []
        """The requests as the page client built them, before they are sent to loopback."""
        self._responses = {}

    def add_response(self, url, response):
        parts = urlsplit(url)
        self._responses[parts.netloc, parts.path] = response

    def add_redirect(self, url, location):
        self.add_response(url, MockResponse(status=302, headers={"Location": location}))

    async def resolve_host(self, host):
        with suppress(ValueError):
            return [str(ip_address(host))]
        return self.addresses_by_host.get(host, [PUBLIC_ADDRESS])

    def handle_request(self, request):
        key = (request.headers["Host"], request.path)
        return self._responses.get(key, MockResponse(status=404))


class LoopbackTransport(httpx.AsyncHTTPTransport):
    """Sends every request to one loopback port, whatever its URL, so none leaves the machine."""

    def __init__(self, port, requests):
        super().__init__(verify=SSL_CONTEXT)
        self._port = port
        self._requests = requests

    async def handle_async_request(self, request):
        self._requests.append(request)
        url = request.url.copy_with(scheme="http", host=LOOPBACK_ADDRESS, port=self._port)
        loopback_request = httpx.Request(request.method, url, headers=request.headers)
        return await super().handle_async_request(loopback_request)


@contextmanager
def serve_on_loopback(mock):
    """Serve `mock.handle_request` on a free port, and yield the port."""
    stop_event = Event()

    class RequestHandler(BaseHTTPRequestHandler):
        def do_GET(self):
            response = mock.handle_request(self)
            if response.is_stalled:
                stop_event.wait()
                return
            self.send_response_only(response.status)
            for name, value in response.headers.items():
                self.send_header(name, value)
            with suppress(ConnectionError):
                self.end_headers()
                while response.is_endless and not stop_event.wait(0.05):
                    self.wfile.write(b" ")
                self.wfile.write(response.body)

        def do_POST(self):
            self.do_GET()

    class Server(ThreadingHTTPServer):
        request_queue_size = 128

    with Server((LOOPBACK_ADDRESS, 0), RequestHandler) as server:
        Thread(target=server.serve_forever, kwargs={"poll_interval": 0.005}, daemon=True).start()
        try:
            yield server.server_port
        finally:
            stop_event.set()
            server.shutdown()


@dataclass(frozen=True)
class ResearchServers:
    model: MockModel
    search: MockSearch
    web: MockWeb
    model_url: str
    clients: ResearchClients

    def serve_page(self, url, *, title="", body=""):
        html = f"<html><head><title>{title}</title></head><body>{body}</body></html>"
        self.web.add_response(url, MockResponse(html.encode()))

    def add_page(self, url, *, title="", body="", **result_fields):
        """Serve a page and list it in the search results."""
        self.serve_page(url, title=title, body=body)
        self.search.add_result(url, title=title, **result_fields)


@contextmanager
def start_research_servers():
    model, search, web = MockModel(), MockSearch(), MockWeb()
    with (
        serve_on_loopback(model) as model_port,
        serve_on_loopback(search) as search_port,
        serve_on_loopback(web) as web_port,
    ):
        model_url = f"http://{LOOPBACK_ADDRESS}:{model_port}/v1"
        search_url = f"http://{LOOPBACK_ADDRESS}:{search_port}"
        clients = ResearchClients(
            ChatCompletionsClient(model_url, "mock", timeout_seconds=CLIENT_TIMEOUT_SECONDS),
            SearxngClient(search_url, timeout_seconds=CLIENT_TIMEOUT_SECONDS),
            PublicPageClient(
                resolve_host=web.resolve_host,
                create_transport=lambda: LoopbackTransport(web_port, web.requests),
                timeout_seconds=CLIENT_TIMEOUT_SECONDS,
            ),
        )
        yield ResearchServers(model, search, web, model_url, clients)
