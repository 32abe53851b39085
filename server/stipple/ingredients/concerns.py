"""Which ingredient families help, or may aggravate, a visible concern or a skin trait."""

from collections.abc import Iterable
from dataclasses import dataclass
from enum import StrEnum
from functools import cache, lru_cache
from typing import Generic, TypeVar

from stipple.domain.skin import Concern
from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.families import find_family_ids


class Effect(StrEnum):
    HELPS = "helps"
    MAY_AGGRAVATE = "may_aggravate"


class SkinTrait(StrEnum):
    """A property of the skin that the user states, because a scan cannot measure it."""

    SENSITIVE = "sensitive"
    DRY = "dry"


ConcernT = TypeVar("ConcernT", Concern, SkinTrait)


@dataclass(frozen=True)
class ConcernEffect(Generic[ConcernT]):
    """`reason` is a user-facing sentence whose implied subject is the ingredient."""

    family_id: str
    concern: ConcernT
    effect: Effect
    reason: str


def _read_effects(file_name: str, concern_type: type[ConcernT]) -> list[ConcernEffect[ConcernT]]:
    return [
        ConcernEffect(family_id, concern_type(concern), Effect(effect), reason)
        for concern, reasons_by_effect in read_toml_file(file_name).items()
        for effect, reasons in reasons_by_effect.items()
        for family_id, reason in reasons.items()
    ]


@cache
def load_concern_effects() -> list[ConcernEffect[Concern]]:
    return _read_effects("concerns.toml", Concern)


@cache
def load_trait_effects() -> list[ConcernEffect[SkinTrait]]:
    return _read_effects("traits.toml", SkinTrait)


def _select_effects(
    all_effects: Iterable[ConcernEffect[ConcernT]], ingredient_name: str
) -> list[ConcernEffect[ConcernT]]:
    if not (family_ids := find_family_ids(ingredient_name)):
        return []
    effects: dict[tuple[ConcernT, Effect], ConcernEffect[ConcernT]] = {}
    for effect in all_effects:
        if effect.family_id in family_ids:
            effects.setdefault((effect.concern, effect.effect), effect)
    return list(effects.values())


@lru_cache(maxsize=8192)
def find_concern_effects(ingredient_name: str) -> list[ConcernEffect[Concern]]:
    """Return the effects of one ingredient, with one reason for each concern and effect."""
    return _select_effects(load_concern_effects(), ingredient_name)


@lru_cache(maxsize=8192)
def find_trait_effects(ingredient_name: str) -> list[ConcernEffect[SkinTrait]]:
    """Return the effects of one ingredient, with one reason for each trait and effect."""
    return _select_effects(load_trait_effects(), ingredient_name)
