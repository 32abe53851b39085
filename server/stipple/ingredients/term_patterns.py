"""Writes an avoid term as one regular expression, for the names that the reference lacks.

The app searches normalized names with it, so it has no syntax that JavaScript lacks.
"""

import re
from collections.abc import Iterable, Iterator
from functools import cache

from stipple.ingredients.avoid_terms import resolve_avoid_term
from stipple.ingredients.avoid_vocabulary import AvoidRule
from stipple.ingredients.families import get_family
from stipple.ingredients.lexicon import load_homonyms
from stipple.ingredients.sources import WILDCARD, index_sources, load_sources

_NO_MATCH = "(?!)"
# A phrase is in the singular, and "Red No. 40" is "red 40".
_WORD_SEPARATOR = "s?(?: no)? ?"
_LAYOUT = re.compile(r"^\(\?x\)|(?<!\\)\s|\\(?= )")


def build_term_pattern(avoid_term: str) -> str:
    resolved_term = resolve_avoid_term(avoid_term)
    rules = resolved_term.rules + resolved_term.literal_rules
    patterns = dict.fromkeys(pattern for rule in rules for pattern in _list_rule_patterns(rule))
    return "|".join(patterns) or _NO_MATCH


def _list_rule_patterns(rule: AvoidRule) -> Iterator[str]:
    if rule.family_id:
        for family in map(get_family, (rule.family_id, *get_family(rule.family_id).includes)):
            yield from map(_remove_layout, family.patterns)
            yield from map(_build_source_pattern, family.sources)
    if rule.source:
        yield _build_source_pattern(rule.source)
    yield from map(_build_phrase_pattern, rule.phrases)


def _remove_layout(pattern: re.Pattern[str]) -> str:
    return _LAYOUT.sub("", pattern.pattern) if pattern.flags & re.VERBOSE else pattern.pattern


@cache
def _build_source_pattern(source: str) -> str:
    """A name does not count inside another source's name: the "milk" of "milk thistle"."""
    names = [name for name, sources in index_sources().items() if source in sources]
    other_names = [name for name in index_sources() if name not in names]
    name_patterns = (
        _build_phrase_pattern(name, (other for other in other_names if f" {name} " in f" {other} "))
        for name in names
    )
    derivatives = (name for name in load_sources()[source] if WILDCARD in name)
    derivative_patterns = (rf"\b{name}\b".replace(WILDCARD, r"\w*") for name in derivatives)
    return "|".join((*name_patterns, *derivative_patterns))


def _build_phrase_pattern(phrase: str, longer_names: Iterable[str] = ()) -> str:
    pattern = rf"\b{_WORD_SEPARATOR.join(phrase.split())}s?\b"
    longer_patterns = (rf"\b{name}" for name in longer_names)
    exceptions = "|".join(filter(None, (*longer_patterns, load_homonyms().get(phrase))))
    return f"^(?!.*(?:{exceptions})).*{pattern}" if exceptions else pattern
