from dataclasses import replace

import pytest

from dev.billing.certificates import CertificateChain
from dev.billing.store import CERTIFICATE_CHAIN, StoreSubscription
from stipple.core.clock import get_current_time
from tests.billing.allowances import get_entitlement
from tests.billing.purchases import (
    MAX_ANNUAL,
    MAX_MONTHLY,
    PRO_MONTHLY,
    buy_product,
    get_error,
    notify_server,
    send_receipt,
)

INVALID = (422, "receipt_invalid")
EXPIRED = (422, "receipt_expired")
OTHER_ACCOUNT = (409, "receipt_of_another_account")


@pytest.fixture
def subscription(user):
    """A purchase that the server has not seen yet."""
    return StoreSubscription.buy_product(user.id, PRO_MONTHLY)


def send_transaction(user, signed_transaction):
    body = {"store": "app_store", "receipt": signed_transaction}
    return user.client.post("/purchases", json=body)


def test_receipt_from_another_certificate_chain_is_refused(user, subscription):
    forged = CertificateChain().sign_payload(subscription.build_transaction())

    assert get_error(send_transaction(user, forged)) == INVALID


def test_receipt_with_an_edited_payload_is_refused(user, subscription):
    header, _, signature = subscription.sign_receipt().receipt.split(".")
    _, payload, _ = replace(subscription, product=MAX_ANNUAL).sign_receipt().receipt.split(".")

    assert get_error(send_transaction(user, f"{header}.{payload}.{signature}")) == INVALID


def test_receipt_without_a_signature_is_refused(user, subscription):
    header, payload, _ = subscription.sign_receipt().receipt.split(".")

    assert get_error(send_transaction(user, f"{header}.{payload}.")) == INVALID


def test_malformed_receipt_is_refused(user):
    assert get_error(send_transaction(user, "max")) == INVALID


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"bundleId": "com.example.other"}, id="another app"),
        pytest.param({"environment": "Xcode"}, id="another environment"),
        pytest.param({"productId": "stipple.ultra.monthly"}, id="unknown product"),
        pytest.param({"expiresDate": None}, id="not a subscription"),
    ],
)
def test_signed_receipt_with_an_invalid_field_is_refused(user, subscription, overrides):
    receipt = CERTIFICATE_CHAIN.sign_payload(subscription.build_transaction() | overrides)

    assert get_error(send_transaction(user, receipt)) == INVALID


def test_renewal_info_of_another_subscription_is_refused(user, subscription):
    receipt = subscription.sign_receipt()
    receipt.renewal_info = replace(subscription, id="other").sign_receipt().renewal_info

    assert get_error(send_receipt(user, receipt)) == INVALID


def test_receipt_without_renewal_info_is_accepted(user, subscription):
    entitlement = send_transaction(user, subscription.sign_receipt().receipt).json()

    assert (entitlement["tier"], entitlement["status"]) == ("pro", "active")


def test_tier_in_the_request_is_ignored(user, subscription):
    body = subscription.sign_receipt().model_dump(by_alias=True) | {"tier": "max"}

    assert user.client.post("/purchases", json=body).json()["tier"] == "pro"


def test_expired_receipt_is_refused(user, subscription, clock):
    receipt = subscription.sign_receipt()

    clock.set_time("2027-02-10 12:00")

    assert get_error(send_receipt(user, receipt)) == EXPIRED
    assert get_entitlement(user)["tier"] == "free"


def test_receipt_replaced_by_an_upgrade_is_refused(user, subscription):
    transaction = subscription.build_transaction() | {"isUpgraded": True}

    assert get_error(send_transaction(user, CERTIFICATE_CHAIN.sign_payload(transaction))) == EXPIRED


def test_refunded_receipt_from_the_app_ends_the_subscription(user, clock):
    subscription = buy_product(user, MAX_ANNUAL)

    clock.set_time("2027-01-11 12:00")
    send_receipt(user, subscription.refund_period().sign_receipt())

    assert get_entitlement(user)["tier"] == "free"


def test_replay_after_a_refund_is_refused(user, client, clock):
    subscription = buy_product(user, MAX_ANNUAL)
    original_receipt = subscription.sign_receipt()
    clock.set_time("2027-01-11 12:00")
    notify_server(client, subscription.refund_period())

    assert get_error(send_receipt(user, original_receipt)) == EXPIRED


def test_replay_after_a_refund_and_account_deletion_is_refused(user, client, create_user, clock):
    subscription = buy_product(user, MAX_ANNUAL)
    original_receipt = subscription.sign_receipt()
    clock.set_time("2027-01-11 12:00")
    notify_server(client, subscription.refund_period())
    user.client.delete("/account").raise_for_status()

    assert get_error(send_receipt(create_user(), original_receipt)) == EXPIRED


def test_replay_after_an_upgrade_and_account_deletion_is_refused(user, client, create_user, clock):
    subscription = buy_product(user, PRO_MONTHLY)
    original_receipt = subscription.sign_receipt()
    clock.set_time("2027-01-11 12:00")
    notify_server(client, subscription.change_product(MAX_MONTHLY))
    user.client.delete("/account").raise_for_status()

    assert get_error(send_receipt(create_user(), original_receipt)) == EXPIRED


def test_receipt_of_a_downgrade_is_accepted_after_a_higher_tier(user, client, clock):
    subscription = buy_product(user, MAX_MONTHLY).change_product(PRO_MONTHLY)
    notify_server(client, subscription)
    clock.set_time("2027-02-10 12:00")

    assert send_receipt(user, subscription.renew_period().sign_receipt()).json()["tier"] == "pro"


def test_replay_of_an_earlier_period_does_not_undo_a_downgrade(user, client, clock):
    subscription = buy_product(user, MAX_MONTHLY)
    clock.set_time("2027-02-11 12:00")
    notify_server(client, subscription.change_product(PRO_MONTHLY).renew_period())

    assert send_receipt(user, subscription.sign_receipt()).json()["tier"] == "pro"


def test_replay_by_another_user_is_refused(user, create_user):
    receipt = buy_product(user, MAX_ANNUAL).sign_receipt()

    assert get_error(send_receipt(create_user(), receipt)) == OTHER_ACCOUNT


def test_expired_receipt_of_another_user_is_refused_as_expired(user, create_user, clock):
    receipt = buy_product(user, PRO_MONTHLY).sign_receipt()
    clock.set_time("2027-02-10 12:00")

    assert get_error(send_receipt(create_user(), receipt)) == EXPIRED


def test_unrecorded_receipt_of_another_user_is_refused(create_user, subscription):
    assert get_error(send_receipt(create_user(), subscription.sign_receipt())) == OTHER_ACCOUNT


def test_resubscription_belongs_to_the_account_that_paid(user, create_user, clock):
    subscription = buy_product(user, PRO_MONTHLY)
    clock.set_time("2027-02-20 12:00")
    other_user = create_user()
    resubscription = subscription.start_period(PRO_MONTHLY, get_current_time())

    send_receipt(other_user, replace(resubscription, buyer_id=other_user.id).sign_receipt())

    assert (get_entitlement(user)["tier"], get_entitlement(other_user)["tier"]) == ("free", "pro")


def test_receipt_for_an_unconfigured_store_is_refused(user):
    response = user.client.post("/purchases", json={"store": "play_store", "receipt": "token"})

    assert get_error(response) == INVALID
