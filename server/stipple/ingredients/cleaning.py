"""Parser stage: unifies characters and removes what is printed with a list but names nothing."""

import html
import re
import unicodedata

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
        (r"<(?:br|/?p|/?li|/?div)\b[^<>]{0,200}>", "\n"),
        (r"</?(?:a|b|i|u|ul|ol|em|strong|span)\b[^<>]{0,200}>", ""),
        # Markdown emphasis around a heading
        (r"\*\*([\w ]{4,30})(?::\*\*|\*\*:)", r"\1:"),
        # Soft hyphens
        (r"\xad\n?", ""),
        # Formula codes: "(F.I.L. B54234/1)", "<ILN46321>", "C46187/1"
        (r"\(?(?:code )?\bF(?:IL\b|\. ?[IL1]\. ?L)[.: ]*[A-Z]?\d[\w/.]*\)?", " "),
        (r"<[A-Z]{1,4} ?\d[\w -]{2,20}>|\b[A-Z]\d{5,}/\d+", " "),
        # Colour Index numbers, also as "C.I." and with a misread "I"
        (r"\bC\.? ?[IL1]\.?[ :-]*(?=\d[\dO]{4}\b)", "CI "),
        # The letter "O" in a number: "PEG-10O", "CI 147OO"
        (r"(?<=\d)(?<!H2)O(?=[\dO]{0,4}\b(?!-))|(?<=\dO)O\b", "0"),
        # A misread "l": "Isopropy!"
        (r"(?<=[a-z]{3}[hlprtx]y)!(?=\.?\s[a-z]+(?:ate|ide|ol)\b)", "l"),
        # Spaces around a hyphen that is part of a name: "PEG - 40", "C12 - 15"
        (r"(\bpeg|\bppg|eth|quaternium|glyceryl|peptide|nylon|\bc\d+) ?- ?(?=\d)", r"\1-"),
        # Drug Facts leaders: "Zinc Oxide 20% ..... Sunscreen"
        (r"(?:\.{3,}|(?<=%)) ?(?:sunscreen|acne (?:treatment|medication)|skin protectant)", ", "),
        (r"\.{5,}", ", "),
    )
]

_PERCENTAGE = re.compile(r"(?<![\w.,-])(\d{1,3}(?:[.,]\d+)?|[.,]\d+) ?%")
_AMOUNT = re.compile(
    rf"[<>≤≥]? ?(?:\b\d+ ?- ?\d+ ?%|{_PERCENTAGE.pattern}|\b\d[\d.,]{{0,9}} ?pp[mb]\b)"
    r"(?: ?\(?[wv]/[wv]\)?)?",
    re.IGNORECASE,
)
_FOOTNOTE_MARK = re.compile(r"\(\*+[A-Za-z]?\)|\(\d\)|\*")


def normalize_characters(text: str) -> str:
    """Reduce brackets, dashes, bullets, footnote marks and spaces to one character each."""
    compatible_text = unicodedata.normalize("NFKC", text.translate(_TRANSLATION_TABLE))
    return "\n".join(" ".join(line.split()) for line in compatible_text.splitlines())


def clean_text(text: str) -> str:
    text = normalize_characters(html.unescape(text))
    for pattern, replacement in _TEXT_REPLACEMENTS:
        text = pattern.sub(replacement, text)
    return normalize_characters(text)


def find_percentage(entry: str) -> float | None:
    match = _PERCENTAGE.search(entry)
    return float(match[1].replace(",", ".")) if match else None


def remove_annotations(entry: str) -> str:
    """Return `entry` without amounts, footnote marks and stray punctuation."""
    name = _AMOUNT.sub(" ", _FOOTNOTE_MARK.sub("", entry))
    name = re.sub(r" ?\([ ,]*", " (", " ".join(name.split()))
    name = re.sub(r"\(\W?\)", "", name.replace(" )", ")"))
    name = " ".join(name.split()).strip(" .,:;-+/&'?!#=<>•")
    name = re.sub(r"^\(([^()]*)\)$", r"\1", name)
    return f"{name}." if name.casefold().endswith(" denat") else name
