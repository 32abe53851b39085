"""Exports and deletes all scans of a user."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.scans import schemas
from stipple.scans.models import Scan
from stipple.scans.photo_store import PhotoStore
from stipple.scans.reports import build_report
from stipple.scans.service import WITH_GRIDS, delete_scans


def export_scans(session: Session, profile: Profile) -> list[schemas.Scan]:
    scans = session.scalars(
        select(Scan)
        .where(Scan.user_id == profile.id)
        .order_by(Scan.captured_at)
        .options(WITH_GRIDS)
    )
    return [build_report(scan, profile) for scan in scans]


def delete_user_scans(session: Session, user_id: UUID, photo_store: PhotoStore) -> None:
    delete_scans(session, photo_store, Scan.user_id == user_id)
