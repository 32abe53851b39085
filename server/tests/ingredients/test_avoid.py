import json
from pathlib import Path

import pytest

from stipple.ingredients.avoid import AvoidMatch, find_avoid_matches

# The filters that the app applies are tested with this file too.
SHARED_CASES = json.loads(Path(__file__).with_name("avoid_cases.json").read_bytes())


def is_ingredient_avoided(ingredient, avoid_terms):
    return bool(find_avoid_matches([ingredient], avoid_terms))


@pytest.mark.parametrize(
    ("avoid_term", "ingredient"),
    [
        ("fragrance", "Parfum"),
        ("fragrance", "AROMA"),
        ("fragrance", "Limonene*"),
        ("fragrance", "Hexamethylindanopyran"),
        ("fragrance", "Lavandula Angustifolia (Lavender) Oil"),
        ("essential oils", "Mentha Spicata Herb Oil"),
        ("parabens", "Sodium Methylparaben"),
        ("sulfates", "Sodium Laureth Sulphate"),
        ("silicones", "Cyclopentasiloxane"),
        ("alcohol", "Alcohol Denat."),
        ("alcohol", "SD Alcohol 39-C"),
        ("vitamin C", "Sodium Ascorbyl Phosphate"),
        ("retinol", "Retinyl Palmitate"),
        ("nuts", "Prunus Amygdalus Dulcis Oil"),
        ("coconut", "Cocamidopropyl Betaine"),
        ("BHA", "Salicylic Acid 2%"),
        ("formaldehyde", "DMDM Hydantoin"),
        ("essential oils", "Organic Peppermint Oil"),
        ("sulfates", "Sodium Cetearyl Sulfate"),
        ("vitamin C", "Ascorbyl Palmitate"),
        ("preservatives", "Phenoxyethanol"),
    ],
)
def test_family_term_catches_its_members(avoid_term, ingredient):
    assert is_ingredient_avoided(ingredient, [avoid_term])


@pytest.mark.parametrize(
    ("avoid_term", "ingredient"),
    [
        ("oxybenzone", "Benzophenone-3"),
        ("Benzophenone-3", "Oxybenzone"),
        ("SLS", "Sodium Lauryl Sulfate"),
        ("shea butter", "Butyrospermum Parkii Butter"),
        ("lavender", "Lavandula Hybrida Oil"),
        ("rose oil", "Rosa Gallica Flower Oil"),
        ("oats", "Avena Sativa Kernel Flour"),
        ("methyl paraben", "Methylparaben"),
        ("BHA", "BHA"),
        ("eucalyptus oil", "Eucalyptus Radiata Leaf Oil"),
        ("dairy", "Whey Protein"),
        ("unheardofium", "Hydrolyzed Unheardofium Extract"),
    ],
)
def test_other_term_catches_its_words_and_synonyms(avoid_term, ingredient):
    assert is_ingredient_avoided(ingredient, [avoid_term])


@pytest.mark.parametrize(
    ("avoid_term", "ingredient"),
    [
        ("  PERFUME! ", "Parfum"),
        ("“Fragrances”", "Parfum"),
        ("no added fragrance", "Parfum"),
        ("fragrance-free", "Parfum"),
        ("fragrence", "Parfum"),
        ("Sulphates.", "Sodium Lauryl Sulfate"),
        ("paraben", "Propylparaben"),
        ("Vit. C", "Ascorbic Acid"),
        ("AHA's", "Glycolic Acid"),
        ("AHA/BHA", "Salicylic Acid"),
        ("SLS/SLES", "Sodium Laureth Sulfate"),
        ("parabens, silicones & talc", "Dimethicone"),
        ("lavender/mint", "Mentha Piperita Oil"),
        ("peg 100", "PEG-100 Stearate"),
        ("natural fragrance", "Parfum"),
        ("I'm allergic to nuts", "Prunus Amygdalus Dulcis Oil"),
        ("parabens sulfates", "Methylparaben"),
        ("Fragrance. Parabens.", "Methylparaben"),
        ("no vitamin A", "Retinol"),
        ("no unheardofium", "Unheardofium Extract"),
        ("aloe vera gel", "Aloe Barbadensis Leaf Juice"),
        ("lavender essential oil", "Lavandula Angustifolia Oil"),
        ("witchhazel", "Hamamelis Virginiana Leaf Extract"),
        ("mangoes", "Mangifera Indica Seed Butter"),
        ("Red No. 40", "CI 16035"),
    ],
)
def test_understands_terms_as_people_type_them(avoid_term, ingredient):
    assert is_ingredient_avoided(ingredient, [avoid_term])


