"""Matches ingredients against a user's avoid list."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache

from stipple.ingredients.avoid_terms import parse_avoid_term
from stipple.ingredients.avoid_vocabulary import singularize_name
from stipple.ingredients.families import Family, find_family_ids
from stipple.ingredients.normalization import normalize_name, remove_absence_claims
from stipple.ingredients.reference import list_equivalent_names


@dataclass(frozen=True)
class AvoidMatch:
    """`avoid_term` caught `ingredient`: as a member of `family`, or by name if that is None."""

    ingredient: str
    avoid_term: str
    family: Family | None


def find_avoid_matches(
    ingredient_names: Iterable[str], avoid_terms: Iterable[str]
) -> list[AvoidMatch]:
    """Return a match for each pair of ingredient and term, in ingredient order."""
    terms = list(avoid_terms)
    matches = (_match_term(name, term) for name in ingredient_names for term in terms)
    return [match for match in matches if match]


def is_ingredient_avoided(ingredient_name: str, avoid_terms: Iterable[str]) -> bool:
    return any(_match_term(ingredient_name, term) for term in avoid_terms)


def _match_term(ingredient_name: str, avoid_term: str) -> AvoidMatch | None:
    for rule in parse_avoid_term(avoid_term):
        if rule.family and rule.family.id in find_family_ids(ingredient_name):
            return AvoidMatch(ingredient_name, avoid_term, rule.family)
        if any(map(rule.pattern.search, _list_comparable_names(ingredient_name))):
            return AvoidMatch(ingredient_name, avoid_term, None)
    return None


@lru_cache(maxsize=8192)
def _list_comparable_names(ingredient_name: str) -> frozenset[str]:
    names = (ingredient_name, *list_equivalent_names(ingredient_name))
    return frozenset(
        singularize_name(remove_absence_claims(normalize_name(name))) for name in names
    )
