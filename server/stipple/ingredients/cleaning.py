"""Parser stage: unifies characters and removes what is printed with a list but names nothing."""

import html
import re
import unicodedata
from functools import lru_cache

from stipple.ingredients.elision import expand_elided_names

_CHARACTER_REPLACEMENTS = {
    "(": "[{【",
    ")": "]}】",
    "-": "‐‑‒–—―−",
    "•": "·∙⋅●○◦▪■□◆♦‧・|¦",
    "*": "†‡°º¹²³⁴⁺∗✱★^",
    "'": "‘’`´",
    ",": "、،‚",
    "/": "\\⁄",
    " ": '\t_"“”„\x00',
    "": "®™©\u200b\u200c\u200d\u2060\ufeff",
}
_TRANSLATION_TABLE = {
    ord(character): replacement
    for replacement, characters in _CHARACTER_REPLACEMENTS.items()
    for character in characters
}

_TEXT_REPLACEMENTS = [
    (re.compile(pattern, re.IGNORECASE), replacement)
    for pattern, replacement in (
        # HTML tags
        (r"</?(?:br|p|li|div|table|tbody|t[dhr]|h[1-6])\b[^<>]{0,200}>", "\n"),
        (r"</?(?:a|b|i|u|ul|ol|em|strong|span)\b[^<>]{0,200}>", ""),
        # Markdown emphasis around a heading
        (r"\*\*([\w ]{4,30})(?::\*\*|\*\*:)", r"\1:"),
        # Words that were joined when a page's markup was removed: "IngredientsAlcohol"
        (r"(?-i:(?<=[a-z]{3})(?=[A-Z][a-z]{2}))", " "),
        # A cross before what a product lacks
        (r"[❌✗✘✖🚫]\ufe0f? ?(?:no\b ?)?", ". No "),
        # Soft hyphens
        (r"\xad\n?", ""),
        # Formula codes: "(F.I.L. B54234/1)", "<ILN46321>", "C46187/1"
        (r"\(?(?:code )?\bF(?:IL\b|\. ?[IL1]\. ?L)[.: ]*[A-Z]?\d[\w/.]*\)?", " "),
        (r"<[A-Z]{1,4} ?\d[\w -]{2,20}>|\b[A-Z]\d{5,}/\d+", " "),
        # Abbreviations with full stops: "B.H.T.", "E.D.T.A."
        (r"\b([a-z])\.([a-z])\.([a-z])(?:\.([a-z]))?\b", r"\1\2\3\4"),
        # Colour Index numbers, also as "C.I." and with a misread "I"
        (r"\bC\.? ?[IL1]\.?[ :-]*(?=\d[\dO]{4}\b)", "CI "),
        # The letter "O" in a number: "PEG-10O", "CI 147OO"
        (r"(?<=\d)(?<!H2)O(?=[\dO]{0,4}\b(?!-))|(?<=\dO)O\b", "0"),
        # A misread "l": "Isopropy!"
        (r"(?<=[a-z]{3}[hlprtx]y)!(?=\.?\s[a-z]+(?:ate|ide|ol)\b)", "l"),
        # Spaces around a hyphen that is part of a name: "PEG - 40", "C12 - 15"
        (r"(\bpeg|\bppg|eth|quaternium|glyceryl|peptide|nylon|\bc\d+) ?- ?(?=\d)", r"\1-"),
        # A colon before vitamins' letters: "Vitamins: A, C"
        (r"(\bvitamins?): (?=[A-EK]\d?\b)", r"\1 "),
        # Drug Facts leaders: "Zinc Oxide 20% ..... Sunscreen"
        (
            r"(?:\.{3,}|(?<=[%)*])) ?(?:sunscreen|acne (?:treatment|medication)|skin protectant)",
            ", ",
        ),
        (r"\.{5,}", ", "),
    )
]

_PERCENTAGE = re.compile(r"(?<![\w.,-])(\d{1,3}(?:[.,]\d+)?|[.,]\d+) ?%")
_UNIT = "pp[mb]|percent|mg/(?:g|ml)"
_AMOUNT = re.compile(
    rf"[<>≤≥]? ?(?:\b\d+ ?- ?\d+ ?%|{_PERCENTAGE.pattern}|\b\d[\d.,]{{0,9}} ?(?:{_UNIT})\b)"
    r"(?: ?\(?[wv]/[wv]\)?)?",
    re.IGNORECASE,
)
_PLAIN_NAME = re.compile(r"[A-Za-z]+(?: [A-Za-z]+)*")
_FOOTNOTE_MARK = re.compile(r"\(\*+[A-Za-z]?\)|\(\d\)|\*")


def normalize_characters(text: str) -> str:
    """Reduce brackets, dashes, bullets, footnote marks and spaces to one character each."""
    compatible_text = unicodedata.normalize("NFKC", text.translate(_TRANSLATION_TABLE))
    return "\n".join(" ".join(line.split()) for line in compatible_text.splitlines())


# Reading a list cleans the same text twice.
@lru_cache(maxsize=8)
def clean_text(text: str) -> str:
    text = normalize_characters(html.unescape(text))
    for pattern, replacement in _TEXT_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return expand_elided_names(normalize_characters(text))


def find_percentage(entry: str) -> float | None:
    match = _PERCENTAGE.search(entry)
    return float(match[1].replace(",", ".")) if match else None


def is_plain_name(entry: str) -> bool:
    """Return whether `entry` has only ASCII letters and single spaces, so needs no cleaning."""
    return bool(_PLAIN_NAME.fullmatch(entry))


def remove_annotations(entry: str) -> str:
    """Return `entry` without amounts, footnote marks and stray punctuation."""
    name = entry if is_plain_name(entry) else _strip_annotations(entry)
    return f"{name}." if name.casefold().endswith(" denat") else name


def _strip_annotations(entry: str) -> str:
    name = _AMOUNT.sub(" ", _FOOTNOTE_MARK.sub("", entry))
    name = re.sub(r" ?\([ ,]*", " (", " ".join(name.split()))
    name = re.sub(r"\(\W?\)", "", name.replace(" )", ")"))
    name = " ".join(name.split()).strip(" .,:;-+/&'?!#=<>•")
    return re.sub(r"^\(([^()]*)\)$", r"\1", name)
