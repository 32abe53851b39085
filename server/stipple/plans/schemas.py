"""Request and response bodies of the plan routes."""

import re
from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, BeforeValidator, Field

from stipple.accounts.schemas import AvoidTerms, remove_duplicates
from stipple.core.jobs import JobStatus
from stipple.core.schemas import ApiModel, Currency, Money, ResponseModel
from stipple.domain.schedule import Weekday
from stipple.domain.skin import Zone
from stipple.ingredients.families import Slot
from stipple.plans.types import PlanDepth, PlanKind, PlanSlots, PlanSource, ProductType
from stipple.research.safety import SafetyNotice, SafetyStatus

MAX_PRODUCT_TYPE_ENTRIES = 30
PRODUCT_TYPE_ALIASES = {
    "moisturiser": ProductType.MOISTURIZER,
    "treatment": ProductType.SPOT_TREATMENT,
}


def normalize_product_type(value: object) -> object:
    if not isinstance(value, str):
        return value
    name = re.sub(r"[\s-]+", "_", value.strip().lower())
    return PRODUCT_TYPE_ALIASES.get(name, name)


ProductTypes = Annotated[
    list[Annotated[ProductType, BeforeValidator(normalize_product_type)]],
    Field(max_length=MAX_PRODUCT_TYPE_ENTRIES),
    AfterValidator(remove_duplicates),
]


class PlanRequest(ApiModel):
    kind: PlanKind
    slots: PlanSlots
    budget: Money
    """In the profile's currency."""
    product_types: ProductTypes = Field(default_factory=list)
    """Empty lets the planner choose."""
    avoid: AvoidTerms = Field(default_factory=list)
    """Applies in addition to the profile's avoid list."""
    depth: PlanDepth = PlanDepth.STANDARD


class SuggestionChoice(ApiModel):
    product_id: str
    suggestion_id: int


class PlanUpdate(ApiModel):
    is_saved: bool | None = None
    choice: SuggestionChoice | None = None
    """Makes an alternative the first suggestion of its product, and updates the total."""


class Suggestion(ApiModel):
    id: int
    """Unique among the suggestions of one product."""
    name: str
    est_price: Money
    is_estimate: bool
    """True for a description of what to look for, which lists only its key ingredients."""
    ingredients: list[str]
    irritants: list[str] = Field(default_factory=list)
    """The common irritants and allergens among `ingredients`."""
    helpful_ingredients: list[str]
    aggravating_ingredients: list[str]
    sources: list[PlanSource]
    safety_status: SafetyStatus | None
    """None unless deeper research found the product."""


class StepIntro(ApiModel):
    """A gradual start: a subset of the step's weekdays, used for its first weeks."""

    weekdays: list[Weekday]
    week_count: int


class PlanStep(ApiModel):
    slot: Slot
    order: int
    """From 1 within the slot."""
    product_id: str
    """Equal for the morning and evening steps that share one product."""
    product_type: ProductType
    family_id: str | None
    keywords: list[str]
    """With `product_type` and `family_id`, lets the app find the product on the shelf."""
    zones: list[Zone]
    weekdays: list[Weekday]
    intro: StepIntro | None
    instruction: str
    reason: str
    caution: str | None
    suggestions: list[Suggestion]
    """The first counts toward `total_cost`. The others are alternatives."""


class PlanProduct(ResponseModel):
    id: str
    product_type: ProductType
    family_id: str | None
    keywords: list[str]
    name: str
    est_price: Money
    is_estimate: bool
    ingredients: list[str]
    slots: PlanSlots


class UnmetType(ApiModel):
    product_type: ProductType
    reason: str


class NoteKind(StrEnum):
    MOISTURIZER = "moisturizer"
    SUNSCREEN = "sunscreen"
    BUDGET = "budget"
    SKIN_CONTEXT = "skin_context"
    AVOID_LIST = "avoid_list"
    UNCHECKED_TERMS = "unchecked_terms"
    UNTREATED = "untreated"


class PlanNote(ApiModel):
    """Something that the plan left out, or that the user should add to it."""

    kind: NoteKind
    message: str
    required_budget: Money | None = None
    """For a budget note, the lowest budget that leaves nothing out."""


class ExcludedProduct(ApiModel):
    """A product that deeper research left out because of a safety notice."""

    name: str
    notices: list[SafetyNotice]


class Routine(ApiModel):
    """A planner's result."""

    steps: list[PlanStep] = Field(default_factory=list)
    notes: list[PlanNote] = Field(default_factory=list)
    unmet_types: list[UnmetType] = Field(default_factory=list)
    excluded_products: list[ExcludedProduct] = Field(default_factory=list)
    applied_avoid_terms: list[str] = Field(default_factory=list)
    has_skin_profile: bool = False


class PlanFields(ResponseModel):
    id: UUID
    status: JobStatus
    error_code: str | None
    kind: PlanKind
    slots: PlanSlots
    budget: Money
    currency: Currency
    product_types: list[ProductType]
    avoid: list[str]
    depth: PlanDepth
    total_cost: Money
    over_budget_amount: Money
    """Zero for a plan within its budget."""
    completed_search_count: int
    total_search_count: int
    is_saved: bool
    created_at: datetime


class PlanSummary(PlanFields):
    products: list[PlanProduct]
    """What to buy, each product once, in order of application."""
    applied_avoid_terms: list[str]


class Plan(Routine, PlanSummary):
    pass
