from datetime import UTC, date, datetime, time, timedelta

from hypothesis import given
from hypothesis import strategies as st

from stipple.billing.periods import compute_allowance_month
from tests.billing.allowances import get_allowance, get_remaining
from tests.billing.purchases import (
    MAX_ANNUAL,
    MAX_MONTHLY,
    PRO_MONTHLY,
    buy_product,
    notify_server,
    send_receipt,
)


def get_reset_time(user):
    return get_allowance(user, "product_scan")["resetsAt"]


def test_purchase_on_31_january_resets_on_28_february(user, clock):
    clock.set_time("2027-01-31 09:00")

    buy_product(user, MAX_MONTHLY)

    assert get_reset_time(user) == "2027-02-28T09:00:00Z"


def test_purchase_on_31_january_returns_to_the_31st_in_march(user, client, clock):
    clock.set_time("2027-01-31 09:00")
    subscription = buy_product(user, MAX_MONTHLY)

    clock.set_time("2027-02-28 09:00")
    notify_server(client, subscription.renew_period())

    assert get_reset_time(user) == "2027-03-31T09:00:00Z"


def test_annual_plan_keeps_usage_until_the_monthly_reset(user, consume_quota, clock):
    buy_product(user, MAX_ANNUAL)
    consume_quota(user, count=5)

    clock.set_time("2027-02-10 11:59:59")

    assert get_remaining(user, "product_scan") == 55


def test_annual_plan_resets_monthly_without_rollover(user, consume_quota, clock):
    buy_product(user, MAX_ANNUAL)
    consume_quota(user, count=5)

    clock.set_time("2027-02-10 12:00")

    assert get_remaining(user, "product_scan") == 60


def test_early_renewal_does_not_reset_early(user, client, consume_quota, clock):
    subscription = buy_product(user, MAX_MONTHLY)
    consume_quota(user, count=5)

    clock.set_time("2027-02-10 04:00")
    notify_server(client, subscription.renew_period())

    assert get_remaining(user, "product_scan") == 55


def test_pro_to_max_applies_at_once_and_keeps_usage(user, consume_quota, clock):
    subscription = buy_product(user, PRO_MONTHLY)
    consume_quota(user, count=12)

    clock.set_time("2027-01-25 12:00")
    send_receipt(user, subscription.change_product(MAX_MONTHLY).sign_receipt())

    assert get_remaining(user, "product_scan") == 48
    assert get_reset_time(user) == "2027-02-10T12:00:00Z"


def test_last_month_of_a_cancelled_plan_has_no_reset(user, client):
    notify_server(client, buy_product(user, MAX_MONTHLY).cancel_renewal())

    assert get_reset_time(user) is None


def test_purchase_after_a_lapse_starts_a_new_month(user, clock):
    buy_product(user, PRO_MONTHLY)

    clock.set_time("2027-02-20 08:00")
    buy_product(user, PRO_MONTHLY)

    assert get_reset_time(user) == "2027-03-20T08:00:00Z"


@given(st.dates(date(2024, 1, 1), date(2032, 1, 1)), st.timedeltas(timedelta(0), timedelta(1500)))
def test_allowance_month_contains_the_current_time(purchase_date, elapsed):
    anchor = datetime.combine(purchase_date, time(9), UTC)

    month = compute_allowance_month(anchor, anchor + elapsed)

    assert month.starts_at <= anchor + elapsed < month.ends_at
