from datetime import UTC, datetime
from uuid import uuid4

import pytest

from stipple.billing.quota import commit_quota, reserve_quota
from stipple.billing.tiers import Resource


class Clock:
    def __init__(self, time_machine):
        self._time_machine = time_machine

    def set_time(self, utc_time):
        self._time_machine.move_to(datetime.fromisoformat(utc_time).replace(tzinfo=UTC), tick=False)


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Every billing test starts at noon on 10 January 2027."""
    clock = Clock(time_machine)
    clock.set_time("2027-01-10 12:00")
    return clock


@pytest.fixture
def user(create_user):
    return create_user("free")


@pytest.fixture
def reserve_unit(session_factory):
    def create_reservation(user, resource="product_scan"):
        reservation_id = uuid4()
        with session_factory.begin() as session:
            reserve_quota(session, user.id, Resource(resource), reservation_id)
        return reservation_id

    return create_reservation


@pytest.fixture
def consume_quota(session_factory, reserve_unit):
    def commit_reservations(user, resource="product_scan", count=1):
        for _ in range(count):
            reservation_id = reserve_unit(user, resource)
            with session_factory.begin() as session:
                commit_quota(session, reservation_id)

    return commit_reservations
