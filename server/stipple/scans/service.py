"""Lists and deletes scans."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, select
from sqlalchemy.orm import Session, selectinload

from stipple.billing.quota import release_quota
from stipple.core.jobs import JobStatus
from stipple.scans.models import Scan, ZoneResult
from stipple.scans.photo_store import PhotoStore

WITH_GRIDS = selectinload(Scan.zone_results).undefer(ZoneResult.grid_rows)


def select_ready_scans(user_id: UUID) -> Select[Scan]:
    """Newest capture first, with zone results but no grids."""
    return (
        select(Scan)
        .where(Scan.user_id == user_id, Scan.status == JobStatus.READY)
        .order_by(Scan.captured_at.desc(), Scan.created_at.desc(), Scan.id)
        .options(selectinload(Scan.zone_results))
    )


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
