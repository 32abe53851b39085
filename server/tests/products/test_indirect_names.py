"""Inputs that name an avoided ingredient only indirectly."""

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stipple.ingredients.avoid_terms import resolve_avoid_term
from stipple.ingredients.families import load_families
from stipple.ingredients.parser import MAX_UNKNOWN_ENTRY_COUNT
from stipple.ingredients.relatives import load_relations
from tests.products.test_verdicts import LIST, check_text, list_avoided_names


@pytest.mark.parametrize(
    ("entry", "term"),
    [
        ("Lauryl/Laureth Sulfate", "SLS"),
        ("Sodium Lauryl/Laureth Sulfate", "SLES"),
        ("Sodium/Ammonium Lauryl Sulfate", "SLS"),
        ("Sodium (Lauryl/Laureth) Sulfate", "SLS"),
        ("Sodium Lauryl (Laureth) Sulfate", "SLES"),
        ("Sodium Lauryl and Laureth Sulfates", "SLES"),
        ("Methyl/Propylparaben", "methylparaben"),
        ("Methyl, Ethyl & Propyl Paraben", "methylparaben"),
        ("Propylene and/or Butylene Glycol", "propylene glycol"),
        ("Glycolic/Lactic Acid", "glycolic acid"),
        ("Lavender, Rosemary and Olive Oils", "essential oils"),
        ("Polysorbate 20/80", "polysorbate 80"),
        ("Ceramide NP/AP/EOP", "ceramide AP"),
        ("Red 7, 33, 40 Lake", "red 40"),
        ("Vitamins: A, C, E", "vitamin A"),
    ],
)
def test_elided_name_is_a_conflict(entry, term):
    assert list_avoided_names(check_text(f"{LIST}, {entry}", term)) != []


@pytest.mark.parametrize(
    ("text", "term"),
    [
        (". Enriched with sweet almnod oil for your skin.", "nuts"),
        (". This product is preserved with methylparabin.", "parabens"),
        ("\nNow with etinol for your skin", "retinol"),
        ("\nThis cream has laven-\nder for your skin", "lavender"),
        ("\nContiene fenoxietanol para uso externo.", "phenoxyethanol"),
        ("\nMit Kamillenblütenextrakt für die Haut.", "chamomile"),
        ("\nDezent parfümiert für die Haut", "fragrance"),
        (". No parabens, no SLS, light fragrance for your skin", "fragrance"),
        (", Tocopherol (from penut oil)", "peanut"),
        (", Calendula Extract (in alcohol)", "alcohol"),
    ],
)
def test_misspelled_or_foreign_word_mentions_its_term(text, term):
    assert check_text(LIST + text, term).mentioned_terms == [term]


@settings(derandomize=True, database=None, deadline=None, max_examples=200)
@given(
    term=st.sampled_from(["almond", "peanut", "lanolin", "lavender", "retinol", "phenoxyethanol"]),
    index=st.integers(1, 4),
    replacement=st.sampled_from(["", "e", "n", "x", "ii"]),
    template=st.sampled_from([". Now with {} for your skin.", ", Tocopherol (from {})"]),
)
def test_one_wrong_letter_never_clears_a_term(term, index, replacement, template):
    word = term[:index] + replacement[:1] + term[index + 1 - len(replacement[1:]) :]

    assert check_text(LIST + template.format(word), term).verdict != "no_conflicts"


@pytest.mark.parametrize(
    "entry",
    [
        "Tocopherol (tarwekiemolie)",
        "Lecithin (соевый)",
        "Glycerin/Wolvet",
        "Calendula Officinalis Flower Extract (in pindaolie)",
        "Glycols (Propylene, Butylene)",
        "Centella Aziatika Leaf Extract",
        "Tocopherol (soi)",
    ],
)
def test_name_with_an_unknown_word_is_uncertain(entry):
    assert check_text(f"{LIST}, {entry}").incomplete_causes == ["uncertain_names"]


@pytest.mark.parametrize("entry", ["Calmine", "Inolin", "Metyl Alcohol", "Cera Albi"])
def test_misspelling_with_several_readings_is_uncertain(entry):
    assert check_text(f"{LIST}, {entry}").incomplete_causes == ["uncertain_names"]


@pytest.mark.parametrize(
    "name", ["Hexyl Salicylate", "Fenchyl Acetate", "Nonanal", "Pogostemon Cablin Leaf Extract"]
)
def test_perfuming_ingredient_is_a_fragrance_conflict(name):
    assert list_avoided_names(check_text(f"{LIST}, {name}", "fragrance")) == [name]


@pytest.mark.parametrize(
    "line",
    [
        "Bevat pindaolie voor een zachte huid",
        "Contient de l'huile de zyxwort pour la peau",
        "This cream is made with zyxwort",
        "Made in Korea 향료 함유",
    ],
)
def test_prose_that_may_name_an_unknown_substance_is_unread(line):
    assert check_text(f"{LIST}.\n{line}").unread_texts == [line]


@pytest.mark.parametrize(
    "text",
    [
        f"{LIST}, Parfum Free",
        f"{LIST}, Parfum Free\nshipping on every order",
        "Ingredients: Aqua, Parfum Free",
        "Aqua - Glycerin - Parfum Free",
        "Aqua\nGlycerin\nSqualane\nParfum Free",
    ],
)
def test_claim_that_may_be_the_last_ingredient_is_unread(text):
    assert check_text(text).unread_texts == ["Parfum Free"]


