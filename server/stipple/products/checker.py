"""The slow part of a product report: reading the label and looking the product up."""

from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass, replace

from stipple.core.job_runner import JobFailedError
from stipple.core.workers import Workload, acquire_worker
from stipple.labels.types import LabelReader, LabelReading
from stipple.products.errors import AmbiguousNameError, LookupUnavailableError, ReportFailure
from stipple.products.selection import list_candidates, select_match
from stipple.products.types import FoundProduct, ProductLookup
from stipple.research.errors import ResearchError
from stipple.research.product_names import format_full_name
from stipple.research.safety import UNCHECKED_SAFETY, SafetyCheck


@dataclass(frozen=True)
class ProductCheck:
    label: LabelReading | None
    product: FoundProduct | None
    safety: SafetyCheck


@dataclass(frozen=True)
class ProductChecker:
    label_reader: LabelReader
    lookup: ProductLookup | None

    def check_photo(self, load_photo: Callable[[], bytes]) -> ProductCheck:
        """Use the photographed list, or look up the name on a photo that shows none.

        `load_photo` is called once a worker is free, so that a waiting job holds no photo.
        """
        with acquire_worker(Workload.CPU):
            label = self.label_reader.read_label(load_photo())
        if label.ingredients:
            return replace(self.check_known_list(label.product_name, label.brand), label=label)
        if not label.product_name or self.lookup is None:
            raise JobFailedError(ReportFailure.LABEL_UNREADABLE)
        return self.check_name(format_full_name(label.product_name, label.brand))

    def check_name(self, query: str) -> ProductCheck:
        if self.lookup is None:
            raise JobFailedError(LookupUnavailableError.code)
        with acquire_worker(Workload.NETWORK):
            products = self.lookup.find_products(query)
            if product := select_match(query, products):
                safety = self.lookup.check_safety(product.name, product.brand)
                return ProductCheck(label=None, product=product, safety=safety)
        if candidates := list_candidates(query, products):
            raise AmbiguousNameError(candidates)
        raise JobFailedError(ReportFailure.PRODUCT_NOT_FOUND)

    def check_known_list(self, name: str | None, brand: str | None) -> ProductCheck:
        """Find sources and safety notices. The list needs neither, so this raises no error."""
        if self.lookup is None or not name:
            return ProductCheck(label=None, product=None, safety=UNCHECKED_SAFETY)
        query = format_full_name(name, brand)
        product = None
        with acquire_worker(Workload.NETWORK):
            with suppress(ResearchError):
                product = select_match(query, self.lookup.find_products(query))
            if product:
                name, brand = product.name, product.brand
            safety = self.lookup.check_safety(name, brand)
        return ProductCheck(label=None, product=product, safety=safety)
