"""Mistyped names that are still built like INCI names."""

import pytest

from stipple.ingredients.avoid import find_avoid_matches
from tests.products.test_verdicts import LIST, check_text


def list_typos(name):
    """Return `name` with each letter or digit lost, doubled, swapped and replaced."""
    return [
        name[:index] + replacement + name[index + len(original) :]
        for index, character in enumerate(name)
        if character.isalnum()
        for original, replacement in (
            (character, ""),
            (character, character * 2),
            (character, "x"),
            (name[index : index + 2], name[index : index + 2][::-1]),
        )
    ]


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("Benzoyl Peroxide", "benzoyl peroxide"),
        ("Tocophereth-5", "vitamin E"),
        ("Azelamide MEA", "azelaic acid"),
        ("Potassium Methoxysalicylate", "salicylates"),
        ("Perfluorononyl Dimethicone", "PFAS"),
        ("Polyoxymethylene Urea", "formaldehyde"),
        ("Tallowamine Oxide", "vegan"),
    ],
)
def test_no_single_edit_clears_an_avoided_name(name, term):
    assert find_avoid_matches([name], [term]) != []

    cleared_typos = [
        typo
        for typo in list_typos(name)
        if check_text(f"{LIST}, {typo}, Allantoin", term).verdict == "no_conflicts"
    ]

    assert cleared_typos == []


def test_near_match_names_the_ingredient_and_the_term():
    (match,) = check_text(f"{LIST}, Benzyl Peroxide", "BPO").related_ingredients

    assert (match.ingredient, match.avoid_term) == ("Benzyl Peroxide", "BPO")


def test_near_match_does_not_block_another_term():
    assert check_text(f"{LIST}, Benzyl Peroxide", "parabens").verdict == "no_conflicts"


@pytest.mark.parametrize("entry", ["CI 7547", "CI 754700", "CI 75a70", "CI 06730", "I 75470"])
def test_malformed_color_index_is_uncertain(entry):
    assert check_text(f"{LIST}, {entry}, Allantoin").incomplete_causes == ["uncertain_names"]


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("Quaternium-16", "formaldehyde"),
        ("Hydrolyzed Silk Protein", "milk"),
        ("Salmon Egg Extract", "almond"),
        ("Aloe Barbadensis Gel", "honey"),
        ("Polyoxymethylene Melamine", "honey"),
        ("Hydrolyzed Fish Scale Extract", "gluten"),
    ],
)
def test_real_name_with_a_similar_spelling_is_cleared(name, term):
    assert check_text(f"{LIST}, {name}", term).verdict == "no_conflicts"
