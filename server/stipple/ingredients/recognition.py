"""Decides whether an entry is understood well enough to say that it matches no avoid term.

The reference holds the common INCI names only. Another name counts as recognized if it is built
like one, because the family patterns and sources then apply to it.
"""

import re
from functools import cache, lru_cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from stipple.ingredients.families import find_family_ids
from stipple.ingredients.lexicon import (
    is_plausible_word,
    list_words,
    load_lexicon,
    load_prose_words,
    load_words,
    remove_descriptors,
)
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.reference import find_reference_ingredient, resolve_names
from stipple.ingredients.reference_table import load_reference
from stipple.ingredients.sources import find_sources, has_derivative_source, load_source_words
from stipple.ingredients.spelling import find_similar_ingredients, resembles_lexicon_word
from stipple.ingredients.translation import translate_name

# A longer entry is a run of names whose separators are lost.
MAX_NAME_WORD_COUNT = 14
COMPONENT_WORD_COUNT = 3
LETTER_COUNT_PER_ERROR = 4
MIN_LENGTH_FOR_TWO_ERRORS = 9

# These join an ingredient to its origin: "Fragrance from essential oils".
_LINKING_WORDS = frozenset(("from", "of", "origin"))
# Like a plant's part or form, these follow the name of a species.
_ISOLATES = frozenset(("exosomes", "lysate", "polysaccharide", "vesicles"))
_GLYCOL_WORDS = frozenset(("butylene", "dipropylene", "hexylene", "pentylene", "propylene"))
_CHEMICAL_WORD = re.compile(r"[a-z]{4,}(?:yl|ates?|ides?|ium|ol|ic|eth|[aeio]ne|ose|oxy|mido|mer)")
_LATIN_WORD = re.compile(r"[a-z]{2,}(?:[aeiox]|um|[aeinouy]s|on|[eo]r)")
_GENUS = re.compile(r"[a-z]{3,}(?:a|um|[aeiu]s|on|er|[ei]x)")
_SUBSTANCE_WORD = re.compile(r"[a-z]{3,}(?:ol|al|[ai]n|[aeio]ne|[ao]se|ide)s?")
_EXTRACTION_METHOD = re.compile(r"\b(?:co2|supercritical)\b", re.IGNORECASE)
_MALFORMED_COLOR_INDEX = re.compile(r"\bci\b(?! [1-7]\d{4}\b)")


@lru_cache(maxsize=8192)
def is_recognized_name(printed_name: str) -> bool:
    names = split_printed_name(printed_name)
    entries = resolve_names(printed_name)[: len(names)]
    if any(entry.roles for entry in entries):
        return True
    if _MALFORMED_COLOR_INDEX.search(normalize_name(printed_name)) or _is_run_on_polymer(names[0]):
        return False
    translated_name = translate_name(names[0])
    if translated_name and _is_known_wording(translated_name):
        return True
    corrected_name = entries[0].inci_name
    if not (_is_known_wording(corrected_name) or _is_well_formed(corrected_name)):
        return False
    has_only_lexicon_words = load_lexicon().issuperset(list_words(corrected_name))
    return has_only_lexicon_words or not find_similar_ingredients(corrected_name)


def _is_run_on_polymer(name: str) -> bool:
    """A polymer's name is never split, so it hides a name before it that lost its separator."""
    if "polymer" not in name.lower():
        return False
    words = name.split("/")[0].split()
    prefixes = (" ".join(words[:end]) for end in range(1, len(words)))
    return any(
        find_reference_ingredient(prefix) and not find_family_ids(prefix) <= find_family_ids(name)
        for prefix in prefixes
    )


def _list_tokens(name: str) -> list[str]:
    words = remove_descriptors(_EXTRACTION_METHOD.sub("", name)).split()
    return [word for word in words if word not in _LINKING_WORDS]


def is_known_token(token: str) -> bool:
    return (
        token.isdigit()
        or (len(token) == 1 and token.isascii())
        or token in load_lexicon()
        or (is_plausible_word(token) and token not in load_prose_words())
        or token in load_source_words()
        or _is_generic_word(token)
        or (bool(_CHEMICAL_WORD.fullmatch(token)) and has_derivative_source(token))
    )


