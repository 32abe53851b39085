import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from stipple.domain.measurements import HiddenReason, Scores, ZoneMeasurement
from stipple.domain.skin import Metric, PoreShape, Zone
from stipple.guidance.zone_guidance import build_zone_guidance

AVOID_TERMS = [
    "salicylic acid",
    "retinoid",
    "benzoyl peroxide",
    "vitamin c",
    "niacinamide",
    "azelaic acid",
    "clay",
    "peptide",
    "hyaluronic acid",
    "centella",
    "ceramide",
    "pha",
]


def build_guidance(shape=PoreShape.ROUND, goals=(), avoid_terms=(), **scores):
    all_scores = Scores(**(dict.fromkeys(Metric, 10) | scores))
    measurement = ZoneMeasurement(Zone.NOSE, scores=all_scores, pore_shape=shape)
    return build_zone_guidance(measurement, goals, avoid_terms)


def test_oil_prone_pores_get_oil_control():
    guidance = build_guidance(pore_size=80, oil=70)

    assert guidance.product_types == ["Salicylic acid exfoliant", "Niacinamide serum"]


def test_firmness_related_pores_get_a_retinoid_and_sunscreen():
    guidance = build_guidance(PoreShape.TEARDROP, pore_size=70)

    assert guidance.product_types == ["Retinoid serum", "Sunscreen"]


def test_pores_of_unknown_shape_get_no_retinoid():
    assert "Retinoid serum" not in build_guidance(None, pore_size=70).product_types


def test_retinoid_has_a_pregnancy_caution():
    assert "pregnan" in build_guidance(PoreShape.TEARDROP, pore_size=70).caution


def test_low_scores_get_basic_care():
    assert build_guidance().product_types == ["Gentle cleanser", "Light moisturiser"]


@pytest.mark.parametrize(("goals", "is_treated"), [([], False), (["spots"], True)])
def test_moderate_score_is_treated_only_if_it_is_a_goal(goals, is_treated):
    guidance = build_guidance(goals=goals, dark_spots=40)

    assert ("Vitamin C serum" in guidance.product_types) is is_treated


def test_avoided_family_is_replaced_by_the_next_treatment():
    guidance = build_guidance(PoreShape.TEARDROP, avoid_terms=["Retinoids"], pore_size=70)

    assert guidance.product_types == ["Peptide serum", "Sunscreen"]


@pytest.mark.parametrize(
    ("avoid_term", "metric", "product_type"),
    [
        ("retinal", "pore_size", "Retinoid serum"),
        ("Ascorbyl Glucoside", "dark_spots", "Vitamin C serum"),
        ("madecassoside", "redness", "Soothing serum"),
    ],
)
def test_avoided_ingredient_excludes_the_product_type_of_its_family(
    avoid_term, metric, product_type
):
    default_guidance = build_guidance(PoreShape.TEARDROP, **{metric: 70})
    guidance = build_guidance(PoreShape.TEARDROP, avoid_terms=[avoid_term], **{metric: 70})

    assert set(default_guidance.product_types) - set(guidance.product_types) == {product_type}


def test_high_redness_excludes_irritating_treatments():
    guidance = build_guidance(redness=80, blackheads=70)

    assert guidance.product_types == ["Soothing serum", "Clay mask"]


def test_zone_gets_no_clashing_pair():
    guidance = build_guidance(PoreShape.TEARDROP, pore_size=80, breakouts=70)

    assert guidance.product_types == ["Retinoid serum", "Azelaic acid cream", "Sunscreen"]


@pytest.mark.parametrize("reason", HiddenReason)
def test_hidden_zone_gets_no_product_type(reason):
    guidance = build_zone_guidance(ZoneMeasurement(Zone.CHIN, hidden_reason=reason), [], [])

    assert guidance.product_types == []


@settings(derandomize=True, deadline=None)
@given(
    shape=st.sampled_from([*PoreShape, None]),
    scores=st.fixed_dictionaries({metric.value: st.integers(0, 100) for metric in Metric}),
    avoid_terms=st.lists(st.sampled_from(AVOID_TERMS), min_size=6, unique=True),
)
def test_guidance_never_mentions_an_avoided_ingredient(shape, scores, avoid_terms):
    guidance = build_guidance(shape, avoid_terms=avoid_terms, **scores)

    text = " ".join([guidance.text, *guidance.product_types]).lower()
    assert [term for term in avoid_terms if term in text] == []
