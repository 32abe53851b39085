"""The words that ingredient names are made of."""

import re
from functools import cache

from stipple.ingredients.data_files import read_data_file
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import load_reference


@cache
def load_lexicon() -> frozenset[str]:
    """Return the normalized words of all reference names and of `data/words.txt`."""
    names = " ".join(name for ingredient in load_reference() for name in ingredient.names)
    words = normalize_name(f"{names} {read_data_file('words.txt')}").split()
    return frozenset(word for word in words if word.isalpha())


def is_lexicon_word(word: str) -> bool:
    return normalize_name(word) in load_lexicon()


def list_words(text: str) -> list[str]:
    """Return the normalized words of `text` that have at least two letters."""
    return re.findall(r"[^\d ]{2,}", normalize_name(text))