def _is_generic_word(word: str) -> bool:
    generic_words = load_words("plant_parts", "plant_forms")
    return word in generic_words or word.removesuffix("s") in generic_words


def is_dangling_word(word: str) -> bool:
    """Return whether `word` cannot end a name: "lauryl", or the "propylene" of a glycol."""
    return word.endswith("yl") or word in _GLYCOL_WORDS


def _is_too_long(name: str, words: list[str]) -> bool:
    """Each slash allows for one more component, as in a ferment of several plants."""
    return len(words) > MAX_NAME_WORD_COUNT + COMPONENT_WORD_COUNT * name.count("/")


def _is_known_wording(name: str) -> bool:
    """Accept known words, unless they name nothing ("Seed Oil") or stop early ("Sodium Lauryl")."""
    tokens = _list_tokens(name)
    words = [token for token in tokens if len(token) > 1 and token.isalpha()]
    if _is_too_long(name, words) or all(map(_is_generic_word, words)):
        return False
    if not all(map(is_known_token, tokens)) or is_dangling_word(tokens[-1]):
        return False
    return len(tokens) > 1 or bool(
        _SUBSTANCE_WORD.fullmatch(tokens[0]) or find_sources(tokens[0]) or find_family_ids(name)
    )


def _is_well_formed(name: str) -> bool:
    """Accept unfamiliar words in a Latin or chemical name, unless they may be misspellings."""
    tokens = _list_tokens(name)
    unfamiliar_words = [token for token in tokens if not is_known_token(token)]
    if not 0 < len(unfamiliar_words) < len(tokens) or _is_too_long(name, tokens):
        return False
    is_botanical = len(tokens) > 2 and (_is_generic_word(tokens[-1]) or tokens[-1] in _ISOLATES)
    if is_botanical and tokens[1] in unfamiliar_words:
        if _resembles_known_epithet(tokens[0], tokens[1]):
            return False
        if _is_species(tokens[0], tokens[1]):
            unfamiliar_words.remove(tokens[1])
    return not is_dangling_word(tokens[-1]) and all(
        (_CHEMICAL_WORD.fullmatch(word) or (is_botanical and _LATIN_WORD.fullmatch(word)))
        and word not in load_prose_words()
        and not _may_be_misspelled(word)
        for word in unfamiliar_words
    )


def _is_species(genus: str, epithet: str) -> bool:
    """Epithets are many and alike, so one is doubtful only if it resembles a source's name."""
    return (
        bool(_GENUS.fullmatch(genus))
        and epithet.isascii()
        and epithet not in load_prose_words()
        and not _resembles_source_word(epithet)
    )


def _resembles_known_epithet(genus: str, epithet: str) -> bool:
    return any(
        OSA.distance(epithet, other) <= len(other) // LETTER_COUNT_PER_ERROR
        for other in _index_epithets().get(genus, ())
    )


@cache
def _index_epithets() -> dict[str, set[str]]:
    """Return the second words of the reference names by their first word."""
    epithets_by_genus: dict[str, set[str]] = {}
    for genus, *words in (list_words(entry.inci_name) or [""] for entry in load_reference()):
        epithets_by_genus.setdefault(genus, set()).update(words[:1])
    return epithets_by_genus


def _may_be_misspelled(word: str) -> bool:
    is_near_lexicon = resembles_lexicon_word(word) or word[1:] in _load_lexicon_tails()
    return is_near_lexicon or _resembles_source_word(word)


def _resembles_source_word(word: str) -> bool:
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_ERRORS else 1
    return bool(
        process.extractOne(
            word, load_source_words(), scorer=OSA.distance, score_cutoff=max_distance
        )
    )


@cache
def _load_lexicon_tails() -> frozenset[str]:
    """Return what follows a wrong or an extra initial, which spelling correction leaves alone."""
    return load_lexicon().union(word[1:] for word in load_lexicon())
