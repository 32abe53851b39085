import pytest

from stipple.ingredients.parser import (
    MAX_LIST_LENGTH,
    IngredientListTooLongError,
    ParsedIngredient,
    format_ingredient_list,
    parse_ingredient_list,
)


def parse_names(text):
    return [ingredient.name for ingredient in parse_ingredient_list(text)]


@pytest.mark.parametrize(
    "text",
    [
        "Aqua, Glycerin, Parfum",
        "Aqua,Glycerin,,Parfum,",
        "Aqua ; Glycerin ; Parfum.",
        "Aqua • Glycerin · Parfum",
        "Aqua. Glycerin. Parfum.",
        "Aqua – Glycerin- Parfum",
        "Aqua | Glycerin | Parfum",
        "Aqua / Glycerin / Parfum",
        "Aqua，Glycerin、Parfum",
        "Aqua\tGlycerin\tParfum",
        "Aqua Glycerin Parfum",
        "Aqua\r\nGlycerin\r\n\r\nParfum\r\n",
        "- Aqua\n- Glycerin\n- Parfum",
        "* Aqua\n* Glycerin\n* Parfum",
        "1. Aqua\n2. Glycerin\n3) Parfum",
        "Aqua, Glycerin and Parfum",
        "Aqua, Glycerin, and Parfum",
        "Aqua (and) Glycerin(and)Parfum",
        '\ufeff"Aqua", "Glycerin",\u00a0"Parfum"',
        "<p><b>Ingredients:</b> Aqua,&nbsp;Glycerin<br>Parfum</p>",
        "**Ingredients**: Aqua, Glycerin, Parfum",
    ],
)
def test_splits_at_any_separator(text):
    assert parse_names(text) == ["Aqua", "Glycerin", "Parfum"]


@pytest.mark.parametrize(
    "name",
    [
        "1,2-Hexanediol",
        "1, 2-Hexanediol",
        "1,2,6-Hexanetriol",
        "2-Bromo-2-Nitropropane-1,3-Diol",
        "Caprylic/Capric Triglyceride",
        "Caprylic / Capric Triglyceride",
        "PEG/PPG-14/4 Dimethicone",
        "Dimethicone/Phenyl Vinyl Dimethicone Crosspolymer",
        "Hedera Helix Leaf/Stem Extract",
        "Alcohol Denat.",
        "FD&C Yellow No. 5",
        "CI 15850:1",
        "PEG-8 Beeswax",
        "Salvia Officinalis Flower Water",
        "Glycine Max Seed Extract",
        "Unheardofium",
        "глицерин",
    ],
)
def test_keeps_one_name_whole(name):
    assert parse_names(f"Aqua, {name}, Parfum") == ["Aqua", name, "Parfum"]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("Laureth-4,1,2-Hexanediol", ["Laureth-4", "1,2-Hexanediol"]),
        ("Laureth-2, 4-Butylresorcinol", ["Laureth-2", "4-Butylresorcinol"]),
        ("C.I. 77491,77492, Cl 77499", ["CI 77491", "CI 77492", "CI 77499"]),
        ("PEG - 100 Stearate - Coco - Glucoside", ["PEG-100 Stearate", "Coco Glucoside"]),
        ("Alcohol Denat. Aqua", ["Alcohol Denat.", "Aqua"]),
        ("Aqua, Parfum Limonene", ["Aqua", "Parfum", "Limonene"]),
        ("Aqua, Ulva Lactuca Extract Limonene", ["Aqua", "Ulva Lactuca Extract", "Limonene"]),
        ("Aqua (Water, Glycerin, Parfum", ["Aqua", "Glycerin", "Parfum"]),
        ("Mask: Aqua, Urea. Rinse: Aqua, Parfum", ["Aqua", "Urea", "Parfum"]),
    ],
)
def test_resolves_ambiguous_punctuation(text, expected_names):
    assert parse_names(text) == expected_names


@pytest.mark.parametrize(
    ("wrapped_name", "expected_name"),
    [
        ("Phenoxy-\nethanol", "Phenoxyethanol"),
        ("Phenoxy- ethanol", "Phenoxyethanol"),
        ("Phenoxy\u00adethanol", "Phenoxyethanol"),
        ("Glyce\nrin", "Glycerin"),
        ("Coco-\nGlucoside", "Coco-Glucoside"),
        ("PEG-\n100 Stearate", "PEG-100 Stearate"),
        (
            "Laneth-40 maleate/styrene\nsulfonate copolymer",
            "Laneth-40 maleate/styrene sulfonate copolymer",
        ),
        ("Cetearyl\nAlcohol", "Cetearyl Alcohol"),
        ("Unheard-\nofium Leaf\nWater", "Unheardofium Leaf Water"),
    ],
)
def test_joins_a_name_across_a_line_break(wrapped_name, expected_name):
    assert parse_names(f"Urea, {wrapped_name}, Parfum") == ["Urea", expected_name, "Parfum"]


@pytest.mark.parametrize(
    ("printed_name", "name", "synonyms"),
    [
        ("Aqua/Water/Eau", "Aqua", ("Water", "Eau")),
        ("AQUA / WATER", "AQUA", ("WATER",)),
        ("Water (Aqua, Eau)", "Water", ("Aqua", "Eau")),
        ("CI 77491/Iron Oxides", "CI 77491", ("Iron Oxides",)),
        ("Ulva Extract/Sea Lettuce Extract", "Ulva Extract", ("Sea Lettuce Extract",)),
        ("Butyrospermum Parkii (Shea) Butter", "Butyrospermum Parkii Butter", ()),
        ("Titanium Dioxide (nano)", "Titanium Dioxide", ()),
    ],
)
def test_separates_printed_synonyms(printed_name, name, synonyms):
    assert parse_ingredient_list(printed_name) == [ParsedIngredient(printed_name, name, synonyms)]


