"""Exports all product reports of a user."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.products import schemas
from stipple.products.models import ProductReport
from stipple.products.reports import build_report
from stipple.products.skin_context import load_skin_context


def export_products(session: Session, profile: Profile) -> list[schemas.ProductReport]:
    context = load_skin_context(session, profile)
    reports = session.scalars(
        select(ProductReport)
        .where(ProductReport.user_id == profile.id)
        .order_by(ProductReport.created_at)
    )
    return [build_report(report, context) for report in reports]
