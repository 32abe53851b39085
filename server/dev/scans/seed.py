"""Seeds twelve weeks of scans of the sample face, in which only the cheek pores change."""

from collections.abc import Callable, Mapping
from dataclasses import replace
from datetime import timedelta
from functools import cache
from random import Random
from typing import TypeVar

import numpy as np
from sqlalchemy.orm import Session

from dev.scans.sample_face import render_framed_sample
from stipple.accounts.models import Profile
from stipple.analysis.types import ScanAnalysis
from stipple.core.clock import get_current_time
from stipple.core.jobs import JobStatus
from stipple.domain.measurements import GridCell, Scores, ZoneMeasurement
from stipple.domain.skin import Metric
from stipple.guidance.ranking import CHEEKS
from stipple.scans.dependencies import ScanServices
from stipple.scans.models import Scan

SCAN_AGES_DAYS = (*range(85, 20, -4), 18, 15, 12, 9, 7, 5, 3, 1)

CHEEK_PORE_DROP = 18
"""In points. The drop is linear over `DROP_AGES_DAYS`."""
DROP_AGES_DAYS = (20, 50)

UNCERTAINTY = Scores(*[4] * len(Metric))
DAILY_VARIATION = 3
"""The standard deviation of a score between days, in points."""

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
    offsets = {metric: rng.gauss(0, DAILY_VARIATION) for metric in Metric}
    if zone.zone in CHEEKS:
        offsets[Metric.PORE_SIZE] += float(
            np.interp(age_days, DROP_AGES_DAYS, (0, CHEEK_PORE_DROP))
        )
    grid = tuple(shift_scores(cell, offsets) for cell in zone.grid)
    return replace(
        zone, scores=shift_scores(zone.scores, offsets), uncertainty=UNCERTAINTY, grid=grid
    )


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
            is_flash_used=True,
        )
        zones = tuple(backdate_zone(zone, age_days, rng) for zone in analysis.zones)
        scan.record_analysis(replace(analysis, quality_score=rng.randint(84, 97), zones=zones))
        session.add(scan)
    session.flush()
