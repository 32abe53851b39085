"""Matches a stored report when it is read, so that it follows the profile at no quota cost."""

from stipple.ingredients.families import is_common_irritant, list_cautions
from stipple.ingredients.parser import ParsedIngredient, format_ingredient_list
from stipple.ingredients.reference import find_reference_ingredient
from stipple.products import schemas
from stipple.products.matching import find_conflicts, find_matches
from stipple.products.models import ProductReport
from stipple.products.skin_context import SkinContext


def list_checked_ingredients(report: ProductReport) -> list[ParsedIngredient]:
    """Empty until the report's quota is committed: deleting it before then is free."""
    return report.ingredients if report.checked_at else []


def decide_verdict(report: ProductReport, conflict_count: int) -> schemas.ProductVerdict:
    """An unread or misread ingredient could conflict, so such a list is never clear."""
    if conflict_count:
        return schemas.ProductVerdict.CONFLICTS
    if report.is_partial or report.uncertain_names or report.checked_at is None:
        return schemas.ProductVerdict.INCOMPLETE
    return schemas.ProductVerdict.NO_CONFLICTS


def build_summary(report: ProductReport, context: SkinContext) -> schemas.ProductReportSummary:
    names = [ingredient.printed_name for ingredient in list_checked_ingredients(report)]
    conflict_count = len({conflict.ingredient for conflict in find_conflicts(names, context)})
    return schemas.ProductReportSummary(
        **dict(schemas.ProductReportHeader.model_validate(report)),
        verdict=decide_verdict(report, conflict_count),
        conflict_count=conflict_count,
        match_count=len(find_matches(names, context)),
    )


def build_report(report: ProductReport, context: SkinContext) -> schemas.ProductReport:
    ingredients = list_checked_ingredients(report)
    names = [ingredient.printed_name for ingredient in ingredients]
    stored_fields = dict(schemas.ProductReportFields.model_validate(report))
    return schemas.ProductReport(
        **stored_fields | dict(build_summary(report, context)),
        ingredients=names,
        ingredient_details=[build_detail(ingredient, report) for ingredient in ingredients],
        ingredients_text=format_ingredient_list(ingredients),
        matches=find_matches(names, context),
        conflicts=find_conflicts(names, context),
        cautions=list_cautions(names),
        has_skin_profile=context.has_skin_profile,
    )


def build_detail(ingredient: ParsedIngredient, report: ProductReport) -> schemas.IngredientDetail:
    reference = find_reference_ingredient(ingredient.printed_name)
    return schemas.IngredientDetail(
        name=ingredient.printed_name,
        roles=list(reference.roles) if reference else [],
        percentage=ingredient.percentage,
        is_active=ingredient.is_active,
        may_contain=ingredient.may_contain,
        is_uncertain=ingredient.printed_name in report.uncertain_names,
        is_irritant=is_common_irritant(ingredient.printed_name),
    )
