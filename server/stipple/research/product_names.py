"""Compares product names, ignoring case, accents and punctuation."""

from stipple.ingredients.normalization import normalize_name

MAX_NAME_LENGTH = 200


def split_words(text: str) -> frozenset[str]:
    return frozenset(normalize_name(text).split())


def contains_phrase(text: str, phrase: str) -> bool:
    return f" {normalize_name(phrase)} " in f" {normalize_name(text)} "


def format_full_name(name: str, brand: str | None) -> str:
    """Prefix `name` with `brand`, unless it already includes it."""
    return f"{brand} {name}" if brand and not contains_phrase(name, brand) else name
