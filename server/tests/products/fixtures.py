import pytest

from stipple.products.dependencies import ProductServices


@pytest.fixture
def product_services():
    return ProductServices()
