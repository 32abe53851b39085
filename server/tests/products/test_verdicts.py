import json
from pathlib import Path

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.products.reports import build_pasted_report
from stipple.ingredients.reference_table import load_reference
from stipple.products.matching import build_skin_context
from stipple.products.reports import build_report

CASES = json.loads(Path(__file__).with_name("verdict_cases.json").read_bytes())
LIST = "Aqua, Glycerin, Cetearyl Alcohol, Squalane, Panthenol, Xanthan Gum"


def check_text(text, *avoid_terms):
    return build_report(build_pasted_report(text), build_skin_context([], [], avoid_terms, []))


def list_avoided_names(report):
    return [conflict.ingredient for conflict in report.conflicts if conflict.avoid_term]


def select_cases(expected):
    return [
        pytest.param(case["text"], case["avoid"], id=f"{case['kind']}: {case['avoid'][0]}")
        for case in CASES
        if case["expected"] == expected
    ]


@pytest.mark.parametrize(("text", "avoid_terms"), select_cases("conflict"))
def test_avoided_ingredient_is_a_conflict(text, avoid_terms):
    assert list_avoided_names(check_text(text, *avoid_terms)) != []


@pytest.mark.parametrize(("text", "avoid_terms"), select_cases("not_cleared"))
def test_partly_understood_input_is_not_cleared(text, avoid_terms):
    assert check_text(text, *avoid_terms).verdict != "no_conflicts"


@pytest.mark.parametrize(("text", "avoid_terms"), select_cases("no_avoid_conflict"))
def test_absent_ingredient_is_no_conflict(text, avoid_terms):
    assert list_avoided_names(check_text(text, *avoid_terms)) == []


@pytest.mark.parametrize(
    "text",
    [
        LIST,
        "Aqua, Glycerin",
        "Petrolatum 100%",
        "100% Organic Jojoba Oil",
        "Ingredients: Squalane, Tocopherol.\nApply two drops at night.",
        f"Daily Moisturiser\n£12.00\nAdd to basket\nIngredients\n{LIST}\n\nFree shipping\nReviews",
        f"Key ingredients: Squalane, Panthenol\nIngredients: {LIST}",
        f"Active ingredients: Zinc Oxide 20% Sunscreen\nInactive ingredients: {LIST}",
        f"{LIST}, Caulerpa Lentillifera Extract, Sodium Polynaphthalenesulfonate",
        f"{LIST}, Ext. D&C Violet No. 2, FD&C Yellow No.\n5 (CI 19140)",
        f"{LIST}. Fragrance-free, paraben free.",
        f"{LIST}\nFormulated without:\n- Parabens\n- Synthetic fragrance",
        f"{LIST}. Sans parfum, sans parabènes.",
        f"{LIST}. Non parfumé.",
        f"{LIST}\nEnthält keine Parabene",
        f"{LIST}\nParaben/Fragrance free",
        f"{LIST}\nNo animal testing, parabens or fragrance",
        f"{LIST}\nSkin type: Normal, Dry, Combination, Oily\nView all reviews",
        f"{LIST}, Aloe Barbadensis",
        f"❌ Parabens ❌ Fragrance\n{LIST}",
        f"Not tested on animals and fragrance free.\n{LIST}",
        f"Fragrance Free Body Lotion\n{LIST}",
        f"This cream is free from sulfates (SLS and SLES), parabens and fragrance.\n{LIST}",
        f"{LIST}. Frei von Duftstoffen und Parabenen.",
        "Ingredientes: agua, glicerina, alcohol cetílico, ácido cítrico, benzoato de sodio",
    ],
)
def test_fully_understood_input_is_cleared(text):
    report = check_text(text, "fragrance", "parabens")

    assert (report.verdict, report.incomplete_causes) == ("no_conflicts", [])


