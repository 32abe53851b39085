from datetime import timedelta
from uuid import uuid4

import time_machine
from sqlalchemy import update

from stipple.core.clock import get_current_time
from stipple.products.models import ProductReport
from stipple.products.router import LOOKUP_LIMIT
from stipple.research.safety import UNCHECKED_SAFETY
from tests.billing.allowances import get_remaining
from tests.products.api import SAMPLE_SERUM, check_product, get_report, post_refresh, post_report


def test_second_free_product_scan_is_refused(create_user):
    user = create_user()
    check_product(user, ingredientsText="Aqua")

    response = post_report(user, ingredientsText="Aqua")

    assert (response.status_code, response.json()["remaining"]) == (402, 0)


def test_max_has_59_product_scans_after_one(create_user):
    user = create_user(tier="max")

    check_product(user, ingredientsText="Aqua")

    assert get_remaining(user, "product_scan") == 59


def test_retry_returns_the_same_report_after_the_trial_is_used(create_user):
    user, key = create_user(), uuid4()
    report = check_product(user, ingredientsText="Aqua", idempotency_key=key)

    assert check_product(user, ingredientsText="Aqua", idempotency_key=key) == report


def test_refresh_uses_one_product_scan_however_often_it_is_retried(create_user):
    user, key = create_user(tier="max"), uuid4()
    report = check_product(user, name=SAMPLE_SERUM)

    post_refresh(user, report, key).raise_for_status()
    post_refresh(user, report, key).raise_for_status()

    assert get_remaining(user, "product_scan") == 58


def test_refresh_without_quota_leaves_the_report_unchanged(create_user):
    user = create_user()
    report = check_product(user, name=SAMPLE_SERUM)

    assert post_refresh(user, report).status_code == 402
    assert get_report(user, report) == report


def test_refresh_of_an_own_list_is_free_if_safety_cannot_be_checked(
    create_user, product_lookup, monkeypatch
):
    user = create_user(tier="max")
    report = check_product(user, ingredientsText="Aqua", productName=SAMPLE_SERUM)
    monkeypatch.setattr(product_lookup, "check_safety", lambda name, brand: UNCHECKED_SAFETY)

    post_refresh(user, report).raise_for_status()

    assert get_remaining(user, "product_scan") == 59


def test_refresh_of_a_running_report_is_refused(create_user, executor):
    user = create_user(tier="max")
    with executor.defer_jobs():
        report = check_product(user, name=SAMPLE_SERUM)

        assert post_refresh(user, report).json()["code"] == "report_not_ready"


def test_deleting_a_ready_report_refunds_nothing(create_user):
    user = create_user()
    report = check_product(user, ingredientsText="Aqua")

    user.client.delete(f"/product-reports/{report['id']}").raise_for_status()

    assert get_remaining(user, "product_scan") == 0


def test_deleting_an_unfinished_lookup_releases_its_quota(create_user, executor):
    user = create_user()
    with executor.defer_jobs():
        report = check_product(user, name=SAMPLE_SERUM)
        user.client.delete(f"/product-reports/{report['id']}").raise_for_status()

    assert get_remaining(user, "product_scan") == 1


def test_unfinished_report_reveals_no_result(create_user):
    user = create_user(avoid_ingredients=["fragrance"])

    report = post_report(user, ingredientsText="Aqua, Parfum").json()

    assert (report["verdict"], report["conflicts"]) == ("incomplete", [])


def test_job_of_a_dead_process_is_resumed_with_its_photo(
    create_user, executor, runtime, session_factory
):
    user = create_user()
    with executor.defer_jobs(), session_factory.begin() as session:
        report = check_product(user, photo=b"photo")
        session.execute(update(ProductReport).values(lease_id=uuid4()))

    with time_machine.travel(get_current_time() + timedelta(minutes=1)):
        runtime.scheduler.run_tasks()

    assert get_report(user, report)["ingredients"] == ["Aqua", "Glycerin"]


def test_requests_that_use_no_quota_are_rate_limited(create_user):
    user = create_user()
    for _ in range(LOOKUP_LIMIT.max_requests):
        post_report(user, ingredientsText="...")

    assert post_report(user, name="serum").status_code == 429
