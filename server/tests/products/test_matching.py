from stipple.domain.measurements import Scores, ZoneMeasurement
from stipple.domain.skin import Metric, Zone
from stipple.ingredients.concerns import SkinTrait
from stipple.ingredients.families import list_cautions
from stipple.products.matching import build_skin_context, match_ingredients


def build_zone(zone, **scores):
    return ZoneMeasurement(zone, scores=Scores(**dict.fromkeys(Metric, 10) | scores))


def build_context(*zones, goals=(), avoid_terms=(), traits=()):
    return build_skin_context(zones, goals, avoid_terms, traits)


def find_conflicts(names, context):
    return match_ingredients(names, context).conflicts


def find_matches(names, context):
    return match_ingredients(names, context).matches


def test_avoid_conflict_names_the_term_and_the_ingredient():
    (conflict,) = find_conflicts(["Aqua", "Parfum"], build_context(avoid_terms=["fragrance"]))

    assert (conflict.ingredient, conflict.avoid_term) == ("Parfum", "fragrance")
    assert "fragrance" in conflict.reason


def test_prohibited_ingredient_conflicts_for_every_user():
    (conflict,) = find_conflicts(["Butylphenyl Methylpropional"], build_context())

    assert conflict.kind == "prohibited"
    assert "2021/1902" in conflict.reason


def test_skin_conflict_names_the_affected_zone():
    context = build_context(build_zone(Zone.NOSE), build_zone(Zone.LEFT_CHEEK, redness=70))

    (conflict,) = find_conflicts(["Menthol"], context)

    assert (conflict.kind, conflict.zone) == ("skin_profile", Zone.LEFT_CHEEK)


def test_match_lists_its_zones_most_affected_first():
    context = build_context(
        build_zone(Zone.FOREHEAD, oil=60), build_zone(Zone.NOSE, oil=80), build_zone(Zone.CHIN)
    )

    (match,) = find_matches(["Aqua", "Zinc PCA"], context)

    assert match.zones == [Zone.NOSE, Zone.FOREHEAD]


def test_ingredient_for_an_absent_concern_is_no_match():
    assert find_matches(["Zinc PCA"], build_context(build_zone(Zone.NOSE, redness=70))) == []


def test_goals_decide_the_matches_before_any_scan():
    matches = find_matches(["Zinc PCA", "Ascorbic Acid"], build_context(goals=["spots"]))

    assert [(match.ingredient, match.zone) for match in matches] == [("Ascorbic Acid", None)]


def test_avoided_ingredient_is_no_match():
    context = build_context(goals=["oil"], avoid_terms=["niacinamide"])

    assert find_matches(["Niacinamide"], context) == []


def test_only_the_stated_trait_gives_conflicts():
    conflicts = find_conflicts(["Parfum", "Kaolin"], build_context(traits=[SkinTrait.SENSITIVE]))

    assert [(item.ingredient, item.trait) for item in conflicts] == [("Parfum", "sensitive")]


def test_ingredient_that_is_wrong_for_a_trait_is_no_match():
    assert find_matches(["Kaolin"], build_context(goals=["oil"], traits=[SkinTrait.DRY])) == []


def test_hydration_is_a_benefit():
    (match,) = find_matches(["Aqua", "Glycerin"], build_context())

    assert (match.ingredient, match.trait) == ("Glycerin", "dry")


def test_pregnant_on_the_avoid_list_excludes_three_kinds():
    names = ["Retinyl Palmitate", "Hydroquinone", "Salicylic Acid"]

    conflicts = find_conflicts([*names, "Niacinamide"], build_context(avoid_terms=["pregnant"]))

    assert [conflict.ingredient for conflict in conflicts] == names


def test_retinoids_carry_one_pregnancy_caution():
    (caution,) = list_cautions(["Retinol", "Retinyl Palmitate"])

    assert "pregnant" in caution
