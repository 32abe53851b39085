"""Chooses one set of treatments for the whole face."""

from collections.abc import Sequence
from dataclasses import dataclass

from stipple.domain.bands import Band
from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import Concern
from stipple.guidance.context import CareContext, Exclusion, ExclusionReason, find_exclusion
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
    """The highest score chooses its treatment first, so goals change only the order of steps."""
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
    basics = [CLEANSER, _select_moisturizer(context), SUNSCREEN]
    return CarePlan(steps, basics, list(exclusions.values()))


def _select_treatment(
    concern: FaceConcern, selected: Sequence[Treatment], context: CareContext
) -> Treatment:
    """A mild or late concern reuses a member of `selected` if it can, to keep the plan short."""
    if concern.band is Band.MILD or len(set(selected)) >= TARGET_TREATMENT_COUNT:
        for treatment in TREATMENTS_BY_CONCERN[concern.concern]:
            if treatment in selected and not _find_concern_exclusion(treatment, concern, context):
                return treatment
    return next(
        treatment
        for treatment in _list_candidates(concern)
        if not _find_concern_exclusion(treatment, concern, context)
        and all(can_combine(treatment, other) for other in selected)
    )


def _select_moisturizer(context: CareContext) -> Treatment:
    if context.has_dry_skin and not find_exclusion(CERAMIDES, context):
        return CERAMIDES
    return MOISTURIZER


def _list_candidates(concern: FaceConcern) -> list[Treatment]:
    treatments = TREATMENTS_BY_CONCERN[concern.concern]
    return [item for item in treatments if concern.justifies_irritant or not item.may_irritate]


def _find_concern_exclusion(
    treatment: Treatment, concern: FaceConcern, context: CareContext
) -> Exclusion | None:
    if exclusion := find_exclusion(treatment, context):
        return exclusion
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
