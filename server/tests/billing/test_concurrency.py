import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from subprocess import PIPE, Popen
from uuid import uuid4

from dev.billing.store import StoreSubscription
from stipple.core.clock import get_current_time
from stipple.core.settings import SERVER_DIRECTORY
from tests.billing.purchases import MAX_MONTHLY, send_receipt


def reserve_from_processes(database_url, user, *, process_count, reservations_per_process):
    """Return the number of granted reservations."""
    arguments = [database_url, user.id, get_current_time().isoformat(), reservations_per_process]
    command = [sys.executable, "-m", "tests.billing.reservation_worker", *map(str, arguments)]
    with ExitStack() as stack:
        workers = [
            stack.enter_context(Popen(command, cwd=SERVER_DIRECTORY, stdin=PIPE, stdout=PIPE))
            for _ in range(process_count)
        ]
        for worker in workers:
            worker.stdout.readline()
        for worker in workers:
            worker.stdin.close()
        return sum(int(worker.stdout.read()) for worker in workers)


def test_80_reservations_from_two_processes_grant_exactly_60(create_user, database_url):
    user = create_user("max")

    granted_count = reserve_from_processes(
        database_url, user, process_count=2, reservations_per_process=40
    )

    assert granted_count == 60


def test_ten_concurrent_free_scans_give_one_ready_report(user, upload_scan):
    with ThreadPoolExecutor(10) as pool:
        statuses = list(pool.map(lambda _: upload_scan(user).status_code, range(10)))

    scans = user.client.get("/scans").json()["items"]
    assert [scan["status"] for scan in scans] == ["ready"]
    assert statuses.count(402) + statuses.count(409) == 9


def test_concurrent_restores_give_a_purchase_to_one_account(create_user):
    users = [create_user() for _ in range(5)]
    deleted_user_id = uuid4()
    receipt = StoreSubscription.buy_product(deleted_user_id, MAX_MONTHLY).sign_receipt()

    with ThreadPoolExecutor(len(users)) as pool:
        statuses = pool.map(lambda user: send_receipt(user, receipt).status_code, users)

    assert sorted(statuses) == [200, 409, 409, 409, 409]
