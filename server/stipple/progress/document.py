"""Builds the JSON of `schemas.Progress`.

PostgreSQL writes it, because years of scan days take too long to load and serialize in Python.
"""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import JSON, ColumnElement, Text, cast, func, select
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.orm import Session, aliased

from stipple.analysis.noise import MEASUREMENT_NOISE
from stipple.domain.measurements import Scores
from stipple.domain.skin import Metric, Zone
from stipple.progress.rolling_profile import ROLLING_WINDOW_DAYS
from stipple.progress.schemas import ProfileZone, ProgressSummary
from stipple.progress.service import load_rolling_profile, select_last_scan_per_day
from stipple.scans.models import Scan, ZoneResult


def build_json_object(**fields: object) -> ColumnElement[Any]:
    pairs = ((to_camel(name), value) for name, value in fields.items())
    return func.json_build_object(*(argument for pair in pairs for argument in pair))


def select_scan_days(user_id: UUID) -> ColumnElement[Any]:
    scans = aliased(Scan, select_last_scan_per_day(user_id).subquery())
    scores = (getattr(ZoneResult, metric).label(to_camel(metric)) for metric in Metric)
    zones = (
        select(ZoneResult.zone, *scores)
        .where(ZoneResult.scan_id == scans.id)
        .order_by(func.array_position(array([zone.value for zone in Zone]), ZoneResult.zone))
        .correlate(scans)
        .subquery()
    )
    scan_day = build_json_object(
        scan_day=scans.scan_day,
        scan_id=scans.id,
        analyzer_version=scans.analyzer_version,
        has_limited_detail=scans.has_limited_detail,
        zones=select(func.json_agg(zones.table_valued())).scalar_subquery(),
    )
    scan_days = func.json_agg(scan_day).aggregate_order_by(scans.scan_day)
    return select(func.coalesce(scan_days, func.json_build_array())).scalar_subquery()


def load_summary(session: Session, user_id: UUID) -> ProgressSummary:
    results = map(ZoneResult.from_measurement, load_rolling_profile(session, user_id))
    return ProgressSummary(
        rolling_profile=[ProfileZone.model_validate(result) for result in results],
        rolling_window_days=ROLLING_WINDOW_DAYS,
        measurement_noise=Scores(**{metric.value: MEASUREMENT_NOISE[metric] for metric in Metric}),
    )


def load_progress_json(session: Session, user_id: UUID) -> str:
    summary = load_summary(session, user_id).model_dump(mode="json", by_alias=True)
    document = build_json_object(
        scan_days=select_scan_days(user_id),
        **{name: cast(value, JSON) for name, value in summary.items()},
    )
    return session.execute(select(cast(document, Text))).scalar_one()
