"""Ingredient families, and the pairs of them that clash in one routine."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Literal

from pydantic import TypeAdapter

from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.normalization import make_lookup_key, normalize_name, remove_absence_claims
from stipple.ingredients.reference import resolve_names

Slot = Literal["am", "pm"]


@dataclass(frozen=True)
class Family:
    """A group of related ingredients. `data/families.toml` describes the fields."""

    id: str
    label: str
    terms: tuple[str, ...] = ()
    members: tuple[str, ...] = ()
    patterns: tuple[re.Pattern[str], ...] = ()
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
    """Return the ids of all families that the ingredient `printed_name` belongs to."""
    names = [
        remove_absence_claims(normalize_name(entry.inci_name))
        for entry in resolve_names(printed_name)
    ]
    families = load_families().values()
    direct_ids = {
        family.id for family in families if any(_is_member(name, family) for name in names)
    }
    parent_ids = {family.id for family in families if direct_ids.intersection(family.includes)}
    return frozenset(direct_ids | parent_ids)


def _is_member(normalized_name: str, family: Family) -> bool:
    return normalized_name.replace(" ", "") in _get_member_keys(family.id) or any(
        pattern.search(normalized_name) for pattern in family.patterns
    )


def find_clashes(first_names: Iterable[str], second_names: Iterable[str]) -> list[tuple[str, str]]:
    """Return each clash between two products as (first's family id, second's family id)."""
    first_ids = {family_id for name in first_names for family_id in find_family_ids(name)}
    second_ids = {family_id for name in second_names for family_id in find_family_ids(name)}
    return [
        (first_id, second_id)
        for pair in load_clash_pairs()
        for am_id in pair.am
        for pm_id in pair.pm
        for first_id, second_id in ((am_id, pm_id), (pm_id, am_id))
        if first_id in first_ids and second_id in second_ids
    ]
