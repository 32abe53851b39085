"""Ingredient families, and the pairs of them that clash in one routine."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache, lru_cache
from typing import Literal

from pydantic import TypeAdapter

from stipple.ingredients.brackets import find_bracket_spans
from stipple.ingredients.claims import remove_single_claims
from stipple.ingredients.data_files import read_data_file, read_toml_file
from stipple.ingredients.normalization import (
    collect_phrase_words,
    match_longest_phrases,
    normalize_name,
)
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.reference_table import Role, get_reference_ingredient
from stipple.ingredients.sources import find_sources

Slot = Literal["am", "pm"]

# These members also end the names of unrelated substances, such as "Isocetyl Alcohol".
_GENERIC_MEMBERS = ("Alcohol", "Camphor", "Glycerin", "Urea")


@dataclass(frozen=True)
class Family:
    """A group of related ingredients. `data/families.toml` describes the fields."""

    id: str
    label: str
    terms: tuple[str, ...] = ()
    members: tuple[str, ...] = ()
    member_file: str | None = None
    patterns: tuple[re.Pattern[str], ...] = ()
    sources: tuple[str, ...] = ()
    role: Role | None = None
    includes: tuple[str, ...] = ()
    is_common: bool = False
    is_active: bool = False
    is_irritant: bool = False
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


@lru_cache(maxsize=8192)
def find_family_ids(printed_name: str) -> frozenset[str]:
    """Return the ids of all families that the ingredient `printed_name` belongs to.

    Bracketed text counts too, because it can name the source: "Tocopherol (from wheat)".
    """
    name = remove_single_claims(printed_name)
    entries = resolve_names(name)
    texts = (
        *(text for entry in entries for text in (entry.names[:1] if entry.roles else entry.names)),
        *(name[start:end] for start, end in find_bracket_spans(name)),
    )
    return frozenset().union(*map(find_text_family_ids, set(map(normalize_name, texts))))


def find_text_family_ids(normalized_text: str) -> frozenset[str]:
    """Return the ids of the families with a member in `normalized_text`, spelled as it is."""
    reference = get_reference_ingredient(normalized_text)
    member_names = (
        [normalize_name(reference.inci_name)] if reference else _list_members(normalized_text)
    )
    keys = (*member_names, *find_sources(normalized_text), *(reference.roles if reference else ()))
    direct_ids = {family_id for key in keys for family_id in _index_family_ids().get(key, ())}
    direct_ids.update(_index_file_members().get(normalized_text.replace(" ", ""), ()))
    direct_ids.update(
        family_id for pattern, family_id in _list_patterns() if pattern.search(normalized_text)
    )
    return add_parent_ids(frozenset(direct_ids))


@cache
def add_parent_ids(family_ids: frozenset[str]) -> frozenset[str]:
    families = load_families().values()
    return family_ids | {item.id for item in families if family_ids.intersection(item.includes)}


def collect_family_ids(printed_names: Iterable[str]) -> set[str]:
    return {family_id for name in printed_names for family_id in find_family_ids(name)}


def is_common_irritant(printed_name: str) -> bool:
    """Return whether the ingredient is a common irritant or contact allergen."""
    return any(get_family(family_id).is_irritant for family_id in find_family_ids(printed_name))


def list_cautions(printed_names: Iterable[str]) -> list[str]:
    families = map(get_family, collect_family_ids(printed_names))
    return sorted(family.caution for family in families if family.caution)


def list_file_members(family: Family) -> list[str]:
    return read_data_file(family.member_file).splitlines() if family.member_file else []


@cache
def _index_family_ids() -> dict[str, list[str]]:
    """Return the family ids for each normalized member name, source and role."""
    family_ids_by_key: dict[str, list[str]] = {}
    for family in load_families().values():
        for key in (*map(normalize_name, family.members), *family.sources, family.role):
            if key:
                family_ids_by_key.setdefault(key, []).append(family.id)
    return family_ids_by_key


@cache
def _index_file_members() -> dict[str, list[str]]:
    """Return the family ids for the lookup key of each name in a `member_file`."""
    family_ids_by_key: dict[str, list[str]] = {}
    for family in load_families().values():
        for name in list_file_members(family):
            family_ids_by_key.setdefault(name.replace(" ", ""), []).append(family.id)
    return family_ids_by_key


@cache
def _list_patterns() -> tuple[tuple[re.Pattern[str], str], ...]:
    families = load_families().values()
    return tuple((pattern, family.id) for family in families for pattern in family.patterns)


@cache
def _load_specific_members() -> frozenset[str]:
    members = (name for family in load_families().values() for name in family.members)
    return frozenset(normalize_name(name) for name in members if name not in _GENERIC_MEMBERS)


@cache
def _load_member_words() -> frozenset[str]:
    return collect_phrase_words(_load_specific_members())


def _list_members(normalized_text: str) -> list[str]:
    """Find the members that are printed with extra words: "Zinc Oxide Dispersion"."""
    if "polymer" in normalized_text:
        return []
    phrases = match_longest_phrases(
        normalized_text.split(), _load_specific_members().__contains__, _load_member_words()
    )
    return [phrase for phrase, is_member in phrases if is_member]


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
