"""Handles parenthesized text. `cleaning` converts every kind of bracket to parentheses."""

import re

# A longer pair holds a list of its own, or joins two brackets that each lost their partner.
MAX_BRACKETED_LENGTH = 70
MASK_CHARACTER = "\x00"
BRACKET = re.compile(r"[()]")


def find_bracket_spans(text: str) -> list[tuple[int, int]]:
    """Return the (start, end) slices of the outermost bracket pairs, in order."""
    if "(" not in text:
        return []
    spans: list[tuple[int, int]] = []
    open_indices: list[int] = []
    for bracket in BRACKET.finditer(text):
        if bracket[0] == "(":
            open_indices.append(bracket.start())
        elif open_indices and bracket.end() - (start := open_indices.pop()) <= MAX_BRACKETED_LENGTH:
            while spans and spans[-1][0] > start:
                spans.pop()
            spans.append((start, bracket.end()))
    return spans


def mask_brackets(text: str) -> str:
    """Overwrite each bracket pair and its content with `MASK_CHARACTER`, keeping the length."""
    if "(" not in text:
        return text
    characters = list(text)
    for start, end in find_bracket_spans(text):
        characters[start:end] = MASK_CHARACTER * (end - start)
    return "".join(characters)


def remove_bracketed_text(text: str) -> str:
    return " ".join(mask_brackets(text).replace(MASK_CHARACTER, " ").split())


def split_outside_brackets(separator: re.Pattern[str], text: str) -> list[str]:
    """Split `text` at each match of `separator` that is outside brackets.

    A match in which the group `keep` took part is no separator.
    """
    parts = []
    start = 0
    for match in separator.finditer(mask_brackets(text)):
        if match.groupdict().get("keep") is None:
            parts.append(text[start : match.start()])
            start = match.end()
    return [part.strip() for part in (*parts, text[start:]) if part.strip()]
