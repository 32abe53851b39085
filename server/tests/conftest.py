from concurrent.futures import Executor, Future
from contextlib import contextmanager
from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from anyio.from_thread import start_blocking_portal
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from dev.databases import create_temporary_database, migrate_database
from stipple.app import Services
from stipple.core.database import Base, create_database_engine, create_session_factory
from stipple.core.runtime import Runtime

pytest_plugins = [
    "tests.accounts.fixtures",
    "tests.billing.fixtures",
    "tests.plans.fixtures",
    "tests.products.fixtures",
    "tests.scans.fixtures",
]


class InlineExecutor(Executor):
    """Runs a job before `submit` returns, so a test never waits for one."""

    def __init__(self):
        self._deferred_calls = None

    def submit(self, function, /, *args):
        future = Future()

        def run_call():
            future.set_result(function(*args))

        if self._deferred_calls is None:
            run_call()
        else:
            self._deferred_calls.append(run_call)
        return future

    @contextmanager
    def defer_jobs(self):
        """Keep submitted jobs queued until the context exits."""
        deferred_calls = self._deferred_calls = []
        yield
        self._deferred_calls = None
        for run_call in deferred_calls:
            run_call()


@dataclass(frozen=True)
class SignedInUser:
    id: UUID
    client: TestClient


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def engine(database_url):
    migrate_database(database_url)
    engine = create_database_engine(database_url)
    yield engine
    engine.dispose()


@pytest.fixture
def session_factory(engine):
    yield create_session_factory(engine)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())


@pytest.fixture
def executor():
    return InlineExecutor()


@pytest.fixture
def runtime(session_factory, executor):
    return Runtime(session_factory, create_executor=lambda worker_count: executor)


@pytest.fixture
def language_model():
    return None


@pytest.fixture
def services(
    account_services,
    billing_services,
    scan_services,
    product_services,
    plan_services,
    language_model,
):
    return Services(
        account_services,
        billing_services,
        scan_services,
        product_services,
        plan_services,
        language_model,
    )


@pytest.fixture
def app(runtime, services):
    return create_dev_app(runtime, services, expo_port=8081)


@pytest.fixture
def create_client(app):
    """All clients share one event loop, as the requests of a real process do."""
    with start_blocking_portal() as portal:

        def create_with_headers(headers):
            client = TestClient(app, headers=headers)
            client.portal = portal
            return client

        yield create_with_headers


@pytest.fixture
def client(create_client):
    """A client that sends no token."""
    return create_client({})


@pytest.fixture
def create_user(create_client, client):
    def sign_in(tier="free", avoid_ingredients=()):
        body = {
            "email": f"{uuid4().hex}@example.com",
            "tier": tier,
            "avoidIngredients": list(avoid_ingredients),
        }
        session = client.post("/dev/sessions", json=body).raise_for_status().json()
        headers = {"Authorization": f"Bearer {session['token']}"}
        return SignedInUser(UUID(session["userId"]), create_client(headers))

    return sign_in
