import json
from collections import Counter
from datetime import date
from pathlib import Path

import pytest

from stipple.domain.skin import Concern
from stipple.ingredients.concerns import (
    Effect,
    find_concern_effects,
    load_concern_effects,
    load_trait_effects,
)
from stipple.ingredients.families import find_clashes, find_family_ids, get_family, load_families
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.prohibited import find_prohibition, load_prohibitions
from stipple.ingredients.reference import find_reference_ingredient
from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.sources import load_sources

INCI_NAMES = {ingredient.inci_name for ingredient in load_reference()}
# The app's tests read this file too.
ACTIVE_FAMILY_CASES = json.loads(Path(__file__).with_name("active_family_cases.json").read_bytes())


def test_reference_has_at_least_600_names():
    assert len(INCI_NAMES) >= 600


def test_every_ingredient_has_a_role():
    assert [entry.inci_name for entry in load_reference() if not entry.roles] == []


def test_each_name_belongs_to_one_ingredient():
    counts = Counter(make_lookup_key(name) for entry in load_reference() for name in entry.names)
    assert [key for key, count in counts.items() if count > 1] == []


def test_family_members_are_reference_names():
    assert {name for family in load_families().values() for name in family.members} <= INCI_NAMES


def test_prohibited_substances_are_reference_names():
    assert {entry.inci_name for entry in load_prohibitions().values()} <= INCI_NAMES


@pytest.mark.parametrize("printed_name", ["CERA ALBA", "beeswax*", "Bienenwachs (Cera Alba)"])
def test_finds_an_ingredient_by_any_printed_name(printed_name):
    assert find_reference_ingredient(printed_name).inci_name == "Cera Alba"


def test_prohibition_is_found_by_a_synonym():
    prohibition = find_prohibition("LILIAL")
    assert (prohibition.regulation, prohibition.applies_from) == (
        "Regulation (EU) 2021/1902",
        date(2022, 3, 1),
    )


@pytest.mark.parametrize("name", ["Benzophenone-3", "Butylparaben", "Polyquaternium-15"])
def test_a_similar_permitted_substance_has_no_prohibition(name):
    assert find_prohibition(name) is None


@pytest.mark.parametrize(
    ("first_name", "second_name", "expected_clashes"),
    [
        ("Retinol", "Glycolic Acid", [("retinoid", "aha")]),
        ("Salicylic Acid", "Retinaldehyde", [("bha", "retinoid")]),
        ("Adapalene", "Benzoyl Peroxide", [("retinoid", "benzoyl_peroxide")]),
        ("Ascorbic Acid", "Benzoyl Peroxide", [("vitamin_c", "benzoyl_peroxide")]),
        ("Retinol", "Citric Acid", []),
        ("Retinol", "BHA", []),
        ("Retinol", "Retinal", []),
    ],
)
def test_finds_clashes_by_family(first_name, second_name, expected_clashes):
    assert find_clashes(["Aqua", first_name], [second_name]) == expected_clashes


def test_concern_effects_name_existing_families():
    effects = [*load_concern_effects(), *load_trait_effects()]
    assert {effect.family_id for effect in effects} <= load_families().keys()


def test_families_name_existing_sources():
    sources = {source for family in load_families().values() for source in family.sources}
    assert sources <= load_sources().keys()


@pytest.mark.parametrize(("name", "expected_ids"), ACTIVE_FAMILY_CASES.items())
def test_active_families_agree_with_the_app(name, expected_ids):
    assert [item for item in find_family_ids(name) if get_family(item).is_active] == expected_ids


@pytest.mark.parametrize(
    ("ingredient", "concern", "expected_effects"),
    [
        ("Salicylic Acid", Concern.OIL_PRONE_PORES, [Effect.HELPS]),
        ("Salicylic Acid", Concern.FIRMNESS_RELATED_PORES, []),
        ("Palmitoyl Tripeptide-1", Concern.FIRMNESS_RELATED_PORES, [Effect.HELPS]),
        ("Coconut Oil", Concern.BREAKOUTS, [Effect.MAY_AGGRAVATE]),
        ("Mentha Piperita Oil", Concern.REDNESS, [Effect.MAY_AGGRAVATE]),
    ],
)
def test_ingredient_has_at_most_one_effect_on_a_concern(ingredient, concern, expected_effects):
    effects = [item.effect for item in find_concern_effects(ingredient) if item.concern == concern]
    assert effects == expected_effects


def test_no_reason_names_a_pore_type():
    """A zone of type Mixed can have either pore concern."""
    reasons = " ".join(effect.reason for effect in load_concern_effects()).lower()

    assert "oil-prone" not in reasons
    assert "firmness-related" not in reasons
