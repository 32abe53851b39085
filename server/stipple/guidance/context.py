"""What a user has told us, and the treatments that it rules out."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from stipple.guidance.treatments import Treatment
from stipple.ingredients.avoid import find_excluding_term

SUN_FILTERS_BY_FAMILY = {
    "chemical_filter": ("Avobenzone", "Octocrylene", "Homosalate", "Ethylhexyl Salicylate"),
    "mineral_filter": ("Zinc Oxide",),
}


@dataclass(frozen=True)
class CareContext:
    goals: Sequence[str] = ()
    avoid_terms: Sequence[str] = ()
    has_sensitive_skin: bool = False
    has_dry_skin: bool = False


class ExclusionReason(StrEnum):
    AVOID_LIST = "avoid_list"
    SENSITIVE_SKIN = "sensitive_skin"
    DRY_SKIN = "dry_skin"
    REDNESS = "redness"
    """The scan found marked redness where the treatment would go."""


@dataclass(frozen=True)
class Exclusion:
    treatment: Treatment
    reason: ExclusionReason
    avoid_term: str | None = None


def find_exclusion(treatment: Treatment, context: CareContext) -> Exclusion | None:
    if not treatment.ingredients:
        return None
    if term := find_excluding_term(treatment.ingredients, treatment.family_id, context.avoid_terms):
        return Exclusion(treatment, ExclusionReason.AVOID_LIST, term)
    if context.has_sensitive_skin and treatment.may_irritate:
        return Exclusion(treatment, ExclusionReason.SENSITIVE_SKIN)
    if context.has_dry_skin and treatment.is_drying:
        return Exclusion(treatment, ExclusionReason.DRY_SKIN)
    return None


def is_every_sunscreen_excluded(context: CareContext) -> bool:
    return all(
        find_excluding_term(filters, family_id, context.avoid_terms)
        for family_id, filters in SUN_FILTERS_BY_FAMILY.items()
    )