@pytest.mark.parametrize(
    ("text", "expected_cause"),
    [
        ("Key ingredients: Squalane, Glycerin, Panthenol", "highlights"),
        ("Hyaluronic Acid, Niacinamide, Ceramides", "highlights"),
        ("A rich cream with shea butter, coconut oil and squalane.", "highlights"),
        ("Ingredients\nSqualane: keeps moisture in", "highlights"),
        ("Active ingredients: Avobenzone 3%, Homosalate 10%, Octocrylene 7%", "actives_only"),
        (f"{LIST},", "cut_off"),
        (f"{LIST}…", "cut_off"),
        (f"{LIST}, etc.", "cut_off"),
        (f"{LIST} Read more", "cut_off"),
        ("Aqua, Glycerin, [...], Xanthan Gum", "cut_off"),
        (f"{LIST}, Sodium Lauryl", "cut_off"),
        (f"{LIST}, Sodium Laureth", "cut_off"),
        (f"{LIST}, Phenoxyethan", "cut_off"),
        (f"{LIST}, Butyrospermum Parkii (Shea", "cut_off"),
        (f"{LIST},\nAdd to basket", "cut_off"),
        (f"{LIST}\nShow more", "cut_off"),
        (f"{LIST}, and other ingredients", "cut_off"),
        (f"{LIST}. See the packaging for the full list of ingredients.", "cut_off"),
        (f"{LIST}. May contain: CI 77491,", "cut_off"),
        (f"Ingredients include: {LIST}", "highlights"),
        ("Principaux ingrédients : Beurre de karité, Glycérine", "highlights"),
        ("Shea Butter, Vitamin E, Niacinamide", "highlights"),
        ("Petrolatum 41%", "highlights"),
        ("Ingredientes activos: Glicerina, Pantenol", "actives_only"),
        (f"{LIST}. Not fragrance-free.", "mentioned_terms"),
        (f"{LIST}. We cannot guarantee that it is free from fragrance.", "mentioned_terms"),
        (f"No parabens, lightly scented.\nIngredients: {LIST}", "mentioned_terms"),
        (f"Sin parabenos, con perfume.\nIngredientes: {LIST}", "mentioned_terms"),
        (f"{LIST}, Sodium Lauryl, Urea", "uncertain_names"),
        (f"{LIST}, Limonine", "uncertain_names"),
        (f"{LIST}, Preservative", "uncertain_names"),
        (f"{LIST}, Zyxwort", "uncertain_names"),
        (f"{LIST}, Lavendola Stoechas Extract", "uncertain_names"),
        ("Состав: Aqua, глицерин, масло ши, консервант", "unknown_language"),
        (f"Vesi, glyseriini, hajuste, manteliöljy\nIngredients: {LIST}", "unread_text"),
        (f"{LIST}.\nOur signature fragrance lasts all day.", "mentioned_terms"),
        (f"Avec un parfum délicat pour votre peau.\nIngrédients : {LIST}", "mentioned_terms"),
    ],
)
def test_incomplete_report_gives_its_cause(text, expected_cause):
    report = check_text(text, "fragrance")

    assert (report.verdict, report.incomplete_causes[0]) == ("incomplete", expected_cause)


@pytest.mark.parametrize(
    ("text", "term"),
    [
        (f"IngredientsAlcohol Denat., {LIST}", "alcohol"),
        (f"{LIST}, B.H.T.", "BHT"),
        (f"{LIST}, E120", "carmine"),
        (f"{LIST}, Vitamins A, C and E", "vitamin E"),
        (f"{LIST}, Yellow 5 & 6", "Yellow 6"),
        (f"{LIST}, CI 77491/75470", "carmine"),
        (f"{LIST}, Linalol", "linalool"),
        ("Sans paraben, Huile d'amande douce, Cire d'abeille", "almond"),
    ],
)
def test_shortened_or_joined_name_is_a_conflict(text, term):
    assert list_avoided_names(check_text(text, term)) != []


@pytest.mark.parametrize(
    "names",
    [
        ["Vitamin E", "D-Panthenol"],
        ["Vitamin E", "C12-15 Alkyl Benzoate"],
        ["Red 40", "1,2-Hexanediol"],
    ],
)
def test_name_after_a_vitamin_or_dye_is_not_expanded(names):
    assert check_text(", ".join(names)).ingredients == names


@pytest.mark.parametrize(
    ("text", "term"),
    [
        (f"{LIST}. Made in a facility that handles nuts.", "peanut"),
        (f"{LIST}. Contains tree nuts.", "almond"),
        (f"{LIST}. Contains gluten.", "wheat"),
        (f"{LIST}. Contains essential oils.", "lavender"),
        (f"{LIST}, Fruit Acids", "glycolic acid"),
    ],
)
def test_named_group_mentions_its_avoided_member(text, term):
    assert check_text(text, term).mentioned_terms == [term]


def test_animal_testing_claim_does_not_mention_an_animal_product():
    assert check_text(f"{LIST}. Not tested on animals.", "milk").verdict == "no_conflicts"


def test_text_around_the_list_is_returned():
    report = check_text(f"Bestseller\nIngredients: {LIST}. Paraben-free.\nFree shipping")

    assert report.other_text == "Bestseller\nFree shipping"