@pytest.mark.parametrize(
    ("name", "term"),
    [
        ("Sodium Salicylate", "salicylic acid"),
        ("Salix Alba (Willow) Bark Extract", "Salicylsäure"),
        ("Willow Bark Extract", "pregnant"),
        ("Benzoic Acid", "sodium benzoate"),
        ("Sodium Coco-Sulfate", "SLS"),
        ("Retinol", "tretinoin"),
        ("Citrus Limon Peel Oil", "Limonene hydroperoxides"),
        ("Vegetable Oil", "peanuts"),
        ("Lecithin", "soya"),
        ("Parfum", "linalool"),
        ("Fragrance", "Lyral"),
        ("Rosa Damascena Flower Water", "fragrance"),
        ("Mixed Nut Oils", "peanut"),
        ("Beeswax", "propolis"),
        ("Stearic Acid/TEA", "TEA"),
        ("BHA", "salicylic acid"),
        ("BHA", "aspirin"),
        ("BHA", "pregnant"),
    ],
)
def test_related_ingredient_is_named_and_not_cleared(name, term):
    report = check_text(f"{LIST}, {name}", term)

    pairs = [(item.ingredient, item.avoid_term) for item in report.related_ingredients]
    assert (report.verdict, pairs) == ("incomplete", [(name, term)])


@pytest.mark.parametrize(
    ("name", "term"), [("Cocos Nucifera Oil", "Heavy oils"), ("Glycolic Acid", "AHA")]
)
def test_name_that_runs_into_a_polymer_is_a_conflict(name, term):
    assert check_text(f"{LIST}, {name} Butylene/Styrene Copolymer", term).verdict == "conflicts"


def test_ambiguous_abbreviation_with_a_concentration_is_not_cleared():
    assert check_text(f"{LIST}, BHA 2%", "salicylic acid").verdict == "incomplete"


@pytest.mark.parametrize("term", ["shellac", "lac resin", "vegan"])
@pytest.mark.parametrize(
    "name", ["Lac Resin", "Refined Gum Lac", "Ammonium Shellacate", "Gomme laque", "E904"]
)
def test_other_name_of_shellac_is_a_conflict(name, term):
    assert list_avoided_names(check_text(f"{LIST}, {name}", term)) == [name]


def test_relations_from_concurrent_loads_are_interchangeable():
    # `functools.cache` gives each of two threads that miss at once its own result.
    assert set(load_relations.__wrapped__()) == set(load_relations())


def test_every_related_family_exists():
    family_ids = {relation.family for relation in load_relations() if relation.family}

    assert family_ids <= load_families().keys()


def test_every_related_term_is_known():
    terms = {term for relation in load_relations() for term in relation.terms}

    assert [term for term in terms if resolve_avoid_term(term).status != "known"] == []


@pytest.mark.parametrize(
    ("text", "term"),
    [
        (", Ethylhexyl Salicylate, Benzyl Salicylate", "salicylic acid"),
        (", Lecithin (Sunflower)", "soy"),
        (", Tocopherol (Vit. E), Ubiquinone (CoQ10), Stearic Acid (veg)", "soy"),
        (", Dimethicon, Phenoxyethnol", "fragrance"),
        (", Cetyl/Stearyl Alcohol", "alcohol"),
        (", Avena Sativa (Oat) Kernel Milk", "milk"),
        (", Lac Resin", "milk"),
        (", Sine Adipe Lac", "shellac"),
        (", Cistus Ladaniferus (Rock Rose) Extract", "rose"),
        (", CI 47005 (Acid Yellow 3)", "AHA"),
        (", Sodium Benzoate (Preservative), Citric Acid (pH adjuster)", "fragrance"),
        (", Albizia Julibrissin Bark Extract, Rubus Zyxorum Leaf Extract", "nuts"),
        (", Paraben Free", "parabens"),
        ("\nFragrance Free", "fragrance"),
        ("\nApply a pea-sized amount", "legumes"),
        ("\nAppliquer une noisette de produit sur le visage", "nuts"),
        ("\nNot tested on animals", "vegan"),
        ("\nGreat value for money, you will love it", "honey"),
        ("\nLightweight, fast-absorbing texture", "fragrance"),
    ],
)
def test_similar_word_does_not_block_the_verdict(text, term):
    assert check_text(LIST + text, term).verdict == "no_conflicts"


def test_unfamiliar_acid_is_no_exfoliating_acid():
    assert list_avoided_names(check_text(f"{LIST}, Zyxwort Acids", "AHA")) == []


def test_text_after_too_many_unknown_entries_is_still_searched():
    unknown_names = [f"Zyxwort {index}" for index in range(MAX_UNKNOWN_ENTRY_COUNT + 5)]

    report = check_text(", ".join([*unknown_names, "Parfum"]), "fragrance")

    assert (len(report.ingredients), report.mentioned_terms) == (
        MAX_UNKNOWN_ENTRY_COUNT,
        ["fragrance"],
    )


def test_text_after_too_many_unlisted_names_is_unread():
    names = [f"Oligopeptide-{1000 + index}" for index in range(MAX_UNKNOWN_ENTRY_COUNT + 1)]

    assert check_text(", ".join(names)).unread_texts == names[-1:]
