from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.accounts.api import create_session_client, get_error, sign_in_by_email

DEFAULT_ANSWERS = {
    "goals": [],
    "avoidIngredients": [],
    "budgetMonthly": 60,
    "currency": "USD",
    "hasSensitiveSkin": False,
    "hasDrySkin": False,
    "consentAiGuidance": False,
    "consentDeepResearch": False,
}


@pytest.fixture
def user(create_user):
    return create_user(avoid_ingredients=["Lanolin"])


@pytest.fixture
def second_phone(client, user):
    email = user.client.get("/profile").json()["email"]
    return create_session_client(client, client.post("/dev/sessions", json={"email": email}).json())


@pytest.fixture
def onboarding_phones(client):
    return [create_session_client(client, sign_in_by_email(client)) for _ in range(2)]


def finish_onboarding(client, **answers):
    base_lists = {"goals": [], "avoidIngredients": []}
    body = {**DEFAULT_ANSWERS, **answers, "isOnboarded": True, "baseLists": base_lists}
    return client.patch("/profile", json=body).raise_for_status().json()


def save_avoid_list(client, terms, base_terms=None):
    body = {"avoidIngredients": terms, "baseLists": {"avoidIngredients": base_terms}}
    return client.patch("/profile", json=body)


def test_update_changes_only_the_given_fields(user):
    original_profile = user.client.get("/profile").json()
    changes = {"goals": ["spots"], "budgetMonthly": 20.5, "currency": "EUR", "voicePrompts": False}

    user.client.patch("/profile", json={**changes, "avoidIngredients": None})

    assert user.client.get("/profile").json() == original_profile | changes


@pytest.mark.parametrize("field_name", ["hasSensitiveSkin", "hasDrySkin"])
def test_skin_context_is_off_until_it_is_chosen(user, field_name):
    assert user.client.get("/profile").json()[field_name] is False

    user.client.patch("/profile", json={field_name: True})

    assert user.client.get("/profile").json()[field_name] is True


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


def test_yen_budget_with_decimals_is_refused(user):
    response = user.client.patch("/profile", json={"budgetMonthly": 3000.5, "currency": "JPY"})

    assert response.status_code == 422
    assert user.client.get("/profile").json()["currency"] == "USD"


def test_stale_list_keeps_a_term_added_on_another_phone(user, second_phone):
    save_avoid_list(user.client, ["Lanolin", "Peanut"], ["Lanolin"])

    response = save_avoid_list(second_phone, ["Talc"], ["Lanolin"])

    assert response.json()["avoidIngredients"] == ["Talc", "Peanut"]


def test_stale_list_does_not_restore_a_term_removed_on_another_phone(user, second_phone):
    save_avoid_list(user.client, [], ["Lanolin"])

    response = save_avoid_list(second_phone, ["Lanolin", "Talc"], ["Lanolin"])

    assert response.json()["avoidIngredients"] == ["Talc"]


def test_term_added_on_both_phones_is_stored_once(user, second_phone):
    save_avoid_list(user.client, ["Lanolin", "talc"], ["Lanolin"])

    response = save_avoid_list(second_phone, ["Lanolin", "Talc"], ["Lanolin"])

    assert response.json()["avoidIngredients"] == ["Lanolin", "Talc"]


def test_stale_goals_keep_a_goal_added_on_another_phone(user, second_phone):
    base_lists = {"goals": ["pores", "oil"]}
    user.client.patch(
        "/profile", json={"goals": ["pores", "oil", "spots"], "baseLists": base_lists}
    )

    response = second_phone.patch("/profile", json={"goals": ["pores"], "baseLists": base_lists})

    assert response.json()["goals"] == ["pores", "spots"]


def test_stale_list_without_a_base_removes_nothing(user, second_phone):
    save_avoid_list(user.client, ["Lanolin", "Peanut"])

    response = save_avoid_list(second_phone, ["Lanolin", "Talc"])

    assert response.json()["avoidIngredients"] == ["Lanolin", "Talc", "Peanut"]


def test_list_without_a_base_replaces_the_list_that_its_session_has_read(user, second_phone):
    save_avoid_list(user.client, ["Lanolin", "Peanut"])
    second_phone.get("/profile")

    response = save_avoid_list(second_phone, ["Lanolin"])

    assert response.json()["avoidIngredients"] == ["Lanolin"]


def test_concurrent_updates_lose_no_term(user):
    terms = [f"PEG-{index}" for index in range(12)]

    with ThreadPoolExecutor(len(terms)) as executor:
        list(executor.map(lambda term: save_avoid_list(user.client, [term], []), terms))

    assert set(user.client.get("/profile").json()["avoidIngredients"]) == {"Lanolin", *terms}


def test_merged_list_over_the_limit_is_refused(user, second_phone):
    save_avoid_list(user.client, [f"PEG-{index}" for index in range(100)], ["Lanolin"])

    response = save_avoid_list(second_phone, ["Lanolin", "Talc"], ["Lanolin"])

    assert get_error(response) == (422, "avoid_list_full")


def test_onboarding_on_a_second_phone_overwrites_no_answer(onboarding_phones):
    first_phone, second_phone = onboarding_phones
    expected_profile = finish_onboarding(
        first_phone, budgetMonthly=25, currency="EUR", hasDrySkin=True, consentAiGuidance=True
    )

    profile = finish_onboarding(second_phone, budgetMonthly=90, consentDeepResearch=True)

    assert profile == expected_profile


def test_onboarding_on_a_second_phone_adds_its_lists_and_skin_context(onboarding_phones):
    first_phone, second_phone = onboarding_phones
    finish_onboarding(first_phone, avoidIngredients=["Peanut"])

    profile = finish_onboarding(second_phone, avoidIngredients=["Talc"], hasSensitiveSkin=True)

    assert (profile["avoidIngredients"], profile["hasSensitiveSkin"]) == (["Talc", "Peanut"], True)


def test_onboarding_repeated_on_one_phone_stores_the_later_answers(onboarding_phones):
    phone = onboarding_phones[0]
    finish_onboarding(phone, consentAiGuidance=True)

    assert finish_onboarding(phone)["consentAiGuidance"] is False
