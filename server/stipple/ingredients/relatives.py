"""Finds the ingredients that an avoid term does not name, but that cannot be cleared for it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache, lru_cache

from pydantic import TypeAdapter

from stipple.ingredients.avoid import AvoidMatch, find_near_matches
from stipple.ingredients.avoid_terms import resolve_avoid_term
from stipple.ingredients.avoid_vocabulary import AvoidRule
from stipple.ingredients.claims import remove_claims
from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.families import find_family_ids
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.sources import find_sources
from stipple.ingredients.unread_text import is_understood_name


@dataclass(frozen=True)
class Relation:
    """`data/relatives.toml` describes the fields."""

    pattern: re.Pattern[str]
    terms: tuple[str, ...] = ()
    family: str | None = None
    is_origin: bool = False
    is_printed: bool = False
    unless: re.Pattern[str] | None = None


@cache
def load_relations() -> list[Relation]:
    return TypeAdapter(list[Relation]).validate_python(read_toml_file("relatives.toml")["relation"])


def find_related_matches(
    ingredient_names: Sequence[str], avoid_terms: Sequence[str]
) -> list[AvoidMatch]:
    """Return each pair of an ingredient and a term that it is related to, or spelled much like."""
    matches = (
        *_find_relation_matches(ingredient_names, avoid_terms),
        *find_near_matches(filter(_may_hide_typo, ingredient_names), avoid_terms),
    )
    return list(dict.fromkeys(matches))


@lru_cache(maxsize=8192)
def _may_hide_typo(printed_name: str) -> bool:
    """A name that is not understood is already reported as uncertain, whatever the terms are."""
    is_unlisted = not all(entry.roles for entry in resolve_names(printed_name))
    return is_unlisted and is_understood_name(printed_name)


def _find_relation_matches(
    ingredient_names: Sequence[str], avoid_terms: Sequence[str]
) -> list[AvoidMatch]:
    terms_by_relation = _index_terms(tuple(avoid_terms))
    if not terms_by_relation:
        return []
    list_text = "\n".join(map(normalize_name, ingredient_names))
    return [
        AvoidMatch(name, term)
        for name in ingredient_names
        for relation in _find_name_relations(name)
        if not (relation.unless and relation.unless.search(list_text))
        for term in terms_by_relation.get(relation, ())
    ]


def has_related_mention(text: str, avoid_terms: Sequence[str]) -> bool:
    """Return whether running `text` names a relative of a term, outside an absence claim."""
    normalized_text = normalize_name(remove_claims(text))
    return any(
        relation.pattern.search(normalized_text) for relation in _index_terms(tuple(avoid_terms))
    )


@lru_cache(maxsize=1024)
def _index_terms(avoid_terms: tuple[str, ...]) -> dict[Relation, list[str]]:
    terms_by_relation: dict[Relation, list[str]] = {}
    for term in avoid_terms:
        for rule in resolve_avoid_term(term).rules:
            for relation in _find_rule_relations(rule):
                terms_by_relation.setdefault(relation, []).append(term)
    return terms_by_relation


@lru_cache(maxsize=8192)
def _find_rule_relations(rule: AvoidRule) -> list[Relation]:
    family_ids = frozenset() if rule.family_id else find_family_ids(rule.label)
    member_relations = (relation for relation in load_relations() if relation.family in family_ids)
    return [*_index_relations().get(rule.label, ()), *member_relations]


@cache
def _index_relations() -> dict[str, list[Relation]]:
    """Return the relations by the label of each term's main rule."""
    relations_by_label: dict[str, list[Relation]] = {}
    for relation in load_relations():
        for term in relation.terms:
            label = resolve_avoid_term(term).rules[0].label
            relations_by_label.setdefault(label, []).append(relation)
    return relations_by_label


@lru_cache(maxsize=8192)
def _find_name_relations(printed_name: str) -> list[Relation]:
    printed_text = normalize_name(printed_name)
    inci_text = "\n".join(normalize_name(entry.inci_name) for entry in resolve_names(printed_name))
    return [
        relation
        for relation in load_relations()
        if relation.pattern.search(printed_text if relation.is_printed else inci_text)
        and not (relation.is_origin and find_sources(printed_text))
    ]
