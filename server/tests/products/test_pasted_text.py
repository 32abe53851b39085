"""Text as it is copied from shop pages and messages."""

import pytest

from tests.products.test_verdicts import LIST, check_text, list_avoided_names


@pytest.mark.parametrize(
    "text",
    [
        f"{LIST} +12 more",
        f"{LIST} and 14 other ingredients",
        f"{LIST}, [more]",
        f"{LIST}\nMore",
        f"{LIST}..",
        f"{LIST} u.a.",
        f"{LIST} (1/2)",
        f"{LIST}\nView full ingredient list",
        f"{LIST}. This is not a complete list.",
        f"{LIST}. Full list on pack.",
        f"Partial ingredient list: {LIST}",
        f", {LIST}",
    ],
)
def test_list_with_a_missing_part_is_cut_off(text):
    assert "cut_off" in check_text(text).incomplete_causes


@pytest.mark.parametrize(
    "introduction",
    [
        "Some of the ingredients:",
        "Top 6 ingredients:",
        "Ingredients (partial):",
        "Hauptinhaltsstoffe:",
        "First few ingredients are",
        "It's mostly",
    ],
)
def test_selection_of_ingredients_is_highlights(introduction):
    assert check_text(f"{introduction} {LIST}").incomplete_causes == ["highlights"]


@pytest.mark.parametrize(
    "row",
    [
        "Fragrance-free\tNo",
        "Fragrance-free\nNo",
        "Fragrance free: false",
        "Fragrance free ❌",
        "✗ Fragrance-free",
        "Almost fragrance-free",
        "Unscented: No",
    ],
)
def test_denied_claim_mentions_its_term(row):
    assert check_text(f"{row}\nIngredients: {LIST}", "fragrance").mentioned_terms == ["fragrance"]


@pytest.mark.parametrize(
    "text",
    [
        f"Ingredients overview\n{LIST}",
        f"List of ingredients - {LIST}",
        f"Key Ingredients\nSqualane\nView full ingredient list\n{LIST}",
        f"{LIST}\nWhat's not in it?\nParabens, sulfates, fragrance",
        f"Scent: Unscented\nIngredients: {LIST}",
        f"Fragrance: None\nIngredients: {LIST}",
        f"{LIST} thanks!",
        f"<table><tr><td>{LIST.replace(', ', '</td></tr><tr><td>')}</td></tr></table>",
    ],
)
def test_whole_list_is_cleared(text):
    assert check_text(text, "fragrance").verdict == "no_conflicts"


@pytest.mark.parametrize(
    "name",
    [
        "Lactobacillus Extracellular Vesicles",
        "Aphanothece Sacrum Polysaccharide",
        "Hippophae Rhamnoides CO2 Extract",
        "Carbomer Homopolymer Type C",
        "Methylheptylglycerin",
    ],
)
def test_recent_name_outside_the_reference_is_understood(name):
    assert check_text(f"{LIST}, {name}").incomplete_causes == []


def test_comma_between_leading_locants_is_no_separator():
    assert check_text("Aqua, 2,6-Xylenol").ingredients == ["Aqua", "2,6-Xylenol"]


def test_drug_facts_row_with_a_footnote_is_a_conflict():
    text = f"Active ingredient\nAdapalene 0.1% (retinoid)*\tAcne treatment\nInactives: {LIST}"

    assert list_avoided_names(check_text(text, "pregnant")) == ["Adapalene (retinoid)"]
