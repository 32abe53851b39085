"""Derives what a face needs from the report's care plan, or from the goals before any scan."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from stipple.domain.bands import Band, classify_band
from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import CONCERNS_BY_GOAL, Concern, Goal, PoreShape, Zone
from stipple.guidance.care_plan import CareStep, build_care_plan
from stipple.guidance.ranking import classify_pore_concern
from stipple.guidance.treatments import TREATMENTS_BY_CONCERN, Treatment
from stipple.plans.types import PlanInput, PlanKind

PORE_CONCERNS = frozenset(CONCERNS_BY_GOAL[Goal.PORES])
PORE_PLAN_CONCERNS = PORE_CONCERNS | {Concern.OIL, Concern.BLACKHEADS}
TYPICALLY_OILY_ZONES = (Zone.FOREHEAD, Zone.NOSE, Zone.CHIN)


@dataclass(frozen=True)
class Evidence:
    """The highest score of a concern."""

    zone: Zone
    score: int
    pore_shape: PoreShape | None


@dataclass(frozen=True)
class Need:
    concern: Concern
    zones: tuple[Zone, ...]
    is_gentle_only: bool
    evidence: Evidence | None = None
    """None if the need comes from a goal."""
    reported_treatment: Treatment | None = None
    """What the report suggests for the same measurements."""

    def list_treatments(self) -> list[Treatment]:
        """Return the treatments with an active ingredient, in the order of the rule table."""
        return [
            treatment
            for treatment in TREATMENTS_BY_CONCERN[self.concern]
            if treatment.family_id and not (treatment.may_irritate and self.is_gentle_only)
        ]

    def rank_treatments(self) -> list[Treatment]:
        """Return `list_treatments` with `reported_treatment` first."""
        return sorted(self.list_treatments(), key=lambda item: item != self.reported_treatment)


def list_needs(plan_input: PlanInput) -> list[Need]:
    """Return the strongest need first. A pore plan has at least one of `PORE_CONCERNS`."""
    if plan_input.kind is PlanKind.FULL:
        return _list_ranked_needs(plan_input)
    needs = _list_ranked_needs(replace(plan_input, goals=[Goal.PORES, *plan_input.goals]))
    if not any(need.concern in PORE_CONCERNS for need in needs):
        needs.append(_build_maintenance_need(plan_input.rolling_profile))
    return [need for need in needs if need.concern in PORE_PLAN_CONCERNS]


def find_flushed_zones(rolling_profile: Sequence[ZoneMeasurement]) -> set[Zone]:
    return {
        measurement.zone
        for measurement in rolling_profile
        if measurement.scores and classify_band(measurement.scores.redness) is Band.MARKED
    }


def _list_ranked_needs(plan_input: PlanInput) -> list[Need]:
    if not plan_input.has_skin_profile:
        return _list_goal_needs(plan_input.goals)
    care_plan = build_care_plan(plan_input.rolling_profile, plan_input.care_context)
    return [_convert_care_step(step, plan_input.rolling_profile) for step in care_plan.steps]


def _convert_care_step(step: CareStep, rolling_profile: Sequence[ZoneMeasurement]) -> Need:
    concern = step.concern
    evidence = next(
        Evidence(item.zone, concern.score, item.pore_shape)
        for item in rolling_profile
        if item.zone in concern.zones and item.scores
        if item.scores[concern.metric] == concern.score
    )
    return Need(concern.concern, concern.zones, concern.is_gentle_only, evidence, step.treatment)


def _list_goal_needs(goals: Sequence[str]) -> list[Need]:
    concerns = [concerns[0] for goal, concerns in CONCERNS_BY_GOAL.items() if goal in goals]
    return [
        Need(
            concern,
            TYPICALLY_OILY_ZONES if concern in PORE_PLAN_CONCERNS else tuple(Zone),
            is_gentle_only=Goal.REDNESS in goals,
        )
        for concern in concerns
    ]


def _build_maintenance_need(rolling_profile: Sequence[ZoneMeasurement]) -> Need:
    """Return gentle care for the zone with the highest pore score."""
    measurement, scores = max(
        ((item, item.scores) for item in rolling_profile if item.scores),
        key=lambda pair: pair[1].pore_size,
    )
    return Need(
        classify_pore_concern(measurement.pore_shape, scores.oil),
        (measurement.zone,),
        is_gentle_only=True,
        evidence=Evidence(measurement.zone, scores.pore_size, measurement.pore_shape),
    )
