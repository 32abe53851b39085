"""A process that makes concurrent reservations and prints how many were granted."""

import sys
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID, uuid4

import time_machine

import stipple.accounts.models  # noqa: F401  Defines the table that reservations refer to.
from stipple.billing.errors import QuotaExceededError
from stipple.billing.quota import reserve_quota
from stipple.billing.tiers import Resource
from stipple.core.database import create_database_engine, create_session_factory

THREAD_COUNT = 10


def main():
    database_url, user_id, current_time, reservation_count = sys.argv[1:]
    session_factory = create_session_factory(create_database_engine(database_url))

    def try_reservation(_):
        try:
            with session_factory.begin() as session:
                reserve_quota(session, UUID(user_id), Resource.PRODUCT_SCAN, uuid4())
        except QuotaExceededError:
            return False
        return True

    with time_machine.travel(current_time), ThreadPoolExecutor(THREAD_COUNT) as pool:
        # The parent closes stdin once every worker is ready, so that they start together.
        print("ready", flush=True)
        sys.stdin.read()
        print(sum(pool.map(try_reservation, range(int(reservation_count)))))


if __name__ == "__main__":
    main()
