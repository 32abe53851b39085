"""Writes the ingredient data that the app needs to `src/api/generated/ingredients.json`."""

import json
from dataclasses import asdict
from typing import Any

from stipple.core.settings import SERVER_DIRECTORY
from stipple.ingredients.avoid_vocabulary import load_common_names
from stipple.ingredients.families import Family, load_clash_pairs, load_families
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.reference import list_equivalent_names
from stipple.ingredients.reference_table import load_reference

OUTPUT_PATH = SERVER_DIRECTORY.parent / "src/api/generated/ingredients.json"


def _export_active_family(family: Family) -> dict[str, Any]:
    return {
        "id": family.id,
        "label": family.label,
        "betterSlot": family.better_slot,
        "caution": family.caution,
        "terms": family.terms,
        "memberNames": [
            name for member in family.members for name in list_equivalent_names(member)
        ],
        "patterns": [pattern.pattern for pattern in family.patterns],
    }


def _list_avoid_names() -> list[str]:
    """Return everyday names, then reference names, without those that are family labels."""
    names = [
        *(name.capitalize() for name in load_common_names()),
        *sorted((name for entry in load_reference() for name in entry.names), key=len),
    ]
    names_by_key: dict[str, str] = {}
    for name in filter(str.isascii, names):
        names_by_key.setdefault(make_lookup_key(name), name)
    label_keys = {make_lookup_key(family.label) for family in load_families().values()}
    return [name for key, name in names_by_key.items() if key not in label_keys]


def build_export() -> dict[str, Any]:
    families = load_families().values()
    return {
        "activeFamilies": [
            _export_active_family(family) for family in families if family.is_active
        ],
        "clashPairs": [asdict(pair) for pair in load_clash_pairs()],
        "avoidFamilies": [
            {"label": family.label, "terms": family.terms, "isCommon": family.is_common}
            for family in sorted(families, key=lambda family: not family.is_common)
        ],
        "avoidNames": _list_avoid_names(),
    }


if __name__ == "__main__":
    OUTPUT_PATH.write_text(f"{json.dumps(build_export(), indent=2)}\n")
