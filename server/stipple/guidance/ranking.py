"""Decides which concerns of a zone need care, and in which order."""

from collections.abc import Sequence
from dataclasses import dataclass

from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.pore_type import MIN_MIXED_OIL_SCORE
from stipple.domain.skin import GOAL_BY_METRIC, Concern, Metric, PoreShape

MIN_PRIORITY = 50
GOAL_BONUS = 15
STRETCHED_SHAPES = (PoreShape.TEARDROP, PoreShape.ELONGATED)


@dataclass(frozen=True)
class RankedConcern:
    concern: Concern
    metric: Metric
    score: int
    priority: int
    """`score`, plus `GOAL_BONUS` if the metric is one of the user's goals."""


def classify_pore_concern(shape: PoreShape | None, oil_score: int) -> Concern:
    """Pores get oil control unless they are stretched or the zone is not oily."""
    if shape in STRETCHED_SHAPES or oil_score < MIN_MIXED_OIL_SCORE:
        return Concern.FIRMNESS_RELATED_PORES
    return Concern.OIL_PRONE_PORES


def rank_concerns(measurement: ZoneMeasurement, goals: Sequence[str]) -> list[RankedConcern]:
    """Return the concerns that reach `MIN_PRIORITY`, highest first. A hidden zone has none."""
    scores = measurement.scores
    if scores is None:
        return []
    pore_concern = classify_pore_concern(measurement.pore_shape, scores.oil)
    concerns = [
        RankedConcern(
            concern=pore_concern if metric is Metric.PORE_SIZE else Concern(metric),
            metric=metric,
            score=scores[metric],
            priority=scores[metric] + (GOAL_BONUS if goal in goals else 0),
        )
        for metric, goal in GOAL_BY_METRIC.items()
    ]
    notable_concerns = (concern for concern in concerns if concern.priority >= MIN_PRIORITY)
    return sorted(notable_concerns, key=lambda concern: concern.priority, reverse=True)
