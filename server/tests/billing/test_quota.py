from uuid import uuid4

import pytest
from sqlalchemy import func, select

from stipple.billing.errors import QuotaExceededError
from stipple.billing.models import QuotaReservation
from stipple.billing.quota import commit_quota, release_quota, require_deep_research, reserve_quota
from stipple.billing.tiers import Resource
from tests.billing.allowances import get_remaining
from tests.billing.purchases import MAX_MONTHLY, buy_product


def test_max_has_59_of_60_after_one_product_scan(create_user, consume_quota):
    user = create_user("max")

    consume_quota(user, "product_scan")

    assert get_remaining(user, "product_scan") == 59


def test_product_scans_and_plans_are_counted_separately(create_user, consume_quota):
    user = create_user("max")

    consume_quota(user, "product_scan")

    assert get_remaining(user, "plan") == 20


def test_users_are_counted_separately(create_user, consume_quota):
    user, other_user = create_user("max"), create_user("max")

    consume_quota(other_user)

    assert get_remaining(user, "product_scan") == 60


@pytest.mark.parametrize(
    ("tier", "resource", "limit", "expected_upgrade_tier"),
    [
        ("free", "product_scan", 1, "pro"),
        ("free", "plan", 1, "pro"),
        ("pro", "product_scan", 30, "max"),
        ("pro", "plan", 10, "max"),
        ("max", "product_scan", 60, None),
        ("max", "plan", 20, None),
    ],
)
def test_reservation_past_the_limit_names_the_tier_that_lifts_it(
    create_user, consume_quota, tier, resource, limit, expected_upgrade_tier
):
    user = create_user(tier)
    consume_quota(user, resource, limit)

    with pytest.raises(QuotaExceededError) as error:
        consume_quota(user, resource)

    assert error.value.allowance.upgrade_tier == expected_upgrade_tier


def test_402_carries_limit_remainder_reset_time_and_upgrade_tier(create_user, consume_quota):
    user = create_user("pro")
    consume_quota(user, "product_scan", 30)

    response = user.client.post("/product-reports", data={"ingredientsText": "Aqua, Glycerin"})

    assert response.status_code == 402
    assert response.json() == {
        "code": "quota_exceeded",
        "message": "The product_scan limit of 30 is reached.",
        "resource": "product_scan",
        "limit": 30,
        "remaining": 0,
        "window": "month",
        "resetsAt": "2027-02-10T12:00:00Z",
        "upgradeTier": "max",
    }


def test_pending_reservation_counts(user, reserve_unit):
    reserve_unit(user)

    assert get_remaining(user, "product_scan") == 0


def test_release_returns_a_pending_reservation(user, reserve_unit, session_factory):
    reservation_id = reserve_unit(user)

    with session_factory.begin() as session:
        release_quota(session, reservation_id)

    assert get_remaining(user, "product_scan") == 1


def test_release_does_not_refund_a_committed_reservation(user, reserve_unit, session_factory):
    reservation_id = reserve_unit(user)

    with session_factory.begin() as session:
        commit_quota(session, reservation_id)
        release_quota(session, reservation_id)

    assert get_remaining(user, "product_scan") == 0


def test_rollback_discards_the_reservation(user, session_factory):
    with session_factory() as session:
        reserve_quota(session, user.id, Resource.PLAN, uuid4())
        session.rollback()

    assert get_remaining(user, "plan") == 1


def test_free_trial_never_resets(user, consume_quota, clock):
    consume_quota(user, "product_scan")

    clock.set_time("2027-03-01 12:00")
    consume_quota(user, "plan")

    assert get_remaining(user, "product_scan") == 0


def test_free_trial_does_not_count_against_a_paid_month(user, consume_quota):
    consume_quota(user)

    buy_product(user, MAX_MONTHLY)

    assert get_remaining(user, "product_scan") == 60


def test_reservations_of_past_months_are_deleted(
    create_user, consume_quota, clock, session_factory
):
    user = create_user("max")
    consume_quota(user, count=3)

    clock.set_time("2027-03-01 12:00")
    consume_quota(user)

    with session_factory() as session:
        assert session.scalar(select(func.count(QuotaReservation.id))) == 1


@pytest.mark.parametrize("tier", ["free", "pro"])
def test_deep_research_below_max_names_max(create_user, session_factory, tier):
    user = create_user(tier)

    with session_factory() as session, pytest.raises(QuotaExceededError) as error:
        require_deep_research(session, user.id)

    assert error.value.allowance.upgrade_tier == "max"


def test_deep_research_is_unlimited_on_max(create_user):
    assert get_remaining(create_user("max"), "deep_research") is None
