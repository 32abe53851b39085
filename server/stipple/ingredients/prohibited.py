"""Substances recently prohibited in cosmetics in the European Union."""

from dataclasses import dataclass
from datetime import date
from functools import cache, lru_cache

from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.reference import list_equivalent_names


@dataclass(frozen=True)
class Prohibition:
    """`applies_from` is the first day on which a product with the substance may not be sold."""

    inci_name: str
    regulation: str
    applies_from: date
    url: str


@cache
def load_prohibitions() -> dict[str, Prohibition]:
    """Return the prohibitions by the lookup key of their INCI name."""
    return {
        make_lookup_key(inci_name): Prohibition(
            inci_name, regulation["title"], regulation["applies_from"], regulation["url"]
        )
        for regulation in read_toml_file("prohibited.toml")["regulation"]
        for inci_name in regulation["inci_names"]
    }


@lru_cache(maxsize=8192)
def find_prohibition(printed_name: str) -> Prohibition | None:
    prohibitions = load_prohibitions()
    keys = map(make_lookup_key, list_equivalent_names(printed_name))
    return next((prohibitions[key] for key in keys if key in prohibitions), None)
