"""Writes the ingredient data that the app needs to `src/api/generated`."""

import json
from dataclasses import asdict
from typing import Any

from pydantic.alias_generators import to_camel

from stipple.core.settings import SERVER_DIRECTORY
from stipple.domain.skin import CONCERNS_BY_METRIC
from stipple.ingredients.claims import SINGLE_CLAIM_PATTERN
from stipple.ingredients.concerns import Effect, load_concern_effects
from stipple.ingredients.families import (
    Family,
    load_clash_pairs,
    load_families,
)
from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.reference import list_equivalent_names
from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.sources import load_sources

OUTPUT_PATH = SERVER_DIRECTORY.parent / "src/api/generated/ingredients.json"


def _list_target_metrics(family: Family) -> list[str]:
    helped_concerns = {
        item.concern
        for item in load_concern_effects()
        if item.family_id == family.id and item.effect is Effect.HELPS
    }
    return [
        to_camel(metric)
        for metric, concerns in CONCERNS_BY_METRIC.items()
        if helped_concerns.intersection(concerns)
    ]


def _export_active_family(family: Family) -> dict[str, Any]:
    return {
        "id": family.id,
        "label": family.label,
        "betterSlot": family.better_slot,
        "caution": family.caution,
        "targetMetrics": _list_target_metrics(family),
        "terms": family.terms,
        "memberNames": [
            name for member in family.members for name in list_equivalent_names(member)
        ],
        "patterns": [pattern.pattern for pattern in family.patterns],
    }


def _list_avoid_names() -> list[str]:
    """Return everyday names, then reference names, without those that are family labels."""
    names = [
        *(name.capitalize() for name in load_sources()),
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
        "absenceClaimPattern": SINGLE_CLAIM_PATTERN,
    }


if __name__ == "__main__":
    OUTPUT_PATH.write_text(f"{json.dumps(build_export(), indent=2)}\n")
