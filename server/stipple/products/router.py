"""Product report routes."""

from datetime import timedelta
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query

from stipple.accounts.dependencies import CurrentProfile
from stipple.billing.schemas import QUOTA_RESPONSES
from stipple.core.database import DatabaseSession
from stipple.core.job_submission import InjectedJobSubmitter
from stipple.core.jobs import get_user_job
from stipple.core.pagination import Page, PageOffset
from stipple.core.rate_limits import RateLimit, enforce_rate_limit
from stipple.core.schemas import IdempotencyKey
from stipple.products import avoid_terms_router, schemas, service
from stipple.products.dependencies import InjectedProductRunner, InjectedProductServices
from stipple.products.matching import load_skin_context
from stipple.products.models import ProductReport
from stipple.products.reports import build_report, build_summary
from stipple.research.product_names import MAX_NAME_LENGTH

# Failed and ambiguous lookups use no quota. The limit exceeds the largest monthly allowance.
LOOKUP_LIMIT = RateLimit("product_lookups", max_requests=120, window=timedelta(hours=1))

reports_router = APIRouter(prefix="/product-reports", tags=["productReports"])


@reports_router.post(
    "", status_code=HTTPStatus.ACCEPTED, tags=["entitlement"], responses=QUOTA_RESPONSES
)
def create_product_report(
    form: Annotated[schemas.ProductReportForm, File()],
    profile: CurrentProfile,
    session: DatabaseSession,
    services: InjectedProductServices,
    runner: InjectedProductRunner,
    submitter: InjectedJobSubmitter,
    idempotency_key: IdempotencyKey = None,
) -> schemas.ProductReport:
    """Queues a check, which uses one product scan unless it fails."""
    if form.name is not None:
        services.require_lookup()
    report = submitter.create_job(
        runner,
        lambda: service.queue_report(session, profile.id, form),
        user_id=profile.id,
        body=form,
        idempotency_key=idempotency_key,
        rate_limit=LOOKUP_LIMIT,
    )
    return build_report(report, load_skin_context(session, profile))


@reports_router.get("")
def list_product_reports(
    profile: CurrentProfile,
    session: DatabaseSession,
    search: Annotated[str, Query(max_length=MAX_NAME_LENGTH)] = "",
    offset: PageOffset = 0,
) -> Page[schemas.ProductReportSummary]:
    """Lists saved reports, newest first, including unfinished and recently failed ones."""
    reports, next_offset = service.fetch_history_page(session, profile.id, search, offset)
    if not reports:
        return Page(items=[], next_offset=None)
    context = load_skin_context(session, profile)
    items = [build_summary(report, context) for report in reports]
    return Page(items=items, next_offset=next_offset)


@reports_router.get("/{report_id}")
def get_product_report(
    report_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> schemas.ProductReport:
    report = get_user_job(session, ProductReport, profile.id, report_id)
    return build_report(report, load_skin_context(session, profile))


@reports_router.patch("/{report_id}")
def update_product_report(
    report_id: UUID,
    update: schemas.ProductReportUpdate,
    profile: CurrentProfile,
    session: DatabaseSession,
) -> schemas.ProductReport:
    """An unsaved report leaves the history, and is deleted after a day."""
    report = service.lock_report(session, profile.id, report_id)
    report.set_saved(update.is_saved)
    return build_report(report, load_skin_context(session, profile))


@reports_router.put("/{report_id}/ingredients")
def correct_product_ingredients(
    report_id: UUID,
    correction: schemas.IngredientCorrection,
    profile: CurrentProfile,
    session: DatabaseSession,
) -> schemas.ProductReport:
    """Corrects or confirms the ingredient list. Uses no quota."""
    report = service.lock_report(session, profile.id, report_id)
    service.correct_ingredients(report, correction)
    return build_report(report, load_skin_context(session, profile))


@reports_router.put("/{report_id}/identity", status_code=HTTPStatus.ACCEPTED)
def rename_product_report(
    report_id: UUID,
    identity: schemas.ProductIdentity,
    profile: CurrentProfile,
    session: DatabaseSession,
    runner: InjectedProductRunner,
    submitter: InjectedJobSubmitter,
) -> schemas.ProductReport:
    """Names the product of a photographed or typed list and looks it up. Uses no quota."""
    report = service.lock_report(session, profile.id, report_id)
    if service.queue_rename(report, identity):
        submitter.submit_job(runner, report)
    return build_report(report, load_skin_context(session, profile))


@reports_router.post(
    "/{report_id}/refresh",
    status_code=HTTPStatus.ACCEPTED,
    tags=["entitlement"],
    responses=QUOTA_RESPONSES,
)
def refresh_product_report(
    report_id: UUID,
    profile: CurrentProfile,
    session: DatabaseSession,
    services: InjectedProductServices,
    runner: InjectedProductRunner,
    submitter: InjectedJobSubmitter,
    idempotency_key: IdempotencyKey = None,
) -> schemas.ProductReport:
    """Uses one product scan. On failure it uses none, and the report ends ready with errorCode."""
    enforce_rate_limit(session, LOOKUP_LIMIT, profile.id)
    report = service.lock_report(session, profile.id, report_id)
    services.require_lookup()
    if service.queue_refresh(session, report, idempotency_key):
        submitter.submit_job(runner, report)
    return build_report(report, load_skin_context(session, profile))


@reports_router.delete("/{report_id}", status_code=HTTPStatus.NO_CONTENT, tags=["entitlement"])
def delete_product_report(
    report_id: UUID, profile: CurrentProfile, session: DatabaseSession
) -> None:
    service.delete_report(session, profile.id, report_id)


router = APIRouter()
router.include_router(reports_router)
router.include_router(avoid_terms_router.router)
