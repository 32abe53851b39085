"""The tiers and their limits. The API serves this table, and the app repeats none of it."""

from collections.abc import Mapping
from dataclasses import dataclass
from enum import StrEnum


class Tier(StrEnum):
    """Declared in ascending order."""

    FREE = "free"
    PRO = "pro"
    MAX = "max"

    @property
    def rank(self) -> int:
        return list(Tier).index(self)


class Resource(StrEnum):
    SCAN = "scan"
    PRODUCT_SCAN = "product_scan"
    PLAN = "plan"
    SHELF_ITEM = "shelf_item"
    DEEP_RESEARCH = "deep_research"


class QuotaWindow(StrEnum):
    """The span in which usage is counted."""

    DAY = "day"
    MONTH = "month"
    LIFETIME = "lifetime"


@dataclass(frozen=True)
class Limit:
    count: int | None
    """None is unlimited."""
    window: QuotaWindow | None = None
    """None limits what exists at one time, not what was used."""

    def exceeds(self, other: "Limit") -> bool:
        return other.count is not None and (self.count is None or self.count > other.count)


UNLIMITED = Limit(None)
NOT_INCLUDED = Limit(0)

LIMITS: Mapping[Tier, Mapping[Resource, Limit]] = {
    Tier.FREE: {
        Resource.SCAN: Limit(1, QuotaWindow.DAY),
        Resource.PRODUCT_SCAN: Limit(1, QuotaWindow.LIFETIME),
        Resource.PLAN: Limit(1, QuotaWindow.LIFETIME),
        Resource.SHELF_ITEM: Limit(1),
        Resource.DEEP_RESEARCH: NOT_INCLUDED,
    },
    Tier.PRO: {
        Resource.SCAN: UNLIMITED,
        Resource.PRODUCT_SCAN: Limit(30, QuotaWindow.MONTH),
        Resource.PLAN: Limit(10, QuotaWindow.MONTH),
        Resource.SHELF_ITEM: UNLIMITED,
        Resource.DEEP_RESEARCH: NOT_INCLUDED,
    },
    Tier.MAX: {
        Resource.SCAN: UNLIMITED,
        Resource.PRODUCT_SCAN: Limit(60, QuotaWindow.MONTH),
        Resource.PLAN: Limit(20, QuotaWindow.MONTH),
        Resource.SHELF_ITEM: UNLIMITED,
        Resource.DEEP_RESEARCH: UNLIMITED,
    },
}


def find_upgrade_tier(tier: Tier, resource: Resource) -> Tier | None:
    """Return the lowest tier that allows more of `resource` than `tier` does."""
    limit = LIMITS[tier][resource]
    return next((other for other in Tier if LIMITS[other][resource].exceeds(limit)), None)
