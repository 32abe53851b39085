"""Writes why a step is in a plan, and why a product type is not."""

from stipple.domain.skin import Concern, PoreShape
from stipple.guidance.ranking import STRETCHED_SHAPES
from stipple.ingredients.avoid import find_excluding_term
from stipple.plans.candidates import Candidate, build_candidate
from stipple.plans.formulas import load_formulas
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
    if need.concern is Concern.FIRMNESS_RELATED_PORES and need.pore_shape not in STRETCHED_SHAPES:
        return "pores, with little oil"
    return PORE_DESCRIPTIONS[need.pore_shape]


def describe_need(need: Need) -> str:
    if need.score is None:
        return f"You asked for help with {describe_concern(need)}."
    return f"Your {need.zone.replace('_', ' ')} scores {need.score} for {describe_concern(need)}."


def explain_step(candidate: Candidate) -> str:
    if candidate.needs:
        cause = describe_need(candidate.needs[0])
    elif candidate.formula.product_type in WHOLE_FACE_TYPES:
        cause = "This is a basic for all skin."
    else:
        cause = "You asked for this step."
    return f"{cause} {candidate.formula.purpose}"


def explain_unmet_type(product_type: ProductType, plan_input: PlanInput) -> str:
    formulas = [formula for formula in load_formulas() if formula.product_type is product_type]
    if not any(plan_input.slots.includes(slot) for formula in formulas for slot in formula.slots):
        missing_slot = "evening" if plan_input.slots is PlanSlots.AM else "morning"
        return f"It belongs in the {missing_slot}, which this plan doesn't cover."

    excluding_terms = {
        formula.id: find_excluding_term(
            formula.ingredients, formula.family_id, plan_input.avoid_terms
        )
        for formula in formulas
    }
    allowed_formulas = [formula for formula in formulas if not excluding_terms[formula.id]]
    if not allowed_formulas:
        terms = dict.fromkeys(f"“{term}”" for term in excluding_terms.values())
        return f"Every kind we could suggest may have something you avoid: {', '.join(terms)}."
    if not any(build_candidate(formula, plan_input, []).zones for formula in allowed_formulas):
        return "Your scans show redness in every zone, and this could make it more visible."
    return "It would clash with another step at the same time of day."
