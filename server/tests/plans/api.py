"""Calls to the plan routes."""

from tests.products.api import build_headers

DEFAULT_REQUEST = {"kind": "full", "slots": "both", "budget": 60}


def post_plan(user, idempotency_key=None, **fields):
    headers = build_headers(idempotency_key)
    return user.client.post("/plans", json=DEFAULT_REQUEST | fields, headers=headers)


def get_plan(user, plan):
    return user.client.get(f"/plans/{plan['id']}").raise_for_status().json()


def create_plan(user, **fields):
    """Create a plan and return its JSON after its job has run."""
    return get_plan(user, post_plan(user, **fields).raise_for_status().json())


def list_plan_ids(user):
    return [plan["id"] for plan in user.client.get("/plans").raise_for_status().json()["items"]]


def update_profile(user, **fields):
    user.client.patch("/profile", json=fields).raise_for_status()
