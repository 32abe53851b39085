"""Deletes the photos and findings that outlive their use."""

from datetime import timedelta

from sqlalchemy import delete, select

from stipple.core.clock import get_current_time
from stipple.core.database import SessionFactory
from stipple.core.jobs import UNFINISHED_STATUSES
from stipple.scans.models import Scan, ScanFindings
from stipple.scans.photo_store import PhotoStore

MAX_PHOTO_AGE = timedelta(minutes=55)
"""Users are promised one hour. The remainder covers clock skew and a late scheduler."""

MAX_COMMIT_DELAY = timedelta(minutes=1)
"""A photo is saved before its scan is committed, so a newer photo can still get one."""


def delete_overdue_photos(photo_store: PhotoStore) -> None:
    """Delete photos by age alone, which works while the database is unavailable."""
    for photo_path in list_photos_older_than(photo_store, MAX_PHOTO_AGE):
        photo_store.delete_photo(photo_path)


def delete_overdue_findings(session_factory: SessionFactory) -> None:
    """Delete findings that no phone has fetched. Their age counts from the upload."""
    cutoff = get_current_time() - MAX_PHOTO_AGE
    with session_factory.begin() as session:
        session.execute(
            delete(ScanFindings).where(ScanFindings.scan_id == Scan.id, Scan.created_at < cutoff)
        )


def delete_orphaned_photos(photo_store: PhotoStore, session_factory: SessionFactory) -> None:
    """Delete photos that no unfinished scan refers to, such as those of a killed upload."""
    photo_paths = list_photos_older_than(photo_store, MAX_COMMIT_DELAY)
    if not photo_paths:
        return
    with session_factory() as session:
        referenced_paths = session.scalars(
            select(Scan.photo_path).where(Scan.status.in_(UNFINISHED_STATUSES))
        ).all()
    for photo_path in photo_paths.difference(referenced_paths):
        photo_store.delete_photo(photo_path)


def list_photos_older_than(photo_store: PhotoStore, age: timedelta) -> set[str]:
    cutoff = get_current_time() - age
    return {photo.photo_path for photo in photo_store.list_photos() if photo.saved_at < cutoff}
