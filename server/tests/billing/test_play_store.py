import pytest

from stipple.billing.dependencies import BillingServices
from stipple.billing.settings import BillingSettings
from stipple.billing.wiring import create_play_store_client
from tests.billing.allowances import get_entitlement, get_remaining
from tests.billing.mock_play_store import MockPlayStore, build_line_item, write_service_account
from tests.billing.purchases import LEGAL_URLS, MAX_MONTHLY, PRO_MONTHLY, get_error
from tests.research.mock_servers import LOOPBACK_ADDRESS, serve_on_loopback

TOKEN = "purchase.token-1"


@pytest.fixture
def play_store():
    return MockPlayStore()


@pytest.fixture
def billing_services(play_store, tmp_path):
    with serve_on_loopback(play_store) as port:
        url = f"http://{LOOPBACK_ADDRESS}:{port}"
        account_path = tmp_path / "service_account.json"
        write_service_account(account_path, f"{url}/token")
        settings = BillingSettings(
            _env_file=None, play_service_account_path=account_path, **LEGAL_URLS
        )
        yield BillingServices(play_store=create_play_store_client(settings, url))


@pytest.fixture
def buyer(user, play_store):
    """A user whose Max purchase the server has not seen yet."""
    play_store.add_subscription(TOKEN, user, MAX_MONTHLY)
    return user


@pytest.fixture
def subscriber(buyer):
    send_token(buyer).raise_for_status()
    return buyer


@pytest.fixture
def run_poller_at(runtime, clock):
    def run_scheduler(utc_time):
        clock.set_time(utc_time)
        runtime.scheduler.run_tasks()

    return run_scheduler


def send_token(user, purchase_token=TOKEN):
    return user.client.post("/purchases", json={"store": "play_store", "receipt": purchase_token})


@pytest.mark.parametrize(
    ("state", "expected"),
    [
        ("ACTIVE", ("max", "active", False)),
        ("CANCELED", ("max", "cancelled_active", False)),
        ("IN_GRACE_PERIOD", ("max", "active", True)),
    ],
)
def test_paid_state_grants_the_tier(buyer, play_store, state, expected):
    play_store.set_state(TOKEN, state)

    entitlement = send_token(buyer).json()

    assert (entitlement["tier"], entitlement["status"], entitlement["isInGracePeriod"]) == expected


@pytest.mark.parametrize("state", ["EXPIRED", "ON_HOLD", "PAUSED", "PENDING"])
def test_unpaid_state_is_refused(buyer, play_store, state):
    play_store.set_state(TOKEN, state)

    assert get_error(send_token(buyer)) == (422, "receipt_expired")


def test_token_that_google_does_not_know_for_this_app_is_refused(buyer):
    assert get_error(send_token(buyer, "forged")) == (422, "receipt_invalid")


def test_token_with_path_characters_is_refused(buyer):
    assert get_error(send_token(buyer, f"../{TOKEN}")) == (422, "invalid_request")


def test_license_tester_purchase_is_refused_by_default(user, play_store):
    play_store.add_subscription(TOKEN, user, MAX_MONTHLY, testPurchase={})

    assert get_error(send_token(user)) == (422, "receipt_invalid")


def test_token_of_another_user_is_refused(buyer, create_user):
    assert get_error(send_token(create_user())) == (409, "receipt_of_another_account")


def test_token_is_restored_after_account_deletion(subscriber, create_user):
    subscriber.client.delete("/account").raise_for_status()

    assert send_token(create_user()).json()["tier"] == "max"


def test_google_outage_is_retryable(buyer, play_store):
    play_store.failing_methods = {"GET"}

    assert get_error(send_token(buyer)) == (503, "store_unavailable")


def test_recorded_purchase_is_acknowledged(subscriber, play_store):
    assert play_store.is_acknowledged(TOKEN)


def test_failed_acknowledgement_is_retried(buyer, play_store, run_poller_at):
    play_store.failing_methods = {"POST"}
    send_token(buyer).raise_for_status()
    play_store.failing_methods = set()

    run_poller_at("2027-01-11 00:00")

    assert play_store.is_acknowledged(TOKEN)


def test_renewal_is_found_at_expiry(subscriber, play_store, run_poller_at):
    run_poller_at("2027-02-10 11:00")
    play_store.set_state(TOKEN, "ACTIVE", "2027-03-10T12:00:00Z")

    run_poller_at("2027-02-10 12:00")

    assert get_entitlement(subscriber)["activeUntil"] == "2027-03-10T12:00:00Z"


