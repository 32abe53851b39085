"""The rules of a careful routine: what a plan must contain and may combine."""

from collections.abc import Sequence

from stipple.domain.skin import Concern
from stipple.guidance.care_plan import can_share_week
from stipple.guidance.treatments import can_combine
from stipple.plans.formulas import Formula
from stipple.plans.needs import Need
from stipple.plans.types import PlanInput, PlanKind, ProductType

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


def needs_moisturizer(formula: Formula) -> bool:
    return formula.treatment.needs_sunscreen or formula.treatment.may_irritate


def can_share_plan(first: Formula, second: Formula, plan_input: PlanInput) -> bool:
    """The limits that a goal sets do not apply to chosen types, which are never dropped."""
    if plan_input.product_types:
        return can_combine(first.treatment, second.treatment)
    return can_share_week(first.treatment, second.treatment, plan_input.care_context)
