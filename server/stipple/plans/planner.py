"""The planner's interface and its implementation."""

from collections.abc import Sequence
from itertools import chain
from typing import Protocol

from stipple.core.job_runner import JobFailedError
from stipple.plans.candidates import list_candidate_groups
from stipple.plans.errors import NO_PRODUCTS_CODE
from stipple.plans.explanations import explain_unmet_type
from stipple.plans.needs import list_needs
from stipple.plans.notes import list_notes
from stipple.plans.options import Option, list_options
from stipple.plans.product_research import ProductFinder, ResearchResult, research_products
from stipple.plans.routine import build_steps
from stipple.plans.rules import list_requirements
from stipple.plans.schemas import Routine, UnmetType
from stipple.plans.search import find_efficient_selections, select_within_budget
from stipple.plans.types import PlanDepth, PlanInput, ProductType, ProgressCallback


class Planner(Protocol):
    uses_research: bool
    """False if `plan_routine` does no I/O, and so can run within a request."""

    def plan_routine(self, plan_input: PlanInput, report_progress: ProgressCallback) -> Routine:
        """Raise `JobFailedError` if deeper research was asked for and cannot run. Thread-safe."""
        ...


class RoutinePlanner:
    """Without a `finder`, every suggestion is a description with an estimated price."""

    def __init__(self, finder: ProductFinder | None = None) -> None:
        self._finder = finder
        self.uses_research = finder is not None

    def plan_routine(self, plan_input: PlanInput, report_progress: ProgressCallback) -> Routine:
        needs = list_needs(plan_input)
        groups = list_candidate_groups(plan_input, needs)
        research = ResearchResult()
        if self._finder:
            research = research_products(self._finder, groups, plan_input, report_progress)

        option_groups = [
            list_options(group, research.products_by_formula, plan_input, needs) for group in groups
        ]
        requirements = list_requirements(plan_input, needs)
        selections = find_efficient_selections(option_groups, requirements, len(needs))
        selection = select_within_budget(selections, plan_input.budget)
        full_selection = max(selections, key=lambda item: item.strengths)
        if plan_input.depth is PlanDepth.DEEP and selection.options:
            require_researched_product(selection.options, research)

        steps = build_steps(selection, list(chain.from_iterable(option_groups)), plan_input, needs)
        return Routine(
            steps=steps,
            notes=list_notes(plan_input, needs, selection, full_selection) if steps else [],
            unmet_types=[
                UnmetType(product_type=item, reason=explain_unmet_type(item, plan_input))
                for item in ProductType
                if item in selection.unmet_requirements
            ],
            excluded_products=research.excluded_products,
            applied_avoid_terms=list(plan_input.avoid_terms),
            has_skin_profile=plan_input.has_skin_profile,
        )


def require_researched_product(options: Sequence[Option], research: ResearchResult) -> None:
    """Raise `JobFailedError` if `research` was aborted or all `options` are estimates."""
    if research.is_aborted or not any(option.product.sources for option in options):
        raise JobFailedError(research.errors[0].code if research.errors else NO_PRODUCTS_CODE)
