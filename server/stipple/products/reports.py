"""Matches a stored report when it is read, so that it follows the profile at no quota cost."""

from collections.abc import Sequence
from dataclasses import dataclass

from stipple.ingredients.avoid import (
    AvoidMatch,
    find_mentioned_terms,
    is_avoid_term,
    list_unchecked_terms,
)
from stipple.ingredients.families import is_common_irritant, list_cautions
from stipple.ingredients.parser import ParsedIngredient, format_ingredient_list
from stipple.ingredients.reading import ListReading
from stipple.ingredients.reference import resolve_names
from stipple.ingredients.relatives import find_related_matches
from stipple.ingredients.translation import is_foreign_name
from stipple.ingredients.unread_text import list_notes
from stipple.products import schemas
from stipple.products.matching import Findings, SkinContext, match_ingredients
from stipple.products.models import ProductReport
from stipple.products.schemas import IncompleteCause, ProductVerdict

# One accented word may be a misreading. This many foreign names are another language.
MIN_FOREIGN_NAME_COUNT = 2


@dataclass(frozen=True)
class _Assessment:
    reading: ListReading
    findings: Findings
    uncertain_names: list[str]
    mentioned_terms: list[str]
    related_matches: list[AvoidMatch]
    unchecked_terms: list[str]


def build_summary(report: ProductReport, context: SkinContext) -> schemas.ProductReportSummary:
    return _summarize(report, context, _assess_report(report, context))


def build_report(report: ProductReport, context: SkinContext) -> schemas.ProductReport:
    assessment = _assess_report(report, context)
    ingredients = assessment.reading.ingredients
    names = [ingredient.printed_name for ingredient in ingredients]
    uncertain_names = set(assessment.uncertain_names)
    stored_fields = dict(schemas.ProductReportFields.model_validate(report))
    return schemas.ProductReport(
        **stored_fields | dict(_summarize(report, context, assessment)),
        ingredients=names,
        ingredient_details=[
            _build_detail(item, is_uncertain=item.printed_name in uncertain_names)
            for item in ingredients
        ],
        ingredients_text=format_ingredient_list(ingredients),
        unread_texts=list(assessment.reading.unread_texts),
        other_text=assessment.reading.other_text,
        incomplete_causes=_list_incomplete_causes(report, assessment),
        mentioned_terms=assessment.mentioned_terms,
        related_ingredients=list(
            map(schemas.RelatedIngredient.model_validate, assessment.related_matches)
        ),
        unchecked_terms=assessment.unchecked_terms,
        matches=assessment.findings.matches,
        conflicts=assessment.findings.conflicts,
        cautions=list_cautions(names),
        has_skin_profile=context.has_skin_profile,
    )


def _assess_report(report: ProductReport, context: SkinContext) -> _Assessment:
    # The list is withheld until the report's quota is committed: deleting it before then is free.
    reading = report.reading if report.checked_at else ListReading(ingredients=())
    names = [item.printed_name for item in reading.ingredients]
    findings = match_ingredients(names, context)
    matched_terms = {conflict.avoid_term for conflict in findings.conflicts}
    notes = (note for name in names for note in list_notes(name))
    texts = [*filter(is_avoid_term, names), *notes, *reading.unread_texts, reading.other_text]
    mentioned_terms = find_mentioned_terms(".\n".join(texts), context.avoid_terms)
    return _Assessment(
        reading,
        findings,
        uncertain_names=report.list_uncertain_names(),
        mentioned_terms=[term for term in mentioned_terms if term not in matched_terms],
        related_matches=[
            match
            for match in find_related_matches(names, context.avoid_terms)
            if match.avoid_term not in matched_terms
        ],
        unchecked_terms=list_unchecked_terms(context.avoid_terms),
    )


def _list_incomplete_causes(
    report: ProductReport, assessment: _Assessment
) -> list[IncompleteCause]:
    is_foreign = _is_other_language(assessment.uncertain_names)
    applies = {
        IncompleteCause.MENTIONED_TERMS: assessment.mentioned_terms,
        IncompleteCause.RELATED_INGREDIENTS: assessment.related_matches,
        IncompleteCause.UNKNOWN_LANGUAGE: is_foreign,
        **{IncompleteCause(gap): True for gap in assessment.reading.gaps},
        IncompleteCause.PARTIAL_LABEL: report.is_partial,
        IncompleteCause.UNCERTAIN_NAMES: assessment.uncertain_names and not is_foreign,
        IncompleteCause.UNREAD_TEXT: assessment.reading.unread_texts,
        IncompleteCause.UNCHECKED_TERMS: assessment.unchecked_terms,
    }
    return [cause for cause in applies if applies[cause]]


def _is_other_language(uncertain_names: Sequence[str]) -> bool:
    return sum(map(is_foreign_name, uncertain_names)) >= MIN_FOREIGN_NAME_COUNT


def _decide_verdict(report: ProductReport, assessment: _Assessment) -> ProductVerdict:
    """A report is clear only if all of its input and all of the avoid list were understood."""
    if assessment.findings.conflicts:
        return ProductVerdict.CONFLICTS
    if report.checked_at is None or _list_incomplete_causes(report, assessment):
        return ProductVerdict.INCOMPLETE
    return ProductVerdict.SAFETY_NOTICE if report.safety_notices else ProductVerdict.NO_CONFLICTS


def _summarize(
    report: ProductReport, context: SkinContext, assessment: _Assessment
) -> schemas.ProductReportSummary:
    return schemas.ProductReportSummary(
        **{name: getattr(report, name) for name in schemas.ProductReportHeader.model_fields},
        verdict=_decide_verdict(report, assessment),
        conflict_count=len({conflict.ingredient for conflict in assessment.findings.conflicts}),
        match_count=len(assessment.findings.matches),
        applied_avoid_terms=list(context.avoid_terms),
        applied_traits=list(context.traits),
    )


def _build_detail(ingredient: ParsedIngredient, *, is_uncertain: bool) -> schemas.IngredientDetail:
    entries = resolve_names(ingredient.printed_name)
    return schemas.IngredientDetail(
        name=ingredient.printed_name,
        roles=next((list(entry.roles) for entry in entries if entry.roles), []),
        percentage=ingredient.percentage,
        is_active=ingredient.is_active,
        may_contain=ingredient.may_contain,
        is_uncertain=is_uncertain,
        is_irritant=is_common_irritant(ingredient.printed_name),
    )
