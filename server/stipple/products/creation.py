"""Turns a form into a queued report that holds a quota reservation."""

from uuid import UUID

from sqlalchemy.orm import Session

from stipple.billing.quota import reserve_quota
from stipple.billing.tiers import Resource
from stipple.ingredients.parser import ParsedIngredient, parse_ingredient_list
from stipple.ingredients.prose import resembles_ingredient
from stipple.products.errors import NoIngredientsError
from stipple.products.models import PendingLabelPhoto, ProductReport
from stipple.products.schemas import ProductReportForm
from stipple.products.types import IngredientSource, ProductInput
from stipple.scans.uploads import read_photo_within_limits


def parse_typed_list(ingredients_text: str) -> list[ParsedIngredient]:
    """Raise `NoIngredientsError` for text that would wrongly be reported as free of conflicts."""
    ingredients = parse_ingredient_list(ingredients_text)
    if not any(resembles_ingredient(ingredient.printed_name) for ingredient in ingredients):
        raise NoIngredientsError("ingredientsText holds no recognizable ingredient name.")
    return ingredients


def queue_report(
    session: Session, user_id: UUID, form: ProductReportForm, idempotency_key: UUID | None
) -> ProductReport:
    report = ProductReport(user_id=user_id, idempotency_key=idempotency_key)
    if form.ingredients_text is not None:
        report.input = ProductInput.TEXT
        report.set_identity(form.product_name, form.brand)
        report.set_ingredients(parse_typed_list(form.ingredients_text), IngredientSource.USER)
    elif form.name is not None:
        report.input = ProductInput.NAME
        report.query = form.name
    else:
        report.input = ProductInput.PHOTO
    session.add(report)
    session.flush()
    if form.photo is not None:
        content = read_photo_within_limits(form.photo)
        session.add(PendingLabelPhoto(report_id=report.id, content=content))
    reserve_quota(session, user_id, Resource.PRODUCT_SCAN, report.reservation_id)
    return report
