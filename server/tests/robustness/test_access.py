import re
from uuid import uuid4

import pytest

from stipple.app import create_api

ROUTES = [
    (method.upper(), path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
]

PUBLIC_ROUTES = {
    ("GET", "/health"),
    ("GET", "/capabilities"),
    ("GET", "/storefront"),
    ("GET", "/auth/platform/clients"),
    ("POST", "/auth/email/start"),
    ("POST", "/auth/email/verify"),
    ("POST", "/auth/platform"),
    ("POST", "/app-store/notifications"),
}

# Valid for every route that takes an id, so that only ownership can refuse the request.
VALID_BODY = {"isSaved": False, "ingredientsText": "Aqua", "productName": "Sample Serum"}


@pytest.mark.parametrize(("method", "path"), sorted(set(ROUTES) - PUBLIC_ROUTES))
def test_route_refuses_a_request_without_a_token(client, method, path):
    response = client.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path"), [route for route in ROUTES if "_id}" in route[1]])
def test_route_answers_404_for_the_id_of_another_user(create_user, owned_ids, method, path):
    other_client = create_user("max").client
    other_client.patch("/profile", json={"consentAiGuidance": True})

    response = other_client.request(method, path.format(**owned_ids), json=VALID_BODY)

    assert response.status_code == 404
