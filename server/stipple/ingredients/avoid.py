"""Matches ingredients, suggestions and running text against a user's avoid list."""

import re
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache

from stipple.ingredients.avoid_terms import TermStatus, resolve_avoid_term
from stipple.ingredients.avoid_vocabulary import Rules, find_rules, split_terms
from stipple.ingredients.claims import remove_claims, remove_single_claims
from stipple.ingredients.cleaning import normalize_characters
from stipple.ingredients.elision import expand_elided_names, list_elided_names
from stipple.ingredients.families import (
    Family,
    add_parent_ids,
    find_family_ids,
    find_text_family_ids,
    get_family,
)
from stipple.ingredients.lexicon import is_homonym, load_prose_words, remove_idioms
from stipple.ingredients.normalization import normalize_name, singularize_name
from stipple.ingredients.recognition import is_recognized_name
from stipple.ingredients.reference import find_reference_ingredient, list_equivalent_names
from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.respelling import list_respellings
from stipple.ingredients.sources import find_sources
from stipple.ingredients.term_spelling import correct_text
from stipple.ingredients.translation import translate_words

_UNCHECKED_STATUSES = (TermStatus.MISSPELLED, TermStatus.UNKNOWN)
_CLAUSE_SEPARATOR = re.compile(r"[;:!?•()]|[.,](?!\d)")
# After an unfamiliar word this ends a name, and does not mean the exfoliating acids.
_FINAL_ACID = re.compile(r"(?<!ic )(?<!fruit )(?<!hydroxy )\bacids?\b", re.IGNORECASE)
_SLASHED_NAME = re.compile(r"\b\w+(?:/\w+)+(?: \w+)?")


@dataclass(frozen=True)
class AvoidMatch:
    ingredient: str
    avoid_term: str


@dataclass(frozen=True)
class _Contents:
    """What a name or a text holds, in the three forms that an `AvoidRule` can exclude."""

    family_ids: frozenset[str] = frozenset()
    sources: frozenset[str] = frozenset()
    phrases: frozenset[str] = frozenset()


_NO_CONTENTS = _Contents()


class _AvoidMatcher:
    """An avoid list, indexed so that matching a name needs no search for each term."""

    def __init__(self, avoid_terms: Sequence[str]) -> None:
        self._avoid_terms = avoid_terms
        self.unchecked_terms = [
            term for term in avoid_terms if resolve_avoid_term(term).status in _UNCHECKED_STATUSES
        ]
        self._terms_by_family_id: dict[str, set[str]] = {}
        self._terms_by_source: dict[str, set[str]] = {}
        self._terms_by_phrase_key: dict[str, set[str]] = {}
        for term in avoid_terms:
            for rule in _list_rules(term):
                if rule.family_id:
                    self._terms_by_family_id.setdefault(rule.family_id, set()).add(term)
                if rule.source:
                    self._terms_by_source.setdefault(rule.source, set()).add(term)
                for phrase in rule.phrases:
                    self._terms_by_phrase_key.setdefault(phrase.replace(" ", ""), set()).add(term)
        self._key_prefixes = {
            key[:end] for key in self._terms_by_phrase_key for end in range(1, len(key) + 1)
        }

    def find_terms(self, contents: _Contents) -> list[str]:
        """Return the terms that exclude something in `contents`, in the avoid list's order."""
        terms: set[str] = set()
        for family_id in contents.family_ids:
            terms.update(self._terms_by_family_id.get(family_id, ()))
        for source in contents.sources:
            terms.update(self._terms_by_source.get(source, ()))
        for phrase in contents.phrases:
            for key in set(self._find_phrase_keys(phrase.split())):
                if not is_homonym(key, phrase):
                    terms.update(self._terms_by_phrase_key[key])
        return sorted(terms, key=self._avoid_terms.index)

    def _find_phrase_keys(self, words: Sequence[str]) -> Iterator[str]:
        """Match whole words only, however they are spaced: "witch hazel" or "witchhazel"."""
        if self._key_prefixes.isdisjoint(words):
            return
        for start in range(len(words)):
            key = ""
            for index in range(start, len(words)):
                key += words[index]
                if key not in self._key_prefixes:
                    break
                if key in self._terms_by_phrase_key:
                    yield key


