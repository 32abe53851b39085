"""Decides which of the found products a typed name means."""

from collections.abc import Sequence

from rapidfuzz import fuzz

from stipple.products.types import FoundProduct
from stipple.research.product_names import split_words

MAX_CANDIDATES = 5
# Accepts "moisturiser" for "moisturizer", and one typing error in a word of seven letters.
MIN_WORD_SIMILARITY = 85
MIN_CANDIDATE_QUERY_COVERAGE = 0.5
MIN_MATCH_NAME_COVERAGE = 0.6


def compute_coverage(text: str, other_text: str) -> float:
    """Return the share of the words of `text` that `other_text` also has."""
    words, other_words = split_words(text), split_words(other_text)
    shared_word_count = sum(
        any(fuzz.ratio(word, other_word) >= MIN_WORD_SIMILARITY for other_word in other_words)
        for word in words
    )
    return shared_word_count / len(words) if words else 0


def select_match(query: str, products: Sequence[FoundProduct]) -> FoundProduct | None:
    """Return the product that `query` names in full, or the only one that it names mostly.

    `query` must include the brand, because many brands sell a "Daily Moisturizer".
    """
    matches = [
        product
        for product in products
        if compute_coverage(query, product.full_name) == 1
        and (product.brand is None or compute_coverage(product.brand, query) > 0)
    ]
    min_name_coverage = MIN_MATCH_NAME_COVERAGE if len(matches) == 1 else 1
    return next(
        (item for item in matches if compute_coverage(item.full_name, query) >= min_name_coverage),
        None,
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
