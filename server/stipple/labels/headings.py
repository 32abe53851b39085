"""Recognizes the heading of an ingredient list, also where it was misread."""

import re

from rapidfuzz import fuzz, process

COMMON_HEADINGS = ("ingredients", "inhaltsstoffe")
MIN_HEADING_SIMILARITY = 70

_HEADING_CANDIDATE = re.compile(r"[^\W\d_]{6,}(?= ?[:/])|^[^\W\d_]{6,}$")


def repair_heading(row_text: str) -> str:
    """Restore a heading such as "GREDIENTS:", whose first letters curve out of sight."""
    return _HEADING_CANDIDATE.sub(_repair_word, row_text, count=1)


def _repair_word(match: re.Match[str]) -> str:
    heading = process.extractOne(
        match[0].casefold(), COMMON_HEADINGS, scorer=fuzz.ratio, score_cutoff=MIN_HEADING_SIMILARITY
    )
    return heading[0] if heading else match[0]
