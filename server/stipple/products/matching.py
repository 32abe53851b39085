"""Finds the ingredients of a list that suit a user or conflict with their skin or avoid list."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import lru_cache

from sqlalchemy.orm import Session

from stipple.accounts.models import Profile
from stipple.domain.measurements import ZoneMeasurement
from stipple.domain.skin import CONCERNS_BY_GOAL, Concern, Zone
from stipple.guidance.ranking import rank_face_concerns
from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.avoid_terms import TermStatus, resolve_avoid_term
from stipple.ingredients.concerns import Effect, SkinTrait, find_concern_effects, find_trait_effects
from stipple.ingredients.prohibited import find_prohibition
from stipple.products.schemas import ConflictKind, IngredientConflict, IngredientMatch
from stipple.progress.service import load_rolling_profile


@dataclass(frozen=True)
class SkinContext:
    """What a product is checked against."""

    avoid_terms: Sequence[str]
    traits: Sequence[SkinTrait]
    zones_by_concern: dict[Concern, list[Zone]]
    """Concerns and zones are in order of priority. A concern from a goal has no zones."""
    has_skin_profile: bool


@dataclass(frozen=True)
class Findings:
    conflicts: list[IngredientConflict]
    matches: list[IngredientMatch]


def build_skin_context(
    rolling_profile: Sequence[ZoneMeasurement],
    goals: Sequence[str],
    avoid_terms: Sequence[str],
    traits: Sequence[SkinTrait],
) -> SkinContext:
    if not rolling_profile:
        concerns = (concern for goal in goals for concern in CONCERNS_BY_GOAL[goal])
        return SkinContext(
            avoid_terms, traits, {item: [] for item in concerns}, has_skin_profile=False
        )

    scores = {item.zone: item.scores for item in rolling_profile if item.scores}
    zones_by_concern = {
        item.concern: sorted(item.zones, key=lambda zone: -scores[zone][item.metric])
        for item in rank_face_concerns(rolling_profile, goals)
    }
    return SkinContext(avoid_terms, traits, zones_by_concern, has_skin_profile=True)


def load_skin_context(session: Session, profile: Profile) -> SkinContext:
    has_trait = {
        SkinTrait.SENSITIVE: profile.has_sensitive_skin,
        SkinTrait.DRY: profile.has_dry_skin,
    }
    return build_skin_context(
        load_rolling_profile(session, profile.id),
        profile.goals,
        profile.avoid_ingredients,
        [trait for trait in SkinTrait if has_trait[trait]],
    )


def match_ingredients(names: Sequence[str], context: SkinContext) -> Findings:
    """An ingredient that is avoided, prohibited or wrong for a trait is never a match."""
    conflicts = [
        *_find_exclusions(names, context),
        *(
            IngredientConflict(**vars(effect), kind=ConflictKind.SKIN_PROFILE)
            for name in names
            if (
                effect := _find_trait_effect(name, Effect.MAY_AGGRAVATE, context.traits)
                or _find_concern_effect(name, Effect.MAY_AGGRAVATE, context)
            )
        ),
    ]
    excluded_names = {
        conflict.ingredient
        for conflict in conflicts
        if conflict.trait or conflict.kind is not ConflictKind.SKIN_PROFILE
    }
    # Hydration is a benefit for any skin.
    helped_traits = [*context.traits, SkinTrait.DRY]
    matches = (
        _find_concern_effect(name, Effect.HELPS, context)
        or _find_trait_effect(name, Effect.HELPS, helped_traits)
        for name in names
        if name not in excluded_names
    )
    return Findings(conflicts, list(filter(None, matches)))


def _find_exclusions(names: Sequence[str], context: SkinContext) -> Iterator[IngredientConflict]:
    for match in find_avoid_matches(names, context.avoid_terms):
        yield IngredientConflict(
            ingredient=match.ingredient,
            reason=_explain_avoid_term(match.avoid_term),
            zones=[],
            kind=ConflictKind.AVOID_LIST,
            avoid_term=match.avoid_term,
        )
    for name in names:
        if prohibition := find_prohibition(name):
            yield IngredientConflict(
                ingredient=name,
                reason=(
                    f"Not allowed in cosmetics sold in the EU from "
                    f"{prohibition.applies_from:%B %Y}, under {prohibition.regulation}."
                ),
                kind=ConflictKind.PROHIBITED,
                url=prohibition.url,
            )


@lru_cache(maxsize=8192)
def _explain_avoid_term(avoid_term: str) -> str:
    resolved_term = resolve_avoid_term(avoid_term)
    unquoted_term = avoid_term.strip('"')
    reason = f"Matches “{unquoted_term}” on your avoid list"
    if resolved_term.status is TermStatus.MISSPELLED:
        return f"{reason}, which we read as {resolved_term.label}."
    if resolved_term.is_pregnancy:
        return f"{reason}. Ask a doctor or pharmacist before you use it."
    return f"{reason}."


def _find_concern_effect(name: str, effect: Effect, context: SkinContext) -> IngredientMatch | None:
    """Return `effect` of the ingredient on the highest of the user's concerns that it has it on."""
    if not (effects := find_concern_effects(name)):
        return None
    reasons = {item.concern: item.reason for item in effects if item.effect is effect}
    for concern, zones in context.zones_by_concern.items():
        if concern in reasons:
            return IngredientMatch(
                ingredient=name, reason=reasons[concern], zone=next(iter(zones), None), zones=zones
            )
    return None


def _find_trait_effect(
    name: str, effect: Effect, traits: Sequence[SkinTrait]
) -> IngredientMatch | None:
    for item in find_trait_effects(name):
        if item.effect is effect and item.concern in traits:
            return IngredientMatch(
                ingredient=name, reason=item.reason, zones=[], trait=item.concern
            )
    return None