def find_avoid_matches(
    ingredient_names: Iterable[str], avoid_terms: Sequence[str]
) -> list[AvoidMatch]:
    """Return a match for each pair of ingredient and term, in ingredient order."""
    return _match_names(ingredient_names, avoid_terms, _describe_name)


def find_near_matches(
    ingredient_names: Iterable[str], avoid_terms: Sequence[str]
) -> list[AvoidMatch]:
    """Return the matches that each name would have with one typing error corrected."""
    return _match_names(ingredient_names, avoid_terms, _describe_respellings)


def _match_names(
    ingredient_names: Iterable[str],
    avoid_terms: Sequence[str],
    describe_name: Callable[[str], _Contents],
) -> list[AvoidMatch]:
    matcher = _get_matcher(tuple(avoid_terms))
    return [
        AvoidMatch(name, term)
        for name in ingredient_names
        for term in matcher.find_terms(describe_name(name))
    ]


def find_excluding_term(
    key_ingredients: Sequence[str], family_id: str | None, avoid_terms: Sequence[str]
) -> str | None:
    """Return the first term that excludes a generic suggestion, such as "retinoid serum".

    A product of that description can hold any member of `family_id`, so a term that names one
    member, such as retinal, excludes it.
    """
    terms = {match.avoid_term for match in find_avoid_matches(key_ingredients, avoid_terms)}
    return next(
        (term for term in avoid_terms if term in terms or family_id in _find_term_family_ids(term)),
        None,
    )


def find_mentioned_terms(text: str, avoid_terms: Sequence[str]) -> list[str]:
    """Return the terms that running `text` names outside an absence claim.

    Text can name a group as a whole ("a retinoid", "tree nuts"), which mentions each member.
    """
    if not text:
        return []
    contents, group_ids = _describe_text(text)
    terms = _get_matcher(tuple(avoid_terms)).find_terms(contents)
    return [
        term
        for term in avoid_terms
        if term in terms or not group_ids.isdisjoint(_find_term_family_ids(term))
    ]


@lru_cache(maxsize=8192)
def is_avoid_term(printed_name: str) -> bool:
    """Return whether an entry is no ingredient's name but a known term, such as "fruit acids"."""
    return not find_reference_ingredient(printed_name) and bool(
        find_rules(singularize_name(printed_name))
    )


def list_unchecked_terms(avoid_terms: Sequence[str]) -> list[str]:
    """Return the terms that are not understood, whose absence from a list proves nothing."""
    return list(_get_matcher(tuple(avoid_terms)).unchecked_terms)


def list_caught_names(avoid_terms: Sequence[str]) -> dict[str, list[str]]:
    """Return the reference names that each term catches, the most familiar ones first."""
    names_by_term: dict[str, list[str]] = {term: [] for term in avoid_terms}
    reference_names = sorted((entry.inci_name for entry in load_reference()), key=len)
    for match in find_avoid_matches(reference_names, avoid_terms):
        names_by_term[match.avoid_term].append(match.ingredient)
    for term, names in names_by_term.items():
        families = [get_family(rule.family_id) for rule in _list_rules(term) if rule.family_id]
        first_members = {name for family in families for name in family.members[:1]}
        names.sort(key=first_members.__contains__, reverse=True)
    return names_by_term


@lru_cache(maxsize=1024)
def _get_matcher(avoid_terms: tuple[str, ...]) -> _AvoidMatcher:
    return _AvoidMatcher(avoid_terms)


def _list_rules(avoid_term: str) -> Rules:
    resolved_term = resolve_avoid_term(avoid_term)
    return resolved_term.rules + resolved_term.literal_rules


