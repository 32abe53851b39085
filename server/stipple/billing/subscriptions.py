"""Applies verified purchases, which can repeat and arrive in any order, to subscription rows."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.billing.catalog import Store
from stipple.billing.entitlements import find_current_subscription
from stipple.billing.errors import ExpiredReceiptError, ReceiptOwnerError
from stipple.billing.models import Subscription
from stipple.billing.purchases import RenewalState, VerifiedPurchase
from stipple.billing.usage_transfer import restore_usage, retain_usage
from stipple.core.clock import get_current_time
from stipple.core.locks import acquire_lock


def claim_purchase(session: Session, purchase: VerifiedPurchase, user_id: UUID) -> Subscription:
    """Record a purchase that `user_id` sent, unless another account owns it."""
    subscription = _lock_subscription(session, purchase.store, purchase.subscription_id)
    if _find_owner_id(session, purchase, subscription) in (None, user_id):
        return _save_purchase(session, purchase, subscription, user_id)
    if purchase.expires_at <= get_current_time():
        # The app finishes an expired transaction, which would otherwise prevent its next order.
        raise ExpiredReceiptError(f"The purchase ended at {purchase.expires_at}.")
    raise ReceiptOwnerError("The purchase belongs to another account.")


def apply_store_update(session: Session, purchase: VerifiedPurchase) -> Subscription | None:
    """Record a purchase that the store sent. Returns None if no account owns it."""
    subscription = _lock_subscription(session, purchase.store, purchase.subscription_id)
    owner_id = _find_owner_id(session, purchase, subscription)
    return _save_purchase(session, purchase, subscription, owner_id) if owner_id else None


def _lock_subscription(session: Session, store: Store, subscription_id: str) -> Subscription | None:
    acquire_lock(session, f"subscription:{store}:{subscription_id}")
    return session.scalar(
        select(Subscription).where(
            Subscription.store == store, Subscription.store_subscription_id == subscription_id
        )
    )


def _is_outdated(purchase: VerifiedPurchase, subscription: Subscription) -> bool:
    """Return whether `purchase` is an earlier period, or an earlier state of the same period."""
    stored_version = (subscription.purchased_at, subscription.verified_at)
    return (purchase.purchased_at, purchase.verified_at) < stored_version


def _find_owner_id(
    session: Session, purchase: VerifiedPurchase, subscription: Subscription | None
) -> UUID | None:
    """Return the buyer of the latest period, or, if that account is deleted, its restorer."""
    if subscription and _is_outdated(purchase, subscription):
        return subscription.user_id
    if purchase.buyer_id and session.get(Profile, purchase.buyer_id):
        return purchase.buyer_id
    return subscription.user_id if subscription else None


def _save_purchase(
    session: Session, purchase: VerifiedPurchase, stored: Subscription | None, owner_id: UUID
) -> Subscription:
    has_new_owner = stored is None or stored.user_id != owner_id
    if stored and has_new_owner:
        retain_usage(session, stored)
    subscription = stored or Subscription(
        store=purchase.store, store_subscription_id=purchase.subscription_id
    )
    if stored is None or not _is_outdated(purchase, stored):
        _apply_period(subscription, purchase, find_current_subscription(session, owner_id))
        subscription.user_id = owner_id
    if purchase.renewal:
        _apply_renewal(subscription, purchase.renewal)
    session.add(subscription)
    _end_replaced_subscription(session, purchase, owner_id)
    if has_new_owner:
        restore_usage(session, subscription, purchase)
    session.flush()
    return subscription


def _apply_period(
    subscription: Subscription, purchase: VerifiedPurchase, previous: Subscription | None
) -> None:
    """A renewal or a plan change keeps the reset day, and with it the month's usage."""
    if previous and purchase.purchased_at <= previous.active_until:
        subscription.allowance_anchor = previous.allowance_anchor
    else:
        subscription.allowance_anchor = purchase.purchased_at
        subscription.will_renew = True
        subscription.renewal_product_id = None
    subscription.tier = purchase.product.tier
    subscription.period = purchase.product.period
    subscription.purchased_at = purchase.purchased_at
    subscription.expires_at = purchase.expires_at
    subscription.verified_at = purchase.verified_at


def _apply_renewal(subscription: Subscription, renewal: RenewalState) -> None:
    if subscription.renewal_verified_at and renewal.verified_at < subscription.renewal_verified_at:
        return
    subscription.will_renew = renewal.will_renew
    subscription.renewal_product_id = renewal.product_id
    subscription.grace_expires_at = renewal.grace_expires_at
    subscription.renewal_verified_at = renewal.verified_at


def _end_replaced_subscription(
    session: Session, purchase: VerifiedPurchase, owner_id: UUID
) -> None:
    if purchase.replaced_subscription_id is None:
        return
    if replaced := _lock_subscription(session, purchase.store, purchase.replaced_subscription_id):
        if replaced.user_id != owner_id:
            retain_usage(session, replaced)
        replaced.expires_at = min(replaced.expires_at, purchase.verified_at)
        replaced.grace_expires_at = None
        replaced.next_check_at = None
