"""Records a receipt from either store, and describes the entitlement that a user then has."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy.orm import Session

from stipple.billing.allowances import AllowanceReader
from stipple.billing.app_store.service import record_app_store_receipt
from stipple.billing.catalog import PRODUCT_BY_ID, Product, Store
from stipple.billing.dependencies import BillingServices
from stipple.billing.entitlements import get_granted_tier
from stipple.billing.errors import ExpiredReceiptError, InvalidReceiptError
from stipple.billing.models import Subscription
from stipple.billing.play_store.service import record_play_store_receipt
from stipple.billing.schemas import (
    Entitlement,
    EntitlementDetails,
    EntitlementStatus,
    PurchaseRequest,
    StoreProduct,
    TierLimit,
)
from stipple.billing.tiers import LIMITS, Resource, Tier, find_upgrade_tier
from stipple.core.clock import get_current_time
from stipple.core.rate_limits import RateLimit, enforce_rate_limit

RECEIPT_RATE_LIMIT = RateLimit("receipts", max_requests=30, window=timedelta(minutes=5))

StoreServiceT = TypeVar("StoreServiceT")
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


def record_receipt(
    session: Session, services: BillingServices, user_id: UUID, request: PurchaseRequest
) -> None:
    """Raises `ExpiredReceiptError` only after the expiry or refund is committed."""
    enforce_rate_limit(session, RECEIPT_RATE_LIMIT, user_id)
    policy = services.sandbox_policy
    if request.store is Store.APP_STORE:
        verifier = require_store(services.app_store, request.store)
        subscription = record_app_store_receipt(session, verifier, policy, user_id, request)
    else:
        client = require_store(services.play_store, request.store)
        subscription = record_play_store_receipt(session, client, policy, user_id, request.receipt)
    if get_granted_tier(subscription) is Tier.FREE:
        raise ExpiredReceiptError(f"The subscription ended at {subscription.active_until}.")


def require_store(service: StoreServiceT | None, store: Store) -> StoreServiceT:
    if service is None:
        raise InvalidReceiptError(f"This server is not configured for store={store}.")
    return service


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
