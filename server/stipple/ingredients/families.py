"""Ingredient families, and the pairs of them that clash in one routine."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Literal

from pydantic import TypeAdapter

from stipple.ingredients.brackets import find_bracket_spans
from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.normalization import make_lookup_key, normalize_name, remove_absence_claims
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.reference_table import Role, get_reference_ingredient

Slot = Literal["am", "pm"]

# These members also end the names of unrelated substances, such as "Isocetyl Alcohol".
_GENERIC_MEMBERS = ("Alcohol", "Camphor")


@dataclass(frozen=True)
class Family:
    """A group of related ingredients. `data/families.toml` describes the fields."""

    id: str
    label: str
    terms: tuple[str, ...] = ()
    members: tuple[str, ...] = ()
    patterns: tuple[re.Pattern[str], ...] = ()
    role: Role | None = None
    includes: tuple[str, ...] = ()
    is_common: bool = False
    is_active: bool = False
    better_slot: Slot | None = None
    caution: str | None = None


@dataclass(frozen=True)
class ClashPair:
    """Families that are better kept apart: `am` ones in the morning, `pm` ones in the evening."""

    id: str
    am: tuple[str, ...]
    pm: tuple[str, ...]


@cache
def load_families() -> dict[str, Family]:
    families = TypeAdapter(list[Family]).validate_python(read_toml_file("families.toml")["family"])
    return {family.id: family for family in families}


@cache
def load_clash_pairs() -> list[ClashPair]:
    return TypeAdapter(list[ClashPair]).validate_python(read_toml_file("families.toml")["clash"])


def get_family(family_id: str) -> Family:
    return load_families()[family_id]


@cache
def _get_member_keys(family_id: str) -> frozenset[str]:
    return frozenset(map(make_lookup_key, get_family(family_id).members))


@lru_cache(maxsize=8192)
def find_family_ids(printed_name: str) -> frozenset[str]:
    """Return the ids of all families that the ingredient `printed_name` belongs to.

    Bracketed text counts too, because it can name the source: "Tocopherol (from wheat)".
    """
    entries = resolve_names(printed_name)
    roles = {role for entry in entries for role in entry.roles}
    notes = (printed_name[start:end] for start, end in find_bracket_spans(printed_name))
    names = [
        remove_absence_claims(normalize_name(name))
        for name in (*(entry.inci_name for entry in entries), *notes)
    ]
    families = load_families().values()
    direct_ids = {
        family.id
        for family in families
        if family.role in roles or any(_is_member(name, family) for name in names)
    }
    parent_ids = {family.id for family in families if direct_ids.intersection(family.includes)}
    return frozenset(direct_ids | parent_ids)


def collect_family_ids(printed_names: Iterable[str]) -> set[str]:
    return {family_id for name in printed_names for family_id in find_family_ids(name)}


def list_cautions(printed_names: Iterable[str]) -> list[str]:
    families = map(get_family, collect_family_ids(printed_names))
    return sorted(family.caution for family in families if family.caution)


def _is_member(normalized_name: str, family: Family) -> bool:
    return (
        normalized_name.replace(" ", "") in _get_member_keys(family.id)
        or any(pattern.search(normalized_name) for pattern in family.patterns)
        or _is_qualified_member(normalized_name, family)
    )


def _is_qualified_member(normalized_name: str, family: Family) -> bool:
    """Recognize a member that is printed with extra words: "Non-Nano Zinc Oxide USP"."""
    padded_name = f" {normalized_name} "
    return (
        any(member in padded_name for member in _list_padded_members(family.id))
        and "polymer" not in normalized_name
        and get_reference_ingredient(normalized_name) is None
    )


@cache
def _list_padded_members(family_id: str) -> tuple[str, ...]:
    members = get_family(family_id).members
    return tuple(f" {normalize_name(name)} " for name in members if name not in _GENERIC_MEMBERS)


def find_clashes(first_names: Iterable[str], second_names: Iterable[str]) -> list[tuple[str, str]]:
    """Return each clash between two products as (first's family id, second's family id)."""
    first_ids = collect_family_ids(first_names)
    second_ids = collect_family_ids(second_names)
    return [
        (first_id, second_id)
        for pair in load_clash_pairs()
        for am_id in pair.am
        for pm_id in pair.pm
        for first_id, second_id in ((am_id, pm_id), (pm_id, am_id))
        if first_id in first_ids and second_id in second_ids
    ]
