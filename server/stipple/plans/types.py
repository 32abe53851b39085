"""Value types that the planner's stages share."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from decimal import Decimal
from enum import StrEnum

from stipple.core.schemas import ApiModel, Currency
from stipple.domain.measurements import ZoneMeasurement
from stipple.guidance.context import CareContext
from stipple.ingredients.concerns import SkinTrait
from stipple.ingredients.families import Slot
from stipple.research.product_names import format_full_name
from stipple.research.safety import SafetyCheck

ProgressCallback = Callable[[int, int], None]
"""Receives the number of completed searches and the total number of searches."""


class PlanKind(StrEnum):
    PORE = "pore"
    FULL = "full"


class PlanSlots(StrEnum):
    AM = "am"
    PM = "pm"
    BOTH = "both"

    def includes(self, slot: Slot) -> bool:
        return self.value in (slot, "both")


class PlanDepth(StrEnum):
    STANDARD = "standard"
    DEEP = "deep"


class ProductType(StrEnum):
    """In order of application."""

    CLEANSER = "cleanser"
    MASK = "mask"
    TONER = "toner"
    EXFOLIANT = "exfoliant"
    SERUM = "serum"
    SPOT_TREATMENT = "spot_treatment"
    RETINOID = "retinoid"
    MOISTURIZER = "moisturizer"
    SUNSCREEN = "sunscreen"


WHOLE_FACE_TYPES = (ProductType.CLEANSER, ProductType.MOISTURIZER, ProductType.SUNSCREEN)


@dataclass(frozen=True)
class PlanInput:
    kind: PlanKind
    slots: PlanSlots
    budget: Decimal
    currency: Currency
    depth: PlanDepth = PlanDepth.STANDARD
    product_types: Sequence[ProductType] = ()
    """Empty lets the planner choose."""
    avoid_terms: Sequence[str] = ()
    """The profile's terms and the plan's own."""
    goals: Sequence[str] = ()
    rolling_profile: Sequence[ZoneMeasurement] = ()
    has_sensitive_skin: bool = False
    has_dry_skin: bool = False

    @property
    def care_context(self) -> CareContext:
        return CareContext(self.goals, self.avoid_terms, self.has_sensitive_skin, self.has_dry_skin)

    @property
    def skin_traits(self) -> list[SkinTrait]:
        flags = {SkinTrait.SENSITIVE: self.has_sensitive_skin, SkinTrait.DRY: self.has_dry_skin}
        return [trait for trait, is_set in flags.items() if is_set]

    @property
    def has_skin_profile(self) -> bool:
        return any(measurement.scores for measurement in self.rolling_profile)


class PlanSource(ApiModel):
    title: str
    url: str


@dataclass(frozen=True)
class Product:
    """A researched product or, without `sources`, a description with an estimated price."""

    name: str
    price: Decimal
    ingredients: tuple[str, ...]
    brand: str | None = None
    sources: tuple[PlanSource, ...] = ()
    safety: SafetyCheck | None = None
    other_text: str = ""
    """The text around the list, such as "May contain traces of nuts"."""

    @property
    def full_name(self) -> str:
        return format_full_name(self.name, self.brand)