@pytest.mark.parametrize("term", ["zyxwort", "penuts", "🥜", "retinol glycolic zyxwort"])
def test_report_names_a_term_that_it_could_not_check(term):
    report = check_text(LIST, "fragrance", term)

    assert (report.verdict, report.unchecked_terms) == ("incomplete", [term])


def test_term_that_is_matched_as_typed_does_not_block_the_verdict():
    assert check_text(LIST, '"zyxwort"').verdict == "no_conflicts"


def test_term_that_is_matched_as_typed_catches_its_words():
    assert list_avoided_names(check_text(f"{LIST}, Zyxwort Oil", '"zyxwort"')) == ["Zyxwort Oil"]


@pytest.mark.parametrize(
    "text",
    [
        "Aqua, Glycerin, no parabens, Parfum, Squalane",
        "Aqua, Glycerin, free from parabens, Parfum and Squalane",
        "Aqua, Talc free from asbestos, Parfum",
        "Aqua, Glycerin, Parfum Free from parabens, SLS or talc",
        "Aqua, Glycerin, Parfum Free gift with every order",
        "Aqua, Glycerin, Parfum Oil-free",
        "Sans paraben Aqua, Parfum, Glycerin",
        "Free from:\nParabens\nParfum\nAqua\nGlycerin",
        "Aqua, Glycerin. Made without parabens but contains fragrance.",
    ],
)
def test_absence_claim_does_not_hide_a_neighbouring_ingredient(text):
    assert list_avoided_names(check_text(text, "fragrance")) != []


AVOIDED_INGREDIENTS = [
    ("fragrance", "Parfum"),
    ("fragrance", "Parfum (Fragrance)"),
    ("fragrance", "Limonene*"),
    ("alcohol", "Alcohol"),
    ("alcohol", "Alcohol Denat."),
    ("SLS", "Sodium Lauryl Sulfate"),
    ("parabens", "Methylparaben"),
    ("nuts", "Prunus Amygdalus Dulcis (Sweet Almond) Oil"),
    ("mineral oil", "Mineral Oil"),
    ("pregnant", "Salicylic Acid 2%"),
    ("retinoid serum", "Retinol"),
    ("oxybenzone", "Benzophenone-3"),
    ("Red 40", "CI 16035"),
    ("propylene glycol", "Propylene Glycol"),
    ("BHT", "BHT"),
]
SHOP_TEXTS = [
    "Free shipping",
    "Free",
    "FREE delivery over £25",
    "Cruelty free",
    "Oil free",
    "Reviews (128)",
    "4.5 out of 5 stars",
    "Add to basket",
    "0% parabens",
    "20% off",
    "No",
    "No returns",
    "No nasties",
    "No.1 bestseller",
    "Free from talc",
    "Sans paraben",
    "Skin type: dry",
    "Size: 50 ml",
    "How to use",
    "Directions: apply daily, then rinse.",
    "Ingredients",
    "Ingredients:",
    "Key ingredients: Squalane",
    "Active ingredients: Zinc Oxide 5%",
    "You may also like",
    "Night Cream £12.00",
    "Alternative products",
    "Read more",
    "*From organic farming",
    "May contain",
    "Made in France",
    "(",
]

shop_texts = st.lists(
    st.tuples(st.sampled_from(SHOP_TEXTS), st.sampled_from(["\n", "\n\n", " ", ". ", " | "])),
    max_size=3,
)


@settings(derandomize=True, database=None, deadline=None, max_examples=600)
@given(
    avoided=st.sampled_from(AVOIDED_INGREDIENTS),
    names=st.lists(st.sampled_from([entry.inci_name for entry in load_reference()]), max_size=10),
    index=st.integers(0, 11),
    separator=st.sampled_from([", ", ",\n", " • ", "; ", "\n", ". "]),
    texts_before=shop_texts,
    texts_after=shop_texts,
    change_case=st.sampled_from([str, str.upper, str.lower]),
)
def test_avoided_ingredient_is_never_cleared(
    avoided, names, index, separator, texts_before, texts_after, change_case
):
    term, avoided_name = avoided
    entries = ["Aqua", *names]
    entries.insert(index, avoided_name)
    text = "".join(
        [
            *(shop_text + joiner for shop_text, joiner in texts_before),
            separator.join(entries),
            *(joiner + shop_text for shop_text, joiner in texts_after),
        ]
    )

    assert check_text(change_case(text), term).verdict != "no_conflicts"
