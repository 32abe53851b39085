"""Seeds six weeks of scans that improve toward one real analysis of the sample face."""

from collections.abc import Callable, Mapping
from dataclasses import replace
from datetime import timedelta
from functools import cache
from random import Random
from typing import TypeVar

from sqlalchemy.orm import Session

from dev.scans.sample_face import render_framed_sample
from stipple.accounts.models import Profile
from stipple.analysis.types import ScanAnalysis
from stipple.core.clock import get_current_time
from stipple.core.jobs import JobStatus
from stipple.domain.measurements import GridCell, Scores, ZoneMeasurement
from stipple.domain.skin import Metric
from stipple.scans.dependencies import ScanServices
from stipple.scans.models import Scan

SCAN_AGES_DAYS = (42, 40, 37, 35, 33, 30, 28, 25, 23, 21, 18, 16, 14, 11, 9, 7, 5, 3, 2, 1)

INITIAL_EXCESS = {
    Metric.PORE_SIZE: 9,
    Metric.OIL: 12,
    Metric.REDNESS: 14,
    Metric.DARK_SPOTS: 3,
    Metric.BREAKOUTS: 18,
    Metric.BLACKHEADS: 12,
}
"""Score points by which the oldest scan exceeds the sample face."""

DAILY_VARIATION = 1.5

ScoredT = TypeVar("ScoredT", Scores, GridCell)


@cache
def analyze_sample_face(analyze_photo: Callable[[bytes], ScanAnalysis]) -> ScanAnalysis:
    return replace(analyze_photo(render_framed_sample(0)), findings=None)


def shift_scores(values: ScoredT, offsets: Mapping[Metric, float]) -> ScoredT:
    scores = {
        metric.value: min(max(round(score + offset), 0), 100)
        for metric, offset in offsets.items()
        if (score := getattr(values, metric)) is not None
    }
    return replace(values, **scores)


def backdate_zone(zone: ZoneMeasurement, age_days: int, rng: Random) -> ZoneMeasurement:
    if zone.scores is None:
        return zone
    age_fraction = age_days / max(SCAN_AGES_DAYS)
    offsets = {
        metric: rng.gauss(excess * age_fraction, DAILY_VARIATION)
        for metric, excess in INITIAL_EXCESS.items()
    }
    grid = tuple(shift_scores(cell, offsets) for cell in zone.grid)
    return replace(zone, scores=shift_scores(zone.scores, offsets), grid=grid)


def seed_scans(session: Session, services: ScanServices, profile: Profile) -> None:
    analysis = analyze_sample_face(services.analyzer.analyze_photo)
    rng = Random(0)
    for age_days in SCAN_AGES_DAYS:
        captured_at = get_current_time() - timedelta(days=age_days)
        scan = Scan(
            user_id=profile.id,
            status=JobStatus.READY,
            created_at=captured_at,
            captured_at=captured_at.replace(minute=rng.randrange(60)),
            scan_day=captured_at.astimezone().date(),
        )
        zones = tuple(backdate_zone(zone, age_days, rng) for zone in analysis.zones)
        scan.record_analysis(replace(analysis, quality_score=rng.randint(84, 97), zones=zones))
        session.add(scan)
    session.flush()
