"""Derives what each zone needs from the rolling profile, or from the goals before any scan."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import GOAL_BY_METRIC, Concern, Metric, PoreShape, Zone
from stipple.guidance.ranking import (
    MIN_PRIORITY,
    classify_pore_concern,
    rank_concerns,
)
from stipple.guidance.zone_guidance import MIN_SENSITIVE_REDNESS_SCORE, requires_gentle_care
from stipple.plans.types import PlanInput, PlanKind

PORE_CONCERNS = frozenset({Concern.OIL_PRONE_PORES, Concern.FIRMNESS_RELATED_PORES})
PORE_PLAN_CONCERNS = PORE_CONCERNS | {Concern.OIL, Concern.BLACKHEADS}
TYPICALLY_OILY_ZONES = (Zone.FOREHEAD, Zone.NOSE, Zone.CHIN)


@dataclass(frozen=True)
class Need:
    zone: Zone
    concern: Concern
    priority: int
    score: int | None = None
    """None if the need comes from a goal."""
    pore_shape: PoreShape | None = None
    is_gentle_only: bool = False


def list_needs(plan_input: PlanInput) -> list[Need]:
    """A pore plan has only pore-related needs, and at least one of `PORE_CONCERNS`."""
    if plan_input.kind is PlanKind.FULL:
        return _list_ranked_needs(plan_input, plan_input.goals)
    goals = [*plan_input.goals, GOAL_BY_METRIC[Metric.PORE_SIZE]]
    needs = _list_ranked_needs(plan_input, goals)
    if not any(need.concern in PORE_CONCERNS for need in needs):
        needs.append(_build_maintenance_need(plan_input.rolling_profile))
    return [need for need in needs if need.concern in PORE_PLAN_CONCERNS]


def find_sensitive_zones(rolling_profile: Sequence[ZoneMeasurement]) -> set[Zone]:
    return {
        measurement.zone
        for measurement in rolling_profile
        if measurement.scores and measurement.scores.redness >= MIN_SENSITIVE_REDNESS_SCORE
    }


def _list_ranked_needs(plan_input: PlanInput, goals: Sequence[str]) -> list[Need]:
    if not plan_input.has_skin_profile:
        return _list_goal_needs(goals)
    return [
        Need(
            measurement.zone,
            ranked.concern,
            ranked.priority,
            ranked.score,
            measurement.pore_shape,
            requires_gentle_care(ranked.concern, measurement.scores, measurement.pore_shape),
        )
        for measurement in plan_input.rolling_profile
        if measurement.scores
        for ranked in rank_concerns(measurement, goals)
    ]


def _list_goal_needs(goals: Sequence[str]) -> list[Need]:
    concerns = [
        Concern.OIL_PRONE_PORES if metric is Metric.PORE_SIZE else Concern(metric)
        for metric, goal in GOAL_BY_METRIC.items()
        if goal in goals
    ]
    return [
        Need(zone, concern, MIN_PRIORITY, is_gentle_only=Concern.REDNESS in concerns)
        for concern in concerns
        for zone in (TYPICALLY_OILY_ZONES if concern in PORE_PLAN_CONCERNS else Zone)
    ]


def _build_maintenance_need(rolling_profile: Sequence[ZoneMeasurement]) -> Need:
    """Return gentle care for the zone with the highest pore score."""
    needs = (
        Need(
            measurement.zone,
            classify_pore_concern(measurement.pore_shape, scores.oil),
            priority=scores.pore_size,
            score=scores.pore_size,
            pore_shape=measurement.pore_shape,
        )
        for measurement in rolling_profile
        if (scores := measurement.scores)
    )
    return replace(max(needs, key=lambda need: need.priority), is_gentle_only=True)
