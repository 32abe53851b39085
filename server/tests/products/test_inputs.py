import pytest
from sqlalchemy import func, select

from stipple.ingredients.parser import MAX_LIST_LENGTH
from stipple.products.models import PendingLabelPhoto
from tests.billing.allowances import get_remaining
from tests.products.api import SAMPLE_SERUM, check_product, post_refresh, post_report

PHOTO = b"photo"


@pytest.fixture
def user(create_user):
    return create_user()


def test_pasted_list_becomes_a_report(user):
    report = check_product(user, ingredientsText="INGREDIENTS: Aqua • 1,2-Hexanediol • Glycerin.")

    assert (report["status"], report["input"]) == ("ready", "text")
    assert report["ingredients"] == ["Aqua", "1,2-Hexanediol", "Glycerin"]


def test_list_of_mostly_unfamiliar_names_is_incomplete(user):
    report = check_product(user, ingredientsText="Aqua, Zyxwort, Qwertleaf")

    assert report["verdict"] == "incomplete"


@pytest.mark.parametrize("text", [" ", "...", "asdf qwerty", "Apply to your face twice a day."])
def test_text_without_ingredients_is_refused_and_uses_no_quota(user, text):
    assert post_report(user, ingredientsText=text).json()["code"] == "no_ingredients"
    assert get_remaining(user, "product_scan") == 1


@pytest.mark.parametrize(
    "inputs",
    [
        pytest.param({}, id="no input"),
        pytest.param({"name": "Serum", "photo": PHOTO}, id="two inputs"),
        pytest.param({"name": "  "}, id="blank name"),
        pytest.param({"name": "a\0b"}, id="NUL in name"),
        pytest.param({"name": "a" * 201}, id="long name"),
        pytest.param({"ingredientsText": "a" * (MAX_LIST_LENGTH + 1)}, id="long list"),
    ],
)
def test_invalid_form_is_refused(user, inputs):
    assert post_report(user, **inputs).status_code == 422


def test_typed_name_is_looked_up(user):
    report = check_product(user, name=SAMPLE_SERUM.upper())

    assert (report["brand"], report["productName"]) == ("Sample Lab", "Clear Pore Serum")
    assert "Niacinamide" in report["ingredients"]


def test_ambiguous_name_offers_candidates_and_uses_no_quota(user):
    report = check_product(user, name="serum")

    assert (report["status"], report["errorCode"]) == ("failed", "ambiguous_name")
    assert [item["name"] for item in report["candidates"]] == [
        "Clear Pore Serum",
        "Night Renewal Serum",
    ]
    assert get_remaining(user, "product_scan") == 1


def test_full_name_of_a_candidate_selects_it(user):
    candidate = check_product(user, name="serum")["candidates"][1]

    assert check_product(user, name=candidate["fullName"])["productName"] == candidate["name"]


def test_photographed_list_overrides_the_web_list(user, product_label_reader):
    product_label_reader.set_label("Aqua, Parfum", name="Clear Pore Serum", brand="Sample Lab")

    report = check_product(user, photo=PHOTO)

    assert report["ingredients"] == ["Aqua", "Parfum"]
    assert (len(report["sources"]), report["safetyStatus"]) == (1, "none_found")


def test_front_of_pack_photo_is_looked_up_by_name(user, product_label_reader):
    product_label_reader.set_label("", name="Clear Pore Serum", brand="Sample Lab")

    report = check_product(user, photo=PHOTO)

    assert (report["status"], report["ingredientSource"]) == ("ready", "web")


def test_photo_without_text_fails_and_uses_no_quota(user, product_label_reader):
    product_label_reader.set_label("")

    assert check_product(user, photo=PHOTO)["errorCode"] == "label_unreadable"
    assert get_remaining(user, "product_scan") == 1


@pytest.mark.parametrize(
    ("reading", "expected_verdict"),
    [
        ({}, "no_conflicts"),
        ({"is_partial": True}, "incomplete"),
        ({"uncertain_names": ["Glycerin"]}, "incomplete"),
    ],
)
def test_only_a_fully_read_label_has_no_conflicts(
    user, product_label_reader, reading, expected_verdict
):
    product_label_reader.set_label("Aqua, Glycerin", **reading)

    assert check_product(user, photo=PHOTO)["verdict"] == expected_verdict


def test_uncertain_words_are_marked(user, product_label_reader):
    product_label_reader.set_label("Aqua, Glycerin", uncertain_names=["Glycerin"])

    details = check_product(user, photo=PHOTO)["ingredientDetails"]

    assert [detail["isUncertain"] for detail in details] == [False, True]


@pytest.mark.parametrize("label_text", ["Aqua", ""], ids=["ready", "failed"])
def test_label_photo_is_deleted_when_the_job_ends(
    user, product_label_reader, executor, session_factory, label_text
):
    def count_photos():
        with session_factory() as session:
            return session.scalar(select(func.count()).select_from(PendingLabelPhoto))

    product_label_reader.set_label(label_text)
    with executor.defer_jobs():
        post_report(user, photo=PHOTO)
        assert count_photos() == 1

    assert count_photos() == 0


class TestWithoutResearch:
    @pytest.fixture
    def product_lookup(self):
        return None

    def test_name_is_refused_and_uses_no_quota(self, user):
        assert post_report(user, name=SAMPLE_SERUM).json()["code"] == "lookup_unavailable"
        assert get_remaining(user, "product_scan") == 1

    def test_label_is_checked_but_safety_is_not(self, user, product_label_reader):
        product_label_reader.set_label("Aqua", name="Clear Pore Serum", brand="Sample Lab")

        report = check_product(user, photo=PHOTO)

        assert (report["status"], report["safetyStatus"]) == ("ready", "could_not_check")

    def test_refresh_is_refused(self, user):
        report = check_product(user, ingredientsText="Aqua", productName="Toner")

        assert post_refresh(user, report).json()["code"] == "lookup_unavailable"
