"""Builds the rules with which the app matches shelf products, which the server never sees."""

import re
from typing import Any

from stipple.ingredients.avoid_vocabulary import AvoidRule, load_fillers, load_vocabulary
from stipple.ingredients.families import Family, find_family_ids, get_family, load_families
from stipple.ingredients.normalization import singularize_name
from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.sources import OTHER_MEANING, load_sources


def _export_pattern(pattern: re.Pattern[str]) -> str:
    """Remove the layout of a verbose `pattern`, because JavaScript has no such flag."""
    if not pattern.flags & re.VERBOSE:
        return pattern.pattern
    return re.sub(r"(?<!\\)\s", "", pattern.pattern.removeprefix("(?x)")).replace("\\ ", " ")


def _export_family(family: Family) -> dict[str, Any]:
    """`memberKeys` has only the members that no pattern finds."""
    families = [family, *map(get_family, family.includes)]
    patterns = [pattern for item in families for pattern in item.patterns]
    member_keys = (
        singularize_name(entry.inci_name)
        for entry in load_reference()
        if family.id in find_family_ids(entry.inci_name)
    )
    return {
        "memberKeys": [
            key for key in member_keys if not any(item.search(key) for item in patterns)
        ],
        "patterns": list(map(_export_pattern, patterns)),
        "sources": [source for item in families for source in item.sources],
    }


def _export_rule(rule: AvoidRule) -> str:
    if rule.family_id:
        return f"family:{rule.family_id}"
    return f"source:{rule.source}" if rule.source else f"phrase:{rule.phrases[0]}"


def _export_terms() -> dict[str, str]:
    """Leave out the terms whose only rule is their own phrase."""
    rules_by_term = {
        phrase: ",".join(dict.fromkeys(map(_export_rule, rules)))
        for phrase, rules in load_vocabulary().items()
    }
    return {term: rules for term, rules in rules_by_term.items() if rules != f"phrase:{term}"}


def build_avoid_rules() -> dict[str, Any]:
    """All names are in the form that `singularize_name` returns."""
    return {
        "rulesByTerm": _export_terms(),
        "fillers": sorted(load_fillers()),
        "families": {family.id: _export_family(family) for family in load_families().values()},
        "sources": load_sources(),
        "otherMeaningPattern": _export_pattern(OTHER_MEANING),
        "inciNamesBySynonym": {
            singularize_name(synonym): singularize_name(entry.inci_name)
            for entry in load_reference()
            for synonym in entry.synonyms
        },
    }
