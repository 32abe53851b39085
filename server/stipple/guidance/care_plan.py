"""Chooses one set of treatments for the whole face."""

from collections.abc import Sequence
from dataclasses import dataclass

from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import Concern, Goal
from stipple.guidance.context import (
    CareContext,
    Exclusion,
    ExclusionReason,
    find_exclusion,
    is_every_sunscreen_excluded,
)
from stipple.guidance.ranking import FaceConcern, rank_face_concerns
from stipple.guidance.treatments import (
    CERAMIDES,
    CLEANSER,
    MOISTURIZER,
    SUNSCREEN,
    TREATMENTS_BY_CONCERN,
    Treatment,
    can_combine,
)

TARGET_TREATMENT_COUNT = 3


@dataclass(frozen=True)
class CareStep:
    concern: FaceConcern
    treatment: Treatment


@dataclass(frozen=True)
class CarePlan:
    steps: list[CareStep]
    """One for each concern, highest priority first. Several can share a treatment."""
    basics: list[Treatment]
    """Daily care for the whole face."""
    exclusions: list[Exclusion]
    """The treatments that were ruled out and would otherwise be preferred."""


def build_care_plan(measurements: Sequence[ZoneMeasurement], context: CareContext) -> CarePlan:
    """The highest score chooses its treatment first, whatever the goals."""
    treatments: dict[Concern, Treatment] = {}
    for concern in rank_face_concerns(measurements, goals=()):
        treatments[concern.concern] = _select_treatment(concern, [*treatments.values()], context)

    steps = [
        CareStep(concern, treatments[concern.concern])
        for concern in rank_face_concerns(measurements, context.goals)
    ]
    exclusions = {
        exclusion.treatment: exclusion
        for step in steps
        for exclusion in _list_exclusions(step, context)
        if exclusion.treatment not in treatments.values()
    }
    return CarePlan(steps, _list_basics(context), list(exclusions.values()))


def can_share_week(first: Treatment, second: Treatment, context: CareContext) -> bool:
    """With a redness goal, a week has one irritant at most."""
    are_two_irritants = first != second and first.may_irritate and second.may_irritate
    return can_combine(first, second) and not (are_two_irritants and Goal.REDNESS in context.goals)


def _select_treatment(
    concern: FaceConcern, selected: Sequence[Treatment], context: CareContext
) -> Treatment:
    """A low or late concern reuses a member of `selected` if it can, to keep the plan short."""
    if not concern.is_pronounced or len(set(selected)) >= TARGET_TREATMENT_COUNT:
        for treatment in TREATMENTS_BY_CONCERN[concern.concern]:
            if treatment in selected and not _find_concern_exclusion(treatment, concern, context):
                return treatment
    return next(
        treatment
        for treatment in _list_candidates(concern)
        if not _find_concern_exclusion(treatment, concern, context)
        and all(can_share_week(treatment, other, context) for other in selected)
    )


def _list_basics(context: CareContext) -> list[Treatment]:
    uses_ceramides = context.has_dry_skin and not find_exclusion(CERAMIDES, context)
    basics = [CLEANSER, CERAMIDES if uses_ceramides else MOISTURIZER]
    return basics if is_every_sunscreen_excluded(context) else [*basics, SUNSCREEN]


def _list_candidates(concern: FaceConcern) -> list[Treatment]:
    treatments = TREATMENTS_BY_CONCERN[concern.concern]
    return [item for item in treatments if concern.justifies_irritant or not item.may_irritate]


def _find_concern_exclusion(
    treatment: Treatment, concern: FaceConcern, context: CareContext
) -> Exclusion | None:
    if exclusion := find_exclusion(treatment, context):
        return exclusion
    needs_sunscreen = treatment is SUNSCREEN or treatment.needs_sunscreen
    if needs_sunscreen and is_every_sunscreen_excluded(context):
        return Exclusion(treatment, ExclusionReason.AVOID_LIST)
    if treatment.may_irritate and concern.has_marked_redness:
        return Exclusion(treatment, ExclusionReason.REDNESS)
    return None


def _list_exclusions(step: CareStep, context: CareContext) -> list[Exclusion]:
    """Return the exclusions that precede the concern's first allowed candidate."""
    exclusions = []
    for treatment in _list_candidates(step.concern):
        exclusion = _find_concern_exclusion(treatment, step.concern, context)
        if exclusion is None:
            break
        exclusions.append(exclusion)
    return exclusions
