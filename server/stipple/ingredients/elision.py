"""Restores the words that several names share and print once: "Sodium Lauryl/Laureth Sulfate"."""

import re
from collections.abc import Sequence
from itertools import product

from stipple.ingredients.brackets import find_bracket_spans, remove_bracketed_text
from stipple.ingredients.normalization import make_lookup_key, normalize_name, singularize_name
from stipple.ingredients.reference_table import get_reference_ingredient

MAX_PART_COUNT = 6
# The shortest shared ending inside a word: the "paraben" of "Methyl/Propylparaben".
MIN_SUFFIX_LENGTH = 6

# Names that share their first word and differ in a code: "Vitamins A, C and E", "Yellow 5 & 6".
_CODE_SEPARATOR = r"(?:,? (?:and|et|und|y) | ?[,/&+] ?)"
_CODE_END = r"(?=$|[;)/\n]|,(?! ?\d-)|\.(?!\w)| (?:and|et|und|y|\+) | & (?!C \w))"
_CODED_NAMES = [
    re.compile(rf"\b({head}){first}((?:{_CODE_SEPARATOR}{code})+){end}", re.IGNORECASE)
    for head, first, code, end in (
        (
            "vitamin",
            r"[ae]?s? [A-EK]\d{0,2}",
            r"(?:[ACDEK]|B\d{0,2})",
            rf"(?:{_CODE_END}|(?-i:(?<![a-z])(?= [a-z])))",
        ),
        ("red|yellow|blue|green", r" (?:no\.? ?|#)?\d\d?", r"\d\d?", rf"(?:{_CODE_END}|(?= lake))"),
        ("CI", r" \d{5}(?= ?/)", r"\d{5}", _CODE_END),
        ("polysorbate|benzophenone|quaternium", r"s?[ -]\d\d?", r"\d\d?", _CODE_END),
    )
]

_RADICAL = re.compile(r"[a-z]+(?:yl|ylene|eth)\b", re.IGNORECASE)
_PART = r"[\w-]+(?: [\w-]+){0,2}"
_CONJUNCTION = re.compile(r",? (?:and/or|and|or|&|\+|et|und) ", re.IGNORECASE)
_ENUMERATION = re.compile(
    rf"(?:^|(?<=[,;:•] )|(?<=,))(?:{_PART}, ){{0,4}}{_PART}{_CONJUNCTION.pattern}{_PART}"
    r"(?= ?[,;.•*]|$)",
    re.IGNORECASE | re.MULTILINE,
)
_PART_SEPARATOR = re.compile(rf"({_CONJUNCTION.pattern}|, )", re.IGNORECASE)
# In these names a slash joins the components of one substance.
_COMPOUND_NAME = re.compile(r"polymer|ferment", re.IGNORECASE)


def expand_elided_names(text: str) -> str:
    """Rewrite "Vitamin C & E" and "Methyl- and Propylparaben" as whole names."""
    for pattern in _CODED_NAMES:
        text = pattern.sub(_repeat_first_word, text)
    return _ENUMERATION.sub(_complete_enumeration, text) if _CONJUNCTION.search(text) else text


def list_elided_names(name: str) -> list[str]:
    """Return the reference names that a `name` with slashes or brackets is short for."""
    spellings = [remove_bracketed_text(name)]
    # "Sodium (Lauryl/Laureth) Sulfate" and "Sodium Lauryl (Laureth) Sulfate"
    if any(_RADICAL.match(name, start + 1) for start, _ in find_bracket_spans(name)):
        spellings += (name.replace("(", opening).replace(")", "") for opening in ("", "/"))
    return [item for spelling in spellings for item in _complete_slashed_name(spelling)]


def _complete_slashed_name(name: str) -> list[str]:
    parts = name.split("/")
    if not 1 < len(parts) <= MAX_PART_COUNT:
        return []
    if _COMPOUND_NAME.search(name) or get_reference_ingredient(name):
        return []
    return list(filter(None, (_complete_part(parts, index) for index in range(len(parts)))))


def _repeat_first_word(match: re.Match[str]) -> str:
    first_word, codes = match.groups()
    names = re.sub(_CODE_SEPARATOR, f", {first_word} ", codes, flags=re.IGNORECASE)
    return match[0].removesuffix(codes) + names


def _complete_enumeration(match: re.Match[str]) -> str:
    pieces = _PART_SEPARATOR.split(match[0])
    parts = pieces[::2]
    pieces[::2] = (_complete_part(parts, index) or part for index, part in enumerate(parts))
    return "".join(pieces)


def _complete_part(parts: Sequence[str], index: int) -> str | None:
    """Add the start of an earlier part, or the end of the last one, to make a reference name."""
    key = make_lookup_key(parts[index])
    if not key or get_reference_ingredient(key):
        return None
    prefixes = [prefix for part in reversed(parts[:index]) for prefix in _list_prefixes(part)]
    suffixes = _list_suffixes(parts[-1]) if index < len(parts) - 1 else []
    has_shared_word = " " in parts[-1].strip()
    # A label often leaves out the sodium of a salt: "Lauryl/Laureth Sulfate".
    prefixes += ["", "sodium"] if _RADICAL.match(parts[index].strip()) else [""]
    forms = (key, key.removesuffix("s")) if has_shared_word and not suffixes else (key,)
    keys = map("".join, product(prefixes, forms, (*suffixes, "")))
    return next(filter(None, map(_find_reference_name, keys)), None)


def _find_reference_name(lookup_key: str) -> str | None:
    reference = get_reference_ingredient(lookup_key)
    names = reference.names if reference else ()
    return next((name for name in names if make_lookup_key(name) == lookup_key), None)


def _list_prefixes(part: str) -> list[str]:
    words = normalize_name(part).split()
    return ["".join(words[:end]) for end in range(len(words) - 1, 0, -1)]


def _list_suffixes(part: str) -> list[str]:
    words = singularize_name(part).split()
    if len(words) == 1:
        return [words[0][start:] for start in range(1, len(words[0]) - MIN_SUFFIX_LENGTH + 1)]
    return ["".join(words[start:]) for start in range(1, len(words))]
