from uuid import uuid4

import pytest


@pytest.fixture
def owned_ids(user, complete_scan):
    """Creates one of each resource for `user`. Returns their ids by path parameter name."""
    report = user.client.post("/product-reports", data={"ingredientsText": "Aqua, Glycerin"})
    plan = user.client.post("/plans", json={"kind": "full", "slots": "both", "budget": 50})
    return {
        "scan_id": complete_scan(user)["id"],
        "report_id": report.json()["id"],
        "plan_id": plan.json().get("id"),
        "idempotency_key": str(uuid4()),
    }


@pytest.fixture
def user(create_user):
    return create_user("max")
