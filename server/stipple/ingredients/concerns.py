"""Which ingredient families help, or may aggravate, which visible skin concern."""

from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from stipple.domain.skin import Concern
from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.families import find_family_ids


class Effect(StrEnum):
    HELPS = "helps"
    MAY_AGGRAVATE = "may_aggravate"


@dataclass(frozen=True)
class ConcernEffect:
    """`reason` is a user-facing sentence whose implied subject is the ingredient."""

    family_id: str
    concern: Concern
    effect: Effect
    reason: str


@cache
def load_concern_effects() -> tuple[ConcernEffect, ...]:
    return tuple(
        ConcernEffect(family_id, Concern(concern), Effect(effect), reason)
        for concern, reasons_by_effect in read_toml_file("concerns.toml").items()
        for effect, reasons in reasons_by_effect.items()
        for family_id, reason in reasons.items()
    )


def find_concern_effects(ingredient_name: str) -> list[ConcernEffect]:
    """Return the effects of one ingredient, with one reason for each concern and effect."""
    family_ids = find_family_ids(ingredient_name)
    effects: dict[tuple[Concern, Effect], ConcernEffect] = {}
    for effect in load_concern_effects():
        if effect.family_id in family_ids:
            effects.setdefault((effect.concern, effect.effect), effect)
    return list(effects.values())
