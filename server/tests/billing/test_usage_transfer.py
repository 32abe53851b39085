from dataclasses import replace

import pytest
from sqlalchemy import select

from stipple.billing.models import RetainedUsage
from tests.billing.allowances import get_allowance, get_entitlement, get_remaining
from tests.billing.purchases import MAX_ANNUAL, MAX_MONTHLY, PRO_MONTHLY, buy_product, send_receipt


@pytest.fixture
def delete_and_restore(create_user):
    """Deletes the account, and returns a new one that restored `subscription`."""

    def replace_account(user, subscription):
        user.client.delete("/account").raise_for_status()
        new_user = create_user()
        send_receipt(new_user, subscription.sign_receipt()).raise_for_status()
        return new_user

    return replace_account


def test_restored_subscription_keeps_the_usage(user, consume_quota, delete_and_restore):
    subscription = buy_product(user, PRO_MONTHLY)
    consume_quota(user, "product_scan", 30)
    consume_quota(user, "plan", 4)

    new_user = delete_and_restore(user, subscription)

    assert (get_remaining(new_user, "product_scan"), get_remaining(new_user, "plan")) == (0, 6)


def test_usage_adds_up_over_several_deletions(user, consume_quota, delete_and_restore):
    subscription = buy_product(user, PRO_MONTHLY)

    for _ in range(3):
        consume_quota(user, count=2)
        user = delete_and_restore(user, subscription)

    assert get_remaining(user, "product_scan") == 24


def test_free_trials_do_not_follow_the_subscription(user, consume_quota, delete_and_restore):
    consume_quota(user)

    new_user = delete_and_restore(user, buy_product(user, PRO_MONTHLY))

    assert get_entitlement(new_user)["usedTrials"] == []
    assert get_remaining(new_user, "product_scan") == 30


def test_restored_upgrade_keeps_the_reset_day(user, clock, delete_and_restore):
    subscription = buy_product(user, PRO_MONTHLY)
    clock.set_time("2027-01-20 12:00")
    upgraded = subscription.change_product(MAX_MONTHLY)
    send_receipt(user, upgraded.sign_receipt())

    new_user = delete_and_restore(user, upgraded)

    assert get_allowance(new_user, "plan")["resetsAt"] == "2027-02-10T12:00:00Z"


def test_usage_follows_an_upgrade_bought_by_another_account(user, create_user, consume_quota):
    subscription = buy_product(user, PRO_MONTHLY)
    consume_quota(user, count=12)
    new_user = create_user()
    upgraded = replace(subscription, buyer_id=new_user.id).change_product(MAX_MONTHLY)

    send_receipt(new_user, upgraded.sign_receipt())

    assert get_remaining(new_user, "product_scan") == 48


def test_restore_in_a_later_month_has_the_full_allowance(user, create_user, consume_quota, clock):
    subscription = buy_product(user, MAX_ANNUAL)
    consume_quota(user, count=12)
    user.client.delete("/account")
    clock.set_time("2027-02-10 12:00")
    new_user = create_user()

    send_receipt(new_user, subscription.sign_receipt())

    assert get_remaining(new_user, "product_scan") == 60


@pytest.mark.parametrize(
    ("utc_time", "expected_count"), [("2027-02-10 11:59", 1), ("2027-02-10 12:00", 0)]
)
def test_retained_usage_is_deleted_when_its_month_ends(
    user, clock, runtime, session_factory, utc_time, expected_count
):
    buy_product(user, MAX_ANNUAL)
    user.client.delete("/account")
    clock.set_time(utc_time)

    runtime.scheduler.run_tasks()

    with session_factory() as session:
        assert len(session.scalars(select(RetainedUsage)).all()) == expected_count


def test_subscription_that_returns_to_an_account_counts_its_usage_once(
    user, create_user, consume_quota
):
    subscription = buy_product(user, MAX_MONTHLY)
    consume_quota(user, count=12)

    for buyer in (create_user(), user):
        send_receipt(buyer, replace(subscription, buyer_id=buyer.id).sign_receipt())

    assert get_remaining(user, "product_scan") == 48


def test_receipt_of_an_earlier_period_does_not_erase_the_usage(
    user, create_user, consume_quota, clock, delete_and_restore
):
    subscription = buy_product(user, PRO_MONTHLY)
    earlier_receipt = subscription.sign_receipt()
    clock.set_time("2027-02-10 12:00")
    renewed = subscription.renew_period()
    send_receipt(user, renewed.sign_receipt()).raise_for_status()
    consume_quota(user, count=12)
    user.client.delete("/account").raise_for_status()
    second_user = create_user()
    send_receipt(second_user, earlier_receipt)

    third_user = delete_and_restore(second_user, renewed)

    assert get_remaining(third_user, "product_scan") == 18
