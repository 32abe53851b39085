"""The test store's routes, which the dev app calls where a phone would call StoreKit."""

from dataclasses import replace
from typing import Literal
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.orm import Session

from dev.billing.store import StoreSubscription
from stipple.accounts.dependencies import CurrentProfile
from stipple.billing.app_store.service import handle_notification
from stipple.billing.catalog import PRODUCT_BY_ID, Product, Store
from stipple.billing.dependencies import InjectedBillingServices
from stipple.billing.entitlements import find_current_subscription, get_granted_tier
from stipple.billing.purchases import get_purchased_product
from stipple.billing.schemas import PurchaseRequest
from stipple.billing.service import require_store
from stipple.billing.tiers import Tier
from stipple.core.database import DatabaseSession
from stipple.core.errors import NotFoundError
from stipple.core.schemas import ApiModel

TRANSITION_BY_EVENT = {
    "cancel": StoreSubscription.cancel_renewal,
    "resume": StoreSubscription.resume_renewal,
    "renew": StoreSubscription.renew_period,
    "fail_payment": StoreSubscription.fail_payment,
    "expire": StoreSubscription.end_period,
    "refund": StoreSubscription.refund_period,
}

router = APIRouter(prefix="/store")


class StoreOrder(ApiModel):
    product_id: str
    will_renew: bool = True


class StoreEvent(ApiModel):
    event: Literal["cancel", "resume", "renew", "fail_payment", "expire", "refund"]


def find_store_subscription(session: Session, user_id: UUID) -> StoreSubscription | None:
    """The test store keeps no state, so it continues from the user's active subscription."""
    row = find_current_subscription(session, user_id)
    if row is None or get_granted_tier(row) is Tier.FREE:
        return None
    return StoreSubscription(
        buyer_id=user_id,
        product=Product(row.tier, row.period),
        purchased_at=row.purchased_at,
        expires_at=row.expires_at,
        id=row.store_subscription_id,
        will_renew=row.will_renew,
        renewal_product=PRODUCT_BY_ID.get(row.renewal_product_id or ""),
        grace_expires_at=row.grace_expires_at,
    )


@router.post("/orders")
def create_store_order(
    order: StoreOrder, profile: CurrentProfile, session: DatabaseSession
) -> PurchaseRequest:
    """Return a receipt. The user's tier changes only when it is sent to `POST /purchases`."""
    product = get_purchased_product(order.product_id)
    if current := find_store_subscription(session, profile.id):
        subscription = current.change_product(product)
    else:
        subscription = StoreSubscription.buy_product(profile.id, product)
    return replace(subscription, will_renew=order.will_renew).sign_receipt()


@router.post("/events")
def send_store_event(
    body: StoreEvent,
    profile: CurrentProfile,
    session: DatabaseSession,
    services: InjectedBillingServices,
) -> PurchaseRequest:
    """Deliver the server notification of `body.event`, and return the updated receipt."""
    current = find_store_subscription(session, profile.id)
    if current is None:
        raise NotFoundError("The user has no active subscription.")
    subscription = TRANSITION_BY_EVENT[body.event](current)
    verifier = require_store(services.app_store, Store.APP_STORE)
    handle_notification(
        session, verifier, services.sandbox_policy, subscription.sign_notification()
    )
    return subscription.sign_receipt()
