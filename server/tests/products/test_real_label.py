import pytest

from stipple.labels.reader import OcrLabelReader
from tests.billing.allowances import get_remaining
from tests.products.api import check_product


@pytest.fixture(scope="module")
def product_label_reader():
    return OcrLabelReader()


def test_photographed_parfum_conflicts_with_avoided_fragrance(create_user, client):
    user = create_user(avoid_ingredients=["fragrance"])

    report = check_product(user, photo=client.get("/dev/sample-label.jpg").content)

    conflicts = {item["ingredient"].lower(): item["avoidTerm"] for item in report["conflicts"]}
    assert [term for name, term in conflicts.items() if "parfum" in name] == ["fragrance"]


@pytest.mark.parametrize("photo", [b"not an image", b""])
def test_undecodable_photo_fails_and_uses_no_quota(create_user, photo):
    user = create_user()

    assert check_product(user, photo=photo)["errorCode"] == "unreadable_file"
    assert get_remaining(user, "product_scan") == 1
