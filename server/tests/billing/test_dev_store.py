import pytest

from tests.billing.allowances import get_entitlement


def test_order_grants_nothing_until_its_receipt_is_recorded(user):
    receipt = user.client.post("/dev/store/orders", json={"productId": "stipple.max.annual"}).json()

    assert get_entitlement(user)["tier"] == "free"
    assert user.client.post("/purchases", json=receipt).json()["tier"] == "max"


@pytest.mark.parametrize(
    ("event", "expected_status"),
    [
        ("cancel", "cancelled_active"),
        ("renew", "active"),
        ("fail_payment", "active"),
        ("expire", "expired"),
        ("refund", "expired"),
    ],
)
def test_event_changes_a_seeded_subscription(create_user, event, expected_status):
    user = create_user("max")

    user.client.post("/dev/store/events", json={"event": event}).raise_for_status()

    assert get_entitlement(user)["status"] == expected_status


def test_login_changes_the_tier_of_an_existing_account(client):
    for tier in ["pro", "pro", "max", "free", "max"]:
        session = client.post("/dev/sessions", json={"email": "a@example.com", "tier": tier}).json()
        headers = {"Authorization": f"Bearer {session['token']}"}

        assert client.get("/entitlement", headers=headers).json()["tier"] == tier
