import pytest

from stipple.ingredients.avoid import find_avoid_matches, find_excluding_term, find_mentioned_terms
from stipple.ingredients.avoid_terms import resolve_avoid_term
from stipple.ingredients.families import load_families
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.relatives import has_related_mention
from stipple.ingredients.sources import load_sources


@pytest.mark.parametrize(
    ("term", "expected_label"),
    [
        ("Parabens (methylparaben, propylparaben)", "Parabens and Methylparaben and Propylparaben"),
        ("Kathon CG", "Isothiazolinones"),
        ("Euxyl K400", "Methyldibromo Glutaronitrile and Phenoxyethanol"),
        ("Amerchol L-101 50% pet", "Lanolin"),
        ("Hydroperoxides of linalool", "Linalool"),
        ("Sesquiterpene lactone mix", "Daisy family"),
        ("10% niacinamide serum", "Niacinamide"),
        ("retinol eye cream", "Retinoids"),
        ("sérum au rétinol", "Retinoids"),
        ("urea 10 percent", "Urea"),
        ("cherries", "Cherry"),
        ("Vitamin E oil", "Vitamin E"),
        ("salicylic", "BHA"),
        ("vitamine C", "Vitamin C and Ascorbyl Palmitate"),
        ("huiles essentielles", "Essential oils"),
        ("Nüsse", "Nuts"),
        ("ácido salicílico", "BHA"),
        ("fenossietanolo", "Phenoxyethanol"),
        ("amendoim", "Peanut"),
        ("20 weeks pregnant", "Retinoids and Hydroquinone and BHA"),
        ("Breast-feeding", "Retinoids and Hydroquinone and BHA"),
    ],
)
def test_resolves_a_known_term(term, expected_label):
    resolved_term = resolve_avoid_term(term)

    assert (resolved_term.status, resolved_term.label) == ("known", expected_label)


@pytest.mark.parametrize("term", ["Thiuram mix", "heavy creams", "sunscreen", "ментол", "!!!"])
def test_does_not_claim_to_know_another_term(term):
    assert resolve_avoid_term(term).status == "unknown"


def test_partly_understood_term_is_unknown_but_keeps_its_known_part():
    resolved_term = resolve_avoid_term("Fernhill AHA peel")

    assert (resolved_term.status, resolved_term.label) == ("unknown", "AHA")


def test_quoted_term_is_not_corrected():
    assert find_avoid_matches(["Arachis Hypogaea Oil"], ['"penuts"']) == []


def test_every_suggested_term_is_known():
    terms = [*(family.label for family in load_families().values()), *load_sources()]

    assert [term for term in terms if resolve_avoid_term(term).status != "known"] == []


@pytest.mark.parametrize(
    ("term", "ingredient"),
    [
        ("soy", "Soyamidopropalkonium Chloride"),
        ("sesame", "Sodium Sesamphoacetate"),
        ("nuts", "Sodium Sheabutteramphoacetate"),
        ("eggs", "Ovum Shell Powder"),
        ("shellfish", "Carboxymethyl Chitosan"),
        ("lupin", "Lupinus Albus Seed Extract"),
        ("colophony", "Glyceryl Abietate"),
        ("silicones", "Triethoxycaprylylsilane"),
        ("essential oils", "Lavandulastoechas Oil"),
        ("nuts", "Extrait de noisette"),
        ("gluten", "Weizenkeimöl"),
        ("essential oils", "Aceite esencial de lavanda"),
        ("milk", "Proteine del latte"),
        ("MI", "Kathon CG"),
        ("Lavandula angustifolia oil", "Lavandula Angustifolia (Lavender) Flower Oil"),
        ("Balsam of Peru", "Benzyl Cinnamate"),
        ("sorbic acid", "Potassium Sorbate"),
        ("PEGs", "Laureth-7"),
        ("ethanolamines", "Cocamide MEA"),
        ("Retin-A", "Retinol"),
        ("fragancias", "Limonene"),
        ("huile minérale", "Petrolatum"),
        ("milk protein", "Sodium Caseinate"),
        ("retinoides", "Retinol"),
        ("Colophonium", "Glyceryl Rosinate"),
    ],
)
def test_catches_derivatives_and_other_names(term, ingredient):
    assert find_avoid_matches([ingredient], [term]) != []


