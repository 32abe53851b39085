"""Describes what a user's avoid terms catch, for the shelf, which the server never sees."""

from collections.abc import Sequence

from pydantic import Field

from stipple.core.schemas import ApiModel
from stipple.ingredients.avoid import find_excluding_term, list_caught_names
from stipple.ingredients.avoid_terms import load_pregnancy_terms, resolve_avoid_term
from stipple.ingredients.families import load_families
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.reference import list_equivalent_names
from stipple.ingredients.term_patterns import build_term_pattern


class AvoidFilter(ApiModel):
    term: str = Field(description="The term on the avoid list.")
    label: str = Field(description="`term`, or one of the terms that “pregnant” stands for.")
    active_family_ids: list[str] = Field(description="The active families that are ruled out.")
    name_keys: list[str] = Field(description="The lookup keys of the reference names it catches.")
    pattern: str = Field(description="A regular expression for other normalized names.")


def build_avoid_filters(avoid_terms: Sequence[str]) -> list[AvoidFilter]:
    pairs = [(term, label) for term in avoid_terms for label in _list_labels(term)]
    names_by_label = list_caught_names([label for _, label in pairs])
    return [_build_filter(term, label, names_by_label[label]) for term, label in pairs]


def _list_labels(avoid_term: str) -> tuple[str, ...]:
    implied_terms = load_pregnancy_terms() if resolve_avoid_term(avoid_term).is_pregnancy else ()
    return (*implied_terms, avoid_term)


def _build_filter(term: str, label: str, inci_names: Sequence[str]) -> AvoidFilter:
    return AvoidFilter(
        term=term,
        label=label,
        active_family_ids=[
            family.id
            for family in load_families().values()
            if family.is_active and find_excluding_term([], family.id, [label])
        ],
        name_keys=[
            make_lookup_key(name)
            for inci_name in inci_names
            for name in list_equivalent_names(inci_name)
        ],
        pattern=build_term_pattern(label),
    )
