import pytest

from tests.products.api import check_product, get_report, put_ingredients

LIST = "Aqua, Glycerin, Squalane, Panthenol, Allantoin, Carbomer, Tocopherol, Urea, Kaolin"


@pytest.fixture
def user(create_user):
    return create_user(avoid_ingredients=["fragrance"])


@pytest.fixture
def check_label(user, product_label_reader):
    def check_label(text, **reading):
        product_label_reader.set_label(text, **reading)
        return check_product(user, photo=b"photo")

    return check_label


@pytest.fixture
def report(check_label):
    """A label with one misread name and one guessed name."""
    return check_label("Aqua, Perfurn, Squalane", uncertain_names=["Perfurn", "Squalane"])


def list_uncertain_names(response):
    return [item["name"] for item in response.json()["ingredientDetails"] if item["isUncertain"]]


def test_corrected_list_is_matched_again(user, report):
    corrected = put_ingredients(user, report, "Aqua, Parfum, Squalane").json()

    assert [conflict["ingredient"] for conflict in corrected["conflicts"]] == ["Parfum"]


def test_saving_an_unchanged_list_clears_no_mark(user, report):
    response = put_ingredients(user, report, report["ingredientsText"])

    assert list_uncertain_names(response) == ["Perfurn", "Squalane"]


def test_editing_a_name_clears_only_its_mark(user, report):
    response = put_ingredients(user, report, "Aqua, Glycerin, SQUALANE")

    assert list_uncertain_names(response) == ["SQUALANE"]


def test_confirming_a_name_clears_only_its_mark(user, report):
    response = put_ingredients(user, report, report["ingredientsText"], confirmedNames=["Squalane"])

    assert list_uncertain_names(response) == ["Perfurn"]


def test_confirmed_name_stays_confirmed_after_another_correction(user, report):
    put_ingredients(user, report, report["ingredientsText"], confirmedNames=["Squalane"])

    response = put_ingredients(user, report, "Aqua, Glycerin, Squalane")

    assert response.json()["verdict"] == "no_conflicts"


@pytest.mark.parametrize(
    ("is_complete", "expected_verdict"), [(False, "incomplete"), (True, "no_conflicts")]
)
def test_partial_label_is_whole_only_when_confirmed(
    user, check_label, is_complete, expected_verdict
):
    report = check_label("Aqua, Glycerin", is_partial=True)

    response = put_ingredients(user, report, "Aqua, Glycerin, Urea", isComplete=is_complete)

    assert response.json()["verdict"] == expected_verdict


@pytest.mark.parametrize(
    ("text", "expected_causes"), [("Aqua, Urea", ["cut_off"]), ("Aqua, Glycerin, Urea", [])]
)
def test_cut_off_list_stays_so_until_it_is_extended(user, text, expected_causes):
    report = check_product(user, ingredientsText="Aqua, Glycerin...")

    assert put_ingredients(user, report, text).json()["incompleteCauses"] == expected_causes


def test_correction_keeps_a_term_that_is_mentioned_outside_the_list(user):
    report = check_product(user, ingredientsText=f"With a light fragrance.\nIngredients: {LIST}")

    corrected = put_ingredients(user, report, f"{LIST}, Mica").json()

    assert corrected["mentionedTerms"] == ["fragrance"]


def test_correction_cannot_swap_in_another_product(user):
    report = check_product(user, ingredientsText=LIST)

    response = put_ingredients(user, report, "Aqua, Glycerin, Dimethicone, Niacinamide, Mica")

    assert response.json()["code"] == "different_product"
    assert get_report(user, report) == report


def test_corrections_cannot_swap_the_product_in_steps(user):
    report = check_product(user, ingredientsText=LIST)
    names = LIST.split(", ")

    statuses = [
        put_ingredients(user, report, ", ".join(names[:count])).status_code for count in (6, 4)
    ]

    assert statuses == [200, 422]


def test_fourth_correction_is_refused(user, report):
    texts = [f"Aqua, {name}" for name in ("Urea", "Glycerin", "Kaolin", "Panthenol")]

    statuses = [put_ingredients(user, report, text).status_code for text in texts]

    assert statuses == [200, 200, 200, 409]


def test_repeated_correction_counts_once(user, report):
    put_ingredients(user, report, "Aqua")

    assert put_ingredients(user, report, "Aqua").json()["remainingCorrections"] == 2


def test_correction_without_ingredients_changes_nothing(user, report):
    assert put_ingredients(user, report, "").json()["code"] == "no_ingredients"
    assert get_report(user, report) == report
