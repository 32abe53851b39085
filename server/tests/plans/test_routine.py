import pytest

from stipple.domain.measurements import HiddenReason, ZoneMeasurement
from stipple.domain.skin import PoreShape, Zone
from stipple.ingredients.families import find_family_ids, load_families
from stipple.plans.formulas import load_formulas
from tests.plans.inputs import CHEEKS, build_measurement, plan_routine

EVERY_SUNSCREEN = ["zinc oxide", "octocrylene"]
FLUSHED_PROFILE = [build_measurement(zone, redness=80) for zone in Zone]


def find_steps(routine, product_type):
    return [step for step in routine.steps if step.product_type == product_type]


def list_types(routine, slot):
    return [step.product_type for step in routine.steps if step.slot == slot]


def get_note(routine, kind):
    (note,) = [note for note in routine.notes if note.kind == kind]
    return note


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

    assert list_types(routine, "am") == ["cleanser", "toner", "moisturizer"]
    assert [step.order for step in routine.steps] == [1, 2, 3]


def test_acid_and_retinoid_get_different_evenings_and_a_gradual_start():
    steps = plan_routine(product_types=["exfoliant", "retinoid"]).steps

    assert [(step.slot, step.weekdays, step.intro.weekdays) for step in steps] == [
        ("pm", ["mon", "thu"], ["mon"]),
        ("pm", ["tue", "sat"], ["sat"]),
    ]


def test_exfoliant_chosen_for_mornings_is_the_gentle_one():
    (step,) = plan_routine(slots="am", product_types=["exfoliant"]).steps

    assert (step.slot, step.product_id) == ("am", "pha_exfoliant")


def test_chosen_retinoid_gets_advice_instead_of_more_products():
    routine = plan_routine(product_types=["retinoid"])

    assert list(get_zones_by_product(routine)) == ["retinol_serum"]
    assert {"moisturizer", "sunscreen"} <= {note.kind for note in routine.notes}


def test_evening_plan_keeps_its_actives_and_advises_sunscreen():
    routine = plan_routine(slots="pm")

    assert {"salicylic_exfoliant", "retinol_serum"} <= set(get_zones_by_product(routine))
    assert get_note(routine, "sunscreen").message.startswith("Wear sunscreen by day.")


def test_plan_says_that_acids_were_left_out_for_lack_of_a_sunscreen():
    routine = plan_routine(avoid_terms=EVERY_SUNSCREEN)

    assert "left out acids and retinoids" in get_note(routine, "sunscreen").message


def test_plan_names_what_sensitive_skin_left_out():
    note = get_note(plan_routine(has_sensitive_skin=True), "skin_context")

    assert note.message == "For sensitive skin, we left out salicylic acid and a retinoid."


def test_dry_skin_gets_a_hydrating_moisturizer_in_a_pore_plan():
    routine = plan_routine(kind="pore", rolling_profile=[], has_dry_skin=True)

    assert find_steps(routine, "moisturizer")[0].product_id == "ceramide_moisturizer"


def test_plan_names_an_avoid_term_that_it_could_not_check():
    note = get_note(plan_routine(avoid_terms=["zzqxv"]), "unchecked_terms")

    assert "“zzqxv”" in note.message


SPOTS_THEN_OIL_PROFILE = [build_measurement(Zone.NOSE, dark_spots=80, oil=70, breakouts=65)]


def test_tight_budget_treats_the_strongest_concern_instead_of_two_weaker_ones():
    routine = plan_routine(rolling_profile=SPOTS_THEN_OIL_PROFILE, budget=33)

    assert "vitamin_c_serum" in get_zones_by_product(routine)
    assert get_note(routine, "budget").message == (
        "Your budget went first to care for dark spots. "
        "It left out niacinamide for oil and azelaic acid for breakouts."
    )


def test_evening_plan_points_to_a_treatment_that_belongs_in_the_morning():
    routine = plan_routine(slots="pm", rolling_profile=[build_measurement(Zone.CHIN, breakouts=30)])

    assert get_note(routine, "untreated").message == (
        "No step in this plan is aimed at your breakouts. "
        "You could add azelaic acid in the morning."
    )


def test_required_budget_leaves_nothing_out():
    note = get_note(plan_routine(budget=20), "budget")

    routine = plan_routine(budget=note.required_budget)

    assert "budget" not in {note.kind for note in routine.notes}


def test_irritants_stay_off_a_flushed_zone():
    profile = [
        build_measurement(Zone.NOSE, blackheads=70),
        build_measurement(Zone.CHIN, blackheads=70, redness=80),
    ]

    routine = plan_routine(rolling_profile=profile, product_types=["retinoid"])

    assert Zone.CHIN not in get_zones_by_product(routine)["retinol_serum"]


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


def test_pore_plan_treats_its_strongest_concern_at_any_budget():
    zones_by_product = get_zones_by_product(plan_routine(kind="pore", budget=0))

    assert zones_by_product["niacinamide_serum"] == [Zone.NOSE]


def test_pore_plan_for_faint_pores_gives_the_most_visible_zone_gentle_care():
    profile = [
        build_measurement(Zone.NOSE, PoreShape.ROUND, pore_size=25, oil=45),
        build_measurement(Zone.CHIN),
    ]

    routine = plan_routine(kind="pore", slots="pm", rolling_profile=profile)

    assert find_steps(routine, "exfoliant") == []
    assert find_steps(routine, "serum")[0].zones == [Zone.NOSE]


@pytest.mark.parametrize(
    ("fields", "expected_text"),
    [
        ({"product_types": ["retinoid"], "slots": "am"}, "belongs in the evening"),
        ({"product_types": ["sunscreen"], "slots": "pm"}, "belongs in the morning"),
        ({"product_types": ["retinoid"], "avoid_terms": ["RETINOIDS"]}, "avoid: “RETINOIDS”"),
        ({"product_types": ["retinoid"], "avoid_terms": ["retinal"]}, "avoid: “retinal”"),
        ({"product_types": ["retinoid"], "rolling_profile": FLUSHED_PROFILE}, "redness"),
        ({"product_types": ["retinoid"], "has_sensitive_skin": True}, "sting sensitive skin"),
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


def test_budget_note_calls_a_costlier_treatment_of_a_treated_concern_a_better_fit():
    routine = plan_routine(kind="pore", slots="pm", budget=15)

    assert "salicylic acid (a better fit for round pores)" in routine.notes[0].message
