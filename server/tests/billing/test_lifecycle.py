from dataclasses import replace

import pytest

from stipple.core.clock import get_current_time
from tests.billing.allowances import get_entitlement
from tests.billing.purchases import (
    MAX_ANNUAL,
    MAX_MONTHLY,
    PRO_MONTHLY,
    buy_product,
    notify_server,
    send_notification,
    send_receipt,
)

PERIOD_END = "2027-02-10T12:00:00Z"


@pytest.fixture
def subscription(user, clock):
    """A monthly Max subscription in its tenth day."""
    subscription = buy_product(user, MAX_MONTHLY)
    clock.set_time("2027-01-20 12:00")
    return subscription


def get_state(user):
    entitlement = get_entitlement(user)
    return entitlement["tier"], entitlement["status"], entitlement["activeUntil"]


def test_monthly_purchase_is_active_for_a_month(user):
    buy_product(user, PRO_MONTHLY)

    assert get_state(user) == ("pro", "active", PERIOD_END)


def test_annual_purchase_is_active_for_a_year(user):
    buy_product(user, MAX_ANNUAL)

    assert get_state(user) == ("max", "active", "2028-01-10T12:00:00Z")
    assert get_entitlement(user)["period"] == "annual"


def test_renewal_extends_the_period(user, client, subscription, clock):
    clock.set_time("2027-02-10 12:00")

    notify_server(client, subscription.renew_period())

    assert get_state(user) == ("max", "active", "2027-03-10T12:00:00Z")


def test_cancelled_subscription_is_active_until_the_period_ends(user, client, subscription, clock):
    notify_server(client, subscription.cancel_renewal())

    clock.set_time("2027-02-10 11:59:59")

    assert get_state(user) == ("max", "cancelled_active", PERIOD_END)


def test_cancelled_subscription_expires_without_a_notification(user, client, subscription, clock):
    notify_server(client, subscription.cancel_renewal())

    clock.set_time("2027-02-10 12:00")

    assert get_state(user) == ("free", "expired", PERIOD_END)


def test_cancellation_can_be_undone(user, client, subscription, clock):
    notify_server(client, subscription.cancel_renewal())

    clock.set_time("2027-01-21 12:00")
    notify_server(client, subscription.resume_renewal())

    assert get_state(user) == ("max", "active", PERIOD_END)


def test_grace_period_keeps_the_tier(user, client, subscription, clock):
    clock.set_time("2027-02-11 12:00")

    notify_server(client, subscription.fail_payment())

    assert get_state(user) == ("max", "active", "2027-02-26T12:00:00Z")
    assert get_entitlement(user)["isInGracePeriod"]


def test_unpaid_grace_period_ends_in_expiry(user, client, subscription, clock):
    clock.set_time("2027-02-11 12:00")
    notify_server(client, subscription.fail_payment())

    clock.set_time("2027-02-26 12:00")

    assert get_entitlement(user)["tier"] == "free"


def test_late_payment_ends_the_grace_period(user, client, subscription, clock):
    clock.set_time("2027-02-11 12:00")
    notify_server(client, subscription.fail_payment())

    clock.set_time("2027-02-14 12:00")
    notify_server(client, subscription.renew_period())

    assert get_state(user) == ("max", "active", "2027-03-10T12:00:00Z")
    assert not get_entitlement(user)["isInGracePeriod"]


def test_refund_ends_the_subscription_at_once(user, client, subscription):
    notify_server(client, subscription.refund_period())

    assert get_state(user) == ("free", "expired", "2027-01-20T12:00:00Z")


def test_refund_ends_a_grace_period(user, client, subscription, clock):
    clock.set_time("2027-02-11 12:00")
    unpaid = subscription.fail_payment()

    notify_server(client, replace(unpaid.refund_period(), grace_expires_at=unpaid.grace_expires_at))

    assert get_entitlement(user)["tier"] == "free"


def test_downgrade_is_pending_until_renewal(user, client, subscription):
    notify_server(client, subscription.change_product(PRO_MONTHLY))

    entitlement = get_entitlement(user)
    assert (entitlement["tier"], entitlement["pendingProduct"]["tier"]) == ("max", "pro")


def test_ordering_the_current_product_undoes_a_downgrade(user, client, subscription, clock):
    downgraded = subscription.change_product(PRO_MONTHLY)
    send_receipt(user, downgraded.sign_receipt())
    late_notification = downgraded.sign_notification()
    clock.set_time("2027-01-21 12:00")

    send_receipt(user, downgraded.change_product(MAX_MONTHLY).sign_receipt())
    send_notification(client, late_notification)

    assert get_entitlement(user)["pendingProduct"] is None


def test_downgrade_applies_at_renewal(user, client, subscription, clock):
    clock.set_time("2027-02-10 12:00")

    notify_server(client, subscription.change_product(PRO_MONTHLY).renew_period())

    entitlement = get_entitlement(user)
    assert (entitlement["tier"], entitlement["pendingProduct"]) == ("pro", None)


def test_resubscription_discards_the_earlier_pending_downgrade(user, client, subscription, clock):
    notify_server(client, subscription.change_product(PRO_MONTHLY).cancel_renewal())
    clock.set_time("2027-02-20 12:00")
    receipt = subscription.start_period(MAX_MONTHLY, get_current_time()).sign_receipt()
    receipt.renewal_info = None

    assert send_receipt(user, receipt).json()["pendingProduct"] is None


def test_highest_of_two_subscriptions_applies(user, subscription):
    buy_product(user, PRO_MONTHLY)

    assert get_entitlement(user)["tier"] == "max"


def test_restore_on_a_new_phone_changes_nothing(user, subscription, consume_quota):
    consume_quota(user)
    expected_entitlement = get_entitlement(user)

    assert send_receipt(user, subscription.sign_receipt()).json() == expected_entitlement


def test_restore_after_account_deletion_moves_the_subscription(user, create_user, subscription):
    user.client.delete("/account").raise_for_status()
    new_user = create_user()

    send_receipt(new_user, subscription.cancel_renewal().sign_receipt())

    assert get_state(new_user) == ("max", "cancelled_active", PERIOD_END)


def test_renewal_reaches_the_account_that_restored(user, client, create_user, subscription, clock):
    user.client.delete("/account").raise_for_status()
    new_user = create_user()
    send_receipt(new_user, subscription.sign_receipt())

    clock.set_time("2027-02-10 12:00")
    notify_server(client, subscription.renew_period())

    assert get_entitlement(new_user)["tier"] == "max"


def test_paid_entitlement_lists_the_used_trials(user, consume_quota):
    consume_quota(user, "plan")
    buy_product(user, PRO_MONTHLY)

    consume_quota(user, "product_scan")

    assert get_entitlement(user)["usedTrials"] == ["plan"]