@pytest.mark.parametrize(
    ("avoid_term", "ingredient"),
    [
        ("lavendar", "Lavandula Angustifolia Oil"),
        ("dimethacone", "Dimethicone"),
        ("propylene glycole", "Propylene Glycol"),
        ("salycilic acid", "Salicylic Acid"),
    ],
)
def test_understands_a_misspelled_term(avoid_term, ingredient):
    assert is_ingredient_avoided(ingredient, [avoid_term])


@pytest.mark.parametrize(
    ("avoid_term", "ingredient"),
    [
        ("zinc oxide", "Non-Nano Zinc Oxide"),
        ("niacinamide", "Niacinamide USP"),
        ("fragrance", "Natural Benzyl Salicylate"),
    ],
)
def test_family_catches_a_member_printed_with_extra_words(avoid_term, ingredient):
    assert is_ingredient_avoided(ingredient, [avoid_term])


def test_family_catches_a_source_in_brackets():
    assert is_ingredient_avoided("Tocopherol (derived from wheat)", ["gluten"])


@pytest.mark.parametrize("ingredient", ["fragance", "Partum", "LlNALOOL", "Hexyl Cinamal"])
def test_catches_a_misspelled_ingredient(ingredient):
    assert is_ingredient_avoided(ingredient, ["fragrance"])


@pytest.mark.parametrize(
    ("avoid_term", "ingredient"),
    [
        ("alcohol", "Cetearyl Alcohol"),
        ("alcohol", "Benzyl Alcohol"),
        ("alcohol", "Phenoxyethanol"),
        ("alcohol", "Unheardofyl Alcohol"),
        ("fragrance", "Fragrance-free"),
        ("fragrance", "Glycerin (no fragrance)"),
        ("talc", "Talc free"),
        ("sulfates", "Magnesium Sulfate"),
        ("sulfites", "Sodium Lauryl Sulfate"),
        ("silicones", "Silica"),
        ("essential oils", "Salvia Hispanica Seed Oil"),
        ("nuts", "Cocos Nucifera (Coconut) Oil"),
        ("coconut", "Cocoa Butter"),
        ("AHA", "Citric Acid"),
        ("vitamin D", "Ascorbic Acid"),
        ("ethylparaben", "Methylparaben"),
        ("rose", "Rosmarinus Officinalis (Rosemary) Leaf Extract"),
        ("PEG-10", "PEG-100 Stearate"),
        ("rice water", "Aqua"),
        ("lavender essential oil", "Mentha Piperita Oil"),
        ("ellagic acid", "Glycolic Acid"),
        ("retinol", "Bakuchiol (retinol alternative)"),
        ("", "Aqua"),
        (".*", "Aqua"),
    ],
)
def test_does_not_catch_a_similar_name(avoid_term, ingredient):
    assert not is_ingredient_avoided(ingredient, [avoid_term])


def test_match_names_the_ingredient_and_the_term():
    assert find_avoid_matches(["Aqua", "PARFUM", "Talc"], ["talc", "Perfume"]) == [
        AvoidMatch("PARFUM", "Perfume"),
        AvoidMatch("Talc", "talc"),
    ]


@pytest.mark.parametrize(("avoid_term", "ingredient", "is_expected"), SHARED_CASES)
def test_term_catches_only_the_expected_ingredient(avoid_term, ingredient, is_expected):
    assert is_ingredient_avoided(ingredient, [avoid_term]) == is_expected
