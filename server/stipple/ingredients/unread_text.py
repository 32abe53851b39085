"""Finds the notes, prose and claims that may name an ingredient but are not understood."""

import re
from functools import cache, lru_cache
from itertools import islice

from stipple.ingredients.brackets import find_bracket_spans, mask_brackets
from stipple.ingredients.cleaning import clean_text
from stipple.ingredients.lexicon import is_common_word, list_words, load_lexicon, load_words
from stipple.ingredients.names import split_printed_name
from stipple.ingredients.normalization import normalize_name
from stipple.ingredients.prose import has_prose_word
from stipple.ingredients.recognition import is_dangling_word, is_known_token, is_recognized_name
from stipple.ingredients.reference import find_reference_ingredient, resolve_names
from stipple.ingredients.reference_table import WATER, get_reference_ingredient
from stipple.ingredients.sources import find_sources
from stipple.ingredients.spelling import find_similar_ingredients
from stipple.ingredients.splitting import split_entries, split_sentences
from stipple.ingredients.translation import find_cognate, is_connector, translate_words

# A sentence with this many unfamiliar entries may be a list in another language.
MIN_UNREAD_ENTRY_COUNT = 3
# One such word can also be an English or a brand's word.
MIN_OTHER_LANGUAGE_WORD_COUNT = 2
# Shorter unfamiliar words are codes and abbreviations.
MIN_UNREAD_WORD_LENGTH = 3

_CARRIER_NOTE = re.compile(r"\b(?:in|with|contains?|from)\b", re.IGNORECASE)
_OTHER_SCRIPT = re.compile(r"(?![\x00-\u024f])[^\W\d]{2}")
# In normalized text, the word after one of these and its connectors names a substance.
_SUBSTANCE_CUE = re.compile(
    r"""\b(?: cont(?:ains?|aining|ient|iene|em) | enthalt | (?:traces?|tra[cz]+[aeo]s?)\ (?:of|d\w*)
        | spuren\ von | (?:enriched|infused|made|scented|preserved)\ with
        | (?:derived|made)\ from
        | (?:huile|extrait|beurre|aceite|extracto|manteca|olio|estratto|burro|oleo|extrato)s?
          (?=\ d[aeio]?\ )
    )\b""",
    re.VERBOSE,
)
_ENTRY_SEPARATOR = re.compile(r"( ?[,;•.:\n][,;•.\s]*| [-/] )")
_LIST_SEPARATOR = re.compile(r"[,;•]")
_SPACED_CLAIM = re.compile(r"(.+?) (?:free|frei|alternatives?)\b", re.IGNORECASE)
_SPACED_CLAIM_CUE = re.compile(r"fre[ei]|alternative", re.IGNORECASE)


def has_words(text: str) -> bool:
    return not load_words("conjunctions").issuperset(list_words(text))


@lru_cache(maxsize=8192)
def is_understood_name(printed_name: str) -> bool:
    """Return whether the name is recognized, and so are the words that are printed with it."""
    if get_reference_ingredient(printed_name):
        return True
    return (
        is_recognized_name(printed_name)
        and not _is_ambiguous_misspelling(printed_name)
        and not any(map(_has_unread_word, _list_informative_notes(printed_name)))
    )


def _is_ambiguous_misspelling(printed_name: str) -> bool:
    """Recognize "Calmine", which is corrected to Calamine but is as near to Carmine."""
    name, entry = split_printed_name(printed_name)[0], resolve_names(printed_name)[0]
    if find_reference_ingredient(printed_name):
        return False
    is_respelled = bool(entry.roles) or not load_lexicon().issuperset(list_words(name))
    return is_respelled and bool(find_similar_ingredients(name) - {entry})


def list_notes(printed_name: str) -> list[str]:
    """Return the bracketed texts that end an entry and are no names: "(in alcohol)"."""
    if "(" not in printed_name:
        return []
    name_length = len(mask_brackets(printed_name).rstrip("\x00 /."))
    notes = (
        printed_name[start + 1 : end - 1]
        for start, end in find_bracket_spans(printed_name)
        if start >= name_length or _CARRIER_NOTE.search(printed_name, start, end)
    )
    return [note for note in notes if not get_reference_ingredient(note)]


