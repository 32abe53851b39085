"""Exact search for the best compatible combination of options at every budget.

This is a multiple-choice knapsack with conflicts, solved by dynamic programming over the groups.
Partial selections that the remaining groups extend in the same way are interchangeable, so only
their Pareto frontier of cost and value is kept.
"""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from decimal import Decimal
from itertools import chain
from typing import NamedTuple

from stipple.plans.options import Option
from stipple.plans.rules import Requirement


class Selection(NamedTuple):
    unmet_requirements: frozenset[Requirement]
    strengths: tuple[int, ...]
    """The highest strength among `options` for each need, strongest need first."""
    options: tuple[Option, ...] = ()
    cost: Decimal = Decimal(0)
    benefit: int = 0
    blocked_formula_ids: frozenset[str] = frozenset()

    @property
    def value(self) -> tuple[tuple[int, ...], int]:
        """Compared lexicographically: no gain for weaker needs outweighs one for a stronger."""
        return self.strengths, self.benefit

    def get_strongest_option(self, need_index: int) -> Option:
        return max(self.options, key=lambda option: option.strengths[need_index])

    def add_option(self, option: Option) -> "Selection":
        return Selection(
            (self.unmet_requirements | option.prerequisites) - option.coverage,
            tuple(map(max, self.strengths, option.strengths)),
            (*self.options, option),
            self.cost + option.product.price,
            self.benefit + option.benefit,
            self.blocked_formula_ids | option.blocked_formula_ids,
        )


def find_efficient_selections(
    groups: Sequence[Sequence[Option]], requirements: frozenset[Requirement], need_count: int
) -> list[Selection]:
    """Take at most one option of each group, and meet as many `requirements` as possible.

    Returns the selections in strictly rising order of both cost and value. The group that meets an
    option's prerequisites must follow that option's group.
    """
    selections = [Selection(requirements, strengths=(0,) * need_count)]
    for index, group in enumerate(groups):
        selections += [
            selection.add_option(option)
            for selection in selections
            for option in group
            if option.candidate.formula.id not in selection.blocked_formula_ids
        ]
        selections = _remove_dominated(selections, list(chain.from_iterable(groups[index + 1 :])))
    return selections


def select_within_budget(selections: Sequence[Selection], budget: Decimal) -> Selection:
    """Return the last of `selections` that costs at most `budget`, or else the first."""
    return next((item for item in reversed(selections) if item.cost <= budget), selections[0])


def _remove_dominated(
    selections: Iterable[Selection], remaining_options: Sequence[Option]
) -> list[Selection]:
    formula_ids = {option.candidate.formula.id for option in remaining_options}
    coverage = {item for option in remaining_options for item in option.coverage}
    # Remaining options cannot tell apart strengths at or above the highest that they offer.
    strength_rows = (option.strengths for option in remaining_options)
    max_strengths = [max(column) for column in zip(*strength_rows, strict=True)]
    selections_by_state = defaultdict(list)
    for selection in selections:
        state = (
            selection.blocked_formula_ids & formula_ids,
            selection.unmet_requirements & coverage,
            tuple(map(min, selection.strengths, max_strengths)),
        )
        selections_by_state[state].append(selection)
    return list(chain.from_iterable(map(_find_frontier, selections_by_state.values())))


def _find_frontier(selections: Sequence[Selection]) -> list[Selection]:
    """Return the most complete selections, in strictly rising order of both cost and value."""
    min_unmet_count = min(len(selection.unmet_requirements) for selection in selections)
    frontier: list[Selection] = []
    for selection in sorted(selections, key=lambda item: (-item.cost, item.value), reverse=True):
        is_better = not frontier or selection.value > frontier[-1].value
        if is_better and len(selection.unmet_requirements) == min_unmet_count:
            frontier.append(selection)
    return frontier
