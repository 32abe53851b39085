from fastapi.testclient import TestClient

from stipple.app import create_app


def test_test_login_refuses_an_address_outside_example_com(client):
    response = client.post("/dev/sessions", json={"email": "someone@example.org"})

    assert response.status_code == 422


def test_test_login_reopens_the_account_in_any_letter_case(client):
    first = client.post("/dev/sessions", json={"email": "free@example.com"}).json()
    second = client.post("/dev/sessions", json={"email": "Free@Example.com"}).json()

    assert second["userId"] == first["userId"]


def test_production_app_has_no_test_login(runtime, services):
    client = TestClient(create_app(runtime, services))

    response = client.post("/dev/sessions", json={"email": "free@example.com"})

    assert response.status_code == 404


def test_dev_app_allows_no_foreign_origin(client):
    response = client.get("/health", headers={"Origin": "http://localhost:9999"})

    assert "access-control-allow-origin" not in response.headers
