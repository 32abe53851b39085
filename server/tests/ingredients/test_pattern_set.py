"""A `PatternSet` finds the same patterns as one search for each."""

import re

import pytest

from stipple.ingredients.families import load_families
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.pattern_set import PatternSet
from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.relatives import load_relations


@pytest.mark.parametrize(
    ("source", "text"),
    [
        (r"\bnuts?\b", "nut"),
        (r"colou*r", "color"),
        (r"colou{0,1}r", "color"),
        (r"(sodium )?lac", "lac"),
        (r"[abcd]x", "ax"),
        (r"[|(]x|y", "y"),
        (r"\bmusk|paraben", "methylparaben"),
        (r"\b(rose|mint)\b|paraben", "wild mint"),
        (r"(?x) \b(rose | tea\ tree) \b", "tea tree"),
        (r"(?x) oils ?", "oil"),
        (r"(?m)^tea$", "aqua\ntea"),
    ],
)
def test_matching_pattern_is_found(source, text):
    pattern = re.compile(source)

    assert PatternSet([pattern]).find_patterns(text) == {pattern}


@pytest.mark.parametrize("source", [r"\bnut", r"\b(nut|oat)", r"^(nut|oat)"])
def test_anchored_pattern_is_not_found_inside_a_word(source):
    assert PatternSet([re.compile(source)]).find_patterns("coconut") == set()


def test_vocabulary_patterns_match_as_they_do_one_by_one():
    patterns = [
        *(pattern for family in load_families().values() for pattern in family.patterns),
        *(relation.pattern for relation in load_relations()),
    ]
    pattern_set = PatternSet(patterns)

    for name in (normalize_name(name) for entry in load_reference() for name in entry.names):
        expected_patterns = {pattern for pattern in patterns if pattern.search(name)}
        assert pattern_set.find_patterns(name) == expected_patterns, name
