"""Turns the selected options into ordered steps."""

from collections.abc import Sequence
from typing import get_args

from stipple.ingredients.families import Slot, get_family
from stipple.plans.explanations import explain_step
from stipple.plans.options import Option
from stipple.plans.schemas import PlanStep, Suggestion
from stipple.plans.types import ProductType

APPLICATION_ORDER = {product_type: index for index, product_type in enumerate(ProductType)}


def build_suggestion(option: Option) -> Suggestion:
    product = option.product
    return Suggestion(
        name=product.full_name,
        est_price=product.price,
        is_estimate=not product.sources,
        ingredients=list(product.ingredients),
        helpful_ingredients=option.helpful_ingredients,
        aggravating_ingredients=option.aggravating_ingredients,
        sources=list(product.sources),
        safety_status=product.safety.status if product.safety else None,
    )


def list_alternatives(selected: Option, all_options: Sequence[Option]) -> list[Option]:
    """Other products of the same formula have the same actives, so a swap adds no clash."""
    alternatives = [
        option
        for option in all_options
        if option.candidate is selected.candidate
        and option.slots == selected.slots
        and option is not selected
    ]
    return sorted(alternatives, key=lambda option: (-option.benefit, option.product.price))


def build_step(option: Option, slot: Slot, order: int, all_options: Sequence[Option]) -> PlanStep:
    formula = option.candidate.formula
    return PlanStep(
        slot=slot,
        order=order,
        product_id=formula.id,
        product_type=formula.product_type,
        zones=list(option.candidate.zones),
        frequency=formula.frequency,
        instruction=formula.instruction,
        reason=explain_step(option.candidate),
        caution=get_family(formula.family_id).caution if formula.family_id else None,
        suggestions=list(map(build_suggestion, [option, *list_alternatives(option, all_options)])),
    )


def build_steps(
    selected_options: Sequence[Option], all_options: Sequence[Option]
) -> list[PlanStep]:
    options = sorted(
        selected_options,
        key=lambda option: APPLICATION_ORDER[option.candidate.formula.product_type],
    )
    return [
        build_step(option, slot, order, all_options)
        for slot in get_args(Slot)
        for order, option in enumerate((item for item in options if slot in item.slots), start=1)
    ]
