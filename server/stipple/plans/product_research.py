"""Runs the product searches of one plan, and keeps the products that the plan may use."""

from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from contextvars import copy_context
from dataclasses import dataclass, field, replace
from typing import NamedTuple, Protocol

from stipple.core.schemas import Currency
from stipple.ingredients.avoid import find_mentioned_terms
from stipple.plans.candidates import Candidate
from stipple.plans.formulas import Formula
from stipple.plans.schemas import ExcludedProduct
from stipple.plans.suitability import is_suitable_product
from stipple.plans.types import PlanDepth, PlanInput, Product, ProgressCallback
from stipple.research.errors import ResearchError
from stipple.research.product_names import split_words
from stipple.research.safety import SafetyCheck

PARALLEL_SEARCH_COUNT = 3
MAX_FAILED_SEARCHES = 3


class ResearchScope(NamedTuple):
    formulas_per_step: int
    pages_per_formula: int
    products_per_formula: int


RESEARCH_SCOPES = {
    PlanDepth.STANDARD: ResearchScope(2, pages_per_formula=3, products_per_formula=2),
    PlanDepth.DEEP: ResearchScope(3, pages_per_formula=6, products_per_formula=4),
}


class ProductFinder(Protocol):
    def find_products(self, formula: Formula, currency: Currency, max_pages: int) -> list[Product]:
        """Return sourced products priced in `currency`, or raise `ResearchError`."""
        ...

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck: ...


@dataclass
class ResearchResult:
    products_by_formula: dict[str, list[Product]] = field(default_factory=dict)
    excluded_products: list[ExcludedProduct] = field(default_factory=list)
    errors: list[ResearchError] = field(default_factory=list)
    _seen_names: set[frozenset[str]] = field(default_factory=set)

    @property
    def is_aborted(self) -> bool:
        return len(self.errors) >= MAX_FAILED_SEARCHES

    def add_product(self, product: Product, formula: Formula) -> None:
        """A product stays with the first formula that finds it, so a plan never buys it twice."""
        name_words = split_words(product.full_name)
        if name_words in self._seen_names:
            return
        self._seen_names.add(name_words)
        if product.safety and product.safety.notices:
            excluded = ExcludedProduct(name=product.full_name, notices=product.safety.notices)
            self.excluded_products.append(excluded)
        else:
            self.products_by_formula.setdefault(formula.id, []).append(product)


def find_suitable_products(
    finder: ProductFinder, formula: Formula, plan_input: PlanInput
) -> list[Product]:
    """Return the cheapest suitable products. Deeper research adds their safety checks."""
    scope = RESEARCH_SCOPES[plan_input.depth]
    products = [
        product
        for product in finder.find_products(formula, plan_input.currency, scope.pages_per_formula)
        if is_suitable_product(product, formula, plan_input)
        and not find_mentioned_terms(product.other_text, plan_input.avoid_terms)
    ]
    products = sorted(products, key=lambda product: product.price)[: scope.products_per_formula]
    if plan_input.depth is PlanDepth.STANDARD:
        return products
    return [replace(item, safety=finder.check_safety(item.name, item.brand)) for item in products]


def research_products(
    finder: ProductFinder,
    groups: Sequence[Sequence[Candidate]],
    plan_input: PlanInput,
    report_progress: ProgressCallback,
) -> ResearchResult:
    formula_count = RESEARCH_SCOPES[plan_input.depth].formulas_per_step
    candidates = [candidate for group in groups for candidate in group[:formula_count]]
    candidates.sort(key=lambda candidate: candidate.merit, reverse=True)
    formulas = [candidate.formula for candidate in candidates]
    result = ResearchResult()
    report_progress(0, len(formulas))
    executor = ThreadPoolExecutor(PARALLEL_SEARCH_COUNT)
    try:
        searches = [
            (
                formula,
                executor.submit(
                    copy_context().run, find_suitable_products, finder, formula, plan_input
                ),
            )
            for formula in formulas
        ]
        for completed_count, (formula, search) in enumerate(searches, start=1):
            try:
                for product in search.result():
                    result.add_product(product, formula)
            except ResearchError as error:
                result.errors.append(error)
            if result.is_aborted:
                break
            report_progress(completed_count, len(formulas))
    finally:
        executor.shutdown(wait=False, cancel_futures=True)
    return result
