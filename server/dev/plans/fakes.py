"""Stand-ins for the planner and for product research."""

from decimal import Decimal

from dev.plans.samples import SAMPLE_OFFERS
from dev.products.samples import RECALLED_PRODUCT_NAME, SAMPLE_NOTICE, SAMPLE_SOURCE
from stipple.core.schemas import Currency
from stipple.ingredients.parser import parse_ingredient_list
from stipple.plans.formulas import Formula, estimate_price
from stipple.plans.planner import RoutinePlanner
from stipple.plans.schemas import Routine
from stipple.plans.types import (
    PlanInput,
    PlanKind,
    PlanSlots,
    PlanSource,
    Product,
    ProgressCallback,
)
from stipple.research.safety import SafetyCheck, SafetyStatus

CHEAPEST_PLAN_INPUT = PlanInput(PlanKind.FULL, PlanSlots.BOTH, Decimal(0), Currency.USD)


class CheapestPlanPlanner:
    """Ignores its input and returns one fixed routine: cleanser, moisturizer and sunscreen."""

    uses_research = False

    def plan_routine(self, plan_input: PlanInput, report_progress: ProgressCallback) -> Routine:
        return RoutinePlanner().plan_routine(CHEAPEST_PLAN_INPUT, report_progress)


class SampleProductFinder:
    """Finds invented products of the formula's type."""

    def find_products(self, formula: Formula, currency: Currency, max_pages: int) -> list[Product]:
        return [
            Product(
                name=name,
                brand=brand,
                price=estimate_price(Decimal(price_usd), currency),
                ingredients=tuple(item.printed_name for item in parse_ingredient_list(ingredients)),
                sources=(PlanSource.model_validate(SAMPLE_SOURCE),),
            )
            for brand, name, price_usd, ingredients in SAMPLE_OFFERS.get(formula.product_type, [])
        ]

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck:
        if name == RECALLED_PRODUCT_NAME:
            return SafetyCheck(status=SafetyStatus.FOUND, notices=[SAMPLE_NOTICE])
        return SafetyCheck(status=SafetyStatus.NONE_FOUND, notices=[])
