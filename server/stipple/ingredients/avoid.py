"""Matches ingredients against a user's avoid list."""

from collections.abc import Iterable
from dataclasses import dataclass

from stipple.ingredients.families import Family, find_family_ids, load_families
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference import list_equivalent_names


@dataclass(frozen=True)
class AvoidMatch:
    ingredient: str
    avoid_term: str
    family: Family | None


def _match_term(ingredient_name: str, avoid_term: str) -> AvoidMatch | None:
    term = normalize_name(avoid_term)
    for family in load_families().values():
        terms = {normalize_name(name).rstrip("s") for name in (family.label, *family.terms)}
        if term.rstrip("s") in terms:
            is_member = family.id in find_family_ids(ingredient_name)
            return AvoidMatch(ingredient_name, avoid_term, family) if is_member else None
    names = list_equivalent_names(ingredient_name)
    if term and any(f" {term} " in f" {normalize_name(name)} " for name in names):
        return AvoidMatch(ingredient_name, avoid_term, None)
    return None


def find_avoid_matches(
    ingredient_names: Iterable[str], avoid_terms: Iterable[str]
) -> list[AvoidMatch]:
    terms = list(avoid_terms)
    matches = (_match_term(name, term) for name in ingredient_names for term in terms)
    return [match for match in matches if match]


def is_ingredient_avoided(ingredient_name: str, avoid_terms: Iterable[str]) -> bool:
    return bool(find_avoid_matches([ingredient_name], avoid_terms))
