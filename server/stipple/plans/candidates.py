"""Decides which formulas a plan may use, where they go, and which are alternatives."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from typing import get_args

from stipple.domain.skin import Concern, Goal, Zone
from stipple.guidance.context import find_exclusion, is_every_sunscreen_excluded
from stipple.guidance.treatments import TREATMENTS_BY_CONCERN
from stipple.ingredients.families import Slot
from stipple.plans.formulas import Formula, load_formulas
from stipple.plans.needs import Need, find_flushed_zones
from stipple.plans.types import WHOLE_FACE_TYPES, PlanInput, ProductType

MAX_AUTOMATIC_TREATMENTS = 4
FIXED_SLOT_TYPES = (ProductType.RETINOID, ProductType.SUNSCREEN)
MAX_STRENGTH = max(map(len, TREATMENTS_BY_CONCERN.values()))

SUITED_CONCERN_BENEFIT = 20
SUITED_TRAIT_BENEFIT = 100
# Negative, so a formula that suits nothing is used only to treat a need or meet a requirement.
UNSUITED_BENEFIT = -20
UNSUITED_IRRITANT_BENEFIT = -100


@dataclass(frozen=True)
class Candidate:
    formula: Formula
    strengths: Mapping[Need, int]
    """The needs that it treats, strongest need first. A need's first choice has `MAX_STRENGTH`."""
    benefit: int
    """Ranks selections that treat the needs equally well."""
    zones: tuple[Zone, ...]
    """Empty if the formula is too harsh for every zone."""
    slots: tuple[Slot, ...]
    """Empty if the plan covers none of the formula's slots."""

    @property
    def merit(self) -> tuple[int, int]:
        """A sort key. The better candidate has the greater one."""
        return max(self.strengths.values(), default=0), self.benefit

    @property
    def main_need(self) -> Need | None:
        return max(self.strengths, key=self.strengths.__getitem__, default=None)


def build_candidate(formula: Formula, plan_input: PlanInput, needs: Sequence[Need]) -> Candidate:
    treatment = formula.treatment
    strengths = {
        need: MAX_STRENGTH - treatments.index(treatment)
        for need in needs
        if treatment in (treatments := need.rank_treatments())
    }
    zones = set(Zone)
    if strengths and formula.product_type not in WHOLE_FACE_TYPES:
        zones = {zone for need in strengths for zone in need.zones}
    if treatment.may_irritate:
        zones -= find_flushed_zones(plan_input.rolling_profile)
    return Candidate(
        formula,
        strengths,
        _compute_benefit(formula, plan_input, needs),
        zones=tuple(zone for zone in Zone if zone in zones),
        slots=tuple(filter(plan_input.slots.includes, treatment.slots)),
    )


def list_candidate_groups(plan_input: PlanInput, needs: Sequence[Need]) -> list[list[Candidate]]:
    """Return groups of alternatives, each best first. A plan uses at most one of each group.

    Without chosen types, treatments precede the basics, because one can require a moisturizer.
    """
    candidates = [
        candidate
        for formula in load_formulas()
        if not find_exclusion(formula.treatment, plan_input.care_context)
        and (candidate := build_candidate(formula, plan_input, needs)).zones
    ]
    candidates.sort(key=lambda candidate: candidate.merit, reverse=True)
    if plan_input.product_types:
        return [
            group
            for product_type in plan_input.product_types
            for group in _group_chosen_type(_filter_by_type(candidates, product_type), plan_input)
        ]

    candidates = [candidate for candidate in candidates if candidate.slots]
    if is_every_sunscreen_excluded(plan_input.care_context):
        candidates = [item for item in candidates if not item.formula.treatment.needs_sunscreen]
    basic_groups = [_filter_by_type(candidates, product_type) for product_type in WHOLE_FACE_TYPES]
    return _group_treatments_by_need(candidates, needs) + basic_groups


def _compute_benefit(formula: Formula, plan_input: PlanInput, needs: Sequence[Need]) -> int:
    concern_count = sum(need.concern in formula.suits for need in needs)
    trait_count = sum(trait in formula.suits for trait in plan_input.skin_traits)
    if concern_count or trait_count:
        return concern_count * SUITED_CONCERN_BENEFIT + trait_count * SUITED_TRAIT_BENEFIT
    return UNSUITED_IRRITANT_BENEFIT if formula.treatment.may_irritate else UNSUITED_BENEFIT


def _filter_by_type(candidates: Sequence[Candidate], product_type: ProductType) -> list[Candidate]:
    return [item for item in candidates if item.formula.product_type is product_type]


def _prefer_gentle(candidates: list[Candidate]) -> list[Candidate]:
    """Return the candidates that are not irritants or, if there are none, all of them."""
    return [item for item in candidates if not item.formula.treatment.may_irritate] or candidates


def _group_chosen_type(candidates: list[Candidate], plan_input: PlanInput) -> list[list[Candidate]]:
    """Firming serums form their own group, so that different zones can get different serums."""
    if Goal.REDNESS in plan_input.goals:
        candidates = _prefer_gentle(candidates)
    groups: dict[bool, list[Candidate]] = defaultdict(list)
    for candidate in _fit_into_plan_slots(candidates, plan_input):
        is_firming = any(
            need.concern is Concern.FIRMNESS_RELATED_PORES for need in candidate.strengths
        )
        groups[is_firming and candidate.formula.product_type is ProductType.SERUM].append(candidate)
    return list(groups.values())


def _fit_into_plan_slots(candidates: list[Candidate], plan_input: PlanInput) -> list[Candidate]:
    """A chosen type that belongs only in the slot that the plan lacks moves to the other one."""
    plan_slots = tuple(filter(plan_input.slots.includes, get_args(Slot)))
    return [candidate for candidate in candidates if candidate.slots] or [
        replace(candidate, slots=plan_slots)
        for candidate in _prefer_gentle(candidates)
        if candidate.formula.product_type not in FIXED_SLOT_TYPES
    ]


def _group_treatments_by_need(
    candidates: Sequence[Candidate], needs: Sequence[Need]
) -> list[list[Candidate]]:
    treatments = [item for item in candidates if item.formula.product_type not in WHOLE_FACE_TYPES]
    groups = ([item for item in treatments if item.main_need is need] for need in needs)
    return list(filter(None, groups))[:MAX_AUTOMATIC_TREATMENTS]
