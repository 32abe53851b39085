"""Seeds a test login's product reports."""

from datetime import timedelta

from sqlalchemy.orm import Session

from dev.products.fakes import SampleProductLookup
from dev.products.samples import list_sample_products
from stipple.accounts.models import Profile
from stipple.core.clock import get_current_time
from stipple.core.jobs import JobStatus
from stipple.products.dependencies import ProductServices
from stipple.products.models import ProductReport
from stipple.products.types import ProductInput

REPORT_INTERVAL = timedelta(days=4)


def seed_products(session: Session, services: ProductServices, profile: Profile) -> None:
    """Add a ready report for each sample product, without a lookup or a quota reservation."""
    for position, product in enumerate(list_sample_products(), start=1):
        checked_at = get_current_time() - position * REPORT_INTERVAL
        report = ProductReport(
            user_id=profile.id,
            status=JobStatus.READY,
            input=ProductInput.NAME,
            query=product.full_name,
            checked_at=checked_at,
            created_at=checked_at,
        )
        report.record_product(product)
        report.record_safety(SampleProductLookup().check_safety(product.name, product.brand))
        session.add(report)
