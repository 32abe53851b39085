"""Exports or deletes everything that the server stores about a user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from stipple.accounts.email_sign_in.challenges import delete_challenges
from stipple.accounts.export import AccountExport, export_account
from stipple.accounts.models import Profile
from stipple.accounts.sessions import SESSION_LIFETIME
from stipple.accounts.tombstones import create_tombstone
from stipple.ai_guidance.export import export_ai_guidance
from stipple.ai_guidance.schemas import AiGuidance
from stipple.billing.export import BillingExport, export_billing
from stipple.billing.usage_transfer import retain_user_usage
from stipple.core.clock import get_current_time
from stipple.core.schemas import ApiModel
from stipple.plans.export import export_plans
from stipple.plans.schemas import Plan
from stipple.plans.service import delete_user_plans
from stipple.products.schemas import ProductReport
from stipple.products.service import delete_user_products, export_products
from stipple.scans.export import export_scans
from stipple.scans.photo_store import PhotoStore
from stipple.scans.schemas import Scan
from stipple.scans.service import delete_user_scans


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


def delete_user_history(session: Session, user_id: UUID, photo_store: PhotoStore) -> None:
    """A job that is still running finds its row missing and discards its result."""
    delete_user_scans(session, user_id, photo_store)
    delete_user_products(session, user_id)
    delete_user_plans(session, user_id)


def delete_user(session: Session, profile: Profile, photo_store: PhotoStore, secret: str) -> None:
    """Foreign keys cascade from the profile, but reach neither photos nor e-mail challenges."""
    delete_user_history(session, profile.id, photo_store)
    if profile.email:
        delete_challenges(session, profile.email, secret)
    retain_user_usage(session, profile.id)
    session.execute(delete(Profile).where(Profile.id == profile.id))
    create_tombstone(session, profile.id, SESSION_LIFETIME)
