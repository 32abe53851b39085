"""The reference table: INCI names with their synonyms and roles."""

import csv
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from stipple.ingredients.data_files import read_data_file
from stipple.ingredients.normalization import make_lookup_key

WATER = "Aqua"


class Role(StrEnum):
    """What an ingredient does in a formula."""

    ABRASIVE = "abrasive"
    ABSORBENT = "absorbent"
    ANTI_BLEMISH = "anti_blemish"
    ANTIOXIDANT = "antioxidant"
    BOTANICAL = "botanical"
    BRIGHTENING = "brightening"
    CHELATING = "chelating"
    CLEANSING = "cleansing"
    COLORANT = "colorant"
    CONDITIONING = "conditioning"
    DEODORANT = "deodorant"
    EMOLLIENT = "emollient"
    EMULSIFIER = "emulsifier"
    EXFOLIANT = "exfoliant"
    FILM_FORMER = "film_former"
    FIRMING = "firming"
    FRAGRANCE = "fragrance"
    HUMECTANT = "humectant"
    ORAL_CARE = "oral_care"
    PH_ADJUSTER = "ph_adjuster"
    PRESERVATIVE = "preservative"
    PROPELLANT = "propellant"
    SOLVENT = "solvent"
    SOOTHING = "soothing"
    TEXTURE = "texture"
    UV_FILTER = "uv_filter"


@dataclass(frozen=True)
class ReferenceIngredient:
    inci_name: str
    synonyms: tuple[str, ...]
    roles: tuple[Role, ...]

    @property
    def names(self) -> tuple[str, ...]:
        return (self.inci_name, *self.synonyms)


@cache
def load_reference() -> tuple[ReferenceIngredient, ...]:
    rows = csv.DictReader(read_data_file("ingredients.psv").splitlines(), delimiter="|", restval="")
    return tuple(
        ReferenceIngredient(
            inci_name=row["inci_name"],
            synonyms=tuple(filter(None, row["synonyms"].split("; "))),
            roles=tuple(Role(role) for role in row["roles"].split()),
        )
        for row in rows
    )


@cache
def _index_reference() -> dict[str, ReferenceIngredient]:
    return {
        make_lookup_key(name): ingredient
        for ingredient in load_reference()
        for name in ingredient.names
    }


def get_reference_ingredient(name: str) -> ReferenceIngredient | None:
    """Look up one INCI name or synonym. Case, spacing and punctuation are ignored."""
    return _index_reference().get(make_lookup_key(name))


@cache
def _load_key_prefixes() -> frozenset[str]:
    return frozenset(key[:end] for key in _index_reference() for end in range(1, len(key) + 1))


def is_reference_prefix(lookup_key: str) -> bool:
    """Return whether the lookup key of a reference name starts with `lookup_key`."""
    return lookup_key in _load_key_prefixes()
