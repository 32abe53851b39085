"""The named bands of a score, which the report, guidance and the planner share."""

from collections.abc import Mapping
from enum import StrEnum

from stipple.domain.skin import Metric, Zone


class Band(StrEnum):
    MINIMAL = "minimal"
    MILD = "mild"
    MODERATE = "moderate"
    MARKED = "marked"


MIN_SCORE_BY_BAND: Mapping[Band, int] = {
    Band.MINIMAL: 0,
    Band.MILD: 20,
    Band.MODERATE: 40,
    Band.MARKED: 60,
}

MIN_CARE_BAND_BY_METRIC: Mapping[Metric, Band] = {
    Metric.PORE_SIZE: Band.MODERATE,
    Metric.OIL: Band.MODERATE,
    Metric.REDNESS: Band.MILD,
    Metric.DARK_SPOTS: Band.MILD,
    Metric.BREAKOUTS: Band.MILD,
    Metric.BLACKHEADS: Band.MILD,
}
"""Ordinary skin has mild pores and oil, so care for those starts one band higher."""

MIN_CARE_BAND_OVERRIDES: Mapping[tuple[Zone, Metric], Band] = {
    (Zone.NOSE, Metric.OIL): Band.MARKED,
    (Zone.NOSE, Metric.REDNESS): Band.MODERATE,
}
"""The median selfie scores one band higher here than in the other zones."""


def classify_band(score: float) -> Band:
    return next(band for band in reversed(Band) if score >= MIN_SCORE_BY_BAND[band])


def get_min_care_score(zone: Zone, metric: Metric) -> int:
    band = MIN_CARE_BAND_OVERRIDES.get((zone, metric), MIN_CARE_BAND_BY_METRIC[metric])
    return MIN_SCORE_BY_BAND[band]


def needs_care(zone: Zone, metric: Metric, score: float) -> bool:
    return score >= get_min_care_score(zone, metric)
