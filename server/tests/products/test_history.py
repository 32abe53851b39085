import pytest
import time_machine

from dev.products.samples import INGREDIENTS_BY_PRODUCT
from dev.products.seed import seed_products
from stipple.accounts.models import Profile
from stipple.core.clock import get_current_time
from stipple.core.jobs import RETENTION_PERIOD
from stipple.core.pagination import PAGE_SIZE
from stipple.products.service import delete_user_products, export_products
from tests.billing.allowances import get_remaining
from tests.products.api import check_product, get_report, list_reports


@pytest.fixture
def user(create_user):
    return create_user(tier="max")


def add_report(user, name, text="Aqua"):
    return check_product(user, ingredientsText=text, productName=name)


def list_names(user, **parameters):
    return [item["productName"] for item in list_reports(user, **parameters)["items"]]


def set_saved(user, report, is_saved):
    path = f"/product-reports/{report['id']}"
    user.client.patch(path, json={"isSaved": is_saved}).raise_for_status()


def run_tasks_after_retention(runtime):
    with time_machine.travel(get_current_time() + RETENTION_PERIOD):
        runtime.scheduler.run_tasks()


def test_history_is_paged_newest_first(user):
    for index in range(PAGE_SIZE + 1):
        add_report(user, f"Cream {index}")

    assert list_names(user)[0] == f"Cream {PAGE_SIZE}"
    assert list_names(user, offset=list_reports(user)["nextOffset"]) == ["Cream 0"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("CREME", ["Crème Riche"]),
        ("riche crè", ["Crème Riche"]),
        ("retinol", ["Night Serum"]),
        ("toner", []),
        ("tinol", ["Night Serum"]),
        ("cr", ["Crème Riche"]),
        ("re", ["Night Serum"]),
        ("aqua me", ["Crème Riche"]),
        ("%\0", ["Night Serum", "Crème Riche"]),
    ],
)
def test_search_matches_names_and_ingredients(user, search, expected_names):
    add_report(user, "Crème Riche")
    add_report(user, "Night Serum", "Aqua, Retinol")

    assert list_names(user, search=search) == expected_names


def test_saved_report_follows_a_changed_avoid_list_without_quota(user):
    report = add_report(user, "Cream", "Aqua, Parfum")

    user.client.patch("/profile", json={"avoidIngredients": ["fragrance"]}).raise_for_status()

    assert (report["verdict"], get_report(user, report)["verdict"]) == ("no_conflicts", "conflicts")
    assert get_remaining(user, "product_scan") == 59


def test_saved_report_gains_zones_after_a_face_scan(user, complete_scan):
    report = add_report(user, "Toner", "Aqua, Salicylic Acid")

    complete_scan(user)

    assert report["matches"][0]["zones"] == []
    assert "nose" in get_report(user, report)["matches"][0]["zones"]


def test_unsaved_report_leaves_the_history(user):
    set_saved(user, add_report(user, "Cream"), False)

    assert list_names(user) == []


def test_unsaved_report_is_deleted_after_the_retention_period(user, runtime):
    report = add_report(user, "Cream")
    set_saved(user, report, False)

    run_tasks_after_retention(runtime)

    assert user.client.get(f"/product-reports/{report['id']}").status_code == 404


def test_report_that_is_saved_again_is_kept(user, runtime):
    report = add_report(user, "Cream")
    set_saved(user, report, False)
    set_saved(user, report, True)

    run_tasks_after_retention(runtime)

    assert list_names(user) == ["Cream"]


def test_failed_report_is_listed_for_the_retention_period(user, runtime):
    check_product(user, name="Unknown Toner")
    assert [item["status"] for item in list_reports(user)["items"]] == ["failed"]

    run_tasks_after_retention(runtime)

    assert list_names(user) == []


@pytest.mark.parametrize(
    ("method", "suffix", "body"),
    [
        ("GET", "", None),
        ("DELETE", "", None),
        ("PATCH", "", {"isSaved": False}),
        ("POST", "/refresh", None),
        ("PUT", "/ingredients", {"ingredientsText": "Glycerin"}),
        ("PUT", "/identity", {"productName": "Toner"}),
    ],
)
def test_report_of_another_user_is_not_found(user, create_user, method, suffix, body):
    path = f"/product-reports/{add_report(user, 'Cream')['id']}{suffix}"

    assert create_user().client.request(method, path, json=body).status_code == 404


def test_export_holds_only_the_users_reports(user, create_user, session_factory):
    report = add_report(user, "Cream")
    add_report(create_user(), "Toner")

    with session_factory() as session:
        exported = export_products(session, session.get(Profile, user.id))

    assert [item.model_dump(mode="json", by_alias=True) for item in exported] == [report]


def test_deleting_history_keeps_the_reports_of_other_users(user, create_user, session_factory):
    other_user = create_user()
    add_report(user, "Cream")
    add_report(other_user, "Toner")

    with session_factory.begin() as session:
        delete_user_products(session, user.id)

    assert (list_names(user), list_names(other_user)) == ([], ["Toner"])


def test_seeded_reports_use_no_quota(user, session_factory, product_services):
    with session_factory.begin() as session:
        seed_products(session, product_services, session.get(Profile, user.id))

    assert len(list_names(user)) == len(INGREDIENTS_BY_PRODUCT)
    assert get_remaining(user, "product_scan") == 60


def test_failed_report_expires_even_if_it_is_saved_again(user, runtime):
    set_saved(user, check_product(user, name="serum"), True)

    run_tasks_after_retention(runtime)

    assert list_names(user) == []


@pytest.mark.parametrize("search", ["leclat", "L'Eclat", "l\u2019éclat", "noras creme"])
def test_search_ignores_accents_and_apostrophes(user, search):
    check_product(user, ingredientsText="Aqua", brand="L\u2019Éclat", productName="Nora's Crème")

    assert list_names(user, search=search) == ["Nora's Crème"]
