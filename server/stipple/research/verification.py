"""Checks a product that the language model extracted against the page that it cites."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from itertools import chain

from stipple.ingredients.normalization import make_lookup_key
from stipple.ingredients.parser import MAX_LIST_LENGTH, ParsedIngredient, parse_ingredient_list
from stipple.ingredients.prose import resembles_ingredient
from stipple.research.extraction import ExtractedProduct
from stipple.research.pages import WebPage, collapse_whitespace
from stipple.research.printed_lists import MIN_INGREDIENT_SHARE, find_printed_lists
from stipple.research.product_names import MAX_NAME_LENGTH, format_full_name, split_words

# The share of the model's ingredients that a printed list must hold. It allows for copying errors.
MIN_CONFIRMED_SHARE = 0.8


@dataclass(frozen=True)
class VerifiedProduct:
    name: str
    brand: str | None
    ingredients: tuple[ParsedIngredient, ...]
    """Parsed from `page`, so the model can neither add nor omit one."""
    page: WebPage

    @property
    def full_name(self) -> str:
        return format_full_name(self.name, self.brand)


def collect_lookup_keys(ingredients: Iterable[ParsedIngredient]) -> frozenset[str]:
    return frozenset(make_lookup_key(ingredient.name) for ingredient in ingredients)


def is_ingredient_list(entries: Sequence[ParsedIngredient]) -> bool:
    ingredient_count = sum(resembles_ingredient(entry.printed_name) for entry in entries)
    return ingredient_count >= MIN_INGREDIENT_SHARE * len(entries)


def find_cited_list(claimed_names: Sequence[str], page: WebPage) -> list[ParsedIngredient]:
    """Return the list of `page` that holds `claimed_names`, or an empty list.

    Of two that hold equally many, the longer wins: "key ingredients" is not the full list.
    """
    claimed_text = ", ".join(claimed_names)[:MAX_LIST_LENGTH]
    claimed_keys = collect_lookup_keys(parse_ingredient_list(claimed_text))

    def count_confirmed(entries: list[ParsedIngredient]) -> int:
        return len(claimed_keys & collect_lookup_keys(entries))

    printed_lists = list(map(parse_ingredient_list, find_printed_lists(page.text, claimed_keys)))
    main_list = max(
        filter(is_ingredient_list, printed_lists),
        key=lambda entries: (count_confirmed(entries), len(entries)),
        default=[],
    )
    # A drug facts panel prints directions between its active ingredients and the others.
    missing_keys = claimed_keys - collect_lookup_keys(main_list)
    separate_actives = {
        key: entry
        for entry in chain.from_iterable(printed_lists)
        if entry.is_active and (key := make_lookup_key(entry.name)) in missing_keys
    }
    cited_list = [*separate_actives.values(), *main_list]
    is_confirmed = count_confirmed(cited_list) >= MIN_CONFIRMED_SHARE * len(claimed_keys) > 0
    return cited_list if is_confirmed else []


def verify_product(extracted: ExtractedProduct, pages: Sequence[WebPage]) -> VerifiedProduct | None:
    """Return None unless the cited page exists, names the product and prints its ingredients."""
    if extracted.page_index not in range(len(pages)):
        return None
    page = pages[extracted.page_index]
    name = collapse_whitespace(extracted.name)
    brand = collapse_whitespace(extracted.brand or "") or None
    full_name = format_full_name(name, brand)
    if not split_words(name) or len(full_name) > MAX_NAME_LENGTH:
        return None
    if not split_words(full_name) <= split_words(f"{page.title} {page.text}"):
        return None
    ingredients = find_cited_list(extracted.ingredients, page)
    return VerifiedProduct(name, brand, tuple(ingredients), page) if ingredients else None
