"""Decides which of the found products a typed name means."""

from collections.abc import Sequence

from stipple.products.types import FoundProduct
from stipple.research.product_names import find_missing_words, split_words

MAX_CANDIDATES = 5
MIN_CANDIDATE_QUERY_COVERAGE = 0.5
# Any other word that the query lacks may mark a variant with its own formula: "Fragrance Free".
OPTIONAL_NAME_WORDS = frozenset(("face", "facial", "skin", "tube", "jar", "pump", "bottle"))


def compute_coverage(text: str, other_text: str) -> float:
    """Return the fraction of the words of `text` that `other_text` also has."""
    words = split_words(text)
    return 1 - len(find_missing_words(words, split_words(other_text))) / len(words) if words else 0


def select_match(query: str, products: Sequence[FoundProduct]) -> FoundProduct | None:
    """Return the product that `query` names, with no word more or less."""
    matches = (product for product in products if is_match(query, product))
    return min(matches, key=lambda product: len(split_words(product.full_name)), default=None)


def is_match(query: str, product: FoundProduct) -> bool:
    """`query` must include the brand, because many brands sell a "Daily Moisturizer"."""
    name_words = split_words(product.name) - split_words(product.brand or "") - OPTIONAL_NAME_WORDS
    return (
        compute_coverage(query, product.full_name) == 1
        and not find_missing_words(name_words, split_words(query))
        and (product.brand is None or compute_coverage(product.brand, query) > 0)
    )


def list_candidates(query: str, products: Sequence[FoundProduct]) -> list[FoundProduct]:
    """Return the products that `query` may mean, closest first."""

    def compute_query_coverage(product: FoundProduct) -> float:
        return compute_coverage(query, product.full_name)

    ranked_products = sorted(products, key=compute_query_coverage, reverse=True)
    return [
        product
        for product in ranked_products[:MAX_CANDIDATES]
        if compute_query_coverage(product) >= MIN_CANDIDATE_QUERY_COVERAGE
    ]
