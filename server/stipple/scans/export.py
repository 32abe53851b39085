"""Exports all scans of a user."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.scans import schemas
from stipple.scans.models import Scan
from stipple.scans.reports import build_report
from stipple.scans.service import WITH_GRIDS


def export_scans(session: Session, profile: Profile) -> list[schemas.Scan]:
    scans = session.scalars(
        select(Scan)
        .where(Scan.user_id == profile.id)
        .order_by(Scan.captured_at)
        .options(WITH_GRIDS)
    )
    return [build_report(scan, profile) for scan in scans]
