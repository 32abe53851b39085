"""Reads and deletes scans."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import Session, lazyload

from stipple.billing.quota import release_quota
from stipple.core.jobs import get_user_job
from stipple.scans.models import Scan, ZoneResult
from stipple.scans.photo_store import PhotoStore


def get_user_scan(session: Session, user_id: UUID, scan_id: UUID) -> Scan:
    """Zone results load on first access, so a poll of an unfinished scan reads none."""
    with_grids = lazyload(Scan.zone_results).undefer(ZoneResult.grid_rows)
    return get_user_job(session, Scan, user_id, scan_id, options=[with_grids])


def list_user_scan_ids(session: Session, user_id: UUID) -> list[UUID]:
    return list(session.scalars(select(Scan.id).where(Scan.user_id == user_id)))


def delete_scans(session: Session, photo_store: PhotoStore, condition: ColumnElement[bool]) -> None:
    """Delete the scans that match `condition`. An unfinished one frees its photo and its quota."""
    deleted_rows = session.execute(
        delete(Scan).where(condition).returning(Scan.id, Scan.photo_path)
    ).all()
    for scan_id, photo_path in deleted_rows:
        if photo_path:
            release_quota(session, scan_id)
            photo_store.delete_photo(photo_path)


def delete_user_scans(session: Session, user_id: UUID, photo_store: PhotoStore) -> None:
    delete_scans(session, photo_store, Scan.user_id == user_id)
