"""Builds the response bodies of a stored plan."""

from collections.abc import Sequence

from stipple.plans import schemas
from stipple.plans.models import Plan
from stipple.plans.routine import APPLICATION_ORDER
from stipple.plans.types import PlanSlots


def list_products(steps: Sequence[schemas.PlanStep]) -> list[schemas.PlanProduct]:
    products: dict[str, schemas.PlanProduct] = {}
    for step in steps:
        suggestion = step.suggestions[0]
        products[step.product_id] = schemas.PlanProduct(
            id=step.product_id,
            product_type=step.product_type,
            family_id=step.family_id,
            keywords=step.keywords,
            name=suggestion.name,
            est_price=suggestion.est_price,
            is_estimate=suggestion.is_estimate,
            slots=PlanSlots.BOTH if step.product_id in products else PlanSlots(step.slot),
        )
    return sorted(products.values(), key=lambda product: APPLICATION_ORDER[product.product_type])


def build_summary(plan: Plan) -> schemas.PlanSummary:
    stored_fields = dict(schemas.PlanFields.model_validate(plan))
    return schemas.PlanSummary(**stored_fields, products=list_products(plan.routine.steps))


def build_plan(plan: Plan) -> schemas.Plan:
    return schemas.Plan(**dict(build_summary(plan)), **dict(plan.routine))
