"""Writes what a plan left out, and what the user should add to it."""

from collections import defaultdict
from collections.abc import Iterable, Iterator, Sequence

from stipple.guidance.context import ExclusionReason, find_exclusion, is_every_sunscreen_excluded
from stipple.guidance.zone_texts import join_phrases
from stipple.ingredients.avoid import list_unchecked_terms
from stipple.plans.explanations import describe_concern, describe_missing_slot
from stipple.plans.needs import Need
from stipple.plans.rules import needs_moisturizer
from stipple.plans.schemas import NoteKind, PlanNote
from stipple.plans.search import Selection
from stipple.plans.types import PlanInput, ProductType

EXCLUSION_TEXTS = {
    ExclusionReason.AVOID_LIST: (NoteKind.AVOID_LIST, "Your avoid list rules out {}."),
    ExclusionReason.SENSITIVE_SKIN: (NoteKind.SKIN_CONTEXT, "For sensitive skin, we left out {}."),
    ExclusionReason.DRY_SKIN: (NoteKind.SKIN_CONTEXT, "For dry skin, we left out {}."),
}


def list_notes(
    plan_input: PlanInput, needs: Sequence[Need], selection: Selection, full_selection: Selection
) -> list[PlanNote]:
    """`full_selection` is the cheapest selection that no larger budget would treat better."""
    return [
        *_advise_missing_basics(plan_input, selection),
        *_explain_budget(needs, selection, full_selection),
        *_explain_exclusions(plan_input, needs),
        *_explain_untreated_needs(plan_input, needs, selection, full_selection),
    ]


def _join_names(names: Iterable[str]) -> str:
    return join_phrases(dict.fromkeys(names))


def _advise_missing_basics(plan_input: PlanInput, selection: Selection) -> Iterator[PlanNote]:
    formulas = [option.candidate.formula for option in selection.options]
    product_types = {formula.product_type for formula in formulas}
    is_moisturizer_needed = plan_input.has_dry_skin or any(map(needs_moisturizer, formulas))
    if is_moisturizer_needed and ProductType.MOISTURIZER not in product_types:
        message = "This plan has no moisturiser. Add one, so your skin doesn't dry out."
        yield PlanNote(kind=NoteKind.MOISTURIZER, message=message)

    if ProductType.SUNSCREEN in product_types:
        return
    if is_every_sunscreen_excluded(plan_input.care_context):
        message = "Your avoid list rules out every sunscreen, so use a hat and shade by day."
        if not plan_input.product_types:
            message += " We left out acids and retinoids, which need sunscreen."
        yield PlanNote(kind=NoteKind.SUNSCREEN, message=message)
    elif any(formula.treatment.needs_sunscreen for formula in formulas):
        message = "Wear sunscreen by day. Acids and retinoids can make skin burn more easily."
        yield PlanNote(kind=NoteKind.SUNSCREEN, message=message)
    elif plan_input.slots.includes("am"):
        message = "This plan has no sunscreen. Finish each morning with one."
        yield PlanNote(kind=NoteKind.SUNSCREEN, message=message)


def _explain_budget(
    needs: Sequence[Need], selection: Selection, full_selection: Selection
) -> Iterator[PlanNote]:
    omissions_by_treatment: dict[str, str] = {}
    for index, need in enumerate(needs):
        strength = selection.strengths[index]
        if strength < full_selection.strengths[index]:
            name = full_selection.get_strongest_option(index).candidate.formula.treatment.short_name
            template = "{} (a better fit for {})" if strength else "{} for {}"
            omissions_by_treatment.setdefault(name, template.format(name, describe_concern(need)))
    if not omissions_by_treatment:
        return
    is_first_treated = selection.strengths[0] > 0
    priority = f"care for {describe_concern(needs[0])}" if is_first_treated else "the basics"
    omissions = _join_names(omissions_by_treatment.values())
    message = f"Your budget went first to {priority}. It left out {omissions}."
    yield PlanNote(kind=NoteKind.BUDGET, message=message, required_budget=full_selection.cost)


def _explain_exclusions(plan_input: PlanInput, needs: Sequence[Need]) -> Iterator[PlanNote]:
    """Name the treatments that a need prefers to its first allowed one."""
    names_by_reason: dict[ExclusionReason, list[str]] = defaultdict(list)
    for need in needs:
        for treatment in need.list_treatments():
            exclusion = find_exclusion(treatment, plan_input.care_context)
            if exclusion is None:
                break
            names_by_reason[exclusion.reason].append(treatment.short_name)
    for reason, names in names_by_reason.items():
        kind, template = EXCLUSION_TEXTS[reason]
        yield PlanNote(kind=kind, message=template.format(_join_names(names)))

    if terms := list_unchecked_terms(plan_input.avoid_terms):
        quoted_terms = _join_names(f"“{term}”" for term in terms)
        message = f"We don't know {quoted_terms} on your avoid list, so check labels yourself."
        yield PlanNote(kind=NoteKind.UNCHECKED_TERMS, message=message)


def _explain_untreated_needs(
    plan_input: PlanInput, needs: Sequence[Need], selection: Selection, full_selection: Selection
) -> Iterator[PlanNote]:
    """Name the needs that the plan's slots, types or length leave untreated at any budget."""
    untreated_needs = [
        need
        for index, need in enumerate(needs)
        if selection.strengths[index] == full_selection.strengths[index] == 0
    ]
    if not untreated_needs:
        return
    concerns = _join_names(map(describe_concern, untreated_needs))
    message = f"No step in this plan is aimed at your {concerns}."
    other_slot_names = [
        treatment.short_name
        for need in untreated_needs
        if (treatment := need.reported_treatment)
        and not any(map(plan_input.slots.includes, treatment.slots))
    ]
    if other_slot_names:
        slot_name = describe_missing_slot(plan_input)
        message += f" You could add {_join_names(other_slot_names)} in the {slot_name}."
    yield PlanNote(kind=NoteKind.UNTREATED, message=message)