@lru_cache(maxsize=8192)
def _find_term_family_ids(avoid_term: str) -> frozenset[str]:
    """Return the families that `avoid_term` names, or names a member of."""
    family_ids: set[str] = set()
    for rule in _list_rules(avoid_term):
        family_ids |= {rule.family_id} if rule.family_id else find_family_ids(rule.label)
        if rule.source:
            family_ids |= find_family_ids(f"{rule.source} oil") & {"essential_oil"}
    return frozenset(family_ids)


def _merge_contents(*items: _Contents) -> _Contents:
    return _Contents(
        frozenset().union(*(item.family_ids for item in items)),
        frozenset().union(*(item.sources for item in items)),
        frozenset().union(*(item.phrases for item in items)),
    )


def _describe_texts(texts: Iterable[str], family_ids: frozenset[str]) -> _Contents:
    normalized_texts = set(map(normalize_name, texts))
    sources = frozenset().union(*map(find_sources, normalized_texts))
    return _Contents(family_ids, sources, frozenset(map(singularize_name, normalized_texts)))


@lru_cache(maxsize=8192)
def _describe_name(printed_name: str) -> _Contents:
    name = remove_single_claims(printed_name)
    contents = _describe_texts((name, *list_equivalent_names(name)), find_family_ids(name))
    # An entry can also be a family's or a trade name, or a name among other words.
    if is_avoid_term(name):
        term_text = name
    elif is_recognized_name(name):
        return contents
    else:
        term_text = _FINAL_ACID.sub("", name)
    term_contents = _describe_terms([term_text])[0]
    return _merge_contents(contents, term_contents) if term_contents != _NO_CONTENTS else contents


@lru_cache(maxsize=8192)
def _describe_respellings(printed_name: str) -> _Contents:
    texts = list_respellings(printed_name)
    return _describe_texts(texts, frozenset().union(*map(find_text_family_ids, texts)))


@lru_cache(maxsize=512)
def _describe_text(text: str) -> tuple[_Contents, frozenset[str]]:
    """Return what `text` names, and the ids of the groups that it names as a whole."""
    text = remove_claims(expand_elided_names(normalize_characters(text)))
    clauses = _CLAUSE_SEPARATOR.split(text)
    clauses += [name for match in _SLASHED_NAME.findall(text) for name in list_elided_names(match)]
    readings = {remove_idioms(normalize_name(clause)) for clause in clauses}
    readings |= {correct_text(" ".join(translate_words(clause))) for clause in readings}
    family_ids = frozenset().union(*map(find_text_family_ids, readings))
    term_contents, group_ids = _describe_terms(readings)
    return _merge_contents(_describe_texts(readings, family_ids), term_contents), group_ids


def _describe_terms(clauses: Iterable[str]) -> tuple[_Contents, frozenset[str]]:
    """Return what the known terms in `clauses` stand for, and the ids of the groups among them."""
    rules = {
        rule
        for clause in map(singularize_name, clauses)
        for phrase, rules in set(split_terms(clause))
        # German "mit" is also the abbreviation of methylisothiazolinone.
        if phrase not in load_prose_words() and not is_homonym(phrase, clause)
        for rule in rules
    }
    if not rules:
        return _NO_CONTENTS, frozenset()
    named_ids = {rule.family_id for rule in rules if rule.family_id}
    covered_ids = named_ids.union(*(get_family(family_id).includes for family_id in named_ids))
    active_ids = frozenset(item for item in covered_ids if get_family(item).is_active)
    group_ids = {item for item in named_ids if _is_specific_group(get_family(item))}
    names = [rule.label for rule in rules if not rule.family_id]
    family_ids = add_parent_ids(active_ids | named_ids).union(*map(find_family_ids, names))
    equivalent_names = (item for name in names for item in list_equivalent_names(name))
    return _describe_texts(equivalent_names, family_ids), active_ids | group_ids


def _is_specific_group(family: Family) -> bool:
    """Leave out the families that text names in passing: "colours", "not tested on animals"."""
    return family.is_common or family.is_irritant or bool(family.sources and not family.includes)
