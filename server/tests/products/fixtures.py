import pytest

from dev.products.fakes import SampleProductLookup
from stipple.ingredients.parser import parse_ingredient_list
from stipple.labels.types import LabelIngredient, LabelReading
from stipple.products.dependencies import ProductServices
from tests.research.mock_servers import start_research_servers


class FakeLabelReader:
    """Reads the same label from every photo."""

    def __init__(self):
        self.set_label("Aqua, Glycerin")

    def set_label(self, text, *, name=None, brand=None, is_partial=False, uncertain_names=()):
        ingredients = tuple(
            LabelIngredient(ingredient, ingredient.printed_name in uncertain_names)
            for ingredient in parse_ingredient_list(text)
        )
        self._reading = LabelReading(ingredients, is_partial, name, brand)

    def read_label(self, photo):
        return self._reading


@pytest.fixture
def research_servers():
    with start_research_servers() as servers:
        yield servers


@pytest.fixture
def product_label_reader():
    return FakeLabelReader()


@pytest.fixture
def product_lookup():
    return SampleProductLookup()


@pytest.fixture
def product_services(product_label_reader, product_lookup):
    return ProductServices(product_label_reader, product_lookup)
