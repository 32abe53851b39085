import pytest
from hypothesis import given, settings

from stipple.domain.measurements import HiddenReason, ZoneMeasurement
from stipple.domain.skin import PoreShape, Zone
from stipple.guidance.care_plan import build_care_plan
from stipple.guidance.context import CareContext
from stipple.guidance.zone_guidance import build_zone_guidance
from tests.guidance.faces import CONTEXTS, FACES, build_zone

SEEDED = settings(derandomize=True, deadline=None)


def list_guidance(*zones, context=None):
    plan = build_care_plan(zones, context or CareContext())
    return [build_zone_guidance(zone, plan) for zone in zones]


def test_low_scores_get_basic_care():
    [guidance] = list_guidance(build_zone())

    assert guidance.product_types == ["Gentle cleanser", "Light moisturiser", "Sunscreen"]


def test_ordinary_nose_is_told_why_it_gets_basic_care():
    [guidance] = list_guidance(build_zone(Zone.NOSE, oil=55, redness=33))

    assert guidance.text.startswith("Your nose shows moderate shine and mild redness, as most do.")


def test_comma_separates_treatments_that_serve_several_concerns():
    [guidance] = list_guidance(build_zone(oil=70, pore_size=60, redness=25))

    assert "niacinamide for the shine and redness, and salicylic acid" in guidance.text


def test_text_names_each_band_highest_first():
    [guidance] = list_guidance(build_zone(oil=70, pore_size=45, blackheads=42))

    assert guidance.text.startswith(
        "Your forehead shows marked shine, with moderate pores and blackheads."
    )


def test_third_highest_score_still_gets_advice():
    [guidance] = list_guidance(build_zone(Zone.FOREHEAD, oil=90, pore_size=80, breakouts=54))

    assert "benzoyl peroxide for the breakouts" in guidance.text


def test_firming_care_comes_with_sunscreen():
    [guidance] = list_guidance(build_zone(shape=PoreShape.TEARDROP, pore_size=70))

    assert guidance.product_types == ["Retinoid serum", "Sunscreen"]


def test_retinoid_has_a_pregnancy_caution():
    [guidance] = list_guidance(build_zone(shape=PoreShape.TEARDROP, pore_size=70))

    assert "pregnant" in guidance.caution


def test_right_cheek_refers_to_a_left_cheek_with_the_same_care():
    _, right = list_guidance(
        build_zone(Zone.LEFT_CHEEK, oil=50), build_zone(Zone.RIGHT_CHEEK, oil=52)
    )

    assert right.text.endswith("Give it the same care as your left cheek.")


def test_cheek_that_is_treated_only_with_the_other_says_why():
    left, _ = list_guidance(
        build_zone(Zone.LEFT_CHEEK, oil=37), build_zone(Zone.RIGHT_CHEEK, oil=42)
    )

    assert left.text.startswith("Your left cheek scores close to your other cheek for shine.")


@pytest.mark.parametrize("reason", HiddenReason)
def test_hidden_zone_gets_no_product_type(reason):
    [guidance] = list_guidance(ZoneMeasurement(Zone.CHIN, reason))

    assert guidance.product_types == []


@SEEDED
@given(FACES, CONTEXTS)
def test_no_two_zones_share_a_paragraph(face, context):
    assert len({guidance.text for guidance in list_guidance(*face, context=context)}) == len(Zone)


@SEEDED
@given(FACES, CONTEXTS)
def test_guidance_never_mentions_an_avoided_ingredient(face, context):
    text = str(list_guidance(*face, context=context)).lower()

    assert [term for term in context.avoid_terms if term in text] == []