def _list_informative_notes(printed_name: str) -> list[str]:
    """Leave out what only translates water or a plant's name, which no other source can hide in."""
    first_name, *other_names = split_printed_name(printed_name)
    notes = list_notes(printed_name)
    if not (notes or other_names or "/" in first_name):
        return []
    main_name = resolve_names(printed_name)[0].inci_name
    if main_name == WATER or _is_plant_name(main_name):
        return list(filter(_CARRIER_NOTE.search, notes))
    return [*notes, *other_names, *([first_name] if other_names or "/" in first_name else [])]


def _is_plant_name(name: str) -> bool:
    words = list_words(name)
    is_binomial = len(words) > 2 and words[-1] in load_words("plant_forms", "plant_parts")
    return (is_binomial and "vegetable" not in words) or bool(find_sources(" ".join(words)))


def _has_unread_word(text: str) -> bool:
    if _OTHER_SCRIPT.search(text):
        return True
    words = " ".join(translate_words(text)).split()
    has_doubt = any(map(_is_unread_word, words)) or any(map(is_dangling_word, words[-1:]))
    return has_doubt and not is_recognized_name(text)


def _is_unread_word(word: str) -> bool:
    return not (
        len(word) < MIN_UNREAD_WORD_LENGTH
        or is_common_word(word)
        or is_connector(word)
        or is_known_token(word)
        or is_known_token(word.removesuffix("s"))
        or find_cognate(word)
    )


def is_unread_line(line: str) -> bool:
    """Return whether a line outside the list may name ingredients that no term could match."""
    return _is_other_language(line) or _names_unknown_substance(line) or _may_be_list(line)


def _is_other_language(line: str) -> bool:
    marker_words = load_words("other_languages").intersection(list_words(line))
    return len(marker_words) >= MIN_OTHER_LANGUAGE_WORD_COUNT or bool(_OTHER_SCRIPT.search(line))


def _names_unknown_substance(line: str) -> bool:
    """Recognize "Contains zyxwort" and "huile de zyxwort"."""
    for statement in _SUBSTANCE_CUE.split(normalize_name(line))[1:]:
        words = " ".join(translate_words(statement)).split()
        subjects = (word for word in words if not is_connector(word) and not _is_qualifier(word))
        if _is_unread_word(next(subjects, "")):
            return True
    return False


def _is_qualifier(word: str) -> bool:
    return len(word) < MIN_UNREAD_WORD_LENGTH or word in _load_qualifiers()


@cache
def _load_qualifiers() -> frozenset[str]:
    return load_words("descriptors", "plant_forms")


def _may_be_list(line: str) -> bool:
    return any(
        len(list(islice(filter(_is_unfamiliar, entries), MIN_UNREAD_ENTRY_COUNT)))
        == MIN_UNREAD_ENTRY_COUNT
        for entries in map(split_entries, split_sentences(line))
    )


def _is_unfamiliar(entry: str) -> bool:
    return has_words(entry) and not has_prose_word(entry) and not is_recognized_name(entry)


def list_ambiguous_claims(text: str) -> list[str]:
    """Return the claims that may be a list's entry and the start of a caption: "…, Parfum Free"."""
    if not _SPACED_CLAIM_CUE.search(text):
        return []
    pieces = ["", "", "", "", *_ENTRY_SEPARATOR.split(clean_text(text))]
    claims = []
    for index in range(4, len(pieces), 2):
        earlier_separator, previous_entry, separator, entry = pieces[index - 3 : index + 1]
        claim = _SPACED_CLAIM.match(entry)
        continues_list = _LIST_SEPARATOR.search(separator) or separator == earlier_separator
        if claim and continues_list and _is_name(claim[1]) and _is_name(previous_entry):
            claims.append(claim[0])
    return claims


def _is_name(text: str) -> bool:
    """A family's word alone, such as "Paraben", is printed only in claims."""
    return bool(find_reference_ingredient(text)) or (" " in text and is_recognized_name(text))
