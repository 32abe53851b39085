"""Writes why a step is in a plan, and why a product type is not."""

from collections.abc import Sequence

from stipple.domain.skin import Concern, PoreShape
from stipple.guidance.context import ExclusionReason, find_exclusion
from stipple.guidance.ranking import STRETCHED_SHAPES
from stipple.plans.candidates import build_candidate
from stipple.plans.formulas import Formula, list_formulas_of_type
from stipple.plans.needs import PORE_CONCERNS, Need
from stipple.plans.types import WHOLE_FACE_TYPES, PlanInput, PlanSlots, ProductType

PORE_DESCRIPTIONS = {
    PoreShape.ROUND: "round pores",
    PoreShape.TEARDROP: "teardrop-shaped pores",
    PoreShape.ELONGATED: "elongated pores",
    None: "pores",
}


def describe_concern(need: Need) -> str:
    if need.concern not in PORE_CONCERNS:
        return need.concern.replace("_", " ")
    pore_shape = need.evidence.pore_shape if need.evidence else None
    if need.concern is Concern.FIRMNESS_RELATED_PORES and pore_shape not in STRETCHED_SHAPES:
        return "pores with little oil"
    return PORE_DESCRIPTIONS[pore_shape]


def describe_need(need: Need) -> str:
    if need.evidence is None:
        return f"You asked for help with {describe_concern(need)}."
    zone_name = need.evidence.zone.replace("_", " ")
    return f"Your {zone_name} scores {need.evidence.score} for {describe_concern(need)}."


def describe_missing_slot(plan_input: PlanInput) -> str:
    return "evening" if plan_input.slots is PlanSlots.AM else "morning"


def explain_step(formula: Formula, treated_needs: Sequence[Need], plan_input: PlanInput) -> str:
    suited_traits = [trait for trait in plan_input.skin_traits if trait in formula.suits]
    if treated_needs:
        cause = describe_need(treated_needs[0])
    elif suited_traits:
        cause = f"You told us that your skin is {' and '.join(suited_traits)}."
    elif formula.product_type in WHOLE_FACE_TYPES:
        cause = "This is a daily basic."
    else:
        cause = "You asked for this step."
    return f"{cause} {formula.purpose}"


def explain_unmet_type(product_type: ProductType, plan_input: PlanInput) -> str:
    formulas = list_formulas_of_type(product_type)
    exclusions = [find_exclusion(item.treatment, plan_input.care_context) for item in formulas]
    candidates = [
        build_candidate(formula, plan_input, needs=[])
        for formula, exclusion in zip(formulas, exclusions, strict=True)
        if exclusion is None
    ]
    if not candidates:
        terms = [f"“{item.avoid_term}”" for item in exclusions if item and item.avoid_term]
        term_list = ", ".join(dict.fromkeys(terms))
        reasons = {item.reason for item in exclusions if item}
        causes = {
            ExclusionReason.AVOID_LIST: f"have something you avoid: {term_list}",
            ExclusionReason.SENSITIVE_SKIN: "sting sensitive skin",
            ExclusionReason.DRY_SKIN: "make dry skin drier",
        }
        cause = " or ".join(text for reason, text in reversed(causes.items()) if reason in reasons)
        return f"Every kind we could suggest may {cause}."
    if not any(candidate.zones for candidate in candidates):
        return "Your scans show redness in every zone, and this could make it more visible."
    if not any(candidate.slots for candidate in candidates):
        missing_slot = describe_missing_slot(plan_input)
        return f"It belongs in the {missing_slot}, which this plan doesn't cover."
    return "It would clash with another step on the same days."
