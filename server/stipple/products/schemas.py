"""Request and response bodies of the product routes."""

from datetime import datetime
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from fastapi import UploadFile
from pydantic import Field, model_validator

from stipple.core.jobs import JobStatus
from stipple.core.schemas import ApiModel
from stipple.domain.skin import Zone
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


class ProductIdentity(ApiModel):
    product_name: ProductName
    brand: BrandName | None = None


class ProductReportUpdate(ApiModel):
    is_saved: bool


class ProductCandidate(ApiModel):
    name: str
    brand: str | None
    full_name: str = Field(description="Send it as `name` to check this product.")


class IngredientDetail(ApiModel):
    name: str
    roles: list[Role]
    percentage: float | None
    is_active: bool
    may_contain: bool
    is_uncertain: bool
    is_irritant: bool = Field(description="A common irritant or contact allergen.")


class IngredientMatch(ApiModel):
    ingredient: str
    reason: str
    zone: Zone | None = Field(default=None, description="The first of `zones`.")
    zones: list[Zone] = Field(default=[], description="Most affected first. Empty before a scan.")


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


class ProductReportHeader(ApiModel):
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
    matches: list[IngredientMatch]
    conflicts: list[IngredientConflict]
    cautions: list[str]
    has_skin_profile: bool = Field(description="False if it is matched against the goals alone.")
