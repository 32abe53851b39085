"""Builds the response bodies of a stored plan."""

from collections.abc import Sequence
from decimal import Decimal

from pydantic import BaseModel, Field

from stipple.plans import schemas
from stipple.plans.models import Plan
from stipple.plans.routine import APPLICATION_ORDER
from stipple.plans.types import PlanSlots, ProductType


class SuggestionOutline(BaseModel):
    name: str
    est_price: Decimal
    is_estimate: bool
    ingredients: list[str]


class StepOutline(BaseModel):
    slot: PlanSlots
    product_id: str
    product_type: ProductType
    family_id: str | None
    keywords: list[str]
    suggestions: list[SuggestionOutline]


class RoutineOutline(BaseModel):
    """The fields of a stored `Routine` that a summary needs. The others are slow to validate."""

    steps: list[StepOutline] = Field(default_factory=list)
    applied_avoid_terms: list[str] = Field(default_factory=list)


def list_products(steps: Sequence[StepOutline]) -> list[schemas.PlanProduct]:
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
            ingredients=suggestion.ingredients,
            slots=PlanSlots.BOTH if step.product_id in products else step.slot,
        )
    return sorted(products.values(), key=lambda product: APPLICATION_ORDER[product.product_type])


def build_summary(plan: Plan) -> schemas.PlanSummary:
    outline = RoutineOutline.model_validate(plan.routine_json)
    return schemas.PlanSummary(
        **{name: getattr(plan, name) for name in schemas.PlanFields.model_fields},
        products=list_products(outline.steps),
        applied_avoid_terms=outline.applied_avoid_terms,
    )


def build_plan(plan: Plan) -> schemas.Plan:
    return schemas.Plan(**dict(build_summary(plan)) | dict(plan.routine))
