"""Expands candidates into the priced options among which the search chooses."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import product as cartesian_product

from stipple.ingredients.concerns import Effect
from stipple.ingredients.families import Slot, collect_family_ids
from stipple.plans.candidates import Candidate, Requirement
from stipple.plans.formulas import Formula, build_estimate
from stipple.plans.needs import Need
from stipple.plans.suitability import find_opposing_family_ids, list_ingredients_with_effect
from stipple.plans.types import WHOLE_FACE_TYPES, PlanInput, PlanSlots, Product

HELPFUL_INGREDIENT_BONUS = 2
AGGRAVATING_INGREDIENT_PENALTY = 10

SlotFamily = tuple[Slot, str]


@dataclass(frozen=True)
class Option:
    """One product in one or both slots. It is paid for once."""

    candidate: Candidate
    product: Product
    slots: tuple[Slot, ...]
    helpful_ingredients: list[str]
    aggravating_ingredients: list[str]

    @cached_property
    def benefit(self) -> int:
        """The formula's second-best slot costs one point, so it is used only to avoid a clash."""
        benefit = self.candidate.benefit - self.candidate.formula.slots.index(self.slots[0])
        if self.product.sources:
            benefit += HELPFUL_INGREDIENT_BONUS * len(self.helpful_ingredients)
            benefit -= AGGRAVATING_INGREDIENT_PENALTY * len(self.aggravating_ingredients)
        return benefit

    @cached_property
    def coverage(self) -> frozenset[Requirement]:
        """The requirements that the option meets. Only a treatment meets a concern."""
        product_type = self.candidate.formula.product_type
        needs = () if product_type in WHOLE_FACE_TYPES else self.candidate.needs
        return frozenset({product_type, *(need.concern for need in needs)})

    @cached_property
    def families(self) -> frozenset[SlotFamily]:
        family_ids = collect_family_ids(self.product.ingredients)
        return frozenset(cartesian_product(self.slots, family_ids))

    @cached_property
    def blocked_families(self) -> frozenset[SlotFamily]:
        opposing_ids = find_opposing_family_ids(collect_family_ids(self.product.ingredients))
        return frozenset(cartesian_product(self.slots, opposing_ids))


def list_placements(formula: Formula, plan_slots: PlanSlots) -> list[tuple[Slot, ...]]:
    slots = tuple(filter(plan_slots.includes, formula.slots))
    return [(slot,) for slot in slots] if formula.is_single_slot else [slots]


def list_options(
    group: Sequence[Candidate],
    products_by_formula: Mapping[str, Sequence[Product]],
    plan_input: PlanInput,
    needs: Sequence[Need],
) -> list[Option]:
    """Use estimates only if research found no product for any candidate of `group`."""
    has_products = any(products_by_formula.get(candidate.formula.id) for candidate in group)
    options: list[Option] = []
    for candidate in group:
        formula = candidate.formula
        estimate = build_estimate(formula, plan_input.currency)
        zone_needs = [need for need in needs if need.zone in candidate.zones]
        options.extend(
            Option(
                candidate,
                product,
                slots,
                list_ingredients_with_effect(product, Effect.HELPS, zone_needs),
                list_ingredients_with_effect(product, Effect.MAY_AGGRAVATE, zone_needs),
            )
            for product in (products_by_formula.get(formula.id, []) if has_products else [estimate])
            for slots in list_placements(formula, plan_input.slots)
        )
    return options
