"""Corrects, renames and refreshes a ready report."""

from uuid import UUID, uuid4

from sqlalchemy.orm import Session

from stipple.billing.quota import reserve_quota
from stipple.billing.tiers import Resource
from stipple.core.jobs import JobStatus, get_user_job
from stipple.products.creation import parse_typed_list
from stipple.products.errors import (
    CorrectionLimitError,
    ProductNameRequiredError,
    ReportNotReadyError,
)
from stipple.products.models import MAX_CORRECTIONS, MAX_RENAMES, ProductReport
from stipple.products.schemas import ProductIdentity
from stipple.products.types import IngredientSource
from stipple.research.safety import UNCHECKED_SAFETY


def lock_report(session: Session, user_id: UUID, report_id: UUID) -> ProductReport:
    """Lock the row until the transaction ends, so that concurrent requests are counted in turn."""
    return get_user_job(session, ProductReport, user_id, report_id, for_update=True)


def require_ready(report: ProductReport) -> None:
    if report.status is not JobStatus.READY:
        raise ReportNotReadyError(f"The report's status is {report.status}, not ready.")


def correct_ingredients(report: ProductReport, ingredients_text: str) -> None:
    """Replace the list with the user's. Repeating the same correction does not count."""
    require_ready(report)
    ingredients = parse_typed_list(ingredients_text)
    if report.ingredient_source is IngredientSource.USER and ingredients == report.ingredients:
        return
    if report.remaining_corrections == 0:
        raise CorrectionLimitError(f"A report allows {MAX_CORRECTIONS} corrections.")
    report.remaining_corrections -= 1
    report.set_ingredients(ingredients, IngredientSource.USER)


def queue_rename(report: ProductReport, identity: ProductIdentity) -> bool:
    """Name the product and queue its lookup without a reservation. Returns False if unchanged."""
    if (report.product_name, report.brand) == (identity.product_name, identity.brand or None):
        return False
    require_ready(report)
    if report.remaining_renames == 0 or report.uses_web_list:
        raise CorrectionLimitError(
            f"Only a photographed or typed list can be renamed, at most {MAX_RENAMES} times."
        )
    report.remaining_renames -= 1
    report.set_identity(identity.product_name, identity.brand)
    report.sources = []
    report.record_safety(UNCHECKED_SAFETY)
    report.is_refresh = False
    report.requeue()
    return True


def queue_refresh(session: Session, report: ProductReport, idempotency_key: UUID | None) -> bool:
    """Reserve one product scan and queue the lookup. Returns False for a repeated request."""
    if idempotency_key is not None and idempotency_key == report.refresh_key:
        return False
    require_ready(report)
    if report.product_name is None:
        raise ProductNameRequiredError("A report without productName cannot be looked up.")
    report.is_refresh = True
    report.refresh_key = idempotency_key
    report.reservation_id = uuid4()
    report.requeue()
    reserve_quota(session, report.user_id, Resource.PRODUCT_SCAN, report.reservation_id)
    return True
