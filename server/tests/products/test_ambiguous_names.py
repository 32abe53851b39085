"""Words that name one substance alone and another in a longer name."""

import pytest

from tests.products.test_verdicts import LIST, check_text, list_avoided_names


@pytest.mark.parametrize(
    ("term", "name"),
    [
        ("glycine", "Glycine Soja (Soybean) Oil"),
        ("betaine", "Cocamidopropyl Betaine"),
        ("betaine", "Coco-Betaine"),
        ("propane", "Propylene Glycol"),
        ("microplastics", "Polyethylene Glycol"),
        ("silver", "Betula Pendula (Silver Birch) Leaf Extract"),
        ("vegan", "Aesculus Hippocastanum (Horse Chestnut) Seed Extract"),
        ("synthetic wax", "Cera Microcristallina"),
    ],
)
def test_other_substance_with_a_word_of_the_term_is_cleared(term, name):
    assert check_text(f"{LIST}, {name}", term).verdict == "no_conflicts"


@pytest.mark.parametrize(
    ("term", "name"),
    [
        ("glycine", "Glycine"),
        ("glycine", "Capryloyl Glycine"),
        ("betaine", "Betaine Salicylate"),
        ("cocamidopropyl betaine", "Cocamidopropyl Betaine"),
        ("vegan", "Horse Fat"),
    ],
)
def test_substance_itself_is_a_conflict(term, name):
    assert list_avoided_names(check_text(f"{LIST}, {name}", term)) == [name]


def test_acid_after_a_known_word_is_no_exfoliating_acid():
    assert list_avoided_names(check_text(f"{LIST}, Acrolein/Acrylic Acid Copolymer", "BHA")) == []


@pytest.mark.parametrize("name", ["Lac", "Lac Extract"])
def test_lac_may_be_shellac(name):
    assert check_text(f"{LIST}, {name}", "shellac").incomplete_causes == ["related_ingredients"]


@pytest.mark.parametrize("name", ["Milk", "Lac (Milk)"])
def test_milk_is_no_shellac(name):
    assert check_text(f"{LIST}, {name}", "shellac").verdict == "no_conflicts"


@pytest.mark.parametrize(
    "entries",
    ["Butylated Hydroxyanisole", "BHA (Butylated Hydroxyanisole)", "BHA (antioxidant)", "BHT, BHA"],
)
def test_evident_antioxidant_is_no_salicylic_acid(entries):
    assert check_text(f"{LIST}, {entries}", "salicylic acid").verdict == "no_conflicts"


@pytest.mark.parametrize("term", ["seed oils", "proteins", "amino acids", "esters", "minerals"])
def test_class_that_names_do_not_show_is_unchecked(term):
    assert check_text(LIST, term).unchecked_terms == [term]


def test_other_meaning_in_prose_is_no_mention():
    assert (
        check_text(f"{LIST}.\nNow with glycine soja for your skin", "glycine").mentioned_terms == []
    )
