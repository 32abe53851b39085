from dataclasses import replace
from itertools import combinations

import pytest
from hypothesis import given, settings

from stipple.domain.bands import needs_care
from stipple.domain.skin import Concern, Metric, PoreShape, Zone
from stipple.guidance import treatments
from stipple.guidance.care_plan import build_care_plan
from stipple.guidance.context import CareContext, Exclusion, ExclusionReason
from stipple.ingredients.families import find_clashes
from tests.guidance.faces import CONTEXTS, FACES, build_zone

SEEDED = settings(derandomize=True, deadline=None)


def list_treatments(*zones, **context):
    return [step.treatment for step in build_care_plan(zones, CareContext(**context)).steps]


def build_cheeks(**score_pairs):
    return [
        build_zone(zone, **{metric: pair[index] for metric, pair in score_pairs.items()})
        for index, zone in enumerate((Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK))
    ]


def test_ordinary_pores_and_oil_get_no_treatment():
    assert list_treatments(build_zone(pore_size=39, oil=39), goals=["pores", "oil"]) == []


def test_ordinary_nose_gets_no_treatment():
    assert list_treatments(build_zone(Zone.NOSE, oil=45, redness=33)) == []


def test_oil_prone_pores_get_oil_control():
    zone = build_zone(pore_size=75, oil=70)

    assert list_treatments(zone) == [treatments.SALICYLIC_ACID, treatments.NIACINAMIDE]


def test_stretched_pores_get_a_retinoid():
    zone = build_zone(shape=PoreShape.TEARDROP, pore_size=70)

    assert list_treatments(zone) == [treatments.RETINOID]


def test_pores_of_unknown_shape_get_no_retinoid():
    assert list_treatments(build_zone(shape=None, pore_size=70)) == [treatments.PEPTIDES]


@pytest.mark.parametrize(
    ("score", "expected"), [(49, treatments.AZELAIC_ACID), (50, treatments.BENZOYL_PEROXIDE)]
)
def test_only_a_pronounced_concern_adds_an_irritant(score, expected):
    assert list_treatments(build_zone(breakouts=score)) == [expected]


def test_mild_concern_reuses_a_treatment_of_the_plan():
    assert set(list_treatments(build_zone(oil=70, dark_spots=25))) == {treatments.NIACINAMIDE}


def test_fourth_concern_reuses_a_treatment_of_the_plan():
    zone = build_zone(oil=63, pore_size=52, dark_spots=47, redness=41)

    assert list_treatments(zone)[-1] == treatments.NIACINAMIDE


def test_pores_that_are_not_stretched_get_one_treatment_in_all_zones():
    zones = build_zone(Zone.FOREHEAD, pore_size=50), build_zone(Zone.NOSE, pore_size=60, oil=45)

    assert list_treatments(*zones) == [treatments.SALICYLIC_ACID]


def test_marked_redness_excludes_irritants():
    plan = build_care_plan([build_zone(redness=80, blackheads=70)], CareContext())

    assert plan.exclusions == [Exclusion(treatments.SALICYLIC_ACID, ExclusionReason.REDNESS)]


def test_irritant_is_not_reused_on_marked_redness():
    zones = build_zone(Zone.NOSE, blackheads=70), build_zone(Zone.CHIN, redness=80, breakouts=25)

    assert list_treatments(*zones)[-1] == treatments.AZELAIC_ACID


def test_goal_moves_its_concern_ahead():
    plan = build_care_plan([build_zone(oil=60, breakouts=54)], CareContext(goals=["breakouts"]))

    assert [step.concern.concern for step in plan.steps] == [Concern.BREAKOUTS, Concern.OIL]


def test_cheeks_that_differ_by_noise_get_the_same_care():
    [step] = build_care_plan(build_cheeks(oil=(43, 35)), CareContext()).steps

    assert step.concern.zones == (Zone.LEFT_CHEEK, Zone.RIGHT_CHEEK)


def test_cheek_that_really_differs_gets_its_own_care():
    [step] = build_care_plan(build_cheeks(breakouts=(5, 45)), CareContext()).steps

    assert step.concern.zones == (Zone.RIGHT_CHEEK,)


