import pytest


@pytest.fixture
def user(create_user):
    return create_user(avoid_ingredients=["Lanolin"])


def test_update_changes_only_the_given_fields(user):
    original_profile = user.client.get("/profile").json()
    changes = {"goals": ["spots"], "budgetMonthly": 20.5, "currency": "EUR", "voicePrompts": False}

    user.client.patch("/profile", json={**changes, "avoidIngredients": None})

    assert user.client.get("/profile").json() == original_profile | changes


def test_update_cannot_change_the_identity(user):
    original_profile = user.client.get("/profile").json()

    user.client.patch("/profile", json={"email": "kim@example.com", "birthYear": 2020})

    assert user.client.get("/profile").json() == original_profile


@pytest.mark.parametrize(
    ("terms", "expected_terms"),
    [([" Fragrance ", "fragrance", "1,2-Hexanediol"], ["Fragrance", "1,2-Hexanediol"]), ([], [])],
)
def test_avoid_list_is_replaced_by_its_distinct_terms(user, terms, expected_terms):
    response = user.client.patch("/profile", json={"avoidIngredients": terms})

    assert response.json()["avoidIngredients"] == expected_terms


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("goals", ["wrinkles"]),
        ("budgetMonthly", -1),
        ("budgetMonthly", 1_000_001),
        ("budgetMonthly", 20.505),
        ("currency", "XXX"),
        ("avoidIngredients", [" "]),
        ("avoidIngredients", ["a\0"]),
        ("avoidIngredients", ["a" * 101]),
        ("avoidIngredients", [f"PEG-{index}" for index in range(101)]),
    ],
)
def test_invalid_value_is_refused_by_name(user, field_name, value):
    response = user.client.patch("/profile", json={field_name: value})

    assert response.status_code == 422
    assert field_name in response.json()["message"]
