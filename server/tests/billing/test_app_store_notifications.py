from uuid import uuid4

from dev.billing.certificates import CertificateChain
from dev.billing.store import CERTIFICATE_CHAIN, StoreSubscription
from tests.billing.allowances import get_entitlement
from tests.billing.purchases import (
    MAX_MONTHLY,
    PRO_MONTHLY,
    buy_product,
    get_error,
    notify_server,
    send_notification,
    send_receipt,
)


def test_notification_grants_a_purchase_that_the_app_never_sent(user, client):
    notify_server(client, StoreSubscription.buy_product(user.id, MAX_MONTHLY))

    assert get_entitlement(user)["tier"] == "max"


def test_forged_notification_is_refused(user, client):
    notification = StoreSubscription.buy_product(user.id, MAX_MONTHLY).build_notification()

    response = send_notification(client, CertificateChain().sign_payload(notification))

    assert get_error(response) == (422, "receipt_invalid")


def test_notification_for_a_deleted_account_is_acknowledged(client):
    subscription = StoreSubscription.buy_product(uuid4(), MAX_MONTHLY)

    assert send_notification(client, subscription.sign_notification()).status_code == 204


def test_notification_without_a_transaction_is_acknowledged(client):
    notification = StoreSubscription.buy_product(uuid4(), MAX_MONTHLY).build_notification()
    del notification["data"]["signedTransactionInfo"]

    response = send_notification(client, CERTIFICATE_CHAIN.sign_payload(notification))

    assert response.status_code == 204


def test_repeated_notification_is_ignored(user, client):
    subscription = buy_product(user, MAX_MONTHLY)
    cancellation = subscription.cancel_renewal().sign_notification()
    send_notification(client, cancellation)
    notify_server(client, subscription.resume_renewal())

    send_notification(client, cancellation).raise_for_status()

    assert get_entitlement(user)["status"] == "active"


def test_late_notification_does_not_overwrite_a_newer_one(user, client, clock):
    subscription = StoreSubscription.buy_product(user.id, MAX_MONTHLY)
    late_notification = subscription.sign_notification()
    clock.set_time("2027-01-11 12:00")
    notify_server(client, subscription.refund_period())

    send_notification(client, late_notification).raise_for_status()

    assert get_entitlement(user)["tier"] == "free"


def test_late_cancellation_applies_after_a_receipt_without_renewal_info(user, client, clock):
    subscription = buy_product(user, MAX_MONTHLY)
    clock.set_time("2027-01-11 12:00")
    late_cancellation = subscription.cancel_renewal().sign_notification()
    clock.set_time("2027-01-12 12:00")
    send_receipt(user, subscription.sign_receipt().model_copy(update={"renewal_info": None}))

    send_notification(client, late_cancellation)

    assert get_entitlement(user)["status"] == "cancelled_active"


def test_refund_of_an_earlier_period_keeps_the_current_one(user, client, clock):
    first_period = buy_product(user, MAX_MONTHLY)
    clock.set_time("2027-02-10 12:00")
    notify_server(client, first_period.renew_period())

    clock.set_time("2027-02-12 12:00")
    notify_server(client, first_period.refund_period())

    assert get_entitlement(user)["tier"] == "max"


def test_reversed_refund_restores_the_tier(user, client, clock):
    subscription = buy_product(user, MAX_MONTHLY)
    notify_server(client, subscription.refund_period())

    clock.set_time("2027-01-12 12:00")
    notify_server(client, subscription)

    assert send_receipt(user, subscription.sign_receipt()).json()["tier"] == "max"


def test_upgrade_applies_after_an_early_renewal(user, client, clock):
    subscription = buy_product(user, PRO_MONTHLY)
    clock.set_time("2027-02-10 04:00")
    notify_server(client, subscription.renew_period())

    clock.set_time("2027-02-10 06:00")
    notify_server(client, subscription.change_product(MAX_MONTHLY))

    assert get_entitlement(user)["tier"] == "max"
