import pytest

from stipple.products.dependencies import ProductServices
from tests.research.mock_servers import start_research_servers


@pytest.fixture
def research_servers():
    with start_research_servers() as servers:
        yield servers


@pytest.fixture
def product_services():
    return ProductServices()
