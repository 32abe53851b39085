"""Lists a user's ready scans with a summary of each zone."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from stipple.core.jobs import JobStatus
from stipple.core.pagination import Page, fetch_page
from stipple.domain.pore_type import classify_pore_type
from stipple.scans.models import Scan
from stipple.scans.schemas import ScanFields, ScanSummary, ZoneSummary
from stipple.scans.zone_rows import ZoneRow, load_zone_rows


def load_history_page(session: Session, user_id: UUID, offset: int) -> Page[ScanSummary]:
    """Newest capture first."""
    query = (
        select(Scan)
        .where(Scan.user_id == user_id, Scan.status == JobStatus.READY)
        .order_by(Scan.captured_at.desc(), Scan.created_at.desc(), Scan.id.desc())
    )
    scans, next_offset = fetch_page(session, query, offset)
    rows = load_zone_rows(session, [scan.id for scan in scans])
    items = [_summarize_scan(scan, rows[scan.id]) for scan in scans if scan.id in rows]
    return Page(items=items, next_offset=next_offset)


def _summarize_scan(scan: Scan, rows: list[ZoneRow]) -> ScanSummary:
    fields = {name: getattr(scan, name) for name in ScanFields.model_fields}
    return ScanSummary(**fields, zones=list(map(_summarize_zone, rows)))


def _summarize_zone(row: ZoneRow) -> ZoneSummary:
    shape, oil = row.pore_shape, row.scores["oil"]
    pore_type = None if shape is None or oil is None else classify_pore_type(shape, oil)
    return ZoneSummary(**row.scores, zone=row.zone, pore_shape=shape, pore_type=pore_type)