@pytest.mark.parametrize(
    ("term", "ingredient"),
    [
        ("milk", "Silybum Marianum (Milk Thistle) Extract"),
        ("milk", "Coconut Milk"),
        ("milk", "Lactic Acid"),
        ("nuts", "Witch Hazel"),
        ("nuts", "Noix de coco"),
        ("gluten", "Buckwheat Extract"),
        ("orange", "Orange 4"),
        ("grapes", "Arctostaphylos Uva Ursi Leaf Extract"),
        ("alkyl glucosides", "Ascorbyl Glucoside"),
        ("alcohol", "Alcool cétéarylique"),
    ],
)
def test_does_not_catch_another_source_with_a_similar_name(term, ingredient):
    assert find_avoid_matches([ingredient], [term]) == []


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("Huile d'amande douce bio", "Prunus Amygdalus Dulcis Oil"),
        ("Chlorure de sodium", "Sodium Chloride"),
        ("Natriumbenzoat", "Sodium Benzoate"),
        ("Zinkoxid", "Zinc Oxide"),
        ("Sonnenblumenöl", "Helianthus Annuus Seed Oil"),
        ("Lauril sulfato de sodio", "Sodium Lauryl Sulfate"),
        ("Glicole propilenico", "Propylene Glycol"),
        ("Acido ialuronico", "Hyaluronic Acid"),
        ("Dióxido de titânio", "Titanium Dioxide"),
        ("Manteiga de karité", "Butyrospermum Parkii Butter"),
    ],
)
def test_translates_a_foreign_name(name, expected_name):
    assert resolve_names(name)[0].inci_name == expected_name


@pytest.mark.parametrize("term", ["retinoid serum", "retinal", "I'm pregnant", "Tazorac"])
def test_term_excludes_a_suggestion_of_its_family(term):
    assert find_excluding_term(["Retinol"], "retinoid", ["talc", term]) == term


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("Try a retinoid at night.", "retinal"),
        ("Cleanse without scrubbing, then apply retinol.", "retinoids"),
        ("An exfoliating acid smooths the surface.", "glycolic acid"),
        ("Don't use scrubs, pick lactic acid.", "AHA"),
        ("No scrubs or brushes, choose glycolic acid instead.", "AHA"),
        ("Never use retinol without sunscreen.", "retinol"),
        ("No routine is complete without vitamin C.", "vitamin C"),
        ("Vitamins C and E work well together.", "vitamin E"),
        ("Try a vitamin C serum.", "vitamin C"),
        ("Try a beta-hydroxy exfoliant.", "salicylic acid"),
        ("A BHA toner clears pores.", "aspirin"),
        ("Try a silicone primer.", "dimethicone"),
        ("Scented with essential oils.", "fragrance"),
        ("Mit wertvollem Mandelöl.", "nuts"),
    ],
)
def test_finds_a_term_in_running_text(text, term):
    assert find_mentioned_terms(text, [term]) == [term]


@pytest.mark.parametrize(
    ("text", "term"),
    [
        ("Choose a fragrance-free moisturiser.", "fragrance"),
        ("Look for a toner without alcohol or fragrance.", "fragrance"),
        ("Hyaluronic acid and fatty acids hydrate.", "AHA"),
        ("Try a vitamin C serum.", "retinol"),
        ("Mit Wasser abspülen.", "methylisothiazolinone"),
    ],
)
def test_ignores_text_that_does_not_name_the_term(text, term):
    assert find_mentioned_terms(text, [term]) == []


@pytest.mark.parametrize(
    ("text", "term"),
    [("Willow bark exfoliates gently.", "pregnant"), ("Wear a mineral sunscreen.", "zinc oxide")],
)
def test_finds_a_relative_in_running_text(text, term):
    assert has_related_mention(text, [term])
