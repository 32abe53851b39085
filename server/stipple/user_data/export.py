"""Collects everything that the server stores about a user."""

from datetime import datetime

from sqlalchemy.orm import Session

from stipple.accounts.export import AccountExport, export_account
from stipple.accounts.models import Profile
from stipple.ai_guidance.export import export_ai_guidance
from stipple.ai_guidance.schemas import AiGuidance
from stipple.billing.export import BillingExport, export_billing
from stipple.core.clock import get_current_time
from stipple.core.schemas import ApiModel
from stipple.plans.export import export_plans
from stipple.plans.schemas import Plan
from stipple.products.schemas import ProductReport
from stipple.products.service import export_products
from stipple.scans.export import export_scans
from stipple.scans.schemas import Scan


class UserDataExport(ApiModel):
    exported_at: datetime
    account: AccountExport
    billing: BillingExport
    scans: list[Scan]
    ai_guidance: list[AiGuidance]
    product_reports: list[ProductReport]
    plans: list[Plan]


def build_export(session: Session, profile: Profile) -> UserDataExport:
    return UserDataExport(
        exported_at=get_current_time(),
        account=export_account(session, profile),
        billing=export_billing(session, profile),
        scans=export_scans(session, profile),
        ai_guidance=export_ai_guidance(session, profile),
        product_reports=export_products(session, profile),
        plans=export_plans(session, profile),
    )