def test_cheeks_whose_pore_shapes_disagree_get_no_retinoid():
    left, right = build_cheeks(pore_size=(60, 62), oil=(45, 45))

    selected = list_treatments(replace(left, pore_shape=PoreShape.TEARDROP), right)

    assert selected == [treatments.SALICYLIC_ACID, treatments.NIACINAMIDE]


@pytest.mark.parametrize(
    ("avoid_term", "metric", "treatment"),
    [
        ("Retinoids", "pore_size", treatments.RETINOID),
        ("retinal", "pore_size", treatments.RETINOID),
        ("pregnant", "pore_size", treatments.RETINOID),
        ("Ascorbyl Glucoside", "dark_spots", treatments.VITAMIN_C),
        ("madecassoside", "redness", treatments.CENTELLA),
    ],
)
def test_avoid_term_excludes_the_treatment_of_its_family(avoid_term, metric, treatment):
    zone = build_zone(shape=PoreShape.TEARDROP, **{metric: 55})

    plan = build_care_plan([zone], CareContext(avoid_terms=[avoid_term]))

    assert plan.exclusions == [Exclusion(treatment, ExclusionReason.AVOID_LIST, avoid_term)]


def test_treatment_that_was_not_due_is_not_reported_as_left_out():
    plan = build_care_plan([build_zone(oil=70)], CareContext(avoid_terms=["clay", "retinol"]))

    assert plan.exclusions == []


def test_redness_goal_allows_one_irritant():
    selected = list_treatments(build_zone(blackheads=70, breakouts=60), goals=["redness"])

    assert selected == [treatments.SALICYLIC_ACID, treatments.AZELAIC_ACID]


def test_no_acid_is_suggested_without_a_usable_sunscreen():
    selected = list_treatments(build_zone(blackheads=70), avoid_terms=["avobenzone", "zinc oxide"])

    assert selected == [treatments.CLAY]


@pytest.mark.parametrize(
    ("avoid_terms", "expected"), [(["avobenzone"], True), (["avobenzone", "zinc oxide"], False)]
)
def test_sunscreen_is_a_basic_while_one_kind_is_allowed(avoid_terms, expected):
    basics = build_care_plan([], CareContext(avoid_terms=avoid_terms)).basics

    assert (treatments.SUNSCREEN in basics) is expected


def test_two_exfoliants_do_not_combine():
    assert not treatments.can_combine(treatments.SALICYLIC_ACID, treatments.PHA)


def test_dry_skin_gets_a_barrier_cream():
    assert treatments.CERAMIDES in build_care_plan([], CareContext(has_dry_skin=True)).basics


@SEEDED
@given(FACES, CONTEXTS)
def test_every_score_that_needs_care_gets_a_step(face, context):
    concerns = [step.concern for step in build_care_plan(face, context).steps]

    assert {(zone, concern.metric) for concern in concerns for zone in concern.zones} >= {
        (item.zone, metric)
        for item in face
        for metric in Metric
        if item.scores and needs_care(item.zone, metric, item.scores[metric])
    }


@SEEDED
@given(FACES, CONTEXTS)
def test_goals_other_than_redness_change_only_the_order(face, context):
    context = replace(context, goals=[goal for goal in context.goals if goal != "redness"])
    with_goals, without_goals = (
        {(step.concern.concern, step.concern.zones, step.treatment) for step in plan.steps}
        for plan in (
            build_care_plan(face, context),
            build_care_plan(face, replace(context, goals=())),
        )
    )

    assert with_goals == without_goals


@SEEDED
@given(FACES, CONTEXTS)
def test_no_day_has_two_irritants_or_a_clash(face, context):
    selected = {step.treatment for step in build_care_plan(face, context).steps}

    for first, second in combinations(selected, 2):
        if set(first.weekdays) & set(second.weekdays):
            assert not (first.may_irritate and second.may_irritate)
            assert not find_clashes(first.ingredients, second.ingredients)


@SEEDED
@given(FACES)
def test_sensitive_skin_gets_no_irritant(face):
    assert not any(item.may_irritate for item in list_treatments(*face, has_sensitive_skin=True))


@SEEDED
@given(FACES)
def test_dry_skin_gets_nothing_drying(face):
    assert not any(item.is_drying for item in list_treatments(*face, has_dry_skin=True))
