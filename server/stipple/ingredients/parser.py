"""Parses an ingredient list as printed on a label or a web page."""

import re
from collections.abc import Iterable
from dataclasses import dataclass

from stipple.ingredients.names import split_printed_name

MAX_LIST_LENGTH = 20_000


class IngredientListTooLongError(ValueError):
    def __init__(self, length: int) -> None:
        super().__init__(f"text has {length:,} characters; the limit is {MAX_LIST_LENGTH:,}")


@dataclass(frozen=True)
class ParsedIngredient:
    printed_name: str
    name: str
    synonyms: tuple[str, ...] = ()
    percentage: float | None = None
    is_active: bool = False
    may_contain: bool = False


def parse_ingredient_list(text: str) -> list[ParsedIngredient]:
    if len(text) > MAX_LIST_LENGTH:
        raise IngredientListTooLongError(len(text))
    text = re.sub(r"(?is)^.*?ingredients\s*:", "", text)
    entries = [entry.strip(" .*") for entry in re.split(r"(?<!\d),|,(?!\d)|[;•\n]", text)]
    return [
        ParsedIngredient(entry, split_printed_name(entry)[0], split_printed_name(entry)[1:])
        for entry in entries
        if entry
    ]


def format_ingredient_list(ingredients: Iterable[ParsedIngredient]) -> str:
    return ", ".join(ingredient.printed_name for ingredient in ingredients)
