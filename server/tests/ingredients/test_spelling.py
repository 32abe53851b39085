import pytest

from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.spelling import correct_spelling


@pytest.mark.parametrize(
    ("misread_name", "expected_name"),
    [
        ("Alpha-Isomethyl lonone", "Alpha-Isomethyl Ionone"),
        ("P0LYSORBATE 8O", "POLYSORBATE 80"),
        ("SODIUMBENZOATE", "SODIUM BENZOATE"),
        ("Propanedicl", "Propanediol"),
        ("Propylene Gylcol", "Propylene Glycol"),
        ("Hydroxyethylcellose", "Hydroxyethylcellulose"),
        ("Unheardofium Flowr Extrat", "Unheardofium Flower Extract"),
        ("POTASSIUMCOCOYLTAURATE", "POTASSIUM COCOYL TAURATE"),
    ],
)
def test_corrects_a_misread_name(misread_name, expected_name):
    assert correct_spelling(misread_name) == expected_name


@pytest.mark.parametrize(
    "name",
    [
        "Polysorbate 81",
        "CI 77490",
        "Citronellal",
        "Sodium Sulfide",
        "Hydroxylated Lecithin",
        "Methoxydiglycol",
        "Vitis Vinifera Skin Extract",
    ],
)
def test_keeps_a_name_that_only_resembles_a_reference_name(name):
    assert correct_spelling(name) == name


def test_keeps_every_reference_name():
    names = [name for ingredient in load_reference() for name in ingredient.names]
    assert [name for name in names if correct_spelling(name) != name] == []
