"""Translates French, German, Spanish, Italian and Portuguese ingredient names into English."""

import re
from functools import cache, lru_cache

from stipple.ingredients.data_files import read_toml_file
from stipple.ingredients.lexicon import is_lexicon_word, is_plausible_word, load_lexicon, load_words
from stipple.ingredients.normalization import (
    collect_phrase_words,
    make_lookup_key,
    match_longest_phrases,
    normalize_name,
)
from stipple.ingredients.reference_table import ReferenceIngredient, load_reference

MAX_NAME_WORD_COUNT = 12
MAX_COMPOUND_LENGTH = 40
MIN_COMPOUND_PART_LENGTH = 4
MIN_COGNATE_KEY_LENGTH = 5

# Applied in order, these give one spelling to a chemical word in all six languages.
_COGNATE_SPELLINGS = {
    "ph": "f",
    "h": "",
    "y": "i",
    "qu": "c",
    "k": "c",
    "cu": "c",
    "z": "c",
    "x": "s",
    "ct": "t",
    "solf": "sulf",
    "estear": "stear",
}
_DOUBLE_LETTER = re.compile(r"(?<=([a-z]))\1")
_COGNATE_ENDING = re.compile(r"(?<=\w{3})(?:ic(?:[eos]|os)?|ium|io|[aeo]s?)\b")
# In a German compound, these join any chemical word: "Natriumbenzoat", "Glykolsäure".
_CHEMICAL_AFFIXES = ("natrium", "kalium", "saure", "alkohol")
# The uninflected form comes last, so that it prevails.
_INFLECTIONS = ("e", "es", "en", "n", "s", "")


@cache
def _load_dictionary() -> dict[str, str]:
    words = read_toml_file("translations.toml")["words"]
    return {word: english for english, foreign_words in words.items() for word in foreign_words}


@cache
def _load_connectors() -> frozenset[str]:
    return frozenset(read_toml_file("translations.toml")["connectors"])


def is_connector(word: str) -> bool:
    return word in _load_connectors()


@cache
def _load_phrase_words() -> frozenset[str]:
    return collect_phrase_words(_load_dictionary())


@cache
def _load_inflected_dictionary() -> dict[str, str]:
    entries = _load_dictionary().items()
    return {word + ending: english for ending in _INFLECTIONS for word, english in entries}


def translate_phrase(phrase: str) -> str | None:
    return _load_inflected_dictionary().get(phrase)


@lru_cache(maxsize=1024)
def _list_endings(last_letters: str) -> tuple[str, ...]:
    """Return the words that can end a compound and end with `last_letters`."""
    words = (*_load_dictionary(), *load_words("plant_forms"), *_CHEMICAL_AFFIXES)
    return tuple(word for word in words if word.endswith(last_letters))


@lru_cache(maxsize=16_384)
def _translate_compound(word: str) -> str | None:
    """Return "sunflower kernel oil" for "sonnenblumenkernol", or None for no known compound."""
    # Without its umlaut, "Mandelöl" looks like the name of an alcohol.
    is_chemical = word in load_lexicon() or (is_plausible_word(word) and not word.endswith("ol"))
    if len(word) > MAX_COMPOUND_LENGTH or is_chemical:
        return None
    if not word.startswith(_CHEMICAL_AFFIXES) and not word.endswith(_list_endings(word[-2:])):
        return None
    dictionary, lexicon, plant_forms = _load_dictionary(), load_lexicon(), load_words("plant_forms")
    for index in range(MIN_COMPOUND_PART_LENGTH, len(word) - 1):
        head, tail = word[:index], word[index:]
        if head in _CHEMICAL_AFFIXES or tail in _CHEMICAL_AFFIXES:
            return f"{dictionary.get(head, head)} {dictionary.get(tail, tail)}"
        if tail in dictionary or tail in plant_forms:
            is_english = head in lexicon and tail in dictionary and not is_plausible_word(word)
            if english := translate_phrase(head) or (
                head if is_english else _translate_compound(head)
            ):
                return f"{english} {dictionary.get(tail, tail)}"
    return None


def translate_words(text: str) -> list[str]:
    """Return the phrases of `text` in printed order, in English where the dictionary has them."""
    phrases = match_longest_phrases(
        normalize_name(text).split(), translate_phrase, _load_phrase_words()
    )
    return [english or _translate_compound(phrase) or phrase for phrase, english in phrases]


@lru_cache(maxsize=8192)
def _list_name_parts(name: str) -> list[str]:
    """Return the translated phrases of `name`, or nothing if it cannot be a foreign name."""
    words = normalize_name(name).split()
    # Latin is not translated: the "uva" of "Arctostaphylos Uva Ursi Leaf Extract" is no grape.
    if not 0 < len(words) <= MAX_NAME_WORD_COUNT or words[-1] in load_words("plant_forms"):
        return []
    *parts, last_part = translate_words(name)
    # A single word, such as French "linalol", easily looks like a regular English derivation.
    is_english_word = is_plausible_word if parts else is_lexicon_word
    if [*parts, last_part] == words and all(map(is_english_word, filter(str.isalpha, words))):
        return []
    return [*(part for part in parts if part not in _load_connectors()), last_part]


def translate_name(name: str) -> str | None:
    """Return `name` in English word order, or None if the dictionary has none of its words."""
    parts = _list_name_parts(name)
    if set(" ".join(parts).split()) <= set(normalize_name(name).split()):
        return None
    is_head_first = parts[0].split()[-1] in {*load_words("plant_forms"), "acid", "alcohol"}
    return " ".join(reversed(parts) if is_head_first else parts)


def find_cognate(name: str) -> ReferenceIngredient | None:
    """Return the reference entry that a foreign `name` means: "ácido cítrico" is Citric Acid."""
    parts = _list_name_parts(name)
    plain_parts = [part for part in parts if part not in load_words("descriptors")]
    for selected_parts in (parts, plain_parts) if plain_parts != parts else (parts,):
        keys = list(map(_make_cognate_key, selected_parts))
        for ordered_keys in (keys, keys[::-1], keys[-1:] + keys[:-1]):
            if entry := _index_cognates().get("".join(ordered_keys)):
                return entry
    return None


@lru_cache(maxsize=8192)
def _make_cognate_key(normalized_name: str) -> str:
    for spelling, replacement in _COGNATE_SPELLINGS.items():
        normalized_name = normalized_name.replace(spelling, replacement)
    return _COGNATE_ENDING.sub("", _DOUBLE_LETTER.sub("", normalized_name)).replace(" ", "")


@cache
def _index_cognates() -> dict[str, ReferenceIngredient]:
    """Leave out the keys that two ingredients share."""
    entries_by_key: dict[str, set[ReferenceIngredient]] = {}
    for entry in load_reference():
        for name in entry.names:
            for spelling in (normalize_name(name), make_lookup_key(name)):
                entries_by_key.setdefault(_make_cognate_key(spelling), set()).add(entry)
    return {
        key: entries.pop()
        for key, entries in entries_by_key.items()
        if len(entries) == 1 and len(key) >= MIN_COGNATE_KEY_LENGTH
    }


@lru_cache(maxsize=8192)
def is_foreign_name(name: str) -> bool:
    """Return whether `name` has another script, an accent, or a word of the dictionary."""
    has_connector = not _load_connectors().isdisjoint(normalize_name(name).split()[1:-1])
    has_other_letter = any(char.isalpha() and not char.isascii() for char in name)
    return has_other_letter or has_connector or translate_name(name) is not None
