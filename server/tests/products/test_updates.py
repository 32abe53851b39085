import pytest

from tests.products.api import (
    SAMPLE_SERUM,
    check_product,
    get_report,
    post_refresh,
    put_identity,
    put_ingredients,
)


@pytest.fixture
def user(create_user):
    return create_user(avoid_ingredients=["fragrance"])


@pytest.fixture
def report(user, product_label_reader):
    """A partly read, unnamed label that used the free trial."""
    product_label_reader.set_label("Aqua, Perfurn", is_partial=True, uncertain_names=["Perfurn"])
    return check_product(user, photo=b"photo")


def test_naming_the_product_runs_its_lookup_without_quota(user, report):
    put_identity(user, report, "Mineral Sun Fluid SPF 50", "Sample Coast").raise_for_status()

    named = get_report(user, report)
    assert (named["status"], named["safetyStatus"]) == ("ready", "found")
    assert named["ingredients"] == report["ingredients"]


def test_renaming_drops_the_previous_notices_and_sources(user, report):
    put_identity(user, report, "Mineral Sun Fluid SPF 50", "Sample Coast")
    put_identity(user, report, "Another Cream")

    renamed = get_report(user, report)
    assert (renamed["safetyNotices"], renamed["sources"], renamed["errorCode"]) == ([], [], None)


def test_fourth_rename_is_refused(user, report):
    statuses = [put_identity(user, report, f"Cream {index}").status_code for index in range(4)]

    assert statuses == [202, 202, 202, 409]


def test_web_list_cannot_be_renamed_into_a_free_lookup(user):
    report = check_product(user, name=SAMPLE_SERUM)

    assert put_identity(user, report, "Rose Comfort Cream", "Sample Garden").status_code == 409


def test_refresh_keeps_a_corrected_list(create_user):
    user = create_user(tier="pro")
    report = check_product(user, name=SAMPLE_SERUM)
    put_ingredients(user, report, f"{report['ingredientsText']}, Squalane")

    post_refresh(user, report).raise_for_status()

    assert get_report(user, report)["ingredients"] == [*report["ingredients"], "Squalane"]


def test_unnamed_report_cannot_be_refreshed(user, report):
    assert post_refresh(user, report).json()["code"] == "product_name_required"
