"""Repairs the misreadings that would hide a list's heading, its end or its separators."""

import re

from rapidfuzz import fuzz, process

from stipple.ingredients.cleaning import clean_text
from stipple.ingredients.lexicon import is_lexicon_word

COMMON_HEADINGS = ("ingredients", "inhaltsstoffe")
MIN_HEADING_SIMILARITY = 70

_HEADING_CANDIDATE = re.compile(r"[^\W\d_]{6,}(?= ?[:/])|^[^\W\d_]{6,}$")
# EAN-13, UPC-A and EAN-8, whole or with some digits lost. A color index has only five digits.
_BARCODE_DIGITS = re.compile(
    r"(?<![\w-])(?<!CI )<?(?:(?:\d\W{1,2})?\d{6,}(?:\W{1,2}\d{4,7})?|\d \d{5} \d{5} \d|\d{4} \d{4})"
    r"(?![\d-]) ?>?"
)
_COLOR = r"(?:yellow|red|blue|green|violet|orange|brown|black)"
# "FD&CYELLOWN0.5", in which spaces are lost and characters are confused.
_CERTIFICATION = re.compile(rf"\b(F?D) ?[&8] ?C ?(?={_COLOR}|$)", re.IGNORECASE)
_COLOR_NUMBER = re.compile(rf"({_COLOR})\s?N[o0°º]?[.,]?\s?(?=\d)", re.IGNORECASE)
_BROKEN_COLOR_INDEX = re.compile(r"\bC[Il1]\n(?=\d{5}\b)")
_MISREAD_HYPHEN = re.compile(r"([^\W\d_]+)[:.=·]\n(?=([^\W\d_]+))")

COLORANT = re.compile(
    rf"\b(?:ext\. ?)?F?D&C\b|\b{_COLOR} (?:no\.|\d{{1,2}}\b)|\bCI \d{{5}}", re.IGNORECASE
)


def repair_line(text: str) -> str:
    """Remove barcode digits, and restore a heading such as "GREDIENTS:" and color names."""
    text = _CERTIFICATION.sub(r"\1&C ", _BARCODE_DIGITS.sub("", clean_text(text)))
    return _HEADING_CANDIDATE.sub(_repair_heading, repair_color_numbers(text), count=1).strip()


def repair_color_numbers(text: str) -> str:
    """Keep a color and its number together, also across a line break after "No." or "CI"."""
    return _BROKEN_COLOR_INDEX.sub("CI ", _COLOR_NUMBER.sub(r"\1 No. ", text))


def repair_hyphens(text: str) -> str:
    """Restore the hyphen of a word that is broken across lines, if it was read as another mark."""
    return _MISREAD_HYPHEN.sub(_repair_hyphen, text)


def _repair_hyphen(match: re.Match[str]) -> str:
    is_broken = is_lexicon_word(match[1] + match[2]) and not all(
        map(is_lexicon_word, match.groups())
    )
    return f"{match[1]}-\n" if is_broken else match[0]


def _repair_heading(match: re.Match[str]) -> str:
    heading = process.extractOne(
        match[0].casefold(), COMMON_HEADINGS, scorer=fuzz.ratio, score_cutoff=MIN_HEADING_SIMILARITY
    )
    return heading[0] if heading else match[0]
