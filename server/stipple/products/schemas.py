"""Request and response bodies of the product routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator

from stipple.core.jobs import JobStatus
from stipple.core.schemas import ApiModel, ResponseModel
from stipple.domain.skin import Zone
from stipple.ingredients.concerns import SkinTrait
from stipple.ingredients.parser import MAX_LIST_LENGTH
from stipple.ingredients.reference_table import Role
from stipple.products.types import IngredientSource, ProductInput, ProductSource
from stipple.research.product_names import MAX_NAME_LENGTH
from stipple.research.safety import SafetyNotice, SafetyStatus

ProductName = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
BrandName = Annotated[str, Field(max_length=MAX_NAME_LENGTH)]
IngredientsText = Annotated[str, Field(max_length=MAX_LIST_LENGTH)]


class ProductReportForm(ApiModel):
    """Exactly one of `photo`, `name` and `ingredientsText`.

    `productName` and `brand` identify the product of `ingredientsText`.
    """

    photo: UploadFile | None = None
    name: ProductName | None = None
    ingredients_text: IngredientsText | None = None
    product_name: ProductName | None = None
    brand: BrandName | None = None

    @model_validator(mode="after")
    def require_one_input(self) -> Self:
        if sum(value is not None for value in (self.photo, self.name, self.ingredients_text)) != 1:
            raise ValueError("exactly one of photo, name and ingredientsText is required")
        return self


class IngredientCorrection(ApiModel):
    ingredients_text: IngredientsText
    confirmed_names: list[IngredientsText] = Field(
        default=[], description="Uncertain names that the user checked against the pack."
    )
    is_complete: bool = Field(
        default=False, description="The user confirms that the list has every ingredient."
    )


class ProductIdentity(ApiModel):
    product_name: ProductName
    brand: BrandName | None = None


class ProductReportUpdate(ApiModel):
    is_saved: bool


class ProductCandidate(ApiModel):
    name: str
    brand: str | None
    full_name: str = Field(description="Send it as `name` to check this product.")


class IngredientDetail(ResponseModel):
    name: str
    roles: list[Role]
    percentage: float | None
    is_active: bool
    may_contain: bool
    is_uncertain: bool
    is_irritant: bool = Field(description="A common irritant or contact allergen.")


class IngredientMatch(ResponseModel):
    ingredient: str
    reason: str
    zone: Zone | None = Field(default=None, description="The first of `zones`.")
    zones: list[Zone] = Field(default=[], description="Most affected first. Empty before a scan.")
    trait: SkinTrait | None = Field(
        default=None, description="Set if no zone is concerned. A `dry` match is hydration."
    )


class ConflictKind(StrEnum):
    AVOID_LIST = "avoid_list"
    PROHIBITED = "prohibited"
    SKIN_PROFILE = "skin_profile"


class IngredientConflict(IngredientMatch):
    kind: ConflictKind
    avoid_term: str | None = None
    url: str | None = Field(default=None, description="The regulation that prohibits it.")


class ProductVerdict(StrEnum):
    CONFLICTS = "conflicts"
    NO_CONFLICTS = "no_conflicts"
    INCOMPLETE = "incomplete"
    SAFETY_NOTICE = "safety_notice"


class IncompleteCause(StrEnum):
    MENTIONED_TERMS = "mentioned_terms"
    RELATED_INGREDIENTS = "related_ingredients"
    UNKNOWN_LANGUAGE = "unknown_language"
    HIGHLIGHTS = "highlights"
    ACTIVES_ONLY = "actives_only"
    CUT_OFF = "cut_off"
    PARTIAL_LABEL = "partial_label"
    UNCERTAIN_NAMES = "uncertain_names"
    UNREAD_TEXT = "unread_text"
    UNCHECKED_TERMS = "unchecked_terms"


class RelatedIngredient(ResponseModel):
    ingredient: str
    avoid_term: str


class ProductReportHeader(ResponseModel):
    id: UUID
    status: JobStatus
    error_code: str | None = Field(description="On a ready report: why its last refresh failed.")
    input: ProductInput
    query: str
    product_name: str | None
    brand: str | None
    safety_status: SafetyStatus
    checked_at: datetime | None
    created_at: datetime


class ProductReportSummary(ProductReportHeader):
    verdict: ProductVerdict
    conflict_count: int = Field(description="Distinct ingredients.")
    match_count: int
    applied_avoid_terms: list[str] = Field(description="The avoid list that `verdict` is for.")
    applied_traits: list[SkinTrait]


class ProductReportFields(ProductReportHeader):
    ingredient_source: IngredientSource | None
    is_partial: bool
    safety_notices: list[SafetyNotice]
    sources: list[ProductSource]
    candidates: list[ProductCandidate]
    remaining_corrections: int
    remaining_renames: int
    is_saved: bool


class ProductReport(ProductReportFields, ProductReportSummary):
    ingredients: list[str]
    ingredient_details: list[IngredientDetail]
    ingredients_text: str = Field(description="The list as editable text.")
    unread_texts: list[str] = Field(description="Input that may name further ingredients.")
    other_text: str = Field(description="The rest of the input, without headings and claims.")
    incomplete_causes: list[IncompleteCause] = Field(description="Most important first.")
    mentioned_terms: list[str] = Field(description="Avoid terms found only outside the list.")
    related_ingredients: list[RelatedIngredient] = Field(
        description="Ingredients that are close to an avoid term, or may be made from it."
    )
    unchecked_terms: list[str] = Field(description="Avoid terms that are not understood.")
    matches: list[IngredientMatch]
    conflicts: list[IngredientConflict]
    cautions: list[str]
    has_skin_profile: bool = Field(description="False if it is matched against the goals alone.")
