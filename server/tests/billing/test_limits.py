import pytest

from tests.billing.allowances import get_entitlement


@pytest.mark.parametrize(
    ("resource", "expected_limits"),
    [
        ("scan", {"free": (1, "day"), "pro": (None, None), "max": (None, None)}),
        ("product_scan", {"free": (1, "lifetime"), "pro": (30, "month"), "max": (60, "month")}),
        ("plan", {"free": (1, "lifetime"), "pro": (10, "month"), "max": (20, "month")}),
        ("shelf_item", {"free": (1, None), "pro": (None, None), "max": (None, None)}),
        ("deep_research", {"free": (0, None), "pro": (0, None), "max": (None, None)}),
    ],
)
def test_api_serves_the_limit_of_every_tier(user, resource, expected_limits):
    limits = {
        row["tier"]: (row["limit"], row["window"])
        for row in get_entitlement(user)["limits"]
        if row["resource"] == resource
    }

    assert limits == expected_limits


def test_new_user_is_on_free(user):
    entitlement = get_entitlement(user)

    assert (entitlement["tier"], entitlement["period"]) == ("free", "none")
    assert entitlement["activeUntil"] is None


def test_entitlement_requires_a_session(client):
    assert client.get("/entitlement").status_code == 401


def test_unknown_time_zone_is_refused(user):
    assert user.client.get("/entitlement", headers={"Time-Zone": "Mars/Base"}).status_code == 422


def test_storefront_lists_only_configured_stores(client):
    assert client.get("/storefront").json()["stores"] == ["app_store"]
