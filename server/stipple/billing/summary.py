"""Describes a user's entitlement and allowances to the app."""

from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from stipple.billing.allowances import AllowanceReader
from stipple.billing.catalog import PRODUCT_BY_ID, Product
from stipple.billing.entitlements import get_granted_tier
from stipple.billing.models import Subscription
from stipple.billing.schemas import (
    Entitlement,
    EntitlementDetails,
    EntitlementStatus,
    StoreProduct,
    TierLimit,
)
from stipple.billing.tiers import LIMITS, Resource, Tier, find_upgrade_tier
from stipple.core.clock import get_current_time

TIER_LIMITS = [
    TierLimit(
        tier=tier,
        resource=resource,
        limit=limit.count,
        window=limit.window,
        upgrade_tier=find_upgrade_tier(tier, resource),
    )
    for tier, limits in LIMITS.items()
    for resource, limit in limits.items()
]


def build_entitlement_details(
    session: Session, user_id: UUID, time_zone: str
) -> EntitlementDetails:
    reader = AllowanceReader(session, user_id)
    today = get_current_time().astimezone(ZoneInfo(time_zone)).date()
    allowances = [
        reader.get_scan_allowance(today, time_zone)
        if resource is Resource.SCAN
        else reader.get_allowance(resource)
        for resource in Resource
    ]
    return EntitlementDetails(
        **dict(build_entitlement(reader.subscription)),
        allowances=allowances,
        limits=TIER_LIMITS,
        used_trials=reader.list_used_trials(),
    )


def build_entitlement(subscription: Subscription | None) -> Entitlement:
    if subscription is None:
        return Entitlement(tier=Tier.FREE)
    if get_granted_tier(subscription) is Tier.FREE:
        return Entitlement(
            tier=Tier.FREE,
            status=EntitlementStatus.EXPIRED,
            active_until=subscription.active_until,
            store=subscription.store,
        )
    will_renew = subscription.will_renew
    return Entitlement(
        tier=subscription.tier,
        period=subscription.period,
        status=EntitlementStatus.ACTIVE if will_renew else EntitlementStatus.CANCELLED_ACTIVE,
        active_until=subscription.active_until,
        is_in_grace_period=subscription.expires_at <= get_current_time(),
        store=subscription.store,
        pending_product=_find_pending_product(subscription) if will_renew else None,
    )


def _find_pending_product(subscription: Subscription) -> StoreProduct | None:
    product = PRODUCT_BY_ID.get(subscription.renewal_product_id or "")
    if product is None or product == Product(subscription.tier, subscription.period):
        return None
    return StoreProduct.model_validate(product)
