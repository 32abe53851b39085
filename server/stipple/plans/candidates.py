"""Decides which formulas a plan may use, where they go, and what the plan must contain."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from stipple.domain.skin import Concern, Zone
from stipple.ingredients.avoid import find_excluding_term
from stipple.plans.formulas import Formula, load_formulas
from stipple.plans.needs import PORE_CONCERNS, Need, find_sensitive_zones
from stipple.plans.types import WHOLE_FACE_TYPES, PlanInput, PlanKind, ProductType

MAX_AUTOMATIC_TREATMENTS = 4
# Negative, so a formula that serves no need is used only to meet a requirement.
UNTARGETED_BENEFIT = -100
UNTARGETED_IRRITANT_BENEFIT = -200

Requirement = ProductType | Concern


@dataclass(frozen=True)
class Candidate:
    formula: Formula
    needs: tuple[Need, ...]
    """The needs that the formula serves, the best-served first."""
    zones: tuple[Zone, ...]

    @property
    def benefit(self) -> int:
        """The sum, over the concerns served, of strength times the highest priority."""
        if not self.needs:
            return UNTARGETED_IRRITANT_BENEFIT if self.formula.may_irritate else UNTARGETED_BENEFIT
        return sum(
            strength
            * max((need.priority for need in self.needs if need.concern is concern), default=0)
            for concern, strength in self.formula.strengths.items()
        )


def list_requirements(plan_input: PlanInput, needs: Sequence[Need]) -> frozenset[Requirement]:
    """Return the product types and concerns that a plan never drops to save money."""
    requirements: set[Requirement]
    if plan_input.product_types:
        requirements = set(plan_input.product_types)
    elif plan_input.kind is PlanKind.FULL:
        requirements = {ProductType.CLEANSER, ProductType.MOISTURIZER}
    else:
        requirements = {ProductType.CLEANSER, *PORE_CONCERNS & {need.concern for need in needs}}
    if plan_input.slots.includes("am"):
        requirements.add(ProductType.SUNSCREEN)
    return frozenset(requirements)


def build_candidate(formula: Formula, plan_input: PlanInput, needs: Sequence[Need]) -> Candidate:
    """`zones` is empty if the formula is too harsh for every zone."""
    served_needs = [
        need
        for need in needs
        if need.concern in formula.strengths and not (formula.may_irritate and need.is_gentle_only)
    ]
    served_needs.sort(key=lambda need: -formula.strengths[need.concern] * need.priority)
    zones = set(Zone)
    if served_needs and formula.product_type not in WHOLE_FACE_TYPES:
        zones = {need.zone for need in served_needs}
    if formula.may_irritate:
        zones -= find_sensitive_zones(plan_input.rolling_profile)
    return Candidate(formula, tuple(served_needs), tuple(zone for zone in Zone if zone in zones))


def list_candidate_groups(plan_input: PlanInput, needs: Sequence[Need]) -> list[list[Candidate]]:
    """Return groups of alternatives, each best first. A plan uses at most one of each group."""
    candidates = [
        candidate
        for formula in load_formulas()
        if any(map(plan_input.slots.includes, formula.slots))
        and not find_excluding_term(formula.ingredients, formula.family_id, plan_input.avoid_terms)
        and (candidate := build_candidate(formula, plan_input, needs)).zones
    ]
    candidates.sort(key=lambda candidate: -candidate.benefit)
    if plan_input.product_types:
        groups = _group_by_type(candidates, [*plan_input.product_types, ProductType.SUNSCREEN])
        # Without scores, no zone is known to be free of the redness that the user reported.
        if not plan_input.has_skin_profile and any(need.is_gentle_only for need in needs):
            return [_remove_irritants(group) or group for group in groups]
        return groups
    return _group_by_type(candidates, WHOLE_FACE_TYPES) + _group_treatments_by_concern(candidates)


def _remove_irritants(candidates: Sequence[Candidate]) -> list[Candidate]:
    return [candidate for candidate in candidates if not candidate.formula.may_irritate]


def _group_by_type(
    candidates: Sequence[Candidate], product_types: Sequence[ProductType]
) -> list[list[Candidate]]:
    """Firming serums form their own group, so that different zones can get different serums."""
    groups: dict[tuple[ProductType, bool], list[Candidate]] = defaultdict(list)
    for candidate in candidates:
        product_type = candidate.formula.product_type
        is_firming = Concern.FIRMNESS_RELATED_PORES in candidate.formula.strengths
        if product_type in product_types:
            groups[product_type, is_firming and product_type is ProductType.SERUM].append(candidate)
    return list(groups.values())


def _group_treatments_by_concern(candidates: Sequence[Candidate]) -> list[list[Candidate]]:
    """Keep the groups of the pore concerns, and then those with the greatest benefit."""
    groups: dict[Concern, list[Candidate]] = defaultdict(list)
    for candidate in candidates:
        if candidate.needs and candidate.formula.product_type not in WHOLE_FACE_TYPES:
            groups[candidate.needs[0].concern].append(candidate)
    concerns = sorted(groups, key=lambda concern: concern not in PORE_CONCERNS)
    return [groups[concern] for concern in concerns[:MAX_AUTOMATIC_TREATMENTS]]
