"""Matches ingredients against a user's avoid list."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import lru_cache

from stipple.ingredients.avoid_terms import parse_avoid_term
from stipple.ingredients.avoid_vocabulary import find_family, is_known_term, singularize_name
from stipple.ingredients.families import collect_family_ids, find_family_ids
from stipple.ingredients.normalization import normalize_name, remove_absence_claims
from stipple.ingredients.reference import list_equivalent_names


@dataclass(frozen=True)
class AvoidMatch:
    ingredient: str
    avoid_term: str


def find_avoid_matches(
    ingredient_names: Iterable[str], avoid_terms: Sequence[str]
) -> list[AvoidMatch]:
    """Return a match for each pair of ingredient and term, in ingredient order."""
    return [
        AvoidMatch(name, term)
        for name in ingredient_names
        for term in avoid_terms
        if _matches_term(name, term)
    ]


def find_excluding_term(
    key_ingredients: Sequence[str], family_id: str | None, avoid_terms: Sequence[str]
) -> str | None:
    """Return the first term that excludes a generic suggestion, such as "retinoid serum".

    A product of that description can hold any member of `family_id`, so a term that names one
    member, such as retinal, excludes it.
    """
    for term in avoid_terms:
        term_names = (term, *(rule.phrase for rule in parse_avoid_term(term)))
        names_member = family_id in collect_family_ids(term_names)
        if names_member or any(_matches_term(name, term) for name in key_ingredients):
            return term
    return None


def find_mentioned_terms(text: str, avoid_terms: Sequence[str]) -> list[str]:
    """Return the terms that running `text` names outside an absence claim."""
    words = remove_absence_claims(normalize_name(text)).split()
    phrases = [
        " ".join(words[start : start + word_count])
        for start in range(len(words))
        for word_count in (1, 2, 3)
    ]
    families = [find_family(singularize_name(phrase)) for phrase in phrases]
    return [
        term
        for term in avoid_terms
        if find_avoid_matches(phrases, [term])
        or any(rule.family and rule.family in families for rule in parse_avoid_term(term))
    ]


def list_unchecked_terms(avoid_terms: Sequence[str]) -> list[str]:
    """Return the terms that are not understood, unless they are quoted."""
    return [
        term
        for term in avoid_terms
        if not term.startswith('"')
        and not any(is_known_term(rule.phrase) for rule in parse_avoid_term(term))
    ]


def _matches_term(ingredient_name: str, avoid_term: str) -> bool:
    return any(
        (rule.family and rule.family.id in find_family_ids(ingredient_name))
        or any(map(rule.pattern.search, _list_comparable_names(ingredient_name)))
        for rule in parse_avoid_term(avoid_term)
    )


@lru_cache(maxsize=8192)
def _list_comparable_names(ingredient_name: str) -> frozenset[str]:
    names = (ingredient_name, *list_equivalent_names(ingredient_name))
    return frozenset(
        singularize_name(remove_absence_claims(normalize_name(name))) for name in names
    )
