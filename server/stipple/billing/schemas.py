"""Request and response bodies of the billing routes."""

from datetime import datetime
from enum import StrEnum
from http import HTTPStatus
from typing import Annotated, Any, Literal

from pydantic import HttpUrl, StringConstraints

from stipple.billing.catalog import BillingPeriod, Store
from stipple.billing.tiers import QuotaWindow, Resource, Tier
from stipple.core.errors import ErrorBody
from stipple.core.schemas import ApiModel

SignedData = Annotated[
    str, StringConstraints(max_length=50_000, pattern=r"^[A-Za-z0-9_-][A-Za-z0-9_.-]*$")
]


class ResourceLimit(ApiModel):
    """`limit` is null if unlimited. `upgradeTier` is the lowest tier that allows more."""

    resource: Resource
    limit: int | None
    window: QuotaWindow | None
    upgrade_tier: Tier | None


class TierLimit(ResourceLimit):
    tier: Tier


class Allowance(ResourceLimit):
    remaining: int | None
    resets_at: datetime | None


class QuotaExceededBody(Allowance, ErrorBody):
    pass


QUOTA_RESPONSES: dict[int | str, dict[str, Any]] = {
    HTTPStatus.PAYMENT_REQUIRED.value: {"model": QuotaExceededBody}
}
"""The `responses` argument of a route that reserves quota."""


class StoreProduct(ApiModel):
    id: str
    tier: Tier
    period: BillingPeriod


class EntitlementStatus(StrEnum):
    ACTIVE = "active"
    CANCELLED_ACTIVE = "cancelled_active"
    EXPIRED = "expired"


class Entitlement(ApiModel):
    """`pendingProduct` replaces the current product at the next renewal."""

    tier: Tier
    period: BillingPeriod | Literal["none"] = "none"
    status: EntitlementStatus = EntitlementStatus.ACTIVE
    active_until: datetime | None = None
    is_in_grace_period: bool = False
    store: Store | None = None
    pending_product: StoreProduct | None = None


class EntitlementDetails(Entitlement):
    """`usedTrials` are the Free tier's trials that are used, whatever the current tier."""

    allowances: list[Allowance]
    limits: list[TierLimit]
    used_trials: list[Resource]


class Storefront(ApiModel):
    """`stores` are those whose receipts this server can verify."""

    stores: list[Store]
    products: list[StoreProduct]
    terms_url: HttpUrl | None
    privacy_policy_url: HttpUrl | None


class PurchaseRequest(ApiModel):
    """`receipt` is a signed App Store transaction or a Google Play purchase token."""

    store: Store
    receipt: SignedData
    renewal_info: SignedData | None = None


class AppStoreNotificationRequest(ApiModel):
    signed_payload: SignedData
