"""Reads the zones of many scans as tuples, which load several times faster than ORM instances."""

from collections import defaultdict
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, bindparam, func, select
from sqlalchemy.orm import Session

from stipple.domain.measurements import HiddenReason, ShapeEvidence
from stipple.domain.skin import Metric, PoreShape, Zone
from stipple.scans.models import SCORE_COLUMNS, ZONES, ZoneResult

METRIC_NAMES = tuple(metric.value for metric in Metric)

# Binds one array, because psycopg parses a statement with many parameters on every call.
SCAN_IDS = (
    func.unnest(bindparam("scan_ids", type_=ARRAY(Uuid)))
    .table_valued("id", with_ordinality="ordinal")
    .render_derived()
)
SCORES_QUERY = select(SCAN_IDS.c.ordinal - 1, ZoneResult.zone, *SCORE_COLUMNS).join_from(
    SCAN_IDS, ZoneResult, ZoneResult.scan_id == SCAN_IDS.c.id
)
"""Each row starts with the index of its scan in the `scan_ids` parameter."""
ZONE_ROWS_QUERY = SCORES_QUERY.add_columns(
    ZoneResult.hidden_reason, ZoneResult.pore_shape, ZoneResult.shape_evidence
)


class ZoneRow(NamedTuple):
    """The columns of `ZoneResult` that a summary needs."""

    zone: Zone
    scores: dict[str, int | None]
    """Keyed by `METRIC_NAMES`."""
    hidden_reason: HiddenReason | None
    pore_shape: PoreShape | None
    shape_evidence: ShapeEvidence | None


def load_zone_rows(session: Session, scan_ids: Sequence[UUID]) -> dict[UUID, list[ZoneRow]]:
    """Return the zones of `scan_ids`, in their order and that of `Zone`. Omits deleted scans."""
    rows_by_index: dict[int, dict[Zone, ZoneRow]] = defaultdict(dict)
    for row in session.connection().execute(ZONE_ROWS_QUERY, {"scan_ids": scan_ids}).all():
        index, zone, *values, hidden_reason, pore_shape, elongation, taper, standard_error = row
        scores = dict(zip(METRIC_NAMES, values, strict=True))
        evidence = None if elongation is None else ShapeEvidence(elongation, taper, standard_error)
        rows_by_index[index][zone] = ZoneRow(zone, scores, hidden_reason, pore_shape, evidence)
    return {
        scan_ids[index]: [rows_by_index[index][zone] for zone in ZONES]
        for index in sorted(rows_by_index)
    }
