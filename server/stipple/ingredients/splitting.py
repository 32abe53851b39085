"""Parser stage: splits one line of text into sentences, and a sentence into entries."""

import re

from stipple.ingredients.brackets import BRACKET, split_outside_brackets
from stipple.ingredients.prose import find_leading_name, has_prose_word, resembles_ingredient
from stipple.ingredients.recognition import is_recognized_name

# The lookahead that starts each pattern lists its first characters, and only saves time.
_FULL_STOP = re.compile(
    r"(?=[\d.!adelnsv])(?:(?P<keep>\b(?:no|nr|ext|vit|st|sp|spp|ssp|var|al|l)\.|\.\d+ ?%"
    r"|\d\.\d(?![\d,])|denat\. ?[/\x00])|[.!])",
    re.IGNORECASE,
)
_SEPARATOR = re.compile(
    r"""(?=[\d\s,;•dfn-]) (?:
    (?P<keep>
        (?<!\d)\d\ ?,\ ?\d(?=\ ?-?\ ?[a-z]*di)  # 1,2-Hexanediol
        | (?<!\d)\d,\d,\d(?=-[a-z]*tri)         # 1,2,6-Hexanetriol
        | (?<![\w-])(?<!\w\ )\d,\d(?=-[a-z])    # 2,6-Xylenol
        | \bn,n\b                               # N,N-Bis
        | \d,\d+\ ?(?:%|pp[mb])                 # 2,5%
        | \bf?d\ ?&\ ?c\b                       # FD & C
    )
    | [,;•] | \s- | -\s | \s(?:and|or|and/or|&|\+)\s )
    """,
    re.IGNORECASE | re.VERBOSE,
)
_BLEND_CONJUNCTION = re.compile(r"\( ?(?:and|et|und|&) ?\)", re.IGNORECASE)
_COLON = re.compile(r"(?P<keep>\d:\d|: ?[\d.,]+ ?%)|:")


def split_sentences(text: str) -> list[str]:
    """Split at full stops, except those of abbreviations and decimal numbers."""
    return split_outside_brackets(_FULL_STOP, text)


def split_entries(sentence: str) -> list[str]:
    parts = split_outside_brackets(_SEPARATOR, _BLEND_CONJUNCTION.sub(",", sentence))
    return [
        " ".join(split_outside_brackets(BRACKET, entry)) if BRACKET.search(entry) else entry
        for index, part in enumerate(parts)
        for entry in _drop_captions(part, follows_entry=index > 0)
    ]


def _drop_captions(part: str, *, follows_entry: bool) -> list[str]:
    """Split at colons, and drop captions ("Mask: Aqua") and descriptions ("Urea: softens skin").

    With `follows_entry`, a list's last entry may run into the caption: "Parfum Night Mask: Aqua".
    """
    pieces = split_outside_brackets(_COLON, part) if ":" in part else [part]
    if len(pieces) < 2:
        return pieces
    *captions, last_piece = pieces
    if follows_entry:
        captions[0] = find_leading_name(captions[0]) or captions[0]
    names = list(filter(is_recognized_name, captions))
    is_prose = has_prose_word(last_piece) or (bool(names) and not follows_entry)
    return names if is_prose and not resembles_ingredient(last_piece) else [*names, last_piece]
