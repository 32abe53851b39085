"""Finds the ingredients of a list that suit a user or conflict with their skin or avoid list."""

from collections.abc import Iterator, Sequence

from stipple.ingredients.avoid import find_avoid_matches
from stipple.ingredients.concerns import Effect, find_concern_effects
from stipple.ingredients.prohibited import find_prohibition
from stipple.products.schemas import ConflictKind, IngredientConflict, IngredientMatch
from stipple.products.skin_context import SkinContext


def find_matches(names: Sequence[str], context: SkinContext) -> list[IngredientMatch]:
    """An avoided or prohibited ingredient is never a match, whatever it helps."""
    excluded_names = {conflict.ingredient for conflict in find_exclusions(names, context)}
    allowed_names = [name for name in names if name not in excluded_names]
    return list(find_effects(allowed_names, context, Effect.HELPS))


def find_conflicts(names: Sequence[str], context: SkinContext) -> list[IngredientConflict]:
    skin_conflicts = (
        IngredientConflict(**dict(effect), kind=ConflictKind.SKIN_PROFILE)
        for effect in find_effects(names, context, Effect.MAY_AGGRAVATE)
    )
    return [*find_exclusions(names, context), *skin_conflicts]


def find_exclusions(names: Sequence[str], context: SkinContext) -> Iterator[IngredientConflict]:
    for match in find_avoid_matches(names, context.avoid_terms):
        yield IngredientConflict(
            ingredient=match.ingredient,
            reason=f"Matches “{match.avoid_term}” on your avoid list.",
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


def find_effects(
    names: Sequence[str], context: SkinContext, effect: Effect
) -> Iterator[IngredientMatch]:
    """Yield each ingredient that has `effect` on a concern, for the user's highest such concern."""
    for name in names:
        reasons = {
            item.concern: item.reason
            for item in find_concern_effects(name)
            if item.effect is effect
        }
        if concern := next((item for item in context.zones_by_concern if item in reasons), None):
            zones = context.zones_by_concern[concern]
            yield IngredientMatch(
                ingredient=name, reason=reasons[concern], zone=next(iter(zones), None), zones=zones
            )
