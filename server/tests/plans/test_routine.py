import pytest

from stipple.domain.measurements import HiddenReason, ZoneMeasurement
from stipple.domain.skin import PoreShape, Zone
from stipple.ingredients.families import find_family_ids, load_families
from stipple.plans.formulas import load_formulas
from tests.plans.inputs import CHEEKS, build_measurement, plan_routine

FLUSHED_PROFILE = [build_measurement(zone, redness=80) for zone in Zone]


def find_steps(routine, product_type):
    return [step for step in routine.steps if step.product_type == product_type]


def list_types(routine, slot):
    return [step.product_type for step in routine.steps if step.slot == slot]


def get_zones_by_product(routine):
    return {step.product_id: step.zones for step in routine.steps}


@pytest.mark.parametrize("kind", ["pore", "full"])
def test_oil_prone_nose_and_firmness_related_cheeks_get_different_care(kind):
    zones_by_product = get_zones_by_product(plan_routine(kind=kind))

    assert zones_by_product["salicylic_exfoliant"] == [Zone.NOSE]
    assert zones_by_product["retinol_serum"] == CHEEKS


def test_one_chosen_type_gives_different_zones_different_serums():
    routine = plan_routine(slots="pm", product_types=["serum"])

    assert get_zones_by_product(routine) == {
        "niacinamide_serum": [Zone.NOSE],
        "peptide_serum": CHEEKS,
    }


def test_reason_quotes_the_measurement():
    (step,) = find_steps(plan_routine(), "exfoliant")

    assert step.reason.startswith("Your nose scores 74 for round pores.")


@pytest.mark.parametrize(
    "rolling_profile", [[], [ZoneMeasurement(zone, HiddenReason.COVERED) for zone in Zone]]
)
def test_goals_decide_without_measurements(rolling_profile):
    (step,) = find_steps(plan_routine(rolling_profile=rolling_profile, goals=["spots"]), "serum")

    assert step.suggestions[0].name == "10% vitamin C serum"
    assert step.reason.startswith("You asked for help with dark spots.")


def test_steps_follow_the_order_of_application():
    routine = plan_routine(slots="am", product_types=["moisturizer", "toner", "cleanser"])

    assert list_types(routine, "am") == ["cleanser", "toner", "moisturizer", "sunscreen"]
    assert [step.order for step in routine.steps] == [1, 2, 3, 4]


def test_acid_moves_to_the_morning_only_beside_a_retinoid():
    alone = plan_routine(product_types=["exfoliant"])
    with_retinoid = plan_routine(product_types=["exfoliant", "retinoid"])

    assert [step.slot for step in find_steps(alone, "exfoliant")] == ["pm"]
    assert [step.slot for step in find_steps(with_retinoid, "exfoliant")] == ["am"]


def test_evening_plan_pairs_a_retinoid_with_an_exfoliant_that_does_not_clash():
    routine = plan_routine(slots="pm", product_types=["exfoliant", "retinoid"])

    assert [step.product_id for step in routine.steps] == ["pha_exfoliant", "retinol_serum"]


def test_irritants_stay_off_a_flushed_zone():
    profile = [
        build_measurement(Zone.NOSE, blackheads=70),
        build_measurement(Zone.CHIN, blackheads=70, redness=80),
    ]

    routine = plan_routine(rolling_profile=profile)

    assert get_zones_by_product(routine)["salicylic_exfoliant"] == [Zone.NOSE]


@pytest.mark.parametrize(
    ("product_type", "expected_id"),
    [
        ("exfoliant", "pha_exfoliant"),
        ("spot_treatment", "azelaic_cream"),
        ("retinoid", "retinol_serum"),
    ],
)
def test_redness_goal_before_any_scan_gets_the_gentlest_formula_at_any_budget(
    product_type, expected_id
):
    routine = plan_routine(
        slots="pm", budget=0, product_types=[product_type], rolling_profile=[], goals=["redness"]
    )

    assert [step.product_id for step in routine.steps] == [expected_id]


@pytest.mark.parametrize(
    ("avoid_term", "product_id"),
    [
        ("retinal", "retinol_serum"),
        ("I react to Tretinoin!", "retinol_serum"),
        ("Ascorbyl Glucoside", "vitamin_c_serum"),
        ("oxybenzone", "light_sunscreen"),
    ],
)
def test_avoided_ingredient_excludes_the_formula_of_its_family(avoid_term, product_id):
    profile = [build_measurement(Zone.CHIN, PoreShape.TEARDROP, pore_size=70, dark_spots=70)]

    default_routine = plan_routine(rolling_profile=profile)
    routine = plan_routine(rolling_profile=profile, avoid_terms=[avoid_term])

    assert product_id in get_zones_by_product(default_routine)
    assert product_id not in get_zones_by_product(routine)


def test_commonly_avoided_families_exclude_no_formula():
    avoid_terms = [family.label for family in load_families().values() if family.is_common]

    assert plan_routine(avoid_terms=avoid_terms).steps == plan_routine().steps


def test_tight_budget_drops_treatments_before_basics():
    assert list_types(plan_routine(budget=20), "am") == ["cleanser", "moisturizer", "sunscreen"]


def test_pore_plan_keeps_care_for_each_pore_type_at_any_budget():
    zones = get_zones_by_product(plan_routine(kind="pore", budget=0)).values()

    assert [Zone.NOSE] in zones
    assert CHEEKS in zones


def test_pore_plan_for_faint_pores_gives_the_most_visible_zone_gentle_care():
    profile = [
        build_measurement(Zone.NOSE, PoreShape.ROUND, pore_size=25, oil=45),
        build_measurement(Zone.CHIN),
    ]

    routine = plan_routine(kind="pore", slots="pm", rolling_profile=profile)

    assert list_types(routine, "pm") == ["cleanser", "serum"]
    assert routine.steps[-1].zones == [Zone.NOSE]


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"product_types": ["retinoid"], "slots": "am"}, "belongs in the evening"),
        ({"product_types": ["sunscreen"], "slots": "pm"}, "belongs in the morning"),
        ({"product_types": ["retinoid"], "avoid_terms": ["RETINOIDS"]}, "avoid: “RETINOIDS”"),
        ({"product_types": ["retinoid"], "avoid_terms": ["retinal"]}, "avoid: “retinal”"),
        ({"product_types": ["retinoid"], "rolling_profile": FLUSHED_PROFILE}, "redness"),
        (
            {"product_types": ["retinoid", "exfoliant"], "slots": "pm", "avoid_terms": ["PHA"]},
            "clash",
        ),
    ],
)
def test_unmet_type_is_explained(fields, expected_text):
    (unmet_type,) = plan_routine(**fields).unmet_types

    assert unmet_type.product_type in fields["product_types"]
    assert expected_text in unmet_type.reason


def test_ingredients_of_each_formula_belong_to_its_family():
    mismatches = [
        (formula.id, name)
        for formula in load_formulas()
        for name in formula.ingredients
        if formula.family_id not in find_family_ids(name)
    ]

    assert mismatches == []