def test_refund_is_found_within_12_hours(subscriber, play_store, run_poller_at):
    play_store.set_state(TOKEN, "EXPIRED")

    run_poller_at("2027-01-11 00:00")

    assert get_entitlement(subscriber)["tier"] == "free"


def test_recovery_from_account_hold_is_found(subscriber, play_store, run_poller_at):
    play_store.set_state(TOKEN, "ON_HOLD")
    run_poller_at("2027-02-12 12:00")
    play_store.set_state(TOKEN, "ACTIVE", "2027-03-12T12:00:00Z")

    run_poller_at("2027-02-13 00:00")

    assert get_entitlement(subscriber)["tier"] == "max"


def test_failed_poll_is_retried(subscriber, play_store, run_poller_at):
    play_store.set_state(TOKEN, "ACTIVE", "2027-03-10T12:00:00Z")
    play_store.failing_methods = {"GET"}
    run_poller_at("2027-02-10 12:00")
    play_store.failing_methods = set()

    run_poller_at("2027-02-10 12:05")

    assert get_entitlement(subscriber)["tier"] == "max"


def test_expired_subscription_is_not_polled_again(subscriber, play_store, run_poller_at):
    play_store.set_state(TOKEN, "EXPIRED")
    run_poller_at("2027-02-10 12:00")
    expected_query_count = play_store.query_count

    run_poller_at("2027-02-20 12:00")

    assert play_store.query_count == expected_query_count


def test_upgrade_with_a_linked_token_keeps_usage(user, play_store, consume_quota, clock):
    play_store.add_subscription(TOKEN, user, PRO_MONTHLY)
    send_token(user)
    consume_quota(user, count=12)
    clock.set_time("2027-01-20 12:00")
    play_store.add_subscription("upgrade", user, MAX_MONTHLY, linkedPurchaseToken=TOKEN)

    send_token(user, "upgrade")

    assert get_remaining(user, "product_scan") == 48


@pytest.mark.parametrize("is_account_deleted", [False, True])
def test_usage_follows_a_linked_token_to_another_account(
    user, create_user, play_store, consume_quota, is_account_deleted
):
    play_store.add_subscription(TOKEN, user, PRO_MONTHLY)
    send_token(user)
    consume_quota(user, count=12)
    if is_account_deleted:
        user.client.delete("/account")
    new_user = create_user()
    play_store.add_subscription("upgrade", new_user, MAX_MONTHLY, linkedPurchaseToken=TOKEN)

    send_token(new_user, "upgrade")

    assert get_remaining(new_user, "product_scan") == 48


def test_linked_token_ends_the_replaced_purchase(subscriber, play_store):
    play_store.add_subscription("change", subscriber, PRO_MONTHLY, linkedPurchaseToken=TOKEN)

    assert send_token(subscriber, "change").json()["tier"] == "pro"


@pytest.fixture
def deferred_downgrade(subscriber, play_store):
    line_items = [
        build_line_item(MAX_MONTHLY) | {"deferredItemReplacement": {"productId": PRO_MONTHLY.id}},
        build_line_item(PRO_MONTHLY, expiry_time=None),
    ]
    play_store.add_subscription(
        "downgrade", subscriber, PRO_MONTHLY, linkedPurchaseToken=TOKEN, lineItems=line_items
    )
    send_token(subscriber, "downgrade").raise_for_status()


def test_deferred_downgrade_is_pending_until_renewal(subscriber, deferred_downgrade):
    entitlement = get_entitlement(subscriber)

    assert (entitlement["tier"], entitlement["pendingProduct"]["tier"]) == ("max", "pro")


def test_ordering_the_current_product_undoes_a_deferred_downgrade(
    subscriber, deferred_downgrade, play_store, consume_quota, clock
):
    consume_quota(subscriber, count=12)
    clock.set_time("2027-01-20 12:00")
    play_store.add_subscription("undo", subscriber, MAX_MONTHLY, linkedPurchaseToken="downgrade")

    entitlement = send_token(subscriber, "undo").json()

    assert (entitlement["pendingProduct"], get_remaining(subscriber, "product_scan")) == (None, 48)


def test_deferred_downgrade_applies_at_renewal(
    subscriber, deferred_downgrade, play_store, run_poller_at
):
    play_store.set_state("downgrade", "ACTIVE", "2027-03-10T12:00:00Z")

    run_poller_at("2027-02-10 12:00")

    assert get_entitlement(subscriber)["tier"] == "pro"
