"""Records a receipt from either store."""

from datetime import timedelta
from typing import TypeVar
from uuid import UUID

from sqlalchemy.orm import Session

from stipple.billing.app_store.service import record_app_store_receipt
from stipple.billing.catalog import Store
from stipple.billing.dependencies import BillingServices
from stipple.billing.entitlements import get_granted_tier
from stipple.billing.errors import ExpiredReceiptError, InvalidReceiptError
from stipple.billing.play_store.service import record_play_store_receipt
from stipple.billing.schemas import PurchaseRequest
from stipple.billing.tiers import Tier
from stipple.core.rate_limits import RateLimit, enforce_rate_limit

RECEIPT_RATE_LIMIT = RateLimit("receipts", max_requests=30, window=timedelta(minutes=5))

StoreServiceT = TypeVar("StoreServiceT")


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
