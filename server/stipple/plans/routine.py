"""Turns the selected options into ordered steps."""

from collections.abc import Sequence
from typing import get_args

from stipple.domain.schedule import INTRO_WEEK_COUNT
from stipple.domain.skin import Zone
from stipple.ingredients.families import Slot, get_family, is_common_irritant
from stipple.plans.explanations import explain_step
from stipple.plans.needs import Need
from stipple.plans.options import Option
from stipple.plans.schemas import PlanStep, StepIntro, Suggestion
from stipple.plans.search import Selection
from stipple.plans.types import WHOLE_FACE_TYPES, PlanInput, ProductType

APPLICATION_ORDER = {product_type: index for index, product_type in enumerate(ProductType)}


def build_steps(
    selection: Selection,
    all_options: Sequence[Option],
    plan_input: PlanInput,
    needs: Sequence[Need],
) -> list[PlanStep]:
    options = sorted(
        selection.options,
        key=lambda option: APPLICATION_ORDER[option.candidate.formula.product_type],
    )

    def build_step(option: Option, slot: Slot, order: int) -> PlanStep:
        formula = option.candidate.formula
        treatment = formula.treatment
        treated_needs = [
            need
            for index, need in enumerate(needs)
            if option.strengths[index] and selection.get_strongest_option(index) is option
        ]
        intro = StepIntro(weekdays=list(treatment.intro_weekdays), week_count=INTRO_WEEK_COUNT)
        return PlanStep(
            slot=slot,
            order=order,
            product_id=formula.id,
            product_type=formula.product_type,
            family_id=formula.family_id,
            keywords=list(formula.keywords),
            zones=_list_zones(option, treated_needs),
            weekdays=list(treatment.weekdays),
            intro=intro if intro.weekdays else None,
            instruction=formula.instruction,
            reason=explain_step(formula, treated_needs, plan_input),
            caution=get_family(formula.family_id).caution if formula.family_id else None,
            suggestions=_list_suggestions(option, all_options),
        )

    return [
        build_step(option, slot, order)
        for slot in get_args(Slot)
        for order, option in enumerate(
            (option for option in options if slot in option.candidate.slots), start=1
        )
    ]


def _list_zones(option: Option, treated_needs: Sequence[Need]) -> list[Zone]:
    """A treatment stays off the zones whose needs another step treats better."""
    candidate = option.candidate
    if not treated_needs or candidate.formula.product_type in WHOLE_FACE_TYPES:
        return list(candidate.zones)
    return [zone for zone in candidate.zones if any(zone in need.zones for need in treated_needs)]


def _list_suggestions(selected: Option, all_options: Sequence[Option]) -> list[Suggestion]:
    """Other products of the same formula have the same irritant, so a swap adds no clash."""
    alternatives = [
        option
        for option in all_options
        if option.candidate is selected.candidate and option is not selected
    ]
    alternatives.sort(key=lambda option: (-option.benefit, option.product.price))
    return [_build_suggestion(index, item) for index, item in enumerate([selected, *alternatives])]


def _build_suggestion(suggestion_id: int, option: Option) -> Suggestion:
    product = option.product
    return Suggestion(
        id=suggestion_id,
        name=product.full_name,
        est_price=product.price,
        is_estimate=not product.sources,
        ingredients=list(product.ingredients),
        irritants=list(filter(is_common_irritant, product.ingredients)),
        helpful_ingredients=option.helpful_ingredients,
        aggravating_ingredients=option.aggravating_ingredients,
        sources=list(product.sources),
        safety_status=product.safety.status if product.safety else None,
    )
