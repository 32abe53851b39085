import pytest

from dev.products.reports import build_pasted_report
from stipple.products.matching import build_skin_context
from stipple.products.reports import build_report
from stipple.research.safety import UNCHECKED_SAFETY, SafetyNotice, build_safety_check

RECALL = SafetyNotice(title="Recall", issuer="FDA", date=None, url="https://example.com/1")
NEAR_MATCH = RECALL.model_copy(update={"is_possibly_related": True})
OTHER_RECALL = RECALL.model_copy(update={"url": "https://example.com/2"})


def build_checked_report(*safety_checks):
    report = build_pasted_report("Aqua, Glycerin")
    for safety_check in safety_checks:
        report.record_safety(safety_check)
    return build_report(report, build_skin_context([], [], [], []))


@pytest.mark.parametrize("notice", [RECALL, NEAR_MATCH])
def test_product_with_a_notice_is_not_cleared(notice):
    assert build_checked_report(build_safety_check([notice])).verdict == "safety_notice"


@pytest.mark.parametrize(
    "later_check", [UNCHECKED_SAFETY, build_safety_check([]), build_safety_check([NEAR_MATCH])]
)
def test_later_check_keeps_a_notice(later_check):
    report = build_checked_report(build_safety_check([RECALL]), later_check)

    assert (report.safety_status, report.safety_notices) == ("found", [RECALL])


def test_later_check_adds_its_notices():
    report = build_checked_report(build_safety_check([RECALL]), build_safety_check([OTHER_RECALL]))

    assert report.safety_notices == [RECALL, OTHER_RECALL]
