"""The words that ingredient names are made of."""

import re
from functools import cache, lru_cache
from typing import Literal

from stipple.ingredients.data_files import read_data_file, read_toml_file
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference_table import load_reference

MIN_STEM_LENGTH = 3
MIN_PREFIX_LENGTH = 2
MAX_WORD_LENGTH = 80

_INFLECTION = re.compile(r"(?:ed|ers?|es|est|ing|ly|ness)$")

WordClass = Literal[
    "claim_words",
    "conjunctions",
    "contrasts",
    "descriptors",
    "fillers",
    "other_languages",
    "plant_forms",
    "plant_parts",
    "product_qualifiers",
    "product_types",
    "staples",
    "substance_classes",
]


@cache
def load_words(*word_classes: WordClass) -> frozenset[str]:
    """Return the words of `word_classes`, which `data/word_classes.toml` describes."""
    words_by_class = read_toml_file("word_classes.toml")
    return frozenset(word for name in word_classes for word in words_by_class[name].split())


@cache
def load_prose_words() -> frozenset[str]:
    """Return the words that mark directions, footnotes, addresses, titles and a shop's captions."""
    title_words = load_words("product_types") - load_lexicon()
    return title_words.union(read_data_file("prose_words.txt").split())


@cache
def _load_common_words() -> frozenset[str]:
    words = load_words("claim_words", "descriptors", "fillers", "product_qualifiers")
    return words.union(load_prose_words(), read_data_file("common_words.txt").split())


def is_common_word(word: str) -> bool:
    """Return whether a normalized `word` is ordinary prose, in any regular inflection."""
    stem = _INFLECTION.sub("", word)
    return not _load_common_words().isdisjoint((word, word.removesuffix("s"), stem, f"{stem}e"))


@cache
def _compile_idioms() -> re.Pattern[str]:
    return re.compile(rf"\b(?:{'|'.join(read_toml_file('word_classes.toml')['idioms'])})\b")


def remove_idioms(normalized_text: str) -> str:
    """Remove the phrases in which a substance's name means something else: "pea sized"."""
    return " ".join(_compile_idioms().sub("", normalized_text).split())


@cache
def load_homonyms() -> dict[str, str]:
    """Return, for a substance's name, the pattern of the longer names that mean something else."""
    return dict(read_toml_file("word_classes.toml")["homonyms"])


def is_homonym(word: str, normalized_text: str) -> bool:
    """Return whether `normalized_text` has `word` only in another meaning: "glycine soja"."""
    pattern = load_homonyms().get(word)
    if pattern is None:
        return False
    other_text, match_count = re.subn(pattern, " ", normalized_text)
    return match_count > 0 and word not in other_text.split()


def remove_descriptors(name: str) -> str:
    """Normalize `name`, and reduce "Organic Virgin Argan Oil" to "argan oil"."""
    words = normalize_name(name).split()
    return " ".join(word for word in words if word not in load_words("descriptors"))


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
    return [word for word in normalize_name(text).split() if len(word) > 1 and not word.isdigit()]


@cache
def _load_affixes() -> dict[str, list[str]]:
    return read_toml_file("affixes.toml")


@cache
def _index_prefixes() -> dict[str, list[str]]:
    """Return the prefixes by their first letters."""
    radicals = (word for word in load_lexicon() if word.endswith(("yl", "oxy", "amido", "amino")))
    prefixes_by_start: dict[str, list[str]] = {}
    for prefix in {*_load_affixes()["chemical_prefixes"], *radicals}:
        prefixes_by_start.setdefault(prefix[:MIN_PREFIX_LENGTH], []).append(prefix)
    return prefixes_by_start


@cache
def _load_inflected_words() -> frozenset[str]:
    """Return the lexicon's words, also with each other suffix of the same kind."""
    words = {word for word in load_lexicon() if len(word) >= MIN_STEM_LENGTH}
    for suffixes in (_load_affixes()["chemical_suffixes"], _load_affixes()["latin_suffixes"]):
        stems = {
            word.removesuffix(suffix)
            for word in load_lexicon()
            for suffix in suffixes
            if word.endswith(suffix) and len(word) - len(suffix) >= MIN_STEM_LENGTH
        }
        words |= {stem + suffix for stem in stems for suffix in suffixes}
    return frozenset(words)


@lru_cache(maxsize=16_384)
def _is_derived_word(word: str) -> bool:
    prefixes = _index_prefixes().get(word[:MIN_PREFIX_LENGTH], ())
    return word in _load_inflected_words() or any(
        word.startswith(prefix) and _is_derived_word(word.removeprefix(prefix))
        for prefix in prefixes
    )


def is_plausible_word(word: str) -> bool:
    """Return whether a normalized `word` is in the lexicon or is a regular derivation from it.

    The lexicon lacks "diisolauroyl", but it has "lauryl", so the word may well be spelled right.
    """
    return word in load_lexicon() or (len(word) <= MAX_WORD_LENGTH and _is_derived_word(word))
