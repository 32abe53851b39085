"""A product lookup that needs no language model or search engine."""

from dev.products.samples import (
    INGREDIENTS_BY_PRODUCT,
    RECALLED_PRODUCT_NAME,
    SAMPLE_NOTICE,
    list_sample_products,
)
from stipple.products.selection import compute_coverage
from stipple.products.types import FoundProduct
from stipple.research.safety import UNCHECKED_SAFETY, SafetyCheck, SafetyStatus


class SampleProductLookup:
    """Knows only the sample products, and claims nothing about any other."""

    def find_products(self, query: str) -> list[FoundProduct]:
        products = list_sample_products()
        return [product for product in products if compute_coverage(query, product.full_name) == 1]

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck:
        if (brand, name) not in INGREDIENTS_BY_PRODUCT:
            return UNCHECKED_SAFETY
        if name == RECALLED_PRODUCT_NAME:
            return SafetyCheck(status=SafetyStatus.FOUND, notices=[SAMPLE_NOTICE])
        return SafetyCheck(status=SafetyStatus.NONE_FOUND, notices=[])
