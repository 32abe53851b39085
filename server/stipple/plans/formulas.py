"""Generic kinds of product, and their estimated prices."""

import tomllib
from dataclasses import dataclass, field
from decimal import ROUND_HALF_UP, Decimal
from functools import cache
from pathlib import Path
from typing import NamedTuple

from pydantic import TypeAdapter

from stipple.core.schemas import Currency
from stipple.domain.skin import Concern
from stipple.ingredients.families import Slot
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
    ingredients: tuple[str, ...] = ()
    family_id: str | None = None
    strengths: dict[Concern, int] = field(default_factory=dict)
    slots: tuple[Slot, ...] = ("am", "pm")
    is_single_slot: bool = False
    frequency: str = "Every day"
    may_irritate: bool = False


@cache
def load_formulas() -> list[Formula]:
    tables = tomllib.loads(FORMULAS_PATH.read_text(encoding="utf-8"))
    rows = [{"id": formula_id, **table} for formula_id, table in tables.items()]
    return TypeAdapter(list[Formula]).validate_python(rows)


def estimate_price(price_usd: Decimal, currency: Currency) -> Decimal:
    multiplier, increment = PRICE_LEVELS[currency]
    return (price_usd * multiplier / increment).quantize(Decimal(1), ROUND_HALF_UP) * increment


def build_estimate(formula: Formula, currency: Currency) -> Product:
    price = estimate_price(formula.price_usd, currency)
    return Product(formula.description, price, formula.ingredients)
