from hypothesis import given, settings
from hypothesis import strategies as st

from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import parse_ingredient_list
from stipple.ingredients.reference_table import load_reference

SEEDED = settings(derandomize=True, database=None, deadline=None, max_examples=150)

INCI_NAMES = [ingredient.inci_name for ingredient in load_reference()]
OTHER_PRINTED_NAMES = [
    "Aqua/Water/Eau",
    "Parfum (Fragrance)",
    "Ulva Lactuca (Sea Lettuce) Extract",
    "Dimethicone/Phenyl Vinyl Dimethicone Crosspolymer",
    "Unheardofium",
]

name_lists = st.lists(
    st.sampled_from(INCI_NAMES) | st.sampled_from(OTHER_PRINTED_NAMES), min_size=1, unique=True
)
spaces = st.text(" \t\u00a0", max_size=3)


def parse_keys(text):
    return [make_lookup_key(item.printed_name) for item in parse_ingredient_list(text)]


@SEEDED
@given(name_lists, st.sampled_from([", ", ",", "; ", " • ", "·", ". ", " - ", " | ", "\n", "\r\n"]))
def test_separator_does_not_change_the_result(names, separator):
    assert parse_keys(separator.join(names)) == list(map(make_lookup_key, names))


@SEEDED
@given(name_lists, st.sampled_from([str.upper, str.lower, str.title, str.swapcase]))
def test_letter_case_does_not_change_the_result(names, change_case):
    text = change_case(f"Ingredients: {', '.join(names)}.")
    assert parse_keys(text) == list(map(make_lookup_key, names))


@SEEDED
@given(name_lists, spaces, spaces)
def test_spacing_does_not_change_the_result(names, before, after):
    text = ",".join(before + name.replace(" ", f" {after}") + after for name in names)
    assert parse_keys(text) == list(map(make_lookup_key, names))


@SEEDED
@given(st.text() | st.text("Aqua 1,2-()[]/*%:.\n"))
def test_any_text_yields_only_named_ingredients(text):
    assert all(make_lookup_key(item.name) for item in parse_ingredient_list(text))


def test_every_reference_name_parses_as_itself():
    assert [name for name in INCI_NAMES if parse_keys(name) != [make_lookup_key(name)]] == []


def test_every_reference_name_and_synonym_avoids_its_ingredient():
    unmatched_names = [
        name
        for ingredient in load_reference()
        for name in ingredient.names
        if not find_avoid_matches([ingredient.inci_name], [name])
    ]
    assert unmatched_names == []
