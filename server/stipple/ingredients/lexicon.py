"""The words that ingredient names are made of."""

import re
from functools import cache

from stipple.ingredients.data_files import read_data_file, read_toml_file
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import load_reference

MIN_STEM_LENGTH = 3

_AFFIXES: dict[str, list[str]] = read_toml_file("affixes.toml")
_CHEMICAL_PREFIXES = _AFFIXES["chemical_prefixes"]
_CHEMICAL_SUFFIXES = _AFFIXES["chemical_suffixes"]
_LATIN_SUFFIXES = _AFFIXES["latin_suffixes"]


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


@cache
def _compile_derived_word_pattern() -> re.Pattern[str]:
    lexicon = load_lexicon()
    chemical_stems = _list_stems(lexicon, _CHEMICAL_SUFFIXES)
    radicals = sorted(word for word in lexicon if word.endswith(("yl", "oxy", "amido", "amino")))
    return re.compile(
        rf"(?:{'|'.join((*_CHEMICAL_PREFIXES, *radicals))}){{0,4}}"
        rf"(?:(?:{'|'.join(chemical_stems)})(?:{'|'.join(_CHEMICAL_SUFFIXES)})"
        rf"|{'|'.join(sorted(word for word in lexicon if len(word) >= MIN_STEM_LENGTH))})"
        rf"|(?:{'|'.join(_list_stems(lexicon, _LATIN_SUFFIXES))})(?:{'|'.join(_LATIN_SUFFIXES)})"
    )


def _list_stems(words: frozenset[str], suffixes: list[str]) -> list[str]:
    stems = {word[: -len(suffix)] for word in words for suffix in suffixes if word.endswith(suffix)}
    return sorted(stem for stem in stems if len(stem) >= MIN_STEM_LENGTH)


def is_plausible_word(word: str) -> bool:
    """Return whether a normalized `word` is in the lexicon or is a regular derivation from it.

    The lexicon lacks "diisolauroyl", but it has "lauryl", so the word may well be spelled right.
    """
    return word in load_lexicon() or _compile_derived_word_pattern().fullmatch(word) is not None
