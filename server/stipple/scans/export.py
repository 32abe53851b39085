"""Exports all scans of a user."""

from sqlalchemy import select
from sqlalchemy.orm import Session, selectinload

from stipple.accounts.models import Profile
from stipple.scans import schemas
from stipple.scans.models import Scan, ZoneResult
from stipple.scans.reports import build_report


def export_scans(session: Session, profile: Profile) -> list[schemas.Scan]:
    scans = session.scalars(
        select(Scan)
        .where(Scan.user_id == profile.id)
        .order_by(Scan.captured_at)
        .options(selectinload(Scan.zone_results).undefer(ZoneResult.grid_rows))
    )
    return [build_report(scan, profile) for scan in scans]
