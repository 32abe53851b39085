"""Writes a zone's guidance from its measurements, the user's goals and the avoid list."""

from collections.abc import Sequence
from dataclasses import dataclass

from stipple.domain.measurements import HiddenReason, Scores, ZoneMeasurement
from stipple.domain.pore_type import classify_pore_type
from stipple.domain.skin import Concern, Metric, PoreShape, PoreType
from stipple.guidance.ranking import STRETCHED_SHAPES, rank_concerns
from stipple.guidance.treatments import (
    CLEANSER,
    MOISTURIZER,
    SUN_SENSITIVE_CONCERNS,
    SUNSCREEN,
    TREATMENTS_BY_CONCERN,
    Treatment,
)
from stipple.ingredients.avoid import find_excluding_term
from stipple.ingredients.families import find_clashes, list_cautions

MAX_CONCERNS = 2
MIN_SENSITIVE_REDNESS_SCORE = 65

HIDDEN_ZONE_TEXTS = {
    HiddenReason.HAIR: "Hair covered this zone. Tie or clip it back for your next scan.",
    HiddenReason.BEARD: "Facial hair covers this zone, so the skin under it can't be measured.",
    HiddenReason.GLARE: "Glare washed out this zone. Try softer light, such as a shaded window.",
    HiddenReason.COVERED: "Something covered this zone. Keep it clear for your next scan.",
}
BALANCED_ZONE_TEXT = "None of these scores is high, so simple care is enough."
PORE_OBSERVATIONS = {
    PoreType.OIL_PRONE: "These pores look round and the skin is shiny, which points to oil.",
    PoreType.FIRMNESS_RELATED: "These pores look stretched, not oily, which points to firmness.",
    PoreType.MIXED: "These pores show for more than one reason, so keep your care light.",
    None: "Pores are easy to see here.",
}
OBSERVATIONS = {
    Metric.OIL: "Shine builds up in this zone.",
    Metric.REDNESS: "The skin here looks flushed.",
    Metric.DARK_SPOTS: "Some darker spots show here.",
    Metric.BREAKOUTS: "A few blemishes show here.",
    Metric.BLACKHEADS: "Some pores here look clogged.",
}


@dataclass(frozen=True)
class ZoneGuidance:
    text: str
    product_types: list[str]
    caution: str | None


def list_ingredients(treatments: Sequence[Treatment]) -> list[str]:
    return [name for treatment in treatments for name in treatment.ingredients]


def requires_gentle_care(concern: Concern, scores: Scores, shape: PoreShape | None) -> bool:
    """True for flushed skin, and for firming care that no measured pore shape supports."""
    is_unconfirmed = concern is Concern.FIRMNESS_RELATED_PORES and shape not in STRETCHED_SHAPES
    return is_unconfirmed or scores.redness >= MIN_SENSITIVE_REDNESS_SCORE


def select_treatment(
    concern: Concern,
    selected: Sequence[Treatment],
    avoid_terms: Sequence[str],
    is_gentle_only: bool,
) -> Treatment | None:
    """Return the best treatment for `concern` that is safe to add to `selected`."""
    for treatment in TREATMENTS_BY_CONCERN[concern]:
        is_excluded = (
            treatment in selected
            or (is_gentle_only and treatment.may_irritate)
            or find_excluding_term(treatment.ingredients, treatment.family_id, avoid_terms)
            or find_clashes(treatment.ingredients, list_ingredients(selected))
        )
        if not is_excluded:
            return treatment
    return None


def build_zone_guidance(
    measurement: ZoneMeasurement, goals: Sequence[str], avoid_terms: Sequence[str]
) -> ZoneGuidance:
    """The text has one paragraph per concern: what was seen, then what helps."""
    scores, shape = measurement.scores, measurement.pore_shape
    if scores is None:
        reason = measurement.hidden_reason or HiddenReason.COVERED
        return ZoneGuidance(HIDDEN_ZONE_TEXTS[reason], product_types=[], caution=None)

    pore_type = classify_pore_type(shape, scores.oil) if shape else None
    observations = OBSERVATIONS | {Metric.PORE_SIZE: PORE_OBSERVATIONS[pore_type]}
    paragraphs: list[str] = []
    treatments: list[Treatment] = []

    def add_paragraph(observation: str, *candidates: Treatment | None) -> None:
        additions = [item for item in dict.fromkeys(candidates) if item and item not in treatments]
        treatments.extend(additions)
        paragraphs.append(" ".join([observation, *(item.instruction for item in additions)]))

    for ranked in rank_concerns(measurement, goals)[:MAX_CONCERNS]:
        is_gentle_only = requires_gentle_care(ranked.concern, scores, shape)
        add_paragraph(
            observations[ranked.metric],
            select_treatment(ranked.concern, treatments, avoid_terms, is_gentle_only),
            SUNSCREEN if ranked.concern in SUN_SENSITIVE_CONCERNS else None,
        )
    if not paragraphs:
        add_paragraph(BALANCED_ZONE_TEXT, CLEANSER, MOISTURIZER)

    treatments.sort(key=lambda treatment: treatment is SUNSCREEN)  # Sunscreen is applied last.
    product_types = [treatment.product_type for treatment in treatments]
    caution = " ".join(list_cautions(list_ingredients(treatments))) or None
    return ZoneGuidance("\n\n".join(paragraphs), product_types, caution)