@pytest.mark.parametrize(
    "text", ["Urea 2.5%", "Urea (2,5 %)", "2.5% Urea", "Urea: 2.5% w/w", "Urea* 2,5%"]
)
def test_moves_a_percentage_out_of_the_name(text):
    assert parse_ingredient_list(text) == [ParsedIngredient("Urea", "Urea", percentage=2.5)]


@pytest.mark.parametrize(
    "text",
    [
        "Talc. May contain: Mica, CI 77891",
        "Talc [+/- Mica, CI 77891]",
        "Talc, (+/-): Mica, CI 77891",
        "Talc [MAY CONTAIN/PEUT CONTENIR (±): Mica, CI 77891].",
    ],
)
def test_flags_may_contain_ingredients(text):
    flags = {item.name: item.may_contain for item in parse_ingredient_list(text)}
    assert flags == {"Talc": False, "Mica": True, "CI 77891": True}


@pytest.mark.parametrize(
    "text",
    [
        "Active ingredient: Zinc Oxide 20%. Inactive ingredients: Water, Urea",
        "ACTIVE INGREDIENTS: Zinc Oxide (20%, Sunscreen) OTHER INGREDIENTS: Water, Urea",
        "Drug Facts\nActive ingredient Purpose\nZinc Oxide 20%.....Sunscreen\nUses\n"
        "helps prevent sunburn\nWarnings\nFor external use only\nInactive ingredients Water, Urea",
    ],
)
def test_flags_active_ingredients(text):
    flags = {item.name: item.is_active for item in parse_ingredient_list(text)}
    assert flags == {"Zinc Oxide": True, "Water": False, "Urea": False}


@pytest.mark.parametrize(
    "text",
    [
        "123456 7 - INGRÉDIENTS : Aqua, Urea. (F.I.L. B12345/1).",
        "A rich cream with shea butter, coconut oil and retinol. Ingredients (INCI): Aqua, Urea",
        "Key ingredients: Urea\nFull ingredient list: Aqua, Urea",
        "Ingredients/Inhaltsstoffe\nAqua, Urea",
        "Aqua, Urea*. *From organic farming. **Components of natural essential oils",
        "Aqua, Urea† †certified organic",
        "Aqua, Urea Directions: apply daily, then rinse with water",
        "Aqua, Urea.\nExample Ltd, 1 Example Street,\nExampleton. www.example.com 50 ml",
        "Aqua, Urea. Free from parabens, SLS, mineral oil and fragrance.",
        "Aqua, Urea. No parabens, fragrance, talc or silicones.",
        "Aqua, Urea, fragrance-free, no parabens, 0% alcohol",
        "Aqua, Urea. Paraben, sulfate and fragrance free.",
        "Aqua, Urea. Water resistant for 80 minutes.",
    ],
)
def test_drops_the_text_around_a_list(text):
    assert parse_names(text) == ["Aqua", "Urea"]


def test_keeps_the_entries_after_a_claim_about_one_ingredient():
    assert parse_names("Aqua, Talc free from asbestos, Parfum") == ["Aqua", "Talc", "Parfum"]


@pytest.mark.parametrize(
    "text",
    [
        "Lanolin 2%\nInactive ingredients: Aqua, Urea",
        "Organic ingredients: Lanolin. Other ingredients: Aqua, Urea",
    ],
)
def test_keeps_the_entries_before_a_heading_that_continues_the_list(text):
    assert parse_names(text) == ["Lanolin", "Aqua", "Urea"]


@pytest.mark.parametrize(
    ("sentence", "expected_name"),
    [
        ("This product contains almond oil.", "almond oil"),
        ("Also contains: Parfum", "Parfum"),
        ("May contain traces of nuts.", "nuts"),
        ("Fragrance of natural origin.", "Fragrance of natural origin"),
    ],
)
def test_keeps_an_ingredient_that_a_closing_sentence_declares(sentence, expected_name):
    assert parse_names(f"Aqua, Urea. {sentence}") == ["Aqua", "Urea", expected_name]


def test_keeps_a_list_that_precedes_a_footnote_heading():
    text = "Aqua, Urea*, Unheardofium, Parfum. *Organic ingredients: 20%"
    assert parse_names(text) == ["Aqua", "Urea", "Unheardofium", "Parfum"]


@pytest.mark.parametrize("text", ["", " \n", "...,,()", "Ingredients:", "Apply to the face daily."])
def test_returns_nothing_for_text_without_a_list(text):
    assert parse_ingredient_list(text) == []


def test_accepts_text_at_the_length_limit():
    assert parse_names("Parfum".rjust(MAX_LIST_LENGTH, ",")) == ["Parfum"]


def test_refuses_text_over_the_length_limit():
    with pytest.raises(IngredientListTooLongError, match="20,001 characters; the limit is 20,000"):
        parse_ingredient_list("a" * (MAX_LIST_LENGTH + 1))


def test_formatted_list_parses_back_unchanged():
    ingredients = parse_ingredient_list(
        "Active: Zinc Oxide 9,5%. Inactive: Aqua/Water, Alcohol Denat. [+/- CI 77491 (Iron Oxides)]"
    )
    assert parse_ingredient_list(format_ingredient_list(ingredients)) == ingredients
