"""Deletes a user's history or whole account."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.orm import Session

from stipple.accounts.email_sign_in.challenges import delete_challenges
from stipple.accounts.models import Profile
from stipple.accounts.sessions import SESSION_LIFETIME
from stipple.accounts.tombstones import create_tombstone
from stipple.billing.usage_transfer import retain_user_usage
from stipple.plans.service import delete_user_plans
from stipple.products.service import delete_user_products
from stipple.scans.photo_store import PhotoStore
from stipple.scans.service import delete_user_scans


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
