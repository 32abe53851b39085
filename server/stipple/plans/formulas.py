"""Generic kinds of product, and their estimated prices."""

import tomllib
from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from pathlib import Path
from typing import Any, NamedTuple

from pydantic import TypeAdapter

from stipple.core.schemas import Currency
from stipple.domain.skin import Concern
from stipple.guidance.treatments import TREATMENTS_BY_FAMILY, Treatment
from stipple.ingredients.concerns import SkinTrait
from stipple.plans.types import Product, ProductType

FORMULAS_PATH = Path(__file__).with_suffix(".toml")


class PriceLevel(NamedTuple):
    multiplier: Decimal
    """The local shop price of what costs one dollar in the US. It is not an exchange rate."""
    increment: Decimal


PRICE_LEVELS = {
    Currency.USD: PriceLevel(Decimal(1), Decimal("0.5")),
    Currency.EUR: PriceLevel(Decimal("0.95"), Decimal("0.5")),
    Currency.GBP: PriceLevel(Decimal("0.85"), Decimal("0.5")),
    Currency.CAD: PriceLevel(Decimal("1.35"), Decimal(1)),
    Currency.AUD: PriceLevel(Decimal("1.6"), Decimal(1)),
    Currency.INR: PriceLevel(Decimal(50), Decimal(10)),
    Currency.JPY: PriceLevel(Decimal(140), Decimal(100)),
}


@dataclass(frozen=True)
class Formula:
    """`formulas.toml` describes the fields."""

    id: str
    product_type: ProductType
    description: str
    purpose: str
    instruction: str
    price_usd: Decimal
    treatment: Treatment
    suits: tuple[Concern | SkinTrait, ...] = ()
    keywords: tuple[str, ...] = ()

    @property
    def ingredients(self) -> tuple[str, ...]:
        return self.treatment.ingredients

    @property
    def family_id(self) -> str | None:
        """The ingredient family that a researched product must contain."""
        return self.treatment.family_id


def _resolve_treatment(table: dict[str, Any]) -> Treatment | dict[str, Any]:
    """Return the rule table's row, or the fields of a formula that has no row."""
    treatment = table.get("treatment", {})
    if isinstance(treatment, str):
        return TREATMENTS_BY_FAMILY[treatment]
    name, instruction = table["description"], table["instruction"]
    return {"product_type": name, "short_name": name, "instruction": instruction, **treatment}


@cache
def load_formulas() -> list[Formula]:
    tables = tomllib.loads(FORMULAS_PATH.read_text(encoding="utf-8"))
    rows = [
        {**table, "id": formula_id, "treatment": _resolve_treatment(table)}
        for formula_id, table in tables.items()
    ]
    return TypeAdapter(list[Formula]).validate_python(rows)


def list_formulas_of_type(product_type: ProductType) -> list[Formula]:
    return [formula for formula in load_formulas() if formula.product_type is product_type]


def estimate_price(price_usd: Decimal, currency: Currency) -> Decimal:
    multiplier, increment = PRICE_LEVELS[currency]
    return (price_usd * multiplier / increment).quantize(Decimal(1), ROUND_HALF_UP) * increment


def build_estimate(formula: Formula, currency: Currency) -> Product:
    price = estimate_price(formula.price_usd, currency)
    return Product(formula.description, price, formula.ingredients)
