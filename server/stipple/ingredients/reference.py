"""The ingredient reference: INCI names with their synonyms and roles."""

import csv
from dataclasses import dataclass
from enum import StrEnum
from functools import cache

from stipple.ingredients.data_files import read_data_file
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import make_lookup_key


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


def find_reference_ingredient(printed_name: str) -> ReferenceIngredient | None:
    """Look up `printed_name` as a whole, then by each name that it is printed with."""
    index = _index_reference()
    keys = (make_lookup_key(name) for name in (printed_name, *split_printed_name(printed_name)))
    return next((index[key] for key in keys if key in index), None)


def list_equivalent_names(printed_name: str) -> tuple[str, ...]:
    """Return the names printed in `printed_name` and the reference names of each."""
    printed_names = split_printed_name(printed_name)
    references = filter(None, map(find_reference_ingredient, (printed_name, *printed_names)))
    reference_names = (name for reference in references for name in reference.names)
    return tuple(dict.fromkeys((*printed_names, *reference_names)))
