import io
from unittest.mock import Mock

import pytest
from PIL import Image
from sqlalchemy import event

from stipple.labels.reader import OcrLabelReader
from stipple.photos.limits import MAX_PHOTO_BYTES
from tests.accounts.api import get_error
from tests.billing.allowances import get_remaining
from tests.products.api import check_product, post_report


@pytest.fixture(scope="module")
def product_label_reader():
    return OcrLabelReader()


def test_label_over_25_mb_is_refused(user):
    response = post_report(user, photo=bytes(MAX_PHOTO_BYTES + 1))

    assert get_error(response) == (413, "file_too_large")


def test_label_over_64_megapixels_is_refused(user):
    file = io.BytesIO()
    Image.new("1", (9000, 8000)).save(file, "PNG")

    assert get_error(post_report(user, photo=file.getvalue())) == (413, "too_many_pixels")


@pytest.mark.parametrize("byte_count", [20, 5_000])
def test_truncated_label_fails_and_uses_no_quota(user, byte_count):
    photo = user.client.get("/dev/sample-label.jpg").content[:byte_count]

    report = check_product(user, photo=photo)

    assert (report["errorCode"], get_remaining(user, "product_scan")) == ("unreadable_file", 60)


def test_connections_that_carried_a_label_leave_the_pool(user, engine):
    record_detach = Mock()
    event.listen(engine, "detach", record_detach)

    post_report(user, photo=b"label")

    event.remove(engine, "detach", record_detach)
    assert record_detach.call_count == 2
