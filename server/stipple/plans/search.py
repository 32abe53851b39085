"""Exact search for the best clash-free combination of options within a budget.

This is a multiple-choice knapsack with conflicts, solved by dynamic programming over the groups.
Partial selections that constrain the remaining groups equally are interchangeable, so only their
Pareto frontier of cost and benefit is kept.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from itertools import chain
from typing import NamedTuple

from stipple.plans.candidates import Requirement
from stipple.plans.options import Option, SlotFamily


class Selection(NamedTuple):
    unmet_requirements: frozenset[Requirement]
    options: tuple[Option, ...] = ()
    cost: Decimal = Decimal(0)
    benefit: int = 0
    blocked_families: frozenset[SlotFamily] = frozenset()

    def add_option(self, option: Option) -> "Selection":
        return Selection(
            self.unmet_requirements - option.coverage,
            (*self.options, option),
            self.cost + option.product.price,
            self.benefit + option.benefit,
            self.blocked_families | option.blocked_families,
        )


def find_best_selection(
    groups: Sequence[Sequence[Option]], requirements: frozenset[Requirement], budget: Decimal
) -> Selection:
    """Take at most one option of each group, and meet as many `requirements` as possible.

    Returns the cheapest selection with the greatest benefit within `budget` or, if none fits, the
    cheapest selection.
    """
    selections = [Selection(requirements)]
    for index, group in enumerate(groups):
        selections += [
            selection.add_option(option)
            for selection in selections
            for option in group
            if option.families.isdisjoint(selection.blocked_families)
        ]
        selections = _remove_dominated(selections, list(chain.from_iterable(groups[index + 1 :])))
    affordable_selections = [selection for selection in selections if selection.cost <= budget]
    return affordable_selections[-1] if affordable_selections else selections[0]


def _remove_dominated(
    selections: Iterable[Selection], remaining_options: Sequence[Option]
) -> list[Selection]:
    remaining_families = {family for option in remaining_options for family in option.families}
    remaining_coverage = {item for option in remaining_options for item in option.coverage}
    selections_by_state = defaultdict(list)
    for selection in selections:
        state = (
            selection.blocked_families & remaining_families,
            selection.unmet_requirements & remaining_coverage,
        )
        selections_by_state[state].append(selection)
    return list(chain.from_iterable(map(_find_frontier, selections_by_state.values())))


def _find_frontier(selections: Sequence[Selection]) -> list[Selection]:
    """Return the most complete selections, in strictly rising order of both cost and benefit."""
    min_unmet_count = min(len(selection.unmet_requirements) for selection in selections)
    frontier: list[Selection] = []
    for selection in sorted(selections, key=lambda item: (item.cost, -item.benefit)):
        is_better = not frontier or selection.benefit > frontier[-1].benefit
        if is_better and len(selection.unmet_requirements) == min_unmet_count:
            frontier.append(selection)
    return frontier
