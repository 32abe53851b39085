"""The subscription products, which have the same ids in both stores."""

from dataclasses import dataclass
from enum import StrEnum

from stipple.billing.tiers import Tier


class Store(StrEnum):
    APP_STORE = "app_store"
    PLAY_STORE = "play_store"


class BillingPeriod(StrEnum):
    MONTHLY = "monthly"
    ANNUAL = "annual"


@dataclass(frozen=True)
class Product:
    tier: Tier
    period: BillingPeriod

    @property
    def id(self) -> str:
        return f"stipple.{self.tier}.{self.period}"


PRODUCTS = [
    Product(tier, period)
    for tier in (Tier.PRO, Tier.MAX)
    for period in (BillingPeriod.MONTHLY, BillingPeriod.ANNUAL)
]
PRODUCT_BY_ID = {product.id: product for product in PRODUCTS}
