"""The rules of a careful routine: what a plan must contain, may use and may combine."""

from collections.abc import Sequence

from stipple.domain.skin import Concern, Goal
from stipple.guidance.context import find_exclusion
from stipple.guidance.treatments import can_combine
from stipple.plans.formulas import Formula, list_formulas_of_type
from stipple.plans.needs import Need
from stipple.plans.types import PlanInput, PlanKind, ProductType

ACID_AND_RETINOID_FAMILY_IDS = frozenset({"aha", "bha", "pha", "azelaic_acid", "retinoid"})

Requirement = ProductType | Concern


def list_requirements(plan_input: PlanInput, needs: Sequence[Need]) -> frozenset[Requirement]:
    """Return the product types and concerns that a plan never drops to save money."""
    if plan_input.product_types:
        return frozenset(plan_input.product_types)
    requirements: set[Requirement] = {ProductType.CLEANSER}
    if plan_input.kind is PlanKind.PORE:
        requirements.add(needs[0].concern)
    if plan_input.kind is PlanKind.FULL or plan_input.has_dry_skin:
        requirements.add(ProductType.MOISTURIZER)
    if plan_input.slots.includes("am"):
        requirements.add(ProductType.SUNSCREEN)
    return frozenset(requirements)


def needs_sunscreen(formula: Formula) -> bool:
    return formula.family_id in ACID_AND_RETINOID_FAMILY_IDS


def needs_moisturizer(formula: Formula) -> bool:
    return needs_sunscreen(formula) or formula.treatment.may_irritate


def is_every_sunscreen_excluded(plan_input: PlanInput) -> bool:
    return all(
        find_exclusion(formula.treatment, plan_input.care_context)
        for formula in list_formulas_of_type(ProductType.SUNSCREEN)
    )


def can_share_plan(first: Formula, second: Formula, plan_input: PlanInput) -> bool:
    """A plan has one exfoliant. With a redness goal, the planner chooses one irritant at most."""
    if first.product_type is second.product_type is ProductType.EXFOLIANT:
        return False
    are_irritants = first.treatment.may_irritate and second.treatment.may_irritate
    if are_irritants and Goal.REDNESS in plan_input.goals and not plan_input.product_types:
        return False
    return can_combine(first.treatment, second.treatment)
