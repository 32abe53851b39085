"""Writes each zone's part of the care plan, without repeating a paragraph."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass

from stipple.domain.bands import (
    MIN_CARE_BAND_BY_METRIC,
    Band,
    classify_band,
    needs_care,
)
from stipple.domain.measurements import HiddenReason, Scores, ZoneMeasurement
from stipple.domain.skin import Metric, Zone
from stipple.guidance import zone_texts
from stipple.guidance.care_plan import CarePlan, CareStep
from stipple.guidance.ranking import CHEEKS
from stipple.guidance.treatments import SUN_SENSITIVE_CONCERNS, SUNSCREEN, Treatment
from stipple.guidance.zone_texts import format_zone, join_phrases
from stipple.ingredients.families import list_cautions


@dataclass(frozen=True)
class ZoneGuidance:
    text: str
    product_types: list[str]
    caution: str | None


def build_zone_guidance(measurement: ZoneMeasurement, plan: CarePlan) -> ZoneGuidance:
    """The text says what was seen, what to use, and one habit that suits the zone."""
    zone, scores = measurement.zone, measurement.scores
    if scores is None:
        template = zone_texts.HIDDEN_ZONE[measurement.hidden_reason or HiddenReason.COVERED]
        return ZoneGuidance(template.format(zone=format_zone(zone)), [], caution=None)

    steps = _list_zone_steps(zone, plan)
    if steps:
        text = f"{_describe_scores(zone, scores, steps)} {_describe_care(zone, plan)}"
        treatments = [step.treatment for step in steps]
        if SUNSCREEN in plan.basics and any(map(_needs_sunscreen, steps)):
            treatments.append(SUNSCREEN)
    else:
        text = _describe_untreated_zone(zone, scores)
        treatments = plan.basics
    product_types = list(dict.fromkeys(treatment.product_type for treatment in treatments))
    return ZoneGuidance(text, product_types, describe_cautions(treatments))


def describe_cautions(treatments: Iterable[Treatment]) -> str | None:
    ingredients = (name for treatment in treatments for name in treatment.ingredients)
    return " ".join(list_cautions(ingredients)) or None


def _needs_sunscreen(step: CareStep) -> bool:
    return step.treatment.needs_sunscreen or step.concern.concern in SUN_SENSITIVE_CONCERNS


def _list_zone_steps(zone: Zone, plan: CarePlan) -> list[CareStep]:
    return [step for step in plan.steps if zone in step.concern.zones]


def _describe_untreated_zone(zone: Zone, scores: Scores) -> str:
    """Name the scores that would need care in another zone, so that the text matches the bars."""
    phrases = [
        f"{band} {zone_texts.METRIC_NOUNS[metric]}"
        for metric in Metric
        if (band := classify_band(scores[metric])) is MIN_CARE_BAND_BY_METRIC[metric]
    ]
    if not phrases:
        return zone_texts.BALANCED_ZONE.format(zone=format_zone(zone))
    return zone_texts.ORDINARY_ZONE.format(zone=format_zone(zone), findings=join_phrases(phrases))


def _describe_scores(zone: Zone, scores: Scores, steps: Sequence[CareStep]) -> str:
    """Name the band of each treated metric, highest first."""
    treated_metrics = {step.concern.metric for step in steps}
    nouns_by_band: dict[Band, list[str]] = defaultdict(list)
    shared_nouns = []  # Treated only because the other cheek needs it.
    for metric in sorted(Metric, key=lambda metric: scores[metric], reverse=True):
        if needs_care(zone, metric, scores[metric]):
            nouns_by_band[classify_band(scores[metric])].append(zone_texts.METRIC_NOUNS[metric])
        elif metric in treated_metrics:
            shared_nouns.append(zone_texts.METRIC_NOUNS[metric])

    clauses = []
    if nouns_by_band:
        first, *rest = (f"{band} {join_phrases(nouns)}" for band, nouns in nouns_by_band.items())
        clauses.append(f"shows {first}, with {join_phrases(rest)}" if rest else f"shows {first}")
    if shared_nouns:
        clauses.append(f"scores close to your other cheek for {join_phrases(shared_nouns)}")
    return f"Your {format_zone(zone)} {', and '.join(clauses)}."


def _describe_care(zone: Zone, plan: CarePlan) -> str:
    steps = _list_zone_steps(zone, plan)
    left_cheek, right_cheek = CHEEKS
    preceding_steps = _list_zone_steps(left_cheek, plan) if zone is right_cheek else []
    if steps == preceding_steps:
        return zone_texts.SAME_CHEEK_CARE

    nouns_by_treatment: dict[Treatment, list[str]] = defaultdict(list)
    for step in steps:
        nouns_by_treatment[step.treatment].append(zone_texts.METRIC_NOUNS[step.concern.metric])
    uses = [
        f"{treatment.short_name} for the {join_phrases(nouns)}"
        for treatment, nouns in nouns_by_treatment.items()
    ]
    sentences = [f"Use {join_phrases(uses)}."]
    if own_steps := [step for step in steps if step not in preceding_steps]:
        sentences.append(zone_texts.HABITS[zone][own_steps[0].concern.metric])
    return " ".join(sentences)
