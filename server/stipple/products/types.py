"""The product lookup's interface, and the value types that the feature's layers share."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from stipple.core.schemas import ApiModel
from stipple.ingredients.parser import ParsedIngredient
from stipple.ingredients.reading import ListGap
from stipple.research.product_names import format_full_name
from stipple.research.safety import SafetyCheck


class ProductInput(StrEnum):
    PHOTO = "photo"
    NAME = "name"
    TEXT = "text"


class IngredientSource(StrEnum):
    """Where a report's list came from. A lookup replaces only a `WEB` list."""

    LABEL = "label"
    USER = "user"
    WEB = "web"


class ProductSource(ApiModel):
    title: str
    url: str


@dataclass(frozen=True)
class FoundProduct:
    name: str
    brand: str | None
    ingredients: tuple[ParsedIngredient, ...]
    sources: tuple[ProductSource, ...]
    unread_texts: tuple[str, ...] = ()
    """Text in or beside the list that was not understood."""
    other_text: str = ""
    gaps: tuple[ListGap, ...] = ()

    @property
    def full_name(self) -> str:
        return format_full_name(self.name, self.brand)


class ProductLookup(Protocol):
    def find_products(self, query: str) -> list[FoundProduct]:
        """Return the distinct products found for `query`, or raise `ResearchError`."""
        ...

    def check_safety(self, name: str, brand: str | None) -> SafetyCheck: ...
