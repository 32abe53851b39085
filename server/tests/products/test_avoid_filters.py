import re

import pytest

from stipple.ingredients.claims import remove_single_claims
from stipple.ingredients.families import load_families
from stipple.ingredients.normalization import make_lookup_key, normalize_name
from stipple.products.avoid_filters import build_avoid_filters
from tests.ingredients.test_avoid import SHARED_CASES

BRACKETED_TEXT = re.compile(r"\(.*?\)")
# Inline flags, named and atomic groups, possessive quantifiers, string anchors and line breaks
PYTHON_ONLY_SYNTAX = re.compile(r"\(\?[a-zP>]|[*+?]\+|\\[AZ]|\n")


def is_filtered(avoid_filter, printed_name):
    """Apply `avoid_filter` as the app's `isExcludedBy` does."""
    text = remove_single_claims(printed_name)
    main_name = BRACKETED_TEXT.sub(" ", text)
    return any(
        make_lookup_key(name) in avoid_filter.name_keys
        or re.search(avoid_filter.pattern, normalize_name(name))
        for name in (main_name, *main_name.split("/"), *BRACKETED_TEXT.findall(text))
    )


@pytest.mark.parametrize(("avoid_term", "ingredient", "is_expected"), SHARED_CASES)
def test_filter_agrees_with_the_matcher(avoid_term, ingredient, is_expected):
    (avoid_filter,) = build_avoid_filters([avoid_term])

    assert is_filtered(avoid_filter, ingredient) == is_expected


def test_another_source_is_an_exception_only_as_whole_words():
    (avoid_filter,) = build_avoid_filters(["milk"])

    assert is_filtered(avoid_filter, "Goat Milk Extract")
    assert not is_filtered(avoid_filter, "Oat Milk Extract")


def test_no_pattern_has_syntax_that_javascript_lacks():
    filters = build_avoid_filters([family.label for family in load_families().values()])

    assert [item.term for item in filters if PYTHON_ONLY_SYNTAX.search(item.pattern)] == []


def test_one_member_rules_out_its_active_family():
    assert build_avoid_filters(["retinal"])[0].active_family_ids == ["retinoid"]


def test_pregnancy_has_a_filter_for_each_term_that_it_stands_for():
    labels = [item.label for item in build_avoid_filters(["pregnant"])]

    assert labels == ["Retinoids", "Hydroquinone", "Salicylic acid", "pregnant"]


def test_filters_follow_the_profile(create_user):
    client = create_user().client
    client.patch("/profile", json={"avoidIngredients": ["penuts"]}).raise_for_status()

    (avoid_filter,) = client.get("/avoid-terms/filters").raise_for_status().json()

    assert "arachishypogaeaoil" in avoid_filter["nameKeys"]


def test_filters_need_a_session(client):
    assert client.get("/avoid-terms/filters").status_code == 401
