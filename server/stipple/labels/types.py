"""The label reader's interface and result types."""

from dataclasses import dataclass
from typing import Protocol

from stipple.ingredients.parser import ParsedIngredient
from stipple.ingredients.reading import ListGap


@dataclass(frozen=True)
class LabelIngredient:
    ingredient: ParsedIngredient
    is_uncertain: bool


@dataclass(frozen=True)
class LabelReading:
    """What a photo shows. `ingredients` is empty when it shows no ingredient list.

    `is_partial` means that the printed list may hold ingredients missing from `ingredients`.
    """

    ingredients: tuple[LabelIngredient, ...]
    is_partial: bool
    product_name: str | None
    brand: str | None
    unread_texts: tuple[str, ...] = ()
    """Text in or beside the list that was not understood."""
    other_text: str = ""
    """The remaining lines of the photo, such as directions and claims."""
    gaps: tuple[ListGap, ...] = ()


class LabelReader(Protocol):
    def read_label(self, photo: bytes) -> LabelReading:
        """Read an encoded photo. Raises `PhotoRejectedError` if it cannot be decoded."""
        ...
